import type {ReactElement} from 'react'

import {SignInFirst} from '@/components/account/SignInFirst'
import {LinkCardForm} from '@/forms/account/linkCard/LinkCardForm'
import {useUser} from '@/stores/account/session'

export function LinkCardScreen(): ReactElement {
  const user = useUser()
  return user ? <LinkCardForm /> : <SignInFirst />
}
