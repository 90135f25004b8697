import {MINUTE_MS} from '@roadside/core/calendar'
import {QueryObserver} from '@tanstack/react-query'

import {queryClient} from '@/lib/api/queryClient'
import {connectPlatform} from '@/lib/device/platform'
import {discardCertificates} from '@/lib/sales/certificate'
import {startSync} from '@/lib/sync/schedule'
import {refreshConfig} from '@/stores/config'
import {handover} from '@/stores/handover'
import {resumeSession} from '@/stores/session'

import {watchChangeOfHands} from './changeOfHands'

/** What runs for as long as the app does, whichever screen is open. Returns its stop. */
export function startBackgroundWork(): () => void {
  connectPlatform()
  resumeSession(handover)
  const config = {queryKey: ['config'], queryFn: refreshConfig, staleTime: 5 * MINUTE_MS}
  const stops = [
    discardCertificates(),
    new QueryObserver(queryClient, config).subscribe(() => {}),
    startSync(),
    watchChangeOfHands(),
  ]
  return () => stops.forEach((stop) => stop())
}
