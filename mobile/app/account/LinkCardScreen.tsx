import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {SignInFirst} from '@/components/account/SignInFirst'
import {LinkCardForm} from '@/forms/account/linkCard/LinkCardForm'
import {useUser} from '@/stores/account/session'

export function LinkCardScreen(): ReactElement {
  const {t} = useTranslation()
  const user = useUser()
  return user ? <LinkCardForm /> : <SignInFirst whyRegister={t('account.cardNeedsAccount')} />
}
