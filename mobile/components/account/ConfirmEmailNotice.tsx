import type {ReactElement} from 'react'

import {FailureNotice} from '@/components/ui/FailureNotice'
import {Notice} from '@/components/ui/Notice'
import {useSingleMutation} from '@/hooks/useSingleMutation'
import {useTranslate} from '@/hooks/useTranslate'
import {resendConfirmation} from '@/stores/account/confirmations'

export function ConfirmEmailNotice({email}: {email: string}): ReactElement {
  const t = useTranslate()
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
