import {daysBetween, type Day} from './calendar'
import {isKnown} from './contract/fields'
import type {InsuranceCategory} from './contract/insuranceProducts'
import {POLICY_STATUSES, type Policy} from './contract/policies'
import {refusal} from './refusal'
import {coversTrip, type Period} from './policyPeriod'
import {searchKey} from './script'

export const POLICY_ENDING_DAYS = 30

export const VEHICLE_NEEDED = refusal('policy.vehicleNeeded', {
  sr: 'Изаберите возило.',
  en: 'Choose the vehicle.',
})
export const needsVehicle = (category: InsuranceCategory): boolean => category === 'vehicle'

type Dated = Period & Pick<Policy, 'status'>
export type Subject = Period & Pick<Policy, 'productId' | 'category' | 'insuredName' | 'plate'>

/** The status, with `paid` split by whether the policy's period is ahead, running or over. */
export type PolicyStanding =
  Exclude<(typeof POLICY_STATUSES)[number], 'paid'> | 'upcoming' | 'valid' | 'ended' | 'unknown'

export function policyStanding({status, startDate, endDate}: Dated, today: Day): PolicyStanding {
  if (!isKnown(POLICY_STATUSES, status)) return 'unknown'
  if (status !== 'paid') return status
  if (today < startDate) return 'upcoming'
  return today > endDate ? 'ended' : 'valid'
}

/** It can still be paid, changed or cancelled. */
export function isUnpaid({status}: Pick<Policy, 'status'>): boolean {
  return status === 'pending' || status === 'failed'
}

/** Paid and not over, so one that starts next week counts. */
export function validPolicies<P extends Dated>(policies: readonly P[], today: Day): P[] {
  return policies.filter(({status, endDate}) => status === 'paid' && endDate >= today)
}

const nameKey = (name: string): string =>
  searchKey(name)
    .split(/[\s.,-]+/)
    .sort()
    .join('')

/** A car is the same car in whoever's name it stands. */
function insureTheSame(one: Subject, other: Subject): boolean {
  if (one.category !== other.category || one.plate !== other.plate) return false
  return one.plate !== null || nameKey(one.insuredName) === nameKey(other.insuredName)
}

/**
 * The same kind of insurance for the same car or person on the same days, such as two cascos. A year
 * that starts on the day another ends is its renewal, not a second policy.
 */
export function overlaps(wanted: Subject, held: Subject): boolean {
  const sharedDaysAllowed = coversTrip(wanted.category) ? 0 : 1
  return (
    insureTheSame(wanted, held) &&
    daysBetween(wanted.startDate, held.endDate) >= sharedDaysAllowed &&
    daysBetween(held.startDate, wanted.endDate) >= sharedDaysAllowed
  )
}

export const duplicates = (wanted: Subject, held: Subject): boolean =>
  wanted.productId === held.productId && overlaps(wanted, held)

/** An earlier try at the same purchase. Continuing it, not adding another, rules out paying both. */
export function unpaidAttempt<P extends Subject & Dated>(
  wanted: Subject,
  policies: readonly P[]
): P | undefined {
  return policies.find((held) => isUnpaid(held) && duplicates(wanted, held))
}

/**
 * The yearly policies that no later one follows, the soonest to end first. A trip is not renewed.
 */
export function unrenewedPolicies<P extends Subject & Dated>(
  policies: readonly P[],
  today: Day
): P[] {
  const held = validPolicies(policies, today)
  const isRenewed = (policy: P): boolean =>
    held.some(
      (next) =>
        next.endDate > policy.endDate &&
        next.productId === policy.productId &&
        insureTheSame(next, policy)
    )
  return held
    .filter((policy) => !coversTrip(policy.category) && !isRenewed(policy))
    .sort((one, other) => daysBetween(other.endDate, one.endDate))
}

/** Those of them that it is time to renew. */
export function endingPolicies<P extends Subject & Dated>(policies: readonly P[], today: Day): P[] {
  return unrenewedPolicies(policies, today).filter(
    ({endDate}) => daysBetween(today, endDate) <= POLICY_ENDING_DAYS
  )
}
