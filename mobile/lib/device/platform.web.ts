import {enableScreens} from 'react-native-screens'

import {i18n} from '@/lib/i18n'

import {dropStrayClicks} from './doubleClick.web'

/** What a browser needs. The query client follows its focus and connection by itself. */
export function connectPlatform(onSavedElsewhere: () => void): void {
  // Takes hidden tabs out of the page, and so out of the keyboard's and screen reader's way.
  enableScreens()
  dropStrayClicks()

  const showLanguage = (): void => {
    document.documentElement.lang = i18n.language
  }
  showLanguage()
  i18n.on('languageChanged', showLanguage)

  // Without this, a save here would overwrite what another tab has saved since.
  window.addEventListener('storage', ({key}) => {
    if (key?.startsWith('record/')) onSavedElsewhere()
  })
  // Back can restore a page as it was left, and it has heard nothing meanwhile.
  window.addEventListener('pageshow', ({persisted}) => {
    if (persisted) onSavedElsewhere()
  })
}
