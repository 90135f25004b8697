import type {Payment} from '@roadside/core/contract/payments'
import {isOpen} from '@roadside/core/payment'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Notice} from '@/components/ui/Notice'
import {useShowPayment} from '@/hooks/buying/useShowPayment'
import {useResource} from '@/hooks/useResource'
import {MY_PAYMENTS} from '@/lib/api/resources'

/** Links to the latest unfinished payment, also after the app was closed during it. */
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
