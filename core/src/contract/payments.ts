import * as z from 'zod/mini'

import {dayField, idField, instantField, openEnum} from './fields'
import {shownCoverSchema} from './insuranceProducts'
import {MEMBERSHIP_TIERS} from './membershipTiers'
import {problemSchema} from './problem'

export const PAYMENT_PURPOSES = ['membership', 'insurance'] as const
export const PAYMENT_STATUSES = ['created', 'approved', 'captured', 'failed', 'refunded'] as const
export const PAYMENT_FAILURES = ['refused', 'cancelled', 'expired'] as const
export type PaymentFailure = (typeof PAYMENT_FAILURES)[number]
export const MAX_LISTED_PAYMENTS = 50
export const MAX_FAILED_PAYMENTS_A_DAY = 100

/** The price that the buyer saw. The server only compares it with its own. */
export const seenPriceField = z.number().check(z.gte(0), z.lte(1_000_000_000))

/**
 * Whether the buyer wants a policy that overlaps a paid one of the same category. False refuses it as
 * `already-insured`. Left out, only an older try at the paid policy's own product is refused.
 */
export const secondPolicyField = z.optional(z.boolean())

/** `POST /payments` starts a payment or retries a failed one. A repeat returns the open one. */
export const paymentInputSchema = z.discriminatedUnion('purpose', [
  z.object({purpose: z.literal('insurance'), policyId: idField, secondPolicy: secondPolicyField}),
  z.object({
    purpose: z.literal('membership'),
    tier: z.enum(MEMBERSHIP_TIERS),
    priceRsd: seenPriceField,
    /** The last day that the buyer was offered. The server sells no other. */
    validTo: z.optional(dayField),
  }),
])
export type PaymentInput = z.infer<typeof paymentInputSchema>

/** The card page at `redirectUrl` ends by sending the browser to `paymentReturnPath`. */
export const checkoutSchema = z.object({paymentId: idField, redirectUrl: z.string()})
export type Checkout = z.infer<typeof checkoutSchema>

/**
 * `GET /payments/:id`, polled while `isOpen`, and `GET /payments`: the latest, newest first.
 * `POST /payments/:id/cancel` gives up one that awaits a card or has failed, and answers with it.
 */
export const paymentSchema = z.object({
  id: idField,
  userId: idField,
  /** What the receipt, the bank and the buyer's e-mail call this payment. */
  orderId: z.string(),
  purpose: openEnum(PAYMENT_PURPOSES),
  policyId: z.nullable(idField),
  tier: z.nullable(openEnum(MEMBERSHIP_TIERS)),
  amountRsd: z.number(),
  /** The gateway's own name for it; empty until the gateway has answered. */
  providerRef: z.string(),
  status: openEnum(PAYMENT_STATUSES),
  /** Why it failed. It stays on a payment whose money came too late and was refunded. */
  failure: z.nullable(openEnum(PAYMENT_FAILURES)),
  /** False while the card page is only open or abandoned. */
  cardSubmitted: z.boolean(),
  /** The buyer gave up the purchase, or a later one took its place: nothing asks to pay it. */
  givenUp: z._default(z.boolean(), false),
  /** What it bought was taken back, and the gateway has yet to confirm the refund. */
  refunding: z._default(z.boolean(), false),
  /** The card page, while open. If it is null then, repeat `POST /payments` to get it. */
  redirectUrl: z.nullable(z.string()),
  authorisationCode: z.nullable(z.string()),
  createdAt: instantField,
  /** When the card page stops taking a card. */
  expiresAt: instantField,
  capturedAt: z.nullable(instantField),
  failedAt: z.nullable(instantField),
  refundedAt: z.nullable(instantField),
})
export type Payment = z.infer<typeof paymentSchema>

/** The problems that the app answers with more than their `detail`. None has charged anything. */
export const saleProblemSchema = z.discriminatedUnion('type', [
  // 409. Show the new price, then send it: in the same call again, or by `PATCH /policies/:id`.
  z.extend(problemSchema, {type: z.literal('/problems/price-changed'), priceRsd: z.number()}),
  // 409 from `POST /payments`. Ask for a new date and send it by `PATCH /policies/:id`.
  z.extend(problemSchema, {type: z.literal('/problems/start-date-passed')}),
  // 409. The bank is deciding on a card, or has paid: show that payment.
  z.extend(problemSchema, {type: z.literal('/problems/payment-in-progress'), paymentId: idField}),
  z.extend(problemSchema, {type: z.literal('/problems/already-paid'), paymentId: idField}),
  // 409. The cover or terms differ from those accepted. Show `cover`, then send its version.
  z.extend(problemSchema, {type: z.literal('/problems/terms-changed'), cover: shownCoverSchema}),
  // 409. The membership changed since it was shown, so this year would run to `validTo`.
  z.extend(problemSchema, {type: z.literal('/problems/period-changed'), validTo: dayField}),
  // 409. That paid policy overlaps this one. Ask, then send `secondPolicy: true`.
  z.extend(problemSchema, {
    type: z.literal('/problems/already-insured'),
    policyNumber: z.string(),
    productName: z.string(),
    startDate: dayField,
    endDate: dayField,
  }),
  // 409. The product or tier has left the catalogue, or the policy was cancelled.
  z.extend(problemSchema, {type: z.literal('/problems/not-on-sale')}),
  z.extend(problemSchema, {type: z.literal('/problems/policy-cancelled')}),
  // 503. There is no gateway or no insurer, or the gateway did not answer and the same call may be repeated.
  z.extend(problemSchema, {type: z.literal('/problems/purchases-unavailable')}),
  z.extend(problemSchema, {type: z.literal('/problems/gateway-unreachable')}),
])
export type SaleProblem = z.infer<typeof saleProblemSchema>
