import type {Policy} from '@roadside/core/contract/policies'
import type {ReactElement} from 'react'

import {PayButton} from '@/components/buying/payment/PayButton'
import {useTranslate} from '@/hooks/useTranslate'
import {unpaidPolicyOrder} from '@/stores/buying/orders'

interface Props {
  policy: Policy
  compact?: boolean
}

/** The next step for an unpaid policy. */
export function PayPolicyButton({policy, compact}: Props): ReactElement {
  const t = useTranslate()
  const {status, paymentId} = policy
  return (
    <PayButton
      order={unpaidPolicyOrder(policy)}
      label={t(status === 'failed' ? 'common.retry' : 'insurance.toPayment')}
      icon={status === 'failed' ? 'refresh' : 'lock-outline'}
      compact={compact}
      open={status === 'pending' && paymentId ? {paymentId, testID: 'policy-payment'} : null}
      testID="policy-retry"
    />
  )
}
