import {HELP_TYPES} from '@roadside/core/contract/helpRequests'
import {doublePrecision, index, pgTable, text, uuid} from 'drizzle-orm/pg-core'

import {owner} from '../accounts/tables'
import {instant} from '../db/columns'

export const helpRequests = pgTable(
  'help_requests',
  {
    id: uuid().primaryKey(),
    userId: owner(),
    type: text({enum: HELP_TYPES}),
    lat: doublePrecision(),
    lon: doublePrecision(),
    accuracyM: doublePrecision(),
    fixedAt: instant(),
    place: text().notNull(),
    note: text().notNull(),
    plate: text(),
    text: text(),
    sentAt: instant().notNull(),
    channel: text({enum: ['sms', 'call']}).notNull(),
  },
  (table) => [index('help_requests_user').on(table.userId, table.sentAt, table.id)]
)
export type HelpRequestRow = typeof helpRequests.$inferSelect
