import {useDeferredValue, type ReactNode} from 'react'

/** What can wait a frame, such as the end of a long screen. Its first drawing gives way to a tap. */
export function Afterwards({children}: {children: ReactNode}): ReactNode {
  return useDeferredValue(true, false) && children
}

/** The items to draw now: no more than `screenful` in the first frame, and all of them afterwards. */
export function useScreenfulFirst<Item>(items: Item[], screenful: number): Item[] {
  return items.slice(0, useDeferredValue(Infinity, screenful))
}
