import {useNavigation} from '@react-navigation/native'
import {sessionDoubt} from '@roadside/core/parking'
import type {ParkingSession} from '@roadside/core/parkingRecords'
import {useState, type ReactElement} from 'react'

import {EndQuestion} from '@/components/parking/EndQuestion'
import {SessionSummary} from '@/components/parking/SessionSummary'
import {Text} from '@/components/ui/Text'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'

import {TaskCard} from './TaskCard'

/** Closing it asks first, because the reminder goes with it. */
export function RunningParking({session}: {session: ParkingSession}): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const [ending, setEnding] = useState(false)
  const format = useFormat()
  const doubt = sessionDoubt(session)
  return (
    <>
      <TaskCard
        stripe="brand"
        name={`${t('screens.Parking')} ${session.plate}`}
        onOpen={() => navigation.navigate('Parking')}
        onDismiss={() => setEnding(true)}
        testID="now-parking"
      >
        <SessionSummary session={session} />
        {doubt && (
          <Text variant="caption" ink="note">
            {t(`parking.${doubt.kind}`, {time: format.moment(doubt.at)})}
          </Text>
        )}
      </TaskCard>
      {ending && <EndQuestion session={session} onCancel={() => setEnding(false)} />}
    </>
  )
}
