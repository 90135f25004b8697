import {toLatin} from './script'

export const LANGUAGES = ['sr-Latn', 'sr-Cyrl', 'en'] as const
export type Language = (typeof LANGUAGES)[number]
export const DEFAULT_LANGUAGE: Language = 'sr-Latn'

/** Serbian is written once, in Cyrillic: Latin follows from it, and the reverse is ambiguous. */
export interface Bilingual {
  sr: string
  en: string
}

export function inLanguage(text: Bilingual, language: Language): string {
  if (language === 'en') return text.en
  return language === 'sr-Latn' ? toLatin(text.sr) : text.sr
}
