import {addDays, belgradeClock, belgradeDay, belgradeInstant, weekdayOf, type Day} from './calendar'
import type {ParkingZone} from './contract/parkingZones'
import {refusal} from './refusal'

/** Why the operator's end may be later than ours. */
export type Doubt =
  /** The time is bought while parking is free, and may run from when charging next starts. */
  | {kind: 'startsLater'; at: number}
  /** Charging ends first, and the minutes left may pass to the next charging day. */
  | {kind: 'carriesOver'; at: number}

const daysFrom = (first: Day, count: number): Day[] =>
  Array.from({length: count}, (_, index) => addDays(first, index))

/** The stretches of charging that end after `from`, soonest first. Those that touch are one. */
function chargingAfter({chargingHours}: ParkingZone, from: number): {start: number; end: number}[] {
  const stretches = daysFrom(belgradeDay(from), 8)
    .flatMap((day) =>
      (chargingHours ?? [])
        .filter(({weekday}) => weekday === weekdayOf(day))
        .map(({fromMinute, toMinute}) => ({
          start: belgradeInstant(day, fromMinute),
          end: belgradeInstant(day, toMinute),
        }))
    )
    .filter(({end}) => end > from)
    .sort((a, b) => a.start - b.start)
  const joined: typeof stretches = []
  for (const stretch of stretches) {
    const last = joined.at(-1)
    if (last && stretch.start <= last.end) last.end = Math.max(last.end, stretch.end)
    else joined.push(stretch)
  }
  return joined
}

/** Null when the time lies within the charging hours, or those are not known. */
export function doubtAbout(zone: ParkingZone, start: number, end: number | null): Doubt | null {
  const [charging] = chargingAfter(zone, start)
  if (!charging) return null
  if (start < charging.start) return {kind: 'startsLater', at: charging.start}
  return end !== null && end > charging.end ? {kind: 'carriesOver', at: charging.end} : null
}

export const TIME_NEEDED = refusal('parkingHours.timeNeeded', {
  sr: 'Упишите сат и минут, на пример 08:00.',
  en: 'Write the hour and minute, as in 08:00.',
})
export const END_BEFORE_START = refusal('parkingHours.endBeforeStart', {
  sr: 'То је пре него што сте платили. Проверите време и дан.',
  en: 'That is before you paid. Check the time and the day.',
})

/** Minutes past midnight, from `8:05`, `08.05`, `0805`, `8h`, `08:05:30` and the like. */
export function readClockTime(typed: string): number | null {
  const [, hour, minute = '0'] =
    /^(\d\d?)(?:[\s:.,h-]*(\d\d)(?:[:.]\d\d)?)?\s*h?$/i.exec(typed.trim()) ?? []
  const minuteOfDay = Number(hour) * 60 + Number(minute)
  return Number(minute) < 60 && minuteOfDay <= 24 * 60 ? minuteOfDay : null
}

/** The days that a reply can name: minutes paid on a Saturday pass to Monday, or past a holiday. */
export const possibleEndDays = (startedAt: string): Day[] =>
  daysFrom(belgradeDay(Date.parse(startedAt)), 4)

/** The first day on which Belgrade's clocks show that time after the start. */
export function likelyEndDay(startedAt: string, minuteOfDay: number): Day {
  const {day, hour, minute} = belgradeClock(Date.parse(startedAt))
  return minuteOfDay > hour * 60 + minute ? day : addDays(day, 1)
}
