import type {ReactElement} from 'react'

import {SignInFirst} from '@/components/account/SignInFirst'
import {ChangeNameForm} from '@/forms/account/changeName/ChangeNameForm'
import {useUser} from '@/stores/account/session'

export function ChangeNameScreen(): ReactElement {
  const user = useUser()
  return user ? <ChangeNameForm key={user.id} user={user} /> : <SignInFirst />
}
