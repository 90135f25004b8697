import {MAX_HELP_REQUESTS} from '@roadside/core/contract/helpRequests'
import {and, desc, eq, getTableColumns, inArray, sql, type SQL} from 'drizzle-orm'

import type {Db} from '../db/database'
import {helpRequests, type HelpRequestRow} from './tables'

const NEWEST_FIRST = [desc(helpRequests.sentAt), desc(helpRequests.id)]

export interface HelpHistory {
  list(userId: string): Promise<HelpRequestRow[]>
  find(userId: string, id: string): Promise<HelpRequestRow | undefined>
  /** Stores the request and drops its user's oldest beyond the limit. False if the id is taken. */
  add(request: HelpRequestRow): Promise<boolean>
}

export function helpHistory(db: Db): HelpHistory {
  const excess = db
    .select({id: helpRequests.id})
    .from(helpRequests)
    .where(eq(helpRequests.userId, sql.placeholder('userId')))
    .orderBy(...NEWEST_FIRST)
    .offset(MAX_HELP_REQUESTS)
  // A locked row is already being deleted by a parallel request, and waiting for it could deadlock.
  const unlockedExcess = db
    .select({id: helpRequests.id})
    .from(helpRequests)
    .where(inArray(helpRequests.id, excess))
    .for('update', {skipLocked: true})
  const trim = db
    .delete(helpRequests)
    .where(inArray(helpRequests.id, unlockedExcess))
    .prepare('trim_help_history')

  const values = Object.fromEntries(
    Object.keys(getTableColumns(helpRequests)).map((name) => [name, sql`${sql.placeholder(name)}`])
  ) as Record<keyof HelpRequestRow, SQL>
  // Hardly anyone's history is full, so the insert finds that out and spares them the trim.
  const lastThatFits = db
    .select({id: helpRequests.id})
    .from(helpRequests)
    .where(eq(helpRequests.userId, sql.placeholder('userId')))
    .offset(MAX_HELP_REQUESTS - 1)
  const insert = db
    .insert(helpRequests)
    .values(values)
    .onConflictDoNothing()
    .returning({wasFull: sql<boolean>`exists ${lastThatFits}`})
    .prepare('add_help_request')

  return {
    list: (userId) =>
      db
        .select()
        .from(helpRequests)
        .where(eq(helpRequests.userId, userId))
        .orderBy(...NEWEST_FIRST)
        .limit(MAX_HELP_REQUESTS),

    async find(userId, id) {
      const [stored] = await db
        .select()
        .from(helpRequests)
        .where(and(eq(helpRequests.id, id), eq(helpRequests.userId, userId)))
      return stored
    },

    async add(request) {
      const [added] = await insert.execute(request)
      if (!added) return false
      if (added.wasFull) await trim.execute({userId: request.userId})
      return true
    },
  }
}
