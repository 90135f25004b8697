import {birthDay, calendarDay} from '@roadside/core/content/fields/dates'
import {
  cellRefusal,
  optional,
  record,
  Refusal,
  required,
  type FieldFormat,
} from '@roadside/core/content/fields/field'
import {line} from '@roadside/core/content/fields/texts'
import {oneOf} from '@roadside/core/content/fields/words'
import {emailField} from '@roadside/core/contract/account'
import {memberNumberField} from '@roadside/core/contract/memberCards'
import {MEMBERSHIP_TIERS} from '@roadside/core/contract/membershipTiers'

import type {Layout} from '../files/layout'
import type {RegisterRow} from './tables'

const NOT_A_NUMBER = cellRefusal('register.notANumber', {
  sr: 'Број члана има до 20 цифара, слова или цртица. У програму за табеле ова колона треба да буде текст.',
  en: 'A member number has up to 20 digits, letters or hyphens. In a spreadsheet, make this column text.',
})
const NOT_AN_ADDRESS = cellRefusal('register.notAnAddress', {
  sr: 'Овде треба да стоји једна адреса е-поште, или ништа.',
  en: 'One e-mail address belongs here, or nothing.',
})

/** An export puts an apostrophe before a leading zero, so that a spreadsheet keeps it. */
const memberNumber: FieldFormat<string> = {
  read: (value) =>
    memberNumberField.safeParse(String(value).replace(/^'/, '')).data ?? NOT_A_NUMBER,
}

const name: FieldFormat<string> = {
  read(value) {
    const text = line.read(value)
    return text instanceof Refusal ? new Refusal(text.message) : text.sr
  },
}

const email: FieldFormat<string> = {
  read: (value) => emailField.safeParse(value).data ?? NOT_AN_ADDRESS,
}

export const REGISTER_LAYOUT: Layout<RegisterRow> = {
  schema: record({
    memberNumber: required(memberNumber),
    name: required(name),
    tier: required(oneOf(MEMBERSHIP_TIERS)),
    validTo: required(calendarDay),
    email: optional(email),
    birthDate: optional(birthDay),
  }),
  key: 'memberNumber',
  maxRows: 600_000,
  otherHeadings: {
    memberNumber: ['broj člana', 'članski broj'],
    name: ['ime i prezime'],
    tier: ['paket'],
    validTo: ['važi do'],
    email: ['e-pošta', 'imejl'],
    birthDate: ['date of birth', 'datum rođenja'],
  },
}
