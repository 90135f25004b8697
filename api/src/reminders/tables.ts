import {date, index, integer, pgTable, primaryKey, text} from 'drizzle-orm/pg-core'

/** One row for each reminder that was queued, so that none goes twice. It names no one. */
export const renewalReminders = pgTable(
  'renewal_reminders',
  {
    /** A hash of what ends: a policy, an account's membership or a card in the register. */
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

/** By address and not by account, because a member in the register may have no account. */
export const reminderOptOuts = pgTable('reminder_opt_outs', {addressHash: text().primaryKey()})
