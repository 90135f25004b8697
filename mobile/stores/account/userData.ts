import {forgetPersonalResources} from '@/lib/api/resource'
import {keepOnlyAwaitedHelp} from '@/stores/sync/accountCopy'
import {adoptGuestRecords} from '@/stores/sync/ownRecords'

import type {UserDataSteps} from './session'
import {restoreShelved} from './shelved'

export const userDataSteps: UserDataSteps = {
  started: (userId) => Promise.all([adoptGuestRecords(userId), restoreShelved()]),

  // The driver did not ask for this, so only what the server can send again goes.
  expired: (userId) => Promise.all([keepOnlyAwaitedHelp(userId), forgetPersonalResources()]),
}
