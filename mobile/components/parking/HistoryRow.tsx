import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Row, RowList} from '@/components/ui/Row'

export function HistoryRow(): ReactElement {
  const {t} = useTranslation()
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
