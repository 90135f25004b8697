import * as z from 'zod/mini'

import {phoneNumberField} from './config'
import {dayField} from './fields'

export const PARKING_TICKETS = ['timed', 'day'] as const

/** One stretch of one day on Belgrade's clock; `toMinute` itself is outside it. */
export const chargingPeriodSchema = z.object({
  /** 0 for Monday to 6 for Sunday, as `weekdayOf` counts. */
  weekday: z.int(),
  fromMinute: z.int(),
  toMinute: z.int(),
})
export type ChargingPeriod = z.infer<typeof chargingPeriodSchema>

/** Operators publish little, so null always means "not known", never "free" or "no limit". */
export const parkingZoneSchema = z.object({
  id: z.string(),
  city: z.string(),
  /** The `searchKey` of the town's Serbian name, the same in every language: `cacak`. */
  cityKey: z.string(),
  zoneName: z.string(),
  shortNumber: phoneNumberField,
  /** One SMS buys `minutesPerSms` of a timed ticket, or a whole day ticket. */
  ticket: z.enum(PARKING_TICKETS),
  minutesPerSms: z.nullable(z.int()),
  /** What one SMS costs, in dinars. */
  pricePerSms: z.nullable(z.number()),
  /** What each SMS after the first costs. Absent where no other price is known. */
  nextPricePerSms: z.optional(z.number()),
  /** Null for a day ticket too. */
  pricePerHour: z.nullable(z.number()),
  /** 0.5 where the limit is half an hour. Null when it is not known, or `unlimited`. */
  maxHours: z.nullable(z.number()),
  unlimited: z.boolean(),
  /** `chargingHours` for reading, "Mon–Fri 07–21, Sat 07–14"; empty when they are not known. */
  activeHours: z.string(),
  chargingHours: z.nullable(z.array(chargingPeriodSchema)),
  checkedOn: z.nullable(dayField),
})
export type ParkingZone = z.infer<typeof parkingZoneSchema>
