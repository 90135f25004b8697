import * as z from 'zod/mini'

import {belgradeClock, DAY_MS, HOUR_MS, MINUTE_MS, weekdayOf} from './calendar'
import {instantField} from './contract/fields'
import {parkingZoneSchema, type ParkingZone} from './contract/parkingZones'

const USUAL_MINUTES_PER_SMS = 60
const REMINDER_LEAD_MS = 10 * MINUTE_MS

/** One SMS to a parking operator. `sentAt` is when the composer opened, the earliest it can be. */
export const parkingSmsSchema = z.object({
  id: z.string(),
  plate: z.string(),
  zone: parkingZoneSchema,
  sentAt: instantField,
})
export type ParkingSms = z.infer<typeof parkingSmsSchema>

export const parkingSessionSchema = z.object({
  id: z.string(),
  zoneId: z.string(),
  plate: z.string(),
  startedAt: instantField,
  /** Null for a day ticket: it lasts until evening in some towns and 24 hours in others. */
  endsAt: z.nullable(instantField),
  /** `ended` by the driver. Whether an active one has run out is for `isRunning` to say. */
  status: z.enum(['active', 'ended']),
  /** As it was when paid, so that the session is shown and extended without the catalogue. */
  zone: parkingZoneSchema,
  /** The messages whose time is already added, so that a repeated confirmation adds none. */
  smsIds: z.array(z.string()),
  reminderId: z.nullable(z.string()),
})
export type ParkingSession = z.infer<typeof parkingSessionSchema>

export const minutesPerSms = (zone: ParkingZone): number =>
  zone.minutesPerSms ?? USUAL_MINUTES_PER_SMS

/** When the session leaves the screen. No day ticket outlasts 24 hours. */
export function shownUntil({startedAt, endsAt}: ParkingSession): number {
  return endsAt ? Date.parse(endsAt) : Date.parse(startedAt) + DAY_MS
}

export const isRunning = (session: ParkingSession, now: number): boolean =>
  session.status === 'active' && now < shownUntil(session)

/** False when the zone's hours are not known. */
function isOutsideChargingHours({chargingHours}: ParkingZone, now: number): boolean {
  if (!chargingHours) return false
  const {day, hour, minute} = belgradeClock(now)
  const minuteOfDay = hour * 60 + minute
  return !chargingHours.some(
    ({weekday, fromMinute, toMinute}) =>
      weekday === weekdayOf(day) && fromMinute <= minuteOfDay && minuteOfDay < toMinute
  )
}

export interface ParkingQuote {
  /** The running session that the SMS would add to. */
  extended: ParkingSession | undefined
  endsAt: number | null
  overMaximum: boolean
  /** The time bought would start when parking is free, so the operator may sell the next morning. */
  outsideHours: boolean
}

/** What an SMS sent at `now` would buy. */
export function quoteParking(
  sessions: ParkingSession[],
  {plate, zone}: {plate: string | null; zone: ParkingZone},
  now: number
): ParkingQuote {
  if (zone.ticket === 'day') {
    const outsideHours = isOutsideChargingHours(zone, now)
    return {extended: undefined, endsAt: null, overMaximum: false, outsideHours}
  }
  // By number, because a zone typed from a street sign has an id of its own.
  const extended = sessions.find(
    (session) =>
      session.plate === plate &&
      session.zone.shortNumber === zone.shortNumber &&
      session.endsAt !== null &&
      isRunning(session, now)
  )
  const startsAt = extended ? shownUntil(extended) : now
  const endsAt = startsAt + minutesPerSms(zone) * MINUTE_MS
  const overMaximum =
    extended !== undefined &&
    zone.maxHours !== null &&
    endsAt - Date.parse(extended.startedAt) > Math.round(zone.maxHours * HOUR_MS)
  return {extended, endsAt, overMaximum, outsideHours: isOutsideChargingHours(zone, startsAt)}
}

/** The session as this SMS leaves it: new, extended, or unchanged when it was counted before. */
export function sessionAfter(sessions: ParkingSession[], sms: ParkingSms): ParkingSession {
  const counted = sessions.find(({smsIds}) => smsIds.includes(sms.id))
  if (counted) return counted
  const {id, plate, zone, sentAt} = sms
  const quote = quoteParking(sessions, sms, Date.parse(sentAt))
  const {extended} = quote
  if (extended && quote.overMaximum) return extended
  const endsAt = quote.endsAt === null ? null : new Date(quote.endsAt).toISOString()
  const paid = {zoneId: zone.id, zone, endsAt, smsIds: [...(extended?.smsIds ?? []), id]}
  return extended
    ? {...extended, ...paid}
    : {id, plate, startedAt: sentAt, status: 'active', reminderId: null, ...paid}
}

/** Soonest end first. A finished session is kept for a day, for a confirmation that comes late. */
export function withSession(
  sessions: ParkingSession[],
  session: ParkingSession,
  now: number
): ParkingSession[] {
  return [...sessions.filter(({id}) => id !== session.id), session]
    .filter((kept) => now < shownUntil(kept) + DAY_MS)
    .sort((a, b) => shownUntil(a) - shownUntil(b))
}

/** Null for a day ticket, whose end is not known. */
export function reminderTime({endsAt}: ParkingSession): number | null {
  return endsAt ? Date.parse(endsAt) - REMINDER_LEAD_MS : null
}

/** `60:00` up to an hour and `1:59:30` beyond it. */
export function formatTimeLeft(ms: number): string {
  const seconds = Math.max(0, Math.floor(ms / 1000))
  const minutes = Math.floor(seconds / 60)
  const parts = seconds > 3600 ? [Math.floor(minutes / 60), minutes % 60] : [minutes]
  return [...parts, seconds % 60]
    .map((part, index) => String(part).padStart(index === 0 ? 1 : 2, '0'))
    .join(':')
}
