import type {Language} from '@roadside/core/language'

import {useLanguageStore} from './language'

import {hasCopy, refreshResource, type Resource} from '@/lib/api/resource'
import * as RESOURCES from '@/lib/api/resources'
import {syncNow} from '@/stores/sync/schedule'

/** Server texts on the phone are fetched again now, so that they are right when next offline. */
export async function chooseLanguage(language: Language): Promise<void> {
  await useLanguageStore.save(language)
  const copied = Object.values<Resource<unknown>>(RESOURCES).filter(hasCopy)
  await Promise.all([syncNow(), ...copied.map(refreshResource)])
}
