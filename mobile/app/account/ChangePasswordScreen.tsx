import {useState, type ReactElement} from 'react'

import {SignInFirst} from '@/components/account/SignInFirst'
import {ChangePasswordForm} from '@/forms/account/changePassword/ChangePasswordForm'
import {useUser} from '@/stores/account/session'

export function ChangePasswordScreen(): ReactElement {
  const user = useUser()
  // The change ends this session too, and a 401 can arrive before the change's own answer.
  const [owner, setOwner] = useState(user)
  if (user && user !== owner) setOwner(user)
  return owner ? <ChangePasswordForm user={owner} isSignedIn={user !== null} /> : <SignInFirst />
}
