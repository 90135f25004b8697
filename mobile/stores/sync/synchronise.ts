import {userSchema} from '@roadside/core/contract/account'
import {helpRequestSchema} from '@roadside/core/contract/helpRequests'
import {vehicleSchema} from '@roadside/core/contract/vehicles'
import {refusesChange, withChange, type OutboxEntry} from '@roadside/core/outbox'

import {copyOf, useAccountCopy} from './accountCopy'
import {useLanguageStore} from '@/stores/settings/language'
import {nextToSend, removeEntry, setRefusal} from './outbox'
import {signedInId, updateUser, useUser} from '@/stores/account/session'

import {problemOf, request} from '@/lib/api/client'
import {listOf} from '@/lib/parse'

import {sendChange} from './sendChange'

async function deliver(entry: OutboxEntry): Promise<void> {
  try {
    const accepted = await sendChange(entry)
    const copy = copyOf(entry.userId)
    // The copy is written first: a crash in between sends the change again and loses nothing.
    await Promise.all([
      signedInId() === entry.userId &&
        useAccountCopy.save({...copy, ...withChange(copy, accepted)}),
      removeEntry(entry.id),
    ])
  } catch (error) {
    const problem = problemOf(error)
    if (!problem || !refusesChange(problem)) throw error
    await setRefusal(entry.id, problem)
  }
}

async function pullRecords(as: string): Promise<void> {
  const [vehicles, history] = await Promise.all([
    request('/vehicles', listOf(vehicleSchema), {as}),
    request('/help-requests', listOf(helpRequestSchema), {as}),
  ])
  if (signedInId() !== as) return
  await useAccountCopy.save({userId: as, vehicles, history, pulledAt: Date.now()})
}

/** The account's language, in which its mail is written, follows the phone in use. */
async function syncProfile(as: string): Promise<void> {
  const before = useUser.getState()
  let user = await request('/me', userSchema, {as})
  const language = useLanguageStore.getState()
  if (user.language !== language) {
    user = await request('/me', userSchema, {method: 'PATCH', as, body: {language}})
  }
  // A name saved meanwhile is newer than this answer.
  if (useUser.getState() === before) await updateUser(user)
}

/**
 * Sends the outbox in order, then fetches the account. Two runs must not overlap, or an older
 * answer could replace a change that has just left the outbox.
 */
export async function synchronise(userId: string, overtaken: AbortSignal): Promise<void> {
  for (let entry = nextToSend(userId); entry && !overtaken.aborted; entry = nextToSend(userId)) {
    await deliver(entry)
  }
  if (overtaken.aborted) return
  // Both are awaited even if one fails, so that no answer lands during the next run.
  const results = await Promise.allSettled([pullRecords(userId), syncProfile(userId)])
  for (const result of results) if (result.status === 'rejected') throw result.reason
}
