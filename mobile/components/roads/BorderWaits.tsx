import type {RoadEvent} from '@roadside/core/contract/roadEvents'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Grid} from '@/components/ui/Grid'
import {Icon, type IconName} from '@/components/ui/Icon'
import {Inline, Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useRoadWords} from '@/hooks/roads/useRoadWords'

export function BorderWaits({event}: {event: RoadEvent}): ReactElement {
  const {t} = useTranslation()
  const words = useRoadWords()
  const wait = (icon: IconName, label: string, minutes: number | null): ReactElement => (
    <Inline>
      <Icon name={icon} />
      <Stack gap="none" fill>
        <Text variant="caption" ink="soft">
          {label}
        </Text>
        <Text
          variant={minutes ? 'figure' : 'smallStrong'}
          ink={minutes === null ? 'faint' : minutes === 0 ? 'good' : 'strong'}
        >
          {words.wait(minutes)}
        </Text>
      </Stack>
    </Inline>
  )
  return (
    <Grid cellWidth={122}>
      {wait('car-outline', t('roads.cars'), event.waitCarMin)}
      {wait('truck-outline', t('roads.trucks'), event.waitTruckMin)}
    </Grid>
  )
}
