import fc from 'fast-check'
import {expect, test} from 'vitest'

import {addDays, belgradeDay} from '../src/calendar'
import {explainRefusal} from '../src/refusal'
import {
  daysCovered,
  movedPeriod,
  periodRefusal,
  policyPeriod,
  renewalStart,
} from '../src/policyPeriod'

const TODAY = '2027-01-06'

test.each([
  ['2027-01-05', /today at the earliest/],
  ['2027-03-08', /at most 60 days/],
])('a start on %s is refused', (startDate, message) => {
  const found = periodRefusal('vehicle', {startDate}, TODAY)
  expect(found).toEqual({field: 'startDate', message: expect.stringMatching(message)})
  expect(explainRefusal(found!.message, 'sr-Latn')).toMatch(/^Osiguranje/)
})

test.each([TODAY, '2027-03-07'])('a start on %s is allowed', (startDate) => {
  expect(periodRefusal('vehicle', {startDate}, TODAY)).toBeNull()
})

test('the day turns at midnight in Belgrade, not in UTC', () => {
  const today = belgradeDay(Date.parse('2027-01-06T23:10:00Z'))
  expect(periodRefusal('family', {startDate: '2027-01-06'}, today)?.field).toBe('startDate')
})

test.each([
  [undefined, /Choose the return/],
  ['2027-01-09', /cannot come before/],
  ['2027-02-09', /at most 30 days/],
])('a trip from 10 January to %s is refused', (endDate, message) => {
  expect(periodRefusal('travel', {startDate: '2027-01-10', endDate}, TODAY)).toEqual({
    field: 'endDate',
    message: expect.stringMatching(message),
  })
})

test('a trip is allowed exactly when it covers 1 to 30 days', () => {
  const trip = fc.property(fc.nat(60), fc.integer({min: -3, max: 35}), (ahead, length) => {
    const startDate = addDays(TODAY, ahead)
    const dates = {startDate, endDate: addDays(startDate, length - 1)}
    expect(periodRefusal('travel', dates, TODAY) === null).toBe(length >= 1 && length <= 30)
    expect(daysCovered(policyPeriod('travel', dates))).toBe(length)
  })
  fc.assert(trip, {seed: 4, numRuns: 300})
})

test.each([
  ['2027-01-06', '2028-01-06'],
  ['2028-02-29', '2029-02-28'],
])('a year from %s ends on %s, whatever end is sent', (startDate, endDate) => {
  expect(policyPeriod('personal', {startDate, endDate: '2035-01-01'})).toEqual({startDate, endDate})
})

test.each([
  ['2027-01-20', '2027-01-20'],
  ['2026-12-31', '2027-01-06'],
  ['2027-12-01', '2027-03-07'],
])('on 6 January, the renewal of a policy ending %s starts %s', (endDate, start) => {
  expect(renewalStart({startDate: '2026-01-01', endDate}, '2027-01-06')).toBe(start)
})

test.each([
  ['travel', '2027-01-07', '2027-03-07'],
  ['vehicle', '2028-01-01', '2028-03-01'],
])('a moved %s policy keeps its length on the calendar', (category, endDate, movedEnd) => {
  const held = {category, startDate: '2027-01-01', endDate}
  expect(movedPeriod(held, '2027-03-01')).toEqual({startDate: '2027-03-01', endDate: movedEnd})
})
