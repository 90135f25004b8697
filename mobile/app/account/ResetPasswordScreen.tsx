import {StackActions, useNavigation} from '@react-navigation/native'
import {linkAddressSchema} from '@roadside/core/contract/account'
import type {ReactElement} from 'react'

import {MailedLink} from '@/components/account/MailedLink'
import {Button} from '@/components/ui/Button'
import {ResetPasswordForm} from '@/forms/account/resetPassword/ResetPasswordForm'
import {useTranslate} from '@/hooks/useTranslate'

export function ResetPasswordScreen(): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const askAgain = (): void => navigation.dispatch(StackActions.replace('ForgotPassword'))
  return (
    <MailedLink
      kind="password-reset"
      schema={linkAddressSchema}
      wayOn={<Button label={t('account.newLink')} onPress={askAgain} />}
    >
      {(token, {email}) => <ResetPasswordForm token={token} email={email} />}
    </MailedLink>
  )
}
