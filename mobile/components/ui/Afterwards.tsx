import {startTransition, useEffect, useState, type ReactNode} from 'react'

import {afterFrame} from '@/lib/afterFrame'

// Not `useDeferredValue`: its work can start before the frame is painted, and it would draw a part
// that waits inside another together with it.
function useIsPastFirstFrame(): boolean {
  const [isPast, setIsPast] = useState(false)
  useEffect(() => afterFrame(() => startTransition(() => setIsPast(true))), [])
  return isPast
}

/** What can wait a frame, such as the end of a long screen. Its first drawing gives way to a tap. */
export function Afterwards({children}: {children: ReactNode}): ReactNode {
  return useIsPastFirstFrame() && children
}

/** The items to draw now: no more than `screenful` in the first frame, and all of them afterwards. */
export function useScreenfulFirst<Item>(items: Item[], screenful: number): Item[] {
  return useIsPastFirstFrame() ? items : items.slice(0, screenful)
}
