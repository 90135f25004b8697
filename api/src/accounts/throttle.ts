import {HOUR_MS, MINUTE_MS} from '@roadside/core/calendar'
import {eq, sql} from 'drizzle-orm'
import ipaddr from 'ipaddr.js'

import type {Db} from '../db/database'
import {problem} from '../http/problem'
import type {Services} from '../services'
import {passwordMatches} from './passwords'
import {attempts} from './tables'
import {hashToken} from './tokens'

const GUESS_WINDOW_MS = 15 * MINUTE_MS
const GUESSES = 10
const GUESSES_UNDER_ATTACK = 3
const ATTACKED_ACCOUNT = 30
const ATTACKING_NETWORK = 300
/** One carrier address stands for thousands of phones. */
const HOURLY_PER_NETWORK = 2000
const HOURLY_RESET_MAILS = 5

function tooMany(waitMs: number): Error {
  const minutes = Math.ceil(waitMs / MINUTE_MS)
  return problem(429, 'too-many-attempts', {
    sr: `Превише покушаја. Покушајте поново за ${minutes} мин.`,
    en: `Too many attempts. Try again in ${minutes} min.`,
  })({headers: {'retry-after': String(Math.ceil(waitMs / 1000))}})
}

/** An IPv6 subscriber holds a whole /64. */
function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown'
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.')
}

interface Tally {
  count: number
  waitMs: number
}

type Counter = (values: {
  key: string
  now: string
  end: Date
}) => Promise<(typeof attempts.$inferSelect)[]>

function prepareCounter(db: Db): Counter {
  const isOver = sql`${attempts.expiresAt} <= ${sql.placeholder('now')}`
  const upsert = db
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
  return (values) => upsert.execute(values)
}

/** Building the statement for each sign-in of a burst would hold up every other request. */
const counters = new WeakMap<Db, Counter>()

/** Counts in the database, so that all servers share it, and before the work, so that parallel tries count. */
async function tally({db, now}: Services, subject: string, windowMs: number): Promise<Tally> {
  const count = counters.get(db) ?? prepareCounter(db)
  counters.set(db, count)
  const time = now()
  const end = new Date(time.getTime() + windowMs)
  const [row] = await count({key: hashToken(subject), now: time.toISOString(), end})
  if (!row) throw new Error('An upsert returned no row')
  return {count: row.count, waitMs: row.expiresAt.getTime() - time.getTime()}
}

function allow(limit: number, {count, waitMs}: Tally): void {
  if (count > limit) throw tooMany(waitMs)
}

const guesser = (email: string, ip: string): string => `guess ${email} ${networkOf(ip)}`

/**
 * Only one network's guesses at one account are ever refused. An attack on the account from
 * elsewhere, or from the network on other accounts, shortens that allowance and never ends it,
 * so neither locks a member out.
 */
async function countGuess(services: Services, email: string, ip: string): Promise<void> {
  const own = await tally(services, guesser(email, ip), GUESS_WINDOW_MS)
  allow(GUESSES, own)
  const account = await tally(services, `account ${email}`, GUESS_WINDOW_MS)
  const network = await tally(services, `network ${networkOf(ip)}`, GUESS_WINDOW_MS)
  if (account.count > ATTACKED_ACCOUNT || network.count > ATTACKING_NETWORK) {
    allow(GUESSES_UNDER_ATTACK, own)
  }
}

export async function forgiveGuesses({db}: Services, email: string, ip: string): Promise<void> {
  await db.delete(attempts).where(eq(attempts.key, hashToken(guesser(email, ip))))
}

const latestTries = new Map<string, Promise<unknown>>()

/**
 * Counts a guess, and forgives it and the earlier ones if it is right. One guesser's tries take
 * turns, or a burst of right ones would use up the allowance before any was forgiven.
 */
export function tryPassword(
  services: Services,
  email: string,
  ip: string,
  {stored, typed}: {stored: string | null; typed: string}
): Promise<boolean> {
  async function guess(): Promise<boolean> {
    await countGuess(services, email, ip)
    if (!(await passwordMatches(stored, typed))) return false
    await forgiveGuesses(services, email, ip)
    return true
  }
  const key = guesser(email, ip)
  const turn = latestTries.get(key)?.then(guess, guess) ?? guess()
  latestTries.set(key, turn)
  return turn.finally(() => {
    if (latestTries.get(key) === turn) latestTries.delete(key)
  })
}

export async function countRegistration(services: Services, ip: string): Promise<void> {
  allow(HOURLY_PER_NETWORK, await tally(services, `register ${networkOf(ip)}`, HOUR_MS))
}

/** A stranger who uses up the mails has only sent the owner links that still work. */
export async function countResetMail(services: Services, email: string, ip: string): Promise<void> {
  allow(HOURLY_PER_NETWORK, await tally(services, `reset from ${networkOf(ip)}`, HOUR_MS))
  allow(HOURLY_RESET_MAILS, await tally(services, `reset for ${email}`, HOUR_MS))
}
