import {formatTimeLeft, reminderTime, shownUntil} from '@roadside/core/parking'
import type {ParkingSession} from '@roadside/core/parkingRecords'
import type {ReactElement} from 'react'

import {Badge} from '@/components/ui/Badge'
import {Text} from '@/components/ui/Text'
import {useNow} from '@/hooks/useNow'
import {useTranslate} from '@/hooks/useTranslate'

function TimeLeft({endsAt, urgentFrom}: {endsAt: number; urgentFrom: number}): ReactElement {
  const now = useNow(1000)
  return (
    <Text
      role="timer"
      variant="figureLarge"
      ink={now < urgentFrom ? 'brand' : 'caution'}
      testID="parking-countdown"
    >
      {formatTimeLeft(endsAt - now)}
    </Text>
  )
}

/** The time left, redrawn alone. A day ticket has no known end, and is only named. */
export function Countdown({session}: {session: ParkingSession}): ReactElement {
  const t = useTranslate()
  const urgentFrom = reminderTime(session)
  if (urgentFrom === null) return <Badge label={t('parking.dayTicket')} tone="brand" />
  return <TimeLeft endsAt={shownUntil(session)} urgentFrom={urgentFrom} />
}
