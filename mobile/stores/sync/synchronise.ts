import {userSchema} from '@roadside/core/contract/account'
import {refusesChange, withChange, type OutboxEntry} from '@roadside/core/outbox'

import {copyOf, useAccountCopy} from './accountCopy'
import {
  followAccountLanguage,
  useLanguageIsUnsent,
  useLanguageStore,
} from '@/stores/settings/language'
import {countFailure, nextToSend, removeEntry, setRefusal} from './outbox'
import {signedInId, updateUser, useUser} from '@/stores/account/session'

import {ApiFailure, problemOf, request} from '@/lib/api/client'
import {fetchResource} from '@/lib/api/resource'
import {MY_HELP_REQUESTS, MY_VEHICLES} from '@/lib/api/resources'

import {sendChange} from './sendChange'

const SERVER_FAILED = {type: 'about:blank', title: '', status: 500, detail: ''}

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
    if (problem && refusesChange(problem)) return setRefusal(entry.id, problem)
    if (error instanceof ApiFailure && error.kind === 'outage' && error.retryAt <= Date.now()) {
      // If the server can answer this, the trouble is the change and not an outage.
      await pullRecords(entry.userId)
      await countFailure(entry.id, error.outage ?? SERVER_FAILED)
    }
    if (nextToSend(entry.userId)?.id === entry.id) throw error
  }
}

async function pullRecords(as: string): Promise<void> {
  const held = copyOf(as)
  const [vehicles, history] = await Promise.all([
    fetchResource(MY_VEHICLES, held.vehicles, as),
    fetchResource(MY_HELP_REQUESTS, held.history, as),
  ])
  if (signedInId() !== as) return
  await useAccountCopy.save({userId: as, vehicles, history, pulledAt: Date.now()})
}

/** The account's language, in which its mail is written, changes only by the driver's choice. */
async function syncProfile(as: string): Promise<void> {
  const before = useUser.getState()
  const language = useLanguageStore.getState()
  const isUnsent = useLanguageIsUnsent.getState()
  const call = isUnsent ? ({method: 'PATCH', as, body: {language}} as const) : {as}
  const user = await request('/me', userSchema, call)
  if (signedInId() !== as) return
  if (!isUnsent) await followAccountLanguage(user.language)
  else if (language === useLanguageStore.getState()) await useLanguageIsUnsent.save(false)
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
