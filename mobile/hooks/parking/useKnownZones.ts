import type {ParkingZone} from '@roadside/core/contract/parkingZones'
import {useQuery} from '@tanstack/react-query'

import {resourceQuery} from '@/lib/api/resource'
import {PARKING_ZONES} from '@/lib/api/resources'

/** The phone's copy of the zones, which this does not fetch. */
export function useKnownZones(): ParkingZone[] | undefined {
  return useQuery({...resourceQuery(PARKING_ZONES), enabled: false}).data
}
