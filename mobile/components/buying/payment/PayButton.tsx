import type {ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import type {IconName} from '@/components/ui/Icon'
import {useCheckout} from '@/hooks/buying/useCheckout'
import type {Order} from '@/stores/buying/orders'

import {CheckoutObstacle} from './CheckoutObstacle'
import {IfOnSale} from './IfOnSale'
import {PaymentStatusButton} from './PaymentStatusButton'

interface Props {
  order: Order
  label: string
  icon: IconName
  compact?: boolean
  testID: string
  /** Its payment, while that is open: the bank may have the card. */
  open?: {paymentId: string; testID: string} | null
}

/** A bank that does not answer leaves the payment open, so the reason stays beside either button. */
export function PayButton({order, open, ...button}: Props): ReactElement {
  const {start, busy, obstacle} = useCheckout()
  return (
    <IfOnSale>
      {obstacle && <CheckoutObstacle {...obstacle} />}
      {open && !busy ? (
        <PaymentStatusButton {...open} compact={button.compact} />
      ) : (
        <Button {...button} busy={busy} onPress={() => start(order)} />
      )}
    </IfOnSale>
  )
}
