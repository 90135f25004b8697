import {useNavigation} from '@react-navigation/native'
import {validPolicies} from '@roadside/core/policy'
import type {ReactElement} from 'react'

import {Badge} from '@/components/ui/Badge'
import {Row, RowList} from '@/components/ui/Row'
import {useResource} from '@/hooks/useResource'
import {useToday} from '@/hooks/useToday'
import {useTranslate} from '@/hooks/useTranslate'
import {MY_POLICIES} from '@/lib/api/resources'

export function MyPoliciesRow(): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const policies = useResource(MY_POLICIES).data ?? []
  const count = validPolicies(policies, useToday()).length
  const failed = policies.filter(({status}) => status === 'failed').length
  return (
    <RowList>
      <Row
        icon="shield-check-outline"
        title={t('screens.Policies')}
        caption={count > 0 ? t('policies.validCount', {count}) : null}
        trailing={
          failed > 0 && <Badge label={t('policies.unpaidCount', {count: failed})} tone="danger" />
        }
        onPress={() => navigation.navigate('Policies')}
        testID="my-policies"
      />
    </RowList>
  )
}
