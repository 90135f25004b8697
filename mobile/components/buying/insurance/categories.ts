import {isKnown} from '@roadside/core/contract/fields'
import {
  INSURANCE_CATEGORIES,
  type InsuranceCategory,
} from '@roadside/core/contract/insuranceProducts'
import {coversTrip} from '@roadside/core/policyPeriod'

import type {IconName} from '@/components/ui/Icon'
import type {Tone} from '@/styles/palette'

type Kind = (typeof INSURANCE_CATEGORIES)[number] | 'other'
type Look = {name: IconName; tone: Tone}

const LOOKS: Record<Kind, Look> = {
  vehicle: {name: 'shield-car', tone: 'good'},
  travel: {name: 'airplane', tone: 'note'},
  personal: {name: 'account-heart-outline', tone: 'navy'},
  family: {name: 'account-group-outline', tone: 'caution'},
  other: {name: 'shield-check-outline', tone: 'neutral'},
}

/** `other` for a category that came after this version of the app. */
export const kindOf = (category: InsuranceCategory): Kind =>
  isKnown(INSURANCE_CATEGORIES, category) ? category : 'other'

export const categoryLook = (category: InsuranceCategory): Look => LOOKS[kindOf(category)]

export function durationKey(
  category: InsuranceCategory
): `insurance.for${'Trip' | 'Year' | 'Other'}` {
  if (kindOf(category) === 'other') return 'insurance.forOther'
  return coversTrip(category) ? 'insurance.forTrip' : 'insurance.forYear'
}
