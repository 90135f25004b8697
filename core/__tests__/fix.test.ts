import {expect, test} from 'vitest'

import {
  betterFix,
  fixFrom,
  locationState,
  staleAge,
  territoryAt,
  watchReader,
} from '../src/help/fix'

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
  expect(fixFrom(reading(44, 20, reported), 5)).toEqual({lat: 44, lon: 20, accuracyM, takenAt: 5})
})

test('0,0 and coordinates off the globe are no fix', () => {
  expect(
    [reading(0, 0, 5), reading(NaN, 20, 5), reading(91, 20, 5)].map((one) => fixFrom(one, 5))
  ).toEqual([null, null, null])
})

test('the newer fix wins, except a rough one moments after a good one', () => {
  expect(betterFix(fix(10, 9000), fix(5, 0), 9000)).toEqual(fix(10, 9000))
  expect(betterFix(fix(10, 0), fix(2000, 9000), 9000)).toEqual(fix(10, 0))
  expect(betterFix(fix(10, 0), fix(2000, 31_000), 31_000)).toEqual(fix(2000, 31_000))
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

const NOW = Date.parse('2027-01-06T22:00:00Z')
const MINUTE = 60_000
const stamped = (lat, offset, accuracy = 5) => ({
  ...reading(lat, 20, accuracy),
  timestamp: NOW + offset,
})
const [NIS, BELGRADE] = [43.32, 44.81]
const IN_2064 = Date.parse('2064-01-01') - NOW
const SAFARI = -31 * 365.25 * 24 * 60 * MINUTE

/** The fix after the last known one and a watch's readings, two seconds apart. */
function follow(lastKnown, readings) {
  const read = watchReader()
  let best = lastKnown && fixFrom(lastKnown, NOW)
  readings.forEach((one, index) => {
    const next = read(one, NOW + index * 2000)
    if (next) best = betterFix(best, next, NOW + index * 2000)
  })
  return {lat: best.lat, age: staleAge(best, NOW + readings.length * 2000)}
}
const live = (offset) => [0, 2000, 4000].map((step) => stamped(BELGRADE, offset + step))

test.each([
  ['one dated 2064', null, [stamped(NIS, IN_2064), ...live(0)]],
  ['one 30 minutes ahead', stamped(NIS, 30 * MINUTE), live(0)],
  ['a rough guess, though stamped 5 minutes behind', stamped(NIS, 0, 2000), live(-5 * MINUTE)],
  ['anything, on Safari’s calendar', stamped(NIS, SAFARI), live(SAFARI)],
])('live readings are fresh, and beat %s', (_name, lastKnown, readings) => {
  expect(follow(lastKnown, readings)).toEqual({lat: BELGRADE, age: null})
})

test.each([
  [IN_2064, {unit: 'unknown'}],
  [30 * MINUTE, {unit: 'unknown'}],
  [SAFARI, {unit: 'unknown'}],
  [NaN, {unit: 'unknown'}],
  [-14 * MINUTE, {unit: 'minutes', count: 14}],
  [-72 * 60 * MINUTE, {unit: 'days', count: 3}],
])('a lone stamp %d ms off is not fresh, however often it is repeated', (offset, age) => {
  expect(follow(null, [stamped(NIS, offset), stamped(NIS, offset)]).age).toEqual(age)
})

test('a fix from before the phone’s clock was set back gives way', () => {
  expect(betterFix(fix(5, NOW + 60 * MINUTE), fix(9, NOW), NOW)).toEqual(fix(9, NOW))
})

test('an old fix no longer says which country the driver is in', () => {
  const inBelgrade = {lat: 44.81, lon: 20.46, accuracyM: 5, takenAt: NOW}
  expect([NOW, NOW + 60 * MINUTE].map((now) => territoryAt(inBelgrade, now))).toEqual([
    'serbia',
    'unsure',
  ])
})
