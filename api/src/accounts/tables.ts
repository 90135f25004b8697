import {LANGUAGES} from '@roadside/core/language'
import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core'

import {instant} from '../db/columns'

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Trimmed and in lower case. */
  email: text().notNull().unique(),
  displayName: text().notNull(),
  /** Given with the first paid membership. */
  memberNumber: text().unique('users_member_number_unique'),
  language: text({enum: LANGUAGES}).notNull(),
  /** Null for someone who signs in only through the provider. */
  passwordHash: text(),
  createdAt: instant().notNull(),
})
export type UserRow = typeof users.$inferSelect

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId), index('sessions_expiry').on(table.expiresAt)]
)
