import {isNull} from 'drizzle-orm'
import {boolean, index, pgTable, text, uniqueIndex, uuid} from 'drizzle-orm/pg-core'

import {owner} from '../accounts/tables'
import {instant} from '../db/columns'

export const vehicles = pgTable(
  'vehicles',
  {
    id: uuid().primaryKey(),
    userId: owner(),
    plate: text().notNull(),
    nickname: text(),
    description: text(),
    foreign: boolean().notNull(),
    createdAt: instant().notNull(),
    /** A deleted vehicle leaves its id, emptied, so that a late repeat cannot bring it back. */
    deletedAt: instant(),
  },
  (table) => [
    index('vehicles_user').on(table.userId),
    uniqueIndex('vehicles_one_per_plate')
      .on(table.userId, table.plate)
      .where(isNull(table.deletedAt)),
  ]
)
export type VehicleRow = typeof vehicles.$inferSelect
