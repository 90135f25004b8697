import {inLanguage, type Bilingual, type Language} from './language'

const declared = new Map<string, Bilingual>()

/**
 * Declares a rule's reason for not accepting input, beside that rule. Answers the one string that
 * a zod issue can carry, which goes through `explainRefusal` before anyone reads it. The key tells
 * rules apart; the English after it tells apart one rule's limits, such as two maximum lengths.
 */
export function refusal(key: string, text: Bilingual): string {
  const message = `[${key}] ${text.en}`
  declared.set(message, text)
  return message
}

/** The refusal's sentence in that language, or undefined for any other message. */
export function explainRefusal(message: string, language: Language): string | undefined {
  const text = declared.get(message)
  return text && inLanguage(text, language)
}
