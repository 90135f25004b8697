import {cardOfferSchema} from '@roadside/core/contract/memberCards'
import type {ReactElement} from 'react'

import {LinkQuestion} from '@/components/account/LinkQuestion'
import {MailedLink} from '@/components/account/MailedLink'
import {ToAccountButton} from '@/components/account/ToAccountButton'
import {useTranslate} from '@/hooks/useTranslate'
import {confirmLink} from '@/stores/account/confirmations'

export function ConfirmCardScreen(): ReactElement {
  const t = useTranslate()
  return (
    <MailedLink kind="card" schema={cardOfferSchema} wayOn={<ToAccountButton />}>
      {(token, offer) => (
        <LinkQuestion
          icon="card-account-details-outline"
          title={t('account.cardQuestion')}
          text={t('account.cardQuestionText', offer)}
          label={t('account.linkCard')}
          doneTitle={t('account.cardLinked')}
          doneText={t('account.cardLinkedText')}
          onConfirm={() => confirmLink('card', token)}
        />
      )}
    </MailedLink>
  )
}
