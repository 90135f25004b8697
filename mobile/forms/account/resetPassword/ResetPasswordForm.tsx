import {useState, type ReactElement} from 'react'

import {Finished} from '@/components/account/Finished'
import {UnsentWarning} from '@/components/account/UnsentWarning'
import {Checkbox} from '@/components/ui/Checkbox'
import {Notice} from '@/components/ui/Notice'
import {Screen} from '@/components/ui/Screen'
import {Text} from '@/components/ui/Text'
import {PasswordField} from '@/forms/account/fields'
import {SubmitButton} from '@/forms/SubmitButton'
import {useServerForm} from '@/forms/useServerForm'
import {useTranslate} from '@/hooks/useTranslate'
import {resetPassword} from '@/stores/account/credentials'
import {useUser} from '@/stores/account/session'

import {newPasswordSchema} from './schema'

export function ResetPasswordForm({token, email}: {token: string; email: string}): ReactElement {
  const t = useTranslate()
  const user = useUser()
  const someoneElse = user && user.email !== email ? user : undefined
  const [signIn, setSignIn] = useState(!someoneElse)
  const form = useServerForm(newPasswordSchema, {password: ''}, ({password}) =>
    resetPassword({token, password}, {email, signIn})
  )

  if (form.accepted) {
    const text = user?.email === email ? t('account.signedInAs', {email}) : undefined
    return <Finished title={t('account.passwordChanged')} text={text} />
  }
  return (
    <Screen
      footer={<SubmitButton form={form} label={t('account.savePassword')} testID="reset-submit" />}
    >
      <Text variant="strong">{t('account.resetFor', {email})}</Text>
      <PasswordField form={form} name="password" label={t('account.newPassword')} isNew />
      <Checkbox
        label={t('account.signInHere', {email})}
        checked={signIn}
        onChange={setSignIn}
        testID="reset-sign-in"
      />
      {signIn && <UnsentWarning />}
      {signIn && someoneElse && (
        <Notice tone="caution" text={t('account.replacesUser', {email: someoneElse.email})} />
      )}
      <Text ink="soft">{t('account.otherDevices')}</Text>
    </Screen>
  )
}
