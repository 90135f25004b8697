import type {ParkingSession} from '@roadside/core/parking'

import {forgetPersonalResources} from '@/lib/api/resource'
import {notifier} from '@/lib/device/notifier'
import {shelfFor} from '@/lib/storage/setAside'

import {useAccountCopy} from '@/stores/sync/accountCopy'
import {helpSms, useHelpDraft} from '@/stores/help/draft'
import {emptyOutbox} from '@/stores/sync/outbox'
import {adoptGuestRecords} from '@/stores/sync/ownRecords'
import {forgetParking, parkingSms, useParkingSessions} from '@/stores/parking/sessions'
import type {Handover} from './session'
import {useLastPlate} from '@/stores/vehicles/vehicles'

const parkingShelf = shelfFor('parking', useParkingSessions)
const SHELVES = [
  parkingShelf,
  shelfFor('parking-sms', parkingSms.useAttempts),
  shelfFor('help-sms', helpSms.useAttempts),
]

const silence = async ({reminderId}: ParkingSession): Promise<unknown> =>
  reminderId && notifier.cancel(reminderId)

/** Whatever the server can send again, or the driver can pick again. */
const forgetReplaceable = (): Promise<unknown> =>
  Promise.all([useAccountCopy.save(null), useLastPlate.save(null), forgetPersonalResources()])

export const handover: Handover = {
  started: (userId) =>
    Promise.all([
      adoptGuestRecords(userId),
      ...SHELVES.map((shelf) => shelf.bringBack(userId)),
      ...parkingShelf.ofOthersThan(userId).map(silence),
    ]),

  ended: (userId) =>
    Promise.all([
      // Back first, so that their reminders are cancelled with the rest.
      ...SHELVES.map((shelf) => shelf.bringBack(userId)),
      forgetParking(),
      helpSms.forgetAll(),
      emptyOutbox(userId),
      forgetReplaceable(),
    ]),

  // The driver did not ask for this, so nothing of theirs is lost: the outbox waits, a parking
  // reminder still rings, and a note that they are typing on Help stays.
  expired(userId) {
    useHelpDraft.setState({plate: undefined})
    return Promise.all([...SHELVES.map((shelf) => shelf.putAway(userId)), forgetReplaceable()])
  },
}
