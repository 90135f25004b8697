import {belgradeDay} from '@roadside/core/calendar'
import type {HelpRequest} from '@roadside/core/contract/helpRequests'
import {nowCards, type NowCard} from '@roadside/core/home/nowCards'
import {roadDigest, type RoadDigest} from '@roadside/core/home/roadDigest'
import {membershipStanding, type MembershipStanding} from '@roadside/core/membership'
import type {ParkingSms} from '@roadside/core/parking'
import {validPolicies} from '@roadside/core/policy'
import type {Position} from '@roadside/core/position'
import {useMemo} from 'react'

import {useRunningParking} from '@/hooks/parking/useRunningParking'
import {useRoadEvents} from '@/hooks/roads/useRoadEvents'
import {useRoughPosition} from '@/hooks/roads/useRoughPosition'
import {useResource, type ResourceState} from '@/hooks/useResource'
import {refreshResource} from '@/lib/api/resource'
import {ADS, CAMERAS, MY_MEMBERSHIP, MY_PAYMENTS, MY_POLICIES} from '@/lib/api/resources'
import {useUser} from '@/stores/account/session'
import {helpSms} from '@/stores/help/draft'
import {useHelpHistory} from '@/stores/help/history'
import {parkingSms} from '@/stores/parking/sessions'
import type {SmsAttempt} from '@/stores/sms/smsFlow'

export type UnansweredSms = {help: SmsAttempt<HelpRequest>} | {parking: SmsAttempt<ParkingSms>}

/** Undefined stands for "not known", which no caption may show as zero. */
export interface Home {
  now: number
  position: Position | null
  cards: NowCard<UnansweredSms>[]
  road: ResourceState<RoadDigest>
  standing: MembershipStanding | undefined
  cameras: {online: number; total: number} | undefined
  validPolicyCount: number | undefined
  refresh: () => Promise<unknown>
}

/** Every source of the hub, asked for here and nowhere below, so that none is asked for twice. */
export function useHome(): Home {
  const isGuest = useUser((user) => user === null)
  const position = useRoughPosition()
  const {now, ...events} = useRoadEvents()
  const cameras = useResource(CAMERAS)
  const membership = useResource(MY_MEMBERSHIP)
  const policies = useResource(MY_POLICIES)
  const payments = useResource(MY_PAYMENTS)
  const today = useMemo(() => belgradeDay(now), [now])
  const digest = useMemo(
    () => events.data && roadDigest(events.data, position, now),
    [events.data, position, now]
  )
  const situation = {
    unanswered: [
      ...helpSms.useUnanswered().map((help) => ({help})),
      ...parkingSms.useUnanswered().map((parking) => ({parking})),
    ],
    helpHistory: useHelpHistory(),
    parking: useRunningParking(),
    payments: payments.data,
    policies: policies.data,
    membership: membership.data,
  }
  const sources = [events, cameras, membership, policies, payments]
  return {
    now,
    position,
    cards: nowCards(situation, now),
    road: {...events, data: digest},
    standing:
      isGuest || membership.data !== undefined
        ? membershipStanding(membership.data, today)
        : undefined,
    cameras: cameras.data && {
      online: cameras.data.filter(({online}) => online).length,
      total: cameras.data.length,
    },
    validPolicyCount: policies.data && validPolicies(policies.data, today).length,
    refresh: () => Promise.all([...sources.map(({refresh}) => refresh()), refreshResource(ADS)]),
  }
}
