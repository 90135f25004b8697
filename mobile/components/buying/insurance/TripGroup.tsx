import type {Period} from '@roadside/core/policyPeriod'
import type {ReactElement, ReactNode} from 'react'

import {Icon} from '@/components/ui/Icon'
import {Inline, Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'
import {CORNER, SPACE} from '@/styles/metrics'
import {usePalette} from '@/styles/theme'

/** Around the policies of people who travel on the same days. */
export function TripGroup({trip, children}: {trip: Period; children: ReactNode}): ReactElement {
  const t = useTranslate()
  const backgroundColor = usePalette().note.tint
  return (
    <Stack
      gap="sm"
      style={{padding: SPACE.sm, borderRadius: CORNER.card, backgroundColor}}
      testID="trip-group"
    >
      <Inline>
        <Icon name="airplane" size={20} ink="note" />
        <Text variant="smallStrong" ink="note" fill>
          {t('policies.trip', {period: useFormat().period(trip)})}
        </Text>
      </Inline>
      {children}
    </Stack>
  )
}
