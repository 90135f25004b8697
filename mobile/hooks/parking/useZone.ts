import type {ParkingZone} from '@roadside/core/contract/parkingZones'

import {useKnownCopy} from '@/hooks/useKnownCopy'
import {PARKING_ZONES} from '@/lib/api/resources'
import {asListed} from '@/stores/parking/zones'

export function useListedZone(zone: ParkingZone): ParkingZone {
  return asListed(zone, useKnownCopy(PARKING_ZONES))
}

/** An earlier zone as it is today. Undefined once it is delisted: its number may now be another's. */
export function usePayableZone(zone: ParkingZone): ParkingZone | undefined {
  const zones = useKnownCopy(PARKING_ZONES)
  const isFromSign = zone.cityKey === ''
  return isFromSign || !zones ? zone : zones.find(({id}) => id === zone.id)
}
