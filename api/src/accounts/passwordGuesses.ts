import {MINUTE_MS} from '@roadside/core/calendar'

import type {Services} from '../services'
import {
  countAttempt,
  forgetAttempts,
  networkOf,
  nextAttempt,
  requireWithin,
  type Tally,
} from './attempts'
import {passwordMatches} from './passwords'
import {wrongPassword} from './problems'
import {getUser} from './users'

const GUESS_WINDOW_MS = 15 * MINUTE_MS
const GUESSES = 10
const GUESSES_UNDER_ATTACK = 3
const ATTACKED_ACCOUNT = 30
const ATTACKING_NETWORK = 300

const guesser = (email: string, ip: string): string => `guess ${email} ${networkOf(ip)}`
const target = (email: string): string => `account ${email}`
const origin = (ip: string): string => `network ${networkOf(ip)}`

/**
 * Only one network's guesses at one account are ever refused. An attack on the account from
 * elsewhere, or from the network on other accounts, shortens that allowance and never ends it,
 * so neither locks a member out.
 */
async function requireGuessLeft(services: Services, email: string, ip: string): Promise<Tally> {
  const own = await nextAttempt(services, guesser(email, ip))
  requireWithin(GUESSES, own)
  if (own.count <= GUESSES_UNDER_ATTACK) return own
  const isAttack =
    (await nextAttempt(services, target(email))).count > ATTACKED_ACCOUNT ||
    (await nextAttempt(services, origin(ip))).count > ATTACKING_NETWORK
  if (isAttack) requireWithin(GUESSES_UNDER_ATTACK, own)
  return own
}

export async function forgiveGuesses(services: Services, email: string, ip: string): Promise<void> {
  await forgetAttempts(services, guesser(email, ip))
}

const latestTries = new Map<string, Promise<unknown>>()

/**
 * Only a wrong guess counts, so a try that this server was too busy to check costs nothing. One
 * guesser's tries take turns, or a burst would all pass before any was counted; each further server
 * lets at most one more through.
 */
export function tryPassword(
  services: Services,
  email: string,
  ip: string,
  {stored, typed}: {stored: string | null; typed: string}
): Promise<boolean> {
  async function guess(): Promise<boolean> {
    const {count} = await requireGuessLeft(services, email, ip)
    if (await passwordMatches(stored, typed)) {
      if (count > 1) await forgiveGuesses(services, email, ip)
      return true
    }
    for (const subject of [guesser(email, ip), target(email), origin(ip)]) {
      await countAttempt(services, subject, GUESS_WINDOW_MS)
    }
    return false
  }
  const key = guesser(email, ip)
  const turn = latestTries.get(key)?.then(guess, guess) ?? guess()
  latestTries.set(key, turn)
  return turn.finally(() => {
    if (latestTries.get(key) === turn) latestTries.delete(key)
  })
}

/** For a signed-in user's sensitive change. Answers the hash that the password matched. */
export async function requirePassword(
  services: Services,
  userId: string,
  ip: string,
  typed: string
): Promise<string | null> {
  const {email, passwordHash: stored} = await getUser(services.db, userId)
  if (!(await tryPassword(services, email, ip, {stored, typed}))) throw wrongPassword()
  return stored
}
