import {act, screen, waitFor} from '@testing-library/react-native'
import {Share} from 'react-native'

import {expectText, HERE, history, openHelpAt, sendHelp} from './support/help'
import {controlTime, launch, pass, tap, type} from './support/launch'
import {composer} from './support/phone/composer'
import {gps, reading} from './support/phone/gps'
import {system} from './support/phone/system'

const DAY = 86_400_000

async function comeBackAfter(ms, meanwhile = () => {}) {
  await act(async () => system.setAppState('background'))
  jest.setSystemTime(Date.now() + ms)
  meanwhile()
  await act(async () => system.setAppState('active'))
}

test('live readings beat one dated 2064', async () => {
  gps.lastKnown = {...reading({lat: 43.32, lon: 21.9}), timestamp: Date.parse('2064-01-01')}
  await launch('help')
  await screen.findByTestId('location-stale')
  expectText(/LAT 43\.32000 .*\(GPS age unknown\)$/)
  await waitFor(() => expect(gps.watches.size).toBe(1))
  for (const ageMs of [304_000, 302_000]) await gps.report(reading({ageMs}))
  expectText(`HELP BREAKDOWN ${HERE}`)
})

test('three days on, a fix carries its age into the card, the history and a share', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'})
  controlTime()
  await openHelpAt()
  await type('help-note', 'Dim')
  await tap('help-call')
  await comeBackAfter(3 * DAY + 1000, () => (gps.permission = 'blocked'))
  expect(screen.getByTestId('help-note')).toHaveDisplayValue('')
  await tap('help-call')
  expect(screen.getByTestId('help-read-aloud')).toHaveTextContent(/od pre 3 dana/)
  await tap('help-read-aloud-close')
  expect(screen.queryByTestId('help-read-aloud')).toBeNull()
  await tap('help-history')
  const [newest] = await screen.findAllByTestId('help-entry')
  expect(newest).toHaveTextContent(/bila stara 3 dana/)
  await tap(newest)
  await tap('help-share')
  expect(share.mock.calls[0][0].message).toMatch(/od pre 3 dana/)
})

test.each(['sms-not-sent', 'sms-sent'])(
  '%s on a 20-day-old question leaves the new form',
  async (answer) => {
    controlTime()
    await openHelpAt()
    await tap('help-type-advice')
    await type('help-note', 'Vinjeta')
    await tap('help-send')
    jest.setSystemTime(Date.now() + 20 * DAY)
    composer.reset()
    await openHelpAt()
    await tap('help-type-towing')
    await tap(answer)
    expectText(`HELP TOWING ${HERE}`)
    expect(screen.queryByTestId('sms-by-hand')).toBeNull()
  }
)

test('Send again drops the typed place beside a good fix elsewhere', async () => {
  gps.choice = 'denied'
  await launch('help')
  await type('help-manual-location', 'E-75 kod Niša')
  await sendHelp()
  Object.assign(gps, {permission: 'precise', lastKnown: reading({lat: 45.26, lon: 19.84})})
  await tap('help-entry')
  await tap('help-send-again')
  await screen.findByTestId('location-good')
  expectText('HELP BREAKDOWN LAT 45.26000 LON 19.84000 ACC 12m')
})

test('a typed place outlives a restart, but not a move, and Yes still ends its form', async () => {
  controlTime()
  gps.lastKnown = reading({accuracy: 900})
  await launch('help')
  await screen.findByTestId('location-weak')
  await type('help-manual-location', 'kod pumpe')
  await type('help-note', 'Dim')
  await pass(1000)
  await tap('help-send')
  composer.reset()
  await openHelpAt()
  expectText(`HELP BREAKDOWN ${HERE} LOC kod pumpe Dim`)
  await openHelpAt({lat: 44.9})
  expectText('HELP BREAKDOWN LAT 44.90000 LON 20.46120 ACC 12m Dim')
  expect(screen.queryByTestId('help-manual-location')).toBeNull()
  await tap('sms-sent')
  await tap('tab-help')
  expect(screen.getByTestId('help-note')).toHaveDisplayValue('')
})

test('a call after a Towing SMS joins it, and a call that says more is kept', async () => {
  await openHelpAt()
  await tap('help-call')
  await tap('help-type-towing')
  await type('help-note', 'Dim')
  await tap('help-call')
  await sendHelp()
  await tap('tab-help')
  await tap('help-call')
  expect(history().map(({type, note}) => [type, note])).toEqual([
    [null, ''],
    ['towing', 'Dim'],
    ['towing', 'Dim'],
    [null, ''],
  ])
  await tap('help-history')
  expect(await screen.findByTestId('help-incident')).toHaveTextContent(/^.?Šlepanje/u)
  expect(screen.getAllByTestId('help-entry')).toHaveLength(4)
  expect(screen.queryByText('Kvar')).toBeNull()
})

test('the read-aloud card closes by itself', async () => {
  controlTime()
  await openHelpAt()
  await tap('help-call')
  await act(async () => system.setAppState('background'))
  await pass(30 * 60_000)
  expect(screen.queryByTestId('help-read-aloud')).toBeNull()
})

test('Advice gets no tow truck instructions', async () => {
  await openHelpAt()
  await tap('help-type-advice')
  await sendHelp()
  expect(await screen.findByTestId('waiting-advice')).not.toHaveTextContent(/šlep|trougao/)
})

test('a message sent from another phone can be recorded', async () => {
  composer.available = false
  await openHelpAt()
  await tap('help-send')
  await tap('sms-by-hand-sent')
  await screen.findByTestId('help-entry')
  expect(history()).toMatchObject([{text: `HELP BREAKDOWN ${HERE}`}])
})
