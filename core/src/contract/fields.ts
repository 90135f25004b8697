import * as z from 'zod/mini'

import {refusal} from '../refusal'
import {normaliseAnyPlate, plateRefusal} from '../plate'

// PostgreSQL stores neither NUL nor half a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/gu
const UNSTORABLE_TEXT = refusal('fields.unstorableText', {
  sr: 'Текст садржи знак који не може да се сачува.',
  en: 'The text holds a character that cannot be stored.',
})

/** For text that must be kept, not refused: a field's length limit can cut an emoji in half. */
export const storableText = (text: string): string => text.replace(UNSTORABLE, '').trim()

/** What a person types: trimmed, bounded and safe to store. */
export function typedText(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(
    z.trim(),
    z.maxLength(
      maxLength,
      refusal('fields.textTooLong', {
        sr: `Највећи број знакова је ${maxLength}.`,
        en: `At most ${maxLength} characters.`,
      })
    ),
    z.refine((text) => text.search(UNSTORABLE) === -1, UNSTORABLE_TEXT)
  )
}

/** One of the known words, or one that a later server has added. */
export type Open<Known extends string> = Known | (string & {})

/** For an answer that a phone must still read years from now. */
export function openEnum<const Known extends string>(
  known: readonly Known[]
): z.ZodMiniType<Open<Known>> {
  return z.union([z.enum(known), z.string()])
}

export function isKnown<Known extends string>(
  known: readonly Known[],
  word: string
): word is Known {
  return known.some((each) => each === word)
}

export const idField = z.uuid()
export const latField = z.number().check(z.gte(-90), z.lte(90))
export const lonField = z.number().check(z.gte(-180), z.lte(180))

const INVALID_DATE = refusal('fields.invalidDate', {
  sr: 'Датум није исправан.',
  en: 'That is not a valid date.',
})
// The bounds keep out years that ISO allows and PostgreSQL does not.
const inOurEra = z.refine<string>(
  (date) => Date.parse(date) >= 0 && Date.parse(date) < Date.UTC(2200, 0),
  INVALID_DATE
)

export const dayField = z.iso.date(INVALID_DATE).check(inOurEra)
export const instantField = z.iso.datetime({offset: true, error: INVALID_DATE}).check(inOurEra)

/** A plate in any spelling. Reading and checking it are the caller's. */
export const plateText = z.string().check(z.maxLength(40))

/** The plate of a vehicle that was already accepted, Serbian or not. */
export const plateField = plateText.check(
  z.overwrite(normaliseAnyPlate),
  z.superRefine((plate, context) => {
    const message = plateRefusal(plate, true)
    if (message) context.addIssue({code: 'custom', message})
  })
)
