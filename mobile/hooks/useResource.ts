import {useFocusEffect, useNavigation} from '@react-navigation/native'
import {onlineManager, useQuery} from '@tanstack/react-query'
import {startTransition, useCallback, useEffect, useState} from 'react'

import {resourceQuery, type Resource} from '@/lib/api/resource'
import {useUser} from '@/stores/account/session'

/** Like `useIsFocused`, but a screen that was left redraws only after the next one has shown. */
function useIsInView(): boolean {
  const [isInView, setIsInView] = useState(useNavigation().isFocused)
  useFocusEffect(
    useCallback(() => {
      setIsInView(true)
      return () => startTransition(() => setIsInView(false))
    }, [])
  )
  return isInView
}

export interface ResourceState<Data> {
  /** The newest copy, from the first frame on. Undefined with none, or for a guest. */
  data: Data | undefined
  updatedAt: number | null
  /** Why the last try failed, until one succeeds. */
  failure: Error | null
  refresh: () => Promise<unknown>
}

/**
 * Server data for a screen. It is asked for whenever the screen comes into view or the connection
 * drops or returns, and never on a timer while the screen is hidden or in the background.
 */
export function useResource<Data>(
  resource: Resource<Data>,
  {refreshEveryMs}: {refreshEveryMs?: number} = {}
): ResourceState<Data> {
  const userId = useUser((user) => user?.id)
  const options = resourceQuery(resource, userId)
  const isInView = useIsInView()
  const query = useQuery({...options, subscribed: isInView, refetchInterval: refreshEveryMs})
  const {refetch} = query
  const isWatched = isInView && options.enabled
  // Only a failed request shows the banner, so the phone's word that it is offline is put to the test.
  useEffect(() => {
    if (isWatched) return onlineManager.subscribe((isOnline) => isOnline || void refetch())
  }, [isWatched, refetch])
  return {
    data: query.data,
    updatedAt: query.data === undefined ? null : query.dataUpdatedAt,
    failure: query.error,
    refresh: async () => options.enabled && query.refetch({cancelRefetch: false}),
  }
}
