import type {ParkingZone} from '@roadside/core/contract/parkingZones'

import {i18n} from '@/lib/i18n'

/** The catalogue's version of a zone kept with a session: today's price, in today's language. */
export const asListed = (zone: ParkingZone, zones: ParkingZone[] | undefined): ParkingZone =>
  zones?.find(({id}) => id === zone.id) ?? zone

export function zoneTitle({city, zoneName, shortNumber}: ParkingZone): string {
  return city ? `${city}, ${zoneName}` : i18n.t('parking.signZone', {number: shortNumber})
}
