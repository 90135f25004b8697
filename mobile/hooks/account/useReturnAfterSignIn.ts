import {StackActions, useNavigation, useRoute} from '@react-navigation/native'
import {useEffect} from 'react'

import {useUser} from '@/stores/account/session'

const SIGN_IN_STEPS = ['SignIn', 'Register', 'ForgotPassword']

/**
 * Once someone is signed in, closes every step of signing in, down to the task that asked. One left
 * in another tab closes too, since it may hold a password.
 */
export function useReturnAfterSignIn(): void {
  const navigation = useNavigation()
  const {key} = useRoute()
  const signedIn = useUser((user) => user !== null)
  useEffect(() => {
    if (!signedIn) return
    const close = (): void => {
      const newestFirst = [...(navigation.getState()?.routes ?? [])].reverse()
      const steps = newestFirst.findIndex(({name}) => !SIGN_IN_STEPS.includes(name))
      const isAmongThem = newestFirst.slice(0, steps).some((route) => route.key === key)
      if (isAmongThem) navigation.dispatch(StackActions.pop(steps))
    }
    close()
    // One that another screen covers closes when it comes back into view.
    return navigation.addListener('focus', close)
  }, [signedIn, key, navigation])
}
