import {writeFile} from 'node:fs/promises'
import {pipeline} from 'node:stream/promises'

import {Command, Option} from 'commander'

import {CATALOGUES} from '../catalogues/catalogues'
import {exportCsv, exportJson} from '../catalogues/files/exportFile'
import type {Db} from '../db/database'
import {OperatorError} from '../operatorError'
import {demoFolderOption, withDatabase, type DatabaseChoice} from './withDatabase'

export interface ExportOptions extends DatabaseChoice {
  output?: string
}

async function deliver(text: string, output: string | undefined): Promise<void> {
  try {
    await (output ? writeFile(output, text) : pipeline([text], process.stdout, {end: false}))
  } catch (error) {
    const {code, message} = error as NodeJS.ErrnoException
    // A reader such as `head` closes the pipe once it has enough.
    if (code !== 'EPIPE') throw new OperatorError(`Cannot write the export: ${message}`)
  }
}

/** A kind of `roadside export`. It opens the database, and writes what `render` makes of it. */
export function exportKind<Options extends ExportOptions>(
  name: string,
  render: (db: Db, options: Options) => Promise<string>
): Command {
  return new Command(name)
    .option('-o, --output <file>', 'write to this file, not to standard output')
    .addOption(demoFolderOption())
    .action(async (options: Options) => {
      await deliver(await withDatabase(options, (db) => render(db, options)), options.output)
    })
}

export const exportCommand = new Command('export').description('write records as CSV or JSON')

for (const catalogue of CATALOGUES) {
  const {name, aliases = [], sheet} = catalogue
  const kind = exportKind<ExportOptions & {format?: string}>(name, (db, {format, output = ''}) => {
    const asJson = format ? format === 'json' : /\.json$/i.test(output)
    return sheet && !asJson ? exportCsv(db, catalogue, sheet) : exportJson(db, catalogue)
  })
  exportCommand.addCommand(
    kind
      .aliases(aliases)
      .description(sheet ? 'as CSV, or as JSON to a .json file' : 'as JSON')
      .addOption(
        new Option('--format <format>', 'the format').choices(sheet ? ['csv', 'json'] : ['json'])
      )
  )
}
