import type {Payment} from '@roadside/core/contract/payments'
import {isOpen} from '@roadside/core/payment'

import {useResource} from '@/hooks/useResource'
import {MY_PAYMENTS} from '@/lib/api/resources'

/** The latest unfinished payment of that purpose. The watcher keeps it up to date. */
export function useOpenPayment(purpose: Payment['purpose']): Payment | undefined {
  return useResource(MY_PAYMENTS).data?.find(
    (payment) => payment.purpose === purpose && isOpen(payment)
  )
}
