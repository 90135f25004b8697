import {unsendableIn} from '@roadside/core/help/gsm'
import type {ReactElement} from 'react'

import {Text} from '@/components/ui/Text'
import {useTranslate} from '@/hooks/useTranslate'

const MOST_NAMED = 8

/** Names, beside a field, the characters that its SMS will lack. */
export function Unsendable({text}: {text: string}): ReactElement | null {
  const t = useTranslate()
  const characters = unsendableIn(text).slice(0, MOST_NAMED).join(' ')
  if (!characters) return null
  return (
    <Text role="alert" variant="small" ink="caution" testID="help-unsendable">
      {t('help.unsendable', {characters})}
    </Text>
  )
}
