import type {Report} from '@roadside/core/content/changes'
import {CATALOGUES} from '@roadside/core/content/registry'
import {Command, Option} from 'commander'

import {importFile} from '../catalogues/importFile'
import {loadStarterContent} from '../catalogues/starter/starterContent'
import {fitsCsv} from '../files/columns'
import {printable} from '../files/refusals'
import {COMMAND_LINE, listIds, withFile} from './fileCommand'
import {demoFolderOption, withDatabase, type DatabaseChoice} from './withDatabase'

const DRY_RUN = 'This was a dry run: nothing was saved.'

interface Options extends DatabaseChoice {
  update?: boolean
  remove?: boolean
  dryRun?: boolean
}

function describeReport(name: string, report: Report, {remove}: Options): string {
  const {dryRun, added, changed, removed, unchanged, newer, ignoredColumns} = report
  const changes = Object.entries({added, changed, removed})
  const counts = changes.map(([change, {length}]) => `${length} ${change}`).join(', ')
  const lines = [
    `${name}: ${counts}, ${unchanged} unchanged`,
    ...changes.flatMap(([change, ids]) => listIds(change, ids)),
    ...listIds('kept as others have changed them since the export', newer),
    ...listIds('ignored columns', ignoredColumns.map(printable)),
  ]
  if (dryRun) lines.push(DRY_RUN)
  if (removed.length > 0 && !remove) lines.push('Removing rows takes --remove.')
  return lines.join('\n')
}

export const importCommand = new Command('import').description(
  'replace or update a catalogue from a CSV or JSON file'
)

importCommand
  .command('starter')
  .description(
    'add the sourced parking zones, crossings and toll stations, and a draft privacy notice'
  )
  .option('--dry-run', 'say what would be added, and save nothing')
  .addOption(demoFolderOption())
  .action(async ({dryRun, data}: Options) => {
    const parts = await withDatabase({data}, (db) =>
      loadStarterContent(db, {author: COMMAND_LINE, now: new Date(), dryRun})
    )
    for (const {catalogue, added} of parts) console.log(`${catalogue}: ${added.length} added`)
    console.log(
      dryRun ? DRY_RUN : 'Confirm the zones with their operators, and complete the notice.'
    )
  })

for (const catalogue of CATALOGUES) {
  importCommand
    .command(catalogue.name)
    .aliases(catalogue.aliases ?? [])
    .description(fitsCsv(catalogue.stored) ? 'from CSV or JSON' : 'from JSON')
    .argument('<file>', 'saved as UTF-8')
    .option('--update', 'change only the rows and columns in the file, and remove nothing')
    .addOption(new Option('--remove', 'remove the rows that the file lacks').conflicts('update'))
    .option('--dry-run', 'say what would change, and save nothing')
    .addOption(demoFolderOption())
    .action(async (path: string, options: Options) => {
      const report = await withFile(path, (bytes, onProgress) =>
        withDatabase(options, (db) =>
          importFile(db, catalogue, bytes, {
            ...options,
            author: COMMAND_LINE,
            now: new Date(),
            onProgress,
          })
        )
      )
      console.log(describeReport(catalogue.name, report, options))
    })
}
