import {belgradeDay, MINUTE_MS, type Day} from '@roadside/core/calendar'
import {timeSchema} from '@roadside/core/contract/config'
import {useQuery} from '@tanstack/react-query'

import {useNow} from '@/hooks/useNow'
import {request} from '@/lib/api/client'

async function serverAheadMs(): Promise<number> {
  const {now} = await request('/time', timeSchema)
  return Date.parse(now) - Date.now()
}

/** The date by which the server judges a purchase. It is the phone's until the server has answered. */
export function useServerToday(): Day {
  const {data: aheadMs = 0} = useQuery({queryKey: ['time'], queryFn: serverAheadMs})
  return belgradeDay(useNow(MINUTE_MS) + aheadMs)
}
