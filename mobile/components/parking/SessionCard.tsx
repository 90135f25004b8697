import type {ParkingZone} from '@roadside/core/contract/parkingZones'
import {sessionDoubt} from '@roadside/core/parking'
import type {ParkingSession} from '@roadside/core/parkingRecords'
import {useState, type ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import {Card} from '@/components/ui/Card'
import {Fact} from '@/components/ui/Fact'
import {Grid} from '@/components/ui/Grid'
import {Notice} from '@/components/ui/Notice'
import {Text} from '@/components/ui/Text'
import {useParkingOffer} from '@/hooks/parking/useParkingOffer'
import {useListedZone} from '@/hooks/parking/useZone'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'

import {DemoNumberNote} from './DemoNumberNote'
import {EndQuestion} from './EndQuestion'
import {SessionReminder} from './SessionReminder'
import {SessionSummary} from './SessionSummary'
import {SetEndButton} from './SetEndButton'

interface Props {
  session: ParkingSession
  onExtend: (zone: ParkingZone, plate: string) => void
}

export function SessionCard({session, onExtend}: Props): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  const [ending, setEnding] = useState(false)
  const {id, plate, endsAt, endSetAt} = session
  const zone = useListedZone(session.zone)
  const {extended, price, period, warning} = useParkingOffer(zone, plate)
  const doubt = sessionDoubt(session)
  const estimate = endsAt ? 'parking.isEstimate' : 'parking.dayTicketEnd'
  return (
    <Card stripe="brand" testID="parking-session">
      <SessionSummary session={session} />
      <Text variant="small" ink="soft">
        {t(endSetAt ? 'parking.endFromReply' : estimate)}
      </Text>
      {doubt && <Notice text={t(`parking.${doubt.kind}`, {time: format.moment(doubt.at)})} />}
      <SetEndButton id={id} />
      <SessionReminder session={session} />
      {extended && <Fact label={t('parking.extension')} value={`${price} · ${period}`} />}
      {extended && warning !== '' && <Notice tone="caution" text={warning} />}
      <DemoNumberNote />
      <Grid cellWidth={100}>
        {extended && (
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
      {ending && <EndQuestion session={session} onCancel={() => setEnding(false)} />}
    </Card>
  )
}
