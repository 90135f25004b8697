import {act, screen, waitFor} from '@testing-library/react-native'
import {RefreshControl} from 'react-native'

import {queryClient} from '@/lib/api/queryClient'
import {navigator} from '@/lib/navigation/navigate'

import {callAs, launchSignedIn, register} from './support/accounts'
import {controlTime, launch, pass, tap} from './support/launch'
import {CENTER} from './support/phone/build'
import {gps, reading} from './support/phone/gps'
import {network} from './support/phone/network'
import {storage} from './support/phone/storage'
import {system} from './support/phone/system'
import {roadEvent, serveEvents} from './support/roadEvents'

const tile = (name) => screen.getByTestId(`tile-${name}`)
const chipReads = (text) =>
  waitFor(() => expect(screen.getByTestId('membership-chip')).toHaveTextContent(text))
const timesAsked = (path) =>
  network.requests.filter((request) => request === `GET /api${path}`).length
const isCached = (path) => [...storage.values.keys()].some((key) => key.includes(`${path}/label`))
const answer = (path, body, init) => {
  network.intercept = (asked) => (asked === `/api${path}` ? Response.json(body, init) : null)
}

async function launchLoaded() {
  await launch()
  await screen.findByText('17 od 18 uživo')
  await screen.findAllByTestId('home-event')
}

test('with no data, the tiles describe themselves and claim no zero', async () => {
  network.online = false
  await launch()
  await screen.findByTestId('stale-banner')
  expect(tile('map')).toHaveTextContent(/Stanje na putu$/)
  expect(tile('cameras')).toHaveTextContent(/Slika uživo$/)
  expect(screen.getByTestId('membership-chip')).toHaveTextContent('Gost')
  expect(screen.queryByTestId('ad-banner')).toBeNull()
})

test('the first frame is drawn from the cache, before any answer', async () => {
  await launchLoaded()
  network.intercept = () => new Promise(() => {})
  controlTime()
  await launch()
  expect(tile('cameras')).toHaveTextContent(/17 od 18 uživo/)
  expect(screen.getAllByTestId('home-event')).toHaveLength(5)
})

test('one failed source blanks nothing else', async () => {
  answer('/cameras', {}, {status: 500})
  await launch()
  await screen.findAllByTestId('home-event')
  expect(tile('map')).toHaveTextContent(/\d+ obustav/)
  expect(tile('cameras')).toHaveTextContent(/Slika uživo$/)
})

test('each source is asked for once on launch, focus, a lost connection, reconnect and pull', async () => {
  const expectAsked = async (times) => {
    await waitFor(() =>
      expect(['/road-events', '/cameras', '/ads'].map(timesAsked)).toEqual([times, times, times])
    )
    await waitFor(() => expect(queryClient.isFetching()).toBe(0))
  }
  await launchLoaded()
  await expectAsked(1)
  await tap('tab-help')
  await tap('tab-home')
  await expectAsked(2)
  await network.setOnline(false)
  await expectAsked(3)
  await network.setOnline(true)
  await expectAsked(4)
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh())
  await expectAsked(5)
})

test('once idle, Home fills the caches that other screens need offline', async () => {
  await launchLoaded()
  const needed = ['/parking-zones', '/insurance-products', '/membership-tiers', '/documents']
  await waitFor(() => expect(needed.filter(isCached)).toEqual(needed))
})

test('distances show only when location is already allowed, and Home never asks', async () => {
  gps.lastKnown = reading()
  await launchLoaded()
  expect(screen.queryAllByText(/^[\d,]+ km$/)).toEqual([])
  gps.permission = 'precise'
  await launchLoaded()
  expect(await screen.findAllByText(/^[\d,]+ km$/)).toHaveLength(3)
  expect(gps.prompts).toBe(0)
})

test('the chip is right offline and turns at midnight in Belgrade', async () => {
  const session = await register()
  const {id} = session.user
  const dates = {validFrom: '2026-01-06', validTo: '2027-01-06'}
  answer('/me/membership', {
    id,
    userId: id,
    holderName: 'Ime',
    memberNumber: '1',
    tier: 'basic',
    status: 'active',
    paymentId: null,
    ...dates,
  })
  controlTime(Date.parse('2027-01-06T22:58:00Z'))
  await launchSignedIn('', session)
  await chipReads('Ističe danas')
  network.online = false
  await launch()
  await chipReads('Ističe danas')
  await pass(125_000)
  await chipReads('Isteklo')
  expect(screen.getByTestId('now-membership')).toHaveTextContent(/Članstvo je isteklo/)
})

test('someone signed in is a guest only once the server has said so', async () => {
  network.online = false
  await launchSignedIn()
  await chipReads('Članstvo')
  await network.setOnline(true)
  await chipReads('Gost · Učlani se')
})

test('Call dials the center and leaves a card, which opens the request and can be dismissed', async () => {
  await launch()
  await tap('home-call')
  expect(system.opened).toEqual([`tel:${CENTER.phoneNumber}`])
  await tap('now-help-open')
  expect(navigator.getCurrentRoute().name).toBe('HelpEntry')
  await launch()
  await tap('now-help-dismiss')
  await launch()
  expect(screen.queryByTestId('now-help')).toBeNull()
})

test('distances follow a driver who leaves Home open', async () => {
  controlTime()
  Object.assign(gps, {permission: 'precise', lastKnown: reading({lat: 44.8, lon: 20.4})})
  serveEvents([roadEvent('Niš', {lat: 43.32, lon: 21.9})])
  await launch()
  await screen.findByText('204 km')
  gps.lastKnown = reading({lat: 43.3, lon: 21.9})
  await pass(60_000)
  expect(await screen.findByText('2,2 km')).toBeVisible()
})

test('a pinned crossing shows both directions on Home, beside a pinned camera', async () => {
  const [camera] = await callAs(null, 'GET', '/cameras')
  storage.putRecord('pins', [
    {kind: 'crossing', id: 'horgos'},
    {kind: 'camera', id: camera.id},
    {kind: 'camera', id: 'removed'},
  ])
  await launchLoaded()
  expect(screen.getByTestId('home-crossing')).toHaveTextContent(/Horgoš.*Izlaz.*Ulaz/)
  expect(screen.getByTestId(`camera-${camera.id}`)).toBeVisible()
  await tap('pin-crossing-horgos')
  expect(screen.queryByTestId('home-crossing')).toBeNull()
})

test('an ad is labelled and opens its link; an ended or non-https one leaves no banner', async () => {
  const ad = {id: 'a', title: 'Naslov', body: 'Tekst', validFrom: null, validTo: null}
  const ended = {...ad, linkUrl: 'https://example.com/old', validTo: '2020-01-01T00:00:00Z'}
  const unsafe = {...ad, linkUrl: 'tel:123'}
  answer('/ads', [ended, unsafe])
  await launchLoaded()
  await waitFor(() => expect(isCached('/ads')).toBe(true))
  expect(screen.queryByTestId('ad-banner')).toBeNull()

  answer('/ads', [ended, unsafe, {...ad, linkUrl: 'https://example.com/new'}])
  await launch()
  expect(await screen.findByTestId('ad-banner')).toHaveTextContent(/^Oglas/)
  await tap('ad-banner')
  expect(system.opened).toEqual(['https://example.com/new'])
})
