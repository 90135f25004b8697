import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Button} from '@/components/ui/Button'
import {serverUrl} from '@/lib/api/client'
import {openLink} from '@/lib/device/link'

export function PrivacyLink(): ReactElement {
  const {t, i18n} = useTranslation()
  return (
    <Button
      label={t('account.privacy')}
      icon="open-in-new"
      look="plain"
      compact
      onPress={() => void openLink(serverUrl(`/privacy?language=${i18n.language}`))}
      testID="privacy-link"
    />
  )
}
