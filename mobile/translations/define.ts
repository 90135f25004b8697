import type {Bilingual} from '@roadside/core/language'

/** A text that depends on `{{count}}`. Serbian counts 1 and 21 as one, 2 to 4 as few. */
export interface Counted {
  sr: {one: string; few: string; other: string}
  en: {one: string; other: string}
}

/** Both languages stand side by side, so neither can lack a key. Serbian is written in Cyrillic. */
export const defineTexts = <const Texts extends Record<string, Bilingual | Counted>>(
  texts: Texts
): Texts => texts
