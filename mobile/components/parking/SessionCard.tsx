import type {ParkingZone} from '@roadside/core/contract/parkingZones'
import {reminderTime, type ParkingSession} from '@roadside/core/parking'
import {useState, type ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Button} from '@/components/ui/Button'
import {Card} from '@/components/ui/Card'
import {Confirm} from '@/components/ui/Confirm'
import {Fact} from '@/components/ui/Fact'
import {Grid} from '@/components/ui/Grid'
import {Notice} from '@/components/ui/Notice'
import {Text} from '@/components/ui/Text'
import {useParkingOffer} from '@/hooks/parking/useParkingOffer'
import {useFormat} from '@/hooks/useFormat'
import {endParking} from '@/stores/parking/sessions'

import {RealSmsWarning} from './RealSmsWarning'
import {SessionSummary} from './SessionSummary'

interface Props {
  session: ParkingSession
  /** Today's catalogue, whose price and limit overrule those kept with the session. */
  zones: ParkingZone[]
  onExtend: (zone: ParkingZone, plate: string) => void
}

export function SessionCard({session, zones, onExtend}: Props): ReactElement {
  const {t} = useTranslation()
  const format = useFormat()
  const [ending, setEnding] = useState(false)
  const {id, plate, reminderId} = session
  const zone = zones.find((listed) => listed.id === session.zoneId) ?? session.zone
  const {extended, overMaximum, price, period, warning} = useParkingOffer(zone, plate)
  const canExtend = extended !== undefined && !overMaximum
  const remindsAt = reminderTime(session)
  return (
    <Card stripe="brand" testID="parking-session">
      <SessionSummary session={session} />
      <Text variant="small" ink="soft">
        {t('parking.replyIsTicket')}
      </Text>
      {remindsAt === null ? (
        <Text variant="small" ink="soft">
          {t('parking.dayTicketEnd')}
        </Text>
      ) : (
        <Fact
          label={t('parking.reminder')}
          value={reminderId ? format.moment(remindsAt) : t('parking.noReminder')}
          testID="parking-reminder"
        />
      )}
      {canExtend && <Fact label={t('parking.extension')} value={`${price} · ${period}`} />}
      {extended && warning && <Notice tone="caution" text={warning} />}
      {canExtend && <RealSmsWarning />}
      <Grid cellWidth={100}>
        {canExtend && (
          <Button
            label={t('parking.extend')}
            compact
            onPress={() => onExtend(zone, plate)}
            testID="parking-extend"
          />
        )}
        <Button
          label={t('parking.end')}
          look="outlined"
          compact
          onPress={() => setEnding(true)}
          testID="parking-end"
        />
      </Grid>
      {ending && (
        <Confirm
          title={t('parking.endTitle', {plate})}
          text={t('parking.endText')}
          confirmLabel={t('parking.end')}
          tone="brand"
          onConfirm={() => void endParking(id)}
          onCancel={() => setEnding(false)}
        />
      )}
    </Card>
  )
}
