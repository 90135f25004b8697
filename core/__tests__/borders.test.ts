import {describe, expect, test} from 'vitest'

import {isClosure} from '../src/roadEvents'
import {camerasAt, crossingsOf, readBorderTitle} from '../src/roads/crossings'
import {currentCarWait, WAIT_TRUSTED_MS, waitOf} from '../src/roads/waits'

const NOW = Date.parse('2027-01-06T12:00:00Z')
const ago = (ms) => new Date(NOW - ms).toISOString()
const border = (fields) => ({
  kind: 'border',
  title: 'Horgoš, izlaz',
  lat: 46.17,
  lon: 19.97,
  waitCarMin: 45,
  waitTruckMin: 0,
  updatedAt: ago(0),
  ...fields,
})

describe('a wait', () => {
  test('has its own age, whenever the event last changed', () => {
    const event = border({waitCarAt: ago(WAIT_TRUSTED_MS), waitTruckAt: ago(WAIT_TRUSTED_MS + 1)})
    expect(waitOf(event, 'car', NOW)).toEqual({minutes: 45, ageMs: WAIT_TRUSTED_MS, isOld: false})
    expect(waitOf(event, 'truck', NOW)).toMatchObject({minutes: 0, isOld: true})
  })

  test('is as old as its event in a copy without its time, and is then no headline', () => {
    expect(currentCarWait(border({updatedAt: ago(60_000)}), NOW)).toBe(45)
    expect(currentCarWait(border({updatedAt: ago(WAIT_TRUSTED_MS + 1)}), NOW)).toBeNull()
  })

  test('never comes from the future', () => {
    expect(waitOf(border({updatedAt: ago(-60_000)}), 'car', NOW).ageMs).toBe(0)
  })

  test('is not given for a closed crossing', () => {
    expect(waitOf(border({closed: true}), 'truck', NOW)).toBeNull()
  })
})

test.each([
  ['condition', null, false],
  ['condition', true, true],
  ['roadwork', true, true],
  ['trafficStop', undefined, true],
  ['trafficStop', false, false],
])('a %s with closed: %s is a closure: %s', (kind, closed, expected) => {
  expect(isClosure({kind, closed})).toBe(expected)
})

describe('crossings', () => {
  test.each([
    ['Сремска Рача, излаз', 'sremska-raca', 'exit'],
    ['Sremska Rača - ULAZ u Srbiju', 'sremska-raca', 'entry'],
    ['Horgoš 2 (exit)', 'horgos-2', 'exit'],
    ['Ulaz', 'ulaz', null],
  ])('%s names its crossing and direction', (title, crossing, direction) => {
    expect(readBorderTitle(title)).toMatchObject({crossing, direction})
  })

  test('gather their events, the exit before the entry', () => {
    const crossings = crossingsOf([
      border({title: 'Štrajk', crossing: 'horgos'}),
      border({title: 'Horgoš, ulaz', country: 'HU'}),
      border({title: 'Šid', direction: 'entry'}),
      border({title: 'Horgoš, izlaz'}),
      border({kind: 'toll'}),
    ])
    expect(
      crossings.map(({title, country, passages}) => [
        title,
        country,
        passages.map(({direction}) => direction),
      ])
    ).toEqual([
      ['Horgoš', 'HU', [null, 'exit', 'entry']],
      ['Šid', null, ['entry']],
    ])
  })

  test('have the border cameras that stand at them', () => {
    const near = {group: 'border', lat: 46.175, lon: 19.97}
    const cameras = [near, {...near, lat: 46}, {...near, group: 'belgrade'}]
    expect(camerasAt(border(), cameras)).toEqual([near])
  })
})
