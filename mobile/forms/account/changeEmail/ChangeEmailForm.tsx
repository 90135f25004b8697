import {emailChangeSchema} from '@roadside/core/contract/account'
import type {ReactElement} from 'react'

import {Finished} from '@/components/account/Finished'
import {Screen} from '@/components/ui/Screen'
import {Text} from '@/components/ui/Text'
import {EmailField, PasswordField} from '@/forms/account/fields'
import {SubmitButton} from '@/forms/SubmitButton'
import {useServerForm} from '@/forms/useServerForm'
import {useTranslate} from '@/hooks/useTranslate'
import {changeEmail} from '@/stores/account/credentials'

const BLANK = {email: '', currentPassword: ''}

export function ChangeEmailForm({current}: {current: string}): ReactElement {
  const t = useTranslate()
  const form = useServerForm(emailChangeSchema, BLANK, changeEmail)
  if (form.accepted) {
    const text = t('account.confirmationSent', {email: form.accepted.email})
    return <Finished icon="email-outline" title={t('account.linkSent')} text={text} />
  }
  return (
    <Screen
      footer={<SubmitButton form={form} label={t('account.sendLink')} testID="email-submit" />}
    >
      <Text ink="soft">{t('account.changeEmailText', {email: current})}</Text>
      <EmailField form={form} name="email" next="currentPassword" label={t('account.newEmail')} />
      <PasswordField form={form} name="currentPassword" label={t('account.currentPassword')} />
    </Screen>
  )
}
