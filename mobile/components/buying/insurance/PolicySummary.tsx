import type {Policy} from '@roadside/core/contract/policies'
import type {Day} from '@roadside/core/calendar'
import {policyStanding, type PolicyStanding} from '@roadside/core/policy'
import type {ReactElement, ReactNode} from 'react'
import {View} from 'react-native'

import {Badge} from '@/components/ui/Badge'
import {Card} from '@/components/ui/Card'
import {Fact} from '@/components/ui/Fact'
import {Inline} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {Touchable} from '@/components/ui/Touchable'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'
import {SPACE} from '@/styles/metrics'
import type {Tone} from '@/styles/palette'
import {useTextScale} from '@/styles/typography'

const TONES: Record<PolicyStanding, Tone> = {
  pending: 'caution',
  failed: 'danger',
  cancelled: 'neutral',
  upcoming: 'note',
  valid: 'good',
  ended: 'neutral',
  unknown: 'neutral',
}

interface Props {
  policy: Policy
  today: Day
  /** Adds the limit and the price. */
  detailed?: boolean
  onOpen?: () => void
  /** An action, below the facts. */
  children?: ReactNode
}

export function PolicySummary({policy, today, detailed, onOpen, children}: Props): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  const standing = policyStanding(policy, today)
  const Facts = onOpen ? Touchable : View
  return (
    <Card stripe={onOpen && TONES[standing]}>
      <Facts {...(onOpen && {onPress: onOpen})} style={{gap: SPACE.sm}} testID="policy-summary">
        <Inline spread wrap>
          <Text
            variant="strong"
            style={{flexGrow: 1, flexShrink: 1, flexBasis: 140 * useTextScale()}}
          >
            {policy.productName}, {policy.tierName}
          </Text>
          <Badge label={t(`policies.${standing}`)} tone={TONES[standing]} testID="policy-status" />
        </Inline>
        <Fact
          label={t('policies.number')}
          value={policy.policyNumber}
          figure
          testID="policy-number"
        />
        <Fact label={t('insurance.insured')} value={policy.insuredName} />
        <Fact label={t('insurance.vehicle')} value={policy.plate} figure />
        <Fact label={t('insurance.period')} value={format.period(policy)} testID="policy-period" />
        {detailed && (
          <>
            <Fact label={t('insurance.tier')} value={policy.tierDescription} />
            <Fact label={t('payment.amount')} value={format.money(policy.priceRsd)} figure />
          </>
        )}
      </Facts>
      {children}
    </Card>
  )
}
