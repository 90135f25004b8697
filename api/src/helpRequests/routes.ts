import {randomUUID} from 'node:crypto'

import {
  helpRequestInputSchema,
  helpRequestSchema,
  type HelpRequest,
} from '@roadside/core/contract/helpRequests'
import * as z from 'zod/mini'

import type {Feature} from '../http/api'
import {notFound} from '../http/problem'
import {helpHistory} from './history'
import type {HelpRequestRow} from './tables'

// The answer's schema drops `userId`.
function present(row: HelpRequestRow): HelpRequest {
  return {...row, sentAt: row.sentAt.toISOString(), fixedAt: row.fixedAt?.toISOString() ?? null}
}

export const helpRequestRoutes: Feature = (api, {db}) => {
  const history = helpHistory(db)

  api.get(
    '/help-requests',
    {schema: {summary: 'Help history, newest first', response: {200: z.array(helpRequestSchema)}}},
    async ({userId}) => (await history.list(userId)).map(present)
  )

  api.post(
    '/help-requests',
    {
      schema: {
        summary: 'Record an SMS or a call to the center; a repeated id answers the stored one',
        body: helpRequestInputSchema,
        response: {200: helpRequestSchema, 201: helpRequestSchema},
      },
    },
    async ({userId, body}, reply) => {
      const id = body.id?.toLowerCase() ?? randomUUID()
      const fixedAt = body.fixedAt === null ? null : new Date(body.fixedAt)
      const request = {userId, ...body, id, fixedAt, sentAt: new Date(body.sentAt)}
      if (await history.add(request)) {
        reply.code(201)
        return present(request)
      }
      const stored = await history.find(userId, id)
      if (!stored) throw notFound()
      return present(stored)
    }
  )
}
