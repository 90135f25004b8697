import {HOUR_MS} from '@roadside/core/calendar'

import type {Services} from '../services'
import {countAttempt, networkOf, nextAttempt, requireWithin} from './attempts'
import {hashPassword} from './passwords'

/** High, because a mobile carrier puts thousands of phones behind one address. */
const HOURLY_PER_NETWORK = 2000
const HOURLY_MAILS = 5

/** The registration counts once its password is hashed, so that a try which found this server too busy costs nothing. */
export async function hashForRegistration(
  services: Services,
  ip: string,
  password: string
): Promise<string> {
  const subject = `register ${networkOf(ip)}`
  requireWithin(HOURLY_PER_NETWORK, await nextAttempt(services, subject))
  const hashed = await hashPassword(password)
  requireWithin(HOURLY_PER_NETWORK, await countAttempt(services, subject, HOUR_MS))
  return hashed
}

/** The limit per address locks no one out: the links that a stranger asked for reach the owner. */
export async function countResetMail(services: Services, email: string, ip: string): Promise<void> {
  requireWithin(
    HOURLY_PER_NETWORK,
    await countAttempt(services, `reset from ${networkOf(ip)}`, HOUR_MS)
  )
  requireWithin(HOURLY_MAILS, await countAttempt(services, `reset for ${email}`, HOUR_MS))
}

export async function countConfirmationMail(
  services: Services,
  userId: string,
  email: string
): Promise<void> {
  for (const subject of [`confirmation by ${userId}`, `confirmation for ${email}`]) {
    requireWithin(HOURLY_MAILS, await countAttempt(services, subject, HOUR_MS))
  }
}
