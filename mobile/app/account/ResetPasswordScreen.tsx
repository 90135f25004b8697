import {passwordResetSchema} from '@roadside/core/contract/account'
import type {ReactElement} from 'react'

import {ResetPasswordForm} from '@/forms/account/resetPassword/ResetPasswordForm'
import {useParams} from '@/lib/navigation/navigate'

/** Opened by the mailed link. */
export function ResetPasswordScreen(): ReactElement {
  const {token} = useParams<'ResetPassword'>()
  return <ResetPasswordForm token={passwordResetSchema.shape.token.safeParse(token).data} />
}
