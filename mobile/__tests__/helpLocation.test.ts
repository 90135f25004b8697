import {act, fireEvent, screen, waitFor} from '@testing-library/react-native'
import {Linking, Platform} from 'react-native'

import {controlTime, launch, pass, tap, tapText, type} from './support/launch'
import {composer} from './support/phone/composer'
import {gps, reading} from './support/phone/gps'
import {system} from './support/phone/system'

const isAndroid = Platform.OS === 'android'
const inState = (state) => screen.findByTestId(`location-${state}`)
const watching = (count) => waitFor(() => expect(gps.watches.size).toBe(count))
const manualField = () => screen.queryByTestId('help-manual-location')
const expectText = (text) => expect(screen.getByTestId('help-sms-text')).toHaveTextContent(text)

test('Send works while the search hangs, which after 15 seconds is called no fix', async () => {
  controlTime()
  await launch('help')
  await inState('searching')
  expect(manualField()).toBeVisible()
  await watching(1)
  await pass(15_000)
  await inState('noFix')
  await tap('help-send')
  expect(composer.opened[0].text).toBe('HELP BREAKDOWN LOC UNKNOWN')
})

test('the last known fix shows at once, marked with its age, and improves live', async () => {
  gps.lastKnown = reading({lat: 45.25, ageMs: 14.5 * 60_000})
  await launch('help')
  await inState('stale')
  expectText('HELP BREAKDOWN LAT 45.25000 LON 20.46120 ACC 12m (GPS 14 min old)')
  await watching(1)
  await gps.report(reading({accuracy: 1400}))
  expect(await inState('weak')).toHaveTextContent(/± 1400 m/)
  expect(manualField()).toBeVisible()
  await gps.report(reading())
  await inState('good')
  expect(manualField()).toBeNull()
  expect([...gps.watches.values()]).toMatchObject([
    {distanceInterval: 0, mayShowUserSettingsDialog: false},
  ])
})

test('a good fix turns stale while the screen is open', async () => {
  controlTime()
  gps.lastKnown = reading()
  await launch('help')
  await inState('good')
  await pass(122_000)
  await inState('stale')
  expectText(/\(GPS 2 min old\)$/)
})

test('a late fix keeps the field that the driver is typing in, and their words', async () => {
  await launch('help')
  await watching(1)
  fireEvent(manualField(), 'focus')
  await gps.report(reading({accuracy: null}))
  expectText(/ACC \?m$/)
  await gps.report(reading())
  await type('help-manual-location', 'kod pumpe')
  fireEvent(manualField(), 'blur')
  expectText(/ACC 12m LOC kod pumpe$/)
  expect(manualField()).toBeVisible()
})

test('approximate-only says so and leads to Settings', async () => {
  gps.choice = 'approximate'
  gps.lastKnown = reading({accuracy: 2000})
  await launch('help')
  await inState('approximate')
  await tapText('Otvori podešavanja')
  expect(Linking.openSettings).toHaveBeenCalled()
})

test('services off leads to their switch, and the search starts once they are on', async () => {
  controlTime()
  Object.assign(gps, {permission: 'precise', servicesOn: false})
  await launch('help')
  await inState('servicesOff')
  await tapText('Otvori podešavanja')
  expect(isAndroid ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalled()
  Object.assign(gps, {servicesOn: true, lastKnown: reading()})
  await pass(2000)
  await inState('good')
})

test('a refusal is asked about once, and has the way out that the platform allows', async () => {
  gps.choice = 'denied'
  await launch('help')
  await inState(isAndroid ? 'denied' : 'blocked')
  expect(gps.prompts).toBe(1)
  Object.assign(gps, {choice: 'precise', lastKnown: reading()})
  await tapText(isAndroid ? 'Dozvoli lokaciju' : 'Otvori podešavanja')
  if (isAndroid) await inState('good')
  else expect(Linking.openSettings).toHaveBeenCalled()
})

test('denied for good is lifted in Settings, and noticed on return', async () => {
  gps.permission = 'blocked'
  await launch('help')
  await inState('blocked')
  expect(gps.prompts).toBe(0)
  await act(async () => system.setAppState('background'))
  Object.assign(gps, {permission: 'precise', lastKnown: reading()})
  await act(async () => system.setAppState('active'))
  expect(await inState('good')).toHaveTextContent(/44\.81250, 20\.46120/)
})

test('a phone whose location never works says so at once', async () => {
  gps.works = false
  await launch('help')
  await inState('noFix')
  expect(manualField()).toBeVisible()
})

test('the watch stops when the screen or the app is left', async () => {
  await launch('help')
  await watching(1)
  await act(async () => system.setAppState('background'))
  await watching(0)
  await act(async () => system.setAppState('active'))
  await watching(1)
  await tap('tab-home')
  await watching(0)
})
