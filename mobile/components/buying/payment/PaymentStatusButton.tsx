import type {ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import {useShowPayment} from '@/hooks/buying/useShowPayment'
import {useTranslate} from '@/hooks/useTranslate'

interface Props {
  paymentId: string
  compact?: boolean
  testID: string
}

export function PaymentStatusButton({paymentId, ...button}: Props): ReactElement {
  const t = useTranslate()
  const showPayment = useShowPayment()
  return (
    <Button
      {...button}
      label={t('payment.status')}
      icon="credit-card-clock-outline"
      onPress={() => showPayment(paymentId)}
    />
  )
}
