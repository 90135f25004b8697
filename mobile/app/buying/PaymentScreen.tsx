import {useNavigation} from '@react-navigation/native'
import {useEffect, type ReactElement} from 'react'

import {SignInFirst} from '@/components/account/SignInFirst'
import {Companies} from '@/components/buying/Companies'
import {PolicySummary} from '@/components/buying/insurance/PolicySummary'
import {FeeSummary} from '@/components/buying/membership/FeeSummary'
import {CardPage} from '@/components/buying/payment/CardPage'
import {PaymentActions} from '@/components/buying/payment/PaymentActions'
import {PaymentOutcome} from '@/components/buying/payment/PaymentOutcome'
import {Receipt} from '@/components/buying/payment/Receipt'
import {NotFound} from '@/components/ui/NotFound'
import {Notice} from '@/components/ui/Notice'
import {Screen} from '@/components/ui/Screen'
import {StaleBanner} from '@/components/ui/StaleBanner'
import {usePayment} from '@/hooks/buying/usePayment'
import {useServerToday} from '@/hooks/buying/useServerToday'
import {useFailureText} from '@/hooks/useFailureText'
import {useResource} from '@/hooks/useResource'
import {useTranslate} from '@/hooks/useTranslate'
import {MY_POLICIES} from '@/lib/api/resources'
import {useParams} from '@/lib/navigation/navigate'
import {useUser} from '@/stores/account/session'
import {closeCardPage, useCardPage} from '@/stores/buying/cardPage'

function OwnPayment({id}: {id: string}): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const failureText = useFailureText()
  const {payment, stage, failure, isMissing, recheck} = usePayment(id)
  const today = useServerToday()
  const policies = useResource(MY_POLICIES)
  const policy = policies.data?.find((held) => held.id === payment?.policyId)
  const checkout = useCardPage((asked) => (asked?.paymentId === id ? asked : null))
  useEffect(() => () => closeCardPage(id), [id])

  // A bank's app may finish the payment while its page never sends the buyer back.
  if (checkout && (stage === 'awaitingCard' || stage === 'checking')) {
    const leave = (): void => {
      void recheck()
      closeCardPage(id)
    }
    return <CardPage checkout={checkout} onLeave={leave} />
  }
  if (isMissing) {
    return (
      <Screen>
        <NotFound />
      </Screen>
    )
  }
  return (
    <Screen
      onClose={navigation.goBack}
      footer={
        <PaymentActions stage={stage} payment={payment} policy={policy} onGivenUp={recheck} />
      }
    >
      {failure && stage === 'checking' && (
        <Notice
          tone="caution"
          icon="cloud-off-outline"
          text={`${failureText(failure)} ${t('payment.stillTrying')}`}
        />
      )}
      {stage !== 'checking' && payment?.policyId && <StaleBanner resource={policies} />}
      <PaymentOutcome stage={stage} payment={payment} />
      {policy && <PolicySummary policy={policy} today={today} />}
      {payment?.tier && <FeeSummary tier={payment.tier} paymentId={id} stage={stage} />}
      {payment && <Receipt payment={payment} />}
      {payment && <Companies purpose={payment.purpose} policy={policy} />}
    </Screen>
  )
}

export function PaymentScreen(): ReactElement {
  const {id = ''} = useParams<'Payment'>()
  return useUser() ? <OwnPayment key={id} id={id} /> : <SignInFirst />
}
