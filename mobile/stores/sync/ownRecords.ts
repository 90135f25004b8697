import {helpRequestSchema} from '@roadside/core/contract/helpRequests'
import {vehicleSchema} from '@roadside/core/contract/vehicles'
import {withChange, withOutbox, type Change, type OwnRecords} from '@roadside/core/outbox'
import * as z from 'zod/mini'

import {derivedStore} from '@/lib/derivedStore'
import {storedList, storedRecord} from '@/lib/storage/records'
import {syncNow} from './schedule'

import {copyOf, useAccountCopy} from './accountCopy'
import {enqueue, entriesOf, useOutbox} from './outbox'
import {personId, signedInId, useExpiredUserId, useUser} from '@/stores/account/session'

// They wait on the phone until an account adopts them.
const useGuestVehicles = storedList('vehicles', {owner: 'phone', item: () => vehicleSchema})
const useGuestHistory = storedList('help-history', {owner: 'phone', item: () => helpRequestSchema})

/** The signed-in user came by a mailed link, so the guest's records may not be theirs. */
export const useGuestIsSomeoneElse = storedRecord('guest-is-someone-else', {
  owner: 'person',
  schema: () => z.boolean(),
  empty: false,
})

export function useHasGuestRecords(): boolean {
  return useGuestVehicles().length + useGuestHistory().length > 0
}

const guestRecords = (): OwnRecords => ({
  vehicles: useGuestVehicles.getState(),
  history: useGuestHistory.getState(),
})

/** The vehicles and help history of whoever is using the app now. */
export const useOwnRecords = derivedStore(
  [useUser, useExpiredUserId, useAccountCopy, useOutbox, useGuestVehicles, useGuestHistory],
  (): OwnRecords => {
    const userId = personId()
    if (!userId) return guestRecords()
    const {vehicles, history} = copyOf(userId)
    const own = withOutbox({vehicles, history}, entriesOf(userId))
    if (signedInId()) return own
    // The session has expired, but the help that was asked for here is still on its way.
    return own.history.reduce(
      (shown, record) => withChange(shown, {kind: 'addHelpRequest', record}),
      guestRecords()
    )
  }
)

/** Shows the change at once and resolves when it is on disk, in one write. It awaits no server. */
export async function makeChange(change: Change): Promise<void> {
  // Where someone broke down must not go to whoever else signs in after their session expired.
  const userId = change.kind === 'addHelpRequest' ? personId() : signedInId()
  if (userId) {
    await enqueue(userId, [change])
    void syncNow()
  } else {
    const {vehicles, history} = withChange(guestRecords(), change)
    if (change.kind === 'addHelpRequest') await useGuestHistory.save(history)
    else await useGuestVehicles.save(vehicles)
  }
}

/** The outbox is written first: a crash in between repeats the move and loses nothing. */
export async function adoptGuestRecords(userId: string): Promise<void> {
  const {vehicles, history} = guestRecords()
  const changes = [
    ...vehicles.map((record): Change => ({kind: 'saveVehicle', record, fields: []})),
    ...history.map((record): Change => ({kind: 'addHelpRequest', record})),
  ]
  if (changes.length === 0) return
  await Promise.all([enqueue(userId, changes), useGuestVehicles.save([]), useGuestHistory.save([])])
}
