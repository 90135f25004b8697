#!/usr/bin/env node
import {program} from 'commander'

import {description, version} from '../../package.json'
import {demoCommand} from './commands/demo'
import {serveCommand} from './commands/serve'
import {OperatorError} from './operatorError'

program.name('roadside').description(description).version(version)
program.addCommand(demoCommand)
program.addCommand(serveCommand)

try {
  await program.parseAsync()
} catch (error) {
  if (!(error instanceof OperatorError)) throw error
  program.error(error.message)
}
