import type * as z from 'zod/mini'

import {
  MEMBERSHIP_TIERS,
  membershipTierSchema,
  type MembershipTier,
} from '../../contract/membershipTiers'
import {toDinars} from '../../money'
import type {Catalogue} from '../definition'
import {listOf, optional, record, required} from '../fields/field'
import {price} from '../fields/numbers'
import {line, paragraph, say} from '../fields/texts'
import {oneOf} from '../fields/words'

const stored = record({
  id: required(oneOf(MEMBERSHIP_TIERS)),
  name: required(line),
  summary: optional(paragraph),
  priceRsd: required(price),
  benefits: listOf(required(paragraph), 1),
})
export type StoredMembershipTier = z.output<typeof stored>

export const membershipTiers: Catalogue<StoredMembershipTier, MembershipTier> = {
  name: 'membership-tiers',
  summary: 'Membership tiers on sale, with their yearly prices and benefits',
  stored,
  served: membershipTierSchema,
  serve: (tier, language) => ({
    id: tier.id,
    name: say(tier.name, language),
    summary: say(tier.summary, language),
    priceRsd: toDinars(tier.priceRsd.para),
    benefits: tier.benefits.map((benefit) => say(benefit, language)),
  }),
}
