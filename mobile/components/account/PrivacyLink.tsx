import type {ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import {useTranslate} from '@/hooks/useTranslate'
import {serverUrl} from '@/lib/api/client'
import {openLink} from '@/lib/device/link'
import {useLanguageStore} from '@/stores/settings/language'

export function PrivacyLink(): ReactElement {
  const t = useTranslate()
  const language = useLanguageStore()
  return (
    <Button
      label={t('account.privacy')}
      icon="open-in-new"
      look="plain"
      compact
      onPress={() => void openLink(serverUrl(`/privacy?language=${language}`))}
      testID="privacy-link"
    />
  )
}
