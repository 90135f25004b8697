import {forgetPersonalResources} from '@/lib/api/resource'
import {useLanguageIsUnsent} from '@/stores/settings/language'
import {keepOnlyAwaitedHelp} from '@/stores/sync/accountCopy'
import {adoptGuestRecords, useGuestIsSomeoneElse} from '@/stores/sync/ownRecords'
import {syncNow} from '@/stores/sync/schedule'

import type {UserDataSteps} from './session'
import {restoreVersion1Lists} from './version1Lists'

export const userDataSteps: UserDataSteps = {
  beingReplaced: syncNow,

  enteringByLink: () =>
    Promise.all([useGuestIsSomeoneElse.save(true), useLanguageIsUnsent.save(false)]),

  started: (userId) =>
    Promise.all([
      useGuestIsSomeoneElse.getState() || adoptGuestRecords(userId),
      restoreVersion1Lists(),
    ]),

  // The driver did not ask for this, so only what the server can send again goes.
  expired: (userId) => Promise.all([keepOnlyAwaitedHelp(userId), forgetPersonalResources()]),
}
