import {HOUR_MS} from '@roadside/core/calendar'
import {paymentSchema, type Payment} from '@roadside/core/contract/payments'
import {isUnsettled, paymentStage} from '@roadside/core/payment'
import {QueryObserver, type QueryObserverOptions} from '@tanstack/react-query'

import {ApiFailure, problemOf, request} from '@/lib/api/client'
import {queryClient} from '@/lib/api/queryClient'
import {knownCopy, PERSONAL} from '@/lib/api/resource'
import {MY_PAYMENTS} from '@/lib/api/resources'
import {signedInId, useUser} from '@/stores/account/session'

import {didRefreshFail, onAnswer, refreshPurchases} from './refresh'

const SHORTEST_PAUSE_MS = 1500
const LONGEST_PAUSE_MS = 15_000
/** Longer than the server leaves a payment open. A screen that lists it starts the watch again. */
const LONGEST_WATCH_MS = 2 * HOUR_MS

/** Any other refusal, such as a rate limit, may pass. */
export const isNoSuchPayment = (failure: unknown): boolean =>
  Boolean(problemOf(failure, 'not-found') ?? problemOf(failure, 'invalid-input'))

const waitAskedMs = (failure: unknown): number =>
  failure instanceof ApiFailure ? Math.max(0, failure.retryAt - Date.now()) : 0

/** Screens read this query, and only the watcher runs it. */
export function paymentQuery(id: string): QueryObserverOptions<Payment> {
  return {
    queryKey: [PERSONAL, signedInId(), 'payment', id],
    gcTime: 0,
    async queryFn() {
      const payment = await request(`/payments/${encodeURIComponent(id)}`, paymentSchema)
      const listed = knownCopy(MY_PAYMENTS)?.find((each) => each.id === id)
      const isNews = !listed || paymentStage(listed) !== paymentStage(payment)
      // An ending is held back until the policy or membership that it bought has loaded.
      if (!isUnsettled(payment) || (isNews && payment.refunding)) await refreshPurchases()
      else if (isNews) void refreshPurchases()
      return payment
    },
  }
}

interface Watch {
  hurry: () => void
  stop: () => void
}

const watches = new Map<string, Watch>()

function startWatch(id: string): void {
  let since = Date.now()
  const mayAsk = (): boolean => waitAskedMs(observer.getCurrentResult().error) === 0
  const observer: QueryObserver<Payment> = new QueryObserver(queryClient, {
    ...paymentQuery(id),
    refetchOnWindowFocus: mayAsk,
    refetchOnReconnect: mayAsk,
    refetchInterval({state}) {
      const pause = Math.min((Date.now() - since) / 20, LONGEST_PAUSE_MS)
      return Math.max(pause, SHORTEST_PAUSE_MS, waitAskedMs(state.error))
    },
  })
  function stop(): void {
    watches.delete(id)
    observer.destroy()
  }
  function hurry(): void {
    since = Date.now()
    if (mayAsk()) void observer.refetch({cancelRefetch: false})
  }
  watches.set(id, {hurry, stop})
  observer.subscribe(({data, error, isFetching}) => {
    if (isFetching) return
    const hasEnded = data && !error && !isUnsettled(data) && !didRefreshFail()
    if (hasEnded || isNoSuchPayment(error) || Date.now() - since > LONGEST_WATCH_MS) stop()
  })
}

/** Asks about the payment now, and goes on until it has ended, on whichever screen the driver is. */
export function watchPayment(id: string): void {
  const watch = watches.get(id)
  if (watch) watch.hurry()
  else startWatch(id)
}

/** Watches every unsettled payment that the app hears of, until the returned function is called. */
export function startPaymentWatcher(): () => void {
  function watchUnsettled(payments: Payment[] = []): void {
    for (const {id} of payments.filter(isUnsettled)) if (!watches.has(id)) startWatch(id)
  }
  const stopAll = (): void => watches.forEach(({stop}) => stop())
  watchUnsettled(knownCopy(MY_PAYMENTS))
  const stops = [
    onAnswer(MY_PAYMENTS, watchUnsettled),
    useUser.subscribe((user, before) => user?.id !== before?.id && stopAll()),
    stopAll,
  ]
  return () => stops.forEach((stop) => stop())
}
