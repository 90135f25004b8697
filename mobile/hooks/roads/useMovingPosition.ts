import type {LocationAccess} from '@roadside/core/help/fix'
import type {Position} from '@roadside/core/position'
import {useCallback, useRef, useState} from 'react'

import {useWhileVisible} from '@/hooks/useWhileVisible'
import {locator} from '@/lib/device/location'

import {notePosition, OLDEST_POSITION_MS, useLastPosition} from './useRoughPosition'

interface MovingPosition {
  position: Position | null
  /** How the search that the driver asked for is going. */
  search: 'unasked' | 'running' | 'failed'
  /** Lets the system ask for permission. */
  ask: () => void
  /** Set when only the phone's settings can help. */
  openSettings: (() => void) | undefined
}

/** Follows the driver while the screen is in view. It prompts only after `ask`. */
export function useMovingPosition(): MovingPosition {
  const [askings, setAskings] = useState(0)
  const [obstacle, setObstacle] = useState<LocationAccess | 'noSignal'>()
  // Android's dialog sends the app to the background, and the return must not prompt again.
  const mayPrompt = useRef(false)

  useWhileVisible(
    useCallback(() => {
      let isWanted = true
      let stop = (): void => {}
      const follow = (): void => {
        if (!isWanted) return
        stop = locator.follow({
          ask: mayPrompt.current,
          onAccess: (access) =>
            setObstacle(access === 'precise' || access === 'approximate' ? undefined : access),
          onFix(fix) {
            // The first is the phone's last known one, of any age.
            if (fix.takenAt !== null && Date.now() - fix.takenAt <= OLDEST_POSITION_MS)
              notePosition(fix)
          },
          onFailure: () => setObstacle('noSignal'),
        })
        mayPrompt.current = false
      }
      if (askings > 0) follow()
      else {
        void locator.positionIfAllowed(OLDEST_POSITION_MS).then((found) => {
          notePosition(found)
          if (found) follow()
        })
      }
      return () => {
        isWanted = false
        stop()
      }
    }, [askings])
  )

  const {openSettings} = locator
  return {
    position: useLastPosition(),
    search: askings === 0 ? 'unasked' : obstacle ? 'failed' : 'running',
    ask() {
      mayPrompt.current = true
      setObstacle(undefined)
      setAskings(askings + 1)
    },
    openSettings:
      openSettings && (obstacle === 'blocked' || obstacle === 'servicesOff')
        ? () => openSettings(obstacle)
        : undefined,
  }
}
