import {inLanguage, type Bilingual, type Language} from './language'

const faults = new Map<string, Bilingual>()

/**
 * Declares why an input is refused, beside the rule that refuses it. A zod issue carries one
 * string, so the English sentence travels and `explainFault` finds the Serbian by it.
 */
export function fault(text: Bilingual): string {
  faults.set(text.en, text)
  return text.en
}

/** The declared sentence in that language, or undefined for a message that is not a fault's. */
export function explainFault(message: string, language: Language): string | undefined {
  const text = faults.get(message)
  return text && inLanguage(text, language)
}
