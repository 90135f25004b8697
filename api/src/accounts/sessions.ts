import {DAY_MS} from '@roadside/core/calendar'
import type {Session, User} from '@roadside/core/contract/account'

import type {Db} from '../db/database'
import {sessions, type UserRow} from './tables'
import {hashToken, newToken} from './tokens'

/** A member may open the app only to renew, once a year. */
const SESSION_LIFE_MS = 400 * DAY_MS

export function presentUser(row: UserRow): User {
  const {id, email, displayName, memberNumber, language} = row
  const hasPassword = row.passwordHash !== null
  const createdAt = row.createdAt.toISOString()
  return {id, email, displayName, memberNumber, language, hasPassword, createdAt}
}

export async function startSession(db: Db, user: UserRow, now: Date): Promise<Session> {
  const token = newToken()
  const expiresAt = new Date(now.getTime() + SESSION_LIFE_MS)
  await db.insert(sessions).values({tokenHash: hashToken(token), userId: user.id, expiresAt})
  return {token, user: presentUser(user)}
}
