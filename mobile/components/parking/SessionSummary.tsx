import type {ParkingSession} from '@roadside/core/parking'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Inline, Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useFormat} from '@/hooks/useFormat'
import {zoneTitle} from '@/stores/parking/sessions'

import {Countdown} from './Countdown'

/** Zone, plate, end and countdown: the inside of a session's card, on Home and on Parking. */
export function SessionSummary({session}: {session: ParkingSession}): ReactElement {
  const {t} = useTranslation()
  const format = useFormat()
  const {zone, plate, startedAt, endsAt} = session
  const period = endsAt
    ? t('parking.until', {time: format.moment(endsAt)})
    : t('parking.since', {time: format.moment(startedAt)})
  return (
    <Inline wrap spread>
      <Stack gap="none" style={{flexGrow: 1, flexShrink: 1, flexBasis: 150}}>
        <Text variant="strong">{zoneTitle(zone)}</Text>
        <Text variant="figureSmall" ink="soft">
          {`${plate} · ${period}`}
        </Text>
      </Stack>
      <Countdown session={session} />
    </Inline>
  )
}
