import {expect, test} from 'vitest'

import {allPlaces} from '../src/places/places'
import {territoryOf} from '../src/places/territory'
import {townsAround, whereaboutsOf} from '../src/places/whereabouts'

test('every place has a Serbian Cyrillic name of its own', () => {
  const names = allPlaces().map(({name}) => name.sr)
  expect(names.filter((name) => !/^[Ђ-џ -]+$/.test(name))).toEqual([])
  expect(new Set(names).size).toBe(names.length)
})

test.each([
  [44.003, 21.297, 'Јагодина', 4, 'ne'],
  [44.8125, 20.4612, 'Београд', 0, expect.anything()],
  [43.325, 21.903, 'Ниш', 0, expect.anything()],
  [40.6, 22.99, 'Солун', 7, 'se'],
])('%d, %d is by %s', (lat, lon, sr, km, side) => {
  expect(whereaboutsOf({lat, lon})).toMatchObject({place: {name: {sr}}, km, side})
})

test('nothing is said where no place is near', () => {
  expect(whereaboutsOf({lat: 48.85, lon: 2.35})).toBeNull()
})

test.each([
  ['Jagodina', 44.003, 21.297, ['Belgrade', 'Niš']],
  ['Paraćin', 43.86, 21.43, ['Belgrade', 'Niš']],
  ['Bubanj Potok', 44.72, 20.54, ['Belgrade', 'Niš']],
  ['the Gazela bridge', 44.8, 20.44, ['Novi Sad', 'Niš']],
  ['Inđija', 45.08, 20.13, ['Belgrade', 'Novi Sad']],
  ['Vrbas', 45.6, 19.71, ['Novi Sad', 'Subotica']],
  ['Ruma', 44.97, 19.8, ['Belgrade', 'Sremska Mitrovica']],
  ['Pirot', 43.2, 22.5, ['Niš', 'Sofia']],
  ['Vranje', 42.48, 21.83, ['Niš', 'Skopje']],
  ['Ljig', 44.25, 20.27, ['Belgrade', 'Čačak']],
])('both ways of the motorway by %s are on offer', (_name, lat, lon, ends) => {
  expect(townsAround({lat, lon}).map(({name}) => name.en)).toEqual(expect.arrayContaining(ends))
})

test.each([
  ['Belgrade', 44.81, 20.46, 'serbia'],
  ['Niš', 43.32, 21.9, 'serbia'],
  ['Horgoš', 46.17, 19.98, 'unsure'],
  ['Mali Zvornik', 44.39, 19.11, 'unsure'],
  ['Prizren', 42.21, 20.74, 'unsure'],
  ['Thessaloniki', 40.64, 22.94, 'abroad'],
  ['Timisoara', 45.75, 21.23, 'abroad'],
])('the numbers for %s', (_name, lat, lon, territory) => {
  expect(territoryOf({lat, lon}, 0)).toBe(territory)
})

test('no position, or one that may be far out, settles nothing', () => {
  expect([territoryOf(null, 0), territoryOf({lat: 44.81, lon: 20.46}, 80)]).toEqual([
    'unsure',
    'unsure',
  ])
})
