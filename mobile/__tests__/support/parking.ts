import {fictionalNumber} from '@roadside/core/parkingZones'

import {controlTime, launch, tap} from './launch'
import {composer} from './phone/composer'
import {notifications} from './phone/notifications'
import {storage} from './phone/storage'

export const MINUTE = 60_000
export const FRIDAY_NOON = Date.parse('2027-03-05T12:00:00+01:00')

const vehicle = (plate, index) => ({
  id: `00000000-0000-4000-8000-00000000000${index}`,
  userId: null,
  plate,
  nickname: null,
  foreign: false,
  createdAt: '2027-01-01T00:00:00.000Z',
})
export const sessions = () => storage.record('parking') ?? []
export const minutesPaid = () =>
  sessions().map(({startedAt, endsAt}) => (Date.parse(endsAt) - Date.parse(startedAt)) / MINUTE)
export const reminders = () => [...notifications.scheduled.values()]

/** The sample zone that stands for that real number. */
export const zone = (shortNumber) => `parking-zone-${fictionalNumber(shortNumber)}`

export async function open({plates = ['ŠA045KL'], town = 'beograd', now = FRIDAY_NOON} = {}) {
  controlTime(now)
  storage.putRecord('vehicles', plates.map(vehicle))
  storage.putRecord('parking-town', town)
  await launch('parking')
}

export async function startPaying(shortNumber) {
  await tap(zone(shortNumber))
  await tap('parking-pay')
}

export async function pay(shortNumber) {
  await startPaying(shortNumber)
  await composer.closeAndOwnUp('sent')
}
