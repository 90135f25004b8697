import {isDeepStrictEqual} from 'node:util'

import type {Catalogue, Item} from '@roadside/core/content/definition'
import * as z from 'zod/mini'

import type {Db} from '../../db/database'
import {inBatches} from '../batches'
import {applyEdit, readRowsById, readVersions, withCatalogueLocked, type Row} from '../store'
import {Checker, idOf} from './checkEntries'
import {RefusedFile} from './refusals'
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

interface Options {
  /** Changes only the rows and fields that the file names, where the default replaces everything. */
  update: boolean
  dryRun: boolean
  now: Date
  onProgress?: (done: number, total: number) => void
}

/** Counts the item in the report, and gives its row unless the stored one can stay. */
function planRow(
  item: Item,
  old: Row | undefined,
  position: number,
  report: Report,
  {update, now}: Options
): Row[] {
  const isSame = old && isDeepStrictEqual(old.item, item)
  if (isSame) report.unchanged++
  else report[old ? 'changed' : 'added'].push(item.id)

  // An update that repeats a border wait confirms it, so its time moves on: drivers judge it by age.
  const updatedAt = isSame && !update ? old.updatedAt : now
  const canStay = !update && isSame && !old.sample && old.position === position
  return canStay ? [] : [{item, position, sample: false, updatedAt}]
}

/**
 * Imports the whole file, or throws a `RefusedFile` and changes nothing. Each batch is checked and
 * saved before the next, so the old and the new catalogue are never both in memory.
 */
export async function importFile(
  db: Db,
  catalogue: Catalogue,
  bytes: Uint8Array,
  options: Options
): Promise<Report> {
  const {update, dryRun, onProgress} = options
  const file = await readContentFile(bytes, catalogue, update)
  const {entries, ignoredColumns} = file
  const checker = new Checker(file, catalogue)
  const report: Report = {dryRun, added: [], changed: [], removed: [], unchanged: 0, ignoredColumns}

  return withCatalogueLocked(db, catalogue, async (tx) => {
    const unnamed = new Set((await readVersions(tx, catalogue)).map(({id}) => id))
    // Positions run from 0 without a gap.
    let nextPosition = update ? unnamed.size : 0
    let done = 0
    for await (const batch of inBatches(entries)) {
      const named = batch.flatMap((entry) => idOf(entry, catalogue) ?? [])
      const stored = await readRowsById(tx, catalogue, named)
      for (const id of named) unnamed.delete(id)
      const save = checker.itemsOf(batch, update ? stored : undefined).flatMap((item) => {
        const old = stored.get(item.id)
        return planRow(item, old, update && old ? old.position : nextPosition++, report, options)
      })
      if (!dryRun) await applyEdit(tx, catalogue, {save, remove: []})
      onProgress?.((done += batch.length), entries.length)
    }
    checker.throwIfRefused()
    if (nextPosition > MAX_ITEMS) throw new RefusedFile([{cause: TOO_MANY_ITEMS}])
    if (!update) report.removed = [...unnamed]
    if (!dryRun) await applyEdit(tx, catalogue, {save: [], remove: report.removed})
    return report
  })
}
