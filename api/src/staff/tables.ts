import {STAFF_ACTIONS} from '@roadside/core/contract/staff/activity'
import {STAFF_ROLES} from '@roadside/core/contract/staff/people'
import {bigint, index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core'

import {instant} from '../db/columns'

export const staffPeople = pgTable('staff_people', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  name: text().notNull().default(''),
  roles: text({enum: STAFF_ROLES}).array().notNull(),
  /** Null while an invitation is open. */
  passwordHash: text(),
  /** In base 32. Null only for the demo's own account. */
  totpSecret: text(),
  /** The 30-second step of the last accepted code, so that none is accepted twice. */
  totpStep: integer().notNull().default(0),
  invitationHash: text(),
  invitationExpiresAt: instant(),
  signedInAt: instant(),
})
export type StaffRow = typeof staffPeople.$inferSelect

export const staffSessions = pgTable('staff_sessions', {
  tokenHash: text().primaryKey(),
  personId: uuid()
    .notNull()
    .references(() => staffPeople.id, {onDelete: 'cascade'}),
  startedAt: instant().notNull(),
  usedAt: instant().notNull(),
})

/** It refers to no other table, so that it outlives both the staff account and the buyer's. */
export const staffActivity = pgTable(
  'staff_activity',
  {
    id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
    at: instant().notNull(),
    by: text().notNull(),
    action: text({enum: STAFF_ACTIONS}).notNull(),
    buyerId: uuid(),
    detail: text().notNull().default(''),
  },
  (table) => [index('staff_activity_buyer').on(table.buyerId)]
)
