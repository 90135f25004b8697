import type {ParkingZone} from '@roadside/core/contract/parkingZones'
import {isPaidUp} from '@roadside/core/parking'
import type {ParkingSession} from '@roadside/core/parkingRecords'
import type {ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import {Card} from '@/components/ui/Card'
import {Fact} from '@/components/ui/Fact'
import {Grid} from '@/components/ui/Grid'
import {Text} from '@/components/ui/Text'
import {usePayableZone} from '@/hooks/parking/useZone'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'
import {resumeParking} from '@/stores/parking/sessions'
import {zoneTitle} from '@/stores/parking/zones'
import {SPACE} from '@/styles/metrics'

import {SetEndButton} from './SetEndButton'
import {ZoneSwatch} from './ZoneSwatch'

interface Props {
  session: ParkingSession
  now: number
  onPayAgain: (zone: ParkingZone, plate: string) => void
}

/** What a fine is checked against: the plate, the number that was texted, and every time. */
export function PastSession({session, now, onPayAgain}: Props): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  const {id, plate, zone, endsAt, endSetAt, messages} = session
  const payable = usePayableZone(zone)
  return (
    <Card style={{paddingLeft: SPACE.xl}} testID="parking-past">
      <ZoneSwatch zone={zone} />
      <Text variant="strong">{zoneTitle(payable ?? zone)}</Text>
      <Text variant="figure" selectable>
        {plate}
      </Text>
      {messages.map((sms) => (
        <Fact
          key={sms.id}
          label={t('parking.smsTo', {number: zone.shortNumber})}
          value={sms.sentAt ? format.dayAndTime(sms.sentAt) : t('parking.unknown')}
        />
      ))}
      <Fact
        label={t(endsAt && !endSetAt ? 'parking.estimatedEnd' : 'parking.paidUntil')}
        value={endsAt ? format.dayAndTime(endsAt) : t('parking.dayTicket')}
      />
      <Grid>
        {payable && (
          <Button
            label={t('parking.payAgain')}
            look="outlined"
            compact
            onPress={() => onPayAgain(payable, plate)}
            testID="parking-pay-again"
          />
        )}
        {session.status === 'ended' && isPaidUp(session, now) && (
          <Button
            label={t('parking.resume')}
            look="outlined"
            compact
            onPress={() => void resumeParking(id)}
            testID="parking-resume"
          />
        )}
        <SetEndButton id={id} />
      </Grid>
    </Card>
  )
}
