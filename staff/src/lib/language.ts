import {
  DEFAULT_LANGUAGE,
  inLanguage,
  LANGUAGES,
  type Bilingual,
  type Language,
} from '@roadside/core/language'
import {toLatin} from '@roadside/core/script'
import polyglotI18nProvider from 'ra-i18n-polyglot'
import english from 'ra-language-english'
import {mergeTranslations, type TranslationMessages} from 'react-admin'

import {SERBIAN} from './serbianMessages'

const STORAGE_KEY = 'staff-language'

export const LANGUAGE_NAMES = {'sr-Latn': 'Srpski', 'sr-Cyrl': 'Српски', en: 'English'}

let current = LANGUAGES.find((each) => each === localStorage[STORAGE_KEY]) ?? DEFAULT_LANGUAGE

// Neither is a hook, because react-admin mounts everything anew when the language changes.
export const language = (): Language => current
export const say = (text: Bilingual): string => inLanguage(text, current)

/** react-admin's own texts. It asks for them at the start and at each change of language. */
function switchTo(locale: string): TranslationMessages {
  current = locale as Language
  localStorage[STORAGE_KEY] = document.documentElement.lang = locale
  if (current === 'en') return english
  const serbian = current === 'sr-Latn' ? JSON.parse(toLatin(JSON.stringify(SERBIAN))) : SERBIAN
  return mergeTranslations(english, {ra: serbian})
}

export const i18nProvider = polyglotI18nProvider(switchTo, current, undefined, {allowMissing: true})
