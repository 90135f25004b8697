import {helpRequestSchema} from '@roadside/core/contract/helpRequests'
import {vehicleSchema} from '@roadside/core/contract/vehicles'
import {withChange, withOutbox, type Change, type OwnRecords} from '@roadside/core/outbox'

import {derivedStore} from '@/lib/derivedStore'
import {listOf} from '@/lib/parse'
import {storedRecord} from '@/lib/storage/records'
import {syncNow} from './schedule'

import {copyOf, useAccountCopy} from './accountCopy'
import {enqueue, entriesOf, useOutbox} from './outbox'
import {signedInId, useUser} from '@/stores/account/session'

const useGuestVehicles = storedRecord('vehicles', listOf(vehicleSchema), [])
const useGuestHistory = storedRecord('help-history', listOf(helpRequestSchema), [])

const guestRecords = (): OwnRecords => ({
  vehicles: useGuestVehicles.getState(),
  history: useGuestHistory.getState(),
})

/** The vehicles and help history of whoever is using the app now. */
export const useOwnRecords = derivedStore(
  [useUser, useAccountCopy, useOutbox, useGuestVehicles, useGuestHistory],
  (): OwnRecords => {
    const userId = signedInId()
    if (!userId) return guestRecords()
    const {vehicles, history} = copyOf(userId)
    return withOutbox({vehicles, history}, entriesOf(userId))
  }
)

/** Shows the change at once and resolves when it is on disk, in one write. It awaits no server. */
export async function makeChange(change: Change): Promise<void> {
  const userId = signedInId()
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
    ...vehicles.map((record): Change => ({kind: 'saveVehicle', record})),
    ...history.map((record): Change => ({kind: 'addHelpRequest', record})),
  ]
  if (changes.length === 0) return
  await Promise.all([enqueue(userId, changes), useGuestVehicles.save([]), useGuestHistory.save([])])
}
