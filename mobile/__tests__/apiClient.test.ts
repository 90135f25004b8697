import {screen, waitFor, within} from '@testing-library/react-native'

import {TIMEOUT_MS} from '@/lib/api/client'
import {showCertificate} from '@/stores/buying/certificate'

import {callAs, launchSignedIn, register} from './support/accounts'
import {noAnswer, portalPage, problemAnswer} from './support/answers'
import {controlTime, launch, pass, tap, type} from './support/launch'
import {files} from './support/phone/files'
import {keychain} from './support/phone/keychain'
import {network} from './support/phone/network'

async function memberWithVehicle() {
  const session = await register()
  await callAs(session, 'POST', '/vehicles', {plate: 'BG123AB'})
  await launchSignedIn('vehicles', session)
  await screen.findByText('BG123AB')
  return session
}

const banner = () => screen.findByTestId('stale-banner')

test('a call that takes 10 s shows the copy with Retry', async () => {
  await memberWithVehicle()
  controlTime()
  network.intercept = noAnswer
  await launch('vehicles')
  await pass(TIMEOUT_MS / 2)
  expect(screen.getByText('BG123AB')).toBeVisible()
  expect(screen.queryByTestId('stale-banner')).toBeNull()

  await pass(TIMEOUT_MS / 2)
  expect(await banner()).toHaveTextContent(/sporo odgovara/)
  network.intercept = null
  jest.useRealTimers()
  await tap(within(await banner()).getByRole('button', {name: 'Ponovi'}))
  await waitFor(() => expect(screen.queryByTestId('stale-banner')).toBeNull())
})

test.each([
  ['no connection', () => Promise.reject(new TypeError('Network request failed'))],
  ['a captive portal', portalPage],
  ['a proxy’s own 401', () => new Response('Who are you?', {status: 401})],
])('%s shows the copy and when it was fetched', async (_name, answer) => {
  await memberWithVehicle()
  network.intercept = answer
  await launch('vehicles')
  expect(await banner()).toHaveTextContent(/Nema veze sa serverom. Poslednje ažuriranje: .*\d:\d\d/)
  expect(screen.getByText('BG123AB')).toBeVisible()
})

test.each([
  ['a 500', () => problemAnswer(500), /Naš server trenutno ne radi/],
  ['an answer of a newer shape', () => Response.json({items: []}), /novija verzija/],
])('%s is not blamed on the connection, nor read as an empty list', async (_name, answer, text) => {
  network.intercept = answer
  await launchSignedIn('vehicles')
  expect(await banner()).toHaveTextContent(text)
  expect(screen.getByTestId('load-failed')).toBeVisible()
  expect(screen.queryByText('Još nema vozila')).toBeNull()
})

test('half a certificate, as Android’s fetch gives on a dropped connection, is not shared', async () => {
  const {user} = await memberWithVehicle()
  network.intercept = () => new Response('%PDF-1.3\n1 0 obj')
  const showing = showCertificate({id: 'policy', userId: user.id, policyNumber: 'P-1'})
  await expect(showing).rejects.toMatchObject({kind: 'unreachable'})
  expect(files.shared).toEqual([])
})

test('a 4xx shows the server’s message', async () => {
  await memberWithVehicle()
  network.intercept = () => problemAnswer(403, 'Nalog je blokiran.')
  await launch('vehicles')
  expect(await banner()).toHaveTextContent(/Nalog je blokiran/)
})

test.each([
  ['a 401', (session) => callAs(session, 'DELETE', '/auth/session')],
  ['an unreadable keychain', () => (keychain.unreadable = true)],
])('%s returns to guest mode and says so', async (_name, breakSession) => {
  await breakSession(await memberWithVehicle())
  await launch('vehicles')
  expect(await screen.findByTestId('session-expired')).toBeVisible()
  expect(screen.queryByText('BG123AB')).toBeNull()
  await waitFor(() => expect(keychain.values.size).toBe(0))
})

test('a token that outlived an iOS reinstall is erased and never sent', async () => {
  keychain.values.set('session-token', (await register()).token)
  const tokens = []
  network.intercept = (_path, {headers}) => void tokens.push(headers.Authorization)
  await launch('account')
  expect(screen.getByText('Gost')).toBeVisible()
  await waitFor(() => expect(keychain.values.size).toBe(0))
  expect(new Set(tokens)).toEqual(new Set([undefined]))
})

test('a change that timed out is sent again by itself', async () => {
  const session = await memberWithVehicle()
  controlTime()
  network.intercept = noAnswer
  await tap('vehicle-add')
  await type('vehicle-plate', 'NS456CD')
  await tap('vehicle-save')
  expect(await screen.findByText('NS456CD')).toBeVisible()
  await pass(2 * TIMEOUT_MS)
  expect(await screen.findByTestId('unsent')).toHaveTextContent(/1 izmena je sačuvana/)

  Object.assign(network, {intercept: null, requests: []})
  for (let second = 0; second < 30 && network.requests.length === 0; second++) await pass(1000)
  // At the clock's own pace: `waitFor` would rush it, and real timers would lose those pending.
  while (screen.queryByTestId('stale-banner')) await new Promise((go) => setTimeout(go, 20))
  expect(await callAs(session, 'GET', '/vehicles')).toHaveLength(2)
})
