import {
  DEFAULT_LANGUAGE,
  inLanguage,
  LANGUAGES,
  type Bilingual,
  type Language,
} from '@roadside/core/language'
import {createInstance} from 'i18next'

import {AREAS} from '@/translations'
import type {Counted} from '@/translations/define'

type Texts = {[Area in keyof typeof AREAS]: ReturnType<(typeof AREAS)[Area]>}
type English<Text> = Text extends {en: infer En}
  ? En extends {other: infer Many}
    ? Many
    : En
  : never

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: {[Area in keyof Texts]: {[Key in keyof Texts[Area]]: English<Texts[Area][Key]>}}
    }
  }
}

function formsOf(key: string, text: Bilingual | Counted, language: Language): [string, string][] {
  if (typeof text.en === 'string') return [[key, inLanguage(text as Bilingual, language)]]
  const {sr, en} = text as Counted
  return [
    [`${key}_one`, inLanguage({sr: sr.one, en: en.one}, language)],
    [`${key}_few`, inLanguage({sr: sr.few, en: en.other}, language)],
    [`${key}_other`, inLanguage({sr: sr.other, en: en.other}, language)],
  ]
}

// Latin is derived from the texts, not from finished sentences, so a name keeps its own script.
// An area is loaded and worked out when it is first read, so launch pays only for Home's.
function bundleFor(language: Language): object {
  const bundle = {}
  for (const [area, load] of Object.entries<() => Record<string, Bilingual | Counted>>(AREAS)) {
    let forms: object | undefined
    const get = (): object =>
      (forms ??= Object.fromEntries(
        Object.entries(load()).flatMap(([key, text]) => formsOf(key, text, language))
      ))
    Object.defineProperty(bundle, area, {get})
  }
  return bundle
}

export const i18n = createInstance()

void i18n.init({
  lng: DEFAULT_LANGUAGE,
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, {translation: bundleFor(language)}])
  ),
  initAsync: false,
  fallbackLng: false,
  load: 'currentOnly',
  interpolation: {escapeValue: false},
})
