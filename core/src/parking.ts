import {belgradeDay, belgradeInstant, DAY_MS, HOUR_MS, MINUTE_MS} from './calendar'
import type {ParkingZone} from './contract/parkingZones'
import {doubtAbout, type Doubt} from './parkingHours'
import type {ParkingSession, ParkingSms} from './parkingRecords'

const USUAL_MINUTES_PER_SMS = 60
const REMINDER_LEAD_MS = 10 * MINUTE_MS
/** Months of daily parking, and little enough to read at every launch. */
export const MAX_PARKING_HISTORY = 100

/** A car in a zone. */
export interface Spot {
  plate: string | null
  zone: ParkingZone
}

export const minutesPerSms = (zone: ParkingZone): number =>
  zone.minutesPerSms ?? USUAL_MINUTES_PER_SMS

const startOf = ({startedAt}: ParkingSession): number => Date.parse(startedAt)
const iso = (instant: number): string => new Date(instant).toISOString()

/** When the session leaves the screen. A day ticket of unknown end is sure only on its own day. */
export function shownUntil(session: ParkingSession): number {
  return session.endsAt
    ? Date.parse(session.endsAt)
    : belgradeInstant(belgradeDay(startOf(session)), 24 * 60)
}

export const newestFirst = (sessions: ParkingSession[]): ParkingSession[] =>
  [...sessions].sort((a, b) => startOf(b) - startOf(a))

export const isPaidUp = (session: ParkingSession, now: number): boolean => now < shownUntil(session)

export const isRunning = (session: ParkingSession, now: number): boolean =>
  session.status === 'active' && isPaidUp(session, now)

// By number, because a zone typed from a street sign has an id of its own.
const addsUp = (one: Spot, other: Spot): boolean =>
  one.plate === other.plate &&
  one.zone.shortNumber === other.zone.shortNumber &&
  [one, other].every(({zone}) => zone.ticket === 'timed')

/** Of a zone typed from a sign, only the number says which town it is in. */
const isSameTown = (one: ParkingZone, other: ParkingZone): boolean =>
  one.shortNumber === other.shortNumber || (one.cityKey !== '' && one.cityKey === other.cityKey)

export interface ParkingQuote {
  /** The paid time that the SMS would add to, whether or not its countdown is shown. */
  extended: ParkingSession | undefined
  /** A day ticket for this car and town that may still be valid. */
  dayTicket: ParkingSession | undefined
  endsAt: number | null
  /** In dinars. Null when it is not known. */
  price: number | null
  overMaximum: boolean
  doubt: Doubt | null
}

/** What an SMS sent at `now` would buy. */
export function quoteParking(sessions: ParkingSession[], spot: Spot, now: number): ParkingQuote {
  const {plate, zone} = spot
  const extended = sessions.find((session) => addsUp(session, spot) && isPaidUp(session, now))
  const dayTicket = sessions.find(
    (session) =>
      session.plate === plate &&
      session.zone.ticket === 'day' &&
      isSameTown(session.zone, zone) &&
      (session.endsAt ? isPaidUp(session, now) : now < startOf(session) + DAY_MS)
  )
  const startsAt = extended ? shownUntil(extended) : now
  const endsAt = zone.ticket === 'day' ? null : startsAt + minutesPerSms(zone) * MINUTE_MS
  const boughtMs = ((extended?.messages.length ?? 0) + 1) * minutesPerSms(zone) * MINUTE_MS
  return {
    extended,
    dayTicket,
    endsAt,
    price: (extended && zone.nextPricePerSms) ?? zone.pricePerSms,
    overMaximum: !!extended && boughtMs > Math.round((zone.maxHours ?? Infinity) * HOUR_MS),
    doubt: doubtAbout(zone, startsAt, endsAt),
  }
}

/** Why the session may last longer than it shows. Null once the driver has set its end. */
export function sessionDoubt(session: ParkingSession): Doubt | null {
  const {zone, endsAt, endSetAt} = session
  return endSetAt ? null : doubtAbout(zone, startOf(session), endsAt ? Date.parse(endsAt) : null)
}

function sessionOf({id, plate, zone, sentAt}: ParkingSms): ParkingSession {
  const {endsAt} = quoteParking([], {plate, zone}, Date.parse(sentAt))
  return {
    id,
    zoneId: zone.id,
    zone,
    plate,
    startedAt: sentAt,
    endsAt: endsAt === null ? null : iso(endsAt),
    endSetAt: null,
    status: 'active',
    messages: [{id, sentAt}],
  }
}

/** `later` began while `earlier` was paid up. A reply already counts what was sent before it. */
function joined(earlier: ParkingSession, later: ParkingSession): ParkingSession {
  const replied = [later, earlier].find(
    ({endSetAt}) => endSetAt && Date.parse(endSetAt) > startOf(later)
  )
  return {
    ...earlier,
    zoneId: later.zoneId,
    zone: later.zone,
    endsAt: replied?.endsAt ?? iso(shownUntil(earlier) + shownUntil(later) - startOf(later)),
    endSetAt: replied?.endSetAt ?? null,
    status: [earlier, later].some(({status}) => status === 'active') ? 'active' : 'ended',
    messages: [...earlier.messages, ...later.messages].sort((a, b) =>
      a.sentAt && b.sentAt ? Date.parse(a.sentAt) - Date.parse(b.sentAt) : 0
    ),
  }
}

/** The history, newest first, with this SMS counted once, in whatever order the answers came. */
export function withSms(sessions: ParkingSession[], sms: ParkingSms): ParkingSession[] {
  const holdsIt = ({messages}: ParkingSession): boolean => messages.some(({id}) => id === sms.id)
  if (sessions.some(holdsIt)) return sessions
  const history: ParkingSession[] = []
  for (const session of [...sessions, sessionOf(sms)].sort((a, b) => startOf(a) - startOf(b))) {
    // Two old sessions overlap once the driver sets a later end, and must stay as they were set.
    const running = history.find(
      (earlier) =>
        [earlier, session].some(holdsIt) &&
        addsUp(earlier, session) &&
        isPaidUp(earlier, startOf(session))
    )
    if (running) history[history.indexOf(running)] = joined(running, session)
    else history.push(session)
  }
  return history.reverse().slice(0, MAX_PARKING_HISTORY)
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
