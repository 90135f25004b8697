import {DAY_MS} from '@roadside/core/calendar'
import {and, eq, gt, sql} from 'drizzle-orm'
import type {FastifyReply, FastifyRequest} from 'fastify'

import type {Api} from '../http/api'
import {sendLittle} from '../http/conditional'
import {unauthorized} from '../http/problem'
import {afterOtherQueries} from '../http/turns'
import type {Services} from '../services'
import {idleLimit} from './sessions'
import {sessions} from './tables'
import {hashToken} from './tokens'

export function bearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1]
}

export function presentedTokenHash(request: FastifyRequest): string {
  const token = bearerToken(request)
  if (!token) throw unauthorized()
  return hashToken(token)
}

/** Makes every route added after it need a session, unless the route is marked public. */
export function requireSessions(api: Api, {db, now}: Services): void {
  const findSession = db
    .select({userId: sessions.userId, usedAt: sessions.usedAt})
    .from(sessions)
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now'))
      )
    )
    .prepare('find_session')

  async function authenticate(request: FastifyRequest): Promise<void> {
    const tokenHash = presentedTokenHash(request)
    const time = now()
    const [session] = await findSession.execute({tokenHash, now: time.toISOString()})
    if (!session || session.usedAt <= idleLimit(time)) throw unauthorized()
    if (time.getTime() - session.usedAt.getTime() >= DAY_MS) {
      await db.update(sessions).set({usedAt: time}).where(eq(sessions.tokenHash, tokenHash))
    }
    request.userId = session.userId
  }

  api.decorateRequest('userId', '')
  api.addHook('onRoute', (route) => {
    if (route.config?.public) return
    route.onRequest = [keepPrivate, authenticate, ...[route.onRequest ?? []].flat()]
    route.onSend = [...[route.onSend ?? []].flat(), afterOtherQueries, sendLittle]
  })
}

function keepPrivate(_request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  reply.header('cache-control', 'no-store')
  done()
}
