import {userSchema, type Session, type User} from '@roadside/core/contract/account'
import * as z from 'zod/mini'

import {vaultNamed} from '@/lib/device/token'
import {exclusive} from '@/lib/exclusive'
import {endPerson} from '@/lib/storage/owners'
import {openStorage, storedRecord} from '@/lib/storage/records'

import {revokeSoon} from './revocation'

const tokenVault = vaultNamed('session-token')

/** Whose session ended without their signing out, until someone signs in. */
export const useExpiredUserId = storedRecord('expired-user', {
  owner: 'phone',
  schema: () => z.nullable(z.string()),
  empty: null,
})

/** Who is signed in, or null for a guest. The token itself stays in the secure store. */
export const useUser = storedRecord('user', {
  owner: 'phone',
  schema: () => z.nullable(userSchema),
  empty: null,
})

/** How many have left, for a browser tab that slept through someone's whole visit. */
const departures = storedRecord('departures', {owner: 'phone', schema: () => z.int(), empty: 0})

export const signedInId = (): string | undefined => useUser.getState()?.id

/** Whose phone it is, also after a 401. Undefined for a guest. */
export const personId = (): string | undefined =>
  signedInId() ?? useExpiredUserId.getState() ?? undefined

/** What happens to an account's records on the phone in the course of its session. */
export interface UserDataSteps {
  /** Before a mailed link opens another account over this one. */
  beingReplaced: () => Promise<unknown>
  // Each of these starts all its writes before it returns, so that they reach the disk in order.
  enteringByLink: () => Promise<unknown>
  started: (userId: string) => Promise<unknown>
  expired: (userId: string) => Promise<unknown>
}

let userData: UserDataSteps | undefined

// A token that stays behind is never used without a user, and the next launch tries again.
const eraseToken = (): Promise<void> => tokenVault.erase().catch(() => {})
const storedToken = (): Promise<string | null> => tokenVault.read().catch(() => null)
const inTurn = (change: () => Promise<unknown>): Promise<unknown> => exclusive('session', change)

/** At launch: finishes a sign-in that a crash cut short, or drops a token that outlived its app. */
export function resumeSession(steps: UserDataSteps): void {
  userData = steps
  const userId = signedInId()
  if (userId) void steps.started(userId)
  else void inTurn(async () => signedInId() ?? eraseToken())
}

// The user is written last, so a crash between any two writes shows nobody else what is left.
async function leave(how: 'ended' | 'expired'): Promise<void> {
  const userId = personId()
  if (!userId) return
  const token = how === 'ended' && (await storedToken())
  await Promise.all([
    token && revokeSoon(token),
    how === 'ended' ? endPerson() : userData?.expired(userId),
    how === 'ended' && departures.save(departures.getState() + 1),
    useExpiredUserId.save(how === 'expired' ? userId : null),
    useUser.save(null),
  ])
  await eraseToken()
}

/** Null for a guest. A token that cannot be read makes the driver one. */
export async function readToken(): Promise<string | null> {
  const userId = signedInId()
  if (!userId) return null
  const token = await storedToken()
  if (!token) await expireSession(null)
  // A call that began for one user must never go out in the next one's name.
  return signedInId() === userId ? token : null
}

/** A mailed link may have been opened on anyone's phone, so its account takes nothing from it. */
export async function startSession({token, user}: Session, {byLink = false} = {}): Promise<void> {
  if (byLink && signedInId() && signedInId() !== user.id) await userData?.beingReplaced()
  await inTurn(async () => {
    const isNewPerson = personId() !== user.id
    if (isNewPerson) await leave('ended')
    await tokenVault.write(token)
    await Promise.all([
      byLink && isNewPerson && userData?.enteringByLink(),
      useUser.save(user),
      useExpiredUserId.save(null),
      userData?.started(user.id),
    ])
  })
}

/** Sign-out or deletion. It still clears that user's data if a 401 got there first. */
export async function endSession(userId: string): Promise<void> {
  await inTurn(async () => {
    if (personId() === userId) await leave('ended')
  })
}

/** For a 401. A late answer to an older token must not end the session that replaced it. */
export async function expireSession(refusedToken: string | null): Promise<void> {
  await inTurn(async () => {
    const token = await storedToken()
    if (signedInId() && (!token || token === refusedToken)) await leave('expired')
  })
}

/** Saves the profile that the server answered, unless someone else is signed in by now. */
export async function updateUser(user: User): Promise<void> {
  const changed = JSON.stringify(user) !== JSON.stringify(useUser.getState())
  if (changed && signedInId() === user.id) await useUser.save(user)
}

/** Takes in what another tab of the browser has saved, a change of person included. */
export async function followOtherTab(): Promise<void> {
  const before = departures.getState()
  await openStorage()
  if (departures.getState() !== before) await endPerson(['memory'])
}
