import {useIsFocused, useRoute} from '@react-navigation/native'
import {QueryObserver, queryOptions, useQuery} from '@tanstack/react-query'
import {createElement, useEffect, type ComponentType, type ReactElement} from 'react'

import type {Pinned} from '@/components/home/Pinned'
import {Loaded} from '@/components/ui/Loaded'
import {Screen} from '@/components/ui/Screen'
import {ApiFailure} from '@/lib/api/client'
import {queryClient} from '@/lib/api/queryClient'
import {
  isPageOutdated,
  keepForOffline,
  TRIES_PER_CHECK,
  waitAfterFailures,
} from '@/lib/device/release.web'

import type {LaterRoute} from './laterScreens'

// One file for all of them: with several, Metro would load what they share before Home.
// A query, not React.lazy, which delays every reveal by 300 ms and cannot retry.
const download = queryOptions({
  queryKey: ['later-screens'],
  queryFn: () =>
    import('./laterScreensAndParts').then(({LATER_SCREENS, Pinned}) => ({LATER_SCREENS, Pinned})),
  staleTime: 'static',
})

/** Tries until the file is here. Only then does the worker start, so that it is fetched once. */
export function preloadLaterScreens(): void {
  const observer = new QueryObserver(queryClient, {
    ...download,
    refetchInterval: ({state}) => waitAfterFailures(state.errorUpdateCount - 1),
  })
  const finish = (): void => {
    if (!observer.getCurrentResult().data) return
    observer.destroy()
    keepForOffline()
  }
  observer.subscribe(finish)
  finish()
}

/**
 * After an upgrade the file is gone for good, and only the new page can open this screen. All that
 * can have been typed without the file is the Help form, which is stored.
 */
function useNewPageAfter(failures: number): void {
  const isFocused = useIsFocused()
  const checks = Math.floor(failures / TRIES_PER_CHECK)
  useEffect(() => {
    if (checks === 0 || !isFocused) return
    let isWanted = true
    void isPageOutdated().then((isOutdated) => isOutdated && isWanted && location.reload())
    return () => void (isWanted = false)
  }, [checks, isFocused])
}

/** Apart from `LaterScreen`, so that a screen which has arrived does not redraw with the focus. */
function AwaitedScreen(): ReactElement {
  const {errorUpdateCount, refetch} = useQuery(download)
  useNewPageAfter(errorUpdateCount)
  const failure = errorUpdateCount > 0 ? new ApiFailure('unreachable') : null
  return (
    <Screen>
      <Loaded resource={{data: undefined, updatedAt: null, failure, refresh: refetch}}>
        {() => null}
      </Loaded>
    </Screen>
  )
}

function LaterScreen(): ReactElement {
  const name = useRoute().name as LaterRoute
  const {data} = useQuery(download)
  return data ? createElement(data.LATER_SCREENS[name]()) : <AwaitedScreen />
}

export const laterScreen = (): ComponentType => LaterScreen

/** Cameras bring the image library, which most visits to Home do not need. */
export const LaterPinned: typeof Pinned = (props) => {
  const {data} = useQuery(download)
  return data ? createElement(data.Pinned, props) : null
}
