import {reminderChoiceSchema} from '@roadside/core/contract/reminders'
import type {ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import {Checkbox} from '@/components/ui/Checkbox'
import {FailureNotice} from '@/components/ui/FailureNotice'
import {Loaded} from '@/components/ui/Loaded'
import {Notice} from '@/components/ui/Notice'
import {useResource} from '@/hooks/useResource'
import {useSingleMutation} from '@/hooks/useSingleMutation'
import {useTranslate} from '@/hooks/useTranslate'
import {command} from '@/lib/api/client'
import {refreshResource} from '@/lib/api/resource'

const MY_CHOICE = {path: '/me/reminders', schema: () => reminderChoiceSchema, personal: true}

export function MailChoice({email}: {email: string}): ReactElement {
  const t = useTranslate()
  const choice = useResource(MY_CHOICE)
  const change = useSingleMutation({
    async mutationFn(byMail: boolean) {
      await command(MY_CHOICE.path, {method: 'PUT', body: {byMail}})
      await refreshResource(MY_CHOICE)
    },
  })
  return (
    <>
      <Loaded resource={choice}>
        {({byMail}) => (
          <Checkbox
            label={t('reminders.mailTo', {email})}
            checked={change.isPending ? change.variables : byMail}
            onChange={(isWanted) => change.mutate(isWanted)}
            testID="reminders-mail"
          />
        )}
      </Loaded>
      <FailureNotice failure={change.error} />
    </>
  )
}

/** For the mail's link. It takes a tap, because mail programs open links by themselves. */
export function StopMail({token}: {token: string}): ReactElement {
  const t = useTranslate()
  const stop = useSingleMutation({
    mutationFn: () => command('/reminders/stop', {method: 'POST', body: {token}}),
  })
  if (stop.isSuccess) {
    return (
      <Notice
        tone="good"
        icon="check"
        text={t('reminders.mailStopped')}
        testID="reminders-stopped"
      />
    )
  }
  return (
    <>
      <Button
        label={t('reminders.stopMail')}
        busy={stop.isPending}
        onPress={() => stop.mutate()}
        testID="reminders-stop"
      />
      <FailureNotice failure={stop.error} />
    </>
  )
}
