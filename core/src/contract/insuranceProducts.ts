import * as z from 'zod/mini'

export const INSURANCE_CATEGORIES = ['vehicle', 'travel', 'personal', 'family'] as const
export type InsuranceCategory = (typeof INSURANCE_CATEGORIES)[number]

export const productTierSchema = z.object({
  /** Unique within its product, in every language. */
  name: z.string(),
  /** What sets the tier apart, usually its limit. */
  description: z.string(),
  /** For a year, or for one trip in the `travel` category. */
  priceRsd: z.number(),
})
export type ProductTier = z.infer<typeof productTierSchema>

export const insuranceProductSchema = z.object({
  id: z.string(),
  name: z.string(),
  category: z.enum(INSURANCE_CATEGORIES),
  summary: z.string(),
  /** Products that cover the same thing word it identically, so lines compare by their text. */
  coverage: z.array(z.string()),
  exclusions: z.array(z.string()),
  /** Plain text; an empty line separates paragraphs. */
  terms: z.string(),
  /** In the same order in every language. */
  tiers: z.array(productTierSchema).check(z.minLength(1)),
})
export type InsuranceProduct = z.infer<typeof insuranceProductSchema>
