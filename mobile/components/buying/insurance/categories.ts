import type {InsuranceCategory} from '@roadside/core/contract/insuranceProducts'
import {coversTrip} from '@roadside/core/policyPeriod'

import type {IconName} from '@/components/ui/Icon'
import type {Tone} from '@/styles/palette'

export const CATEGORY_LOOKS: Record<InsuranceCategory, {name: IconName; tone: Tone}> = {
  vehicle: {name: 'shield-car', tone: 'good'},
  travel: {name: 'airplane', tone: 'note'},
  personal: {name: 'account-heart-outline', tone: 'navy'},
  family: {name: 'account-group-outline', tone: 'caution'},
}

export function durationKey(category: InsuranceCategory): `insurance.for${'Trip' | 'Year'}` {
  return coversTrip(category) ? 'insurance.forTrip' : 'insurance.forYear'
}
