import {MINUTE_MS} from '@roadside/core/calendar'
import type {ParkingZone} from '@roadside/core/contract/parkingZones'
import {quoteParking, type ParkingQuote} from '@roadside/core/parking'

import {useFormat} from '@/hooks/useFormat'
import {useNow} from '@/hooks/useNow'
import {useTranslate} from '@/hooks/useTranslate'
import {useParkingSessions} from '@/stores/parking/sessions'

export interface ParkingOffer extends Pick<ParkingQuote, 'extended'> {
  price: string
  isPriceKnown: boolean
  /** "until about 14:35", or "Day ticket". */
  period: string
  /** What to know before sending. Empty when there is nothing. */
  warning: string
}

/** What the next SMS for this car in this zone would cost and buy, in words. */
export function useParkingOffer(zone: ParkingZone, plate: string | null): ParkingOffer {
  const t = useTranslate()
  const format = useFormat()
  const {extended, dayTicket, endsAt, price, overMaximum, doubt} = quoteParking(
    useParkingSessions(),
    {zone, plate},
    useNow(MINUTE_MS)
  )
  const warnings = [
    overMaximum && t('parking.atMaximum'),
    dayTicket && t('parking.hasDayTicket', {time: format.moment(dayTicket.startedAt)}),
    doubt && t(`parking.${doubt.kind}`, {time: format.moment(doubt.at)}),
  ]
  return {
    extended,
    price: price === null ? t('parking.unknownPrice') : format.money(price),
    isPriceKnown: price !== null,
    period: endsAt
      ? t('parking.untilAbout', {time: format.moment(endsAt)})
      : t('parking.dayTicket'),
    warning: warnings.filter(Boolean).join(' '),
  }
}
