import {useNavigation} from '@react-navigation/native'
import {useEffect} from 'react'

import {useSingleMutation} from '@/hooks/useSingleMutation'
import {refreshResource} from '@/lib/api/resource'
import {MEMBERSHIP_OFFERS, PRODUCTS} from '@/lib/api/resources'
import {openCardPage} from '@/stores/buying/cardPage'
import type {Consent, Order} from '@/stores/buying/orders'
import {watchPayment} from '@/stores/buying/paymentWatcher'
import {paymentInTheWay, saleProblemOf} from '@/stores/buying/problems'
import {refreshPurchases} from '@/stores/buying/refresh'

import {useShowPayment} from './useShowPayment'

interface Attempt {
  order: Order
  consent: Consent
}

/** What stopped the order, and the buyer's two answers to it. */
export interface Obstacle {
  failure: Error
  /** What the buyer last agreed to. */
  seen: Consent
  onAgree: (consent: Consent) => void
  onDismiss: () => void
}

export interface CheckoutState {
  start: (order: Order) => void
  busy: boolean
  obstacle: Obstacle | null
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

  async function place({order, consent}: Attempt): Promise<void> {
    try {
      const checkout = await order.place(consent)
      watchPayment(checkout.paymentId)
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

  const {mutate, isPending, error, variables, reset} = useSingleMutation({mutationFn: place})
  // Whoever leaves the screen may sign in, pay or give up before they come back.
  useEffect(
    () => (error ? navigation.addListener('blur', reset) : undefined),
    [error, navigation, reset]
  )
  return {
    start: (order) => mutate({order, consent: {}}),
    busy: isPending,
    obstacle: error && {
      failure: error,
      seen: {...variables.order.seen, ...variables.consent},
      onAgree: (more) => mutate({...variables, consent: {...variables.consent, ...more}}),
      onDismiss: reset,
    },
  }
}
