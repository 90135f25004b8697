import {explainRefusal} from '@roadside/core/refusal'

import {useLanguageStore} from '@/stores/settings/language'

/** Turns a refusal from a core schema into the driver's language; other text passes through. */
export function useRefusalText(): (message: string) => string {
  const language = useLanguageStore()
  return (message) => explainRefusal(message, language) ?? message
}
