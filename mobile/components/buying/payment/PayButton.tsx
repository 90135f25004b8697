import type {ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import type {IconName} from '@/components/ui/Icon'
import {useCheckout} from '@/hooks/buying/useCheckout'
import type {Order} from '@/stores/buying/orders'

import {CheckoutObstacle} from './CheckoutObstacle'
import {IfOnSale} from './IfOnSale'

interface Props {
  order: Order
  label: string
  icon: IconName
  compact?: boolean
  testID: string
}

export function PayButton({order, ...button}: Props): ReactElement {
  const {start, busy, obstacle} = useCheckout()
  return (
    <IfOnSale>
      {obstacle && <CheckoutObstacle {...obstacle} />}
      <Button {...button} busy={busy} onPress={() => start(order)} />
    </IfOnSale>
  )
}
