import * as z from 'zod/mini'

import {phoneNumberField} from '../../contract/config'
import {searchKey} from '../../script'
import {cellRefusal, type Refusal, type FieldFormat} from './field'

/** The form in which "Traffic stop", "traffic_stop" and "trafficStop" are equal. */
export const wordKey = (word: string): string => searchKey(word).replace(/[\s_.()-]/g, '')

export function oneOf<Word extends string>(words: readonly Word[]): FieldFormat<Word> {
  const byKey = new Map(words.map((word) => [wordKey(word), word]))
  const list = words.join(', ')
  const unknown = cellRefusal('words.unknown', {
    sr: `Дозвољене вредности су: ${list}.`,
    en: `The allowed values are: ${list}.`,
  })
  return {
    input: {kind: 'choice', choices: words},
    read: (value) => (typeof value === 'string' && byKey.get(wordKey(value))) || unknown,
  }
}

const YES = ['true', 'yes', 'y', '1', 'da', 'tacno']
const NO = ['false', 'no', 'n', '0', 'ne', 'netacno']
const NOT_YES_OR_NO = cellRefusal('words.notYesOrNo', {
  sr: 'Упишите „да“ или „не“.',
  en: 'Write "yes" or "no".',
})

export const yesOrNo: FieldFormat<boolean> = {
  input: {kind: 'yesOrNo'},
  read(value) {
    const word = typeof value === 'object' ? '' : searchKey(String(value))
    return YES.includes(word) || (NO.includes(word) ? false : NOT_YES_OR_NO)
  },
}

function code(
  isValid: (text: string) => boolean,
  otherwise: Refusal,
  kind: 'plain' | 'link' = 'plain'
): FieldFormat<string> {
  return {
    input: {kind},
    read(value) {
      const text = typeof value === 'string' || Number.isSafeInteger(value) ? String(value) : ''
      return isValid(text) ? text.normalize('NFC') : otherwise
    },
  }
}

export const identifier = code(
  (text) => /^[\p{L}\p{N}][\p{L}\p{M}\p{N}._:-]{0,63}$/u.test(text),
  cellRefusal('words.notAnId', {
    sr: 'Ознака има до 64 слова, цифре, цртице или тачке, без размака, на пример horgos-izlaz.',
    en: 'An id has up to 64 letters, digits, hyphens or dots and no spaces, as in horgos-izlaz.',
  })
)

export const shortNumber = code(
  (text) => phoneNumberField.safeParse(text).success,
  cellRefusal('words.notDigits', {
    sr: 'Број садржи само цифре, на пример 9111.',
    en: 'The number holds only digits, as in 9111.',
  })
)

const ANY_URL = z.url()
// A browser reads a backslash as a slash, which would turn the path "/\host" into another host.
const isAddress = (text: string): boolean => /^[^\s\\\p{C}]{1,2000}$/u.test(text)
const isHttps = (text: string): boolean =>
  isAddress(text) && text.startsWith('https://') && ANY_URL.safeParse(text).success

export const httpsLink = code(
  isHttps,
  cellRefusal('words.notHttps', {
    sr: 'Адреса мора да почиње са https:// и не сме да садржи размаке.',
    en: 'The address must start with https:// and hold no spaces.',
  }),
  'link'
)

/** Phones refuse plain http, so such a camera would only ever show as offline. */
export const mediaAddress = code(
  (text) => isHttps(text) || (isAddress(text) && /^\/[^/]/.test(text)),
  cellRefusal('words.notHttpsOrPath', {
    sr: 'Адреса мора да почиње са https://, или са / ако је на овом серверу, и не сме да садржи размаке.',
    en: 'The address must start with https://, or with / for a path on this server, and hold no spaces.',
  }),
  'link'
)
