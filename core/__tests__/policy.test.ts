import {expect, test} from 'vitest'

import {
  duplicates,
  endingPolicies,
  overlaps,
  policyStanding,
  unpaidAttempt,
  validPolicies,
} from '../src/policy'

const held = {
  productId: 'casco',
  category: 'vehicle',
  insuredName: 'Ime Prezimić',
  plate: 'ŠA045KL',
  startDate: '2026-02-01',
  endDate: '2027-02-01',
  status: 'paid',
} as const
const wanted = {...held, startDate: '2027-01-10', endDate: '2028-01-10'}

test.each([
  ['2026-01-31', 'upcoming'],
  ['2026-02-01', 'valid'],
  ['2027-02-01', 'valid'],
  ['2027-02-02', 'ended'],
])('on %s a paid policy is %s', (today, standing) => {
  expect(policyStanding(held, today)).toBe(standing)
  expect(validPolicies([held], today)).toHaveLength(standing === 'ended' ? 0 : 1)
})

test.each(['pending', 'failed', 'cancelled'] as const)('a %s policy covers nothing', (status) => {
  expect(policyStanding({...held, status}, '2026-06-01')).toBe(status)
  expect(validPolicies([{...held, status}], '2026-06-01')).toEqual([])
})

test.each(['Име Презимић', 'ime prezimic', 'Prezimić, Ime'])('%s is the same person', (name) => {
  const person = {...held, category: 'personal', plate: null}
  expect(duplicates({...person, insuredName: name}, person)).toBe(true)
  expect(duplicates({...person, insuredName: `${name} Drugi`}, person)).toBe(false)
})

test('a car’s cover is the same in anyone’s name', () => {
  expect(duplicates({...wanted, insuredName: 'Drugo Ime'}, held)).toBe(true)
})

test.each([
  {productId: 'glass'},
  {plate: 'SA045KL'},
  {startDate: '2027-02-01', endDate: '2028-02-01'},
])('%o is no second policy', (change) => {
  expect(duplicates({...wanted, ...change}, held)).toBe(false)
})

test('another product overlaps only within its category', () => {
  expect(overlaps({...wanted, productId: 'full-casco'}, held)).toBe(true)
  const person = {...held, plate: null, category: 'personal'}
  expect(overlaps({...person, productId: 'trip', category: 'travel'}, person)).toBe(false)
})

test('trips overlap on a single shared day', () => {
  const trip = {...held, category: 'travel', startDate: '2027-01-20'} as const
  const on = (day: string) => ({...trip, startDate: day, endDate: day})
  expect(duplicates(on('2027-02-01'), trip)).toBe(true)
  expect(duplicates(on('2027-02-02'), trip)).toBe(false)
  expect(duplicates(on('2027-01-19'), trip)).toBe(false)
})

test('a policy is ending for its last 30 days, the soonest first', () => {
  const sooner = {...held, productId: 'glass', endDate: '2027-01-15'}
  expect(endingPolicies([held, sooner], '2027-01-01')).toEqual([sooner])
  expect(endingPolicies([held, sooner], '2027-01-02')).toEqual([sooner, held])
  expect(endingPolicies([held, sooner], '2027-01-16')).toEqual([held])
})

test('a trip and a renewed policy need no reminder', () => {
  expect(endingPolicies([{...held, category: 'travel'}], '2027-01-20')).toEqual([])
  expect(endingPolicies([held, wanted], '2027-01-20')).toEqual([])
})

test('only an unpaid try at the same cover is continued', () => {
  const failed = {...held, status: 'failed'} as const
  expect(unpaidAttempt(wanted, [held, {...held, status: 'cancelled'}, failed])).toBe(failed)
  expect(unpaidAttempt({...wanted, plate: 'BG123AB'}, [failed])).toBeUndefined()
})
