import {HOUR_MS, MINUTE_MS} from '@roadside/core/calendar'
import {eq, sql} from 'drizzle-orm'
import ipaddr from 'ipaddr.js'

import type {Db} from '../db/database'
import {problem} from '../http/problem'
import type {Services} from '../services'
import {attempts} from './tables'
import {hashToken} from './tokens'

function tooMany(waitMs: number): Error {
  const [unitMs, sr, en] = waitMs > HOUR_MS ? [HOUR_MS, 'ч', 'h'] : [MINUTE_MS, 'мин', 'min']
  const count = Math.ceil(waitMs / unitMs)
  return problem(429, 'too-many-attempts', {
    sr: `Превише покушаја. Покушајте поново за ${count} ${sr}.`,
    en: `Too many attempts. Try again in ${count} ${en}.`,
  })({headers: {'retry-after': String(Math.ceil(waitMs / 1000))}})
}

/** An IPv4 address, or an IPv6 address's /64, since one subscriber holds all of that. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown'
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.')
}

export interface Tally {
  count: number
  waitMs: number
}

type Statement<Values> = {execute(values: Values): Promise<(typeof attempts.$inferSelect)[]>}

interface Statements {
  add: Statement<{key: string; now: string; end: Date}>
  read: Statement<{key: string; now: string}>
}

function prepare(db: Db): Statements {
  const isOver = sql`${attempts.expiresAt} <= ${sql.placeholder('now')}`
  const add = db
    .insert(attempts)
    .values({key: sql.placeholder('key'), count: 1, expiresAt: sql.placeholder('end')})
    .onConflictDoUpdate({
      target: attempts.key,
      set: {
        count: sql`case when ${isOver} then 1 else ${attempts.count} + 1 end`,
        expiresAt: sql`case when ${isOver} then excluded.expires_at else ${attempts.expiresAt} end`,
      },
    })
    .returning()
    .prepare('count_attempt')
  const read = db
    .select()
    .from(attempts)
    .where(sql`${attempts.key} = ${sql.placeholder('key')} and not (${isOver})`)
    .prepare('read_attempts')
  return {add, read}
}

/** Building the statements for each sign-in of a burst would hold up every other request. */
const prepared = new WeakMap<Db, Statements>()

function statementsOf(db: Db): Statements {
  const statements = prepared.get(db) ?? prepare(db)
  prepared.set(db, statements)
  return statements
}

/**
 * The count is in the database, so all servers share it. Call this before the work that it limits,
 * or parallel attempts would all pass.
 */
export async function countAttempt(
  {db, now}: Services,
  subject: string,
  windowMs: number
): Promise<Tally> {
  const time = now()
  const end = new Date(time.getTime() + windowMs)
  const key = hashToken(subject)
  const [row] = await statementsOf(db).add.execute({key, now: time.toISOString(), end})
  if (!row) throw new Error('An upsert returned no row')
  return {count: row.count, waitMs: row.expiresAt.getTime() - time.getTime()}
}

/** What the tally would be with one more attempt. Nothing is counted. */
export async function nextAttempt({db, now}: Services, subject: string): Promise<Tally> {
  const time = now()
  const key = hashToken(subject)
  const [row] = await statementsOf(db).read.execute({key, now: time.toISOString()})
  return {count: (row?.count ?? 0) + 1, waitMs: Number(row?.expiresAt ?? time) - time.getTime()}
}

export function requireWithin(limit: number, {count, waitMs}: Tally): void {
  if (count > limit) throw tooMany(waitMs)
}

export async function forgetAttempts({db}: Services, subject: string): Promise<void> {
  await db.delete(attempts).where(eq(attempts.key, hashToken(subject)))
}
