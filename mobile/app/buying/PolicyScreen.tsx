import {useNavigation} from '@react-navigation/native'
import {endingPolicies, isUnpaid} from '@roadside/core/policy'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {SignInFirst} from '@/components/account/SignInFirst'
import {CertificateButton} from '@/components/buying/insurance/CertificateButton'
import {Cover} from '@/components/buying/insurance/Cover'
import {Missing} from '@/components/buying/insurance/Missing'
import {PayPolicyButton} from '@/components/buying/insurance/PayPolicyButton'
import {PolicySummary} from '@/components/buying/insurance/PolicySummary'
import {GiveUpButton} from '@/components/buying/payment/GiveUpButton'
import {Row, RowList} from '@/components/ui/Row'
import {Screen} from '@/components/ui/Screen'
import {StaleBanner} from '@/components/ui/StaleBanner'
import {useResource} from '@/hooks/useResource'
import {useToday} from '@/hooks/useToday'
import {MY_POLICIES} from '@/lib/api/resources'
import {useParams} from '@/lib/navigation/navigate'
import {useUser} from '@/stores/account/session'

export function PolicyScreen(): ReactElement {
  const {t} = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const {id} = useParams<'Policy'>()
  const policies = useResource(MY_POLICIES)
  const policy = policies.data?.find((held) => held.id === id)
  if (!useUser()) return <SignInFirst />
  if (!policy) return <Missing from={policies} />

  const {productId, paymentId} = policy
  const isEnding = endingPolicies(policies.data ?? [], today).includes(policy)
  const footer = isUnpaid(policy) ? (
    <>
      <PayPolicyButton policy={policy} />
      <GiveUpButton path={`/policies/${policy.id}`} onDone={navigation.goBack} />
    </>
  ) : (
    policy.status === 'paid' && <CertificateButton policy={policy} />
  )
  return (
    <Screen footer={footer} onPull={policies.refresh}>
      <StaleBanner resource={policies} />
      <PolicySummary policy={policy} detailed />
      {policy.policyNumber && paymentId && (
        <RowList>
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
    </Screen>
  )
}
