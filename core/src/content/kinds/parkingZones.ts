import * as z from 'zod/mini'

import {PARKING_TICKETS, parkingZoneSchema, type ParkingZone} from '../../contract/parkingZones'
import {refusal} from '../../refusal'
import {toDinars} from '../../money'
import {searchKey} from '../../script'
import type {Catalogue} from '../definition'
import {chargingHours, describeHours} from '../fields/chargingHours'
import {calendarDay} from '../fields/dates'
import {optional, record, Refusal, cellRefusal, required, withDefault} from '../fields/field'
import {fee, minutes} from '../fields/numbers'
import {line, say} from '../fields/texts'
import {identifier, oneOf, shortNumber} from '../fields/words'

const duration = minutes(1, 24 * 60)
const NOT_A_MAXIMUM = cellRefusal('parkingZones.notAMaximum', {
  sr: 'Упишите цео број минута, до 1440, или „неограничено“.',
  en: 'Write a whole number of minutes, up to 1440, or "unlimited".',
})

function readMaximum(value: unknown): number | 'unlimited' | Refusal {
  if (typeof value === 'string' && ['unlimited', 'neograniceno'].includes(searchKey(value))) {
    return 'unlimited'
  }
  const maximum = duration.read(value)
  return maximum instanceof Refusal ? NOT_A_MAXIMUM : maximum
}

const stored = record({
  id: required(identifier),
  city: required(line),
  zoneName: required(line),
  shortNumber: required(shortNumber),
  ticket: withDefault(oneOf(PARKING_TICKETS), 'timed' as const),
  pricePerSms: optional(fee),
  nextPricePerSms: optional(fee),
  minutesPerSms: optional(duration),
  maxMinutes: optional({read: readMaximum}),
  activeHours: optional(chargingHours),
  checkedOn: optional(calendarDay),
}).check(
  z.refine(
    ({maxMinutes, minutesPerSms}) =>
      typeof maxMinutes !== 'number' || maxMinutes >= (minutesPerSms ?? 15),
    {
      path: ['maxMinutes'],
      error: refusal('parkingZones.maximumBelowOneSms', {
        sr: 'Најдуже задржавање се наводи у минутима и не може да буде краће од једне поруке.',
        en: 'The maximum is given in minutes, and cannot be less than one SMS buys.',
      }),
    }
  )
)
export type StoredParkingZone = z.output<typeof stored>

function hourlyPrice({ticket, pricePerSms, minutesPerSms}: StoredParkingZone): number | null {
  if (ticket === 'day' || !pricePerSms || !minutesPerSms) return null
  return toDinars(Math.round((pricePerSms.para * 60) / minutesPerSms))
}

export const parkingZones: Catalogue<StoredParkingZone, ParkingZone> = {
  name: 'parking-zones',
  summary: 'Parking zones that are paid by SMS',
  stored,
  served: parkingZoneSchema,
  serve: (zone, language) => ({
    id: zone.id,
    city: say(zone.city, language),
    cityKey: searchKey(zone.city.sr),
    zoneName: say(zone.zoneName, language),
    shortNumber: zone.shortNumber,
    ticket: zone.ticket,
    minutesPerSms: zone.minutesPerSms,
    pricePerSms: zone.pricePerSms && toDinars(zone.pricePerSms.para),
    nextPricePerSms: zone.nextPricePerSms ? toDinars(zone.nextPricePerSms.para) : undefined,
    pricePerHour: hourlyPrice(zone),
    maxHours: typeof zone.maxMinutes === 'number' ? zone.maxMinutes / 60 : null,
    unlimited: zone.maxMinutes === 'unlimited',
    activeHours: describeHours(zone.activeHours ?? [], language),
    chargingHours: zone.activeHours,
    checkedOn: zone.checkedOn,
  }),
}
