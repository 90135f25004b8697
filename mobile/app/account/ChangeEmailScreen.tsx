import type {ReactElement} from 'react'

import {SignInFirst} from '@/components/account/SignInFirst'
import {ChangeEmailForm} from '@/forms/account/changeEmail/ChangeEmailForm'
import {useUser} from '@/stores/account/session'

export function ChangeEmailScreen(): ReactElement {
  const user = useUser()
  return user ? <ChangeEmailForm current={user.email} /> : <SignInFirst />
}
