import {and, eq, gt, sql} from 'drizzle-orm'
import type {FastifyRequest} from 'fastify'

import type {Api} from '../http/api'
import {unauthorized} from '../http/problem'
import type {Services} from '../services'
import {sessions} from './tables'
import {hashToken} from './tokens'

export function bearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1]
}

/** Guards every route added after it, except public ones, which then pay nothing for it. */
export function requireSessions(api: Api, {db, now}: Services): void {
  const findSession = db
    .select({userId: sessions.userId})
    .from(sessions)
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now'))
      )
    )
    .prepare('find_session')

  async function authenticate(request: FastifyRequest): Promise<void> {
    const token = bearerToken(request)
    if (!token) throw unauthorized()
    const [session] = await findSession.execute({
      tokenHash: hashToken(token),
      now: now().toISOString(),
    })
    if (!session) throw unauthorized()
    request.userId = session.userId
  }

  api.decorateRequest('userId', '')
  api.addHook('onRoute', (route) => {
    if (!route.config?.public) route.onRequest = [authenticate, route.onRequest ?? []].flat()
  })
}
