import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native'
import {Modal} from 'react-native'

import {BUILD} from '@/lib/device/build'

import {launch, tap, tapText} from './support/launch'
import {expoConfig} from './support/phone/build'
import {google, MAP_SIZE} from './support/phone/googleMaps'
import {gps} from './support/phone/gps'
import {network} from './support/phone/network'
import {roadEvent, serveEvents} from './support/roadEvents'

const NIS = {lat: 43.32, lon: 21.9}
const HORGOS = {kind: 'border', lat: 46.17, lon: 19.97}

const layOut = (element) =>
  act(async () => fireEvent(element, 'layout', {nativeEvent: {layout: MAP_SIZE}}))

async function showMap() {
  await layOut(await screen.findByTestId('map'))
  const googleMap = screen.queryByTestId('google-map')
  if (googleMap) await layOut(googleMap)
}

async function openMap(query = '') {
  await launch(`map${query}`)
  await showMap()
}

const marker = (name) => screen.findByRole('button', {name})
const markerCount = () => screen.queryAllByTestId('map-marker').length

function buildWithKey(hasKey) {
  expoConfig.extra.googleMaps = {ios: hasKey, android: hasKey}
  BUILD.googleMaps = hasKey
}

describe.each([
  ['google-map', true],
  ['outline-map', false],
])('on the %s', (surface, hasKey) => {
  beforeEach(() => buildWithKey(hasKey))

  test('check 7: in airplane mode the cached markers show with the last-updated banner', async () => {
    await openMap()
    await waitFor(() => expect(markerCount()).toBeGreaterThan(5))
    expect(screen.getByTestId(surface)).toBeVisible()
    expect(screen.queryByTestId('stale-banner')).toBeNull()
    const online = markerCount()

    await network.setOnline(false)
    await openMap()
    expect(await screen.findByTestId('stale-banner')).toHaveTextContent(
      /Poslednje ažuriranje: .*\d\d:\d\d/
    )
    expect(screen.getByTestId('outline-map')).toBeVisible()
    expect(markerCount()).toBe(online)

    await network.setOnline(true)
    await waitFor(() => expect(screen.queryByTestId('stale-banner')).toBeNull())
    expect(screen.getByTestId(surface)).toBeVisible()
    expect(gps.prompts).toBe(0)
  })

  test('a marker opens its title, description, validity and last update; Back closes them', async () => {
    serveEvents([
      roadEvent('Gazela', {validFrom: '2020-01-02T07:00:00Z', validTo: '2099-07-01T16:00:00Z'}),
    ])
    await openMap()
    await tap(marker('Gazela'))
    const sheet = within(screen.getByTestId('event-sheet'))
    for (const text of [
      'Gazela',
      'Opis: Gazela',
      '2. 1. 2020. 08:00',
      '1. 7. 2099. 18:00',
      '5. 3. 2027. 09:30',
    ]) {
      expect(sheet.getByText(text)).toBeVisible()
    }
    await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose())
    expect(screen.queryByTestId('event-sheet')).toBeNull()
  })

  test('each of the five layers hides and shows only its own markers', async () => {
    const kinds = ['roadwork', 'condition', 'trafficStop', 'toll', 'border']
    serveEvents(kinds.map((kind, index) => roadEvent(kind, {kind, lat: 42.4 + index * 0.9})))
    await openMap()
    for (const kind of kinds) {
      await marker(kind)
      await tap(`kind-${kind}`)
      expect(screen.queryByRole('button', {name: kind})).toBeNull()
      expect(markerCount()).toBe(4)
      await tap(`kind-${kind}`)
    }
    expect(markerCount()).toBe(5)
  })

  test('a cluster parts when tapped, and only what is in view is drawn', async () => {
    serveEvents([roadEvent('Zemun'), roadEvent('Vračar', {lon: 20.48}), roadEvent('Niš', NIS)])
    await openMap()
    await tap(marker('2 obaveštenja ovde'))
    expect(await marker('Zemun')).toBeVisible()
    expect(await marker('Vračar')).toBeVisible()
    expect(markerCount()).toBe(2)
    await tap(marker('Prikaži celu Srbiju'))
    expect(await marker('Niš')).toBeVisible()
  })

  test('a crossing is one marker, and events at one spot share one sheet', async () => {
    serveEvents([
      roadEvent('Horgoš, ulaz', HORGOS),
      roadEvent('Horgoš, izlaz', HORGOS),
      roadEvent('Radovi kod Horgoša', {...HORGOS, kind: 'roadwork'}),
    ])
    await openMap()
    await tap(marker('2 obaveštenja ovde'))
    const modal = screen.UNSAFE_getByType(Modal).instance
    await tapText('Horgoš')
    expect(screen.getByTestId('event-sheet')).toHaveTextContent(/Horgoš, izlaz.*Horgoš, ulaz/)
    await tap('spot-back')
    await tapText('Radovi kod Horgoša')
    expect(screen.UNSAFE_getByType(Modal).instance === modal).toBe(true)
    await tap('sheet-close')
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull()
  })

  test('an office of a guide opens on the map, with its own marker and sheet', async () => {
    await launch('documents')
    await tapText('Međunarodna vozačka dozvola')
    expect(await screen.findByTestId('guide-fee')).toHaveTextContent('2.000,00 RSD')
    expect(screen.getByText('Lična karta ili pasoš')).toBeVisible()
    await tapText('Poslovnica Niš (primer)')
    await showMap()
    expect(screen.getByTestId('office-sheet')).toHaveTextContent(/Ogledna ulica 3, Niš.*08–16/)
    await tap('sheet-close')
    expect(screen.queryByTestId('office-sheet')).toBeNull()
    await tap(marker('Poslovnica Niš (primer)'))
    await tap('office-guide')
    expect(await screen.findByTestId('guide-fee')).toBeVisible()
  })
})

test('offline, the outline draws the roads that were fetched earlier, with their numbers', async () => {
  buildWithKey(false)
  serveEvents([])
  const hidden = {includeHiddenElements: true}
  await openMap()
  await screen.findAllByTestId('road-number', hidden)
  await network.setOnline(false)
  await openMap()
  expect(screen.getByTestId('roads-motorway', hidden).props.d).toMatch(/^M[\d. ]+L/)
  expect((await screen.findAllByText('A1', hidden)).length).toBeGreaterThan(0)
  expect(screen.queryAllByText('E763', hidden)).toEqual([])
  await tap(marker('Uvećaj'))
  expect(await screen.findAllByText(/^E\d+$/, hidden)).not.toEqual([])
})

test('the banner comes when the connection drops on an open map', async () => {
  await openMap()
  await waitFor(() => expect(markerCount()).toBeGreaterThan(5))
  await network.setOnline(false)
  expect(await screen.findByTestId('stale-banner')).toBeVisible()
})

test('Show on map switches that layer on, so the marker outlasts its sheet', async () => {
  serveEvents([roadEvent('Gazela')])
  await openMap()
  await tap('kind-roadwork')
  await tap(marker('Prikaži kao listu'))
  await tap('kind-roadwork')
  await tap('event-card')
  await tap('show-on-map')
  await tap('sheet-close')
  expect(screen.getByTestId('kind-roadwork')).toBeChecked()
  expect(await marker('Gazela')).toBeVisible()
})

describe('Google’s camera', () => {
  beforeEach(() => {
    buildWithKey(true)
    serveEvents([roadEvent('Gazela'), roadEvent('Niš', NIS)])
  })

  test('goes to a linked event', async () => {
    await openMap('?eventId=Niš')
    await screen.findByTestId('event-sheet')
    await waitFor(() => expect(google.camera.zoom).toBe(14))
    expect(google.camera.center.longitude).toBeCloseTo(NIS.lon, 3)
    expect(google.camera.center.latitude).toBeCloseTo(NIS.lat, 1)
  })

  test('shows just the markers that were asked for, also after one came in mid-list', async () => {
    serveEvents([
      roadEvent('Sever', {lat: 46}),
      roadEvent('Sredina', {kind: 'toll', lat: 44.5}),
      roadEvent('Jug', {lat: 43}),
    ])
    await openMap()
    await marker('Sever')
    for (const kind of ['toll', 'toll']) await tap(`kind-${kind}`)
    expect(google.markers().sort()).toEqual(['Jug', 'Sever', 'Sredina'])
    for (const kind of ['roadwork', 'toll']) await tap(`kind-${kind}`)
    expect(google.markers()).toEqual([])
  })

  test('returns to an office that is opened again', async () => {
    await launch('documents/international-driving-permit')
    await tapText('Poslovnica Niš (primer)')
    await showMap()
    await tap('sheet-close')
    await google.drag({center: {latitude: 46, longitude: 19.7}, zoom: 12})
    await tap('map-guide')
    await tapText('Poslovnica Niš (primer)')
    await waitFor(() => expect(google.camera.center.longitude).toBeCloseTo(NIS.lon, 1))
  })

  test('is left where the finger put it, and the outline takes over there', async () => {
    await openMap()
    await marker('Gazela')
    const overNis = {center: {latitude: NIS.lat, longitude: NIS.lon}, zoom: 12}
    await google.drag(overNis)
    expect(google.camera).toBe(overNis)
    expect(markerCount()).toBe(1)
    await network.setOnline(false)
    expect(within(screen.getByTestId('outline-map')).getByRole('button')).toHaveAccessibleName(
      'Niš'
    )
  })
})

test('the roads are called a sketch only until real ones are imported', async () => {
  buildWithKey(false)
  await openMap()
  await screen.findByText(/ogledna skica/)
  const road = {
    id: 'motorway-A1',
    class: 'motorway',
    ref: 'A1',
    eRoad: null,
    lines: '_glZ_seKowHowH',
  }
  network.intercept = (path) => (path === '/api/roads' ? Response.json([road]) : null)
  await openMap()
  expect(await screen.findByText(/^Natural Earth/)).toBeVisible()
})
