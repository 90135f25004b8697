import {MINUTE_MS} from '@roadside/core/calendar'
import {retryDelayMs} from '@roadside/core/outbox'
import {QueryObserver, type QueryObserverOptions} from '@tanstack/react-query'

import {nextToSend} from './outbox'
import {signedInId, useUser} from '@/stores/account/session'

import {ApiFailure} from '@/lib/api/client'
import {queryClient} from '@/lib/api/queryClient'
import {PERSONAL} from '@/lib/api/resource'
import {exclusive} from '@/lib/exclusive'
import {memoryStore} from '@/lib/storage/owners'

import {synchronise} from './synchronise'

const failedRuns = memoryStore({owner: 'person', empty: 0})

/** Sync is a query, so that it runs on return to the app and on reconnecting as all others do. */
export function syncQuery(userId = ''): QueryObserverOptions<null> {
  return {
    queryKey: [PERSONAL, userId, 'sync'],
    enabled: userId !== '',
    // Without data, a query forgets its failure at each new try, and the banner would blink.
    initialData: null,
    initialDataUpdatedAt: 0,
    queryFn: async ({queryKey, signal}) => {
      const failure = queryClient.getQueryState(queryKey)?.error
      if (failure instanceof ApiFailure && Date.now() < failure.retryAt) throw failure
      try {
        await exclusive(`sync/${userId}`, () => synchronise(userId, signal))
      } catch (error) {
        failedRuns.setState((count) => count + 1)
        throw error
      }
      if (!signal.aborted) failedRuns.setState(0)
      return null
    },
  }
}

/** A run under way stops after its current call, and a new one follows it. */
export async function syncNow(): Promise<void> {
  const {queryKey} = syncQuery(signedInId())
  await queryClient.cancelQueries({queryKey})
  await queryClient.invalidateQueries({queryKey})
}

/** Keeps whoever is signed in synchronised on any screen, until the returned function is called. */
export function startSync(): () => void {
  const optionsFor = (userId?: string): QueryObserverOptions<null> => ({
    ...syncQuery(userId),
    staleTime: () => (nextToSend(userId) ? 0 : MINUTE_MS),
    refetchInterval: () =>
      nextToSend(userId) ? retryDelayMs(failedRuns.getState(), Math.random()) : false,
  })
  const observer = new QueryObserver(queryClient, optionsFor(signedInId()))
  const stops = [
    observer.subscribe(() => {}),
    useUser.subscribe((user) => observer.setOptions(optionsFor(user?.id))),
  ]
  return () => stops.forEach((stop) => stop())
}
