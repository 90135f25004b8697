import {MINUTE_MS} from '@roadside/core/calendar'
import type {RoadEvent} from '@roadside/core/contract/roadEvents'
import {lastExpiry, visibleEvents} from '@roadside/core/roadEvents'
import {useMemo} from 'react'

import {useNow} from '@/hooks/useNow'
import {useResource, type ResourceState} from '@/hooks/useResource'
import {ROAD_EVENTS} from '@/lib/api/resources'

const REFRESH_MS = 5 * MINUTE_MS

/** The events that have not ended. `data` keeps its identity until one ends or the list changes. */
export function useRoadEvents(): ResourceState<RoadEvent[]> & {now: number} {
  const {data: all, ...resource} = useResource(ROAD_EVENTS, {refreshEveryMs: REFRESH_MS})
  const now = useNow(MINUTE_MS)
  const expiry = useMemo(() => lastExpiry(all ?? [], now), [all, now])
  const data = useMemo(() => all && visibleEvents(all, expiry), [all, expiry])
  return {...resource, data, now}
}
