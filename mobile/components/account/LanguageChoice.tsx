import {LANGUAGES, type Language} from '@roadside/core/language'
import type {ReactElement} from 'react'

import {Chip} from '@/components/ui/Chip'
import {Grid} from '@/components/ui/Grid'
import {Section} from '@/components/ui/Section'
import {useTranslate} from '@/hooks/useTranslate'
import {chooseLanguage} from '@/stores/settings/chooseLanguage'
import {useLanguageStore} from '@/stores/settings/language'

// Each language is named in itself, so it can be found whichever one is showing.
const NAMES: Record<Language, string> = {'sr-Latn': 'Srpski', 'sr-Cyrl': 'Српски', en: 'English'}

export function LanguageChoice(): ReactElement {
  const t = useTranslate()
  const chosen = useLanguageStore()
  return (
    <Section title={t('account.language')}>
      <Grid role="radiogroup" aria-label={t('account.language')} cellWidth={88}>
        {LANGUAGES.map((language) => (
          <Chip
            key={language}
            label={NAMES[language]}
            chosen={language === chosen}
            onPress={() => void chooseLanguage(language)}
            testID={`language-${language}`}
          />
        ))}
      </Grid>
    </Section>
  )
}
