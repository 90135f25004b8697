import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Text} from '@/components/ui/Text'
import {useConfig} from '@/stores/settings/config'

/** Nothing else in the demo costs money, but its zones carry the operators' real numbers. */
export function RealSmsWarning(): ReactElement | null {
  const {t} = useTranslation()
  if (!useConfig().demo) return null
  return (
    <Text variant="captionStrong" ink="caution" testID="parking-real-sms">
      {t('parking.realSms')}
    </Text>
  )
}
