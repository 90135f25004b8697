// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- the library ships no types
/// <reference path="./split-sms.d.ts" />
import {validateCharacter, validateExtendedCharacter} from 'split-sms/lib/gsmvalidator.js'

import {toPlainLatin} from '../script'
import ascii from './ascii.json'

const RANGES = ascii.map(({first, spellings}) => ({first, spellings: spellings.split('\t')}))

/** Accents and joiners, which only shape their neighbours. */
const UNSEEN = /[\u0300-\u036f]|[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]|[\ufe00-\ufe0f]/
// GSM has ten Greek capitals, which would leave a word in two alphabets.
const GREEK = /[\u0391-\u03a9]/

function spellLetter(character: string): string | null {
  if (validateCharacter(character) && !GREEK.test(character)) return character
  if (UNSEEN.test(character)) return ''
  const code = character.codePointAt(0) ?? 0
  const spelling = RANGES.map(({first, spellings}) => spellings[code - first]).find(Boolean)
  return spelling?.replace(/`/g, "'") ?? null
}

/** The character in the GSM alphabet, or null if it has no spelling there. */
function spell(character: string): string | null {
  if (character === '`') return "'"
  const whole = spellLetter(character)
  if (whole !== null) return whole
  const parts = [...character.normalize('NFKD')].map(spellLetter)
  return parts.includes(null) ? null : parts.join('')
}

/** Serbian goes first, by its own rules. Keyboards offer Ð for Đ, and º or ˚ for degrees. */
const charactersOf = (text: string): string[] => [
  ...toPlainLatin(text.replace(/Ð/g, 'Đ').replace(/ð/g, 'đ'))
    .replace(/[º˚]/g, '°')
    .replace(/[\s\u0085]/g, ' '),
]

/** One line in the GSM 03.38 alphabet. A single other letter would cut an SMS to 70 characters. */
export function toGsm(text: string): string {
  // The marks go round whatever was changed, so that 1½ does not become 11/2.
  const marked = charactersOf(text).map((character) => {
    const spelling = spell(character) ?? ' '
    return spelling === character ? character : `\0${spelling}\0`
  })
  return marked
    .join('')
    .replace(/(\d)\0+(?=\d)/g, '$1 ')
    .replace(/\0/g, '')
    .replace(/ +/g, ' ')
    .trim()
}

/** The characters that `toGsm` has to leave out, each once. */
export function unsendableIn(text: string): string[] {
  return [...new Set(charactersOf(text).filter((character) => spell(character) === null))]
}

const septetsOf = (character: string): number => (validateExtendedCharacter(character) ? 2 : 1)

export function countSeptets(gsmText: string): number {
  return [...gsmText].reduce((sum, character) => sum + septetsOf(character), 0)
}

/** A number goes whole or not at all: "km 12" for "km 124" is another place. */
export function cutToSeptets(gsmText: string, limit: number): string {
  let used = 0
  const end = [...gsmText].findIndex((character) => (used += septetsOf(character)) > limit)
  if (end === -1) return gsmText
  const start = gsmText.slice(0, end)
  const splitsNumber = /^[.,]?\d/.test(gsmText.slice(end))
  return (splitsNumber ? start.replace(/\d[\d.,]{0,15}$/, '') : start).trimEnd()
}
