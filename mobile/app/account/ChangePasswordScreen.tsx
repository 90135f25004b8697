import type {ReactElement} from 'react'

import {SignInFirst} from '@/components/account/SignInFirst'
import {ChangePasswordForm} from '@/forms/account/changePassword/ChangePasswordForm'
import {useUser} from '@/stores/account/session'

export function ChangePasswordScreen(): ReactElement {
  const user = useUser()
  return user ? <ChangePasswordForm key={user.id} /> : <SignInFirst />
}
