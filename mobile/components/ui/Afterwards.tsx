import {startTransition, useEffect, useState, type ReactNode} from 'react'

import {afterFrame} from '@/lib/afterFrame'

// Not `useDeferredValue`: its work can start before the frame is painted, and it would draw a part
// that waits inside another together with it.
export function useIsPastFirstFrame(urgent = false): boolean {
  const [isPast, setIsPast] = useState(false)
  useEffect(() => {
    const draw = (): void => setIsPast(true)
    return afterFrame(urgent ? draw : () => startTransition(draw))
  }, [urgent])
  return isPast
}

interface Props {
  /** For a part in plain view, which data that keeps arriving must not hold back. */
  urgent?: boolean
  children: ReactNode
}

/** What can wait a frame, such as the end of a long screen. Unless urgent, it gives way to a tap. */
export function Afterwards({urgent, children}: Props): ReactNode {
  return useIsPastFirstFrame(urgent) && children
}

/** The items to draw now: no more than `screenful` in the first frame, and all of them afterwards. */
export function useScreenfulFirst<Item>(items: Item[], screenful: number): Item[] {
  return useIsPastFirstFrame() ? items : items.slice(0, screenful)
}
