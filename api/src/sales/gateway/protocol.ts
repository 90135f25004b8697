import {LANGUAGES} from '@roadside/core/language'
import * as z from 'zod/mini'

export const CURRENCY = 'RSD'
/** Under `/api`. */
export const CALLBACK_PATH = '/gateway/callback'

const ORDER_STATES = [
  'open',
  'processing',
  'approved',
  'captured',
  'refused',
  'cancelled',
  'expired',
  'refunded',
] as const
export type OrderState = (typeof ORDER_STATES)[number]

/** Each may be repeated, and changes nothing in an order that is not in a state to take it. */
export const ORDER_COMMANDS = ['capture', 'cancel', 'refund'] as const
export type OrderCommand = (typeof ORDER_COMMANDS)[number]

const codeField = z.string().check(z.regex(/^[!-~]{1,100}$/))

/** A web address, or a path for the demo's gateway, which shares our origin. */
const addressField = z.string().check(z.regex(/^(https?:\/\/|\/\w)[!-~]{1,2000}$/))

export const newOrderSchema = z.object({
  orderId: codeField,
  /** In para. */
  amount: z.int().check(z.positive()),
  currency: z.literal(CURRENCY),
  description: z.string(),
  language: z.enum(LANGUAGES),
  returnUrl: addressField,
  expiresAt: z.iso.datetime(),
})
export type NewOrder = z.infer<typeof newOrderSchema>

/** Every answer of the gateway, and the body of every callback. */
export const orderReportSchema = z.object({
  orderId: codeField,
  reference: codeField,
  state: z.enum(ORDER_STATES),
  amount: z.int(),
  currency: codeField,
  authorisationCode: z.nullable(codeField),
  pageUrl: addressField,
})
export type OrderReport = z.infer<typeof orderReportSchema>

/** All that the server asks of a card gateway. Joining an acquirer means implementing this. */
export interface Gateway {
  /** Repeating an order id returns the existing order. */
  create(order: NewOrder): Promise<OrderReport>
  /** Null for an order that the gateway never heard of. */
  status(orderId: string): Promise<OrderReport | null>
  send(command: OrderCommand, orderId: string): Promise<OrderReport | null>
  /** When the gateway signed this callback, or null if it did not. */
  signedAt(body: string, signature: string | undefined): number | null
}

/** The call may or may not have taken effect. */
export class GatewayError extends Error {}
