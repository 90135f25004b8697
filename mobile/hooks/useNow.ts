import {useCallback, useState} from 'react'

import {useWhileVisible} from './useWhileVisible'

/** The time, renewed on every whole `stepMs` while the screen is visible, and on return to it. */
export function useNow(stepMs: number): number {
  const [now, setNow] = useState(Date.now)
  useWhileVisible(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout>
      const schedule = (): void => {
        timer = setTimeout(tick, stepMs - (Date.now() % stepMs))
      }
      const tick = (): void => {
        setNow(Date.now())
        schedule()
      }
      // Spares a second render on mount, when the time was read a moment ago.
      setNow((shown) => (Date.now() - shown < 1000 ? shown : Date.now()))
      schedule()
      return () => clearTimeout(timer)
    }, [stepMs])
  )
  return now
}
