import {resetRequestSchema} from '@roadside/core/contract/account'
import type {ReactElement} from 'react'

import {Finished} from '@/components/account/Finished'
import {Screen} from '@/components/ui/Screen'
import {Text} from '@/components/ui/Text'
import {EmailField} from '@/forms/account/fields'
import {SubmitButton} from '@/forms/SubmitButton'
import {useServerForm} from '@/forms/useServerForm'
import {useTranslate} from '@/hooks/useTranslate'
import {askForResetLink} from '@/stores/account/actions'

export function ForgotPasswordForm(): ReactElement {
  const t = useTranslate()
  const form = useServerForm(resetRequestSchema, {email: ''}, askForResetLink)
  if (form.accepted) {
    const text = t('account.linkSentText', {email: form.accepted.email})
    return <Finished icon="email-outline" title={t('account.linkSent')} text={text} />
  }
  return (
    <Screen
      footer={<SubmitButton form={form} label={t('account.sendLink')} testID="forgot-submit" />}
    >
      <Text ink="soft">{t('account.forgotText')}</Text>
      <EmailField form={form} name="email" />
    </Screen>
  )
}
