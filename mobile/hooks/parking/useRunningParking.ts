import {isRunning, shownUntil} from '@roadside/core/parking'
import type {ParkingSession} from '@roadside/core/parkingRecords'
import {useCallback, useState} from 'react'

import {useWhileVisible} from '@/hooks/useWhileVisible'
import {useParkingSessions} from '@/stores/parking/sessions'

/** The sessions to show, soonest end first. It redraws its screen only when one starts or ends. */
export function useRunningParking(): ParkingSession[] {
  const sessions = useParkingSessions()
  const [now, setNow] = useState(Date.now)
  const running = sessions
    .filter((session) => isRunning(session, now))
    .sort((one, other) => shownUntil(one) - shownUntil(other))
  const nextEnd = running[0] && shownUntil(running[0])
  useWhileVisible(
    useCallback(() => {
      if (!nextEnd) return () => {}
      const timer = setTimeout(() => setNow(Math.max(nextEnd, Date.now())), nextEnd - Date.now())
      return () => clearTimeout(timer)
    }, [nextEnd])
  )
  return running
}
