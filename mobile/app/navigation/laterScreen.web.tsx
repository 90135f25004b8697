import {useRoute} from '@react-navigation/native'
import {queryOptions, useQuery} from '@tanstack/react-query'
import {createElement, type ComponentType, type ReactElement} from 'react'

import type {Pinned} from '@/components/home/Pinned'
import {Loaded} from '@/components/ui/Loaded'
import {Screen} from '@/components/ui/Screen'
import {ApiFailure} from '@/lib/api/client'
import {queryClient} from '@/lib/api/queryClient'

import type {LaterRoute} from './laterScreens'

// One file for all of them: with several, Metro would load what they share before Home.
// A query, not React.lazy, which delays every reveal by 300 ms and cannot retry.
const download = queryOptions({
  queryKey: ['later-screens'],
  queryFn: () =>
    import('./laterScreensAndParts').then(({LATER_SCREENS, Pinned}) => ({LATER_SCREENS, Pinned})),
  staleTime: 'static',
})

export function preloadLaterScreens(): void {
  void queryClient.prefetchQuery(download)
}

function LaterScreen(): ReactElement {
  const name = useRoute().name as LaterRoute
  const {data, error, refetch} = useQuery(download)
  if (data) return createElement(data.LATER_SCREENS[name]())
  const failure = error && new ApiFailure('unreachable')
  return (
    <Screen>
      <Loaded resource={{data: undefined, updatedAt: null, failure, refresh: refetch}}>
        {() => null}
      </Loaded>
    </Screen>
  )
}

export const laterScreen = (): ComponentType => LaterScreen

/** Cameras bring the image library, which most visits to Home do not need. */
export const LaterPinned: typeof Pinned = (props) => {
  const {data} = useQuery(download)
  return data ? createElement(data.Pinned, props) : null
}
