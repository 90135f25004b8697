import {AUTHOR_KINDS, CHANGE_ACTIONS} from '@roadside/core/content/changes'
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core'

import {instant} from '../db/columns'

/** Catalogues are only ever read whole or by id, so one table of documents holds them all. */
export const catalogueItems = pgTable(
  'catalogue_items',
  {
    catalogue: text().notNull(),
    id: text().notNull(),
    /** Items are served in the order of the file they came from. */
    position: integer().notNull(),
    /** As the catalogue's `stored` schema decodes it. */
    item: jsonb().notNull(),
    /** Marks the demo's sample items, which it may rewrite. Importing an item clears the mark. */
    sample: boolean().notNull(),
    updatedAt: instant().notNull(),
    /** Rises with each new item, so an import can tell which ones an export could not have held. */
    arrival: bigint({mode: 'number'}).generatedByDefaultAsIdentity(),
  },
  (table) => [primaryKey({columns: [table.catalogue, table.id]})]
)

/** Triggers on `catalogue_items` keep this, so servers also notice a change made with SQL. */
export const catalogueRevisions = pgTable('catalogue_revisions', {
  catalogue: text().primaryKey(),
  /** New with every write. A counter could repeat itself after a restore, and hide a change. */
  revision: uuid().notNull().defaultRandom(),
  /** Never changes. It tells this database's exports from another's. */
  origin: uuid().notNull().defaultRandom(),
})

export const contentChanges = pgTable(
  'content_changes',
  {
    id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
    catalogue: text().notNull(),
    authorKind: text({enum: AUTHOR_KINDS}).notNull(),
    /** A copy, since the history outlives a staff member's account. */
    authorName: text(),
    action: text({enum: CHANGE_ACTIONS}).notNull(),
    /** The change that this one took back. */
    undoes: bigint({mode: 'number'}),
    at: instant().notNull(),
    added: integer().notNull().default(0),
    changed: integer().notNull().default(0),
    removed: integer().notNull().default(0),
  },
  (table) => [index().on(table.catalogue, table.id)]
)

export const changedItems = pgTable(
  'changed_items',
  {
    changeId: bigint({mode: 'number'})
      .notNull()
      .references(() => contentChanges.id, {onDelete: 'cascade'}),
    itemId: text().notNull(),
    /** Null for an item that was added, as are its position and time. */
    before: jsonb(),
    positionBefore: integer(),
    updatedAtBefore: instant(),
    /** Null for an item that was removed. */
    after: jsonb(),
  },
  (table) => [primaryKey({columns: [table.changeId, table.itemId]}), index().on(table.itemId)]
)
