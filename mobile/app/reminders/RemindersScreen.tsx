import type {ReactElement} from 'react'

import {MailChoice, StopMail} from '@/components/reminders/MailChoice'
import {ReminderObstacle} from '@/components/reminders/ReminderObstacle'
import {Notice} from '@/components/ui/Notice'
import {Screen} from '@/components/ui/Screen'
import {Section} from '@/components/ui/Section'
import {Text} from '@/components/ui/Text'
import {useTranslate} from '@/hooks/useTranslate'
import {useLinkToken} from '@/lib/device/linkToken'
import {useUser} from '@/stores/account/session'
import {useReminders} from '@/stores/reminders/reminders'

export function RemindersScreen(): ReactElement {
  const t = useTranslate()
  const token = useLinkToken()
  const user = useUser()
  const access = useReminders((reminders) => reminders.access)
  const mail = token ? (
    <StopMail key={token} token={token} />
  ) : (
    user && <MailChoice email={user.email} />
  )
  return (
    <Screen>
      <Text ink="soft">{t('reminders.about')}</Text>
      {mail && <Section title={t('reminders.byMail')}>{mail}</Section>}
      <Section title={t('reminders.onPhone')}>
        {access === 'exact' && <Notice tone="good" icon="check" text={t('reminders.exact')} />}
        {access === 'unsupported' && <Notice text={t('reminders.unsupported')} />}
        <ReminderObstacle topic="renewals" />
      </Section>
    </Screen>
  )
}
