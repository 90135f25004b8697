import {explainFault} from '@roadside/core/fault'

import {useLanguageStore} from '@/stores/settings/language'

/** Turns a fault from a core schema into the driver's language; other text passes through. */
export function useFaultText(): (message: string) => string {
  const language = useLanguageStore()
  return (message) => explainFault(message, language) ?? message
}
