#!/usr/bin/env node
import {SettingsError} from '@roadside/core/settings'
import {program} from 'commander'

import {description, version} from '../../package.json'
import {demoCommand} from './commands/demo'
import {exportCommand} from './commands/export'
import {salesExports} from './commands/exportSales'
import {importCommand} from './commands/import'
import {importMembersCommand} from './commands/importMembers'
import {serveCommand} from './commands/serve'
import {staffCommand} from './commands/staff'
import {OperatorError} from './operatorError'

program.name('roadside').description(description).version(version)
program.addCommand(demoCommand)
program.addCommand(serveCommand)
program.addCommand(importCommand)
program.addCommand(exportCommand)
program.addCommand(staffCommand)

importCommand.addCommand(importMembersCommand)
for (const kind of salesExports) exportCommand.addCommand(kind)

try {
  await program.parseAsync()
} catch (error) {
  if (!(error instanceof OperatorError || error instanceof SettingsError)) throw error
  program.error(error.message)
}
