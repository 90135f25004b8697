import {useFocusEffect} from '@react-navigation/native'
import {onlineManager} from '@tanstack/react-query'
import {useCallback, useMemo} from 'react'

import {resourceQuery, type Resource} from '@/lib/api/resource'
import {useUser} from '@/stores/account/session'

import {useQueryInView} from './useQueryInView'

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
 * `resource` must keep its identity between renders.
 */
export function useResource<Data>(
  resource: Resource<Data>,
  {refreshEveryMs}: {refreshEveryMs?: number} = {}
): ResourceState<Data> {
  const userId = useUser((user) => (resource.personal ? user?.id : undefined))
  const options = useMemo(
    () => ({...resourceQuery(resource, userId), refetchInterval: refreshEveryMs}),
    [resource, userId, refreshEveryMs]
  )
  const {data, dataUpdatedAt, error, refetch} = useQueryInView(options)
  const {enabled} = options
  // Only a failed request shows the banner, so the phone's word that it is offline is put to the test.
  useFocusEffect(
    useCallback(() => {
      if (enabled) return onlineManager.subscribe((isOnline) => isOnline || void refetch())
    }, [enabled, refetch])
  )
  return {
    data,
    updatedAt: data === undefined ? null : dataUpdatedAt,
    failure: error,
    refresh: useCallback(
      async () => enabled && refetch({cancelRefetch: false}),
      [enabled, refetch]
    ),
  }
}
