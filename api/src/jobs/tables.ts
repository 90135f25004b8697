import {index, integer, jsonb, pgTable, text} from 'drizzle-orm/pg-core'

import {instant} from '../db/columns'

export const jobs = pgTable(
  'jobs',
  {
    /** Random, or the name of a recurring job, of which there is one row. */
    id: text().primaryKey(),
    name: text().notNull(),
    payload: jsonb().notNull(),
    /** While the job runs, this is when another server may take it over. */
    runAt: instant().notNull(),
    attempts: integer().notNull().default(0),
  },
  (table) => [index('jobs_run_at').on(table.runAt)]
)
