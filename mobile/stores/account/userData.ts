import type {ParkingSession} from '@roadside/core/parking'

import {forgetPersonalResources} from '@/lib/api/resource'
import {notifier} from '@/lib/device/notifier'
import {setAsideFor} from '@/lib/storage/setAside'

import {useAccountCopy} from '@/stores/sync/accountCopy'
import {helpSms, useHelpDraft} from '@/stores/help/draft'
import {emptyOutbox} from '@/stores/sync/outbox'
import {adoptGuestRecords} from '@/stores/sync/ownRecords'
import {forgetParking, parkingSms, useParkingSessions} from '@/stores/parking/sessions'
import type {UserDataSteps} from './session'
import {useLastPlate} from '@/stores/vehicles/vehicles'

const parkingSetAside = setAsideFor('parking', useParkingSessions)
const SET_ASIDE = [
  parkingSetAside,
  setAsideFor('parking-sms', parkingSms.useAttempts),
  setAsideFor('help-sms', helpSms.useAttempts),
]

const cancelReminder = async ({reminderId}: ParkingSession): Promise<unknown> =>
  reminderId && notifier.cancel(reminderId)

/** Whatever the server can send again, or the driver can pick again. */
const forgetReplaceable = (): Promise<unknown> =>
  Promise.all([useAccountCopy.save(null), useLastPlate.save(null), forgetPersonalResources()])

export const userDataSteps: UserDataSteps = {
  started: (userId) =>
    Promise.all([
      adoptGuestRecords(userId),
      ...SET_ASIDE.map((list) => list.bringBack(userId)),
      ...parkingSetAside.ofOthersThan(userId).map(cancelReminder),
    ]),

  ended: (userId) =>
    Promise.all([
      // What was set aside comes back first, so that `forgetParking` cancels its reminders too.
      ...SET_ASIDE.map((list) => list.bringBack(userId)),
      forgetParking(),
      helpSms.forgetAll(),
      emptyOutbox(userId),
      forgetReplaceable(),
    ]),

  // The driver did not ask for this, so nothing of theirs is lost: the outbox waits, a parking
  // reminder still rings, and a note that they are typing on Help stays.
  expired(userId) {
    useHelpDraft.setState({plate: undefined})
    return Promise.all([...SET_ASIDE.map((list) => list.putAway(userId)), forgetReplaceable()])
  },
}
