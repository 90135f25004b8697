import fc from 'fast-check'
import {expect, test} from 'vitest'

import {vehicleInputSchema} from '../src/contract/vehicles'
import {explainRefusal} from '../src/refusal'
import {normaliseAnyPlate, normalisePlate, plateRefusal} from '../src/plate'

test.each([
  ['bg 123-ab', 'BG123AB'],
  ['BG.123.AB', 'BG123AB'],
  ['бг123аб', 'BG123AB'],
  ['BG\u00a0123–AB', 'BG123AB'],
  ['ša 045 kl', 'ŠA045KL'],
  ['s\u030ca 045 kl', 'ŠA045KL'],
  ['ћу 12345 ђж', 'ĆU12345ĐŽ'],
])('%s is the Serbian plate %s', (typed, plate) => {
  expect(normalisePlate(typed)).toBe(plate)
  expect(plateRefusal(plate, false)).toBeNull()
})

test.each([
  ['', /Enter/],
  ['bg 12 a', /3 to 5 digits/],
  ['bg 123456 ab', /3 to 5 digits/],
  ['b 123 ab', /starts with two letters/],
  ['bg 123 a', /ends with two letters/],
  ['bg 123 a1', /ends with two letters/],
  ['bg 123 a?', /only letters and digits/],
])('"%s" is refused with its cause', (typed, cause) => {
  expect(plateRefusal(normalisePlate(typed), false)).toMatch(cause)
})

test('the override takes other plates, within a length', () => {
  expect(plateRefusal(normalisePlate('mü-ab 1234'), true)).toBeNull()
  expect(plateRefusal('A'.repeat(13), true)).toMatch(/2 to 12/)
})

test.each([
  ['СА 1234 ВХ', true, 'CA1234BX'],
  ['СА 1234 ВХ', false, 'SA1234VH'],
  ['ΝΗΡ-1234', true, 'NHP1234'],
  ['ві 1234 ок', true, 'BI1234OK'],
  ['БГ 12-345', true, 'BG12345'],
])('%s with foreign %s is saved as %s', (plate, foreign, saved) => {
  expect(vehicleInputSchema.parse({plate, foreign}).plate).toBe(saved)
})

test('a plate that cannot be Serbian is read by shape, or asked for in Latin letters', () => {
  expect(normaliseAnyPlate('А 123 ВС 77')).toBe('A123BC77')
  expect(plateRefusal(normalisePlate('ΞΔ 1234', true), true)).toMatch(/Latin letters/)
})

test('a refusal is explained in the reader’s script', () => {
  expect(explainRefusal(plateRefusal('', false), 'sr-Latn')).toBe('Unesite registarsku oznaku.')
})

test('an accepted plate does not change when it is typed again', () => {
  const typed = fc.string({unit: fc.constantFrom(...'bgšŠђЉž019 -.ü'), maxLength: 14})
  fc.assert(
    fc.property(typed, (text) => {
      const plate = normalisePlate(text)
      expect(normalisePlate(plate)).toBe(plate)
    }),
    {seed: 1}
  )
})
