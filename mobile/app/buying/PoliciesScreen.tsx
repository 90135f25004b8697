import {useNavigation} from '@react-navigation/native'
import type {Policy} from '@roadside/core/contract/policies'
import {isUnpaid} from '@roadside/core/policy'
import {policiesInSection, POLICY_SECTIONS, type PolicySection} from '@roadside/core/policySections'
import type {ReactElement} from 'react'

import {SignInFirst} from '@/components/account/SignInFirst'
import {PayPolicyButton} from '@/components/buying/insurance/PayPolicyButton'
import {PolicySummary} from '@/components/buying/insurance/PolicySummary'
import {TripGroup} from '@/components/buying/insurance/TripGroup'
import {Button} from '@/components/ui/Button'
import {Loaded} from '@/components/ui/Loaded'
import {Outcome} from '@/components/ui/Outcome'
import {Screen} from '@/components/ui/Screen'
import {Section} from '@/components/ui/Section'
import {Stack} from '@/components/ui/Stack'
import {useServerToday} from '@/hooks/buying/useServerToday'
import {useResource} from '@/hooks/useResource'
import {useTranslate} from '@/hooks/useTranslate'
import {MY_POLICIES} from '@/lib/api/resources'
import {openTab} from '@/lib/navigation/navigate'
import {useUser} from '@/stores/account/session'

export function PoliciesScreen(): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const policies = useResource(MY_POLICIES)
  const today = useServerToday()
  if (!useUser()) return <SignInFirst />

  const summary = (policy: Policy): ReactElement => (
    <PolicySummary
      key={policy.id}
      policy={policy}
      today={today}
      onOpen={() => navigation.navigate('Policy', {id: policy.id})}
    >
      {isUnpaid(policy) && <PayPolicyButton policy={policy} compact />}
    </PolicySummary>
  )

  function listOf(section: PolicySection, held: Policy[]): ReactElement | null {
    const groups = policiesInSection(section, held, today)
    if (groups.length === 0) return null
    return (
      <Section key={section} title={t(`policies.${section}Section`)}>
        <Stack testID={`policies-${section}`}>
          {groups.map((group) =>
            group.length === 1 ? (
              summary(group[0])
            ) : (
              <TripGroup key={group[0].id} trip={group[0]}>
                {group.map(summary)}
              </TripGroup>
            )
          )}
        </Stack>
      </Section>
    )
  }

  return (
    <Screen onPull={policies.refresh}>
      <Loaded resource={policies}>
        {(held) =>
          held.length === 0 ? (
            <Outcome
              icon="shield-check-outline"
              title={t('policies.emptyTitle')}
              text={t('policies.emptyText')}
            >
              <Button label={t('policies.browse')} onPress={() => openTab('Insurance')} />
            </Outcome>
          ) : (
            POLICY_SECTIONS.map((section) => listOf(section, held))
          )
        }
      </Loaded>
    </Screen>
  )
}
