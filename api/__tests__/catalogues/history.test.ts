import {MINUTE_MS} from '@roadside/core/calendar'
import {roadEvents} from '@roadside/core/content/kinds/roadEvents'
import {sql} from 'drizzle-orm'
import {beforeEach, expect, test} from 'vitest'

import {
  addItem,
  changeItem,
  emptyCatalogue,
  listRows,
  removeItems,
  setFields,
} from '../../src/catalogues/edits'
import {exportCsv} from '../../src/catalogues/exportFile'
import {readHistory, undoChange} from '../../src/catalogues/history'
import {KEPT_HISTORY} from '../../src/catalogues/pruneHistory'
import {readRows} from '../../src/catalogues/store'
import {contentChanges} from '../../src/catalogues/tables'
import {appWithStaff} from './staff'

const {app, replace, update} = await appWithStaff()
const {db} = app

const by = (name) => ({author: {kind: 'staff', name}, now: app.services.now()})
const row = async (id) => (await listRows(db, roadEvents, [id]))[0]
const history = async (query = {}) => (await readHistory(db, {limit: 10, ...query})).changes
const undoLast = async () => undoChange(db, (await history())[0].id, by('ana'))
const save = (seen, fields, name = 'ana') =>
  changeItem(db, roadEvents, {...seen, fields: {...seen.fields, ...fields}}, by(name))
const problem = (name) => ({type: `/problems/${name}`})

beforeEach(async () => {
  await replace(
    'road-events',
    'id,kind,title,lat,lon,waitCarMin\na,border,A,44,20,40\nb,toll,B,44,20,\nc,toll,C,44,20,'
  )
  await db.delete(contentChanges)
  app.clock.advance(MINUTE_MS)
})

test('the history says who changed what, and leaves out what changed nothing', async () => {
  await update('road-events', [{id: 'a', waitCarMin: 180}])
  app.clock.advance(MINUTE_MS)
  await update('road-events', [{id: 'a', waitCarMin: 180}])
  await save(await row('b'), {title: 'Bubanj'})

  expect(await history()).toMatchObject([
    {
      author: {kind: 'staff', name: 'ana'},
      action: 'edit',
      at: app.services.now().toISOString(),
      changed: 1,
    },
    {
      author: {kind: 'feed'},
      items: [{id: 'a', before: {waitCarMin: 40}, after: {waitCarMin: 180}}],
    },
  ])
  expect(await history({itemId: 'b'})).toHaveLength(1)
  expect(await history({authorKinds: ['feed']})).toHaveLength(1)
})

test('undo brings back every row of an import, in its place and with its time', async () => {
  const before = await readRows(db, roadEvents)
  await replace(
    'road-events',
    'id,kind,title,lat,lon,waitCarMin\na,border,A,44,20,5\nd,toll,D,44,20,'
  )
  const imported = await readRows(db, roadEvents)
  await undoLast()
  expect(await readRows(db, roadEvents)).toEqual(before)
  await undoLast()
  expect(await readRows(db, roadEvents)).toEqual(imported)
})

test('an emptied catalogue can be had back', async () => {
  await emptyCatalogue(db, roadEvents, by('ana'))
  expect(await listRows(db, roadEvents)).toEqual([])
  await undoLast()
  expect((await listRows(db, roadEvents)).map(({id}) => id)).toEqual(['a', 'b', 'c'])
})

test('undo refuses, whole, once a row has changed again', async () => {
  await update('road-events', [
    {id: 'a', title: 'A2'},
    {id: 'b', title: 'B2'},
  ])
  const [{id}] = await history()
  await save(await row('b'), {title: 'B3'})
  await expect(undoChange(db, id, by('ana'))).rejects.toMatchObject(problem('changed-since'))
  expect((await row('a')).fields.title).toEqual({sr: 'A2'})
})

test('undo takes back a wait that was since confirmed, and keeps what others did to other fields', async () => {
  const {waitCarAt} = (await row('a')).fields
  await save(await row('a'), {waitCarMin: 400, title: 'Slip'})
  const [{id}] = await history()
  app.clock.advance(MINUTE_MS)
  await update('road-events', [{id: 'a', waitCarMin: 400, waitTruckMin: 90}])

  await undoChange(db, id, by('ana'))
  const {fields} = await row('a')
  expect(fields).toMatchObject({title: {sr: 'A'}, waitCarMin: 40, waitCarAt, waitTruckMin: 90})
  expect(fields.waitTruckAt).not.toBe(waitCarAt)
})

test('undo refuses to leave a row that breaks a rule, or to remove one that was edited', async () => {
  await save(await row('b'), {kind: 'border'})
  await addItem(db, roadEvents, {...(await row('a')).fields, id: 'd'}, by('ana'))
  const changes = await history()
  await update(
    'road-events',
    ['b', 'd'].map((id) => ({id, waitCarMin: 5}))
  )
  for (const {id} of changes) {
    await expect(undoChange(db, id, by('ana'))).rejects.toMatchObject(problem('changed-since'))
  }
})

test('a person’s confirmation of a wait is recorded, and can be taken back', async () => {
  const seen = await row('a')
  await setFields(db, roadEvents, [{...seen, fields: {waitCarMin: 40}}], by('ana'))
  expect(await history()).toMatchObject([{author: {name: 'ana'}, changed: 1}])
  await undoLast()
  expect(await row('a')).toEqual(seen)
})

test('a title stored with a line break stops neither a feed nor its own export', async () => {
  await db.execute(sql`update catalogue_items
    set item = jsonb_set(item, '{title,sr}', to_jsonb(E'Horgoš\\nizlaz'::text)) where id = 'a'`)
  const file = await exportCsv(db, roadEvents)
  expect((await update('road-events', [{id: 'a', waitCarMin: 5}])).status).toBe(200)
  expect((await replace('road-events', file)).status).toBe(200)
  expect((await row('a')).fields).toMatchObject({title: {sr: 'Horgoš izlaz'}, waitCarMin: 5})
})

test('two editors keep each other’s fields, and the second to change one field is stopped', async () => {
  const seen = await row('a')
  await update('road-events', [{id: 'a', waitCarMin: 180}])
  expect((await save(seen, {title: 'Ana'})).fields).toMatchObject({
    title: {sr: 'Ana'},
    waitCarMin: 180,
  })

  await expect(save(seen, {title: 'Bora'}, 'bora')).rejects.toMatchObject({
    ...problem('edit-conflict'),
    particulars: {members: {fields: ['title'], current: {fields: {title: {sr: 'Ana'}}}}},
  })
  const confirmOldWait = setFields(
    db,
    roadEvents,
    [{...seen, fields: {waitCarMin: 40}}],
    by('bora')
  )
  await expect(confirmOldWait).rejects.toMatchObject(problem('edit-conflict'))
  await expect(removeItems(db, roadEvents, [seen], by('bora'))).rejects.toMatchObject(
    problem('edit-conflict')
  )
})

test('a new item needs a free id and valid fields', async () => {
  const add = (fields) =>
    addItem(db, roadEvents, {kind: 'toll', title: 'D', lat: 44, lon: 20, ...fields}, by('ana'))
  await expect(add({id: 'a'})).rejects.toMatchObject(problem('id-taken'))
  await expect(add({id: 'd', lat: 20})).rejects.toMatchObject({particulars: {field: 'lat'}})
  await removeItems(db, roadEvents, [await add({id: 'd'})], by('ana'))
  expect(await history()).toMatchObject([{removed: 1}, {added: 1}])
})

test.each([
  ['changes', KEPT_HISTORY.feeds.changes, 1],
  ['items', 50, KEPT_HISTORY.feeds.items / 50],
])(
  'a feed’s history stops at its limit of %s, and spares what people did',
  async (_, count, size) => {
    await save(await row('b'), {title: 'Ours'})
    await db.execute(sql`insert into content_changes (catalogue, author_kind, action, at, changed)
    select 'road-events', 'feed', 'file', now(), ${size} from generate_series(1, ${count})`)
    await update('road-events', [{id: 'a', waitCarMin: 1}])
    expect((await readHistory(db, {authorKinds: ['feed'], limit: 0})).total).toBe(count)
    expect(await history({authorKinds: ['staff']})).toHaveLength(1)
  }
)
