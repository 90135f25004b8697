import {waitFor} from '@testing-library/react-native'

import {signOut} from '@/stores/account/actions'
import {deleteAccount} from '@/stores/account/credentials'
import {queryClient} from '@/lib/api/queryClient'
import {refreshResource} from '@/lib/api/resource'
import {MY_POLICIES} from '@/lib/api/resources'
import {newId} from '@/lib/device/id'
import {syncNow} from '@/stores/sync/schedule'
import {changeDraft, helpSms, useHelpDraft} from '@/stores/help/draft'
import {recordHelpRequest} from '@/stores/help/history'
import {parkingSms, useParkingSessions} from '@/stores/parking/sessions'
import {expireSession, signedInId, startSession} from '@/stores/account/session'
import {rememberVehicle, saveVehicle} from '@/stores/vehicles/vehicles'

import {callAs, openSession, register, storeSession} from '../support/accounts'
import {boot, helpRequest, onPhone, onServer} from '../support/headless'
import {keychain} from '../support/phone/keychain'
import {network} from '../support/phone/network'
import {notifications} from '../support/phone/notifications'
import {storage} from '../support/phone/storage'

const PLATE = 'BG111AA'
const NOTHING = {vehicles: [], notes: []}
let session

const attempt = (kept) => ({number: '123', text: PLATE, kept})
const onlyOnPhone = () =>
  [useParkingSessions, parkingSms.useAttempts, helpSms.useAttempts].map(
    (list) => list.getState().length
  )

// A user with something in every place where the app keeps anything, and one change unsent.
beforeEach(async () => {
  session = await register()
  storeSession(session)
  await boot()
  await saveVehicle({plate: PLATE})
  await rememberVehicle(PLATE)
  await Promise.all([syncNow(), refreshResource(MY_POLICIES)])

  const zones = await callAs(null, 'GET', '/parking-zones')
  const zone = zones.find(({minutesPerSms}) => minutesPerSms === 60)
  const payment = () => attempt({id: newId(), zone, plate: PLATE, sentAt: new Date().toISOString()})
  await parkingSms.answer(payment(), true)
  await parkingSms.useAttempts.save([payment()])
  await helpSms.useAttempts.save([attempt(helpRequest('akumulator'))])
  changeDraft({vehicle: {id: null, plate: PLATE}, note: 'kod pumpe'})

  network.online = false
  await recordHelpRequest(helpRequest('guma'))
  await syncNow()
  expect(notifications.scheduled.size).toBe(1)
})

function expectNoTrace() {
  const {id, email} = session.user
  expect(JSON.stringify([...storage.values])).not.toMatch(
    new RegExp([id, email, PLATE, 'guma', 'akumulator'].join('|'))
  )
  expect([keychain.values.has('session-token'), notifications.scheduled.size]).toEqual([false, 0])
  expect(useHelpDraft.getState()).toMatchObject({vehicle: 'usual', note: ''})
}

test('sign-out works offline and leaves no trace of the user', async () => {
  await signOut(session.user.id)
  expectNoTrace()
})

async function expectRevoked({token}) {
  await waitFor(() => expect(keychain.values.has('tokens-to-revoke')).toBe(false))
  const {status} = await network.fetch('/api/me', {headers: {Authorization: `Bearer ${token}`}})
  expect(status).toBe(401)
}

test('a sign-out without a connection reaches the server later, also after a restart', async () => {
  await signOut(session.user.id)
  await boot()
  const next = await register()
  await startSession(next)
  queryClient.mount()
  await network.setOnline(true)
  await expectRevoked(session)
  queryClient.unmount()
  expect(signedInId()).toBe(next.user.id)
})

describe('a mailed link to another account', () => {
  test('first sends the replaced user’s changes, then ends their session and data', async () => {
    network.online = true
    await startSession(await register(), {byLink: true})
    await expectRevoked(session)
    expect((await onServer(await openSession(session.user.email))).notes).toEqual(['guma'])
    keychain.values.clear()
    expectNoTrace()
  })

  test('takes nothing of a guest’s, who finds it all afterwards', async () => {
    await signOut(session.user.id)
    await saveVehicle({plate: 'NS222BB'})
    const visitor = await register()
    network.online = true
    await startSession(visitor, {byLink: true})
    await boot()
    await syncNow()
    expect([onPhone(), await onServer(visitor)]).toEqual([NOTHING, NOTHING])
    await signOut(visitor.user.id)
    expect(onPhone().vehicles).toEqual(['NS222BB'])
  })
})

test('deletion leaves no trace, and changes nothing while the server is out of reach', async () => {
  await expect(deleteAccount(session.user.id)).rejects.toThrow()
  expect(onPhone()).toEqual({vehicles: [PLATE], notes: ['guma']})
  network.online = true
  await deleteAccount(session.user.id)
  expectNoTrace()
})

test('an account deleted on another phone leaves no trace here', async () => {
  await callAs(session, 'DELETE', '/me')
  network.online = true
  await syncNow()
  await waitFor(expectNoTrace)
})

test('a sign-out that a 401 overtakes still leaves no trace', async () => {
  await expireSession(session.token)
  await signOut(session.user.id)
  expectNoTrace()
})

describe('after a 401', () => {
  beforeEach(async () => {
    await callAs(session, 'DELETE', '/auth/session')
    network.online = true
    await syncNow()
  })

  test('the account is out of sight, but help, parking and the note being typed stay', () => {
    expect([signedInId(), onPhone()]).toEqual([undefined, {vehicles: [], notes: ['guma']}])
    expect([onlyOnPhone(), notifications.scheduled.size]).toEqual([[1, 1, 1], 1])
    expect(useHelpDraft.getState().note).toBe('kod pumpe')
  })

  test('the same user signs in again and finds it all, with what they did meanwhile', async () => {
    await recordHelpRequest(helpRequest('šlep'))
    await boot()
    const again = await openSession(session.user.email)
    await startSession(again)
    await syncNow()
    expect(await onServer(again)).toEqual({vehicles: [PLATE], notes: ['guma', 'šlep']})
    expect(onlyOnPhone()).toEqual([1, 1, 1])
  })

  test('someone else signs in and gets none of it', async () => {
    await recordHelpRequest(helpRequest('šlep'))
    const next = await register()
    await startSession(next)
    await syncNow()
    expect([onPhone(), await onServer(next), onlyOnPhone()]).toEqual([NOTHING, NOTHING, [0, 0, 0]])
    keychain.values.clear()
    expectNoTrace()
  })

  test('another late 401 for the old token leaves the new session alone', async () => {
    await startSession(await openSession(session.user.email))
    await expireSession(session.token)
    expect(signedInId()).toBe(session.user.id)
  })
})

test('a call begun for one user is not sent with the token of the next', async () => {
  const next = await register()
  network.online = true
  const sending = syncNow()
  await startSession(next)
  await Promise.all([sending, syncNow()])
  expect([onPhone(), await onServer(next)]).toEqual([NOTHING, NOTHING])
})
