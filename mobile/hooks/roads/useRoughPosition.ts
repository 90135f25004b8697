import {MINUTE_MS} from '@roadside/core/calendar'
import {distanceKm, type Position} from '@roadside/core/position'
import {useCallback} from 'react'

import {useWhileVisible} from '@/hooks/useWhileVisible'
import {locator} from '@/lib/device/location'
import {memoryStore} from '@/lib/storage/owners'

/** Distances are shown to 100 m, so a smaller move would redraw a list for nothing. */
const SMALLEST_MOVE_KM = 0.1

/** An older fix may be from another town. */
export const OLDEST_POSITION_MS = 15 * MINUTE_MS

/** Shared, so that a list opened later is in distance order from its first frame. */
export const useLastPosition = memoryStore<Position | null>({owner: 'person', empty: null})

export function notePosition(found: Position | null): void {
  const last = useLastPosition.getState()
  if (found && last && distanceKm(last, found) < SMALLEST_MOVE_KM) return
  useLastPosition.setState(found && {lat: found.lat, lon: found.lon}, true)
}

/** Where the driver roughly is, if location is already allowed. It never prompts. */
export function useRoughPosition({
  refreshEveryMs,
}: {refreshEveryMs?: number} = {}): Position | null {
  useWhileVisible(
    useCallback(() => {
      const read = (maxAgeMs: number): void =>
        void locator.positionIfAllowed(maxAgeMs).then(notePosition)
      read(OLDEST_POSITION_MS)
      if (!refreshEveryMs) return () => {}
      const timer = setInterval(() => read(refreshEveryMs), refreshEveryMs)
      return () => clearInterval(timer)
    }, [refreshEveryMs])
  )
  return useLastPosition()
}
