import {MINUTE_MS} from '@roadside/core/calendar'
import {reminderTime} from '@roadside/core/parking'
import type {ParkingSession} from '@roadside/core/parkingRecords'
import type {ReactElement} from 'react'

import {ReminderObstacle} from '@/components/reminders/ReminderObstacle'
import {Fact} from '@/components/ui/Fact'
import {useFormat} from '@/hooks/useFormat'
import {useNow} from '@/hooks/useNow'
import {useTranslate} from '@/hooks/useTranslate'
import {useReminders} from '@/stores/reminders/reminders'
import {reminderId} from '@/stores/reminders/wanted'

/** Names a minute only when the system will keep it. */
export function SessionReminder({session}: {session: ParkingSession}): ReactElement | null {
  const t = useTranslate()
  const format = useFormat()
  const {access, pending} = useReminders()
  const now = useNow(MINUTE_MS)
  const at = reminderTime(session)
  if (at === null || at <= now) return null
  const isSet = pending.includes(reminderId('parking', session.id, at))
  const promises = {exact: format.moment(at), inexact: t('parking.mayBeLate')}
  const isPromised = isSet && (access === 'exact' || access === 'inexact')
  return (
    <>
      <Fact
        label={t('parking.reminder')}
        value={isPromised ? promises[access] : t('parking.noReminder')}
        testID="parking-reminder"
      />
      <ReminderObstacle topic="parking" />
    </>
  )
}
