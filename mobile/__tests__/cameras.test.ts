import {act, fireEvent, screen, within} from '@testing-library/react-native'

import {controlTime, launch, pass, tap} from './support/launch'
import {network} from './support/phone/network'
import {system} from './support/phone/system'
import {video} from './support/phone/video'

const status = () => screen.getByTestId('camera-status')
const snapshotUrl = () => screen.getByTestId('snapshot').props.source[0].uri

async function watch(id, server = 'plays') {
  controlTime(Date.parse('2027-03-05T12:00:00+01:00'))
  video.server = server
  await launch(`cameras/${id}`)
  await screen.findByTestId('camera-status')
}

function expectFallback() {
  expect(status()).toHaveTextContent('Van mreže')
  expect(snapshotUrl()).toContain(`${process.env.DEMO_URL}/stand-in/cameras/`)
  expect(video.players.size).toBe(0)
}

test('the 18 cameras stand in two groups, each with its snapshot', async () => {
  await launch('cameras')
  const snapshots = async (group) =>
    within(await screen.findByTestId(`cameras-${group}`)).findAllByTestId('snapshot', {
      includeHiddenElements: true,
    })
  expect(await snapshots('border')).toHaveLength(8)
  expect(await snapshots('belgrade')).toHaveLength(10)
  expect(screen.getByTestId('camera-takovska')).toHaveTextContent(/Van mreže/)
})

test('a live stream plays on, muted and with no ad, and stops in the background and on leaving', async () => {
  controlTime()
  await launch('cameras')
  await tap('camera-gazela')
  await pass(30_000)
  expect(status()).toHaveTextContent('Uživo')
  expect([...video.players]).toMatchObject([{muted: true, audioMixingMode: 'mixWithOthers'}])
  expect(screen.queryByTestId('ad-banner')).toBeNull()

  await act(async () => system.setAppState('background'))
  expect(video.players.size).toBe(0)
  await pass(30_000)
  await act(async () => system.setAppState('active'))
  await pass(2000)
  expect(status()).toHaveTextContent('Uživo')

  await tap('header-back')
  expect(video.players.size).toBe(0)
})

test('check 8: a refused stream gives way to the snapshot at once', async () => {
  await watch('gazela', 'refuses')
  await pass(1000)
  expectFallback()
})

test('check 8: a hanging stream gives way within 10 s', async () => {
  await watch('gazela', 'stalls')
  await pass(2000)
  expect(status()).toHaveTextContent('Povezivanje…')
  await pass(7500)
  expectFallback()
})

test('check 8: a stream that freezes gives way within 10 s, and Try again brings it back', async () => {
  await watch('gazela')
  await pass(15_000)
  expect(status()).toHaveTextContent('Uživo')
  video.server = 'stalls'
  await pass(9500)
  expectFallback()

  video.server = 'plays'
  await tap('camera-retry')
  await pass(2000)
  expect(status()).toHaveTextContent('Uživo')
})

test('a dead camera opens on its snapshot, which is renewed every minute, also after it failed', async () => {
  await watch('takovska')
  expectFallback()
  const first = snapshotUrl()
  await act(async () => fireEvent(screen.getByTestId('snapshot'), 'error', {nativeEvent: {}}))
  expect(screen.getByTestId('snapshot-missing')).toBeVisible()
  await pass(60_000)
  expect(snapshotUrl()).not.toBe(first)
})

test('a hung snapshot is named, and Try again and a reconnection each ask for it anew', async () => {
  await watch('takovska', 'refuses')
  const asked = [snapshotUrl()]
  expect(screen.getByTestId('snapshot-loading')).toBeVisible()
  await pass(10_000)
  expect(screen.getByTestId('snapshot-missing')).toBeVisible()
  await tap('camera-retry')
  asked.push(snapshotUrl())
  await network.setOnline(false)
  await network.setOnline(true)
  expect(new Set([...asked, snapshotUrl()]).size).toBe(3)

  await act(async () => fireEvent(screen.getByTestId('snapshot'), 'load', {nativeEvent: {}}))
  expect(screen.getByTestId('snapshot-time')).toHaveTextContent(/^Preuzeto 12:00$/)
})

test('a camera without a snapshot plays, and promises no picture when it fails', async () => {
  const [camera] = await (await network.fetch('/api/cameras')).json()
  network.intercept = (path) =>
    path === '/api/cameras' ? new Response(JSON.stringify([{...camera, snapshotUrl: ''}])) : null
  await watch(camera.id)
  await pass(2000)
  expect(status()).toHaveTextContent('Uživo')
  video.server = 'stalls'
  await pass(9500)
  expect(screen.getByTestId('snapshot-none')).toBeVisible()
  expect(screen.queryByText(/svakog minuta/)).toBeNull()
})

test('a link to a camera that is gone says so', async () => {
  await launch('cameras/gone')
  expect(await screen.findByText('Ova stavka više ne postoji')).toBeVisible()
})
