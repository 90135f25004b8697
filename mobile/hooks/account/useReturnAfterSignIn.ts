import {StackActions, useIsFocused, useNavigation} from '@react-navigation/native'
import {useEffect} from 'react'

import {useUser} from '@/stores/account/session'

const SIGN_IN_STEPS = ['SignIn', 'Register', 'ForgotPassword']

/** Once someone is signed in, closes every step of signing in, down to the task that asked. */
export function useReturnAfterSignIn(): void {
  const navigation = useNavigation()
  const signedIn = useUser((user) => user !== null)
  const focused = useIsFocused()
  useEffect(() => {
    if (!signedIn || !focused) return
    const newestFirst = [...(navigation.getState()?.routes ?? [])].reverse()
    const steps = newestFirst.findIndex(({name}) => !SIGN_IN_STEPS.includes(name))
    if (steps > 0) navigation.dispatch(StackActions.pop(steps))
  }, [signedIn, focused, navigation])
}
