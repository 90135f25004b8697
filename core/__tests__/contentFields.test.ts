import {expect, test} from 'vitest'

import {splitCoordinates} from '../src/content/fields/angles'
import {chargingHours, describeHours} from '../src/content/fields/chargingHours'
import {Refusal} from '../src/content/fields/field'
import {formFieldsOf} from '../src/content/fields/input'
import {fee, latitude, longitude, minutes} from '../src/content/fields/numbers'
import {fewLines, line} from '../src/content/fields/texts'
import {documents} from '../src/content/kinds/documents'

const wait = minutes(0, 10_080)

test.each([
  ['30 min', 30],
  ['oko 30 minuta', 30],
  ['до 45 минута.', 45],
  ['2 sata', 120],
  ['5 САТИ', 300],
  ['1 h 30 min', 90],
  ['1 sat i 15 minuta', 75],
  ['1,5 h', 90],
  ['pola sata', 30],
  ['Nema zadržavanja', 0],
  ['нема задржавања', 0],
])('the wait "%s" is %i minutes', (written, count) => expect(wait.read(written)).toBe(count))

test.each([
  '30-60 min',
  '1.30 h',
  '1:30',
  'preko 2 sata',
  '1.200 min',
  'min',
  'oko',
  '-5 min',
  '2 dana',
])('the wait "%s" is refused', (written) => expect(wait.read(written)).toBeInstanceOf(Refusal))

test.each(['65 dinara', '65 динара', '65,00 din.', 'RSD 65'])('the price "%s"', (written) =>
  expect(fee.read(written)).toEqual({para: 6500})
)

test.each([
  ['00-24', 'Mon–Sun 00–24'],
  ['07:00-00:00', 'Mon–Sun 07–24'],
  ['радним данима 07:00-00:00, суб 7-14', 'Mon–Fri 07–24, Sat 07–14'],
])('the hours "%s" are %s', (written, hours) =>
  expect(describeHours(chargingHours.read(written), 'en')).toBe(hours)
)

test('hours with no day are refused beside hours with one', () => {
  expect(chargingHours.read('07-21, sub 07-14')).toBeInstanceOf(Refusal)
})

test.each([
  '44.81, 20.46',
  '44.81,20.46',
  '44,81; 20,46',
  '(44,81, 20,46)',
  `44°48'36.0"N 20°27'36.0"E`,
  '44° 48′ 36″ N, 20° 27′ 36″ E',
  "N44°48.6' E20°27.6'",
])('the place %s', (cell) => {
  const {lat, lon} = splitCoordinates(cell)
  expect([latitude.read(lat.trim()), longitude.read(lon.trim())]).toEqual([44.81, 20.46])
})

test.each([`44°61'`, `44°48'36"S`, `20°27'36"E`])('the latitude %s is refused', (written) =>
  expect(latitude.read(written)).toBeInstanceOf(Refusal)
)

test.each(['A\u0007', 'A\u001b[31m', '\u202eA', 'A\nB', 'A\tB'])(
  'the title %j is refused',
  (title) => expect(line.read(title)).toBeInstanceOf(Refusal)
)

test('opening hours may take two lines', () =>
  expect(fewLines.read('pon\t8-16\r\nsub\t8-12')).toEqual({sr: 'pon\t8-16\nsub\t8-12'}))

test('a form can be built from a catalogue, down into its lists', () => {
  expect(formFieldsOf(documents.stored)).toMatchObject({
    title: {kind: 'bilingual', required: true, multiline: false},
    feeRsd: {kind: 'dinars', required: false},
    offices: {kind: 'list', entry: {kind: 'record', fields: {lat: {kind: 'latitude'}}}},
  })
})
