import type {ReactElement} from 'react'

import {RegisterForm} from '@/forms/account/register/RegisterForm'
import {useReturnAfterSignIn} from '@/hooks/account/useReturnAfterSignIn'

export function RegisterScreen(): ReactElement {
  useReturnAfterSignIn()
  return <RegisterForm />
}
