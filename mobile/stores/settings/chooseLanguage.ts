import type {Language} from '@roadside/core/language'

import {syncNow} from '@/stores/sync/schedule'

import {switchLanguage, useLanguageIsUnsent} from './language'

export async function chooseLanguage(language: Language): Promise<void> {
  await Promise.all([switchLanguage(language), useLanguageIsUnsent.save(true)])
  await syncNow()
}
