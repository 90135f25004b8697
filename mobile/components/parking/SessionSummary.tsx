import type {ParkingSession} from '@roadside/core/parkingRecords'
import type {ReactElement} from 'react'

import {Inline, Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useListedZone} from '@/hooks/parking/useZone'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'
import {zoneTitle} from '@/stores/parking/zones'
import {useTextScale} from '@/styles/typography'

import {Countdown} from './Countdown'

/** Zone, plate, end and countdown: the inside of a session's card, on Home and on Parking. */
export function SessionSummary({session}: {session: ParkingSession}): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  const {plate, startedAt, endsAt, endSetAt} = session
  const zone = useListedZone(session.zone)
  const period = endsAt
    ? t(endSetAt ? 'parking.until' : 'parking.untilAbout', {time: format.moment(endsAt)})
    : t('parking.since', {time: format.moment(startedAt)})
  return (
    <Inline wrap spread gap="xs">
      <Stack gap="none" style={{flexGrow: 1, flexShrink: 1, flexBasis: 150 * useTextScale()}}>
        <Text variant="smallStrong">{zoneTitle(zone)}</Text>
        <Text variant="small" ink="soft">
          {`${plate} · ${period}`}
        </Text>
      </Stack>
      <Countdown session={session} />
    </Inline>
  )
}
