import {act, screen, within} from '@testing-library/react-native'

import {forgetParking} from '@/stores/parking/sessions'

import {controlTime, launch, pass, tap, type} from './support/launch'
import {composer} from './support/phone/composer'
import {network} from './support/phone/network'
import {notifications} from './support/phone/notifications'
import {storage} from './support/phone/storage'

jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => {
  throw new Error('Remote-push registration must never be loaded.')
})

const MINUTE = 60_000
const FRIDAY_NOON = Date.parse('2027-03-05T12:00:00+01:00')

const vehicle = (plate, index) => ({
  id: `00000000-0000-4000-8000-00000000000${index}`,
  userId: null,
  plate,
  nickname: null,
  foreign: false,
  createdAt: '2027-01-01T00:00:00.000Z',
})
const sessions = () => storage.record('parking') ?? []
const minutesPaid = () =>
  sessions().map(({startedAt, endsAt}) => (Date.parse(endsAt) - Date.parse(startedAt)) / MINUTE)
const reminders = () => [...notifications.scheduled.values()]

async function open({plates = ['ŠA045KL'], town = 'beograd', now = FRIDAY_NOON} = {}) {
  controlTime(now)
  storage.putRecord('vehicles', plates.map(vehicle))
  storage.putRecord('parking-town', town)
  await launch('parking')
}

async function startPaying(shortNumber) {
  await tap(`parking-zone-${shortNumber}`)
  await tap('parking-pay')
}

async function pay(shortNumber) {
  await startPaying(shortNumber)
  await composer.closeAndOwnUp('sent')
}

test('check 5: Pay texts the exact plate, and a sent SMS starts a 60-minute countdown', async () => {
  await open()
  await tap('parking-zone-9112')
  expect(screen.getByTestId('parking-zone-facts')).toHaveTextContent(
    /65,00 RSD.*2 h.*07–21.*9112.*1\. 9\. 2025\..*Povratni SMS/
  )
  expect(screen.getByTestId('parking-offer')).toHaveTextContent(/ŠA045KL65,00 RSD.*Zona 2.*13:00/)
  expect(screen.queryByTestId('parking-real-sms')).toBeNull()
  await tap('parking-pay')
  expect(composer.opened).toEqual([{number: '9112', text: 'ŠA045KL'}])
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
  await screen.findByTestId('parking-zone-9112')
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
  expect(screen.getByTestId('parking-zone-9112')).toBeVisible()
  await pass(31_000)
  expect(screen.queryByTestId('parking-session')).toBeNull()
})

test('Extend and paying again add to the end and move the reminder, up to the maximum', async () => {
  await open()
  await pay('9113')
  await tap('parking-extend')
  await composer.closeAndOwnUp('sent')
  expect(minutesPaid()).toEqual([120])
  await pay('9113')
  expect(minutesPaid()).toEqual([180])
  expect(reminders()).toMatchObject([{title: 'Parking ističe u 15:00'}])

  expect(screen.queryByTestId('parking-extend')).toBeNull()
  await startPaying('9113')
  expect(screen.getByTestId('parking-warning')).toHaveTextContent(/najduže zadržavanje/)
  expect(composer.opened).toHaveLength(3)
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

  await act(forgetParking)
  expect([sessions(), reminders()]).toEqual([[], []])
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
  await tap('parking-zone-9118')
  expect(screen.getByTestId('parking-warning')).toHaveTextContent(/već plaćena \(12:00\)/)
})

test('outside charging hours it warns, and still lets the driver pay', async () => {
  await open({now: FRIDAY_NOON + 10 * 60 * MINUTE})
  await tap('parking-zone-9112')
  expect(screen.getByTestId('parking-warning')).toHaveTextContent(/ne naplaćuje/)
  expect(screen.getByTestId('parking-pay')).toBeEnabled()
})

test('a town is found in either script and remembered, and an unknown price says so', async () => {
  await open({town: null})
  await type('parking-town-search', 'чач')
  expect(screen.queryByTestId('parking-town-beograd')).toBeNull()
  await tap('parking-town-cacak')
  await launch('parking')
  await tap('parking-zone-9321')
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

test('a device that cannot text shows what to send by hand', async () => {
  composer.available = false
  await open()
  await startPaying('9112')
  expect(await screen.findByTestId('sms-by-hand')).toHaveTextContent(/9112ŠA045KL/)
  expect(sessions()).toEqual([])
})
