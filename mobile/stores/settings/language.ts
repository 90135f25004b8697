import {DEFAULT_LANGUAGE, LANGUAGES} from '@roadside/core/language'
import * as z from 'zod/mini'

import {storedRecord} from '@/lib/storage/records'

export const useLanguageStore = storedRecord('language', z.enum(LANGUAGES), DEFAULT_LANGUAGE)
