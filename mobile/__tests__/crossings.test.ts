import {screen, waitFor, within} from '@testing-library/react-native'

import {controlTime, launch, pass, tap} from './support/launch'
import {roadEvent, serveEvents} from './support/roadEvents'

const MINUTE = 60_000
const NOON = Date.parse('2027-03-05T12:00:00+01:00')
const ago = (minutes) => new Date(NOON - minutes * MINUTE).toISOString()
const border = (title, fields) =>
  roadEvent(title, {kind: 'border', description: '', updatedAt: ago(0), ...fields})
const HORGOS = {lat: 46.1733, lon: 19.97584, country: 'HU'}

async function openBorders(events) {
  controlTime(NOON)
  serveEvents(events)
  await launch('info')
  return screen.findAllByTestId('event-card')
}

test('a crossing is one card: country, exit before entry, note and cameras', async () => {
  const [horgos, ...others] = await openBorders([
    border('Horgoš, ulaz', {...HORGOS, waitCarMin: 0, closed: true, description: 'Štrajk.'}),
    border('Horgoš, izlaz', {...HORGOS, waitCarMin: 130, waitCarAt: ago(12)}),
  ])
  expect(others).toEqual([])
  expect(horgos).toHaveTextContent(
    /^HorgošMađarskaIzlaz iz SrbijeAutomobili2 h 10 minpre 12 minKamioniNepoznatoUlaz u SrbijuZatvorenoŠtrajk\./
  )
  expect(within(horgos).getByTestId('pin-crossing-horgos')).toBeVisible()
  await tap('crossing-camera-horgos-exit')
  expect(await screen.findByTestId('pin-camera-horgos-exit')).toBeVisible()
})

test('a closure of the whole crossing hides the waits of both directions', async () => {
  const [horgos] = await openBorders([
    border('Horgoš, izlaz', {waitCarMin: 0}),
    border('Prelaz ne radi', {crossing: 'horgos', closed: true}),
  ])
  expect(horgos).toHaveTextContent(/Prelaz ne radiZatvorenoIzlaz iz SrbijeZatvoreno/)
})

test('a wait grows old on the open screen, each by its own time', async () => {
  await openBorders([
    border('Đala', {waitCarMin: 0, waitCarAt: ago(179), waitTruckMin: 30, waitTruckAt: ago(4400)}),
  ])
  expect(screen.getByTestId('wait-old')).toHaveTextContent('Zastarelo, pre 3 dana')
  await pass(2 * MINUTE)
  expect(screen.getAllByTestId('wait-old')[0]).toHaveTextContent('Zastarelo, pre 3 h')
})

test('crossings are narrowed to one country', async () => {
  await openBorders([border('Horgoš', HORGOS), border('Batrovci', {country: 'HR'})])
  await tap('event-filter')
  await tap('filter-HR')
  await waitFor(() => expect(screen.getByTestId('event-title')).toHaveTextContent('Batrovci'))
  expect(screen.getByTestId('event-filter')).toHaveTextContent(/Hrvatska/)
})
