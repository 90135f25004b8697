import {MINUTE_MS} from '@roadside/core/calendar'

import type {Services} from '../services'
import {countAttempt, forgetAttempts, networkOf, requireWithin} from './attempts'
import {passwordMatches} from './passwords'

const GUESS_WINDOW_MS = 15 * MINUTE_MS
const GUESSES = 10
const GUESSES_UNDER_ATTACK = 3
const ATTACKED_ACCOUNT = 30
const ATTACKING_NETWORK = 300

const guesser = (email: string, ip: string): string => `guess ${email} ${networkOf(ip)}`

/**
 * Only one network's guesses at one account are ever refused. An attack on the account from
 * elsewhere, or from the network on other accounts, shortens that allowance and never ends it,
 * so neither locks a member out.
 */
async function countGuess(services: Services, email: string, ip: string): Promise<void> {
  const own = await countAttempt(services, guesser(email, ip), GUESS_WINDOW_MS)
  requireWithin(GUESSES, own)
  const account = await countAttempt(services, `account ${email}`, GUESS_WINDOW_MS)
  const network = await countAttempt(services, `network ${networkOf(ip)}`, GUESS_WINDOW_MS)
  if (account.count > ATTACKED_ACCOUNT || network.count > ATTACKING_NETWORK) {
    requireWithin(GUESSES_UNDER_ATTACK, own)
  }
}

export async function forgiveGuesses(services: Services, email: string, ip: string): Promise<void> {
  await forgetAttempts(services, guesser(email, ip))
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
