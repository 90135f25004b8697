import type {IncomingHttpHeaders} from 'node:http'

import {DEFAULT_LANGUAGE, LANGUAGES, type Language} from '@roadside/core/language'

function languageOfTag(tag: string): Language | undefined {
  if (/^sr-cyrl\b/i.test(tag)) return 'sr-Cyrl'
  if (/^sr\b/i.test(tag)) return 'sr-Latn'
  return /^en\b/i.test(tag) ? 'en' : undefined
}

/** The best of our languages by `Accept-Language`. */
export function languageOf(request: {headers: IncomingHttpHeaders}): Language {
  const header = request.headers['accept-language'] ?? DEFAULT_LANGUAGE
  const exact = LANGUAGES.find((language) => language === header)
  if (exact) return exact
  let best = {language: DEFAULT_LANGUAGE, weight: 0}
  for (const range of header.split(',')) {
    const [tag = '', weight = 1] = range.split(/;\s*q=/)
    const language = languageOfTag(tag.trim())
    if (language && Number(weight) > best.weight) best = {language, weight: Number(weight)}
  }
  return best.language
}
