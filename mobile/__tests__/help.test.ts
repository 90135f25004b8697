import {screen, waitFor} from '@testing-library/react-native'
import clipboard from 'expo-clipboard/build/ExpoClipboard'
import {Platform, Share} from 'react-native'

import {controlTime, launch, pass, tap, tapText, type} from './support/launch'
import {CENTER} from './support/phone/build'
import {composer, native as smsModule} from './support/phone/composer'
import {gps, reading} from './support/phone/gps'
import {network} from './support/phone/network'
import {storage} from './support/phone/storage'
import {system} from './support/phone/system'

const isAndroid = Platform.OS === 'android'
const HERE = 'LAT 44.81250 LON 20.46120 ACC 12m'
const history = () => storage.record('help-history') ?? []

async function openHelp() {
  gps.lastKnown = reading()
  await launch()
  await tap('tile-help')
  await screen.findByTestId('location-good')
}

test('check 1: on a fresh install, Towing and Send open the composer with the number and position', async () => {
  await openHelp()
  await tap('help-type-towing')
  await tap('help-send')
  expect(composer.opened).toEqual([{number: CENTER.smsNumber, text: `HELP TOWING ${HERE}`}])
})

test('check 2: with location denied there is an explanation, Call and a manual field, and Send works', async () => {
  gps.choice = 'denied'
  await launch('help')
  expect(await screen.findByText(/da bi vas pomoć našla/i)).toBeVisible()
  expect(screen.getByTestId('help-call')).toBeEnabled()
  await type('help-manual-location', 'Код Ниша')
  await tap('help-send')
  await composer.closeAndOwnUp('sent')
  expect(composer.opened[0].text).toBe('HELP BREAKDOWN LOC Kod Nisa')
  expect(history()).toMatchObject([{lat: null, lon: null, accuracyM: null, place: 'Код Ниша'}])
})

test('check 11: Help shows no ad, though Home does', async () => {
  await launch()
  await screen.findByTestId('ad-banner')
  await tap('tile-help')
  await screen.findByTestId('help-send')
  expect(screen.queryByTestId('ad-banner', {includeHiddenElements: true})).toBeNull()
})

test('in airplane mode, a fresh install reaches the composer in two taps and saves the request', async () => {
  network.online = false
  await openHelp()
  await tap('help-send')
  await composer.closeAndOwnUp('sent')
  expect(await screen.findByTestId('waiting-advice')).toHaveTextContent(
    /ne zna da li je poruka stigla/
  )
  expect(history()).toMatchObject([
    {type: 'breakdown', channel: 'sms', text: `HELP BREAKDOWN ${HERE}`},
  ])
})

test('a plate added in place and a fault chip go into the text, and the plate is remembered', async () => {
  storage.putRecord('vehicles', [
    {
      id: crypto.randomUUID(),
      userId: null,
      plate: 'NS001AA',
      nickname: null,
      foreign: false,
      createdAt: new Date().toISOString(),
    },
  ])
  await openHelp()
  await tap('plate-add')
  await type('vehicle-plate', 'ša 045 kl')
  await tap('vehicle-save')
  await tap('help-fault-tyre')
  await tap('help-fault-keys')
  const text = `HELP BREAKDOWN ${HERE} SA045KL Pukla guma. Kljucevi zakljucani u vozilu`
  expect(screen.getByTestId('help-sms-text')).toHaveTextContent(text)
  await tap('help-send')
  await composer.closeAndOwnUp('sent')
  expect(history()).toMatchObject([{text, plate: 'ŠA045KL'}])

  await launch('help')
  expect(screen.getByTestId('plate-ŠA045KL')).toBeChecked()
})

describe('a message that is still unanswered', () => {
  async function sendAndReturnAfter(ms) {
    controlTime()
    await openHelp()
    await type('help-note', 'Prva')
    await tap('help-send')
    await pass(ms)
    composer.reset()
    await launch('help')
    await type('help-note', 'Druga')
  }

  test('is asked about even after a later one was cancelled', async () => {
    await sendAndReturnAfter(300_000)
    await tap('help-send')
    await composer.closeAndOwnUp('cancelled')
    await tap('sms-sent')
    expect(history()).toMatchObject([{note: 'Prva'}])
  })

  test('is not replaced by another within a minute', async () => {
    await sendAndReturnAfter(5000)
    await tap('help-send')
    await composer.closeAndOwnUp('sent')
    await launch('help')
    await tap('sms-sent')
    expect(history()).toMatchObject([{note: 'Druga'}, {note: 'Prva'}])
  })

  test('leaves the next one’s note alone when it is confirmed', async () => {
    await sendAndReturnAfter(300_000)
    await tap('sms-sent')
    expect(await screen.findByTestId('help-note')).toHaveDisplayValue('Druga')
  })
})

test.each([
  [1, 'Kod Nisa'],
  [24, 'UNKNOWN'],
])('sent again after %d h, a request says LOC %s', async (hours, place) => {
  controlTime()
  gps.choice = 'denied'
  await launch('help')
  await type('help-manual-location', 'Kod Niša')
  await tap('help-send')
  await composer.closeAndOwnUp('sent')
  jest.setSystemTime(Date.now() + hours * 3_600_000)
  await tap('help-entry')
  await tap('help-send-again')
  expect(await screen.findByTestId('help-sms-text')).toHaveTextContent(
    `HELP BREAKDOWN LOC ${place}`
  )
})

test('the screen says when it trims the note', async () => {
  await openHelp()
  await type('help-note', 'x'.repeat(120))
  expect(screen.getByText('160/160')).toBeVisible()
  expect(screen.getByText('višak 9')).toBeVisible()
  expect(screen.getByText(/Napomena je skraćena/)).toBeVisible()
})

test('a cancelled message saves nothing and keeps the form', async () => {
  await openHelp()
  await type('help-note', 'Dim ispod haube')
  await tap('help-send')
  await composer.closeAndOwnUp('cancelled')
  expect(screen.getByTestId('help-note')).toHaveDisplayValue('Dim ispod haube')
  expect(screen.queryByTestId('sms-question')).toBeNull()
  expect(history()).toEqual([])
})

test('only Android, which never reports the result, asks whether it was sent', async () => {
  await openHelp()
  await tap('help-send')
  expect(screen.queryByTestId('sms-question')).toBeNull()
  await composer.close('sent')
  await screen.findByTestId(isAndroid ? 'sms-question' : 'help-entry')
  expect(history()).toHaveLength(isAndroid ? 0 : 1)
})

test('killed behind the composer, the app asks on its next launch and keeps the time of sending', async () => {
  controlTime()
  await openHelp()
  await tap('help-send')
  await pass(600_000)
  await launch('help')
  await tap('sms-sent')
  await screen.findByTestId('help-entry')
  expect(Date.now() - Date.parse(history()[0].sentAt)).toBeGreaterThanOrEqual(600_000)
})

test('an SMS that the killed app never sent is still in the form', async () => {
  await openHelp()
  await type('help-note', 'Dim ispod haube')
  await tap('help-send')
  await launch('help')
  await tap('sms-not-sent')
  expect(screen.getByTestId('help-note')).toHaveDisplayValue('Dim ispod haube')
  expect(history()).toEqual([])
})

test('a double tap opens one composer, and a stuck composer does not disable Send', async () => {
  controlTime()
  await openHelp()
  await tap('help-send')
  await tap('help-send')
  expect([composer.opened.length, system.opened]).toEqual([1, []])

  await pass(5000)
  await tap('help-send')
  const text = encodeURIComponent(`HELP BREAKDOWN ${HERE}`)
  expect([composer.opened.length, system.opened]).toEqual(
    isAndroid ? [2, []] : [1, [`sms:${CENTER.smsNumber}&body=${text}`]]
  )
})

test('when the composer fails, an sms: link in the platform’s spelling carries the text', async () => {
  jest.spyOn(smsModule, 'sendSMSAsync').mockRejectedValueOnce(new Error('No activity'))
  await openHelp()
  await type('help-note', 'a&b=c')
  await tap('help-send')
  await screen.findByTestId('sms-question')
  expect(system.opened[0]).toMatch(isAndroid ? /\?body=HELP.*a%26b%3Dc$/ : /&body=HELP.*a%26b%3Dc$/)
})

test('a device that cannot text shows the number and the text, with Copy', async () => {
  composer.available = false
  const copy = clipboard.setStringAsync.mockResolvedValue(true)
  await openHelp()
  await tap('help-send')
  expect(await screen.findByTestId('sms-by-hand')).toHaveTextContent(CENTER.smsNumber, {
    exact: false,
  })
  await tapText('Kopiraj tekst')
  expect(await screen.findByText('Kopirano')).toBeVisible()
  expect(copy.mock.calls[0][0]).toBe(`HELP BREAKDOWN ${HERE}`)
  expect(history()).toEqual([])
})

test('Call dials the center, records one call and leaves the position to read out', async () => {
  await openHelp()
  await tap('help-call')
  await tap('help-call')
  expect(system.opened).toEqual([`tel:${CENTER.phoneNumber}`, `tel:${CENTER.phoneNumber}`])
  expect(screen.getByTestId('help-read-aloud')).toHaveTextContent(/44\.81250\s20\.46120/)
  expect(history()).toMatchObject([{channel: 'call', lat: 44.8125, text: null}])
})

test('a device with no dialer shows the number and records no call', async () => {
  system.refuses = ['tel']
  await openHelp()
  await tap('help-call')
  expect(await screen.findByRole('alert')).toHaveTextContent(CENTER.phoneNumber, {exact: false})
  expect(history()).toEqual([])
})

test('192, 193 and 194 are one tap each', async () => {
  await launch('help')
  for (const number of [192, 193, 194]) await tap(`emergency-${number}`)
  expect(system.opened).toEqual(['tel:192', 'tel:193', 'tel:194'])
})

test('an entry shows its exact text, is shared, and is sent again from a fresh position', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'})
  await openHelp()
  await tap('help-type-repair')
  await type('help-note', 'Curi ulje')
  await tap('help-send')
  await composer.closeAndOwnUp('sent')
  await tap('help-entry')
  expect(await screen.findByTestId('help-entry-text')).toHaveTextContent(
    `HELP REPAIR ${HERE} Curi ulje`
  )
  await tap('help-share')
  expect(share.mock.calls[0][0].message).toContain('44.81250, 20.46120')

  await tap('help-send-again')
  await waitFor(() => expect(gps.watches.size).toBe(1))
  await gps.report(reading({lat: 44.9}))
  await tap('help-send')
  await composer.closeAndOwnUp('sent')
  expect(history().map(({text}) => text)).toEqual([
    'HELP REPAIR LAT 44.90000 LON 20.46120 ACC 12m Curi ulje',
    `HELP REPAIR ${HERE} Curi ulje`,
  ])
})
