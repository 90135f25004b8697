import {StackActions, useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Finished} from '@/components/account/Finished'
import {Button} from '@/components/ui/Button'
import {Outcome} from '@/components/ui/Outcome'
import {Screen} from '@/components/ui/Screen'
import {Text} from '@/components/ui/Text'
import {PasswordField} from '@/forms/account/fields'
import {SubmitButton} from '@/forms/SubmitButton'
import {useServerForm} from '@/forms/useServerForm'
import {problemOf} from '@/lib/api/client'
import {resetPassword} from '@/stores/account/actions'

import {newPasswordSchema} from './schema'

/** With no token, or one that the server no longer accepts, it offers a new link. */
export function ResetPasswordForm({token}: {token: string | undefined}): ReactElement {
  const {t} = useTranslation()
  const navigation = useNavigation()
  const form = useServerForm(newPasswordSchema, {password: ''}, ({password}) =>
    resetPassword({token: token ?? '', password})
  )
  const deadLink = problemOf(form.failure, 'invalid-reset-link')

  if (form.accepted) return <Finished title={t('account.passwordChanged')} />
  if (!token || deadLink) {
    const askAgain = (): void => navigation.dispatch(StackActions.replace('ForgotPassword'))
    return (
      <Screen footer={<Button label={t('account.newLink')} onPress={askAgain} />}>
        <Outcome
          icon="alert-outline"
          tone="caution"
          title={t('account.brokenLink')}
          text={deadLink?.detail}
        />
      </Screen>
    )
  }
  return (
    <Screen
      footer={<SubmitButton form={form} label={t('account.savePassword')} testID="reset-submit" />}
    >
      <PasswordField form={form} name="password" label={t('account.newPassword')} isNew />
      <Text ink="soft">{t('account.otherDevices')}</Text>
    </Screen>
  )
}
