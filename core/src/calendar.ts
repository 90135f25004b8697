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

let belgradeFormat: Intl.DateTimeFormat | undefined

/** What a clock in Belgrade shows at that instant, wherever the phone or server stands. */
export function belgradeClock(instant: Date | number): WallClock {
  belgradeFormat ??= new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Europe/Belgrade',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  })
  // The digits come in the same order on V8 and Hermes; the words between them differ.
  const [day, month, year, hour, minute] = belgradeFormat.format(instant).match(/\d+/g) ?? []
  return {day: `${year}-${month}-${day}`, hour: Number(hour) % 24, minute: Number(minute)}
}

export function belgradeDay(instant: Date | number): Day {
  return belgradeClock(instant).day
}

// Days are counted in UTC, where each has 24 hours whatever the device's zone.
const dayAt = (utcMs: number): Day => new Date(utcMs).toISOString().slice(0, 10)

export function addDays(day: Day, count: number): Day {
  return dayAt(Date.parse(day) + count * DAY_MS)
}

/** The same date a year on; 29 February gives 28 February. */
export function addYear(day: Day): Day {
  return `${Number(day.slice(0, 4)) + 1}${day.slice(4).replace('-02-29', '-02-28')}`
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS
}

/** 0 for Monday to 6 for Sunday. */
export function weekdayOf(day: Day): number {
  return (new Date(day).getUTCDay() + 6) % 7
}
