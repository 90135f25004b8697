import type {Policy} from '@roadside/core/contract/policies'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {PayButton} from '@/components/buying/payment/PayButton'
import {Button} from '@/components/ui/Button'
import {useShowPayment} from '@/hooks/buying/useShowPayment'
import {unpaidPolicyOrder} from '@/stores/buying/orders'

interface Props {
  policy: Policy
  compact?: boolean
}

/** The next step for an unpaid policy. An open payment is looked at first: the bank may have it. */
export function PayPolicyButton({policy, compact}: Props): ReactElement {
  const {t} = useTranslation()
  const showPayment = useShowPayment()
  const {status, paymentId} = policy
  if (status === 'pending' && paymentId) {
    return (
      <Button
        label={t('payment.status')}
        icon="credit-card-clock-outline"
        compact={compact}
        onPress={() => showPayment(paymentId)}
        testID="policy-payment"
      />
    )
  }
  return (
    <PayButton
      order={unpaidPolicyOrder(policy)}
      label={t(status === 'failed' ? 'common.retry' : 'insurance.toPayment')}
      icon={status === 'failed' ? 'refresh' : 'lock-outline'}
      compact={compact}
      testID="policy-retry"
    />
  )
}
