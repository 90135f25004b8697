import type {InsuranceCategory} from './contract/insuranceProducts'
import {refusal} from './refusal'
import {searchKey} from './script'

export const INSURED_NAME_MAX_LENGTH = 100

const REFUSALS = {
  empty: refusal('insuredName.empty', {
    sr: 'Унесите име и презиме осигураника.',
    en: 'Enter the insured person’s name.',
  }),
  characters: refusal('insuredName.characters', {
    sr: 'Име може да садржи слова, размаке, тачке, зарезе, апострофе и цртице.',
    en: 'A name holds letters, spaces, full stops, commas, apostrophes and hyphens.',
  }),
  companyCharacters: refusal('insuredName.companyCharacters', {
    sr: 'Име или назив фирме може да садржи слова, цифре и уобичајене знаке интерпункције.',
    en: 'A person’s or a company’s name holds letters, digits and common punctuation.',
  }),
  severalPeople: refusal('insuredName.severalPeople', {
    sr: 'Ова полиса покрива једну особу. Упишите једно име, без зареза; остале осигурајте после плаћања.',
    en: 'This policy covers one person. Enter one name, with no commas; insure the others after paying.',
  }),
}

/** Composed accents, single spaces, and none of the invisible marks that pasting brings along. */
export function normaliseName(typed: string): string {
  return typed
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e]/g, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim()
}

const NOT_IN_ANY_NAME = /[^\p{L}\p{M}\d\u200c\u200d .,;·・'’‘`´\u2010-\u2014&+/()"„“”-]/u
const NOT_IN_A_PERSONS_NAME = /[\d;&+/()"„“”]/

/** Why a normalised name cannot go on any policy, or null. Any script will do. */
export function insuredNameRefusal(name: string): string | null {
  if (NOT_IN_ANY_NAME.test(name)) return REFUSALS.companyCharacters
  return /\p{L}/u.test(name) ? null : REFUSALS.empty
}

export const coversOnePerson = (category: string): boolean =>
  category === 'travel' || category === 'personal'

const TITLE_AFTER_COMMA = /, ?(jr|sr|ml|st|dr|mr|prof|ii|iii|iv|phd|md)\.?$/
const BETWEEN_NAMES = /[,;&+/]| (i|and) /
/** Two Serbian surnames with a first name before each: `ana ilic marko ilic`. */
const TWO_FULL_NAMES = /\S+ \S+ic (?!\S+ic( |$))\S+ \S+ic( |$)/
const MAX_WORDS = 7

function listsSeveralPeople(name: string): boolean {
  const words = name.split(' ').map(searchKey)
  const plain = words.join(' ').replace(TITLE_AFTER_COMMA, '')
  return BETWEEN_NAMES.test(plain) || TWO_FULL_NAMES.test(plain) || words.length > MAX_WORDS
}

/** Why that name cannot go on this kind of policy, or null. Only a vehicle can be a company's. */
export function holderRefusal(category: InsuranceCategory, name: string): string | null {
  if (category === 'vehicle') return null
  if (coversOnePerson(category) && listsSeveralPeople(name)) return REFUSALS.severalPeople
  return NOT_IN_A_PERSONS_NAME.test(name) ? REFUSALS.characters : null
}
