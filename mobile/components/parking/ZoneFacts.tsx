import type {ParkingZone} from '@roadside/core/contract/parkingZones'
import {formatMinutes} from '@roadside/core/format'
import {minutesPerSms} from '@roadside/core/parking'
import type {ReactElement} from 'react'

import {Card} from '@/components/ui/Card'
import {Fact} from '@/components/ui/Fact'
import {Text} from '@/components/ui/Text'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'

export function ZoneFacts({zone}: {zone: ParkingZone}): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  const unknown = t('parking.unknown')
  const isDayTicket = zone.ticket === 'day'
  const price = isDayTicket ? zone.pricePerSms : zone.pricePerHour
  const period = formatMinutes(minutesPerSms(zone))
  const limit = zone.maxHours === null ? unknown : formatMinutes(Math.round(zone.maxHours * 60))
  return (
    <Card testID="parking-zone-facts">
      <Fact
        label={t(isDayTicket ? 'parking.dayTicket' : 'parking.hourlyPrice')}
        value={price === null ? t('parking.unknownPrice') : format.money(price)}
        figure={price !== null}
      />
      {!isDayTicket && (
        <>
          <Fact
            label={t('parking.nextPrice')}
            value={zone.nextPricePerSms === undefined ? null : format.money(zone.nextPricePerSms)}
            figure
          />
          <Fact
            label={t('parking.oneSms')}
            value={zone.minutesPerSms ? period : t('parking.assumed', {period})}
          />
          <Fact
            label={t('parking.maximum')}
            value={zone.unlimited ? t('parking.unlimited') : limit}
          />
        </>
      )}
      <Fact label={t('parking.hours')} value={zone.activeHours || unknown} />
      <Fact label={t('parking.shortNumber')} value={zone.shortNumber} figure />
      <Fact
        label={t('parking.checkedOn')}
        value={zone.checkedOn ? format.day(zone.checkedOn) : unknown}
      />
      <Text variant="small" ink="soft">
        {t('parking.replyIsTicket')}
      </Text>
      {isDayTicket && (
        <Text variant="small" ink="soft">
          {t('parking.dayTicketEnd')}
        </Text>
      )}
    </Card>
  )
}
