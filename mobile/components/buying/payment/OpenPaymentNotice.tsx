import type {Payment} from '@roadside/core/contract/payments'
import type {ReactElement} from 'react'

import {Notice} from '@/components/ui/Notice'
import {useOpenPayment} from '@/hooks/buying/useOpenPayment'
import {useShowPayment} from '@/hooks/buying/useShowPayment'
import {useTranslate} from '@/hooks/useTranslate'

/** Links to the latest unfinished payment, also after the app was closed during it. */
export function OpenPaymentNotice({purpose}: Pick<Payment, 'purpose'>): ReactElement | null {
  const t = useTranslate()
  const showPayment = useShowPayment()
  const open = useOpenPayment(purpose)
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
