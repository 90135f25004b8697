import {useNavigation} from '@react-navigation/native'
import {endingPolicies, isUnpaid} from '@roadside/core/policy'
import type {ReactElement} from 'react'

import {SignInFirst} from '@/components/account/SignInFirst'
import {Companies} from '@/components/buying/Companies'
import {CertificateButton} from '@/components/buying/insurance/CertificateButton'
import {Cover} from '@/components/buying/insurance/Cover'
import {Missing} from '@/components/buying/insurance/Missing'
import {PayPolicyButton} from '@/components/buying/insurance/PayPolicyButton'
import {PolicySummary} from '@/components/buying/insurance/PolicySummary'
import {PolicyTerms} from '@/components/buying/insurance/PolicyTerms'
import {Withdrawal} from '@/components/buying/insurance/Withdrawal'
import {GiveUpButton} from '@/components/buying/payment/GiveUpButton'
import {Afterwards} from '@/components/ui/Afterwards'
import {Row, RowList} from '@/components/ui/Row'
import {Screen} from '@/components/ui/Screen'
import {StaleBanner} from '@/components/ui/StaleBanner'
import {useServerToday} from '@/hooks/buying/useServerToday'
import {useResource} from '@/hooks/useResource'
import {useTranslate} from '@/hooks/useTranslate'
import {MY_POLICIES} from '@/lib/api/resources'
import {useParams} from '@/lib/navigation/navigate'
import {useUser} from '@/stores/account/session'

export function PolicyScreen(): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const today = useServerToday()
  const {id} = useParams<'Policy'>()
  const policies = useResource(MY_POLICIES)
  const policy = policies.data?.find((held) => held.id === id)
  if (!useUser()) return <SignInFirst />
  if (!policy) return <Missing from={policies} />

  const {productId, paymentId} = policy
  const isEnding = endingPolicies(policies.data ?? [], today).includes(policy)
  const isHeld = policy.policyNumber !== null && policy.status !== 'cancelled'
  const footer = isUnpaid(policy) ? (
    <>
      <PayPolicyButton policy={policy} />
      <GiveUpButton path={`/policies/${policy.id}`} onDone={navigation.goBack} />
    </>
  ) : (
    isHeld && <CertificateButton policy={policy} />
  )
  return (
    <Screen footer={footer} onPull={policies.refresh}>
      <StaleBanner resource={policies} />
      <PolicySummary policy={policy} today={today} detailed />
      {policy.policyNumber && paymentId && (
        <RowList>
          {isHeld && (
            <Row
              icon="lifebuoy"
              tone="caution"
              title={t('screens.Claim')}
              onPress={() => navigation.navigate('Claim', {id: policy.id})}
              testID="policy-claim"
            />
          )}
          {isEnding && (
            <Row
              icon="refresh"
              tone="good"
              title={t('policies.renew')}
              onPress={() => navigation.navigate('Purchase', {productId, policyId: policy.id})}
              testID="policy-renew"
            />
          )}
          <Row
            icon="credit-card-outline"
            title={t('policies.receipt')}
            onPress={() => navigation.navigate('Payment', {id: paymentId})}
            testID="policy-receipt"
          />
        </RowList>
      )}
      <Cover of={policy} />
      <Afterwards>
        <PolicyTerms policy={policy} />
        <Companies purpose="insurance" policy={policy} />
        {policy.status === 'paid' && policy.endDate >= today && (
          <Withdrawal policy={policy} today={today} />
        )}
      </Afterwards>
    </Screen>
  )
}
