import {AppState} from 'react-native'

import {queryClient} from '@/lib/api/queryClient'
import {notifier} from '@/lib/device/notifier'
import type {ReminderAccess, ReminderTopic} from '@/lib/device/types'
import {exclusive} from '@/lib/exclusive'
import {memoryStore, onPersonEnd} from '@/lib/storage/owners'
import {personId, signedInId, useUser} from '@/stores/account/session'
import {useParkingSessions} from '@/stores/parking/sessions'
import {useLanguageStore} from '@/stores/settings/language'

import {openTappedReminder} from './tapped'
import {readReminderId, wantedReminders} from './wanted'

/** iOS keeps no more than this many for an app. */
const MAX_PENDING = 64

interface Reminders {
  /** Null until the system has said. */
  access: ReminderAccess | null
  /** The ids of those that the system holds. */
  pending: string[]
  /** There is a renewal to remind of, whether or not that is allowed. */
  hasRenewal: boolean
}

export const useReminders = memoryStore<Reminders>({
  owner: 'phone',
  empty: {access: null, pending: [], hasRenewal: false},
})

/**
 * Makes the system hold the wanted reminders and no others. One that is already due is neither
 * set again, which would repeat it, nor cancelled, since an inexact alarm may still ring.
 */
async function align(): Promise<void> {
  const access = await notifier.access()
  const wanted = wantedReminders(Date.now())
  const ahead = wanted.filter(({at}) => at > Date.now()).slice(0, MAX_PENDING)
  const held = await notifier.pending()
  // A 401 hides the account's records, but its membership still ends when it did.
  const isSessionExpired = personId() !== signedInId()
  const unwanted = held
    .filter((id) => !wanted.some((one) => one.id === id))
    .filter((id) => !(isSessionExpired && readReminderId(id).topic === 'renewals'))
  const allowed = access === 'exact' || access === 'inexact' ? ahead : []
  await Promise.allSettled([
    ...unwanted.map((id) => notifier.cancel(id)),
    ...allowed.map(({at, title, body, ...options}) => notifier.schedule(at, title, body, options)),
  ])
  const hasRenewal = ahead.some(({topic}) => topic === 'renewals')
  useReminders.setState({access, pending: await notifier.pending(), hasRenewal})
}

// A failure shows as a reminder that is not pending.
const alignReminders = (): Promise<void> => exclusive('reminders', align).catch(() => {})

/** Takes the next step towards reminders that come on time: the system's dialog, or a setting. */
export async function allowReminders(topic: ReminderTopic): Promise<void> {
  const {access} = useReminders.getState()
  const step =
    access === 'refused' || access === 'inexact'
      ? notifier.openSettings(access)
      : notifier.ask(topic)
  await step.catch(() => {})
  await alignReminders()
}

/** Keeps reminders in step with the driver's records, until the returned function is called. */
export function keepReminders(): () => void {
  let aligned = ''
  function follow(): void {
    const wanted = JSON.stringify(wantedReminders(Date.now()))
    if (wanted !== aligned) void alignReminders()
    aligned = wanted
  }
  function followParking(): void {
    follow()
    const isNeeded = wantedReminders(Date.now()).some(
      ({topic, at}) => topic === 'parking' && at > Date.now()
    )
    if (isNeeded && useReminders.getState().access === 'unasked') void allowReminders('parking')
  }
  // On every return, because an alarm becomes exact only when it is set after the driver allows it.
  const returns = AppState.addEventListener('change', (state) => {
    if (state === 'active') void alignReminders()
  })
  const stops = [
    notifier.showInForeground(),
    notifier.onTap(openTappedReminder),
    () => returns.remove(),
    useParkingSessions.subscribe(followParking),
    useUser.subscribe(follow),
    onPersonEnd(alignReminders),
    useLanguageStore.subscribe(follow),
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') follow()
    }),
  ]
  follow()
  // A tap since the first screen had no listener.
  openTappedReminder()
  return () => stops.forEach((stop) => stop())
}
