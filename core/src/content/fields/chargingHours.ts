import type {ChargingPeriod} from '../../contract/parkingZones'
import {inLanguage, type Language} from '../../language'
import {searchKey} from '../../script'
import {cellRefusal, type FieldFormat} from './field'

const WEEKDAYS = [
  {sr: 'пон', en: 'Mon'},
  {sr: 'уто', en: 'Tue'},
  {sr: 'сре', en: 'Wed'},
  {sr: 'чет', en: 'Thu'},
  {sr: 'пет', en: 'Fri'},
  {sr: 'суб', en: 'Sat'},
  {sr: 'нед', en: 'Sun'},
]
const MINUTES_IN_A_DAY = 24 * 60

const NOT_HOURS = cellRefusal('chargingHours.notHours', {
  sr: 'Упишите време наплате као „пон-пет 07-21, суб 07:30-14“. Време после поноћи припада следећем дану.',
  en: 'Write the charging hours as "Mon-Fri 07-21, Sat 07:30-14". Time after midnight belongs to the next day.',
})

const STRETCH =
  /^([a-z]{3})[a-z]*\.?(?:-([a-z]{3})[a-z]*\.?)?:? (\d\d?)(?:[:.]([0-5]\d))?-(\d\d?)(?:[:.]([0-5]\d))? ?h?$/

const weekdayNamed = (name?: string): number =>
  WEEKDAYS.findIndex(({sr, en}) => searchKey(sr) === name || searchKey(en) === name)

/** Empty when the text is not a stretch such as "Mon-Fri 07-21". */
function readStretch(text: string): ChargingPeriod[] {
  const tidy = searchKey(text)
    .replace(/\s+/g, ' ')
    .replace(/ ?[-–—] ?/g, '-')
    .replace(/^radni(m danima| dani?)/, 'pon-pet')
    .replace(/^(svakog dana|svaki dan|daily)/, 'pon-ned')
  const [, firstDay, lastDay = firstDay, fromHour, fromMinutes = 0, toHour, toMinutes = 0] =
    STRETCH.exec(tidy) ?? []
  const [first, last] = [weekdayNamed(firstDay), weekdayNamed(lastDay)]
  const fromMinute = Number(fromHour) * 60 + Number(fromMinutes)
  // A stretch that ends at 00:00 ends at midnight.
  const toMinute = Number(toHour) * 60 + Number(toMinutes) || MINUTES_IN_A_DAY
  if (first < 0 || last < first || fromMinute >= toMinute || toMinute > MINUTES_IN_A_DAY) return []
  return Array.from({length: last - first + 1}, (_, index) => ({
    weekday: first + index,
    fromMinute,
    toMinute,
  }))
}

function clockTime(minute: number): string {
  return new Date(minute * 60_000)
    .toISOString()
    .slice(11, 16)
    .replace(/^00/, minute === MINUTES_IN_A_DAY ? '24' : '00')
    .replace(':00', '')
}

/** "Mon–Fri 07–21, Sat 07–14": neighbouring days with the same hours are joined. */
export function describeHours(periods: ChargingPeriod[], language: Language): string {
  const stretches: {first: number; last: number; hours: string}[] = []
  for (const {weekday, fromMinute, toMinute} of periods) {
    const hours = `${clockTime(fromMinute)}–${clockTime(toMinute)}`
    const open = stretches.at(-1)
    if (open?.hours === hours && open.last === weekday - 1) open.last = weekday
    else stretches.push({first: weekday, last: weekday, hours})
  }
  const names = WEEKDAYS.map((name) => inLanguage(name, language))
  return stretches
    .map(
      ({first, last, hours}) => `${names[first]}${last > first ? `–${names[last]}` : ''} ${hours}`
    )
    .join(', ')
}

export const chargingHours: FieldFormat<ChargingPeriod[]> = {
  read(value) {
    if (typeof value !== 'string' || value.length > 500) return NOT_HOURS
    // Hours with no day at all hold every day.
    const withDays = /^\d[^,;]*$/.test(value) ? `pon-ned ${value}` : value
    const stretches = withDays.split(/[,;]/).map(readStretch)
    return stretches.every((periods) => periods.length > 0) ? stretches.flat() : NOT_HOURS
  },
  write: (periods) => describeHours(periods, 'sr-Latn'),
}
