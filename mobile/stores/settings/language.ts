import {DEFAULT_LANGUAGE, LANGUAGES} from '@roadside/core/language'
import * as z from 'zod/mini'

import {i18n} from '@/lib/i18n'
import {storedRecord} from '@/lib/storage/records'

export const useLanguageStore = storedRecord('language', z.enum(LANGUAGES), DEFAULT_LANGUAGE)

useLanguageStore.subscribe((language) => void i18n.changeLanguage(language))
