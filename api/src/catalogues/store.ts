import {and, eq, sql, type SQL} from 'drizzle-orm'

import type {Db} from '../db/database'
import {inBatches} from './batches'
import type {Catalogue, Item} from './catalogue'
import {catalogueItems, catalogueRevisions} from './tables'

export interface Row<Stored extends Item = Item> {
  item: Stored
  position: number
  sample: boolean
  updatedAt: Date
}

const amongIds = (ids: string[]): SQL =>
  sql`id in (select jsonb_array_elements_text(${JSON.stringify(ids)}::text::jsonb))`

/** The whole catalogue in its order, or only the items with those ids. */
export async function readRows<Stored extends Item>(
  db: Db,
  {name}: Catalogue<Stored>,
  ids?: string[]
): Promise<Row<Stored>[]> {
  const {item, position, sample, updatedAt} = catalogueItems
  const rows = await db
    .select({item, position, sample, updatedAt})
    .from(catalogueItems)
    .where(and(eq(catalogueItems.catalogue, name), ids && amongIds(ids)))
    .orderBy(position)
  return rows as Row<Stored>[]
}

/** Also the next free position, since positions run from 0 without a gap. */
export function countRows(db: Db, {name}: Catalogue): Promise<number> {
  return db.$count(catalogueItems, eq(catalogueItems.catalogue, name))
}

/** By catalogue name. One that was never written has none. */
export async function readRevisions(db: Db): Promise<Map<string, string>> {
  const rows = await db.select().from(catalogueRevisions)
  return new Map(rows.map(({catalogue, revision}) => [catalogue, revision]))
}

export interface Edit {
  save: Row[]
  remove: string[]
}

/**
 * Applies the edit that `plan` returns, whole or not at all. Edits of one
 * catalogue take turns, across servers too, so none is planned on rows that have since changed.
 */
export function editCatalogue<Planned extends Edit>(
  db: Db,
  catalogue: Catalogue,
  plan: (tx: Db) => Promise<Planned>,
  onSaved?: (saved: number, total: number) => void
): Promise<Planned> {
  const {name} = catalogue
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${`catalogue ${name}`}))`)
    const edit = await plan(tx)
    if (edit.save.length + edit.remove.length === 0) return edit

    await tx
      .delete(catalogueItems)
      .where(and(eq(catalogueItems.catalogue, name), amongIds(edit.remove)))
    let saved = 0
    for await (const rows of inBatches(edit.save)) {
      await saveRows(tx, name, rows)
      onSaved?.((saved += rows.length), edit.save.length)
    }
    await tx
      .insert(catalogueRevisions)
      .values({catalogue: name})
      .onConflictDoUpdate({target: catalogueRevisions.catalogue, set: {revision: sql`default`}})
    return edit
  })
}

// One JSON parameter, because building a statement with a parameter for each cell is far slower.
async function saveRows(tx: Db, name: string, rows: Row[]): Promise<void> {
  await tx.execute(sql`
    insert into catalogue_items (catalogue, id, position, item, sample, updated_at)
    select ${name}, item ->> 'id', position, item, sample, "updatedAt"
    from jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb)
      as given (position integer, item jsonb, sample boolean, "updatedAt" timestamptz)
    on conflict (catalogue, id) do update set position = excluded.position, item = excluded.item,
      sample = excluded.sample, updated_at = excluded.updated_at`)
}
