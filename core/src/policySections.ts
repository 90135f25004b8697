import type {Day} from './calendar'
import type {Policy} from './contract/policies'
import {isUnpaid} from './policy'
import {coversTrip} from './policyPeriod'

export const POLICY_SECTIONS = ['unpaid', 'current', 'future', 'past'] as const
export type PolicySection = (typeof POLICY_SECTIONS)[number]

type ListedPolicy = Pick<Policy, 'id' | 'status' | 'category' | 'startDate' | 'endDate'>

/** A status that this version does not know goes by its dates, so that nothing is hidden. */
function sectionOf(policy: ListedPolicy, today: Day): PolicySection {
  if (isUnpaid(policy)) return 'unpaid'
  if (policy.status === 'cancelled' || policy.endDate < today) return 'past'
  return policy.startDate > today ? 'future' : 'current'
}

/**
 * One section of My policies, as groups: the travellers of a trip together, and any other policy
 * alone. Future ones come soonest first, and the rest keep their order.
 */
export function policiesInSection<P extends ListedPolicy>(
  section: PolicySection,
  policies: readonly P[],
  today: Day
): [P, ...P[]][] {
  const found = policies.filter((policy) => sectionOf(policy, today) === section)
  if (section === 'future') {
    found.sort((one, other) => Date.parse(one.startDate) - Date.parse(other.startDate))
  }
  const groups = new Map<string, [P, ...P[]]>()
  for (const policy of found) {
    const key = coversTrip(policy.category) ? policy.startDate + policy.endDate : policy.id
    groups.set(key, [policy, ...(groups.get(key) ?? [])])
  }
  return [...groups.values()]
}
