import {refusal} from './refusal'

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
}

/** Composed accents, single spaces, and none of the invisible marks that pasting brings along. */
export function normaliseName(typed: string): string {
  return typed
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e]/g, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim()
}

/** Why a normalised name cannot go on a policy, or null. Any script will do. */
export function insuredNameRefusal(name: string): string | null {
  if (/[^\p{L}\p{M}\u200c\u200d .,·・'’‘`´\u2010-\u2014-]/u.test(name)) return REFUSALS.characters
  return /\p{L}/u.test(name) ? null : REFUSALS.empty
}
