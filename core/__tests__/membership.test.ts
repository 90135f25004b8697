import {expect, test} from 'vitest'

import {cardPeriods, membershipStanding, renewedValidity, tierPeriods} from '../src/membership'

const held = {status: 'active', validFrom: '2026-02-10', validTo: '2027-02-10'} as const

test.each([
  ['2027-01-10', {kind: 'active', daysLeft: 31}],
  ['2027-01-11', {kind: 'expiring', daysLeft: 30}],
  ['2027-02-10', {kind: 'expiring', daysLeft: 0}],
  ['2027-02-11', {kind: 'expired'}],
])('on %s the standing is %o, whatever status was cached', (today, standing) => {
  expect(membershipStanding(held, today)).toEqual(standing)
})

test('one who never joined, or has yet to pay, is a guest', () => {
  expect(membershipStanding(null, '2027-01-06')).toEqual({kind: 'guest'})
  expect(membershipStanding({...held, status: 'pending'}, '2027-01-06')).toEqual({kind: 'guest'})
})

test.each([
  ['2027-01-21', {validFrom: '2026-02-10', validTo: '2028-02-10'}],
  ['2027-02-10', {validFrom: '2026-02-10', validTo: '2028-02-10'}],
  ['2027-03-01', {validFrom: '2027-03-01', validTo: '2028-03-01'}],
])('a renewal on %s gives %o', (today, validity) => {
  expect(renewedValidity(held, today)).toEqual(validity)
})

test('joining on 29 February lasts to 28 February', () => {
  expect(renewedValidity(null, '2028-02-29').validTo).toBe('2029-02-28')
})

const years = (...tiers) =>
  tiers.map((tier, index) => ({tier, validFrom: '2027-03-05', validTo: `${2028 + index}-03-05`}))
const written = (periods) => periods.map((period) => Object.values(period).join(' '))

test.each([
  [
    ['basic', 'premium'],
    '2027-06-01',
    ['basic 2027-03-05 2028-03-05', 'premium 2028-03-06 2029-03-05'],
  ],
  [['basic', 'premium'], '2028-02-20', ['premium 2028-02-20 2029-03-05']],
  [['plus', 'basic'], '2028-02-20', ['plus 2027-03-05 2028-03-05', 'basic 2028-03-06 2029-03-05']],
  [
    ['plus', 'plus', 'basic'],
    '2027-06-01',
    ['plus 2027-03-05 2029-03-05', 'basic 2029-03-06 2030-03-05'],
  ],
  [['plus'], '2028-03-06', []],
])('%j on %s reads %j', (tiers, today, periods) => {
  expect(written(tierPeriods(years(...tiers), today))).toEqual(periods)
})

test('a card kept offline moves on to the next tier by itself', () => {
  const periods = tierPeriods(years('plus', 'basic'), '2027-06-01')
  const kept = {tier: 'plus', validFrom: '2027-03-05', validTo: '2029-03-05', periods}
  expect(written(cardPeriods(kept, '2028-03-06'))).toEqual(['basic 2028-03-06 2029-03-05'])
})
