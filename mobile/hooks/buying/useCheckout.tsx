import {useNavigation} from '@react-navigation/native'
import {useState, type ReactElement} from 'react'

import {CheckoutObstacle} from '@/components/buying/payment/CheckoutObstacle'
import {refreshResource} from '@/lib/api/resource'
import {MEMBERSHIP_OFFERS, PRODUCTS} from '@/lib/api/resources'
import type {Consent, Order} from '@/stores/buying/orders'
import {paymentInTheWay, saleProblemOf} from '@/stores/buying/problems'
import {refreshPurchases} from '@/stores/buying/refresh'
import {openCardPage} from '@/stores/buying/cardPage'

import {useAction} from '@/hooks/useAction'
import {useShowPayment} from './useShowPayment'

export interface CheckoutState {
  start: (order: Order) => void
  busy: boolean
  /** The question or failure that stopped the order, to draw beside its button. */
  obstacle: ReactElement | null
}

const OUTDATED_OFFER = [
  '/problems/price-changed',
  '/problems/terms-changed',
  '/problems/not-on-sale',
]

/** Takes an order to the card page, through whatever the buyer must agree to on the way. */
export function useCheckout(): CheckoutState {
  const navigation = useNavigation()
  const showPayment = useShowPayment()
  const {run, busy, failure, dismiss} = useAction()
  const [attempt, setAttempt] = useState<{order: Order; consent: Consent} | null>(null)

  async function place(order: Order, consent: Consent): Promise<void> {
    setAttempt({order, consent})
    try {
      const checkout = await order.place(consent)
      // A driver who has gone to Help meanwhile is not pulled away to a bank.
      if (!navigation.isFocused()) return
      openCardPage(checkout)
      showPayment(checkout.paymentId)
    } catch (error) {
      if (OUTDATED_OFFER.includes(saleProblemOf(error)?.type ?? '')) {
        void refreshResource(PRODUCTS)
        void refreshResource(MEMBERSHIP_OFFERS)
      }
      const paymentId = paymentInTheWay(error)
      if (!navigation.isFocused()) return
      if (!paymentId) throw error
      showPayment(paymentId)
    } finally {
      void refreshPurchases()
    }
  }

  return {
    start: (order) => void run(() => place(order, {})),
    busy,
    obstacle:
      attempt && failure ? (
        <CheckoutObstacle
          failure={failure}
          seenRsd={attempt.consent.priceRsd ?? attempt.order.priceRsd}
          onAgree={(more) => void run(() => place(attempt.order, {...attempt.consent, ...more}))}
          onDismiss={dismiss}
        />
      ) : null,
  }
}
