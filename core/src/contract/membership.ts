import * as z from 'zod/mini'

import {dayField, idField, openEnum} from './fields'
import {MEMBERSHIP_TIERS} from './membershipTiers'

export const MAX_YEARS_AHEAD = 50
export const MEMBERSHIP_STATUSES = ['pending', 'active', 'expired'] as const

export const tierPeriodSchema = z.object({
  tier: openEnum(MEMBERSHIP_TIERS),
  validFrom: dayField,
  validTo: dayField,
})
export type TierPeriod = z.infer<typeof tierPeriodSchema>

/**
 * `GET /me/membership`, or null for one who never joined. It is `pending` only while a first
 * payment is open; a renewal shows here once it is captured, and not before.
 */
export const membershipSchema = z.object({
  id: idField,
  userId: idField,
  holderName: z.string(),
  /** What the card's QR holds. Given with the first capture and kept for good. */
  memberNumber: z.nullable(z.string()),
  tier: openEnum(MEMBERSHIP_TIERS),
  /** The start of the unbroken run of paid years. */
  validFrom: dayField,
  /** The last valid day. */
  validTo: dayField,
  /** The running tier and those paid ahead, each with its own dates. */
  periods: z._default(z.array(tierPeriodSchema), []),
  /** A card from the association's register is linked to the account. */
  cardLinked: z._default(z.boolean(), false),
  status: openEnum(MEMBERSHIP_STATUSES),
  paymentId: z.nullable(idField),
})
export type Membership = z.infer<typeof membershipSchema>
