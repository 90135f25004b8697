import {useNavigation} from '@react-navigation/native'
import type {ParkingSession} from '@roadside/core/parkingRecords'
import type {ReactElement} from 'react'

import {DemoNumberNote} from '@/components/parking/DemoNumberNote'
import {Text} from '@/components/ui/Text'
import {useParkingOffer} from '@/hooks/parking/useParkingOffer'
import type {ParkingPayment} from '@/hooks/parking/useParkingPayment'
import {usePayableZone} from '@/hooks/parking/useZone'
import {useTranslate} from '@/hooks/useTranslate'
import {zoneTitle} from '@/stores/parking/zones'

import {HeadlineWords} from './Headline'
import {TaskCard} from './TaskCard'

interface Props {
  session: ParkingSession
  payment: ParkingPayment
  onDismiss: () => void
}

/** The last zone and car, one tap from the composer, with all that Parking would say first. */
export function ParkAgain({session, payment, onDismiss}: Props): ReactElement | null {
  const t = useTranslate()
  const navigation = useNavigation()
  const {plate} = session
  const zone = usePayableZone(session.zone)
  const {extended, price, period, warning} = useParkingOffer(zone ?? session.zone, plate)
  if (!zone) return null
  const label = t(extended ? 'parking.extend' : 'home.pay')
  return (
    <TaskCard
      stripe="note"
      name={t('parking.payAgain')}
      action={{label, onPress: () => void payment.send(zone, plate)}}
      onOpen={() => navigation.navigate('Parking')}
      onDismiss={onDismiss}
      testID="now-parkAgain"
    >
      <HeadlineWords
        title={extended ? t('parking.extension') : zoneTitle(zone)}
        details={[extended && zoneTitle(zone), plate, price, period]}
      />
      {warning !== '' && (
        <Text variant="caption" ink="caution">
          {warning}
        </Text>
      )}
      <DemoNumberNote />
    </TaskCard>
  )
}
