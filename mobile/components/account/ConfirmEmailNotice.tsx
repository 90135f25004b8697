import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {FailureNotice} from '@/components/ui/FailureNotice'
import {Notice} from '@/components/ui/Notice'
import {useSingleMutation} from '@/hooks/useSingleMutation'
import {resendConfirmation} from '@/stores/account/confirmations'

export function ConfirmEmailNotice({email}: {email: string}): ReactElement {
  const {t} = useTranslation()
  const {mutate, isSuccess, error} = useSingleMutation({mutationFn: resendConfirmation})
  const resend = {label: t('account.sendLink'), onPress: () => mutate(), testID: 'email-resend'}
  return (
    <>
      <Notice
        icon="email-outline"
        text={isSuccess ? t('account.confirmationSent', {email}) : t('account.unconfirmed')}
        action={isSuccess ? undefined : resend}
        testID="email-unconfirmed"
      />
      <FailureNotice failure={error} />
    </>
  )
}
