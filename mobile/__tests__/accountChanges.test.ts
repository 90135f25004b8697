import {screen, waitFor} from '@testing-library/react-native'

import {useUser} from '@/stores/account/session'

import {
  callAs,
  launchSignedIn,
  mailedLink,
  newEmail,
  openSession,
  PASSWORD,
  register,
} from './support/accounts'
import {controlTime, launch, pass, tap, type} from './support/launch'
import {network} from './support/phone/network'

const NEW_PASSWORD = 'a brand new password'

const pathOf = (link) => link.replace(/^https?:\/\/[^/]+\//, '')

async function resetLink() {
  const {email} = (await register()).user
  await callAs(null, 'POST', '/auth/password-reset', {email})
  return {email, path: pathOf(await mailedLink(email, 'reset'))}
}

async function submit(button) {
  await type('account-new-password', NEW_PASSWORD)
  await tap(button)
}

/** The server gets the call, and the phone gets `answer` in place of the server's. */
function loseAnswerTo(
  call,
  answer = () => Promise.reject(new TypeError('Network request failed'))
) {
  network.intercept = async (path, init) => {
    if (`${init.method} ${path}` !== call) return
    await network.fetch(path, {...init, signal: undefined})
    return answer(init)
  }
}

test('a reset link says whose it is, and that it is spent before anything is typed', async () => {
  const {email, path} = await resetLink()
  await launch(path)
  expect(await screen.findByText(`Nova lozinka za nalog ${email}`)).toBeVisible()
  loseAnswerTo('POST /api/auth/password-reset/confirm')
  await submit('reset-submit')
  expect(await screen.findByText(`Prijavljeni ste kao ${email}`)).toBeVisible()

  await launch(path)
  expect(await screen.findByTestId('link-spent')).toBeVisible()
  expect(screen.queryByTestId('account-new-password')).toBeNull()
})

test('on someone else’s phone, a reset link leaves them signed in unless asked', async () => {
  const {email, path} = await resetLink()
  const {user} = await launchSignedIn(path)
  await tap('reset-sign-in')
  expect(screen.getByRole('alert')).toHaveTextContent(user.email, {exact: false})
  await tap('reset-sign-in')
  await submit('reset-submit')
  await screen.findByText('Lozinka je promenjena')
  expect(useUser.getState().id).toBe(user.id)
  expect((await openSession(email, NEW_PASSWORD)).user.email).toBe(email)
})

test('a password change whose answer never comes ends as changed and signed in', async () => {
  controlTime()
  const {user} = await launchSignedIn('account/password')
  let isChanged = false
  loseAnswerTo('PUT /api/me/password', ({signal}) => {
    isChanged = true
    return new Promise((_, reject) => signal.addEventListener('abort', reject))
  })
  await type('account-password', PASSWORD)
  await submit('password-submit')
  await waitFor(() => expect(isChanged).toBe(true))
  await pass(10_000)
  expect(await screen.findByText('Lozinka je promenjena')).toBeVisible()
  expect(useUser.getState().id).toBe(user.id)
})

test('a deletion that cannot be looked up is called unknown, and the next press settles it', async () => {
  await launchSignedIn('account/delete')
  loseAnswerTo('DELETE /api/me', () => {
    network.online = false
    throw new TypeError('Network request failed')
  })
  const remove = () => tap('delete-submit').then(() => tap('confirm-yes'))
  await remove()
  expect(await screen.findByText(/ne znamo da li/)).toBeVisible()
  Object.assign(network, {online: true, intercept: null})
  await remove()
  expect(await screen.findByText('Nalog je obrisan')).toBeVisible()
  expect(useUser.getState()).toBeNull()
})

test('a mistyped address is changed by a link to the right one', async () => {
  const email = newEmail()
  await launchSignedIn('account')
  expect(screen.getByTestId('email-unconfirmed')).toBeVisible()
  await tap('account-to-ChangeEmail')
  await type('account-email', email)
  await type('account-password', PASSWORD)
  await tap('email-submit')
  await screen.findByText('Proverite e-poštu')

  await launch(pathOf(await mailedLink(email, 'confirm')))
  await tap('link-confirm')
  await screen.findByText('Adresa je potvrđena')
  await launch('account')
  expect(screen.getByText(email)).toBeVisible()
  expect(screen.queryByTestId('email-unconfirmed')).toBeNull()
})
