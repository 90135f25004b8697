import {expect, test} from 'vitest'

import {MAX_LINES_LENGTH} from '../src/content/fields/roads'
import {roadsFromGeoJson} from '../src/content/roads/geoJson'
import {decodeLines} from '../src/roads/lines'

const line = (coordinates, properties = {ref: 'A1'}) => ({
  type: 'Feature',
  properties,
  geometry: {type: 'LineString', coordinates},
})
const read = (...features) =>
  roadsFromGeoJson({parts: () => [...features, {type: 'FeatureCollection'}], pause: async () => {}})
// prettier-ignore
const SHORT = [[20, 44], [20.1, 44.1]]

test('pieces of one road are joined whichever way they run, and keep only their bends', async () => {
  // prettier-ignore
  const [road, ...others] = await read(
    line([[20.1, 44], [20.2, 44.0001, 85]]),
    line([[20.3, 44.2], [20.3, 44], [20.2, 44.0001]]),
    line([[20, 44], [20.1, 44]]),
    {type: 'Feature', geometry: {type: 'Point', coordinates: [20, 44]}},
    {type: 'Feature', geometry: null}
  )
  expect(others).toEqual([])
  expect(decodeLines(road.lines)).toEqual([
    [
      {lat: 44.2, lon: 20.3},
      {lat: 44, lon: 20.3},
      {lat: 44, lon: 20},
    ],
  ])
})

test.each([
  [{ref: 'A1', class: 'IA', eRoad: 'E75'}, 'motorway', 'A1', 'E75'],
  [{ref: 'A1;A3', highway: 'motorway', int_ref: 'E 70;E 75'}, 'motorway', 'A1', 'E70'],
  [{REF: 'IB-22'}, 'main', '22', null],
  [{Oznaka: 'А2'}, 'motorway', 'A2', null],
  [{ref: 121}, 'regional', '121', null],
  [{ref: null, class: 'link'}, 'regional', null, null],
  [null, 'regional', null, null],
])('%j is a %s road', async (properties, roadClass, ref, eRoad) => {
  expect(await read(line(SHORT, properties))).toMatchObject([{class: roadClass, ref, eRoad}])
})

// prettier-ignore
test.each([
  [[[2_226_000, 5_465_000], [2_227_000, 5_466_000]], /WGS 84/],
  [[[20, 44], null], /WGS 84/],
  [[[2, 48], [3, 48]], /far from Serbia/],
])('the line %j is refused', async (coordinates, cause) => {
  expect(await read(line(SHORT), line(coordinates))).toMatchObject({
    key: 'features.2',
    message: expect.stringMatching(cause),
  })
})

test('a document without lines is refused', async () => {
  for (const features of [[], [null], [{}]]) {
    expect((await read(...features)).message).toMatch(/LineString/)
  }
})

const zigzags = (degrees) =>
  Array.from({length: 600}, (_, road) =>
    line(
      Array.from({length: 150}, (_, at) => [19 + at / 50, 42 + road / 200 + (at % 2) * degrees]),
      {ref: road}
    )
  )

test('a dense network is simplified further, and one that cannot fit is refused', async () => {
  const roads = await read(...zigzags(0.001))
  expect(roads).toHaveLength(600)
  expect(JSON.stringify(roads).length).toBeLessThan(MAX_LINES_LENGTH)
  expect((await read(...zigzags(0.02))).message).toMatch(/too many roads/)
})
