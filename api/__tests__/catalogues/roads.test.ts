import {roads} from '@roadside/core/content/kinds/roads'
import {expect, test} from 'vitest'

import {exportJson} from '../../src/catalogues/exportFile'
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
