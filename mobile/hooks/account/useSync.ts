import {useCallback, useMemo} from 'react'

import {useQueryInView} from '@/hooks/useQueryInView'
import type {ResourceState} from '@/hooks/useResource'
import {useUser} from '@/stores/account/session'
import {copyOf, useAccountCopy} from '@/stores/sync/accountCopy'
import {syncQuery} from '@/stores/sync/schedule'

export interface SyncState extends Omit<ResourceState<never>, 'data'> {
  /** The account's records have yet to arrive, so an empty list says nothing. */
  unfetched: boolean
}

/** Sends and fetches the vehicles and help history whenever the screen comes into view. */
export function useSync(): SyncState {
  const userId = useUser((user) => user?.id)
  const updatedAt = useAccountCopy((copy) => (userId ? copyOf(userId, copy).pulledAt : null))
  const {error, refetch} = useQueryInView(useMemo(() => syncQuery(userId), [userId]))
  return {
    updatedAt,
    failure: error,
    unfetched: userId !== undefined && updatedAt === null,
    refresh: useCallback(async () => userId && refetch({cancelRefetch: false}), [userId, refetch]),
  }
}
