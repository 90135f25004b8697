import {MINUTE_MS} from '@roadside/core/calendar'
import {and, eq, lt} from 'drizzle-orm'
import {Secret, TOTP} from 'otpauth'

import {countAttempt, forgetAttempts, requireWithin} from '../../accounts/attempts'
import type {Services} from '../../services'
import {staffPeople, type StaffRow} from '../tables'

const GUESSES = 5
const GUESS_WINDOW_MS = 15 * MINUTE_MS

export const newTotpSecret = (): string => new Secret().base32

export const authenticatorOf = (email: string, secret: string): TOTP =>
  new TOTP({issuer: 'Roadside', label: email, secret})

/** Accepts each code once. Guesses count against the person, from whatever network they come. */
export async function tryCode(services: Services, person: StaffRow, code = ''): Promise<boolean> {
  const {db, now, settings} = services
  if (!person.totpSecret) return settings.demo

  const guesser = `staff code ${person.id}`
  requireWithin(GUESSES, await countAttempt(services, guesser, GUESS_WINDOW_MS))
  const authenticator = authenticatorOf(person.email, person.totpSecret)
  const timestamp = now().getTime()
  const drift = authenticator.validate({token: code, timestamp, window: 1})
  if (drift === null) return false

  const totpStep = authenticator.counter({timestamp}) + drift
  const [spent] = await db
    .update(staffPeople)
    .set({totpStep})
    .where(and(eq(staffPeople.id, person.id), lt(staffPeople.totpStep, totpStep)))
    .returning()
  if (spent) await forgetAttempts(services, guesser)
  return spent !== undefined
}
