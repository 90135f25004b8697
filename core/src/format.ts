import {belgradeClock, type Day, type WallClock} from './calendar'
import type {Language} from './language'
import {toPara} from './money'

// Written out because Intl's Serbian differs between Node, Chromium, Android and iOS.

const ENGLISH_MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ')
const twoDigits = (value: number): string => String(value).padStart(2, '0')

/** `5. 3. 2027.` or `5 Mar 2027` */
export function formatDay(day: Day, language: Language): string {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number)
  return language === 'en'
    ? `${date} ${ENGLISH_MONTHS[month - 1]} ${year}`
    : `${date}. ${month}. ${year}.`
}

/** Whose clock a time is read from. The server writes Belgrade's, and the app the phone's. */
export type Clock = (instant: Date | number) => WallClock

/** `14:05` */
export function formatTime(instant: Date | number, clock: Clock = belgradeClock): string {
  const {hour, minute} = clock(instant)
  return `${twoDigits(hour)}:${twoDigits(minute)}`
}

export function formatDayAndTime(
  instant: Date | number,
  language: Language,
  clock: Clock = belgradeClock
): string {
  return `${formatDay(clock(instant).day, language)} ${formatTime(instant, clock)}`
}

/** The time alone today, and with its date on any other day. */
export function formatMoment(
  instant: number,
  now: number,
  language: Language,
  clock: Clock = belgradeClock
): string {
  return clock(instant).day === clock(now).day
    ? formatTime(instant, clock)
    : formatDayAndTime(instant, language, clock)
}

/** `1.234,5` or `1,234.5` */
export function formatNumber(value: number, language: Language, decimals = 0): string {
  const [thousands, point] = language === 'en' ? [',', '.'] : ['.', ',']
  const [whole = '', fraction] = value.toFixed(decimals).split('.')
  return whole.replace(/\B(?=(\d{3})+$)/g, thousands) + (fraction ? point + fraction : '')
}

/** `1.234,50 RSD` */
export function formatMoney(dinars: number, language: Language): string {
  return `${formatNumber(dinars, language, 2)} RSD`
}

/** An amount for tight places: no currency, and para only when there are some. */
export function formatAmount(dinars: number, language: Language): string {
  return formatNumber(dinars, language, toPara(dinars) % 100 === 0 ? 0 : 2)
}

/** `45 min`, `2 h` or `2 h 10 min`, the same in every language. */
export function formatMinutes(total: number): string {
  const [hours, minutes] = [Math.floor(total / 60), total % 60]
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ')
}
