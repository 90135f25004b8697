import {MINUTE_MS} from '@roadside/core/calendar'
import {QueryObserver} from '@tanstack/react-query'

import {setCaller} from '@/lib/api/caller'
import {queryClient} from '@/lib/api/queryClient'
import {connectPlatform} from '@/lib/device/platform'
import {watchForDeletion} from '@/stores/account/deletedElsewhere'
import {REVOCATION} from '@/stores/account/revocation'
import {
  expireSession,
  followOtherTab,
  readToken,
  resumeSession,
  signedInId,
} from '@/stores/account/session'
import {userDataSteps} from '@/stores/account/userData'
import {restoreVersion1Lists} from '@/stores/account/version1Lists'
import {keepCertificates} from '@/stores/buying/certificate'
import {startPaymentWatcher} from '@/stores/buying/paymentWatcher'
import {keepTerms} from '@/stores/buying/terms'
import {keepReminders} from '@/stores/reminders/reminders'
import {refreshConfig} from '@/stores/settings/config'
import {followLanguage, useLanguageStore} from '@/stores/settings/language'
import {startSync} from '@/stores/sync/schedule'

const stopping = (stops: (() => void)[]) => (): void => stops.forEach((stop) => stop())

/** Starts what must be in place before the first screen, and returns a function that stops it. */
export function connectApp(): () => void {
  connectPlatform(() => void followOtherTab())
  setCaller({
    userId: signedInId,
    token: readToken,
    language: useLanguageStore.getState,
    onUnauthorized: expireSession,
  })
  void restoreVersion1Lists()
  resumeSession(userDataSteps)
  // The last two must not miss the answers to Home's first requests.
  return stopping([followLanguage(), keepCertificates(), keepTerms()])
}

/** The same for the work that belongs to no screen. Each piece starts from what is stored. */
export function startBackgroundWork(): () => void {
  const config = {queryKey: ['config'], queryFn: refreshConfig, staleTime: 5 * MINUTE_MS}
  return stopping([
    startPaymentWatcher(),
    new QueryObserver(queryClient, config).subscribe(() => {}),
    new QueryObserver(queryClient, REVOCATION).subscribe(() => {}),
    watchForDeletion(),
    startSync(),
    keepReminders(),
  ])
}
