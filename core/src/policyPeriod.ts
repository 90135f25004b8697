import {addDays, addYear, daysBetween, type Day} from './calendar'
import type {InsuranceCategory} from './contract/insuranceProducts'
import {formatDay} from './format'
import type {Bilingual} from './language'
import {refusal} from './refusal'

export const MAX_DAYS_AHEAD = 60
export const MAX_TRIP_DAYS = 30

/** Both days are covered. */
export interface Period {
  startDate: Day
  endDate: Day
}

/** What the buyer picks. Only a trip has an end to pick. */
export interface ChosenDates {
  startDate: Day
  endDate?: Day | null
}

export interface PeriodRefusal {
  field: keyof Period
  message: string
}

const written = (day: Day): Bilingual => ({sr: formatDay(day, 'sr-Cyrl'), en: formatDay(day, 'en')})

// Two name their date, since the phone's own may be wrong. A Serbian date ends in a full stop.
const REFUSALS = {
  past: (today: Bilingual) =>
    refusal('policyPeriod.past', {
      sr: `Осигурање може да почне најраније данас, ${today.sr}`,
      en: `The cover can start today at the earliest, ${today.en}.`,
    }),
  farAhead: (latest: Bilingual) =>
    refusal('policyPeriod.farAhead', {
      sr: `Осигурање може да почне најкасније за ${MAX_DAYS_AHEAD} дана, ${latest.sr}`,
      en: `The cover can start at most ${MAX_DAYS_AHEAD} days from today, on ${latest.en}.`,
    }),
  noReturn: refusal('policyPeriod.noReturn', {
    sr: 'Изаберите датум повратка.',
    en: 'Choose the return date.',
  }),
  returnFirst: refusal('policyPeriod.returnFirst', {
    sr: 'Повратак не може да буде пре поласка.',
    en: 'The return cannot come before the departure.',
  }),
  longTrip: refusal('policyPeriod.longTrip', {
    sr: `Путовање може да траје највише ${MAX_TRIP_DAYS} дана, рачунајући полазак и повратак.`,
    en: `A trip can last at most ${MAX_TRIP_DAYS} days, counting departure and return.`,
  }),
}

export const coversTrip = (category: InsuranceCategory): boolean => category === 'travel'
export const latestStart = (today: Day): Day => addDays(today, MAX_DAYS_AHEAD)
export const latestTripEnd = (startDate: Day): Day => addDays(startDate, MAX_TRIP_DAYS - 1)

export function daysCovered({startDate, endDate}: Period): number {
  return daysBetween(startDate, endDate) + 1
}

export function startRefusal(startDate: Day, today: Day): string | null {
  if (startDate < today) return REFUSALS.past(written(today))
  const latest = latestStart(today)
  return startDate > latest ? REFUSALS.farAhead(written(latest)) : null
}

/** Why these dates cannot be insured, or null. `today` is Belgrade's. */
export function periodRefusal(
  category: InsuranceCategory,
  {startDate, endDate}: ChosenDates,
  today: Day
): PeriodRefusal | null {
  const message = startRefusal(startDate, today)
  if (message) return {field: 'startDate', message}
  if (!coversTrip(category)) return null
  if (!endDate) return {field: 'endDate', message: REFUSALS.noReturn}
  if (endDate < startDate) return {field: 'endDate', message: REFUSALS.returnFirst}
  return endDate > latestTripEnd(startDate) ? {field: 'endDate', message: REFUSALS.longTrip} : null
}

/** A trip's own dates, and a year for everything else. */
export function policyPeriod(
  category: InsuranceCategory,
  {startDate, endDate}: ChosenDates
): Period {
  return {startDate, endDate: coversTrip(category) ? (endDate ?? startDate) : addYear(startDate)}
}

/** The same policy from another day on. A trip keeps its length. */
export function movedPeriod(held: Period & {category: InsuranceCategory}, startDate: Day): Period {
  const endDate = addDays(startDate, daysBetween(held.startDate, held.endDate))
  return policyPeriod(held.category, {startDate, endDate})
}

/** A renewal starts when the old policy ends, or as near to that as a policy can. */
export function renewalStart({endDate}: Period, today: Day): Day {
  if (endDate < today) return today
  return endDate > latestStart(today) ? latestStart(today) : endDate
}

/** The day before the cover starts, or the last of the product's days after payment if later. */
export function lastWithdrawalDay(period: Period, paidOn: Day | null, withdrawalDays = 0): Day {
  const eve = addDays(period.startDate, -1)
  if (!paidOn || withdrawalDays === 0) return eve
  const allowed = addDays(paidOn, Math.min(withdrawalDays, daysBetween(paidOn, period.endDate)))
  return allowed > eve ? allowed : eve
}
