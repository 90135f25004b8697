import {listingsOf, type Listing} from '@roadside/core/roads/listings'
import {useMemo} from 'react'

import type {ResourceState} from '@/hooks/useResource'

import {useRoadEvents} from './useRoadEvents'

/** The road events as Map and Info show them, with each crossing as one. */
export function useListings(): ResourceState<Listing[]> & {now: number} {
  const {data: events, ...resource} = useRoadEvents()
  return {...resource, data: useMemo(() => events && listingsOf(events), [events])}
}
