import {randomUUID} from 'node:crypto'

import {MAX_HELP_REQUESTS} from '@roadside/core/contract/helpRequests'
import {eq} from 'drizzle-orm'
import {expect, test} from 'vitest'

import {helpRequests} from '../src/helpRequests/tables'
import {appForFile} from './support/app'

const app = await appForFile()
const sms = (fields = {}) => ({
  id: randomUUID(),
  type: 'towing',
  lat: 44.8125,
  lon: 20.4612,
  accuracyM: 12.5,
  fixedAt: '2027-03-05T08:46:00.000Z',
  place: 'kod Bubanj Potoka',
  note: "Гума'); --",
  plate: 'BG123AB',
  text: 'HELP TOWING LAT 44.81250 LON 20.46120 ACC 13m BG123AB',
  sentAt: '2027-03-05T09:00:00.000Z',
  channel: 'sms',
  ...fields,
})

test('the history returns what was sent, newest first', async () => {
  const member = await app.newUser()
  const call = await member.post('/help-requests', {
    type: 'advice',
    channel: 'call',
    sentAt: '2027-03-05T10:30:00+01:00',
  })
  expect(call.body).toMatchObject({lat: null, text: null, sentAt: '2027-03-05T09:30:00.000Z'})
  const earlier = sms()
  expect(await member.post('/help-requests', earlier)).toMatchObject({status: 201, body: earlier})
  expect((await member.get('/help-requests')).body).toEqual([call.body, earlier])
})

test('a call may lack a type, and a message may not', async () => {
  const member = await app.newUser()
  const call = sms({type: null, channel: 'call', text: null})
  expect((await member.post('/help-requests', call)).body).toEqual(call)
  expect((await member.post('/help-requests', sms({type: null}))).body.detail).toBeDefined()
  expect((await member.get('/help-requests')).body).toEqual([call])
})

test('a repeated id answers the stored request', async () => {
  const member = await app.newUser()
  const sent = sms()
  const answers = await Promise.all([1, 2, 3].map(() => member.post('/help-requests', sent)))
  expect(answers.map(({status}) => status).sort()).toEqual([200, 200, 201])
  expect((await member.post('/help-requests', {...sent, note: 'other'})).body).toEqual(sent)
  expect((await member.get('/help-requests')).body).toEqual([sent])
})

test('an ended session neither adds nor reads back a request', async () => {
  const member = await app.newUser()
  const sent = sms()
  await member.post('/help-requests', sent)
  await member.delete('/auth/session')
  expect((await member.post('/help-requests', sent)).status).toBe(401)
  expect((await member.post('/help-requests', sms())).status).toBe(401)
  expect(await app.db.$count(helpRequests, eq(helpRequests.userId, member.user.id))).toBe(1)
})

test.each([
  ['lat', 90.1],
  ['lon', null],
  ['lon', '20.4'],
  ['accuracyM', -1],
  ['note', 'a\0b'],
  ['note', 'a\ud83d'],
  ['note', 'a'.repeat(121)],
  ['sentAt', '2027-02-30T10:00:00Z'],
  ['sentAt', '0000-01-01T00:00:00Z'],
  ['type', 'rescue'],
  ['id', '1'],
])('%s = %j is refused by name', async (field, value) => {
  const member = await app.newUser()
  const {body} = await member.post('/help-requests', sms({[field]: value}))
  expect(body).toMatchObject({status: 400, errors: [{field}]})
})

test('only the newest are kept', async () => {
  const [member, other] = [await app.newUser(), await app.newUser()]
  await other.post('/help-requests', sms({sentAt: '1970-01-01T00:00:00Z'}))
  const userId = member.user.id
  const old = Array.from({length: MAX_HELP_REQUESTS + 5}, (_, second) =>
    sms({userId, fixedAt: null, sentAt: new Date(second * 1000)})
  )
  await app.db.insert(helpRequests).values(old)
  expect((await member.get('/help-requests')).body).toHaveLength(MAX_HELP_REQUESTS)

  const newest = (await member.post('/help-requests', sms())).body
  const {body: history} = await member.get('/help-requests')
  expect([history[0].id, history.at(-1).id]).toEqual([newest.id, old[6].id])
  expect(await app.db.$count(helpRequests, eq(helpRequests.userId, userId))).toBe(MAX_HELP_REQUESTS)
  expect((await other.get('/help-requests')).body).toHaveLength(1)
})

test('requests that arrive together leave a full history at its limit', async () => {
  const member = await app.newUser()
  const userId = member.user.id
  const old = Array.from({length: MAX_HELP_REQUESTS}, (_, second) =>
    sms({userId, fixedAt: null, sentAt: new Date(second * 1000)})
  )
  await app.db.insert(helpRequests).values(old)

  const burst = Array.from({length: 20}, () => member.post('/help-requests', sms()))
  expect((await Promise.all(burst)).map(({status}) => status)).toEqual(Array(20).fill(201))
  expect(await app.db.$count(helpRequests, eq(helpRequests.userId, userId))).toBe(MAX_HELP_REQUESTS)
})
