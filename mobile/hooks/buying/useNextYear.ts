import type {Day} from '@roadside/core/calendar'
import type {Membership} from '@roadside/core/contract/membership'
import {renewedValidity} from '@roadside/core/membership'

import {useServerToday} from './useServerToday'

/** The last day that one more payment would buy. Undefined until the membership is known. */
export function useNextYear(membership: Membership | null | undefined): Day | undefined {
  const today = useServerToday()
  if (membership === undefined) return undefined
  return renewedValidity(membership?.status === 'pending' ? null : membership, today).validTo
}
