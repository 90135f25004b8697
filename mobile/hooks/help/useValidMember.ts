import {membershipStanding} from '@roadside/core/membership'

import {useResource} from '@/hooks/useResource'
import {useToday} from '@/hooks/useToday'
import {MY_MEMBERSHIP} from '@/lib/api/resources'

/** The driver's card while it is valid. The stored copy is enough, so it needs no connection. */
export function useValidMember(): {number: string; tier: string} | null {
  const today = useToday()
  const membership = useResource(MY_MEMBERSHIP).data
  const {kind} = membershipStanding(membership, today)
  if (!membership?.memberNumber || (kind !== 'active' && kind !== 'expiring')) return null
  const period = membership.periods?.find(({validTo}) => validTo >= today)
  return {number: membership.memberNumber, tier: period?.tier ?? membership.tier}
}
