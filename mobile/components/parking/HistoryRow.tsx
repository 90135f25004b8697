import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {Row, RowList} from '@/components/ui/Row'
import {useTranslate} from '@/hooks/useTranslate'

export function HistoryRow(): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  return (
    <RowList>
      <Row
        icon="history"
        tone="neutral"
        title={t('screens.ParkingHistory')}
        caption={t('parking.historyHint')}
        onPress={() => navigation.navigate('ParkingHistory')}
        testID="parking-history"
      />
    </RowList>
  )
}
