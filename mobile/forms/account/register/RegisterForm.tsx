import {registrationSchema} from '@roadside/core/contract/account'
import type {ReactElement} from 'react'

import {PrivacyLink} from '@/components/account/PrivacyLink'
import {UnsentWarning} from '@/components/account/UnsentWarning'
import {Screen} from '@/components/ui/Screen'
import {Text} from '@/components/ui/Text'
import {EmailField, NameField, PasswordField} from '@/forms/account/fields'
import {SubmitButton} from '@/forms/SubmitButton'
import {useServerForm} from '@/forms/useServerForm'
import {useTranslate} from '@/hooks/useTranslate'
import {register} from '@/stores/account/actions'

const BLANK = {displayName: '', email: '', password: ''}

export function RegisterForm(): ReactElement {
  const t = useTranslate()
  const form = useServerForm(registrationSchema, BLANK, register)
  return (
    <Screen
      footer={<SubmitButton form={form} label={t('account.register')} testID="register-submit" />}
    >
      <Text ink="soft">{t('account.benefit')}</Text>
      <UnsentWarning />
      <NameField form={form} name="displayName" next="email" />
      <EmailField form={form} name="email" next="password" />
      <PasswordField form={form} name="password" label={t('account.password')} isNew />
      <PrivacyLink />
    </Screen>
  )
}
