import fc from 'fast-check'
import {SegmentedMessage} from 'sms-segments-calculator'
import {describe, expect, test} from 'vitest'

import {HELP_TYPES, helpRequestSchema} from '../src/contract/helpRequests'
import {toGsm, unsendableIn} from '../src/help/gsm'
import {writeHelpMessage} from '../src/help/message'
import {describeHelpRequest} from '../src/help/request'

const NOW = Date.parse('2027-01-06T22:00:00Z')
const FIX = {lat: 44.8125, lon: 20.4612, accuracyM: 12, takenAt: NOW}
const AT = 'HELP TOWING LAT 44.81250 LON 20.46120'
const ALL = {accident: true, towards: 'Ниш', people: '3', member: '100042 PLUS', car: 'sivi Golf 7'}
const write = (details) =>
  writeHelpMessage({type: 'towing', fix: FIX, place: '', plate: null, note: '', ...details}, NOW)

test.each([
  [{plate: 'BG123AB', note: 'note'}, `${AT} ACC 12m BG123AB note`],
  [{}, `${AT} ACC 12m`],
  [{note: '  note '}, `${AT} ACC 12m note`],
  [{fix: {...FIX, accuracyM: null}}, `${AT} ACC ?m`],
  [{fix: {...FIX, takenAt: NOW - 120_000}}, `${AT} ACC 12m`],
  [
    {fix: {...FIX, takenAt: NOW - 14.5 * 60_000}, plate: 'BG123AB', place: 'E-75', note: 'note'},
    `${AT} ACC 12m BG123AB (GPS 14 min old) LOC E-75 note`,
  ],
  [{fix: null, place: 'Ниш', plate: 'BG123AB', note: 'note'}, 'HELP TOWING LOC Nis BG123AB note'],
  [{fix: {...FIX, takenAt: NOW - 5 * 3_600_000}}, `${AT} ACC 12m (GPS 5 h old)`],
  [{fix: {...FIX, takenAt: NOW - 72 * 3_600_000}}, `${AT} ACC 12m (GPS 3 days old)`],
  [{fix: {...FIX, takenAt: null}}, `${AT} ACC 12m (GPS age unknown)`],
  [{additions: {accident: false, towards: null, car: '🚗'}}, `${AT} ACC 12m`],
  [
    {plate: 'BG123AB', note: 'Guma', additions: ALL},
    `${AT} ACC 12m BG123AB Guma ACCIDENT TOWARDS Nis PEOPLE 3 MEMBER 100042 PLUS CAR sivi Golf 7`,
  ],
  [{fix: null, place: '🚗'}, 'HELP TOWING LOC UNKNOWN'],
])('%j reads as the dispatcher expects', (details, text) => {
  expect(write(details)).toMatchObject({text, septets: text.length, trimmed: null})
})

test.each([
  ['Đorđe, čekam kod Šapca', 'Djordje, cekam kod Sapca'],
  ['Пукла гума код Љига', 'Pukla guma kod Ljiga'],
  ['„stoji“ – ‘ovde’…', `"stoji" - 'ovde'...`],
  ['prvi\r\ndrugi\ttreći', 'prvi drugi treci'],
  ['guma 🚗 pukla', 'guma pukla'],
  ['Szeged felé, ő ½ km', 'Szeged felé, o 1/2 km'],
  ['Я стою', 'Ya stoyu'],
  [`44°48'45.0"N`, `44deg48'45.0"N`],
  ['44º48′45″', `44deg48'45''`],
  ['\u00d0erdap', 'Djerdap'],
  ['Αθήνα', 'Athina'],
  ['Θεσσαλονίκη', 'Thessaloniki'],
  ['Timișoara', 'Timisoara'],
  ['1½ km', '1 1/2 km'],
  ['12🚗34\u200b56', '12 34 56'],
])('%s folds to %s', (typed, folded) => {
  expect(toGsm(typed)).toBe(folded)
})

test('the note is trimmed first, then the place, and never the rest', () => {
  const stale = {...FIX, takenAt: NOW - 600_000}
  const longNote = write({plate: 'BG123AB', place: 'p'.repeat(40), note: 'n'.repeat(120)})
  expect(longNote).toMatchObject({septets: 160, trimmed: 'note'})
  expect(longNote.text).toContain(`LOC ${'p'.repeat(40)} nnn`)

  const longPlace = write({fix: stale, plate: 'BG123AB', place: 'p'.repeat(100), note: 'n'})
  expect(longPlace).toMatchObject({septets: 160, trimmed: 'place'})
  expect(longPlace.text).toMatch(/ACC 12m BG123AB \(GPS 10 min old\) LOC p+$/)
})

test('what cannot be spelt is named', () => {
  expect(unsendableIn('Αθήνα 44° Ниш ❤️ 北京北')).toEqual(['❤', '北', '京'])
})

test('a cut leaves no half of a number', () => {
  expect(write({note: `${'n'.repeat(108)} km 1245`}).text).toMatch(/n km$/)
})

test('an addition goes whole or not at all, and a shorter one may still fit', () => {
  expect(write({note: 'n'.repeat(93), additions: ALL})).toMatchObject({
    text: expect.stringMatching(/n ACCIDENT TOWARDS Nis$/),
    leftOut: ['people', 'member', 'car'],
  })
})

test('the room left is the note’s own, whatever is added', () => {
  expect(write({note: 'đ{', additions: ALL}).noteRoom).toBe(110)
  expect(write({place: 'p'.repeat(40), note: 'n'.repeat(84)}).noteRoom).toBe(-15)
})

describe('for anything a driver can type', () => {
  const typed = (maxLength) =>
    fc
      .oneof(
        fc.string({unit: 'binary', maxLength, size: 'max'}),
        fc.string({unit: 'grapheme', maxLength, size: 'max'}),
        fc.string({
          unit: fc.constantFrom(...'aZ9 \n\0€[]{}^~|\\čĐљЏ„“–…ﷺ🚗'),
          maxLength,
          size: 'max',
        })
      )
      // As a text field cuts it, which can leave half an emoji.
      .map((text) => text.slice(0, maxLength))
  const details = fc.record({
    type: fc.constantFrom(...HELP_TYPES),
    fix: fc.option(
      fc.record({
        lat: fc.double({min: -90, max: 90, noNaN: true}),
        lon: fc.double({min: -180, max: 180, noNaN: true}),
        accuracyM: fc.option(fc.integer({min: 1, max: 40_000_000})),
        takenAt: fc.integer({min: 0, max: NOW + 3_600_000}),
      })
    ),
    place: typed(100),
    plate: fc.constantFrom(null, 'BG123AB', 'ŠA045KL', 'Đ'.repeat(12)),
    note: typed(120),
    additions: fc.option(fc.record({accident: fc.boolean(), car: typed(30)}), {nil: undefined}),
  })
  const always = (check) => fc.assert(fc.property(details, check), {seed: 2027, numRuns: 1500})

  test('another library counts one GSM message of the length shown', () => {
    always((given) => {
      const {text, septets} = writeHelpMessage(given, NOW)
      const counted = new SegmentedMessage(text)
      expect([counted.encodingName, counted.segmentsCount]).toEqual(['GSM-7', 1])
      expect(counted.messageSize / 7).toBe(septets)
    })
  })

  test('the position and plate are whole, with single spaces', () => {
    always((given) => {
      const {text} = writeHelpMessage(given, NOW)
      expect(text).toMatch(
        given.fix
          ? /^HELP [A-Z]+ LAT -?\d+\.\d{5} LON -?\d+\.\d{5} ACC (\d+|\?)m/
          : /^HELP [A-Z]+ LOC \S/
      )
      expect(text).toContain(toGsm(given.plate ?? ''))
      expect(text).not.toMatch(/ {2}| $|[\r\n\f]/)
    })
  })

  test('additions cost the driver no word', () => {
    always((given) => {
      const own = writeHelpMessage({...given, additions: {}}, NOW).text
      expect(writeHelpMessage(given, NOW).text.slice(0, own.length)).toBe(own)
    })
  })

  test('the history entry is one that the phone and the server accept', () => {
    always((given) => {
      const {text} = writeHelpMessage(given, NOW)
      const id = '7c9e6679-7425-40de-944b-e07fc1f90ae7'
      const request = describeHelpRequest(given, {id, text, now: NOW})
      expect(helpRequestSchema.parse(request)).toEqual(request)
    })
  })
})
