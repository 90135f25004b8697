import {HOUR_MS} from '@roadside/core/calendar'

import type {Services} from '../services'
import {countAttempt, networkOf, requireWithin} from './attempts'

/** High, because a mobile carrier puts thousands of phones behind one address. */
const HOURLY_PER_NETWORK = 2000
const HOURLY_RESET_MAILS = 5

export async function countRegistration(services: Services, ip: string): Promise<void> {
  requireWithin(
    HOURLY_PER_NETWORK,
    await countAttempt(services, `register ${networkOf(ip)}`, HOUR_MS)
  )
}

/** The limit per address locks no one out: the links that a stranger asked for reach the owner. */
export async function countResetMail(services: Services, email: string, ip: string): Promise<void> {
  requireWithin(
    HOURLY_PER_NETWORK,
    await countAttempt(services, `reset from ${networkOf(ip)}`, HOUR_MS)
  )
  requireWithin(HOURLY_RESET_MAILS, await countAttempt(services, `reset for ${email}`, HOUR_MS))
}
