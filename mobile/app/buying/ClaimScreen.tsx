import type {ReactElement} from 'react'

import {SignInFirst} from '@/components/account/SignInFirst'
import {kindOf} from '@/components/buying/insurance/categories'
import {ClaimContacts} from '@/components/buying/insurance/ClaimContacts'
import {Missing} from '@/components/buying/insurance/Missing'
import {PolicyTerms} from '@/components/buying/insurance/PolicyTerms'
import {Card} from '@/components/ui/Card'
import {Fact} from '@/components/ui/Fact'
import {Screen} from '@/components/ui/Screen'
import {Section} from '@/components/ui/Section'
import {Inline} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useResource} from '@/hooks/useResource'
import {useTranslate} from '@/hooks/useTranslate'
import {MY_POLICIES} from '@/lib/api/resources'
import {useParams} from '@/lib/navigation/navigate'
import {useUser} from '@/stores/account/session'

const STEPS = {
  vehicle: ['danger', 'photograph', 'report', 'noRepair'],
  travel: ['danger', 'beforeDoctor', 'report', 'papers'],
  other: ['danger', 'report', 'papers'],
} as const

/** Drawn wholly from the phone's copies, so it needs no connection. */
export function ClaimScreen(): ReactElement {
  const t = useTranslate()
  const {id} = useParams<'Claim'>()
  const policies = useResource(MY_POLICIES)
  const policy = policies.data?.find((held) => held.id === id && held.policyNumber)
  if (!useUser()) return <SignInFirst />
  if (!policy) return <Missing from={policies} />

  const kind = kindOf(policy.category)
  const steps = STEPS[kind === 'vehicle' || kind === 'travel' ? kind : 'other']
  return (
    <Screen>
      <Card>
        <Text variant="strong">{policy.productName}</Text>
        <Fact
          label={t('policies.number')}
          value={policy.policyNumber}
          figure
          testID="claim-number"
        />
        <Fact label={t('insurance.insured')} value={policy.insuredName} />
        <Fact label={t('insurance.vehicle')} value={policy.plate} figure />
      </Card>
      <ClaimContacts policy={policy} />
      <Section title={t('claim.steps')}>
        <Card testID="claim-steps">
          {steps.map((step, index) => (
            <Inline key={step} align="flex-start">
              <Text variant="strong" ink="brand">
                {index + 1}.
              </Text>
              <Text fill>{t(`claim.${step}`)}</Text>
            </Inline>
          ))}
        </Card>
      </Section>
      <PolicyTerms policy={policy} />
    </Screen>
  )
}
