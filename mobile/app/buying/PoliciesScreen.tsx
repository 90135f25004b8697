import {useNavigation} from '@react-navigation/native'
import {isUnpaid} from '@roadside/core/policy'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {SignInFirst} from '@/components/account/SignInFirst'
import {PayPolicyButton} from '@/components/buying/insurance/PayPolicyButton'
import {PolicySummary} from '@/components/buying/insurance/PolicySummary'
import {Button} from '@/components/ui/Button'
import {Loaded} from '@/components/ui/Loaded'
import {Outcome} from '@/components/ui/Outcome'
import {Screen} from '@/components/ui/Screen'
import {useResource} from '@/hooks/useResource'
import {MY_POLICIES} from '@/lib/api/resources'
import {openTab} from '@/lib/navigation/navigate'
import {useUser} from '@/stores/account/session'

export function PoliciesScreen(): ReactElement {
  const {t} = useTranslation()
  const navigation = useNavigation()
  const policies = useResource(MY_POLICIES)
  if (!useUser()) return <SignInFirst />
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
            held.map((policy) => (
              <PolicySummary
                key={policy.id}
                policy={policy}
                onOpen={() => navigation.navigate('Policy', {id: policy.id})}
              >
                {isUnpaid(policy) && <PayPolicyButton policy={policy} compact />}
              </PolicySummary>
            ))
          )
        }
      </Loaded>
    </Screen>
  )
}
