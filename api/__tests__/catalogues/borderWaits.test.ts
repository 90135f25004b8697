import {HOUR_MS} from '@roadside/core/calendar'
import {roadEvents} from '@roadside/core/content/kinds/roadEvents'
import {sql} from 'drizzle-orm'
import {beforeEach, expect, test} from 'vitest'

import {exportCsv} from '../../src/catalogues/exportFile'
import {appWithStaff} from './staff'

const {app, list, put, replace, update} = await appWithStaff({now: '2027-03-05T12:00:00.250Z'})

const HEADER =
  'id;kind;titleSr;titleEn;descriptionSr;descriptionEn;lat;lon;validFrom;validTo;waitCarMin;waitTruckMin'
const file = (note = '', cars = 45) =>
  `${HEADER}\na;border;Хоргош, излаз;Horgos northbound;${note};;46,17;19,97;;;${cars};240`
const event = async () => (await list('road-events'))[0]
const change = (fields) => update('road-events', JSON.stringify([{id: 'a', ...fields}]))

async function hoursOld() {
  const {waitCarAt, waitTruckAt} = await event()
  const hours = (at) => at && Math.round((app.services.now() - Date.parse(at)) / HOUR_MS)
  return [hours(waitCarAt), hours(waitTruckAt)]
}

beforeEach(async () => {
  await replace('road-events', 'id;kind;title;lat;lon\nother;toll;Drugi;44;20')
  await replace('road-events', file())
  app.clock.advance(5 * HOUR_MS)
})

test.each([
  ['an update of the text', () => change({description: 'Гужва'}), [5, 5]],
  ['the whole row with another text', () => update('road-events', file('Гужва')), [5, 5]],
  ['a replacing file with another text', () => put('road-events', file('Гужва')), [5, 5]],
  ['a replacing file with another wait', () => put('road-events', file('', 50)), [0, 5]],
  ['an update of one wait', () => change({waitCarMin: 50}), [0, 5]],
  ['an update that repeats both', () => change({waitCarMin: 45, waitTruckMin: 240}), [0, 0]],
  ['an update that clears one', () => change({waitTruckMin: null}), [5, null]],
  ['a time in the future', () => change({waitCarAt: '2099-01-01'}), [0, 5]],
])('the ages of the waits after %s', async (_, write, expected) => {
  expect((await write()).status).toBe(200)
  expect(await hoursOld()).toEqual(expected)
})

test('a feed that repeats its own time confirms nothing', async () => {
  const reading = {waitCarMin: 60, waitCarAt: new Date(app.services.now() - HOUR_MS).toISOString()}
  await change(reading)
  app.clock.advance(HOUR_MS)
  await change(reading)
  expect(await hoursOld()).toEqual([2, 6])
})

test('an event of the first format exports, and keeps its wait’s age through a new text', async () => {
  await app.db.execute(sql`update catalogue_items set item = item || '{"kind": "toll"}'`)
  expect(await exportCsv(app.db, roadEvents)).toMatch(/toll.*45;240/)
  await app.db.execute(sql`update catalogue_items set item = (item || '{"kind": "border"}')
    - '{waitCarAt,waitTruckAt,closed,road,crossing,direction,country}'::text[]`)
  await change({description: 'Гужва'})
  expect(await hoursOld()).toEqual([5, 5])
})

test('an event of the first format is unchanged by the file that it came from', async () => {
  await app.db.execute(sql`update catalogue_items
    set item = item - '{waitCarAt,waitTruckAt,closed,road,crossing,direction,country}'::text[]`)
  expect((await put('road-events', file())).body).toMatchObject({changed: [], unchanged: 1})
})

test('an export comes back unchanged, with its ages', async () => {
  const {body} = await put('road-events', await exportCsv(app.db, roadEvents))
  expect(body).toMatchObject({changed: [], unchanged: 1})
  expect(await hoursOld()).toEqual([5, 5])
})

test('a file without the details names its crossing in the title, and may have columns of its own', async () => {
  const [header, row] = file().split('\n')
  expect((await put('road-events', `${header};Izvor\n${row};MUP`)).status).toBe(200)
  expect(await event()).toMatchObject({crossing: 'horgos', direction: 'exit', country: null})
})

test('the details are read as staff write them', async () => {
  await change({road: 'а-1', direction: 'Улаз', country: 'hu', closed: 'da'})
  expect(await event()).toMatchObject({road: 'A1', direction: 'entry', country: 'HU', closed: true})
})

test('a wait on a toll station is refused', async () => {
  const {body} = await change({kind: 'toll', waitTruckMin: null})
  expect(body.errors).toMatchObject([{field: 'waitCarMin'}])
})

test('a camera needs no snapshot', async () => {
  const camera = 'id;name;group;streamUrl;lat;lon\nc;Horgoš;border;https://example.org/a.m3u8;46;20'
  await replace('cameras', camera)
  expect(await list('cameras')).toMatchObject([{snapshotUrl: ''}])
})
