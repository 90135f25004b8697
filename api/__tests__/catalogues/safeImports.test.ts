import {MINUTE_MS} from '@roadside/core/calendar'
import {roadEvents} from '@roadside/core/content/kinds/roadEvents'
import {sql} from 'drizzle-orm'
import {beforeEach, expect, test} from 'vitest'

import {listRows, removeItems} from '../../src/catalogues/edits'
import {exportCsv, exportJson} from '../../src/catalogues/exportFile'
import {catalogueItems, catalogueRevisions} from '../../src/catalogues/tables'
import {appWithStaff} from './staff'

const {app, list, put, replace, update} = await appWithStaff()

const HEADER = 'id,kind,title,lat,lon,waitCarMin'
const events = () => list('road-events')
const ids = async () => (await events()).map(({id}) => id)
const exported = async () => JSON.parse(await exportJson(app.db, roadEvents))
const details = ({body}) => body.errors.map(({detail}) => detail)

beforeEach(async () => {
  await replace('road-events', `${HEADER}\na,border,Horgos,44,20,40\nb,toll,Bubanj,44,20,`)
  app.clock.advance(MINUTE_MS)
})

test('a file that would remove rows stops and names them', async () => {
  expect(details(await put('road-events', `${HEADER}\nc,toll,C,44,20,`))).toEqual([
    expect.stringMatching(/would remove.*--remove.*: a, b$/),
  ])
  expect(await ids()).toEqual(['a', 'b'])
})

test('a dry run shows each row before and after', async () => {
  const {body} = await put('road-events?dryRun=true', `${HEADER}\na,border,Horgos,44,20,50`)
  expect(body.preview).toMatchObject([
    {id: 'a', before: {waitCarMin: 40}, after: {waitCarMin: 50}},
    {id: 'b', before: {title: {sr: 'Bubanj'}}, after: null},
  ])
})

test.each([
  ['replacing', (file) => put('road-events', file)],
  ['updating', (file) => update('road-events', file)],
])('%s from an older export changes only what was edited in it', async (_, send) => {
  const file = await exportCsv(app.db, roadEvents)
  await update('road-events', [{id: 'a', waitCarMin: 180}])
  const [fed] = await events()
  app.clock.advance(MINUTE_MS)

  const copiedRow = file.trimEnd().split('\r\n').at(-1).replace(/^b/, 'c')
  const {body} = await send(file.replace('Bubanj', 'Vrčin') + copiedRow)
  expect(body).toMatchObject({added: ['c'], changed: ['b'], newer: ['a']})
  expect(await events()).toMatchObject([fed, {title: 'Vrčin'}, {title: 'Bubanj'}])
})

test('a value changed both in the file and since the export is named', async () => {
  const [a, b] = await exported()
  await update('road-events', [{id: 'a', waitCarMin: 180}])
  expect(details(await put('road-events', [{...a, waitCarMin: 60}, b]))).toEqual([
    expect.stringMatching(/^Row 1, column waitCarMin, "60": Someone else.*It is now: 180$/),
  ])
  expect((await put('road-events', [{...a, waitCarMin: '3 sata'}, b])).status).toBe(200)
  await put('road-events', [{...a, exportMark: ''}, b])
  expect(await events()).toMatchObject([{waitCarMin: 40}, {}])
})

test('rows added or removed since the export stay so, even with --remove', async () => {
  const [a, b] = await exported()
  await update('road-events', `${HEADER}\nc,toll,C,44,20,`)
  const by = {author: {kind: 'staff', name: 'ana'}, now: app.services.now()}
  await removeItems(app.db, roadEvents, await listRows(app.db, roadEvents, ['b']), by)

  expect((await replace('road-events', [a, b])).body).toMatchObject({added: [], newer: ['b', 'c']})
  expect(await ids()).toEqual(['a', 'c'])
  expect(details(await replace('road-events', [a, {...b, title: 'B2'}]))).toEqual([
    expect.stringContaining('removed from the catalogue since'),
  ])
})

test('an export fills another database', async () => {
  const file = await exported()
  await app.db.delete(catalogueItems)
  await app.db.delete(catalogueRevisions)
  await update('road-events', `${HEADER}\nz,toll,Z,44,20,`)
  expect((await update('road-events', file)).body.added).toEqual(['a', 'b'])
})

test('a new row is told which fields it lacks', async () => {
  expect(details(await update('road-events', 'id,kind,title\nc,toll,C'))).toEqual([
    expect.stringMatching(/also needs: lat, lon$/),
  ])
})

test.each([
  ['latitude;lng', `"44°48'36""N";20,46`],
  ['lat, lon', '44.81, 20.46'],
  ['Координате', '44,81 20,46'],
])('a place under the heading %s', async (heading, cells) => {
  await update('road-events', `id;${heading}\na;${cells}`)
  expect(await events()).toMatchObject([{lat: 44.81, lon: 20.46}, {}])
})

test('a change made with SQL is served, and a row that it broke holds up no other', async () => {
  app.services.log.level = 'silent'
  await app.db.execute(sql`update catalogue_items
    set item = jsonb_set(item, '{title}', case id when 'a' then '{"sr": "SQL"}' else '{}' end::jsonb)`)
  await expect.poll(events, {timeout: 20_000}).toMatchObject([{title: 'SQL'}])
  await app.db.execute(sql`delete from catalogue_items`)
  await expect.poll(events, {timeout: 20_000}).toEqual([])
})
