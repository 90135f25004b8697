import {useNavigation} from '@react-navigation/native'
import {passwordSignInSchema} from '@roadside/core/contract/account'
import type {ReactElement} from 'react'

import {ProviderButton} from '@/components/account/ProviderButton'
import {UnsentWarning} from '@/components/account/UnsentWarning'
import {Button} from '@/components/ui/Button'
import {Outcome} from '@/components/ui/Outcome'
import {Screen} from '@/components/ui/Screen'
import {EmailField, PasswordField} from '@/forms/account/fields'
import {SubmitButton} from '@/forms/SubmitButton'
import {useServerForm} from '@/forms/useServerForm'
import {useTranslate} from '@/hooks/useTranslate'
import {signIn} from '@/stores/account/actions'
import {useConfig} from '@/stores/settings/config'

export function SignInForm(): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const form = useServerForm(passwordSignInSchema, {email: '', password: ''}, signIn)
  const {signInProvider} = useConfig()
  return (
    <Screen
      footer={<SubmitButton form={form} label={t('account.signIn')} testID="sign-in-submit" />}
    >
      <Outcome icon="login" title={t('account.welcome')} />
      <UnsentWarning />
      <EmailField form={form} name="email" next="password" />
      <PasswordField form={form} name="password" label={t('account.password')} />
      <Button
        label={t('account.forgot')}
        look="plain"
        compact
        onPress={() => navigation.navigate('ForgotPassword')}
        testID="sign-in-forgot"
      />
      {signInProvider && <ProviderButton provider={signInProvider} />}
      <Button
        label={t('account.register')}
        look="outlined"
        onPress={() => navigation.navigate('Register')}
        testID="sign-in-register"
      />
    </Screen>
  )
}
