import {MINUTE_MS} from '@roadside/core/calendar'
import {listingsAt, type Listing} from '@roadside/core/roads/listings'
import {useMemo} from 'react'

import {useNow} from '@/hooks/useNow'
import {useResource, type ResourceState} from '@/hooks/useResource'
import {ROAD_EVENTS} from '@/lib/api/resources'

const REFRESH_MS = 5 * MINUTE_MS

/** The road events that have not ended, with each crossing as one. */
export function useListings(): ResourceState<Listing[]> & {now: number} {
  const {data: events, ...resource} = useResource(ROAD_EVENTS, {refreshEveryMs: REFRESH_MS})
  const now = useNow(MINUTE_MS)
  return {...resource, data: useMemo(() => events && listingsAt(events, now), [events, now]), now}
}
