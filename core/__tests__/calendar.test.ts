import {expect, test} from 'vitest'

import {addDays, addYear, belgradeClock, DAY_MS, daysBetween, weekdayOf} from '../src/calendar'
import {formatAmount, formatDay, formatMoment, formatMoney, formatTime} from '../src/format'
import {distanceKm} from '../src/position'

test.each([
  ['2027-01-05T23:05:00Z', {day: '2027-01-06', hour: 0, minute: 5}],
  ['2027-07-05T21:59:00Z', {day: '2027-07-05', hour: 23, minute: 59}],
  ['2027-03-28T01:00:00Z', {day: '2027-03-28', hour: 3, minute: 0}],
])('the clock in Belgrade at %s', (instant, clock) => {
  expect(belgradeClock(new Date(instant))).toEqual(clock)
})

test('the clock agrees with the time zone database on both sides of every change', () => {
  const zone = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/Belgrade',
    dateStyle: 'short',
    timeStyle: 'short',
  })
  const disagreements = []
  for (
    let time = Date.parse('2000-01-01T01:00Z');
    time < Date.parse('2050-01-01');
    time += DAY_MS
  ) {
    for (const instant of [time - 1, time]) {
      const ours = `${belgradeClock(instant).day} ${formatTime(instant)}`
      if (ours !== zone.format(instant)) disagreements.push(ours)
    }
  }
  expect(disagreements).toEqual([])
})

test('days are counted across clock changes and leap days', () => {
  expect(addDays('2027-03-27', 2)).toBe('2027-03-29')
  expect(daysBetween('2028-02-28', '2028-03-01')).toBe(2)
  expect(addYear('2028-02-29')).toBe('2029-02-28')
  expect(addYear('2028-02-29', -1)).toBe('2027-02-28')
  expect(addYear('2027-02-28')).toBe('2028-02-28')
  expect(weekdayOf('2027-01-10')).toBe(6)
})

test('dates and money read as each language writes them', () => {
  expect(formatDay('2027-03-05', 'sr-Cyrl')).toBe('5. 3. 2027.')
  expect(formatDay('2027-03-05', 'en')).toBe('5 Mar 2027')
  expect(formatMoney(1234.5, 'sr-Latn')).toBe('1.234,50 RSD')
  expect(formatMoney(1234567, 'en')).toBe('1,234,567.00 RSD')
  expect([11500, 99.9].map((dinars) => formatAmount(dinars, 'sr-Latn'))).toEqual([
    '11.500',
    '99,90',
  ])
})

test('a moment carries its date unless it is today', () => {
  const now = Date.parse('2027-01-06T12:00:00Z')
  expect(formatMoment(Date.parse('2027-01-05T23:30:00Z'), now, 'en')).toBe('00:30')
  expect(formatMoment(Date.parse('2027-01-05T22:30:00Z'), now, 'en')).toBe('5 Jan 2027 23:30')
})

test('Belgrade is about 200 km from Niš', () => {
  expect(distanceKm({lat: 44.8125, lon: 20.4612}, {lat: 43.3209, lon: 21.8958})).toBeCloseTo(
    202,
    -1
  )
})
