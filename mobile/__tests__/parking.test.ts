import {act, screen, within} from '@testing-library/react-native'

import {chooseLanguage} from '@/stores/settings/chooseLanguage'

import {controlTime, launch, pass, tap, type} from './support/launch'
import {
  FRIDAY_NOON,
  MINUTE,
  minutesPaid,
  open,
  pay,
  reminders,
  sessions,
  startPaying,
  zone,
} from './support/parking'
import {composer} from './support/phone/composer'
import {network} from './support/phone/network'
import {notifications} from './support/phone/notifications'

jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => {
  throw new Error('Remote-push registration must never be loaded.')
})

test('check 5: Pay texts the exact plate, and a sent SMS starts a 60-minute countdown', async () => {
  await open()
  await tap(zone('9112'))
  expect(screen.getByTestId('parking-zone-facts')).toHaveTextContent(
    /65,00 RSD.*2 h.*07–21.*900112.*1\. 9\. 2025\..*Povratni SMS/
  )
  expect(screen.getByTestId('parking-offer')).toHaveTextContent(/ŠA045KL65,00 RSD.*Zona 2.*13:00/)
  await tap('parking-pay')
  expect(composer.opened).toEqual([{number: '+447700900112', text: 'ŠA045KL'}])
  expect([sessions(), notifications.prompts]).toEqual([[], 0])

  await composer.closeAndOwnUp('sent')
  expect(screen.getByTestId('parking-countdown')).toHaveTextContent(/^(60:00|59:\d\d)$/)
  expect(sessions()).toMatchObject([{zoneId: 'beograd-9112', plate: 'ŠA045KL', status: 'active'}])
  expect(minutesPaid()).toEqual([60])
  expect(reminders()).toEqual([
    {
      at: Date.parse(sessions()[0].endsAt) - 10 * MINUTE,
      title: 'Parking ističe u 13:00',
      body: 'ŠA045KL · Beograd, Zona 2 (žuta)',
    },
  ])
})

test('check 6: a cancelled composer saves nothing and asks for no permission', async () => {
  await open()
  await startPaying('9112')
  await composer.closeAndOwnUp('cancelled')
  await launch('parking')
  await screen.findByTestId(zone('9112'))
  expect(screen.queryByTestId('parking-session')).toBeNull()
  expect(screen.queryByTestId('sms-question')).toBeNull()
  expect([sessions(), reminders(), notifications.prompts]).toEqual([[], [], 0])
})

test('killed in the composer, the app asks, and counts from when the composer opened', async () => {
  await open()
  await startPaying('9112')
  jest.setSystemTime(Date.now() + 20 * MINUTE)
  await launch('parking')
  await tap('sms-sent')
  expect(screen.getByTestId('parking-countdown')).toHaveTextContent(/^39:/)
})

test('a confirmation after the time has run out shows and schedules nothing', async () => {
  await open()
  await startPaying('9112')
  jest.setSystemTime(Date.now() + 90 * MINUTE)
  await launch('parking')
  await tap('sms-sent')
  expect(screen.queryByTestId('parking-session')).toBeNull()
  expect([reminders(), notifications.prompts]).toEqual([[], 0])
})

test('the countdown survives a restart with no connection, and leaves when it runs out', async () => {
  await open()
  await pay('9114')
  jest.setSystemTime(Date.parse(sessions()[0].startedAt) + 29.5 * MINUTE)
  await network.setOnline(false)
  await launch('parking')
  expect(screen.getByTestId('parking-countdown')).toHaveTextContent(/^0:[0-3]\d$/)
  expect(await screen.findByTestId('stale-banner')).toBeVisible()
  expect(screen.getByTestId(zone('9112'))).toBeVisible()
  await pass(31_000)
  expect(screen.queryByTestId('parking-session')).toBeNull()
})

test('Extend and paying again add to the end and move the reminder; the maximum warns', async () => {
  await open()
  await pay('9113')
  await tap('parking-extend')
  await composer.closeAndOwnUp('sent')
  expect(minutesPaid()).toEqual([120])
  await pay('9113')
  expect(minutesPaid()).toEqual([180])
  expect(reminders()).toMatchObject([{title: 'Parking ističe u 15:00'}])

  await tap(zone('9113'))
  expect(screen.getByTestId('parking-warning')).toHaveTextContent(/najduže zadržavanje/)
  await pay('9113')
  expect(minutesPaid()).toEqual([240])
})

test('two cars park at once, and End removes one with its reminder', async () => {
  await open({plates: ['BG123AB', 'ŠA045KL']})
  await startPaying('9112')
  expect(screen.getByText('Izaberite ili dodajte vozilo.')).toBeVisible()
  await tap('plate-BG123AB')
  await pay('9112')
  await tap('plate-ŠA045KL')
  await pay('9113')
  expect(reminders()).toHaveLength(2)

  await tap(within(screen.getAllByTestId('parking-session')[0]).getByTestId('parking-end'))
  await tap('confirm-yes')
  expect(screen.getByTestId('parking-session')).toHaveTextContent(/ŠA045KL/)
  expect(reminders()).toMatchObject([{body: expect.stringContaining('ŠA045KL')}])
})

test('refused notifications do not block paying, and the card says that no reminder comes', async () => {
  notifications.choice = 'denied'
  await open()
  await pay('9112')
  expect(screen.getByTestId('parking-reminder')).toHaveTextContent(/Nije uključen/)
  expect([minutesPaid(), reminders()]).toEqual([[60], []])
})

test('a session ended while the permission dialog is open leaves no reminder', async () => {
  let allow
  notifications.choice = new Promise((resolve) => (allow = resolve))
  await open()
  await pay('9112')
  await tap('parking-end')
  await tap('confirm-yes')
  await act(async () => allow('granted'))
  expect([notifications.permission, reminders()]).toEqual(['granted', []])
})

test('a day ticket gets no invented end, and a second one is warned about', async () => {
  await open()
  await pay('9118')
  expect(screen.getByTestId('parking-session')).toHaveTextContent(/od 12:00.*Tačan kraj piše/)
  expect(screen.queryByTestId('parking-countdown')).toBeNull()
  expect(screen.queryByTestId('parking-extend')).toBeNull()
  expect(reminders()).toEqual([])
  await tap(zone('9118'))
  expect(screen.getByTestId('parking-warning')).toHaveTextContent(/već plaćena \(12:00\)/)
})

test('paid before charging starts, it says so, and takes the end from the reply', async () => {
  await open({now: FRIDAY_NOON - 320 * MINUTE})
  await tap(zone('9112'))
  expect(screen.getByTestId('parking-warning')).toHaveTextContent(/počinje tek u 07:00/)
  await pay('9112')
  expect(screen.getByTestId('parking-session')).toHaveTextContent(
    /do oko 07:40.*procena.*tek u 07:00/
  )

  await tap('parking-set-end')
  await type('parking-end-time', '8,60')
  await tap('parking-end-save')
  expect(screen.getByText(/Upišite sat i minut/)).toBeVisible()
  await type('parking-end-time', '8,00')
  await tap('parking-end-save')
  expect(screen.getByTestId('parking-session')).toHaveTextContent(/do 08:00/)
  expect(screen.getByTestId('parking-session')).not.toHaveTextContent(/tek u 07:00/)
  expect(reminders()).toMatchObject([{title: 'Parking ističe u 08:00'}])
})

test('a zone shows its prices and limit before the tap, and a second hour costs its own', async () => {
  await open({town: 'nis'})
  expect(await screen.findByTestId(zone('9181'))).toHaveTextContent(
    /70 RSD, zatim 210.*najviše 2 h/s
  )
  await pay('9181')
  expect(screen.getByTestId('parking-session')).toHaveTextContent(/Produženje210,00 RSD/)
})

test('two payments with no answer in between are each asked about, and both count', async () => {
  await open()
  for (let time = 0; time < 2; time++) {
    await startPaying('9112')
    composer.reset()
    await pass(2000)
    await launch('parking')
  }
  await tap(screen.getAllByTestId('sms-sent')[0])
  await tap('sms-sent')
  expect(minutesPaid()).toEqual([120])
})

test('a running session and its reminder follow the language', async () => {
  await open()
  await pay('9112')
  await act(() => chooseLanguage('en'))
  expect(await screen.findByText('Belgrade, Zone 2 (yellow)')).toBeVisible()
  expect(reminders()).toMatchObject([
    {title: 'Parking ends at 13:00', body: expect.stringContaining('Belgrade')},
  ])
})

test('the history keeps an ended session, brings its countdown back and pays again', async () => {
  await open()
  await pay('9112')
  await tap('parking-end')
  await tap('confirm-yes')
  await tap('parking-history')
  expect(await screen.findByTestId('parking-past')).toHaveTextContent(
    /Zona 2.*ŠA045KL.*900112.*5\. 3\. 2027\. 12:00.*procena.*13:00/
  )
  await tap('parking-resume')
  expect(reminders()).toHaveLength(1)

  jest.setSystemTime(FRIDAY_NOON + 180 * MINUTE)
  await launch('parking/history')
  await tap('parking-pay-again')
  await tap('parking-pay')
  await composer.closeAndOwnUp('sent')
  expect(minutesPaid()).toEqual([60, 60])
})

test('Home pays for the last zone in one tap, and keeps its countdown in view after a call', async () => {
  await open()
  await pay('9112')
  jest.setSystemTime(FRIDAY_NOON + 180 * MINUTE)
  await launch()
  expect(screen.getByTestId('now-parkAgain')).toHaveTextContent(/Zona 2.*ŠA045KL · 65,00 RSD/)
  await tap('now-parkAgain-action')
  expect(composer.opened[1]).toEqual(composer.opened[0])
  await composer.closeAndOwnUp('sent')
  await tap('home-call')
  await launch()
  expect(screen.getByTestId('now-help')).toBeVisible()
  expect(screen.getByTestId('parking-countdown')).toBeVisible()
})

test('a town is found in either script and remembered, and an unknown price says so', async () => {
  await open({town: null})
  await type('parking-town-search', 'чач')
  expect(screen.queryByTestId('parking-town-beograd')).toBeNull()
  await tap('parking-town-cacak')
  await launch('parking')
  await tap(zone('9321'))
  expect(screen.getByTestId('parking-offer')).toHaveTextContent(/Cena nije poznata/)
})

test('"Another town" pays on a fresh install with no connection', async () => {
  controlTime()
  await network.setOnline(false)
  await launch('parking')
  await screen.findByTestId('load-failed')
  await tap('parking-other-town')
  await tap('plate-add')
  await type('vehicle-plate', 'ча 123 шђ')
  await tap('vehicle-save')
  await type('parking-sign-number', '192')
  await tap('parking-pay')
  expect(screen.getByRole('alert')).toHaveTextContent(/4 ili 5 cifara/)

  await type('parking-sign-number', '70 01')
  await tap('parking-pay')
  await composer.closeAndOwnUp('sent')
  expect(composer.opened).toEqual([{number: '7001', text: 'ČA123ŠĐ'}])
  expect(minutesPaid()).toEqual([60])
})

test('a device that cannot text shows what to send by hand, for that zone only', async () => {
  composer.available = false
  await open()
  await startPaying('9112')
  expect(await screen.findByTestId('sms-by-hand')).toHaveTextContent(/900112ŠA045KL/)
  await tap(zone('9113'))
  expect([screen.queryByTestId('sms-by-hand'), sessions()]).toEqual([null, []])
  await tap('parking-pay')
  await tap('sms-by-hand-sent')
  expect(sessions()).toMatchObject([{zoneId: 'beograd-9113'}])
  expect(screen.queryByTestId('sms-by-hand')).toBeNull()
})
