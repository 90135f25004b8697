import type {Payment} from '@roadside/core/contract/payments'
import {transactionTime} from '@roadside/core/payment'
import type {ReactElement} from 'react'

import {Card} from '@/components/ui/Card'
import {Fact} from '@/components/ui/Fact'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'

/** What Serbian acquirers require on screen, for a failure too. */
export function Receipt({payment}: {payment: Payment}): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  const {orderId, authorisationCode, refundedAt} = payment
  return (
    <Card testID="receipt">
      <Fact label={t('payment.amount')} value={format.money(payment.amountRsd)} figure />
      <Fact label={t('payment.order')} value={orderId} figure />
      <Fact label={t('payment.authorisation')} value={authorisationCode} figure />
      <Fact label={t('payment.date')} value={format.dayAndTime(transactionTime(payment))} />
      <Fact label={t('payment.refundedOn')} value={refundedAt && format.dayAndTime(refundedAt)} />
    </Card>
  )
}
