import type {CookieSerializeOptions} from '@fastify/cookie'
import {HOUR_MS, MINUTE_MS} from '@roadside/core/calendar'
import {and, eq, getTableColumns, gt, not, sql, type SQL} from 'drizzle-orm'
import type {FastifyReply, FastifyRequest} from 'fastify'

import {hashToken, newToken} from '../../accounts/tokens'
import type {Services} from '../../services'
import type {Store} from '../activity'
import {staffPeople, staffSessions, type StaffRow} from '../tables'

const IDLE_LIMIT_MS = 30 * MINUTE_MS
/** One shift, with its overtime. */
const LIFE_MS = 10 * HOUR_MS

// Not a bearer token: the drivers' app shares the origin and so its storage, and with a cookie a
// plain link downloads an export as it streams.
export const SESSION_COOKIE = 'roadside_staff'
const COOKIE: CookieSerializeOptions = {path: '/api/staff', httpOnly: true, sameSite: 'strict'}

function isLive(now: Date): SQL {
  const ago = (ms: number): Date => new Date(now.getTime() - ms)
  const {usedAt, startedAt} = staffSessions
  return sql`(${gt(usedAt, ago(IDLE_LIMIT_MS))} and ${gt(startedAt, ago(LIFE_MS))})`
}

const isPresented = ({cookies}: FastifyRequest): SQL =>
  eq(staffSessions.tokenHash, hashToken(cookies[SESSION_COOKIE] ?? ''))

/** Answers the token, for `sendSessionCookie` once the transaction has committed. */
export async function startSession({db, now}: Store, personId: string): Promise<string> {
  const token = newToken()
  await db
    .delete(staffSessions)
    .where(and(eq(staffSessions.personId, personId), not(isLive(now()))))
  await db
    .insert(staffSessions)
    .values({tokenHash: hashToken(token), personId, startedAt: now(), usedAt: now()})
  await db.update(staffPeople).set({signedInAt: now()}).where(eq(staffPeople.id, personId))
  return token
}

export function sendSessionCookie({publicUrl}: Services, reply: FastifyReply, token: string): void {
  reply.setCookie(SESSION_COOKIE, token, {...COOKIE, secure: publicUrl().startsWith('https:')})
}

/** Reads the person anew each time, so a removal or a change of roles holds at once. */
export async function resumeSession(
  {db, now}: Store,
  request: FastifyRequest
): Promise<StaffRow | undefined> {
  const [person] = await db
    .update(staffSessions)
    .set({usedAt: now()})
    .from(staffPeople)
    .where(and(isPresented(request), isLive(now()), eq(staffPeople.id, staffSessions.personId)))
    .returning(getTableColumns(staffPeople))
  return person
}

export async function endSession({db}: Store, reply: FastifyReply): Promise<void> {
  await db.delete(staffSessions).where(isPresented(reply.request))
  reply.clearCookie(SESSION_COOKIE, COOKIE)
}
