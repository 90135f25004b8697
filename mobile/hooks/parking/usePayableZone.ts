import type {ParkingZone} from '@roadside/core/contract/parkingZones'

import {useKnownZones} from './useKnownZones'

/** An earlier zone as it is today. Undefined once it is delisted: its number may now be another's. */
export function usePayableZone(zone: ParkingZone): ParkingZone | undefined {
  const zones = useKnownZones()
  const isFromSign = zone.cityKey === ''
  return isFromSign || !zones ? zone : zones.find(({id}) => id === zone.id)
}
