import type {TierPeriod} from '@roadside/core/contract/membership'
import type {ReactElement} from 'react'

import {Fact} from '@/components/ui/Fact'
import {useTierName} from '@/hooks/buying/useTierName'
import {useFormat} from '@/hooks/useFormat'

/** A line for each tier, with its own dates. */
export function TierPeriods({periods}: {periods: TierPeriod[]}): ReactElement[] {
  const format = useFormat()
  const tierName = useTierName()
  return periods.map(({tier, validFrom, validTo}) => (
    <Fact
      key={validTo}
      label={tierName(tier)}
      value={format.period({startDate: validFrom, endDate: validTo})}
      testID={`member-period-${tier}`}
    />
  ))
}
