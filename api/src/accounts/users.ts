import type {User} from '@roadside/core/contract/account'
import {eq} from 'drizzle-orm'

import type {Db} from '../db/database'
import {unauthorized} from '../http/problem'
import {users, type UserRow} from './tables'

export function presentUser(row: UserRow): User {
  const {id, email, displayName, memberNumber, language, emailProven: emailConfirmed} = row
  const hasPassword = row.passwordHash !== null
  const createdAt = row.createdAt.toISOString()
  return {id, email, emailConfirmed, displayName, memberNumber, language, hasPassword, createdAt}
}

/** Answers 401 if the account was deleted between the check of its session and this query. */
export function stillThere(user: UserRow | undefined): UserRow {
  if (!user) throw unauthorized()
  return user
}

export async function getUser(db: Db, id: string): Promise<UserRow> {
  const [user] = await db.select().from(users).where(eq(users.id, id))
  return stillThere(user)
}

/** Makes the user's other transactions, and the account's deletion, wait for this one. */
export async function lockUserIfAny(tx: Db, id: string): Promise<UserRow | undefined> {
  const [user] = await tx.select().from(users).where(eq(users.id, id)).for('update')
  return user
}

export async function lockUser(tx: Db, id: string): Promise<UserRow> {
  return stillThere(await lockUserIfAny(tx, id))
}

export async function updateUser(db: Db, id: string, change: Partial<UserRow>): Promise<UserRow> {
  const [user] = await db.update(users).set(change).where(eq(users.id, id)).returning()
  return stillThere(user)
}

export async function findUserByEmail(db: Db, email: string): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email))
  return user
}
