import {useIsFocused} from '@react-navigation/native'
import {paymentSchema, type Payment} from '@roadside/core/contract/payments'
import {isOpen, paymentStage, type PaymentStage} from '@roadside/core/payment'
import {useQuery} from '@tanstack/react-query'

import {useResource} from '@/hooks/useResource'
import {problemOf, request} from '@/lib/api/client'
import {queryClient} from '@/lib/api/queryClient'
import {PERSONAL} from '@/lib/api/resource'
import {MY_PAYMENTS} from '@/lib/api/resources'
import {useUser} from '@/stores/account/session'
import {refreshPurchases} from '@/stores/buying/refresh'

const POLL_MS = 1500

/** Any other refusal, such as a rate limit, may pass. */
const isUnknown = (failure: unknown): boolean =>
  Boolean(problemOf(failure, 'not-found') ?? problemOf(failure, 'invalid-input'))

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

/** Follows a payment until it ends, while the screen is in view. */
export function usePayment(id: string): PaymentState {
  const userId = useUser((user) => user?.id)
  const queryKey = [PERSONAL, userId, 'payment', id]
  const copy = useResource(MY_PAYMENTS).data?.find((listed) => listed.id === id)
  const {data, error} = useQuery<Payment>({
    queryKey,
    subscribed: useIsFocused(),
    gcTime: 0,
    refetchInterval: ({state}) =>
      !isUnknown(state.error) && (!state.data || isOpen(state.data)) && POLL_MS,
    async queryFn() {
      const payment = await request(`/payments/${encodeURIComponent(id)}`, paymentSchema)
      // The result is held back until the policy or membership that it bought has loaded.
      if (!isOpen(payment)) await refreshPurchases()
      return payment
    },
  })
  const trusted = (error ? undefined : data) ?? [data, copy].find((each) => each && !isOpen(each))
  return {
    payment: trusted ?? data ?? copy,
    stage: trusted ? paymentStage(trusted) : 'checking',
    failure: error,
    isMissing: !data && !copy && isUnknown(error),
    recheck: () => queryClient.resetQueries({queryKey}),
  }
}
