// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- the library ships no types
/// <reference path="./timezone.d.ts" />
import inZone from 'timezone'
import belgradeRules from 'timezone/Europe/Belgrade.js'

/** A calendar day as `YYYY-MM-DD`. Such strings compare in calendar order. */
export type Day = string

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

export interface WallClock {
  day: Day
  hour: number
  minute: number
}

// Days are counted in UTC, where each has 24 hours whatever the device's zone.
const dayAt = (utcMs: number): Day => new Date(utcMs).toISOString().slice(0, 10)

export const TIME_ZONE = 'Europe/Belgrade'

// Not Intl: it loads all its zone tables during launch, and Hermes's differs between platforms.
const formatInBelgrade = inZone(belgradeRules, TIME_ZONE)
// The library walks the zone's rules at every call, too slowly for an export's thousands of rows.
const offsetByHour = new Map<number, number>()

/** How many hours Belgrade's clocks are ahead of UTC at that instant. */
export function belgradeOffset(instant: number): number {
  const hour = Math.floor(instant / HOUR_MS)
  const offset = offsetByHour.get(hour) ?? parseInt(formatInBelgrade(hour * HOUR_MS, '%:z'), 10)
  offsetByHour.set(hour, offset)
  return offset
}

/** What a clock in Belgrade shows at that instant, wherever the phone or server stands. */
export function belgradeClock(instant: Date | number): WallClock {
  const time = Number(instant)
  const wall = new Date(time + belgradeOffset(time) * HOUR_MS)
  return {day: dayAt(wall.getTime()), hour: wall.getUTCHours(), minute: wall.getUTCMinutes()}
}

/** The instant at which Belgrade's clocks show that many minutes past the day's midnight. */
export function belgradeInstant(day: Day, minuteOfDay: number): number {
  const asIfUtc = Date.parse(day) + minuteOfDay * MINUTE_MS
  return asIfUtc - belgradeOffset(asIfUtc - 2 * HOUR_MS) * HOUR_MS
}

export function belgradeDay(instant: Date | number): Day {
  return belgradeClock(instant).day
}

export function addDays(day: Day, count: number): Day {
  return dayAt(Date.parse(day) + count * DAY_MS)
}

/** The same date a year on, or with -1 a year before. 29 February gives 28 February. */
export function addYear(day: Day, direction: 1 | -1 = 1): Day {
  return `${Number(day.slice(0, 4)) + direction}${day.slice(4).replace('-02-29', '-02-28')}`
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS
}

/** 0 for Monday to 6 for Sunday. */
export function weekdayOf(day: Day): number {
  return (new Date(day).getUTCDay() + 6) % 7
}
