import {date, index, integer, pgTable, primaryKey, text} from 'drizzle-orm/pg-core'

/** One row for each reminder that was queued, so that none goes twice. It names no one. */
export const renewalReminders = pgTable(
  'renewal_reminders',
  {
    /** A hash of what ends: a policy, or an account's membership. */
    subject: text().notNull(),
    lastDay: date().notNull(),
    daysBefore: integer().notNull(),
    addressHash: text().notNull(),
    /** Of the mail's link that stops reminders. Null until the mail is written. */
    tokenHash: text(),
  },
  ({subject, lastDay, daysBefore, tokenHash}) => [
    primaryKey({columns: [lastDay, subject, daysBefore]}),
    index('renewal_reminders_token').on(tokenHash),
  ]
)

/** By address, since that is whom the mail's link speaks for. */
export const reminderOptOuts = pgTable('reminder_opt_outs', {addressHash: text().primaryKey()})
