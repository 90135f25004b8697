import {useFocusEffect} from '@react-navigation/native'
import type {Payment} from '@roadside/core/contract/payments'
import {isOpen, paymentStage, type PaymentStage} from '@roadside/core/payment'
import {useQuery} from '@tanstack/react-query'
import {useCallback} from 'react'

import {useResource} from '@/hooks/useResource'
import {queryClient} from '@/lib/api/queryClient'
import {MY_PAYMENTS} from '@/lib/api/resources'
import {isNoSuchPayment, paymentQuery, watchPayment} from '@/stores/buying/paymentWatcher'

export interface PaymentState {
  payment: Payment | undefined
  /** `checking` until the server has spoken, unless the phone's copy has already ended. */
  stage: PaymentStage
  failure: Error | null
  /** The server has no such payment of this user's. */
  isMissing: boolean
  /** Forgets the last answer and asks again: for when the buyer comes back from the bank. */
  recheck: () => Promise<void>
}

/** What the watcher knows of a payment. */
export function usePayment(id: string): PaymentState {
  const query = paymentQuery(id)
  const copy = useResource(MY_PAYMENTS).data?.find((listed) => listed.id === id)
  const {data, error} = useQuery({...query, enabled: false})
  useFocusEffect(useCallback(() => watchPayment(id), [id]))
  const ended = [data, copy].find((each) => each && !isOpen(each))
  // The watch stops at a failure, so only the list hears that the purchase was given up since.
  const trusted =
    copy?.givenUp && data?.status === copy.status ? copy : ((error ? undefined : data) ?? ended)
  return {
    payment: trusted ?? data ?? copy,
    stage: trusted ? paymentStage(trusted) : 'checking',
    failure: error,
    isMissing: !data && !copy && isNoSuchPayment(error),
    recheck: () =>
      queryClient.resetQueries({queryKey: query.queryKey}).then(() => watchPayment(id)),
  }
}
