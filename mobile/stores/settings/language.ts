import {DEFAULT_LANGUAGE, LANGUAGES} from '@roadside/core/language'
import * as z from 'zod/mini'

import {i18n} from '@/lib/i18n'
import {storedRecord} from '@/lib/storage/records'

export const useLanguageStore = storedRecord('language', {
  owner: 'phone',
  schema: z.enum(LANGUAGES),
  empty: DEFAULT_LANGUAGE,
})

/** Shows the stored language now, and each new choice until the returned function is called. */
export function followLanguage(): () => void {
  const show = (): void => void i18n.changeLanguage(useLanguageStore.getState())
  show()
  return useLanguageStore.subscribe(show)
}
