import {MINUTE_MS} from '@roadside/core/calendar'
// eslint-disable-next-line no-restricted-imports -- the one place that gives them the phone's clock
import {formatDayAndTime, formatMoment, formatTime, type Clock} from '@roadside/core/format'
import type {Language} from '@roadside/core/language'

// A driver compares every time with the status bar, and Serbia borders another time zone.
const phoneClock: Clock = (instant) => {
  const wall = new Date(Number(instant) - new Date(instant).getTimezoneOffset() * MINUTE_MS)
  return {
    day: wall.toISOString().slice(0, 10),
    hour: wall.getUTCHours(),
    minute: wall.getUTCMinutes(),
  }
}

export const phoneTime = (instant: number): string => formatTime(instant, phoneClock)

export const phoneDayAndTime = (instant: number, language: Language): string =>
  formatDayAndTime(instant, language, phoneClock)

/** The time alone today, and with its date on any other day. */
export const phoneMoment = (instant: number, now: number, language: Language): string =>
  formatMoment(instant, now, language, phoneClock)
