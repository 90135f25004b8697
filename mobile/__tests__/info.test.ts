import {act, screen, waitFor} from '@testing-library/react-native'

import {controlTime, launch, pass, tap, tapText} from './support/launch'
import {gps, reading} from './support/phone/gps'
import {network} from './support/phone/network'
import {storage} from './support/phone/storage'
import {system} from './support/phone/system'
import {roadEvent, serveEvents} from './support/roadEvents'

const MINUTE = 60_000
const NOON = Date.parse('2027-03-05T12:00:00+01:00')
const inMinutes = (count) => new Date(NOON + count * MINUTE).toISOString()

const titles = () => screen.queryAllByTestId('event-title').map(({props}) => props.children)
const expectTitles = (expected) => waitFor(() => expect(titles()).toEqual(expected))
const fetches = () => network.requests.filter((line) => line === 'GET /api/road-events').length

async function openWorks(events) {
  serveEvents(events)
  await launch('info?kind=roadwork')
}

test('events refresh every 5 minutes while visible, and never in the background', async () => {
  controlTime(NOON)
  await openWorks([roadEvent('Stari')])
  await expectTitles(['Stari'])
  serveEvents([roadEvent('Novi')])
  await pass(4 * MINUTE)
  expect(fetches()).toBe(1)
  await pass(MINUTE)
  await expectTitles(['Novi'])
  expect(fetches()).toBe(2)

  await act(async () => system.setAppState('background'))
  await pass(30 * MINUTE)
  expect(fetches()).toBe(2)
  await act(async () => system.setAppState('active'))
  await waitFor(() => expect(fetches()).toBe(3))

  await tap('tab-help')
  await pass(11 * MINUTE)
  expect(fetches()).toBe(3)
})

test('an event goes when it ends, also from the cache, and a future one says when it starts', async () => {
  controlTime(NOON)
  await openWorks([
    roadEvent('Budući', {validFrom: inMinutes(90)}),
    roadEvent('Kratki', {validTo: inMinutes(2)}),
    roadEvent('Prošli', {validTo: inMinutes(-1)}),
  ])
  await expectTitles(['Budući', 'Kratki'])
  expect(screen.getByText('Počinje: 13:30')).toBeVisible()
  expect(screen.getByText('Do 12:02')).toBeVisible()

  await network.setOnline(false)
  await pass(2 * MINUTE)
  await expectTitles(['Budući'])
  await launch('info?kind=roadwork')
  expect(await screen.findByTestId('stale-banner')).toHaveTextContent(/12:00/)
  await expectTitles(['Budući'])
})

test('one malformed event does not lose the list', async () => {
  await openWorks([roadEvent('Prvi'), roadEvent('Loš', {lat: 'sever'}), null, roadEvent('Treći')])
  await expectTitles(['Prvi', 'Treći'])
})

test.each([
  ['sr-Latn', ['Cvetke', 'Čačak', 'Lučani', 'Ljig', 'Šid', 'Zemun']],
  ['sr-Cyrl', ['Земун', 'Лучани', 'Љиг', 'Цветке', 'Чачак', 'Шид']],
])('without location, %s names follow their own alphabet', async (language, names) => {
  storage.putRecord('language', language)
  await openWorks([...names].reverse().map((name) => roadEvent(name)))
  await expectTitles(names)
  expect(gps.prompts).toBe(0)
})

test('with location, the nearest comes first and says how far it is', async () => {
  Object.assign(gps, {permission: 'approximate', lastKnown: reading({lat: 43.3, lon: 21.9})})
  await openWorks([roadEvent('Beograd'), roadEvent('Niš', {lat: 43.32, lon: 21.9})])
  await expectTitles(['Niš', 'Beograd'])
  expect(screen.getByText('2,2 km')).toBeVisible()
  expect(screen.getByText('205 km')).toBeVisible()
})

test('a new user is offered the order by distance, which then follows the drive', async () => {
  await openWorks([roadEvent('Beograd'), roadEvent('Niš', {lat: 43.32, lon: 21.9})])
  await tap('order-by-distance')
  await waitFor(() => expect(gps.watches.size).toBe(1))
  await gps.report(reading({lat: 43.3, lon: 21.9}))
  await expectTitles(['Niš', 'Beograd'])
  await gps.report(reading({lat: 44.7, lon: 20.4}))
  expect(await screen.findByText('11 km')).toBeVisible()
  expect(gps.prompts).toBe(1)
  await tap('tab-insurance')
  expect(gps.watches.size).toBe(0)
})

test('yesterday’s position orders nothing while the first fix is awaited', async () => {
  gps.lastKnown = reading({lat: 43.3, lon: 21.9, ageMs: 24 * 60 * MINUTE})
  await openWorks([roadEvent('Beograd'), roadEvent('Niš', {lat: 43.32, lon: 21.9})])
  await tap('order-by-distance')
  await waitFor(() => expect(gps.watches.size).toBe(1))
  expect(titles()).toEqual(['Beograd', 'Niš'])
})

test('a refused location is explained, and asked for once', async () => {
  gps.choice = 'denied'
  await openWorks([roadEvent('Beograd')])
  await tap('order-by-distance')
  expect(await screen.findByTestId('no-position')).toBeVisible()
  expect(gps.prompts).toBe(1)
})

test('a chosen road holds across the tabs, and says what it cannot place', async () => {
  await openWorks([
    roadEvent('Beška', {road: 'A1'}),
    roadEvent('Ruma', {road: 'A3'}),
    roadEvent('Subotica', {kind: 'toll', road: 'A1'}),
    roadEvent('Šid', {kind: 'toll'}),
  ])
  await tap('event-filter')
  await tap('filter-A1')
  await expectTitles(['Beška'])
  await tap('kind-toll')
  await expectTitles(['Subotica'])
  expect(screen.getByText(/nisu navedeni: 1/)).toBeVisible()
})

test('a sheet whose event ends says so, and stays until it is closed', async () => {
  controlTime(NOON)
  await openWorks([roadEvent('Kratki', {validTo: inMinutes(2)})])
  await tap('event-card')
  await pass(2 * MINUTE)
  expect(screen.getByTestId('event-sheet')).toHaveTextContent(/Kratki.*više ne važi/)
  await tap('sheet-close')
  serveEvents([roadEvent('Kratki')])
  await pass(5 * MINUTE)
  await expectTitles(['Kratki'])
  expect(screen.queryByTestId('event-sheet')).toBeNull()
})

test('each tab lists its own kind, and an empty one says so', async () => {
  await openWorks([roadEvent('Gazela'), roadEvent('Šimanovci', {kind: 'toll'})])
  await expectTitles(['Gazela'])
  await tapText('Naplatne stanice')
  await expectTitles(['Šimanovci'])
  expect(screen.getByTestId('kind-toll')).toBeSelected()
  await tapText('Obustave')
  expect(await screen.findByText('Nema obaveštenja')).toBeVisible()
})

test('a link opens its event, or says that it no longer applies', async () => {
  serveEvents([roadEvent('Gazela')])
  await launch('info?kind=roadwork&eventId=Gazela')
  expect(await screen.findByTestId('event-sheet')).toHaveTextContent(/Opis: Gazela/)
  await tap('sheet-close')
  expect(screen.queryByTestId('event-sheet')).toBeNull()
  await launch('info?kind=nonsense&eventId=withdrawn')
  expect(await screen.findByText('To obaveštenje više ne važi.')).toBeVisible()
})
