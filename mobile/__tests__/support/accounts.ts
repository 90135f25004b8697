import {screen, waitFor} from '@testing-library/react-native'

import {PASSWORD, usersOf} from '../../../e2e/support/users'

import {launch, tap, type} from './launch'
import {keychain} from './phone/keychain'
import {network} from './phone/network'
import {storage} from './phone/storage'

export {newEmail, PASSWORD} from '../../../e2e/support/users'

export const {callAs, register, openSession, mailedLink} = usersOf(network.fetch)

/** As an earlier run of the app would have left it. */
export function storeSession({token, user}) {
  keychain.values.set('session-token', token)
  storage.putRecord('user', user)
}

/** Starts the app signed in, as a new user unless a session is given. Answers the session. */
export async function launchSignedIn(path = '', session) {
  session ??= await register()
  storeSession(session)
  await launch(path)
  return session
}

/** Fills and sends the sign-in form, which must be open. */
export async function submitSignIn(email, password = PASSWORD) {
  await type('account-email', email)
  await type('account-password', password)
  await tap('sign-in-submit')
}

/** The same, and waits until the form has closed. */
export async function signIn(email, password) {
  await submitSignIn(email, password)
  await waitFor(() => expect(screen.queryByTestId('sign-in-submit')).toBeNull())
}
