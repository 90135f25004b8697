import {act, screen, waitFor} from '@testing-library/react-native'

import {newId} from '@/lib/device/id'
import {signOut} from '@/stores/account/actions'
import {followOtherTab, personId, startSession} from '@/stores/account/session'
import {syncNow} from '@/stores/sync/schedule'
import {saveVehicle} from '@/stores/vehicles/vehicles'

import {register, signIn, storeSession} from '../support/accounts'
import {boot, helpRequest, onServer} from '../support/headless'
import {launch, tap, type} from '../support/launch'
import {storage} from '../support/phone/storage'

function storeUnsentHelp({user}, note) {
  const change = {kind: 'addHelpRequest', record: helpRequest(note)}
  storage.putRecord('outbox', [{id: newId(), userId: user.id, change, refusal: null}])
}

test('what version 1 kept unsent for an earlier user outlasts the present one', async () => {
  const [earlier, present] = [await register(), await register()]
  storeUnsentHelp(earlier, 'guma')
  storeSession(present)
  await boot()
  await signOut(present.user.id)
  await boot()
  await startSession(earlier)
  await syncNow()
  expect((await onServer(earlier)).notes).toEqual(['guma'])
})

test('someone whose session has ended can sign out, after a warning', async () => {
  const session = await register()
  storeUnsentHelp(session, 'guma')
  storage.putRecord('expired-user', session.user.id)
  await launch('account')
  await tap('account-sign-out')
  expect(screen.getByText(/1 izmena još nije sačuvana/)).toBeVisible()
  await tap('confirm-yes')
  await waitFor(() => expect(screen.queryByTestId('session-expired')).toBeNull())
  expect(JSON.stringify([...storage.values])).not.toMatch(new RegExp(`guma|${session.user.id}`))
})

test('a browser tab that slept through a sign-in and a sign-out forgets its form', async () => {
  await boot()
  const session = await register()
  await startSession(session)
  await signOut(session.user.id)
  const afterTheVisit = [...storage.values]

  storage.values.clear()
  await launch('account/sign-in')
  await type('account-password', 'left behind')
  for (const [key, text] of afterTheVisit) storage.values.set(key, text)
  await act(followOtherTab)
  expect(screen.getByTestId('account-password').props.value).toBe('')
})

test('a guest’s vehicle joins an account opened by a link when they ask', async () => {
  await launch('account')
  await act(() => saveVehicle({plate: 'NS222BB'}))
  const session = await register()
  await act(() => startSession(session, {byLink: true}))
  await tap('guest-records-adopt')
  await waitFor(async () => expect((await onServer(session)).vehicles).toEqual(['NS222BB']))
  expect(screen.queryByTestId('guest-records')).toBeNull()
})

test('copies give way to a sign-in, which then outlasts a restart', async () => {
  const {user} = await register()
  storage.values.set('copy/large/0', 'x'.repeat(500_000))
  await launch('account/sign-in')
  storage.capacity = 500_000
  await signIn(user.email)
  await launch()
  expect(personId()).toBe(user.id)
})
