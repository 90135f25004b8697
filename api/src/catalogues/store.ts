import {and, eq, sql} from 'drizzle-orm'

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

export async function readRows<Stored extends Item>(
  db: Db,
  {name}: Catalogue<Stored>
): Promise<Row<Stored>[]> {
  const {item, position, sample, updatedAt} = catalogueItems
  const rows = await db
    .select({item, position, sample, updatedAt})
    .from(catalogueItems)
    .where(eq(catalogueItems.catalogue, name))
    .orderBy(position)
  return rows as Row<Stored>[]
}

export async function readItem<Stored extends Item>(
  db: Db,
  {name}: Catalogue<Stored>,
  id: string
): Promise<Stored | undefined> {
  const [row] = await db
    .select({item: catalogueItems.item})
    .from(catalogueItems)
    .where(and(eq(catalogueItems.catalogue, name), eq(catalogueItems.id, id)))
  return row?.item as Stored | undefined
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
 * Applies the edit that `plan` makes of the current rows, whole or not at all. Edits of one
 * catalogue take turns, across servers too, so none is planned on rows that have since changed.
 */
export function editCatalogue<Planned extends Edit>(
  db: Db,
  catalogue: Catalogue,
  plan: (rows: Row[]) => Planned | Promise<Planned>,
  onSaved?: (saved: number, total: number) => void
): Promise<Planned> {
  const {name} = catalogue
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${`catalogue ${name}`}))`)
    const edit = await plan(await readRows(tx, catalogue))
    if (edit.save.length + edit.remove.length === 0) return edit

    await tx.execute(sql`
      delete from catalogue_items where catalogue = ${name}
        and id in (select jsonb_array_elements_text(${JSON.stringify(edit.remove)}::text::jsonb))`)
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
