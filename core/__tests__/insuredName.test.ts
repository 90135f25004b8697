import {expect, test} from 'vitest'

import {insuredNameField} from '../src/contract/policies'
import {holderRefusal} from '../src/insuredName'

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
  ['=SUM(A)', /holds letters/],
  ['Ime 🚗', /holds letters/],
  ['a'.repeat(101), /At most 100/],
])('%j is not', (name, message) => {
  expect(insuredNameField.safeParse(name).error?.issues[0]?.message).toMatch(message)
})

test.each(['Auto 021 d.o.o.', 'Petrović & sin', 'SZR „Točak“ (Niš)'])(
  '%s can hold a vehicle’s policy only',
  (name) => {
    expect(holderRefusal('vehicle', insuredNameField.parse(name))).toBeNull()
    expect(holderRefusal('family', name)).toMatch(/holds letters/)
  }
)

test.each([
  'Ana Ilić, Marko Ilić',
  'Ана и Марко Илић',
  'Ana and Marko',
  'Ana Ilić / Marko Ilić',
  'Ana Ilić Marko Ilić',
  'Ana Kiss Eva Kiss Pal Kiss Ida Kiss',
])('%s is more than one traveller', (name) => {
  expect(holderRefusal('travel', name)).toMatch(/one person/)
})

test.each([
  'Ana Marija Ilić Jovanović',
  'Ime D’Prezime, Jr.',
  'Mohamed Ali Mohamed Hassan',
  'Petar I. Ilić',
])('%s is one', (name) => {
  expect(holderRefusal('personal', name)).toBeNull()
})
