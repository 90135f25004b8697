import type {ParkingZone} from '@roadside/core/contract/parkingZones'
import {formatMinutes} from '@roadside/core/format'
import type {ReactElement} from 'react'

import {Chip} from '@/components/ui/Chip'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'

import {ZoneSwatch} from './ZoneSwatch'

interface Props {
  zone: ParkingZone
  chosen: boolean
  onPress: () => void
}

/** A zone to choose, with what is known of its price and limit. */
export function ZoneChip({zone, ...chip}: Props): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  const {pricePerSms, nextPricePerSms, maxHours, unlimited, shortNumber} = zone
  const prices = [
    pricePerSms !== null && `${format.amount(pricePerSms)} RSD`,
    nextPricePerSms !== undefined &&
      t('parking.thenPrice', {price: format.amount(nextPricePerSms)}),
  ]
  const lines = [
    prices.filter(Boolean).join(', '),
    maxHours !== null && t('parking.atMost', {period: formatMinutes(Math.round(maxHours * 60))}),
    unlimited && t('parking.unlimited'),
    shortNumber,
  ]
  return (
    <Chip
      {...chip}
      leading={<ZoneSwatch zone={zone} />}
      label={zone.zoneName}
      detail={lines.filter(Boolean).join('\n')}
      style={{flexGrow: 1, overflow: 'hidden'}}
      testID={`parking-zone-${shortNumber}`}
    />
  )
}
