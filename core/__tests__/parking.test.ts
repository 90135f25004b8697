import {expect, test} from 'vitest'

import {MINUTE_MS} from '../src/calendar'
import {formatTimeLeft, isRunning, quoteParking, reminderTime, withSms} from '../src/parking'
import {readClockTime} from '../src/parkingHours'

const NOON = Date.parse('2027-03-05T12:00:00+01:00')
const at = (minutes) => NOON + minutes * MINUTE_MS
const iso = (minutes) => new Date(at(minutes)).toISOString()

const ZONE = {id: 'yellow', shortNumber: '9112', ticket: 'timed', minutesPerSms: 60, maxHours: 2}
const DAY = {ticket: 'day', shortNumber: '9118', minutesPerSms: null}
const FRIDAYS = {chargingHours: [{weekday: 4, fromMinute: 7 * 60, toMinute: 21 * 60}]}
const sms = (minute, {plate = 'BG123AB', ...zone} = {}) => ({
  id: `${plate}-${minute}`,
  plate,
  zone: {...ZONE, ...zone},
  sentAt: iso(minute),
})
const confirm = (...messages) => messages.reduce(withSms, [])
const ends = (...messages) => confirm(...messages).map(({endsAt}) => endsAt)

test('an SMS buys the zone’s period, or an hour when that is not known', () => {
  expect(confirm(sms(0))).toMatchObject([
    {zoneId: 'yellow', plate: 'BG123AB', startedAt: iso(0), endsAt: iso(60), status: 'active'},
  ])
  expect(ends(sms(0, {minutesPerSms: 30}))).toEqual([iso(30)])
  expect(ends(sms(0, {minutesPerSms: null}))).toEqual([iso(60)])
})

test('a second SMS adds to the end, also when the number was typed from a sign', () => {
  expect(ends(sms(0), sms(50))).toEqual([iso(120)])
  expect(ends(sms(0), sms(50, {id: 'sign'}))).toEqual([iso(120)])
})

test('another car, another zone or a later visit is a session of its own', () => {
  expect(ends(sms(0), sms(5, {plate: 'ŠA045KL'}))).toEqual([iso(65), iso(60)])
  expect(ends(sms(0), sms(5, {shortNumber: '9114', minutesPerSms: 30}))).toEqual([iso(35), iso(60)])
  expect(ends(sms(0), sms(60))).toEqual([iso(120), iso(60)])
})

test('the maximum warns, and time that is paid past it still counts', () => {
  expect(quoteParking(confirm(sms(0)), sms(1), at(1)).overMaximum).toBe(false)
  expect(quoteParking(confirm(sms(0), sms(1)), sms(2), at(2)).overMaximum).toBe(true)
  expect(quoteParking(confirm(sms(0), sms(1)), sms(2, {maxHours: null}), at(2)).overMaximum).toBe(
    false
  )
  expect(ends(sms(0), sms(1), sms(2))).toEqual([iso(180)])
})

test('every SMS counts once, in whatever order and however often it is confirmed', () => {
  const messages = [sms(-180), sms(0), sms(55), sms(110), sms(300)]
  const expected = confirm(...messages)
  expect(expected.map(({endsAt}) => endsAt)).toEqual([iso(360), iso(180), iso(-120)])
  const orders = (rest) =>
    rest.length === 0
      ? [[]]
      : rest.flatMap((one) =>
          orders(rest.filter((other) => other !== one)).map((tail) => [one, ...tail])
        )
  for (const order of orders(messages)) expect(confirm(...order, ...order)).toEqual(expected)
})

test('End keeps the paid time: a repeated confirmation leaves it, and a new SMS adds to it', () => {
  const ended = [{...confirm(sms(0))[0], status: 'ended'}]
  expect(withSms(ended, sms(0))).toBe(ended)
  expect(quoteParking(ended, sms(5), at(5)).endsAt).toBe(at(120))
  expect(withSms(ended, sms(5))).toMatchObject([{endsAt: iso(120), status: 'active'}])
})

test('the operator’s end holds for messages sent before it was set, and later ones add to it', () => {
  const replied = [{...confirm(sms(0))[0], endsAt: iso(140), endSetAt: iso(3)}]
  expect(withSms(replied, sms(1))).toMatchObject([{endsAt: iso(140), endSetAt: iso(3)}])
  expect(withSms(replied, sms(-1))).toMatchObject([{endsAt: iso(140), startedAt: iso(-1)}])
  expect(withSms(replied, sms(130))).toMatchObject([{endsAt: iso(200), endSetAt: null}])
})

test('an end that was set past the next session’s start loses no hour at a later SMS', () => {
  const [second, first] = confirm(sms(0), sms(70))
  const history = [second, {...first, endsAt: iso(80), endSetAt: iso(75)}]
  expect(withSms(history, sms(3000)).slice(1)).toEqual(history)
})

test('a second hour costs what the zone says', () => {
  const nis = {pricePerSms: 70, nextPricePerSms: 210}
  const price = (minute) => quoteParking(confirm(sms(0, nis)), sms(minute, nis), at(minute)).price
  expect([price(50), price(60)]).toEqual([210, 70])
})

test('the history keeps the newest sessions', () => {
  const history = confirm(...Array.from({length: 102}, (_, day) => sms(day * 1440)))
  expect([history.length, history.at(-1).startedAt]).toEqual([100, iso(2 * 1440)])
})

test('the reminder is 10 minutes before the end; a day ticket has none and shows until midnight', () => {
  expect(reminderTime(confirm(sms(0))[0])).toBe(at(50))
  const [day] = confirm(sms(0, DAY))
  expect([day.endsAt, reminderTime(day)]).toEqual([null, null])
  expect([isRunning(day, at(12 * 60 - 1)), isRunning(day, at(12 * 60))]).toEqual([true, false])
})

test('a day ticket is recalled for 24 hours in its own town, and unlisted towns share none', () => {
  const isRecalled = (paid, wanted, minute = 60) =>
    quoteParking(confirm(sms(0, {...DAY, ...paid})), sms(minute, wanted), at(minute)).dayTicket !==
    undefined
  const nis = {cityKey: 'nis'}
  expect([isRecalled(nis, nis, 23 * 60), isRecalled(nis, nis, 24 * 60)]).toEqual([true, false])
  expect(isRecalled({cityKey: ''}, {cityKey: '', shortNumber: '7001'})).toBe(false)
  expect(isRecalled({cityKey: ''}, {cityKey: '', ...DAY})).toBe(true)
})

test.each([
  ['2027-03-05T06:40:00+01:00', 'startsLater', '2027-03-05T07:00:00+01:00'],
  ['2027-03-05T07:00:00+01:00'],
  ['2027-03-05T20:00:00+01:00'],
  ['2027-03-05T20:45:00+01:00', 'carriesOver', '2027-03-05T21:00:00+01:00'],
  ['2027-03-26T21:00:00+01:00', 'startsLater', '2027-04-02T07:00:00+02:00'],
])('an hour bought at %s under Friday 07–21 has the doubt %s', (time, kind?, when?) => {
  const doubt = kind ? {kind, at: Date.parse(when)} : null
  expect(quoteParking([], sms(0, FRIDAYS), Date.parse(time)).doubt).toEqual(doubt)
  expect(quoteParking([], sms(0), Date.parse(time)).doubt).toBeNull()
})

test('charging around the clock leaves no doubt at midnight', () => {
  const chargingHours = [4, 5].map((weekday) => ({weekday, fromMinute: 0, toMinute: 1440}))
  expect(quoteParking([], sms(0, {chargingHours}), at(11.5 * 60)).doubt).toBeNull()
})

test.each([
  ...['8:05', '08.05', '0805', '805', ' 8 05 ', '8,05', '8h05', '08:05h', '08:05:30'].map(
    (typed) => [typed, 485]
  ),
  ...['8', '08', '8h'].map((typed) => [typed, 480]),
  ['24:00', 1440],
  ...['', '8:5', '25:00', '8:60', '8 pm'].map((typed) => [typed, null]),
])('a reply’s time typed as "%s" is minute %s', (typed, minute) => {
  expect(readClockTime(typed)).toBe(minute)
})

test.each([
  [3_600_000, '60:00'],
  [3_601_000, '1:00:01'],
  [65_900, '1:05'],
  [-5000, '0:00'],
])('%i ms left reads %s', (ms, text) => expect(formatTimeLeft(ms)).toBe(text))
