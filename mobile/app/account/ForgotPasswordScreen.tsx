import type {ReactElement} from 'react'

import {ForgotPasswordForm} from '@/forms/account/forgotPassword/ForgotPasswordForm'

export function ForgotPasswordScreen(): ReactElement {
  return <ForgotPasswordForm />
}
