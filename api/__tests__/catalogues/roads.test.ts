import {setImmediate as nextTurn} from 'node:timers/promises'

import {roads} from '@roadside/core/content/kinds/roads'
import {expect, test} from 'vitest'

import {exportJson} from '../../src/catalogues/exportFile'
import {RecordFile} from '../../src/files/recordFile'
import {seedContent} from '../../src/stand-in/content/seedContent'
import {appWithStaff} from './staff'

const {app, list, put, replace} = await appWithStaff()
await seedContent(app.services)

const geoJson = (coordinates) =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: [{properties: {ref: 'A1'}, geometry: {type: 'LineString', coordinates}}],
  })

test('GeoJSON replaces the sample sketch, and its export comes back unchanged', async () => {
  await expect
    .poll(() => list('roads'), {timeout: 20_000})
    .toContainEqual(expect.objectContaining({ref: 'A4', eRoad: 'E80'}))
  await replace(
    'roads',
    geoJson([
      [20, 44],
      [21, 45],
    ])
  )
  expect(await list('roads')).toMatchObject([{class: 'motorway', ref: 'A1'}])
  expect((await put('roads', await exportJson(app.db, roads))).body.unchanged).toBe(1)
})

test('a refused line is named, and the roads stay', async () => {
  const before = await list('roads')
  const {body} = await replace(
    'roads',
    geoJson([
      [44, 20],
      [45, 21],
    ])
  )
  expect(body.errors).toMatchObject([
    {field: 'features.1', detail: expect.stringMatching(/swapped/)},
  ])
  expect(await list('roads')).toEqual(before)
})

const SHORT = JSON.parse(
  geoJson([
    [20, 44],
    [21, 45],
  ])
).features[0]

test('a single feature is read too, and a document that breaks off is refused', async () => {
  await replace('roads', `\ufeff${JSON.stringify({...SHORT, properties: {ref: 'A2'}})}\r\n`)
  expect(await list('roads')).toMatchObject([{ref: 'A2'}])
  const {body} = await replace('roads', JSON.stringify({features: [SHORT]}).slice(0, -2))
  expect(body.errors).toMatchObject([{detail: expect.stringMatching(/malformed/)}])
})

test('other work runs while a large document is read', async () => {
  const bytes = Buffer.from(JSON.stringify({features: Array(5000).fill(SHORT)}))
  const layout = {schema: roads.stored, key: 'id', maxRows: 1, fromDocument: roads.fromDocument}
  let isRead = false
  const reading = RecordFile.open(bytes, layout).then(() => (isRead = true))
  for (let turn = 0; turn < 20; turn++) await nextTurn()
  expect(isRead).toBe(false)
  await reading
})
