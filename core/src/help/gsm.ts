// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- the library ships no types
/// <reference path="./split-sms.d.ts" />
import {validateCharacter, validateExtendedCharacter} from 'split-sms/lib/gsmvalidator.js'

import {toPlainLatin} from '../script'

// What Unicode cannot decompose: smart punctuation, and the letters of neighbouring keyboards.
const LOOK_ALIKES: [string, string][] = [
  ['‘’‚‛′´`', "'"],
  ['“”„‟″«»', '"'],
  ['‐‑‒–—―−•', '-'],
  ['×', 'x'],
  ['ыіїйı', 'i'],
  ['эєё', 'e'],
  ['ю', 'ju'],
  ['я', 'ja'],
  ['щ', 'sc'],
  ['ґ', 'g'],
  ['ѕ', 'dz'],
  ['ł', 'l'],
]

function foldCharacter(character: string): string {
  if (validateCharacter(character)) return character
  const small = character.toLowerCase()
  const lookAlike = LOOK_ALIKES.find(([originals]) => originals.includes(small))?.[1]
  if (lookAlike) return small === character ? lookAlike : lookAlike.toUpperCase()
  // ½ decomposes around a fraction slash, and must not become 12.
  const parts = [...character.normalize('NFKD').replace('⁄', '/')]
  return [...parts.map(toPlainLatin).join('')].filter(validateCharacter).join('')
}

/** One line in the GSM 03.38 alphabet. A single other letter would cut an SMS to 70 characters. */
export function toGsm(text: string): string {
  return [...toPlainLatin(text).replace(/[\s\u0085]/g, ' ')]
    .map(foldCharacter)
    .join('')
    .replace(/ +/g, ' ')
    .trim()
}

const septetsOf = (character: string): number => (validateExtendedCharacter(character) ? 2 : 1)

export function countSeptets(gsmText: string): number {
  return [...gsmText].reduce((sum, character) => sum + septetsOf(character), 0)
}

export function cutToSeptets(gsmText: string, limit: number): string {
  let used = 0
  const end = [...gsmText].findIndex((character) => (used += septetsOf(character)) > limit)
  return end === -1 ? gsmText : gsmText.slice(0, end).trimEnd()
}
