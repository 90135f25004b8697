import {belgradeDay, MINUTE_MS} from '@roadside/core/calendar'
import type {Camera} from '@roadside/core/contract/cameras'
import {nowCards, type NowCard} from '@roadside/core/home/nowCards'
import {roadDigest, type RoadDigest} from '@roadside/core/home/roadDigest'
import {membershipStanding, type MembershipStanding} from '@roadside/core/membership'
import {newestFirst} from '@roadside/core/parking'
import {policyStanding, type PolicyStanding} from '@roadside/core/policy'
import type {Position} from '@roadside/core/position'
import type {Listing} from '@roadside/core/roads/listings'
import {useMemo} from 'react'

import {useRunningParking} from '@/hooks/parking/useRunningParking'
import {useListings} from '@/hooks/roads/useListings'
import {useRoughPosition} from '@/hooks/roads/useRoughPosition'
import {useResource, type ResourceState} from '@/hooks/useResource'
import {refreshResource} from '@/lib/api/resource'
import {ADS, CAMERAS, MY_MEMBERSHIP, MY_PAYMENTS, MY_POLICIES} from '@/lib/api/resources'
import {useUser} from '@/stores/account/session'
import {useHelpHistory} from '@/stores/help/history'
import {useDismissedCards} from '@/stores/home/dismissed'
import {useParkingSessions} from '@/stores/parking/sessions'
import {useReminders} from '@/stores/reminders/reminders'
import {useVehicles} from '@/stores/vehicles/vehicles'

// A renewal at a counter, or a camera that goes dark, reaches a Home that is left open.
const WHILE_OPEN = {refreshEveryMs: 5 * MINUTE_MS}

/** Undefined stands for "not known", which no caption may show as zero. */
export interface Home {
  now: number
  position: Position | null
  cards: NowCard[]
  road: ResourceState<RoadDigest>
  standing: MembershipStanding | undefined
  listings: Listing[] | undefined
  cameras: Camera[] | undefined
  policyCounts: {valid: number; upcoming: number} | undefined
  refresh: () => Promise<unknown>
}

/** Every source of the hub, asked for here and nowhere below, so that none is asked for twice. */
export function useHome(): Home {
  const isGuest = useUser((user) => user === null)
  const position = useRoughPosition({refreshEveryMs: MINUTE_MS})
  const {now, ...roads} = useListings()
  const cameras = useResource(CAMERAS, WHILE_OPEN)
  const membership = useResource(MY_MEMBERSHIP, WHILE_OPEN)
  const policies = useResource(MY_POLICIES, WHILE_OPEN)
  const payments = useResource(MY_PAYMENTS)
  const today = useMemo(() => belgradeDay(now), [now])
  const digest = useMemo(
    () => roads.data && roadDigest(roads.data, position, now),
    [roads.data, position, now]
  )
  const situation = {
    helpHistory: useHelpHistory(),
    parking: useRunningParking(),
    lastParking: newestFirst(useParkingSessions())[0],
    plates: useVehicles().map(({plate}) => plate),
    offersReminders: useReminders(({access, hasRenewal}) => hasRenewal && access === 'unasked'),
    dismissed: useDismissedCards(),
    payments: payments.data,
    policies: policies.data,
    membership: membership.data,
  }
  const countOf = (standing: PolicyStanding): number =>
    (policies.data ?? []).filter((policy) => policyStanding(policy, today) === standing).length
  const sources = [roads, cameras, membership, policies, payments]
  return {
    now,
    position,
    cards: nowCards(situation, now),
    road: {...roads, data: digest},
    standing:
      isGuest || membership.data !== undefined
        ? membershipStanding(membership.data, today)
        : undefined,
    listings: roads.data,
    cameras: cameras.data,
    policyCounts: policies.data && {valid: countOf('valid'), upcoming: countOf('upcoming')},
    refresh: () => Promise.all([...sources.map(({refresh}) => refresh()), refreshResource(ADS)]),
  }
}
