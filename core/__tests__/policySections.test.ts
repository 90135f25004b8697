import {expect, test} from 'vitest'

import {policiesInSection, POLICY_SECTIONS} from '../src/policySections'

const policy = (id, startDate, endDate, status = 'paid', category = 'travel') => ({
  id,
  status,
  category,
  startDate,
  endDate,
})

test('every policy stands in one section, and a trip’s travellers together', () => {
  const held = [
    policy('marko', '2027-07-01', '2027-07-09'),
    policy('spring', '2027-04-01', '2027-04-03'),
    policy('ana', '2027-07-01', '2027-07-09'),
    policy('refused', '2027-07-01', '2027-07-09', 'failed'),
    policy('withdrawn', '2027-07-01', '2027-07-09', 'cancelled'),
    policy('car', '2027-03-05', '2028-03-05', 'paid', 'vehicle'),
    policy('van', '2027-03-05', '2028-03-05', 'suspended', 'vehicle'),
    policy('winter', '2027-03-01', '2027-03-04'),
  ]
  const ids = (section) =>
    policiesInSection(section, held, '2027-03-05').map((group) => group.map(({id}) => id).join('+'))
  expect(POLICY_SECTIONS.map(ids)).toEqual([
    ['refused'],
    ['car', 'van'],
    ['spring', 'ana+marko'],
    ['withdrawn', 'winter'],
  ])
})
