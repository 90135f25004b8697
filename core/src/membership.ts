import {addYear, daysBetween, type Day} from './calendar'
import type {Membership} from './contract/membership'
import {MEMBERSHIP_TIERS} from './contract/membershipTiers'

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

export type MembershipPeriod = Pick<Membership, 'validFrom' | 'validTo'>

/** What one payment makes of a membership: a year on top of the days that are left. */
export function renewedValidity(
  held: MembershipPeriod | null | undefined,
  today: Day
): MembershipPeriod {
  return held && held.validTo >= today
    ? {validFrom: held.validFrom, validTo: addYear(held.validTo)}
    : {validFrom: today, validTo: addYear(today)}
}

/**
 * Each year has the tier that it was paid at. A better one for the next year starts early, once
 * the running year is expiring, so that a timely renewal shows on the card at once.
 * `years` are oldest first; once they have all ended, the card keeps the last one's tier.
 */
export function tierOn(
  years: Pick<Membership, 'tier' | 'validTo'>[],
  today: Day
): Membership['tier'] | undefined {
  const [running = years.at(-1), next] = years.filter(({validTo}) => validTo >= today)
  if (!running || !next) return running?.tier
  const isExpiring = daysBetween(today, running.validTo) <= MEMBERSHIP_EXPIRING_DAYS
  const isUpgrade = MEMBERSHIP_TIERS.indexOf(next.tier) > MEMBERSHIP_TIERS.indexOf(running.tier)
  return isExpiring && isUpgrade ? next.tier : running.tier
}
