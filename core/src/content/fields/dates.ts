import {addDays, belgradeClock, belgradeOffset, DAY_MS, HOUR_MS, type Day} from '../../calendar'
import {dayField, instantField} from '../../contract/fields'
import {birthDayField} from '../../contract/memberCards'
import {searchKey} from '../../script'
import {Refusal, cellRefusal, type FieldFormat} from './field'

const NOT_A_DATE = cellRefusal('dates.notADate', {
  sr: 'Ово није исправан датум. Упишите га као 5.3.2027. 14:00 или 2027-03-05 14:00.',
  en: 'This is not a valid date. Write it as 5.3.2027. 14:00 or 2027-03-05 14:00.',
})
const DAY_OR_MONTH = cellRefusal('dates.dayOrMonth', {
  sr: 'Уз косе црте није јасно да ли је први дан или месец. Упишите датум као 5.3.2027. или 2027-03-05.',
  en: 'With slashes it is ambiguous whether the day or the month comes first. Write the date as 5.3.2027. or 2027-03-05.',
})
const SKIPPED_HOUR = cellRefusal('dates.skippedHour', {
  sr: 'То време у Београду не постоји, јер се те ноћи сат помера унапред.',
  en: 'That time does not exist in Belgrade, because the clocks go forward that night.',
})
const REPEATED_HOUR = cellRefusal('dates.repeatedHour', {
  sr: 'То време се у Београду те ноћи понавља. Додајте +02:00 за прво или +01:00 за друго.',
  en: 'That time comes twice in Belgrade that night. Add +02:00 for the first or +01:00 for the second.',
})

const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)\.?/
const YEAR_LAST = /^(\d\d?)([-/.])\s?(\d\d?)\2\s?(\d{4})\.?/
const TIME =
  /^(?:T|,?\s+)(\d\d?)[:.](\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s?([AP]M)?\s?(Z|UTC|[+-]\d\d(?::?\d\d)?)?$/i

const twoDigits = (value: string | number = 0): string => String(value).padStart(2, '0')

const MONTHS = 'jan feb mar apr ma[jy] jun jul a[vu]g sep o[kc]t nov dec'
  .split(' ')
  .map((start) => new RegExp(`^${start}`))

/** "5. mart 2027." as "5.3.2027." */
function numberTheMonth(text: string): string {
  return text.replace(/^(\d\d?)[-.\s]+(\p{L}{3,10})[-.\s]+/u, (written, date, name: string) => {
    const month = MONTHS.findIndex((start) => start.test(searchKey(name))) + 1
    return month ? `${date}.${month}.` : written
  })
}

/** The day that the text starts with, and what follows it. */
function splitDay(given: unknown, valid = dayField): [Day, string] | Refusal {
  if (typeof given !== 'string') return NOT_A_DATE
  const value = numberTheMonth(given)
  let [written, year, month, date] = YEAR_FIRST.exec(value) ?? []
  if (!written) {
    let mark
    ;[written = '', date, mark, month, year] = YEAR_LAST.exec(value) ?? []
    if (mark === '/' && Number(date) <= 12 && Number(date) !== Number(month)) {
      if (Number(month) <= 12) return DAY_OR_MONTH
      ;[date, month] = [month, date]
    }
  }
  const day = `${year}-${twoDigits(month)}-${twoDigits(date)}`
  return valid.safeParse(day).success ? [day, value.slice(written.length)] : NOT_A_DATE
}

/** The offsets, in hours, at which Belgrade's clocks show that hour: none, one or two. */
function offsetsAt(day: Day, hour: number): number[] {
  const asIfUtc = Date.parse(day) + hour * HOUR_MS
  const nearby = new Set([asIfUtc - DAY_MS, asIfUtc + DAY_MS].map(belgradeOffset))
  return [...nearby].filter((offset) => belgradeOffset(asIfUtc - offset * HOUR_MS) === offset)
}

function isoOffset(zone: string): string {
  const [, hours, minutes = '00'] = /^([+-]\d\d):?(\d\d)?$/.exec(zone) ?? []
  return hours ? `${hours}:${minutes}` : 'Z'
}

function instantAt(day: Day, time: string): string | Refusal {
  const [, hours, minute, second, half, zone] = TIME.exec(time) ?? []
  if (!hours || Number(hours) > (half ? 12 : 24)) return NOT_A_DATE
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours)
  if (hour === 24) {
    return minute === '00' ? instantAt(addDays(day, 1), time.replace('24', '00')) : NOT_A_DATE
  }
  const offsets = zone ? [isoOffset(zone)] : offsetsAt(day, hour).map((hours) => `+0${hours}:00`)
  if (offsets.length !== 1) return offsets.length ? REPEATED_HOUR : SKIPPED_HOUR
  const iso = `${day}T${twoDigits(hour)}:${minute}:${twoDigits(second)}${offsets[0]}`
  const instant = instantField.safeParse(iso).success && new Date(iso).toISOString()
  return instant && instantField.safeParse(instant).success ? instant : NOT_A_DATE
}

/** Belgrade time, as staff would type it, with an offset only in the hour that needs one. */
function writeInstant(instant: string): string {
  const {day, hour, minute} = belgradeClock(Date.parse(instant))
  const seconds = instant.slice(16, 19).replace(':00', '')
  const written = `${day} ${twoDigits(hour)}:${twoDigits(minute)}${seconds}`
  if (offsetsAt(day, hour).length === 1) return written
  return `${written}+0${belgradeOffset(Date.parse(instant))}:00`
}

function instant(timeOfBareDate: string): FieldFormat<string> {
  return {
    read(value) {
      const parts = splitDay(value)
      return parts instanceof Refusal ? parts : instantAt(parts[0], parts[1] || timeOfBareDate)
    },
    write: writeInstant,
    input: {kind: 'instant'},
  }
}

export const start = instant(' 00:00')
/** "Until 5 March" includes the 5th. */
export const end = instant(' 23:59:59')

function dayAmong(valid: typeof dayField): FieldFormat<Day> {
  return {
    input: {kind: 'day'},
    read(value) {
      const parts = splitDay(value, valid)
      if (parts instanceof Refusal) return parts
      return parts[1] === '' || TIME.test(parts[1]) ? parts[0] : NOT_A_DATE
    },
  }
}

export const calendarDay = dayAmong(dayField)
export const birthDay = dayAmong(birthDayField)
