import type {PaymentStage} from '@roadside/core/payment'
import type {ReactElement} from 'react'

import {Card} from '@/components/ui/Card'
import {Fact} from '@/components/ui/Fact'
import {Text} from '@/components/ui/Text'
import {useTierName} from '@/hooks/buying/useTierName'
import {useFormat} from '@/hooks/useFormat'
import {useResource} from '@/hooks/useResource'
import {useTranslate} from '@/hooks/useTranslate'
import {MY_MEMBERSHIP} from '@/lib/api/resources'

import {TierPeriods} from './TierPeriods'

interface Props {
  tier: string
  paymentId: string
  stage: PaymentStage
}

/** What a membership payment is for and, once captured, what it bought. */
export function FeeSummary({tier, paymentId, stage}: Props): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  const tierName = useTierName()
  const membership = useResource(MY_MEMBERSHIP).data
  return (
    <Card>
      <Text variant="strong">
        {t('membership.fee')}, {tierName(tier)}
      </Text>
      {stage === 'paid' &&
        membership?.paymentId === paymentId &&
        membership.status !== 'pending' && (
          <>
            <Fact label={t('membership.number')} value={membership.memberNumber} figure />
            {membership.periods.length > 1 ? (
              <TierPeriods periods={membership.periods} />
            ) : (
              <Fact label={t('membership.validTo')} value={format.day(membership.validTo)} />
            )}
          </>
        )}
    </Card>
  )
}
