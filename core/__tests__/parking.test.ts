import {expect, test} from 'vitest'

import {MINUTE_MS} from '../src/calendar'
import {
  formatTimeLeft,
  isRunning,
  quoteParking,
  reminderTime,
  sessionAfter,
  withSession,
} from '../src/parking'

const NOON = Date.parse('2027-03-05T12:00:00+01:00')
const at = (minutes) => NOON + minutes * MINUTE_MS
const iso = (minutes) => new Date(at(minutes)).toISOString()

const ZONE = {id: 'yellow', shortNumber: '9112', ticket: 'timed', minutesPerSms: 60, maxHours: 2}
const FRIDAYS = {chargingHours: [{weekday: 4, fromMinute: 7 * 60, toMinute: 21 * 60}]}
const sms = (minute, {plate = 'BG123AB', ...zone} = {}) => ({
  id: `${plate}-${minute}`,
  plate,
  zone: {...ZONE, ...zone},
  sentAt: iso(minute),
})
const confirm = (...messages) =>
  messages.reduce((all, message) => withSession(all, sessionAfter(all, message), NOON), [])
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
  expect(ends(sms(0), sms(5, {plate: 'ŠA045KL'}))).toEqual([iso(60), iso(65)])
  expect(ends(sms(0), sms(5, {shortNumber: '9114', minutesPerSms: 30}))).toEqual([iso(35), iso(60)])
  expect(ends(sms(0), sms(60))).toEqual([iso(60), iso(120)])
})

test('no time is added past the maximum, and an unknown maximum stops nothing', () => {
  expect(quoteParking(confirm(sms(0)), sms(1), at(1)).overMaximum).toBe(false)
  expect(quoteParking(confirm(sms(0), sms(1)), sms(2), at(2)).overMaximum).toBe(true)
  expect(ends(sms(0), sms(1), sms(2))).toEqual([iso(120)])
  expect(ends(sms(0), sms(1), sms(2, {maxHours: null}))).toEqual([iso(180)])
})

test('a confirmation that comes twice counts once, and does not revive an ended session', () => {
  const open = {maxHours: null}
  expect(ends(sms(0, open), sms(0, open), sms(5, open), sms(5, open))).toEqual([iso(120)])
  const ended = {...confirm(sms(0))[0], status: 'ended'}
  expect(sessionAfter([ended], sms(0))).toBe(ended)
  expect(sessionAfter([ended], sms(5))).toMatchObject({startedAt: iso(5), endsAt: iso(65)})
})

test('an extension confirmed after the first hour ran out still adds to that hour', () => {
  const sessions = withSession([], confirm(sms(0))[0], at(70))
  expect(isRunning(sessions[0], at(70))).toBe(false)
  expect(sessionAfter(sessions, sms(55)).endsAt).toBe(iso(120))
})

test('a session is dropped a day after its end', () => {
  const [session] = confirm(sms(0))
  expect(withSession([], session, at(25 * 60))).toEqual([])
})

test('the reminder is 10 minutes before the end; a day ticket has neither', () => {
  expect(reminderTime(confirm(sms(0))[0])).toBe(at(50))
  const [day] = confirm(sms(0, {ticket: 'day', minutesPerSms: null}))
  expect([day.endsAt, reminderTime(day)]).toEqual([null, null])
  expect([isRunning(day, at(23 * 60)), isRunning(day, at(24 * 60))]).toEqual([true, false])
})

test.each([
  ['2027-03-05T06:59:00+01:00', true],
  ['2027-03-05T07:00:00+01:00', false],
  ['2027-03-05T21:00:00+01:00', true],
  ['2027-03-06T12:00:00+01:00', true],
  ['2027-07-02T05:00:00Z', false],
])('at %s, outside Friday 07–21 is %s', (time, outside) => {
  expect(quoteParking([], sms(0, FRIDAYS), Date.parse(time)).outsideHours).toBe(outside)
  expect(quoteParking([], sms(0), Date.parse(time)).outsideHours).toBe(false)
})

test('an extension is outside the hours when the time already paid reaches their end', () => {
  const evening = sms(8.5 * 60, FRIDAYS)
  expect(quoteParking(confirm(evening), evening, at(8.6 * 60)).outsideHours).toBe(true)
})

test.each([
  [3_600_000, '60:00'],
  [3_601_000, '1:00:01'],
  [65_900, '1:05'],
  [-5000, '0:00'],
])('%i ms left reads %s', (ms, text) => expect(formatTimeLeft(ms)).toBe(text))
