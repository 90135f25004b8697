import {useFocusEffect, useNavigation} from '@react-navigation/native'
import {useQuery} from '@tanstack/react-query'
import {startTransition, useCallback, useState} from 'react'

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
 * returns, and never while the screen is hidden or the app is in the background.
 */
export function useResource<Data>(
  resource: Resource<Data>,
  {refreshEveryMs}: {refreshEveryMs?: number} = {}
): ResourceState<Data> {
  const userId = useUser((user) => user?.id)
  const options = resourceQuery(resource, userId)
  const query = useQuery({...options, subscribed: useIsInView(), refetchInterval: refreshEveryMs})
  return {
    data: query.data,
    updatedAt: query.data === undefined ? null : query.dataUpdatedAt,
    failure: query.error,
    refresh: async () => options.enabled && query.refetch({cancelRefetch: false}),
  }
}
