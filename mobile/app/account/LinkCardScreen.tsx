import type {ReactElement} from 'react'

import {SignInFirst} from '@/components/account/SignInFirst'
import {LinkCardForm} from '@/forms/account/linkCard/LinkCardForm'
import {useTranslate} from '@/hooks/useTranslate'
import {useUser} from '@/stores/account/session'

export function LinkCardScreen(): ReactElement {
  const t = useTranslate()
  const user = useUser()
  return user ? <LinkCardForm /> : <SignInFirst whyRegister={t('account.cardNeedsAccount')} />
}
