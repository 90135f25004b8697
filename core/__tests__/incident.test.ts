import {expect, test} from 'vitest'

import {centerNumbers} from '../src/help/center'
import {BLANK_DRAFT, draftAt, draftFrom, draftHere} from '../src/help/draft'
import {incidentsOf, openIncident} from '../src/help/incident'
import {describeHelpRequest, isRedial} from '../src/help/request'
import {readCenter, readEnvironment} from '../src/settings'

const START = Date.parse('2027-01-06T22:00:00Z')
const at = (minute) => START + minute * 60_000
const NIS = {lat: 43.32, lon: 21.9}
const NOVI_SAD = {lat: 45.26, lon: 19.84}
const fixAt = (position, minute) => ({...position, accuracyM: 9, takenAt: at(minute)})
const guessAt = (position, minute) => ({...fixAt(position, minute), accuracyM: 3000})
const north = (km) => ({...NIS, lat: NIS.lat + km / 111})

const request =
  (text) =>
  (minute, type = null, {position, ...details} = {}) =>
    describeHelpRequest(
      {
        type,
        fix: position ? fixAt(position, minute) : null,
        place: '',
        plate: null,
        note: '',
        ...details,
      },
      {id: `${minute}`, text, now: at(minute)}
    )
const [sms, call] = [request('HELP'), request(null)]

test.each([
  ['a call that nobody labelled', [call(0)], [[null, 1]]],
  ['a call after a Towing SMS', [sms(0, 'towing'), call(5, 'breakdown')], [['towing', 2]]],
  ['a call, then a message', [call(0), sms(5, 'repair'), call(200)], [['repair', 3]]],
  ['a breakdown that needs a tow', [sms(0), sms(50, 'towing')], [['towing', 2]]],
  [
    'the next day',
    [sms(0, 'towing'), call(1440)],
    [
      [null, 1],
      ['towing', 1],
    ],
  ],
  [
    'a question in between',
    [sms(0, 'towing'), sms(1, 'advice'), call(2, 'towing')],
    [
      ['towing', 2],
      ['advice', 1],
    ],
  ],
  [
    'another car',
    [sms(0, 'towing', {plate: 'BG123AB'}), sms(9, 'repair', {plate: 'NS001AA'})],
    [
      ['repair', 1],
      ['towing', 1],
    ],
  ],
  [
    'another town',
    [sms(0, 'towing', {position: NIS}), sms(200, 'repair', {position: NOVI_SAD})],
    [
      ['repair', 1],
      ['towing', 1],
    ],
  ],
])('the incidents in %s', (_name, requests, expected) => {
  const incidents = incidentsOf([...requests].reverse())
  expect(incidents.map(({type, requests}) => [type, requests.length])).toEqual(expected)
})

test('an incident is open for four hours after its last request', () => {
  const history = [call(60), sms(0, 'towing')]
  expect([299, 300].map((minute) => openIncident(history, at(minute))?.type)).toEqual([
    'towing',
    undefined,
  ])
})

test.each([
  [true, call(0.5)],
  [false, call(1)],
  [false, call(0.5, 'towing')],
  [false, call(0.5, null, {note: 'Dim'})],
  [false, call(0.5, null, {position: NIS})],
])('a second call is a mere redial: %s', (expected, second) => {
  expect(isRedial(second, call(0))).toBe(expected)
})

test('a draft ends four hours after it was last touched', () => {
  const draft = {...BLANK_DRAFT, note: 'Dim', touchedAt: START}
  expect([239, 240].map((minute) => draftAt(draft, at(minute)).note)).toEqual(['Dim', ''])
})

test.each([
  ['no fix', undefined, null, 'E-75 kod Niša'],
  ['a good fix in Novi Sad', undefined, fixAt(NOVI_SAD, 60), ''],
  ['a fix that has moved', NIS, fixAt(NOVI_SAD, 60), ''],
  ['a fix that has not', NIS, fixAt(NIS, 60), 'E-75 kod Niša'],
  ['a tower’s guess', undefined, guessAt(NIS, 60), 'E-75 kod Niša'],
  ['a tower’s guess 4 km off', NIS, guessAt(north(4), 60), 'E-75 kod Niša'],
])('the place that Send again carries with %s', (_name, position, fix, place) => {
  const draft = draftFrom(sms(0, 'towing', {position, place: 'E-75 kod Niša'}), null, at(60))
  expect(draftHere(draft, fix, at(60)).place).toBe(place)
})

const TYPED = {...BLANK_DRAFT, place: 'km 124', note: 'Dim', placeTypedAt: START, touchedAt: START}

test.each([
  ['the car stands', [fixAt(NIS, 0), fixAt(NIS, 200)], 'km 124', 'Dim'],
  ['it has moved 5 km', [fixAt(NIS, 0), fixAt(north(5), 10)], '', 'Dim'],
  ['it is in another town', [fixAt(NIS, 0), fixAt(NOVI_SAD, 200)], '', ''],
  ['a first fix comes soon', [fixAt(NIS, 10), fixAt(NIS, 200)], 'km 124', 'Dim'],
  ['a first fix comes hours later', [fixAt(NOVI_SAD, 200)], '', 'Dim'],
  ['a guess is bettered', [guessAt(north(4), 0), fixAt(NIS, 1)], 'km 124', 'Dim'],
])('an unsent draft, when %s', (_name, fixes, place, note) => {
  const draft = fixes.reduce((last, fix) => draftHere(last, fix, fix.takenAt), TYPED)
  expect(draft).toMatchObject({place, note})
})

test('Send again repeats the additions within the incident, and not after it', () => {
  const text = 'HELP TOWING LOC UNKNOWN ACCIDENT TOWARDS Novi Sad PEOPLE 5+ MEMBER 1 PLUS'
  const again = (minute) => draftFrom(request(text)(0, 'towing'), null, at(minute))
  expect(again(20)).toMatchObject({accident: true, towards: 'Нови Сад', people: '5+'})
  expect(again(300)).toMatchObject({accident: false, towards: null, people: null})
})

const center = (phone, international?) =>
  readEnvironment(
    {
      CENTER_SMS_NUMBER: '0000',
      CENTER_PHONE_NUMBER: phone,
      CENTER_INTERNATIONAL_NUMBER: international,
    },
    readCenter
  )

test.each([
  ['0001', '+381 11 0000 002', 'serbia', ['0001']],
  ['0001', '+381 11 0000 002', 'abroad', ['+381110000002']],
  ['0001', '+381 11 0000 002', 'unsure', ['0001', '+381110000002']],
  ['011/0000-002', undefined, 'abroad', ['+381110000002']],
  ['+381110000002', undefined, 'unsure', ['+381110000002']],
])('the center %s (%s) in %s', (phone, international, territory, numbers) => {
  expect(centerNumbers(center(phone, international), territory)).toEqual(numbers)
})

test('a short or free number needs an international one beside it', () => {
  expect(() => center('0001')).toThrow('CENTER_INTERNATIONAL_NUMBER is missing')
  expect(() => center('0800000002')).toThrow('CENTER_INTERNATIONAL_NUMBER is missing')
  expect(() => center('0001', '0002')).toThrow('starting with +')
})
