import {addDays, addYear, daysBetween, type Day} from './calendar'
import type {Membership, TierPeriod} from './contract/membership'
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

const rankOf = ({tier}: Pick<Membership, 'tier'>): number =>
  MEMBERSHIP_TIERS.findIndex((known) => known === tier)

/**
 * Each year has the tier that it was paid at. A better one for the next year starts early, once
 * the running year is expiring, so that a timely renewal shows on the card at once.
 * `years` are oldest first; once they have all ended, the card keeps the last one's tier.
 */
export function tierOn<Tier extends string>(
  years: {tier: Tier; validTo: Day}[],
  today: Day
): Tier | undefined {
  const [running = years.at(-1), next] = years.filter(({validTo}) => validTo >= today)
  if (!running || !next) return running?.tier
  const isExpiring = daysBetween(today, running.validTo) <= MEMBERSHIP_EXPIRING_DAYS
  const isUpgrade = rankOf(next) > rankOf(running)
  return isExpiring && isUpgrade ? next.tier : running.tier
}

/**
 * The running tier and those paid ahead, with neighbouring years of one tier joined. In `years`,
 * oldest first, `validFrom` is the start of the unbroken run.
 */
export function tierPeriods(years: TierPeriod[], today: Day): TierPeriod[] {
  const periods: TierPeriod[] = []
  years.forEach((year, index) => {
    if (year.validTo < today) return
    const before = years[index - 1]?.validTo
    const validFrom = before && before >= year.validFrom ? addDays(before, 1) : year.validFrom
    const last = periods.at(-1)
    if (last && (last.tier === year.tier || validFrom > year.validTo)) last.validTo = year.validTo
    else periods.push({tier: year.tier, validFrom, validTo: year.validTo})
  })
  const [running, next, ...later] = periods
  const startsEarly = running && next && tierOn(years, today) === next.tier
  return startsEarly ? [{...next, validFrom: today}, ...later] : periods
}

/** What the card shows on that day: one tier with its own last day, and what follows it. */
export function cardPeriods(
  membership: Pick<Membership, 'tier' | 'validFrom' | 'validTo' | 'periods'>,
  today: Day
): [running: TierPeriod, ...later: TierPeriod[]] {
  const {periods} = membership
  const [running = periods.at(-1) ?? membership, ...later] = periods.filter(
    ({validTo}) => validTo >= today
  )
  return [running, ...later]
}
