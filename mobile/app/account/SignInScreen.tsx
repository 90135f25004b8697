import type {ReactElement} from 'react'

import {SignInForm} from '@/forms/account/signIn/SignInForm'
import {useReturnAfterSignIn} from '@/hooks/account/useReturnAfterSignIn'

export function SignInScreen(): ReactElement {
  useReturnAfterSignIn()
  return <SignInForm />
}
