import {timestamp, type PgTimestampBuilderInitial} from 'drizzle-orm/pg-core'

/** A moment in time. It has no default, because time comes from `Services.now`. */
export const instant = (): PgTimestampBuilderInitial<''> =>
  timestamp({withTimezone: true, precision: 3})
