import {MINUTE_MS} from '@roadside/core/calendar'
import {QueryObserver} from '@tanstack/react-query'

import {queryClient} from '@/lib/api/queryClient'
import {connectPlatform} from '@/lib/device/platform'
import {discardCertificates} from '@/lib/sales/certificate'
import {refreshConfig} from '@/stores/config'

/** What runs for as long as the app does, whichever screen is open. Returns its stop. */
export function startBackgroundWork(): () => void {
  connectPlatform()
  const config = {queryKey: ['config'], queryFn: refreshConfig, staleTime: 5 * MINUTE_MS}
  const stops = [discardCertificates(), new QueryObserver(queryClient, config).subscribe(() => {})]
  return () => stops.forEach((stop) => stop())
}
