import {LANGUAGES} from '@roadside/core/language'
import type {NotNull} from 'drizzle-orm'
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core'

import {instant} from '../db/columns'

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Trimmed and in lower case. */
  email: text().notNull().unique(),
  /** Set by a mailed link or the provider. Until then, anyone may have registered the address. */
  emailProven: boolean().notNull().default(false),
  displayName: text().notNull(),
  /** Given with the first paid membership. */
  memberNumber: text().unique('users_member_number_unique'),
  /** The number under which the association last heard of the years bought here, if it changed. */
  formerNumber: text(),
  renumberedOn: date(),
  language: text({enum: LANGUAGES}).notNull(),
  /** Null for someone who signs in only through the provider. */
  passwordHash: text(),
  createdAt: instant().notNull(),
})
export type UserRow = typeof users.$inferSelect

/** The user column of a table whose rows are deleted with the account. */
export const owner = (): NotNull<PgUUIDBuilderInitial<''>> =>
  uuid()
    .notNull()
    .references(() => users.id, {onDelete: 'cascade'})

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: owner(),
    expiresAt: instant().notNull(),
    /** To within a day, so that a request seldom writes. */
    usedAt: instant().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId), index('sessions_expiry').on(table.expiresAt)]
)

export const passwordResets = pgTable(
  'password_resets',
  {tokenHash: text().primaryKey(), userId: owner(), expiresAt: instant().notNull()},
  (table) => [
    index('password_resets_user').on(table.userId),
    index('password_resets_expiry').on(table.expiresAt),
  ]
)

export const mailedLinks = pgTable(
  'mailed_links',
  {
    id: uuid().primaryKey(),
    userId: owner(),
    purpose: text({enum: ['email', 'card']}).notNull(),
    /** The address to confirm, or the number of the card to link. */
    subject: text().notNull(),
    /** Null until the mail is sent. */
    tokenHash: text().unique('mailed_links_token_unique'),
    expiresAt: instant().notNull(),
  },
  (table) => [index('mailed_links_user').on(table.userId)]
)

export const identities = pgTable(
  'identities',
  {issuer: text().notNull(), subject: text().notNull(), userId: owner()},
  (table) => [
    primaryKey({columns: [table.issuer, table.subject]}),
    index('identities_user').on(table.userId),
  ]
)

export const attempts = pgTable(
  'attempts',
  {
    /** A hash of what is counted, such as an e-mail address with a network address. */
    key: text().primaryKey(),
    count: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('attempts_expiry').on(table.expiresAt)]
)
