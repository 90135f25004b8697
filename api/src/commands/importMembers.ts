import {belgradeDay} from '@roadside/core/calendar'
import {Command} from 'commander'

import {printable} from '../files/refusals'
import {importRegister, type RegisterReport} from '../members/importRegister'
import {listIds, withFile} from './fileCommand'
import {demoFolderOption, withDatabase, type DatabaseChoice} from './withDatabase'

interface Options extends DatabaseChoice {
  remove?: boolean
  dryRun?: boolean
}

function describeReport(report: RegisterReport, {remove, dryRun}: Options): string {
  const {added, changed, counts, unchanged, absent, absentButLinked, ignoredColumns} = report
  const removed = remove ? absent : []
  return [
    `members: ${counts.added} added, ${counts.changed} changed, ${removed.length} removed, ${unchanged} unchanged`,
    ...listIds('added', added, counts.added),
    ...listIds('changed', changed, counts.changed),
    ...listIds('removed', removed),
    ...listIds('not in the file, and kept without --remove', remove ? [] : absent),
    ...listIds('not in the file, and kept as they are linked', absentButLinked),
    ...listIds('ignored columns', ignoredColumns.map(printable)),
    ...(dryRun ? ['This was a dry run: nothing was saved.'] : []),
  ].join('\n')
}

export const importMembersCommand = new Command('members')
  .description("the association's register, from CSV or JSON")
  .argument('<file>', 'saved as UTF-8')
  .option('--remove', 'remove the members that the file lacks, unless an account has linked them')
  .option('--dry-run', 'say what would change, and save nothing')
  .addOption(demoFolderOption())
  .action(async (path: string, options: Options) => {
    const today = belgradeDay(new Date())
    const report = await withFile(path, (bytes, onProgress) =>
      withDatabase(options, (db) => importRegister(db, bytes, {...options, today, onProgress}))
    )
    console.log(describeReport(report, options))
  })
