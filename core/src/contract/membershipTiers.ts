import * as z from 'zod/mini'

import {openEnum} from './fields'

export const MEMBERSHIP_TIERS = ['basic', 'plus', 'premium'] as const
export type MembershipTierId = (typeof MEMBERSHIP_TIERS)[number]

export const membershipTierSchema = z.object({
  /** What a membership and a payment call `tier`. */
  id: openEnum(MEMBERSHIP_TIERS),
  name: z.string(),
  summary: z.string(),
  /** For a year. */
  priceRsd: z.number(),
  benefits: z.array(z.string()),
})
export type MembershipTier = z.infer<typeof membershipTierSchema>
