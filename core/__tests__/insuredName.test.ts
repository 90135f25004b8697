import {expect, test} from 'vitest'

import {insuredNameField} from '../src/contract/policies'

test.each([
  'Име Презиме',
  'Đurđa Čačić-Šešić',
  "Ime O'Prezime",
  'Ime D’Prezime, Jr.',
  'Όνομα Επώνυμο',
  '名字',
  'नाम उपनाम',
])('%s is a name', (name) => {
  expect(insuredNameField.parse(name)).toBe(name)
})

test('pasted spacing, direction marks and loose accents are tidied', () => {
  expect(insuredNameField.parse(' \u202aIme\u00a0\n Prezimic\u0301\u202c')).toBe('Ime Prezimić')
})

test.each([
  ['', /Enter/],
  [' - ', /Enter/],
  ['Ime 2', /holds letters/],
  ['=SUM(A)', /holds letters/],
  ['Ime 🚗', /holds letters/],
  ['a'.repeat(101), /At most 100/],
])('%j is not', (name, message) => {
  expect(insuredNameField.safeParse(name).error?.issues[0]?.message).toMatch(message)
})
