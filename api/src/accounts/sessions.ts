import {DAY_MS} from '@roadside/core/calendar'
import type {Session} from '@roadside/core/contract/account'
import {desc, eq, inArray} from 'drizzle-orm'

import type {Db} from '../db/database'
import {mailedLinks, passwordResets, sessions, type UserRow} from './tables'
import {hashToken, newToken} from './tokens'
import {presentUser} from './users'

/** Over a year, so that a member who uses the app signs in at most once between renewals. */
const SESSION_LIFE_MS = 400 * DAY_MS
/** A lost or sold phone stops being a key to the account after this long. */
const IDLE_LIFE_MS = 180 * DAY_MS
const MAX_SESSIONS = 100

/** A session last used at or before this time has ended. */
export const idleLimit = (now: Date): Date => new Date(now.getTime() - IDLE_LIFE_MS)

export async function startSession(tx: Db, user: UserRow, now: Date): Promise<Session> {
  const oldest = tx
    .select({tokenHash: sessions.tokenHash})
    .from(sessions)
    .where(eq(sessions.userId, user.id))
    .orderBy(desc(sessions.expiresAt))
    .offset(MAX_SESSIONS - 1)
  await tx.delete(sessions).where(inArray(sessions.tokenHash, oldest))

  const token = newToken()
  const expiresAt = new Date(now.getTime() + SESSION_LIFE_MS)
  await tx
    .insert(sessions)
    .values({tokenHash: hashToken(token), userId: user.id, expiresAt, usedAt: now})
  return {token, user: presentUser(user)}
}

/** Ends every session and voids every mailed link. */
export async function revokeTokens(tx: Db, userId: string): Promise<void> {
  for (const table of [sessions, passwordResets, mailedLinks]) {
    await tx.delete(table).where(eq(table.userId, userId))
  }
}
