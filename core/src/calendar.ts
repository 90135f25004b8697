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

/** The clocks change at 01:00 UTC on the last Sunday of March and of October. */
function clockChange(year: number, month: 2 | 9): number {
  const lastDay = new Date(Date.UTC(year, month, 31, 1))
  return lastDay.getTime() - lastDay.getUTCDay() * DAY_MS
}

/**
 * What a clock in Belgrade shows at that instant, wherever the phone or server stands. Intl would
 * load its zone tables during launch; a test holds this rule to them.
 */
export function belgradeClock(instant: Date | number): WallClock {
  const time = Number(instant)
  const year = new Date(time).getUTCFullYear()
  const isSummer = time >= clockChange(year, 2) && time < clockChange(year, 9)
  const wall = new Date(time + (isSummer ? 2 : 1) * HOUR_MS)
  return {day: dayAt(wall.getTime()), hour: wall.getUTCHours(), minute: wall.getUTCMinutes()}
}

export function belgradeDay(instant: Date | number): Day {
  return belgradeClock(instant).day
}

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
