import {isDeepStrictEqual} from 'node:util'

import * as z from 'zod/mini'

import type {Db} from '../../db/database'
import {inBatches} from '../batches'
import type {Catalogue, Item} from '../catalogue'
import {countRows, editCatalogue, readRows, type Edit, type Row} from '../store'
import {checkEntries, idOf} from './checkEntries'
import {RefusedFile} from './faults'
import {MAX_ITEMS, TOO_MANY_ITEMS} from './limits'
import {readContentFile} from './readFile'

const ids = z.array(z.string())
export const reportSchema = z.object({
  dryRun: z.boolean(),
  added: ids,
  changed: ids,
  removed: ids,
  unchanged: z.int(),
  ignoredColumns: z.array(z.string()),
})
export type Report = z.infer<typeof reportSchema>
type Changes = Omit<Report, 'ignoredColumns'>

interface Options {
  /** Changes only the rows and fields that the file names, where the default replaces everything. */
  update: boolean
  dryRun: boolean
  now: Date
  onProgress?: (step: 'Checking' | 'Saving', done: number, total: number) => void
}

async function planEdit(
  rows: Row[],
  items: Item[],
  firstFreePosition: number,
  {update, dryRun, now}: Options
): Promise<Edit & {report: Changes}> {
  const unnamed = new Map(rows.map((row) => [row.item.id, row]))
  const report: Changes = {dryRun, added: [], changed: [], removed: [], unchanged: 0}
  const save: Row[] = []
  let nextPosition = firstFreePosition

  for await (const batch of inBatches(items)) {
    for (const item of batch) {
      const old = unnamed.get(item.id)
      unnamed.delete(item.id)
      const isSame = old && isDeepStrictEqual(old.item, item)
      if (isSame) report.unchanged++
      else report[old ? 'changed' : 'added'].push(item.id)

      const position = update && old ? old.position : nextPosition++
      // A feed that repeats a wait confirms it, and drivers judge a wait by its time.
      const updatedAt = isSame && !update ? old.updatedAt : now
      if (update || !isSame || old.sample || old.position !== position) {
        save.push({item, position, sample: false, updatedAt})
      }
    }
  }
  if (nextPosition > MAX_ITEMS) throw new RefusedFile([{cause: TOO_MANY_ITEMS}])
  report.removed = [...unnamed.keys()]
  return dryRun ? {report, save: [], remove: []} : {report, save, remove: report.removed}
}

/** Imports the whole file, or throws a `RefusedFile` and changes nothing. */
export async function importFile(
  db: Db,
  catalogue: Catalogue,
  bytes: Uint8Array,
  options: Options
): Promise<Report> {
  const {update, onProgress} = options
  const file = await readContentFile(bytes, catalogue, update)
  const {report} = await editCatalogue(
    db,
    catalogue,
    async (tx) => {
      const named = update
        ? file.entries.flatMap((entry) => idOf(entry, catalogue) ?? [])
        : undefined
      const rows = await readRows(tx, catalogue, named)
      const items = await checkEntries(file, {
        catalogue,
        base: update ? new Map(rows.map(({item}) => [item.id, item])) : undefined,
        onChecked: (done, total) => onProgress?.('Checking', done, total),
      })
      return planEdit(rows, items, update ? await countRows(tx, catalogue) : 0, options)
    },
    (done, total) => onProgress?.('Saving', done, total)
  )
  return {...report, ignoredColumns: file.ignoredColumns}
}
