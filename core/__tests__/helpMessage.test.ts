import fc from 'fast-check'
import {SegmentedMessage} from 'sms-segments-calculator'
import {describe, expect, test} from 'vitest'

import {HELP_TYPES, helpRequestSchema} from '../src/contract/helpRequests'
import {toGsm} from '../src/help/gsm'
import {writeHelpMessage} from '../src/help/message'
import {describeHelpRequest} from '../src/help/request'

const NOW = Date.parse('2027-01-06T22:00:00Z')
const FIX = {lat: 44.8125, lon: 20.4612, accuracyM: 12, takenAt: NOW}
const AT = 'HELP TOWING LAT 44.81250 LON 20.46120'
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
  [{fix: null, place: '🚗'}, 'HELP TOWING LOC UNKNOWN'],
])('%j reads as the dispatcher expects', (details, text) => {
  expect(write(details)).toEqual({text, septets: text.length, trimmed: null})
})

test.each([
  ['Đorđe, čekam kod Šapca', 'Djordje, cekam kod Sapca'],
  ['Пукла гума код Љига', 'Pukla guma kod Ljiga'],
  ['„stoji“ – ‘ovde’…', `"stoji" - 'ovde'...`],
  ['prvi\r\ndrugi\ttreći', 'prvi drugi treci'],
  ['guma 🚗 pukla', 'guma pukla'],
  ['Szeged felé, ő ½ km', 'Szeged felé, o 1/2 km'],
  ['Я стою', 'JA stoju'],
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

  test('the history entry is one that the phone and the server accept', () => {
    always((given) => {
      const {text} = writeHelpMessage(given, NOW)
      const id = '7c9e6679-7425-40de-944b-e07fc1f90ae7'
      const request = describeHelpRequest(given, {id, text, now: NOW})
      expect(helpRequestSchema.parse(request)).toEqual(request)
    })
  })
})
