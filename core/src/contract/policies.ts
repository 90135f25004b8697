import * as z from 'zod/mini'

import {refusal} from '../refusal'
import {INSURED_NAME_MAX_LENGTH, insuredNameRefusal, normaliseName} from '../insuredName'
import {companySchema} from './companies'
import {dayField, idField, instantField, openEnum, plateField, typedText} from './fields'
import {INSURANCE_CATEGORIES, shownCoverSchema} from './insuranceProducts'
import {secondPolicyField, seenPriceField} from './payments'

export const POLICY_STATUSES = ['pending', 'paid', 'failed', 'cancelled'] as const
export const MAX_UNPAID_POLICIES = 100
export const MAX_LISTED_POLICIES = 500

export const insuredNameField = typedText(INSURED_NAME_MAX_LENGTH).check(
  z.overwrite(normaliseName),
  z.superRefine((name, context) => {
    const message = insuredNameRefusal(name)
    if (message) context.addIssue({code: 'custom', message})
  })
)

export const TERMS_NOT_ACCEPTED = refusal('policies.termsNotAccepted', {
  sr: 'За куповину је потребно да прихватите услове осигурања.',
  en: 'Accept the terms of insurance to buy.',
})

/** The tier's `termsVersion` as the buyer saw it. The server sells no other. */
const seenVersionField = z.optional(typedText(100))

/**
 * `POST /policies` → 201 and the pending policy. The same `id` again never makes a second one: it
 * rewrites the first while that is unpaid.
 */
export const policyInputSchema = z.object({
  id: z.optional(idField),
  productId: typedText(100),
  /** As the catalogue gave it, in any language. */
  tierName: typedText(200),
  insuredName: insuredNameField,
  /** Needed for a vehicle product and left off any other. */
  plate: z.nullish(plateField),
  startDate: dayField,
  /** The last day of a trip. Every other policy lasts a year. */
  endDate: z.nullish(dayField),
  priceRsd: seenPriceField,
  termsAccepted: z.literal(true, TERMS_NOT_ACCEPTED),
  termsVersion: seenVersionField,
  secondPolicy: secondPolicyField,
})
export type PolicyInput = z.infer<typeof policyInputSchema>

/**
 * `PATCH /policies/:id` → the policy, with new dates, or the new price or terms accepted. Only
 * while unpaid. A trip given only a new start keeps its length.
 */
export const policyChangeSchema = z.object({
  startDate: z.optional(dayField),
  endDate: z.nullish(dayField),
  priceRsd: z.optional(seenPriceField),
  termsVersion: seenVersionField,
})
export type PolicyChange = z.infer<typeof policyChangeSchema>

/**
 * `GET /policies` (newest first, without those cancelled unpaid) and `GET /policies/:id`.
 * `POST /policies/:id/cancel` gives up an unpaid one and answers with it.
 * `POST /policies/:id/withdraw` cancels a paid one, refunds it, and answers with it.
 * `GET /policies/:id/certificate` is a paid one's PDF.
 * The product's texts are those it was sold with, in the request's language.
 */
export const policySchema = z.extend(shownCoverSchema, {
  /** Only `GET /policies?terms=false` leaves them out, with `termsVersion`. */
  terms: z.optional(z.string()),
  /** Stands in for terms that are left out. Policies with the same terms have the same one. */
  termsDigest: z.optional(z.string()),
  id: idField,
  userId: idField,
  productId: z.string(),
  category: openEnum(INSURANCE_CATEGORIES),
  insuredName: z.string(),
  plate: z.nullable(z.string()),
  startDate: dayField,
  endDate: dayField,
  priceRsd: z.number(),
  /** `failed` can be paid again. `cancelled` with a policy number means refunded. */
  status: openEnum(POLICY_STATUSES),
  policyNumber: z.nullable(z.string()),
  /** As listed when it was sold. `companiesBehind` tells when `GET /companies` has newer details. */
  insurer: z._default(z.nullable(companySchema), null),
  /** The last day on which a paid one can be withdrawn. It may have passed. */
  withdrawUntil: z._default(z.nullable(dayField), null),
  /** The latest attempt to pay; null before the first. */
  paymentId: z.nullable(idField),
  createdAt: instantField,
})
export type Policy = z.infer<typeof policySchema>

/** `GET /policies/:id/terms`. */
export const policyTermsSchema = z.object({terms: z.string(), termsDigest: z.string()})
export type PolicyTerms = z.infer<typeof policyTermsSchema>
