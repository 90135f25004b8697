import {addYear, daysBetween, type Day} from './calendar'
import type {Membership} from './contract/membership'

export const MEMBERSHIP_EXPIRING_DAYS = 30

/** `daysLeft` is 0 on the last valid day. */
export type MembershipStanding =
  {kind: 'active' | 'expiring'; daysLeft: number} | {kind: 'expired'} | {kind: 'guest'}

/** Read from the dates, so that a copy cached before midnight is still right after it. */
export function membershipStanding(
  membership: Pick<Membership, 'status' | 'validTo'> | null | undefined,
  today: Day
): MembershipStanding {
  if (!membership || membership.status === 'pending') return {kind: 'guest'}
  const daysLeft = daysBetween(today, membership.validTo)
  if (daysLeft < 0) return {kind: 'expired'}
  return {kind: daysLeft <= MEMBERSHIP_EXPIRING_DAYS ? 'expiring' : 'active', daysLeft}
}

export type Validity = Pick<Membership, 'validFrom' | 'validTo'>

/** What one payment makes of a membership: a year on top of the days that are left. */
export function renewedValidity(held: Validity | null | undefined, today: Day): Validity {
  return held && held.validTo >= today
    ? {validFrom: held.validFrom, validTo: addYear(held.validTo)}
    : {validFrom: today, validTo: addYear(today)}
}
