import {randomUUID} from 'node:crypto'

import {
  helpRequestInputSchema,
  helpRequestSchema,
  MAX_HELP_REQUESTS,
  type HelpRequest,
} from '@roadside/core/contract/helpRequests'
import {and, desc, eq, getTableColumns, sql} from 'drizzle-orm'
import * as z from 'zod/mini'

import {isLiveSession, sessionOf} from '../accounts/guard'
import {sessions} from '../accounts/tables'
import type {Db} from '../db/database'
import type {Feature} from '../http/api'
import {notFound} from '../http/problem'
import {helpRequests, type HelpRequestRow} from './tables'

/** The list never shows the excess, so it is enough to clear it on one insert in so many. */
const TRIM_CHANCE = 1 / 50
const NEWEST_FIRST = [desc(helpRequests.sentAt), desc(helpRequests.id)]

const {userId: OWNER, ...SERVED} = getTableColumns(helpRequests)

function present(row: Omit<HelpRequestRow, 'userId'>): HelpRequest {
  return {...row, sentAt: row.sentAt.toISOString()}
}

/** Every field passed the same schema on its way in, so it is not checked again on its way out. */
const serializerCompiler = () => JSON.stringify

function historyTrimmer(db: Db): (userId: string) => Promise<unknown> {
  const owner = sql.placeholder('userId')
  // Two trims of one history would deadlock, so the second finds nothing to do.
  const isOnlyTrim = sql`(select pg_try_advisory_xact_lock(hashtextextended(${owner}, 0)))`
  const excess = db
    .select({id: helpRequests.id})
    .from(helpRequests)
    .where(and(isOnlyTrim, eq(OWNER, owner)))
    .orderBy(...NEWEST_FIRST)
    .offset(MAX_HELP_REQUESTS)
  const trim = db
    .delete(helpRequests)
    .where(sql`${helpRequests.id} = any(array${excess})`)
    .prepare('trim_help_history')
  return (userId) => trim.execute({userId})
}

export const helpRequestRoutes: Feature = (api, {db, now}) => {
  const trimHistory = historyTrimmer(db)

  // One statement checks the session and inserts, which saves the busiest write a round trip.
  const values = Object.keys(getTableColumns(helpRequests)).map((column) =>
    column === 'userId' ? sessions.userId : sql.placeholder(column)
  )
  const insert = db
    .insert(helpRequests)
    .select(sql`select ${sql.join(values, sql`, `)} from ${sessions} where ${isLiveSession}`)
    .onConflictDoNothing()
    .returning({userId: OWNER})
    .prepare('add_help_request')

  const findOwn = db
    .select(SERVED)
    .from(helpRequests)
    .innerJoin(sessions, eq(sessions.userId, OWNER))
    .where(and(eq(helpRequests.id, sql.placeholder('id')), isLiveSession))
    .prepare('find_help_request')

  api.get(
    '/help-requests',
    {
      serializerCompiler,
      schema: {summary: 'Help history, newest first', response: {200: z.array(helpRequestSchema)}},
    },
    async ({userId}) => {
      const rows = await db
        .select(SERVED)
        .from(helpRequests)
        .where(eq(OWNER, userId))
        .orderBy(...NEWEST_FIRST)
        .limit(MAX_HELP_REQUESTS)
      return rows.map(present)
    }
  )

  api.post(
    '/help-requests',
    {
      config: {sessionInQuery: true},
      serializerCompiler,
      schema: {
        summary: 'Record an SMS or a call to the center; a repeated id answers the stored one',
        body: helpRequestInputSchema,
        response: {200: helpRequestSchema, 201: helpRequestSchema},
      },
    },
    async (request, reply) => {
      const {body} = request
      const session = sessionOf(request, now())
      const id = body.id?.toLowerCase() ?? randomUUID()
      const entry = {...body, id, sentAt: new Date(body.sentAt).toISOString()}

      const [added] = await insert.execute({...entry, ...session})
      if (added) {
        if (Math.random() < TRIM_CHANCE) await trimHistory(added.userId)
        return reply.code(201).send(entry)
      }
      const [stored] = await findOwn.execute({id, ...session})
      if (!stored) throw notFound()
      return present(stored)
    }
  )
}
