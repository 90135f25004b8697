import {unsendableIn} from '@roadside/core/help/gsm'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Text} from '@/components/ui/Text'

const MOST_NAMED = 8

/** Names, beside a field, the characters that its SMS will lack. */
export function Unsendable({text}: {text: string}): ReactElement | null {
  const {t} = useTranslation()
  const characters = unsendableIn(text).slice(0, MOST_NAMED).join(' ')
  if (!characters) return null
  return (
    <Text role="alert" variant="small" ink="caution" testID="help-unsendable">
      {t('help.unsendable', {characters})}
    </Text>
  )
}
