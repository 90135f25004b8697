import {MINUTE_MS} from '@roadside/core/calendar'
import {QueryObserver} from '@tanstack/react-query'

import {setCaller} from '@/lib/api/caller'
import {queryClient} from '@/lib/api/queryClient'
import {connectPlatform} from '@/lib/device/platform'
import {discardCertificates} from '@/stores/buying/certificate'
import {startSync} from '@/stores/sync/schedule'
import {useLanguageStore} from '@/stores/settings/language'
import {refreshConfig} from '@/stores/settings/config'
import {userDataSteps} from '@/stores/account/userData'
import {expireSession, readToken, resumeSession, signedInId} from '@/stores/account/session'

import {watchChangeOfHands} from './resetOnUserChange'

/** What runs for as long as the app does, whichever screen is open. Returns its stop. */
export function startBackgroundWork(): () => void {
  connectPlatform()
  setCaller({
    userId: signedInId,
    token: readToken,
    language: useLanguageStore.getState,
    onUnauthorized: expireSession,
  })
  resumeSession(userDataSteps)
  const config = {queryKey: ['config'], queryFn: refreshConfig, staleTime: 5 * MINUTE_MS}
  const stops = [
    discardCertificates(),
    new QueryObserver(queryClient, config).subscribe(() => {}),
    startSync(),
    watchChangeOfHands(),
  ]
  return () => stops.forEach((stop) => stop())
}
