import {writeFile} from 'node:fs/promises'
import {pipeline} from 'node:stream/promises'

import {CATALOGUES} from '@roadside/core/content/registry'
import {Command, Option} from 'commander'

import {fitsCsv} from '../files/columns'
import {exportCsv, exportJson} from '../catalogues/exportFile'
import type {Db} from '../db/database'
import {driverError} from '../db/errors'
import {OperatorError} from '../operatorError'
import {demoFolderOption, withDatabase, type DatabaseChoice} from './withDatabase'

type Format = 'csv' | 'json'

export interface ExportOptions extends DatabaseChoice {
  output?: string
  format?: Format
}

/** The whole text, or its parts as they are made. */
type Rendered = Promise<string> | AsyncIterable<string>

async function deliver(rendered: Rendered, output: string | undefined): Promise<void> {
  const parts = rendered instanceof Promise ? [await rendered] : rendered
  try {
    await (output ? writeFile(output, parts) : pipeline(parts, process.stdout, {end: false}))
  } catch (error) {
    const {code, message} = driverError(error) as NodeJS.ErrnoException
    // A reader such as `head` closes the pipe once it has enough.
    if (code !== 'EPIPE') throw new OperatorError(`Cannot write the export: ${message}`)
  }
}

/** Follows the output's extension, since a file that is not what its name says would not open. */
function chooseFormat(offered: Format[], {format, output = ''}: ExportOptions): Format {
  const named = /\.(csv|json|xlsx?|ods)$/i.exec(output)?.[1]?.toLowerCase()
  const possible = format ? [format] : offered
  const chosen = possible.find((each) => !named || each === named)
  if (chosen) return chosen
  throw new OperatorError(`This export is not ${named}. End its name in .${possible.join(' or .')}`)
}

/** A subcommand of `roadside export`. It opens the database, and writes what `render` makes of it. */
export function exportKind<Options extends ExportOptions>(
  name: string,
  formats: Format[],
  render: (db: Db, options: Options, format: Format) => Rendered
): Command {
  return new Command(name)
    .option('-o, --output <file>', 'write to this file, not to standard output')
    .addOption(new Option('--format <format>', 'the format').choices(formats))
    .addOption(demoFolderOption())
    .action(async (options: Options) => {
      const format = chooseFormat(formats, options)
      await withDatabase(options, (db) => deliver(render(db, options, format), options.output))
    })
}

export const exportCommand = new Command('export').description('write records as CSV or JSON')

for (const catalogue of CATALOGUES) {
  const {name, aliases = []} = catalogue
  const isFlat = fitsCsv(catalogue.stored)
  const kind = exportKind(name, isFlat ? ['csv', 'json'] : ['json'], (db, _options, format) =>
    format === 'csv' ? exportCsv(db, catalogue) : exportJson(db, catalogue)
  )
  exportCommand.addCommand(
    kind.aliases(aliases).description(isFlat ? 'as CSV, or as JSON to a .json file' : 'as JSON')
  )
}
