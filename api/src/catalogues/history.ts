import type {Author, Change, ItemChange} from '@roadside/core/content/changes'
import type {Catalogue, Item} from '@roadside/core/content/definition'
import {CATALOGUES} from '@roadside/core/content/registry'
import {WAIT_TIMES} from '@roadside/core/content/roads/waitTimes'
import {and, desc, eq, gt, inArray, type SQL} from 'drizzle-orm'
import * as z from 'zod/mini'

import type {Db} from '../db/database'
import {notFound, problem} from '../http/problem'
import {readRowsById} from './store'
import {changedItems, contentChanges} from './tables'
import {differingFields, fieldsOf} from './versions'
import {changeCatalogue, type Signature} from './writer'

const ITEMS_SHOWN = 40
const UNDO_BATCH = 200

const changedSince = problem(409, 'changed-since', {
  sr: 'Ставка је после тога поново мењана, па ова измена не може да се поништи.',
  en: 'An item has changed again since, so this change cannot be undone.',
})

function catalogueNamed(name: string | undefined): Catalogue {
  const catalogue = CATALOGUES.find((each) => each.name === name)
  if (!catalogue) throw notFound()
  return catalogue
}

export function describeItemChange(
  catalogue: Catalogue,
  id: string,
  before: unknown,
  after: unknown
): ItemChange {
  const shown = (item: unknown): ItemChange['after'] =>
    item ? fieldsOf(catalogue, item as Item) : null
  return {id, before: shown(before), after: shown(after)}
}

function readItems(
  db: Db,
  changeId: number,
  limit: number,
  filter?: SQL
): Promise<(typeof changedItems.$inferSelect)[]> {
  return db
    .select()
    .from(changedItems)
    .where(and(eq(changedItems.changeId, changeId), filter))
    .orderBy(changedItems.itemId)
    .limit(limit)
}

export interface HistoryQuery {
  catalogue?: string
  itemId?: string
  authorKinds?: Author['kind'][]
  offset?: number
  limit: number
}

/** A page of changes, the newest first. */
export async function readHistory(
  db: Db,
  {catalogue, itemId, authorKinds, offset = 0, limit}: HistoryQuery
): Promise<{changes: Change[]; total: number}> {
  const ofItem = itemId ? eq(changedItems.itemId, itemId) : undefined
  const matches = and(
    catalogue ? eq(contentChanges.catalogue, catalogue) : undefined,
    authorKinds && inArray(contentChanges.authorKind, authorKinds),
    ofItem &&
      inArray(
        contentChanges.id,
        db.select({id: changedItems.changeId}).from(changedItems).where(ofItem)
      )
  )
  const page = await db
    .select()
    .from(contentChanges)
    .where(matches)
    .orderBy(desc(contentChanges.id))
    .offset(offset)
    .limit(limit)

  const changes: Change[] = []
  for (const {authorKind, authorName, at, ...change} of page) {
    const items = await readItems(db, change.id, ITEMS_SHOWN, ofItem)
    changes.push({
      ...change,
      author: {kind: authorKind, name: authorName},
      at: at.toISOString(),
      items: items.map(({itemId, before, after}) =>
        describeItemChange(catalogueNamed(change.catalogue), itemId, before, after)
      ),
    })
  }
  return {changes, total: await db.$count(contentChanges, matches)}
}

/**
 * The item as it was before a change, but for the fields that others have changed since. Undefined
 * if they changed what it had changed. A reading that was only confirmed has not changed.
 */
function withoutChange(
  catalogue: Catalogue,
  [before, after, current]: (Item | null)[]
): Item | null | undefined {
  if (!after || !current) return after === current ? before : undefined
  const since = differingFields(after, current)
  const own = before ? differingFields(before, after) : since
  if (since.some((field) => own.includes(field) && !WAIT_TIMES[field])) return undefined
  if (!before) return null

  const kept = since.filter((field) => !own.includes(WAIT_TIMES[field] ?? field))
  const item = {
    ...before,
    ...Object.fromEntries(kept.map((field) => [field, Object(current)[field]])),
  }
  // Each change kept to the rules between fields, but what is left of the two may not.
  return kept.length === 0 || z.safeParse(catalogue.stored, fieldsOf(catalogue, item)).success
    ? item
    : undefined
}

/**
 * Puts every item of the change back, in its old place and with its old time, as a new change. If
 * that cannot be done for one of them, nothing is undone.
 */
export async function undoChange(db: Db, changeId: number, by: Signature): Promise<void> {
  const isTheChange = eq(contentChanges.id, changeId)
  const [change] = await db.select().from(contentChanges).where(isTheChange)
  const catalogue = catalogueNamed(change?.catalogue)

  await changeCatalogue(
    db,
    catalogue,
    {...by, action: 'undo', undoes: changeId},
    async (writer) => {
      // It may have been pruned while this waited for its turn.
      if ((await writer.tx.$count(contentChanges, isTheChange)) === 0) throw notFound()
      let lastId = ''
      for (;;) {
        const items = await readItems(
          writer.tx,
          changeId,
          UNDO_BATCH,
          gt(changedItems.itemId, lastId)
        )
        if (items.length === 0) return
        const stored = await readRowsById(
          writer.tx,
          catalogue,
          items.map(({itemId}) => itemId)
        )
        for (const {itemId, before, positionBefore, updatedAtBefore, after} of items) {
          const current = stored.get(itemId)
          const states = [before, after, current?.item ?? null] as (Item | null)[]
          const item = withoutChange(catalogue, states)
          if (item === undefined) throw changedSince({members: {itemId}})
          if (!item || positionBefore === null || updatedAtBefore === null) writer.remove(itemId)
          else {
            const row = {position: positionBefore, sample: false, updatedAt: updatedAtBefore}
            writer.put({item, ...row}, current)
          }
          lastId = itemId
        }
        await writer.flush()
      }
    }
  )
}
