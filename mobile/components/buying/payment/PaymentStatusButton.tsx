import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Button} from '@/components/ui/Button'
import {useShowPayment} from '@/hooks/buying/useShowPayment'

interface Props {
  paymentId: string
  compact?: boolean
  testID: string
}

export function PaymentStatusButton({paymentId, ...button}: Props): ReactElement {
  const {t} = useTranslation()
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
