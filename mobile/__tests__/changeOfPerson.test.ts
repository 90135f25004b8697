import {act, screen, waitFor} from '@testing-library/react-native'

import {endSession} from '@/stores/account/session'
import {syncNow} from '@/stores/sync/schedule'

import {callAs, launchSignedIn, openSession, PASSWORD, register, signIn} from './support/accounts'
import {launch, tap, type} from './support/launch'
import {composer} from './support/phone/composer'
import {network} from './support/phone/network'
import {storage} from './support/phone/storage'
import {system} from './support/phone/system'

const anywhere = {includeHiddenElements: true}

test('a sign-in form left in another tab goes as soon as someone signs in', async () => {
  const {user} = await register()
  await launch('insurance/policies')
  await tap(screen.getByRole('button', {name: 'Prijavi se'}))
  await type('account-email', user.email)
  await type('account-password', PASSWORD)
  await system.handOver('roadside://account/sign-in')
  await signIn(user.email)
  await waitFor(() => expect(screen.queryByDisplayValue(PASSWORD, anywhere)).toBeNull())
})

test('a change of person empties every other screen, but not Help while it is in front', async () => {
  const {user} = await launchSignedIn('vehicles/new')
  await type('vehicle-nickname', 'Mirin golf')
  await tap('tab-help')
  await type('help-note', 'kod pumpe')
  await act(() => endSession(user.id))
  expect(screen.queryByDisplayValue('Mirin golf', anywhere)).toBeNull()
  expect(screen.getByDisplayValue('kod pumpe')).toBeVisible()
})

test('a help SMS that meets a 401 is still shown, with Call and Sign in', async () => {
  const session = await launchSignedIn('help')
  await waitFor(() => expect(storage.record('account-copy')).toBeDefined())
  await callAs(session, 'DELETE', '/auth/session')
  await tap('help-send')
  await composer.closeAndOwnUp('sent')
  await screen.findByTestId('session-expired')
  expect(screen.getByTestId('history-call')).toBeVisible()
  await tap('session-sign-in')
  expect(screen.getByTestId('unsent-warning')).toBeVisible()
  await signIn(session.user.email)
  const again = await openSession(session.user.email)
  await waitFor(async () => expect(await callAs(again, 'GET', '/help-requests')).toHaveLength(1))
})

test('saving an open form does not bring back a vehicle deleted elsewhere', async () => {
  const session = await register()
  const {id} = await callAs(session, 'POST', '/vehicles', {plate: 'BG111AA'})
  await launchSignedIn('vehicles', session)
  await tap('vehicle-row')
  await type('vehicle-nickname', 'Golf')
  await callAs(session, 'DELETE', `/vehicles/${id}`)
  await act(syncNow)
  await tap('vehicle-save')
  expect(await screen.findByText(/više nije sačuvano/)).toBeVisible()
  expect(network.requests).not.toContain('POST /api/vehicles')
})
