import {DAY_MS, MINUTE_MS} from '@roadside/core/calendar'
import {ads} from '@roadside/core/content/kinds/ads'
import {roadEvents} from '@roadside/core/content/kinds/roadEvents'
import {CATALOGUES} from '@roadside/core/content/registry'
import {sql} from 'drizzle-orm'
import fc from 'fast-check'
import {beforeEach, describe, expect, onTestFinished, test} from 'vitest'

import {fitsCsv} from '../../src/files/columns'
import {exportCsv, exportJson} from '../../src/catalogues/exportFile'
import {readRows} from '../../src/catalogues/store'
import {catalogueItems, contentChanges} from '../../src/catalogues/tables'
import {seedContent} from '../../src/stand-in/content/seedContent'
import {startApp} from '../support/app'
import {appWithStaff, STAFF_TOKEN} from './staff'

const NOW = '2027-03-05T10:00:00.000Z'
const {app, list, put, replace, update} = await appWithStaff()

beforeEach(async () => {
  app.clock.set(NOW)
  await app.db.delete(catalogueItems)
  await app.db.delete(contentChanges)
  await seedContent(app.services)
})

const NO_CHANGES = {added: [], changed: [], removed: []}
const events = (...rows) => ['id,kind,title,lat,lon', ...rows].join('\n')
const event = async (id) => (await list('road-events')).find((each) => each.id === id)
const storedEvents = () => readRows(app.db, roadEvents)

describe.each(CATALOGUES)('$name', (catalogue) => {
  test('an export imports back with no change', async () => {
    const {name} = catalogue
    const before = await readRows(app.db, catalogue)
    const files = [await exportJson(app.db, catalogue)]
    if (fitsCsv(catalogue.stored)) files.push(await exportCsv(app.db, catalogue))
    app.clock.advance(MINUTE_MS)
    for (const file of files) {
      const {body} = await replace(name, file)
      expect(body).toMatchObject({dryRun: false, ...NO_CHANGES, unchanged: before.length})
    }
    expect(await readRows(app.db, catalogue)).toEqual(
      before.map((row) => ({...row, sample: false}))
    )
  })
})

test('a file replaces the catalogue, in its own order, and the answer says how', async () => {
  await replace('road-events', events('a,toll,A,44,20', 'b,toll,B,44,20', 'c,toll,C,44,20'))
  app.clock.advance(MINUTE_MS)
  const {body} = await replace(
    'road-events',
    events('d,toll,D,44,20', 'b,toll,B2,44,20', 'a,toll,A,44,20')
  )

  expect(body).toMatchObject({
    dryRun: false,
    added: ['d'],
    changed: ['b'],
    removed: ['c'],
    unchanged: 1,
  })
  expect(await list('road-events')).toMatchObject([
    {id: 'd', updatedAt: '2027-03-05T10:01:00.000Z'},
    {id: 'b', updatedAt: '2027-03-05T10:01:00.000Z', title: 'B2'},
    {id: 'a', updatedAt: NOW},
  ])
})

test('a dry run reports and saves nothing, and a misspelt one is refused', async () => {
  const before = await storedEvents()
  const {body} = await put('road-events?dryRun=true', events('a,toll,A,44,20'))
  expect(body).toMatchObject({dryRun: true, added: ['a'], removed: before.map(({item}) => item.id)})
  expect((await put('road-events?dry-run=true', events('a,toll,A,44,20'))).status).toBe(400)
  expect(await storedEvents()).toEqual(before)
})

test('one refused row keeps every row out', async () => {
  const before = await storedEvents()
  const {status} = await replace('road-events', events('a,toll,A,44,20', 'b,toll,,44,20'))
  expect(status).toBe(422)
  expect(await storedEvents()).toEqual(before)
})

test('a database failure in a later batch undoes the earlier ones', async () => {
  const before = await storedEvents()
  await app.db.execute(
    sql`alter table catalogue_items add constraint full_disk check (position < 1200)`
  )
  onTestFinished(() => app.db.execute(sql`alter table catalogue_items drop constraint full_disk`))
  const rows = Array.from({length: 1500}, (_, index) => `e${index},toll,T,44,20`)
  app.services.log.level = 'silent'
  expect((await replace('road-events', events(...rows))).status).toBe(500)
  expect(await storedEvents()).toEqual(before)
})

test('a refusal in a later batch undoes the earlier ones', async () => {
  const before = await storedEvents()
  const rows = Array.from({length: 300}, (_, index) => `e${index},toll,T,44,20`)
  const {body} = await replace('road-events', events(...rows, 'e0,toll,T,44,20'))
  expect(body.errors).toEqual([{row: 302, field: 'id', detail: expect.stringContaining('same id')}])
  expect(await storedEvents()).toEqual(before)
})

test('a long list is served whole and in order, also after a change to one row', async () => {
  const ids = Array.from({length: 1001}, (_, index) => `e${index}`)
  await replace('road-events', events(...ids.map((id) => `${id},toll,T,44,20`)))
  // The clock stands still, so the row's time does not give the change away.
  await update('road-events', [{id: 'e500', title: 'Changed'}])
  expect((await list('road-events')).map(({id, title}) => [id, title])).toEqual(
    ids.map((id) => [id, id === 'e500' ? 'Changed' : 'T'])
  )
})

test('a feed changes only the fields that it names, and confirms those it repeats', async () => {
  const before = await storedEvents()
  app.clock.advance(MINUTE_MS)
  const {body} = await update(
    'road-events',
    'id;waitCarMin\nhorgos-exit;90\nhorgos-entry;20\nsid-exit;'
  )

  expect(body).toMatchObject({...NO_CHANGES, changed: ['horgos-exit', 'sid-exit'], unchanged: 1})
  expect(await event('horgos-exit')).toMatchObject({
    title: 'Horgoš, exit',
    waitCarMin: 90,
    waitTruckMin: 240,
  })
  expect(await event('sid-exit')).toMatchObject({waitCarMin: null})
  expect(await event('horgos-entry')).toMatchObject({updatedAt: '2027-03-05T10:01:00.000Z'})
  expect(await event('sid-entry')).toMatchObject({updatedAt: NOW})
  expect((await storedEvents()).map(({item}) => item.id)).toEqual(before.map(({item}) => item.id))
})

test('an update adds a whole row at the end, and refuses part of an unknown one', async () => {
  await update('road-events', events('new,toll,Nova,44,20'))
  expect((await list('road-events')).at(-1).id).toBe('new')
  const {body} = await update('road-events', [{id: 'horgos', waitCarMin: 5}])
  expect(body.errors).toEqual([
    {row: 1, field: 'id', detail: expect.stringContaining('no item with this id')},
  ])
})

test('feeds that run at once lose none of each other’s fields', async () => {
  const changes = [{waitCarMin: 1}, {waitTruckMin: 2}, {lat: 46}, {lon: 20}]
  await Promise.all(
    changes.map((change) => update('road-events', [{id: 'horgos-exit', ...change}]))
  )
  expect(await event('horgos-exit')).toMatchObject(Object.assign({}, ...changes))
})

test('Latin is served as written in both scripts, and missing English falls back to it', async () => {
  await replace('road-events', events('a,toll,Nadživeti Đerdap,44,20', 'b,toll,Ђердап,44,20'))
  const titles = async (language) => (await list('road-events', language)).map(({title}) => title)
  expect(await titles('sr-Cyrl')).toEqual(['Nadživeti Đerdap', 'Ђердап'])
  expect(await titles('sr-Latn')).toEqual(['Nadživeti Đerdap', 'Đerdap'])
  expect(await titles('en')).toEqual(['Nadživeti Đerdap', 'Đerdap'])
  expect(JSON.parse(await exportJson(app.db, roadEvents))[0].title).toEqual({
    sr: 'Nadživeti Đerdap',
  })
})

test('any text survives an export, in which no cell starts a formula', async () => {
  const unit = fc.constantFrom(...'=+-@\'",;\t\n aЂ1')
  const texts = fc.sample(fc.string({unit, minLength: 1, maxLength: 8}), {seed: 7, numRuns: 1500})
  const items = texts
    .filter((text) => text.trim())
    .map((body, id) => ({id, title: 'Oglas', body, linkUrl: 'https://example.com'}))
  await replace('ads', items)

  const file = await exportCsv(app.db, ads)
  expect(file).not.toMatch(/(^|[,\t\n]|^\d+;)"*[=+\-@]/m)
  expect((await replace('ads', file)).body).toMatchObject({...NO_CHANGES, unchanged: items.length})
})

test('a demo restarted later redates its samples and keeps what was imported', async () => {
  await update('road-events', [{id: 'works-beska', title: 'Naši radovi', validTo: '1.1.2030.'}])
  await replace('ads', [{id: 'ours', title: 'Naš oglas', linkUrl: 'https://example.com'}])
  app.clock.advance(100 * DAY_MS)
  await seedContent(app.services)

  await expect.poll(() => event('closure-djerdap'), {timeout: 20_000}).toBeDefined()
  expect(await event('works-beska')).toMatchObject({title: 'Naši radovi'})
  expect((await readRows(app.db, ads)).map(({item}) => item.id)).toEqual(['ours'])
})

test('only the staff token opens the import', async () => {
  const file = events('a,toll,A,44,20')
  for (const client of [app.guest, await app.newUser(), app.withToken(`${STAFF_TOKEN}x`)]) {
    expect((await client.put('/staff/road-events', file)).status).toBe(401)
    expect((await client.patch('/staff/road-events', file)).status).toBe(401)
  }
})

test('with no token configured there is no import', async () => {
  const plain = await startApp()
  onTestFinished(plain.close)
  expect((await plain.withToken('null').put('/staff/ads', [])).status).toBe(404)
  expect((await plain.guest.get('/ads')).body).toEqual([])
})
