import type {Catalogue, Item} from '@roadside/core/content/definition'
import {and, eq, sql, type SQL} from 'drizzle-orm'

import type {Db} from '../db/database'
import {catalogueItems, catalogueRevisions} from './tables'

export interface Row<Stored extends Item = Item> {
  item: Stored
  position: number
  sample: boolean
  updatedAt: Date
}

const amongIds = (ids: string[]): SQL => sql`id = any(${sql.param(ids)}::text[])`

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
    .orderBy(position, catalogueItems.arrival)
  return rows as Row<Stored>[]
}

export async function readRowsById(
  db: Db,
  catalogue: Catalogue,
  ids: string[]
): Promise<Map<string, Row>> {
  const rows = ids.length > 0 ? await readRows(db, catalogue, ids) : []
  return new Map(rows.map((row) => [row.item.id, row]))
}

const BLOCK_SIZE = '100'

/** `ids` is a JSON list, so that a large catalogue's ids are not all parsed at once. */
type BlockVersion = {ids: string; version: string}

/**
 * The catalogue in blocks, in order. A version changes whenever one of the block's rows is written:
 * it covers the writing transaction, and the row's time in case a restored database counts anew.
 */
export async function readBlocks(db: Db, {name}: Catalogue): Promise<BlockVersion[]> {
  const {rows} = await db.execute<BlockVersion>(sql`
    select json_agg(id)::text as ids, md5(string_agg(mark, ' ' order by place)) as version
    from (
      select id, concat_ws(' ', id, xmin, extract(epoch from updated_at)) as mark,
        row_number() over (order by position, arrival) as place
      from catalogue_items where catalogue = ${name}
    ) as items
    group by (place - 1) / ${sql.raw(BLOCK_SIZE)} order by min(place)`)
  return rows
}

/** By catalogue name. A catalogue that was never written has no revision. */
export async function readRevisions(db: Db): Promise<Map<string, string>> {
  const rows = await db.select().from(catalogueRevisions)
  return new Map(rows.map(({catalogue, revision}) => [catalogue, revision]))
}

export const MAX_ITEMS = 100_000

export interface Extent {
  /** Tells this database's catalogue from another's. */
  origin: string
  count: number
  nextPosition: number
  lastArrival: number
}

export async function readExtent(db: Db, {name}: Catalogue): Promise<Extent> {
  const {rows} = await db.execute<Record<keyof Extent, string>>(sql`
    select (select left(origin::text, 8) from catalogue_revisions where catalogue = ${name}) as origin,
      count(*), max(position) + 1 as "nextPosition", max(arrival) as "lastArrival"
    from catalogue_items where catalogue = ${name}`)
  const {origin, count, nextPosition, lastArrival} = rows[0] ?? {}
  return {
    origin: origin ?? '',
    count: Number(count),
    nextPosition: Number(nextPosition),
    lastArrival: Number(lastArrival),
  }
}

type Arrival = {id: string; arrival: number}

/**
 * Every id in order, with the item's place among all arrivals. A block at a time, because no limit
 * ends a transaction while PostgreSQL waits to send a long answer to a suspended command.
 */
export async function* readArrivals(tx: Db, {name}: Catalogue): AsyncGenerator<Arrival[]> {
  await tx.execute(sql`
    declare arrivals cursor for select id, arrival::float8 from catalogue_items
    where catalogue = ${name} order by position, catalogue_items.arrival`)
  for (;;) {
    const {rows} = await tx.execute<Arrival>(sql`fetch ${sql.raw(BLOCK_SIZE)} from arrivals`)
    if (rows.length === 0) break
    yield rows
  }
  await tx.execute(sql`close arrivals`)
}

export interface Edit {
  save: Row[]
  remove: string[]
}

/**
 * A transaction for `applyEdit`. Those of one catalogue take turns, across servers too, so no edit
 * is planned on rows that have since changed.
 */
export function withCatalogueLocked<Result>(
  db: Db,
  {name}: Catalogue,
  work: (tx: Db) => Promise<Result>
): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${`catalogue ${name}`}))`)
    return work(tx)
  })
}

/** Writes rows with no history. Only a `Writer` and the demo's samples do. */
export async function applyEdit(tx: Db, {name}: Catalogue, {save, remove}: Edit): Promise<void> {
  if (remove.length > 0) {
    await tx.delete(catalogueItems).where(and(eq(catalogueItems.catalogue, name), amongIds(remove)))
  }
  if (save.length > 0) await saveRows(tx, name, save)
}

/** Applies the one edit that `plan` returns, whole or not at all. */
export function editCatalogue(
  db: Db,
  catalogue: Catalogue,
  plan: (tx: Db) => Promise<Edit>
): Promise<void> {
  return withCatalogueLocked(db, catalogue, async (tx) => applyEdit(tx, catalogue, await plan(tx)))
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
