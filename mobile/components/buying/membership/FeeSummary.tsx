import type {MembershipTierId} from '@roadside/core/contract/membershipTiers'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Card} from '@/components/ui/Card'
import {Fact} from '@/components/ui/Fact'
import {Text} from '@/components/ui/Text'
import {useFormat} from '@/hooks/useFormat'
import {useResource} from '@/hooks/useResource'
import {MEMBERSHIP_OFFERS, MY_MEMBERSHIP} from '@/lib/api/resources'

interface Props {
  tier: MembershipTierId
  paymentId: string
}

/** What a membership payment is for and, once captured, what it bought. */
export function FeeSummary({tier, paymentId}: Props): ReactElement {
  const {t} = useTranslation()
  const format = useFormat()
  const offer = useResource(MEMBERSHIP_OFFERS).data?.find(({id}) => id === tier)
  const membership = useResource(MY_MEMBERSHIP).data
  return (
    <Card>
      <Text variant="strong">{[t('membership.fee'), offer?.name].filter(Boolean).join(', ')}</Text>
      {membership?.paymentId === paymentId && membership.status !== 'pending' && (
        <>
          <Fact label={t('membership.number')} value={membership.memberNumber} figure />
          <Fact label={t('membership.validTo')} value={format.day(membership.validTo)} />
        </>
      )}
    </Card>
  )
}
