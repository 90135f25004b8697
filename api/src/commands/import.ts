import {createReadStream} from 'node:fs'
import {buffer} from 'node:stream/consumers'

import {CATALOGUES} from '@roadside/core/content/registry'
import {Command} from 'commander'

import {sheetOf} from '../catalogues/files/columns'
import {describeRefusal, printable, RefusedFile} from '../catalogues/files/refusals'
import {importFile, type Report} from '../catalogues/files/importFile'
import {MAX_FILE_BYTES, TOO_LARGE} from '../catalogues/files/limits'
import {OperatorError} from '../operatorError'
import {demoFolderOption, withDatabase, type DatabaseChoice} from './withDatabase'

const MAX_LISTED_IDS = 20

interface Options extends DatabaseChoice {
  update?: boolean
  dryRun?: boolean
}

/** Reads no further than it takes to know that the file is too large. */
async function readBounded(path: string): Promise<Buffer> {
  const bytes = await buffer(createReadStream(path, {end: MAX_FILE_BYTES})).catch(
    (error: Error) => {
      throw new OperatorError(`Cannot read ${path}: ${error.message}`)
    }
  )
  if (bytes.length > MAX_FILE_BYTES) throw new RefusedFile([{cause: TOO_LARGE}])
  return bytes
}

function showProgress(text: string): void {
  if (!process.stderr.isTTY) return
  process.stderr.clearLine(0)
  process.stderr.write(`${text}\r`)
}

function describeReport(name: string, report: Report): string {
  const {dryRun, unchanged, ignoredColumns, ...ids} = report
  const changes = Object.entries(ids)
  const counts = changes.map(([change, {length}]) => `${length} ${change}`).join(', ')
  const lists = changes
    .filter(([, {length}]) => length > 0)
    .map(([change, list]) => {
      const more = list.length > MAX_LISTED_IDS ? ` and ${list.length - MAX_LISTED_IDS} more` : ''
      return `  ${change}: ${list.slice(0, MAX_LISTED_IDS).join(', ')}${more}`
    })
  if (ignoredColumns.length > 0)
    lists.push(`  ignored columns: ${printable(ignoredColumns.join(', '))}`)
  const ending = dryRun ? ['This was a dry run: nothing was saved.'] : []
  return [`${name}: ${counts}, ${unchanged} unchanged`, ...lists, ...ending].join('\n')
}

function asOperatorError({refusals}: RefusedFile, path: string): OperatorError {
  const lines = refusals.map((refusal) => describeRefusal(refusal, 'en'))
  return new OperatorError([`Nothing was imported from ${path}:`, ...lines].join('\n  '))
}

export const importCommand = new Command('import').description(
  'replace or update a catalogue from a CSV or JSON file'
)

for (const catalogue of CATALOGUES) {
  importCommand
    .command(catalogue.name)
    .aliases(catalogue.aliases ?? [])
    .description(sheetOf(catalogue) ? 'from CSV or JSON' : 'from JSON')
    .argument('<file>', 'saved as UTF-8')
    .option('--update', 'change only the rows and columns in the file, and remove nothing')
    .option('--dry-run', 'say what would change, and save nothing')
    .addOption(demoFolderOption())
    .action(async (path: string, {update = false, dryRun = false, data}: Options) => {
      try {
        showProgress(`Reading ${path}`)
        const bytes = await readBounded(path)
        const report = await withDatabase({data}, (db) =>
          importFile(db, catalogue, bytes, {
            update,
            dryRun,
            now: new Date(),
            onProgress: (done, total) => showProgress(`Row ${done} of ${total}`),
          })
        )
        showProgress('')
        console.log(describeReport(catalogue.name, report))
      } catch (error) {
        showProgress('')
        throw error instanceof RefusedFile ? asOperatorError(error, path) : error
      }
    })
}
