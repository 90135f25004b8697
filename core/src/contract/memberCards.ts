import * as z from 'zod/mini'

import {refusal} from '../refusal'

/** As printed on the card, with its leading zeros and without its spaces. */
export const memberNumberField = z.string().check(
  z.overwrite((typed) => typed.replace(/\s/g, '').toUpperCase()),
  z.regex(
    /^(?=.*\d)[\dA-Z][\dA-Z/-]{0,19}$/,
    refusal('memberCards.invalidNumber', {
      sr: 'Унесите број члана онако како пише на картици, са нулама на почетку.',
      en: 'Enter the member number as it is on the card, with any zeros at its start.',
    })
  )
)

const INVALID_BIRTH_DATE = refusal('memberCards.invalidBirthDate', {
  sr: 'Унесите дан, месец и годину, на пример 5.3.1968.',
  en: 'Enter the day, month and year, as in 5.3.1968.',
})

// Eight bare digits too, since a phone's number pad may have no dot.
const DAY_FIRST = /^(?:(\d\d?)[-.,/\s]+(\d\d?)[-.,/\s]+|(\d\d)(\d\d))(\d{4})\.?$/

function asIsoDay(typed: string): string {
  const [, day, month, bareDay, bareMonth, year] = DAY_FIRST.exec(typed.trim()) ?? []
  if (!year) return typed.trim()
  return [year, month ?? bareMonth, day ?? bareDay].map((part) => part?.padStart(2, '0')).join('-')
}

/** Unlike other days, it may lie before 1970. */
export const birthDayField = z.iso
  .date(INVALID_BIRTH_DATE)
  .check(z.regex(/^(19|20)/, INVALID_BIRTH_DATE))

/** `POST /me/membership/link/mail`, which answers 204 whether or not there is such a card. */
export const cardMailSchema = z.object({memberNumber: memberNumberField})
export type CardMail = z.infer<typeof cardMailSchema>

/** `POST /me/membership/link` */
export const cardLinkSchema = z.extend(cardMailSchema, {birthDate: birthDayField})
export type CardLink = z.infer<typeof cardLinkSchema>

/** The same as a person types it, with the day first. */
export const typedCardLinkSchema = z.extend(cardMailSchema, {
  birthDate: z.pipe(z.string().check(z.overwrite(asIsoDay)), birthDayField),
})

/** The card that a mailed link would link, and the address of the account that asked. */
export const cardOfferSchema = z.object({memberNumber: z.string(), email: z.string()})
