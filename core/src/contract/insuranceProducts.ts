import * as z from 'zod/mini'

import {openEnum, type Open} from './fields'

export const INSURANCE_CATEGORIES = ['vehicle', 'travel', 'personal', 'family'] as const
export type InsuranceCategory = Open<(typeof INSURANCE_CATEGORIES)[number]>

export const productTierSchema = z.object({
  /** Unique within its product, in every language. */
  name: z.string(),
  /** What sets the tier apart, usually its limit. */
  description: z.string(),
  /** For a year, or for one trip in the `travel` category. */
  priceRsd: z.number(),
  /** Names this tier's cover and terms as they are now, in every language. */
  termsVersion: z.optional(z.string()),
})
export type ProductTier = z.infer<typeof productTierSchema>

/** Days after payment in which a policy can be withdrawn although its cover has begun. */
const withdrawalDays = z._default(z.int(), 0)

/** All that a buyer accepts, in one language. */
export const shownCoverSchema = z.object({
  productName: z.string(),
  tierName: z.string(),
  tierDescription: z.string(),
  coverage: z.array(z.string()),
  exclusions: z.array(z.string()),
  terms: z.string(),
  withdrawalDays,
  termsVersion: z.optional(z.string()),
})
export type ShownCover = z.infer<typeof shownCoverSchema>

export const insuranceProductSchema = z.object({
  id: z.string(),
  name: z.string(),
  category: openEnum(INSURANCE_CATEGORIES),
  summary: z.string(),
  /** Products that cover the same thing word it identically, so lines compare by their text. */
  coverage: z.array(z.string()),
  exclusions: z.array(z.string()),
  /** Plain text; an empty line separates paragraphs. */
  terms: z.string(),
  withdrawalDays,
  /** In the same order in every language. */
  tiers: z.array(productTierSchema).check(z.minLength(1)),
})
export type InsuranceProduct = z.infer<typeof insuranceProductSchema>
