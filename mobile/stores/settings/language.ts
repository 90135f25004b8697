import {isKnown} from '@roadside/core/contract/fields'
import {DEFAULT_LANGUAGE, LANGUAGES, type Language} from '@roadside/core/language'
import * as z from 'zod/mini'

import {hasCopy, refreshResource, type Resource} from '@/lib/api/resource'
import * as RESOURCES from '@/lib/api/resources'
import {i18n} from '@/lib/i18n'
import {storedRecord} from '@/lib/storage/records'

export const useLanguageStore = storedRecord('language', {
  owner: 'phone',
  schema: () => z.enum(LANGUAGES),
  empty: DEFAULT_LANGUAGE,
})

/** True from the driver's choice of a language until their account has heard of it. */
export const useLanguageIsUnsent = storedRecord('language-unsent', {
  owner: 'person',
  schema: () => z.boolean(),
  empty: false,
})

/** Server texts on the phone are fetched again now, so that they are right when next offline. */
export async function switchLanguage(language: Language): Promise<void> {
  await useLanguageStore.save(language)
  const copied = Object.values<Resource<unknown>>(RESOURCES).filter(hasCopy)
  for (const resource of copied) void refreshResource(resource)
}

/** A phone on which no language was ever chosen takes the account's. */
export async function followAccountLanguage(language: string): Promise<void> {
  if (useLanguageStore.isStored() || language === DEFAULT_LANGUAGE) return
  if (isKnown(LANGUAGES, language)) await switchLanguage(language)
}

/** Shows the stored language now, and each new choice until the returned function is called. */
export function followLanguage(): () => void {
  const show = (): void => void i18n.changeLanguage(useLanguageStore.getState())
  show()
  return useLanguageStore.subscribe(show)
}
