import {MINUTE_MS} from '@roadside/core/calendar'
import type {ParkingZone} from '@roadside/core/contract/parkingZones'
import {quoteParking, type ParkingQuote} from '@roadside/core/parking'
import {useTranslation} from 'react-i18next'

import {useFormat} from '@/hooks/useFormat'
import {useNow} from '@/hooks/useNow'

import {useRunningParking} from './useRunningParking'

export interface ParkingOffer extends ParkingQuote {
  price: string
  /** "until 14:35", or "Day ticket". */
  period: string
  /** What to know before sending. */
  warning: string | null
}

/** What the next SMS for this car in this zone would cost and buy, in words. */
export function useParkingOffer(zone: ParkingZone, plate: string | null): ParkingOffer {
  const {t} = useTranslation()
  const format = useFormat()
  const sessions = useRunningParking()
  const quote = quoteParking(sessions, {zone, plate}, useNow(MINUTE_MS))
  const dayTicket = sessions.find(
    (session) => session.plate === plate && !session.endsAt && session.zone.cityKey === zone.cityKey
  )

  const warning = (): string | null => {
    if (quote.overMaximum) return t('parking.atMaximum')
    if (dayTicket) return t('parking.hasDayTicket', {time: format.moment(dayTicket.startedAt)})
    if (!quote.outsideHours) return null
    return t(quote.extended ? 'parking.extendsOutsideHours' : 'parking.outsideHours')
  }
  return {
    ...quote,
    price: zone.pricePerSms === null ? t('parking.unknownPrice') : format.money(zone.pricePerSms),
    period: quote.endsAt
      ? t('parking.until', {time: format.moment(quote.endsAt)})
      : t('parking.dayTicket'),
    warning: warning(),
  }
}
