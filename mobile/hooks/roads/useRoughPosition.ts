import type {Position} from '@roadside/core/position'
import {useCallback} from 'react'
import {create} from 'zustand'

import {useWhileVisible} from '@/hooks/useWhileVisible'
import {locator} from '@/lib/device/location'

// Shared, so that a list opened later is in distance order from its first frame.
const useLastPosition = create<Position | null>(() => null)

/** Where the driver roughly is, if location is already allowed. It never prompts. */
export function useRoughPosition(): Position | null {
  useWhileVisible(
    useCallback(() => {
      void locator.positionIfAllowed().then((found) => useLastPosition.setState(found, true))
      return () => {}
    }, [])
  )
  return useLastPosition()
}
