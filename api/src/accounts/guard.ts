import {and, eq, gt, sql} from 'drizzle-orm'
import type {FastifyReply, FastifyRequest} from 'fastify'

import type {Api} from '../http/api'
import {sendProblem} from '../http/errors'
import {unauthorized} from '../http/problem'
import type {Services} from '../services'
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

/** The condition on `sessions` in a prepared query; `sessionOf` gives its values. */
export const isLiveSession = and(
  eq(sessions.tokenHash, sql.placeholder('tokenHash')),
  gt(sessions.expiresAt, sql.placeholder('now'))
)

export function sessionOf(request: FastifyRequest, now: Date): {tokenHash: string; now: string} {
  return {tokenHash: presentedTokenHash(request), now: now.toISOString()}
}

/** Guards every route added after it, except public ones, which then pay nothing for it. */
export function requireSessions(api: Api, {db, now}: Services): void {
  const findSession = db
    .select({userId: sessions.userId})
    .from(sessions)
    .where(isLiveSession)
    .prepare('find_session')

  async function authenticate(request: FastifyRequest): Promise<void> {
    const [session] = await findSession.execute(sessionOf(request, now()))
    if (!session) throw unauthorized()
    request.userId = session.userId
  }

  /** Whatever went wrong, someone without a session hears only that. */
  function authenticateLate(error: Error, request: FastifyRequest, reply: FastifyReply): void {
    void authenticate(request)
      .then(
        () => error,
        (refusal: Error) => refusal
      )
      .then((answer) => sendProblem(answer, request, reply))
  }

  api.decorateRequest('userId', '')
  api.addHook('onRoute', (route) => {
    if (route.config?.public) return
    const hooks = [route.onRequest ?? []].flat()
    if (route.config?.sessionInQuery) route.errorHandler = authenticateLate
    else hooks.unshift(authenticate)
    route.onRequest = [keepPrivate, ...hooks]
  })
}

function keepPrivate(_request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  reply.header('cache-control', 'no-store')
  done()
}
