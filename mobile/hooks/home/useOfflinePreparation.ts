import {HOUR_MS} from '@roadside/core/calendar'
import {useCallback} from 'react'

import {useWhileVisible} from '@/hooks/useWhileVisible'
import {queryClient} from '@/lib/api/queryClient'
import {resourceQuery, type Resource} from '@/lib/api/resource'
import {
  COMPANIES,
  DOCUMENTS,
  MEMBERSHIP_OFFERS,
  PARKING_ZONES,
  PRODUCTS,
  ROADS,
} from '@/lib/api/resources'

// Waits, so that these downloads do not slow a driver who goes straight to Help.
const IDLE_AFTER_MS = 700
const SELDOM_CHANGED: Resource<unknown>[] = [
  PARKING_ZONES,
  PRODUCTS,
  MEMBERSHIP_OFFERS,
  DOCUMENTS,
  ROADS,
  COMPANIES,
]

function prepare(): void {
  for (const resource of SELDOM_CHANGED) {
    void queryClient.prefetchQuery({...resourceQuery(resource), staleTime: 6 * HOUR_MS})
  }
}

/** Once the screen is idle, fetches what the other screens need to open without a connection. */
export function useOfflinePreparation(): void {
  useWhileVisible(
    useCallback(() => {
      const timer = setTimeout(prepare, IDLE_AFTER_MS)
      return () => clearTimeout(timer)
    }, [])
  )
}
