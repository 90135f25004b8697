import {StackActions, useNavigation} from '@react-navigation/native'
import type {Payment} from '@roadside/core/contract/payments'
import type {Policy} from '@roadside/core/contract/policies'
import {coversOnePerson} from '@roadside/core/insuredName'
import type {PaymentStage} from '@roadside/core/payment'
import {isUnpaid} from '@roadside/core/policy'
import {coversTrip} from '@roadside/core/policyPeriod'
import type {ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import {Text} from '@/components/ui/Text'
import {useNextYear} from '@/hooks/buying/useNextYear'
import {useFormat} from '@/hooks/useFormat'
import {useResource} from '@/hooks/useResource'
import {useTranslate} from '@/hooks/useTranslate'
import {MY_MEMBERSHIP, MY_PAYMENTS} from '@/lib/api/resources'
import {membershipOrder, unpaidPolicyOrder, type Order} from '@/stores/buying/orders'

import {GiveUpButton} from './GiveUpButton'
import {PayButton} from './PayButton'

interface Props {
  stage: PaymentStage
  payment: Payment | undefined
  policy: Policy | undefined
  onGivenUp: () => unknown
}

/** What is still to pay. Nothing once a later payment has taken this one's place. */
function useUnpaidOrder({stage, payment, policy}: Props): Order | null {
  const latestFee = useResource(MY_PAYMENTS).data?.find(({purpose}) => purpose === 'membership')
  const validTo = useNextYear(useResource(MY_MEMBERSHIP).data)
  if (!payment || payment.givenUp || (stage !== 'awaitingCard' && stage !== 'failed')) return null
  if (policy) return isUnpaid(policy) ? unpaidPolicyOrder(policy) : null
  const isCurrent =
    stage === 'awaitingCard' || (latestFee?.id === payment.id && payment.failure !== 'cancelled')
  return payment.tier && isCurrent && validTo
    ? membershipOrder(payment.tier, payment.amountRsd, validTo)
    : null
}

export function PaymentActions(props: Props): ReactElement {
  const {stage, payment, policy, onGivenUp} = props
  const t = useTranslate()
  const navigation = useNavigation()
  const format = useFormat()
  const order = useUnpaidOrder(props)
  const isResumable = stage === 'awaitingCard'
  const close = (
    <Button
      label={t(stage === 'paid' ? 'payment.done' : 'common.close')}
      look="outlined"
      onPress={navigation.goBack}
      testID="payment-close"
    />
  )

  if (payment && order) {
    const laterId =
      policy?.status === 'pending' && policy.paymentId !== payment.id && policy.paymentId
    return (
      <>
        {order.seen.validTo && (
          <Text variant="small" ink="soft" centered testID="total-period">
            {t('membership.willLast', {day: format.day(order.seen.validTo)})}
          </Text>
        )}
        <PayButton
          order={order}
          label={t(isResumable ? 'payment.resume' : 'common.retry')}
          icon={isResumable ? 'lock-outline' : 'refresh'}
          open={laterId ? {paymentId: laterId, testID: 'policy-payment'} : null}
          testID={isResumable ? 'payment-resume' : 'payment-retry'}
        />
        <GiveUpButton
          path={policy ? `/policies/${policy.id}` : `/payments/${payment.id}`}
          onDone={onGivenUp}
        />
      </>
    )
  }

  const showBought = policy
    ? StackActions.popTo('Policy', {id: policy.id})
    : StackActions.popTo('Membership')
  return (
    <>
      {(policy?.status === 'paid' || (stage === 'paid' && payment?.tier)) && (
        <Button
          label={t(policy ? 'policies.view' : 'membership.showCard')}
          onPress={() => navigation.dispatch(showBought)}
          testID="payment-view"
        />
      )}
      {stage === 'paid' && policy?.status === 'paid' && coversOnePerson(policy.category) && (
        <Button
          label={t(
            coversTrip(policy.category) ? 'policies.anotherTraveller' : 'policies.anotherPerson'
          )}
          icon="account-group-outline"
          look="outlined"
          onPress={() =>
            navigation.dispatch(
              StackActions.replace('Purchase', {productId: policy.productId, likeId: policy.id})
            )
          }
          testID="policy-another"
        />
      )}
      {close}
    </>
  )
}
