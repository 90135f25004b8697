import {passwordChangeSchema, type User} from '@roadside/core/contract/account'
import type {ReactElement} from 'react'

import {Finished} from '@/components/account/Finished'
import {SignInFirst} from '@/components/account/SignInFirst'
import {Screen} from '@/components/ui/Screen'
import {Text} from '@/components/ui/Text'
import {PasswordField} from '@/forms/account/fields'
import {SubmitButton} from '@/forms/SubmitButton'
import {useServerForm} from '@/forms/useServerForm'
import {useTranslate} from '@/hooks/useTranslate'
import {OutcomeUnknown} from '@/lib/api/lateAnswer'
import {changePassword} from '@/stores/account/credentials'

const BLANK = {currentPassword: '', newPassword: ''}

interface Props {
  user: User
  isSignedIn: boolean
}

export function ChangePasswordForm({user, isSignedIn}: Props): ReactElement {
  const t = useTranslate()
  const form = useServerForm(passwordChangeSchema, BLANK, (body) => changePassword(user, body))
  if (form.accepted) return <Finished title={t('account.passwordChanged')} />
  if (!isSignedIn && !form.busy && !(form.failure instanceof OutcomeUnknown)) return <SignInFirst />
  return (
    <Screen
      footer={
        <SubmitButton form={form} label={t('account.savePassword')} testID="password-submit" />
      }
    >
      <PasswordField
        form={form}
        name="currentPassword"
        next="newPassword"
        label={t('account.currentPassword')}
      />
      <PasswordField form={form} name="newPassword" label={t('account.newPassword')} isNew />
      <Text ink="soft">{t('account.otherDevices')}</Text>
    </Screen>
  )
}
