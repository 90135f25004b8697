import * as z from 'zod/mini'

/** Digits with an optional plus, so that it is safe in a `tel:` or `sms:` link. */
export const phoneNumberField = z.string().check(z.regex(/^\+?\d{3,15}$/))

export const centerSchema = z.object({
  smsNumber: phoneNumberField,
  phoneNumber: phoneNumberField,
  /** What to dial from abroad, where that is not `phoneNumber` with Serbia's code. */
  internationalPhoneNumber: z.optional(phoneNumberField),
})
export type Center = z.infer<typeof centerSchema>

/** Ofcom reserves 07700 900000 to 900999 for fiction; Serbia has no such range. */
export const DEMO_CENTER: Center = {smsNumber: '+447700900123', phoneNumber: '+447700900456'}

export function isFictionalNumber(number: string): boolean {
  return /^(\+44|0044|44|0)7700900\d{3}$/.test(number)
}

export const configSchema = z.object({
  center: centerSchema,
  /** The numbers reach no one, the content is sample content and no card is charged. */
  demo: z.boolean(),
  /** False when the server has no card gateway. */
  purchasesAvailable: z.boolean(),
  signInProvider: z.nullable(
    z.object({name: z.string(), issuer: z.string(), clientId: z.string()})
  ),
})
export type Config = z.infer<typeof configSchema>

/** `GET /time`, for a phone whose own date may be wrong. */
export const timeSchema = z.object({now: z.iso.datetime()})
