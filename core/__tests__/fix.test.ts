import {expect, test} from 'vitest'

import {betterFix, fixFrom, locationState} from '../src/help/fix'

const reading = (latitude, longitude, accuracy) => ({
  coords: {latitude, longitude, accuracy},
  timestamp: 5,
})
const fix = (accuracyM, takenAt = 0) => ({lat: 44, lon: 20, accuracyM, takenAt})

test.each([
  [11.6, 12],
  [0.2, 1],
  [0, null],
  [-1, null],
  [null, null],
])('an accuracy of %s is read as %s', (reported, accuracyM) => {
  expect(fixFrom(reading(44, 20, reported))).toEqual({lat: 44, lon: 20, accuracyM, takenAt: 5})
})

test('0,0 and coordinates off the globe are no fix', () => {
  expect([reading(0, 0, 5), reading(NaN, 20, 5), reading(91, 20, 5)].map(fixFrom)).toEqual([
    null,
    null,
    null,
  ])
})

test('the newer fix wins, except a rough one moments after a good one', () => {
  expect(betterFix(fix(10, 9000), fix(5, 0))).toEqual(fix(10, 9000))
  expect(betterFix(fix(10, 0), fix(2000, 9000))).toEqual(fix(10, 0))
  expect(betterFix(fix(10, 0), fix(2000, 31_000))).toEqual(fix(2000, 31_000))
})

test.each([
  ['searching', {access: null, fix: null}, 0],
  ['noFix', {access: 'precise', fix: null, overdue: true}, 0],
  ['good', {access: 'precise', fix: fix(500)}, 120_000],
  ['weak', {access: 'precise', fix: fix(501)}, 0],
  ['weak', {access: 'precise', fix: fix(null)}, 0],
  ['stale', {access: 'precise', fix: fix(5)}, 120_001],
  ['approximate', {access: 'approximate', fix: fix(2000)}, 0],
  ['servicesOff', {access: 'servicesOff', fix: fix(5)}, 0],
])('the state is %s for %j', (state, locating, now) => {
  expect(locationState({overdue: false, ...locating}, now)).toBe(state)
})
