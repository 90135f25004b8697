import {StackActions, useNavigation} from '@react-navigation/native'
import {MINUTE_MS} from '@roadside/core/calendar'
import type {ParkingZone} from '@roadside/core/contract/parkingZones'
import {newestFirst} from '@roadside/core/parking'
import type {ReactElement} from 'react'

import {PastSession} from '@/components/parking/PastSession'
import {List} from '@/components/ui/List'
import {Screen} from '@/components/ui/Screen'
import {Text} from '@/components/ui/Text'
import {useNow} from '@/hooks/useNow'
import {useTranslate} from '@/hooks/useTranslate'
import {useParkingSessions, useSpotToRepeat} from '@/stores/parking/sessions'

export function ParkingHistoryScreen(): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const sessions = newestFirst(useParkingSessions())
  const now = useNow(MINUTE_MS)
  // Through the form, which shows today's price and warnings before the composer opens.
  function payAgain(zone: ParkingZone, plate: string): void {
    useSpotToRepeat.setState({zone, plate}, true)
    navigation.dispatch(StackActions.popTo('Parking'))
  }
  return (
    <Screen scrolls={false}>
      <List
        items={sessions}
        card={(session) => <PastSession session={session} now={now} onPayAgain={payAgain} />}
        header={
          <Text variant="small" ink="soft">
            {t(sessions.length > 0 ? 'parking.historyNote' : 'parking.noHistory')}
          </Text>
        }
      />
    </Screen>
  )
}
