import {linkAddressSchema} from '@roadside/core/contract/account'
import type {ReactElement} from 'react'

import {LinkQuestion} from '@/components/account/LinkQuestion'
import {MailedLink} from '@/components/account/MailedLink'
import {ToAccountButton} from '@/components/account/ToAccountButton'
import {useTranslate} from '@/hooks/useTranslate'
import {confirmLink} from '@/stores/account/confirmations'

export function ConfirmEmailScreen(): ReactElement {
  const t = useTranslate()
  return (
    <MailedLink kind="email" schema={linkAddressSchema} wayOn={<ToAccountButton />}>
      {(token, {email}) => (
        <LinkQuestion
          icon="email-outline"
          title={t('account.confirmTitle')}
          text={t('account.confirmText', {email})}
          label={t('account.confirm')}
          doneTitle={t('account.confirmed')}
          doneText={t('account.confirmedText', {email})}
          onConfirm={() => confirmLink('email', token)}
        />
      )}
    </MailedLink>
  )
}
