import {addDays, daysBetween, type Day} from './calendar'

/** How many days before a membership or a yearly policy ends its holder is reminded. */
export const RENEWAL_NOTICE_DAYS = [30, 7] as const

/**
 * The notice that is current: 30 from 30 days before the last day, 7 from a week before it, and
 * none earlier or once it has passed. Whoever missed the first thus gets only the second.
 */
export function currentNotice(lastDay: Day, today: Day): number | undefined {
  const daysLeft = daysBetween(today, lastDay)
  const reached = RENEWAL_NOTICE_DAYS.filter((days) => daysLeft <= days)
  return daysLeft < 0 ? undefined : reached.at(-1)
}

export const noticeDays = (lastDay: Day): Day[] =>
  RENEWAL_NOTICE_DAYS.map((days) => addDays(lastDay, -days))
