import {passwordChangeSchema} from '@roadside/core/contract/account'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Finished} from '@/components/account/Finished'
import {Screen} from '@/components/ui/Screen'
import {Text} from '@/components/ui/Text'
import {PasswordField} from '@/forms/account/fields'
import {SubmitButton} from '@/forms/SubmitButton'
import {useServerForm} from '@/forms/useServerForm'
import {changePassword} from '@/stores/account/actions'

const BLANK = {currentPassword: '', newPassword: ''}

export function ChangePasswordForm(): ReactElement {
  const {t} = useTranslation()
  const form = useServerForm(passwordChangeSchema, BLANK, changePassword)
  if (form.accepted) return <Finished title={t('account.passwordChanged')} />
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
