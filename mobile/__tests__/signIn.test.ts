import {screen} from '@testing-library/react-native'

import {newEmail, PASSWORD, register, signIn, submitSignIn} from './support/accounts'
import {launch, tap, type} from './support/launch'
import {keychain} from './support/phone/keychain'
import {network} from './support/phone/network'
import {storage} from './support/phone/storage'

async function submitRegistration(email) {
  await type('account-name', 'Ime Prezime')
  await type('account-email', email)
  await type('account-new-password', PASSWORD)
  await tap('register-submit')
}

test('signing in returns to the screen that asked, with the token only in the keychain', async () => {
  const {user} = await register()
  await launch('account')
  await tap('account-sign-in')
  await signIn(` ${user.email.toUpperCase()} `)
  expect(screen.getByText(user.email)).toBeVisible()

  const token = keychain.values.get('session-token')
  expect(token).toBeTruthy()
  expect([...storage.values.values()].join()).not.toContain(token)
})

test('registering from the sign-in form closes both', async () => {
  const email = newEmail()
  await launch('account')
  await tap('account-sign-in')
  await tap('sign-in-register')
  await submitRegistration(email)
  expect(await screen.findByText(email)).toBeVisible()
  expect(screen.queryByTestId('sign-in-submit', {includeHiddenElements: true})).toBeNull()
})

test('the server’s word on a field stands beside it', async () => {
  const {user} = await register()
  await launch('account/register')
  await submitRegistration(user.email)
  expect(await screen.findByRole('alert')).toHaveTextContent(/već postoji/)
  expect(screen.queryByTestId('form-failure')).toBeNull()
})

test('offline, and after a wrong password, the form says why and keeps its values', async () => {
  const {user} = await register()
  await launch('account/sign-in')
  await network.setOnline(false)
  await submitSignIn(user.email, 'not the password')
  expect(await screen.findByText(/potrebna veza/)).toBeVisible()

  await network.setOnline(true)
  await tap('sign-in-submit')
  expect(await screen.findByText(/lozinka nije tačna/)).toBeVisible()
  expect(screen.getByTestId('account-email')).toHaveDisplayValue(user.email)
})
