import {expect, test} from 'vitest'

import {parkingZoneSchema} from '../src/contract/parkingZones'
import {findTowns, zoneColours, zoneFromSign} from '../src/parkingZones'

const ZONES = [
  {city: 'Čačak', cityKey: 'cacak', shortNumber: '9321'},
  {city: 'Novi Sad', cityKey: 'novi sad', shortNumber: '8211'},
  {city: 'Belgrade', cityKey: 'beograd', shortNumber: '9111'},
  {city: 'Belgrade', cityKey: 'beograd', shortNumber: '9112'},
  {city: 'Inđija', cityKey: 'indjija', shortNumber: '8211'},
]
const found = (typed) => findTowns(ZONES, typed).map(({city}) => city)
const sign = (number, dayTicket = false) => zoneFromSign(ZONES, {number, dayTicket})

test('each town is listed once, in Serbian order', () => {
  expect(found('')).toEqual(['Belgrade', 'Čačak', 'Inđija', 'Novi Sad'])
})

test.each([
  ['Čačak', ['cacak', 'ЧАЧ', ' čač ', 'ćaćak']],
  ['Inđija', ['indjija', 'indija', 'Инђ']],
  ['Belgrade', ['Београд', 'belg']],
  ['Novi Sad', ['sad', 'novisad']],
])('%s is found in any spelling', (town, spellings) => {
  for (const typed of spellings) expect(found(typed)).toEqual([town])
})

test('a sign’s number gives its listed zone, unless two zones share it', () => {
  expect(sign(' 91-12 ')).toBe(ZONES[3])
  expect(sign('8211')).toMatchObject({city: '', shortNumber: '8211'})
})

test('an unlisted number gives a zone that can be stored, with nothing guessed', () => {
  expect(parkingZoneSchema.parse(sign('7001'))).toMatchObject({ticket: 'timed', pricePerSms: null})
  expect(sign('7001', true).ticket).toBe('day')
})

test.each(['', '192', '0641234567', '91a1', '+9111'])('"%s" is not a short number', (number) => {
  expect(sign(number)).toBeNull()
})

test.each([
  ['Зона 2 (жута)', ['yellow']],
  ['Zona A (ljubičasta)', ['purple']],
  ['Day (white and marked blue)', ['blue', 'white']],
  ['Belgrade, reduced', []],
])('the zone "%s" has the colours %j', (zoneName, colours) => {
  expect(zoneColours({zoneName})).toEqual(colours)
})
