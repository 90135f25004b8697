import * as z from 'zod/mini'

import {refusal} from '../../refusal'
import {dayField, idField, instantField, typedText} from '../fields'
import {memberNumberField} from '../memberCards'
import {MEMBERSHIP_TIERS} from '../membershipTiers'
import {PAYMENT_FAILURES, PAYMENT_STATUSES} from '../payments'
import {POLICY_STATUSES} from '../policies'
import {activitySchema} from './activity'

export const MAX_FOUND_BUYERS = 30

export const buyerSearchSchema = z.object({
  text: typedText(254).check(
    z.minLength(
      3,
      refusal('support.searchTooShort', {
        sr: 'Унесите бар три знака.',
        en: 'Type at least three characters.',
      })
    )
  ),
})

export const SEARCHED_FIELDS = [
  'order',
  'policy',
  'memberNumber',
  'email',
  'plate',
  'name',
  'insuredName',
] as const
export type SearchedField = (typeof SEARCHED_FIELDS)[number]

const accountSchema = z.object({
  name: z.string(),
  email: z.string(),
  memberNumber: z.nullable(z.string()),
  createdAt: instantField,
})

export const foundBuyerSchema = z.object({
  /** The account's. For a purchase whose account was deleted, it is the payment's. */
  id: idField,
  account: z.nullable(accountSchema),
  field: z.enum(SEARCHED_FIELDS),
  /** What that field holds. */
  value: z.string(),
})
export type FoundBuyer = z.infer<typeof foundBuyerSchema>

export const registerCardSchema = z.object({
  memberNumber: z.string(),
  name: z.string(),
  tier: z.enum(MEMBERSHIP_TIERS),
  validTo: dayField,
  birthDate: z.nullable(z.string()),
})
export type RegisterCard = z.infer<typeof registerCardSchema>

export const foundBuyersSchema = z.object({
  buyers: z.array(foundBuyerSchema),
  hasMore: z.boolean(),
  /** The register's card of that number, if no account is linked to it. */
  unlinkedCard: z.optional(registerCardSchema),
})
export type FoundBuyers = z.infer<typeof foundBuyersSchema>

export const buyerPaymentSchema = z.object({
  id: idField,
  orderId: z.string(),
  description: z.string(),
  amountRsd: z.number(),
  status: z.enum(PAYMENT_STATUSES),
  failure: z.nullable(z.enum(PAYMENT_FAILURES)),
  /** A refund is decided, and the gateway has not yet confirmed it. */
  isRefunding: z.boolean(),
  authorisationCode: z.nullable(z.string()),
  createdAt: instantField,
})
export type BuyerPayment = z.infer<typeof buyerPaymentSchema>

/** All that support sees of a buyer. Help requests and positions are left out on purpose. */
export const buyerSchema = z.object({
  id: idField,
  account: z.nullable(accountSchema),
  membership: z.nullable(
    z.object({tier: z.enum(MEMBERSHIP_TIERS), validTo: dayField, isActive: z.boolean()})
  ),
  /** The number of the register's card that the account is linked to. */
  linkedCard: z.nullable(z.string()),
  plates: z.array(z.string()),
  policies: z.array(
    z.object({
      id: idField,
      policyNumber: z.nullable(z.string()),
      cover: z.string(),
      insuredName: z.string(),
      plate: z.nullable(z.string()),
      startDate: dayField,
      endDate: dayField,
      status: z.enum(POLICY_STATUSES),
    })
  ),
  payments: z.array(buyerPaymentSchema),
  /** What staff did for this buyer, newest first, without the mere looks. */
  activity: z.array(activitySchema),
})
export type Buyer = z.infer<typeof buyerSchema>

export const refundSchema = z.object({
  reason: typedText(500).check(
    z.minLength(1, refusal('support.noReason', {sr: 'Наведите разлог.', en: 'Give the reason.'}))
  ),
})

export const cardSchema = z.object({memberNumber: memberNumberField})
