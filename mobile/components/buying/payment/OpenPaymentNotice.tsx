import type {Payment} from '@roadside/core/contract/payments'
import {isOpen} from '@roadside/core/payment'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Notice} from '@/components/ui/Notice'
import {useResource} from '@/hooks/useResource'
import {useShowPayment} from '@/hooks/buying/useShowPayment'
import {MY_PAYMENTS} from '@/lib/api/resources'

/** The way back to the latest payment that was left, or that a killed app never saw end. */
export function OpenPaymentNotice({purpose}: Pick<Payment, 'purpose'>): ReactElement | null {
  const {t} = useTranslation()
  const showPayment = useShowPayment()
  const open = useResource(MY_PAYMENTS).data?.find(
    (payment) => payment.purpose === purpose && isOpen(payment)
  )
  if (!open) return null
  return (
    <Notice
      icon="credit-card-clock-outline"
      text={t(open.cardSubmitted ? 'payment.checkingTitle' : 'payment.awaitingCardTitle')}
      action={{
        label: t('payment.view'),
        onPress: () => showPayment(open.id),
        testID: 'open-payment',
      }}
    />
  )
}
