import type {ReactElement} from 'react'

import {Text} from '@/components/ui/Text'
import {useTranslate} from '@/hooks/useTranslate'
import {useConfig} from '@/stores/settings/config'

/** No one may leave a car believing that the demo has paid for it. */
export function DemoNumberNote(): ReactElement | null {
  const t = useTranslate()
  if (!useConfig().demo) return null
  return (
    <Text variant="captionStrong" ink="caution" testID="parking-demo-number">
      {t('parking.demoNumber')}
    </Text>
  )
}
