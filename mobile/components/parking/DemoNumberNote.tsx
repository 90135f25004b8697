import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Text} from '@/components/ui/Text'
import {useConfig} from '@/stores/settings/config'

/** No one may leave a car believing that the demo has paid for it. */
export function DemoNumberNote(): ReactElement | null {
  const {t} = useTranslation()
  if (!useConfig().demo) return null
  return (
    <Text variant="captionStrong" ink="caution" testID="parking-demo-number">
      {t('parking.demoNumber')}
    </Text>
  )
}
