import type {ReactElement} from 'react'

import {Loaded} from '@/components/ui/Loaded'
import {NotListed} from '@/components/ui/NotFound'
import {Screen} from '@/components/ui/Screen'
import type {ResourceState} from '@/hooks/useResource'

/** The screen for an item that is not in its list: the list is loading, failed, or lacks it. */
export function Missing<Item>({from}: {from: ResourceState<Item[]>}): ReactElement {
  return (
    <Screen>
      <Loaded resource={from}>{() => <NotListed from={from} />}</Loaded>
    </Screen>
  )
}
