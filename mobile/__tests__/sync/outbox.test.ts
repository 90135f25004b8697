import {syncNow} from '@/stores/sync/schedule'
import {recordHelpRequest} from '@/stores/help/history'
import {setRefusal, useOutbox} from '@/stores/sync/outbox'
import {startSession} from '@/stores/account/session'
import {removeVehicle, saveVehicle} from '@/stores/vehicles/vehicles'

import {callAs, register, storeSession} from '../support/accounts'
import {lostAnswer, portalPage, problemAnswer} from '../support/answers'
import {boot, helpRequest, onPhone, onServer, vehicleWith} from '../support/headless'
import {controlTime} from '../support/launch'
import {network} from '../support/phone/network'

let session
const elsewhere = (method, path, body) => callAs(session, method, path, body)
const refusals = () => useOutbox.getState().map(({refusal}) => refusal?.type)

beforeEach(async () => {
  session = await register()
})

async function bootSignedIn() {
  storeSession(session)
  await boot()
  await syncNow()
}

async function expectBoth(vehicles, notes = []) {
  network.online = true
  await syncNow()
  expect(await onServer(session)).toEqual({vehicles, notes})
  expect(onPhone()).toEqual({vehicles, notes})
}

test('a guest’s records join the account, and a plate on both is one vehicle', async () => {
  await elsewhere('POST', '/vehicles', {plate: 'BG111AA', nickname: 'Golf'})
  await elsewhere('POST', '/vehicles', {plate: 'BG222AA'})
  await boot()
  await saveVehicle({plate: 'BG111AA'})
  await saveVehicle({plate: 'BG222AA', nickname: 'Kombi'})
  await saveVehicle({plate: 'BG333AA'})
  await recordHelpRequest(helpRequest('guma'))
  await startSession(session)
  await expectBoth(['BG111AA Golf', 'BG222AA Kombi', 'BG333AA'], ['guma'])
  expect(refusals()).toEqual([])
})

test('correcting or deleting an offline plate leaves the other phone’s same plate alone', async () => {
  await bootSignedIn()
  network.online = false
  await elsewhere('POST', '/vehicles', {plate: 'BG111AA', nickname: 'Golf'})
  await elsewhere('POST', '/vehicles', {plate: 'BG222AA'})
  await saveVehicle({plate: 'BG111AA', nickname: 'Fića'})
  await saveVehicle({...vehicleWith('BG111AA'), plate: 'BG112AA'})
  await saveVehicle({plate: 'BG222AA'})
  await removeVehicle(vehicleWith('BG222AA').id)
  await expectBoth(['BG111AA Golf', 'BG112AA Fića', 'BG222AA'])
})

test('two plates swapped offline arrive in order, after a restart', async () => {
  await elsewhere('POST', '/vehicles', {plate: 'BG111AA', nickname: 'Golf'})
  await elsewhere('POST', '/vehicles', {plate: 'BG222AA', nickname: 'Kombi'})
  await bootSignedIn()
  network.online = false
  await saveVehicle({...vehicleWith('BG111AA'), plate: 'BG999AA'})
  await saveVehicle({...vehicleWith('BG222AA'), plate: 'BG111AA'})
  await saveVehicle({...vehicleWith('BG999AA'), plate: 'BG222AA'})
  await boot()
  await expectBoth(['BG111AA Kombi', 'BG222AA Golf'])
})

test('an edit does not bring back a vehicle deleted elsewhere, and blocks nothing', async () => {
  const {id} = await elsewhere('POST', '/vehicles', {plate: 'BG111AA'})
  await bootSignedIn()
  network.online = false
  await elsewhere('DELETE', `/vehicles/${id}`)
  await saveVehicle({id, plate: 'BG111AA', nickname: 'Golf'})
  await saveVehicle({plate: 'BG222AA'})
  await expectBoth(['BG222AA'])
  expect(refusals()).toEqual(['/problems/not-found'])
})

test('an answer fetched before an edit does not undo it, even for a moment', async () => {
  const {id} = await elsewhere('POST', '/vehicles', {plate: 'BG111AA'})
  await bootSignedIn()
  const seen = []
  network.intercept = async (path, init) => {
    if (init.method === 'PATCH') seen.push(...onPhone().vehicles)
    if (path !== '/api/vehicles' || vehicleWith('BG111AA').nickname) return undefined
    const older = await network.fetch(path, init)
    await saveVehicle({id, plate: 'BG111AA', nickname: 'Golf'})
    return older
  }
  await syncNow()
  await expectBoth(['BG111AA Golf'])
  expect(seen).toEqual(['BG111AA Golf'])
})

test.each([
  ['a 429', () => problemAnswer(429)],
  ['a 503', () => problemAnswer(503)],
  ['a captive portal', portalPage],
  ['a portal’s plain OK', () => new Response('OK')],
  ['a lost answer', lostAnswer],
])('after %s the changes wait, and then arrive once', async (_name, answer) => {
  const {id} = await elsewhere('POST', '/vehicles', {plate: 'BG111AA'})
  await bootSignedIn()
  network.intercept = answer
  await removeVehicle(id)
  await saveVehicle({plate: 'BG222AA'})
  await recordHelpRequest(helpRequest('guma'))
  await syncNow()
  expect(refusals()).toEqual([undefined, undefined, undefined])
  network.intercept = null
  await expectBoth(['BG222AA'], ['guma'])
})

test.each([
  [429, () => '120'],
  [503, () => new Date(Date.now() + 120_000).toUTCString()],
])('after a %d with Retry-After nothing is sent until that time', async (status, retryAfter) => {
  await bootSignedIn()
  network.intercept = () => {
    const answer = problemAnswer(status)
    answer.headers.set('Retry-After', retryAfter())
    return answer
  }
  await saveVehicle({plate: 'BG111AA'})
  await syncNow()

  Object.assign(network, {intercept: null, requests: []})
  controlTime(Date.now() + 60_000)
  await saveVehicle({plate: 'BG222AA'})
  await syncNow()
  expect(network.requests).toEqual([])

  jest.setSystemTime(Date.now() + 61_000)
  await expectBoth(['BG111AA', 'BG222AA'])
})

test('a refused help request stays in the history while later changes go through', async () => {
  await bootSignedIn()
  network.intercept = (path, {method}) =>
    path === '/api/help-requests' && method === 'POST' ? problemAnswer(400) : undefined
  await recordHelpRequest(helpRequest('guma'))
  await saveVehicle({plate: 'BG111AA'})
  await syncNow()
  expect(await onServer(session)).toEqual({vehicles: ['BG111AA'], notes: []})
  expect(onPhone()).toEqual({vehicles: ['BG111AA'], notes: ['guma']})
})

test('an edit takes the place of its vehicle’s refused add, also one that did arrive', async () => {
  await bootSignedIn()
  network.intercept = lostAnswer
  await saveVehicle({plate: 'BG111AA'})
  await saveVehicle({...vehicleWith('BG111AA'), nickname: 'Golf'})
  await syncNow()
  network.intercept = (_path, {body}) =>
    body?.includes('"nickname":null') ? problemAnswer(403) : undefined
  await expectBoth(['BG111AA Golf'])
  expect(refusals()).toEqual([])
})

test('a nickname edited offline leaves a plate corrected on another phone', async () => {
  const {id} = await elsewhere('POST', '/vehicles', {plate: 'BG111AA'})
  await bootSignedIn()
  network.online = false
  await elsewhere('PATCH', `/vehicles/${id}`, {plate: 'BG112AA'})
  await saveVehicle({id, plate: 'BG111AA', nickname: 'Golf'})
  await expectBoth(['BG112AA Golf'])
})

test('a form that opened before another phone’s edit arrived does not undo it', async () => {
  const opened = await elsewhere('POST', '/vehicles', {plate: 'BG111AA'})
  await elsewhere('PATCH', `/vehicles/${opened.id}`, {plate: 'BG112AA'})
  await bootSignedIn()
  await saveVehicle({...opened, nickname: 'Golf'}, opened)
  await expectBoth(['BG112AA Golf'])
})

test('a change that always gets a 500 is set aside, stays in sight and can be retried', async () => {
  await bootSignedIn()
  network.online = false
  await saveVehicle({plate: 'BG111AA'})
  await saveVehicle({plate: 'BG222AA'})
  network.online = true
  network.intercept = (_path, {body}) =>
    body?.includes('BG111AA') ? problemAnswer(500) : undefined
  for (let run = 0; run < 3; run++) await syncNow()
  expect(refusals()).toEqual(['/problems/test'])
  expect((await onServer(session)).vehicles).toEqual(['BG222AA'])
  expect(onPhone().vehicles).toEqual(['BG111AA', 'BG222AA'])

  network.intercept = null
  await setRefusal(useOutbox.getState()[0].id, null)
  await expectBoth(['BG111AA', 'BG222AA'])
})

test('an outage sets nothing aside, however long it lasts', async () => {
  await bootSignedIn()
  network.intercept = () => problemAnswer(500)
  await saveVehicle({plate: 'BG111AA'})
  for (let run = 0; run < 5; run++) await syncNow()
  expect(refusals()).toEqual([undefined])
})
