import {QueryObserver, type QueryObserverOptions} from '@tanstack/react-query'

import {isAccountDeleted} from '@/lib/api/accountStatus'
import {queryClient} from '@/lib/api/queryClient'

import {endSession, useExpiredUserId} from './session'

function deletionCheck(userId: string | null): QueryObserverOptions<null> {
  return {
    queryKey: ['deletion-check', userId],
    enabled: userId !== null,
    gcTime: 0,
    async queryFn() {
      if (userId && (await isAccountDeleted(userId))) await endSession(userId)
      return null
    },
  }
}

/**
 * What waits for a user whose session has ended goes once their account is known to be deleted.
 * The server is asked at the 401, at launch and on each return, until the result is called.
 */
export function watchForDeletion(): () => void {
  const observer = new QueryObserver(queryClient, deletionCheck(useExpiredUserId.getState()))
  const stops = [
    observer.subscribe(() => {}),
    useExpiredUserId.subscribe((userId) => observer.setOptions(deletionCheck(userId))),
  ]
  return () => stops.forEach((stop) => stop())
}
