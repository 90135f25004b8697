import {screen} from '@testing-library/react-native'

import {personId, signedInId} from '@/stores/account/session'
import {nextToSend} from '@/stores/sync/outbox'

import {callAs, submitSignIn} from '../support/accounts'
import {tap, type} from '../support/launch'

import {adoptGuest, followPerson, isConnected, open, pick, reconnect, settle} from './world'

/** Whoever signs in next. The app warns that another's sign-in would drop unsent changes. */
const nextUser = ({phone, users}, n) => (nextToSend(personId()) ? phone.user : pick(users, n >> 2))

export async function signIn(world, n, user = nextUser(world, n)) {
  if (signedInId()) return
  if (n % 5 > 0) await reconnect()
  // People begin in one tab, get distracted, and sign in from another.
  if (n % 3 === 0) await leaveAccountForm(world, n + 1)
  await open(n, 'SignIn')
  world.phone.typed.add(user.email).add(user.password.split(' ').at(-1))
  await submitSignIn(user.email, user.password)
  await settle()
  if (isConnected()) expect(signedInId()).toBe(user.id)
  if (!signedInId()) return
  followPerson(world)
  adoptGuest(world)
}

export async function signOut(_world, n) {
  if (nextToSend(signedInId())) await reconnect()
  await open(n, 'Account')
  if (!signedInId()) return
  await tap('account-sign-out')
  await tap('confirm-yes')
  await screen.findByText('Gost')
}

export async function leaveAccountForm(world, n) {
  if (signedInId()) {
    await open(n, 'ChangeName')
    if (signedInId()) await type('account-name', world.word())
  } else {
    const [form, field] = pick(
      [
        ['SignIn', 'account-password'],
        ['Register', 'account-new-password'],
      ],
      n >> 2
    )
    await open(n, form)
    await type('account-email', `${world.word()}@example.com`)
    await type(field, world.word())
  }
}

/** Ends the user's sessions on both phones, which learn of it at their next call. */
export async function changePasswordElsewhere({users}, n) {
  const user = pick(users, n)
  const change = {currentPassword: user.password, newPassword: `new ${user.password}`}
  user.session = await callAs(user.session, 'PUT', '/me/password', change)
  user.password = change.newPassword
}
