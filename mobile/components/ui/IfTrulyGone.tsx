import {useEffect, useState, type ReactNode} from 'react'

import type {ResourceState} from '@/hooks/useResource'

export type Source = Pick<ResourceState<unknown>, 'refresh' | 'failure'>

interface Props {
  /** The list that lacks the item. Its failure is for the screen's banner to show. */
  from: Source
  meanwhile?: ReactNode
  children: ReactNode
}

/** Says that an item is gone only once the server has answered: a link can be newer than the copy. */
export function IfTrulyGone({from: {refresh, failure}, meanwhile, children}: Props): ReactNode {
  const [isAsking, setIsAsking] = useState(true)
  useEffect(() => void refresh().then(() => setIsAsking(false)), [refresh])
  return isAsking ? meanwhile : !failure && children
}
