import * as z from 'zod/mini'

import {dialable} from '../../companies'
import {phoneNumberField} from '../../contract/config'
import {cellRefusal, type FieldFormat, type Refusal} from './field'

function written(isValid: (text: string) => boolean, otherwise: Refusal): FieldFormat<string> {
  return {
    input: {kind: 'plain'},
    read(value) {
      const text = typeof value === 'string' || Number.isSafeInteger(value) ? String(value) : ''
      return isValid(text) ? text : otherwise
    },
  }
}

/** Kept with its spacing, because people read it off a printed certificate. */
export const phoneNumber = written(
  (text) => /^[\d ()+./-]{3,30}$/.test(text) && phoneNumberField.safeParse(dialable(text)).success,
  cellRefusal('contacts.notAPhone', {
    sr: 'Упишите један број телефона, на пример +381 11 123 4567.',
    en: 'Write one phone number, as in +381 11 123 4567.',
  })
)

const EMAIL = z.email().check(z.maxLength(254))

export const mailAddress = written(
  (text) => EMAIL.safeParse(text).success,
  cellRefusal('contacts.notAnEmail', {
    sr: 'Упишите једну адресу е-поште.',
    en: 'Write one e-mail address.',
  })
)

/** The length is fixed, so a leading zero that a spreadsheet dropped is noticed. */
export const officialNumber = (digits: number): FieldFormat<string> =>
  written(
    (text) => text.length === digits && /^\d+$/.test(text),
    cellRefusal('contacts.notAnOfficialNumber', {
      sr: `Овај број има тачно ${digits} цифара, рачунајући и нуле на почетку.`,
      en: `This number has exactly ${digits} digits, leading zeros included.`,
    })
  )
