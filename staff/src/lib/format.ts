import {DAY_MS, MINUTE_MS, type Day} from '@roadside/core/calendar'
import {
  formatDay,
  formatDayAndTime,
  formatMinutes,
  formatMoney,
  formatNumber,
} from '@roadside/core/format'

import {language, say} from './language'

// Times are Belgrade's wherever staff sit, as in the files that they import and export.
export const showMoment = (instant: string): string =>
  formatDayAndTime(Date.parse(instant), language())
export const showDay = (day: Day): string => formatDay(day, language())
export const showMoney = (dinars: number): string => formatMoney(dinars, language())
export const showCount = (count: number): string => formatNumber(count, language())

export function showAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return say({sr: 'управо', en: 'just now'})
  const age =
    ageMs < 2 * DAY_MS
      ? formatMinutes(Math.floor(ageMs / MINUTE_MS))
      : `${Math.floor(ageMs / DAY_MS)} d`
  return say({sr: `пре ${age}`, en: `${age} ago`})
}
