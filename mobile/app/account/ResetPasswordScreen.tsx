import {StackActions, useNavigation} from '@react-navigation/native'
import {passwordResetSchema} from '@roadside/core/contract/account'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'
import * as z from 'zod/mini'

import {Finished} from '@/components/account/Finished'
import {Button} from '@/components/ui/Button'
import {Outcome} from '@/components/ui/Outcome'
import {Screen} from '@/components/ui/Screen'
import {Text} from '@/components/ui/Text'
import {PasswordField} from '@/forms/account/fields'
import {SubmitButton} from '@/forms/account/SubmitButton'
import {useServerForm} from '@/forms/account/useServerForm'
import {resetPassword} from '@/stores/account/actions'
import {problemOf} from '@/lib/api/client'

import {useParams} from '@/lib/navigation/navigate'

const formSchema = z.omit(passwordResetSchema, {token: true})

/** Opened by the mailed link. */
export function ResetPasswordScreen(): ReactElement {
  const {t} = useTranslation()
  const navigation = useNavigation()
  const token = passwordResetSchema.shape.token.safeParse(useParams<'ResetPassword'>().token).data
  const form = useServerForm(formSchema, {password: ''}, ({password}) =>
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
