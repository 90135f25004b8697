import {DAY_MS, HOUR_MS} from '@roadside/core/calendar'
import {expect, test} from 'vitest'

import {appForFile} from '../support/app'
import {newStaff} from './staff'

const app = await appForFile()
const EVENTS = '/staff/content/road-events'
const PLACE = {lat: 44.8, lon: 20.4}

const servedIds = async () => (await app.guest.get('/road-events')).body.map(({id}) => id)
const add = async (staff, fields: object) =>
  (
    await staff.post(`${EVENTS}/items`, {
      fields: {...PLACE, kind: 'roadwork', title: 'Радови', ...fields},
    })
  ).body
const stateOf = async (staff, name: string) =>
  (await staff.get('/staff/content')).body.find((state) => state.name === name)

test.each([
  ['running', null],
  ['announced', '2027-06-01'],
])('a %s event is served at once, ends at once, and comes back by undo', async (id, validFrom) => {
  const staff = await newStaff(app)
  const {version} = await add(staff, {id, validFrom})
  expect(await servedIds()).toContain(id)
  await staff.post(`${EVENTS}/end`, {id, version})
  expect(await servedIds()).not.toContain(id)
  expect((await staff.get(`${EVENTS}/items?only=ended`)).body.data).toMatchObject([
    {id, hasEnded: true},
  ])

  const [ending] = (await staff.get(`/staff/history?itemId=${id}`)).body.data
  expect(ending.author).toEqual({kind: 'staff', name: staff.person.email})
  await staff.post('/staff/history/undo', {id: ending.id})
  expect(await servedIds()).toContain(id)
})

test('the first page names what is missing or stale, and the list finds it', async () => {
  await add(await newStaff(app), {id: 'gate', kind: 'border', title: 'Ђала, излаз', waitCarMin: 20})
  app.clock.advance(15 * DAY_MS)
  const staff = await newStaff(app)
  await add(staff, {id: 'fresh', description: 'Само српски'})
  expect((await stateOf(staff, 'road-events')).concerns).toEqual([
    {concern: 'oldWait', count: 1},
    {concern: 'forgotten', count: 2},
    {concern: 'untranslated', count: 1},
  ])
  expect(await stateOf(staff, 'companies')).toMatchObject({
    count: 0,
    missingIds: ['association', 'insurer'],
  })
  for (const query of ['only=oldWait', 'q=izlaz+djala', 'kind=border']) {
    expect((await staff.get(`${EVENTS}/items?${query}`)).body).toMatchObject({
      data: [{id: 'gate'}],
      total: 1,
    })
  }
})

test('repeating a wait renews it', async () => {
  app.clock.advance(4 * HOUR_MS)
  const staff = await newStaff(app)
  const [{event, version}] = (await staff.get('/staff/waits')).body
  await staff.patch('/staff/waits', {readings: [{id: event.id, version, fields: {waitCarMin: 20}}]})
  expect((await staff.get(`${EVENTS}/items?only=oldWait`)).body.total).toBe(0)
})

test('an upload removes only what its preview showed', async () => {
  const staff = await newStaff(app)
  const file = Buffer.from(JSON.stringify([{id: 'only', kind: 'toll', title: 'Врчин', ...PLACE}]))
  const upload = (approval = '') =>
    staff.post(`${EVENTS}/file?mode=replace${approval && `&approval=${approval}`}`, file)
  const {removed, approval} = (await upload()).body
  expect(await servedIds()).toEqual(expect.arrayContaining(removed))

  await add(staff, {id: 'meanwhile'})
  expect((await upload(approval)).body.type).toBe('/problems/preview-outdated')
  expect((await upload((await upload()).body.approval)).status).toBe(200)
  expect(await servedIds()).toEqual(['only'])
})

test('the starter content fills what is empty', async () => {
  const staff = await newStaff(app)
  expect((await stateOf(staff, 'parking-zones')).count).toBe(0)
  await staff.post('/staff/content/starter')
  expect((await app.guest.get('/parking-zones')).body).not.toEqual([])
})
