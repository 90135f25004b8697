import {boolean, integer, jsonb, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core'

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
  },
  (table) => [primaryKey({columns: [table.catalogue, table.id]})]
)

export const catalogueRevisions = pgTable('catalogue_revisions', {
  catalogue: text().primaryKey(),
  /** New with every write. A counter could repeat itself after a restore, and hide a change. */
  revision: uuid().notNull().defaultRandom(),
})
