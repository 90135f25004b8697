import {useDeferredValue, type ReactNode} from 'react'

/** What can wait a frame, such as the end of a long screen. Its first drawing gives way to a tap. */
export function Afterwards({children}: {children: ReactNode}): ReactNode {
  return useDeferredValue(true, false) && children
}
