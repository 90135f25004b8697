import type {ReactElement} from 'react'

import {Notice} from '@/components/ui/Notice'
import {useTranslate} from '@/hooks/useTranslate'
import type {ReminderTopic} from '@/lib/device/types'
import {allowReminders, useReminders} from '@/stores/reminders/reminders'

/** What keeps a reminder from coming on time, where the driver can lift it. */
export function ReminderObstacle({topic}: {topic: ReminderTopic}): ReactElement | null {
  const t = useTranslate()
  const access = useReminders((reminders) => reminders.access)
  if (access === null || access === 'exact' || access === 'unsupported') return null
  const action = {
    label: t(access === 'unasked' ? 'reminders.allow' : 'reminders.openSettings'),
    onPress: () => void allowReminders(topic),
    testID: 'reminders-allow',
  }
  return (
    <Notice tone="caution" icon="bell-outline" text={t(`reminders.${access}`)} action={action} />
  )
}
