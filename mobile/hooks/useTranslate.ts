import type {TFunction} from 'i18next'
import {createContext, useContext} from 'react'

import {i18n} from '@/lib/i18n'

/** Provided once: `useTranslation` in every component would add a dozen hooks and a listener to each. */
export const TranslateContext = createContext<TFunction>(i18n.t)

/** i18next's `t`, which is a new function in each language. */
export const useTranslate = (): TFunction => useContext(TranslateContext)
