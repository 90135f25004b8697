import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {IfTrulyEmpty} from '@/components/account/IfTrulyEmpty'
import {SyncNotices} from '@/components/account/SyncNotices'
import {Button} from '@/components/ui/Button'
import {Outcome} from '@/components/ui/Outcome'
import {Row, RowList} from '@/components/ui/Row'
import {Screen} from '@/components/ui/Screen'
import {useSync} from '@/hooks/account/useSync'
import {useTranslate} from '@/hooks/useTranslate'
import {useVehicles} from '@/stores/vehicles/vehicles'

export function VehiclesScreen(): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const vehicles = useVehicles()
  const sync = useSync()
  const open = (id: string): void => navigation.navigate('Vehicle', {id})
  return (
    <Screen
      onPull={sync.refresh}
      footer={
        <Button
          label={t('vehicles.add')}
          icon="plus"
          onPress={() => open('new')}
          testID="vehicle-add"
        />
      }
    >
      <SyncNotices sync={sync} />
      {vehicles.length === 0 && (
        <IfTrulyEmpty sync={sync}>
          <Outcome
            icon="car-outline"
            title={t('vehicles.emptyTitle')}
            text={t('vehicles.emptyText')}
          />
        </IfTrulyEmpty>
      )}
      {vehicles.length > 0 && (
        <RowList>
          {vehicles.map(({id, plate, nickname, description, foreign}) => (
            <Row
              key={id}
              icon="car-outline"
              title={plate}
              titleVariant="figure"
              caption={
                [nickname, description].filter(Boolean).join(' · ') ||
                (foreign ? t('vehicles.foreignShort') : null)
              }
              onPress={() => open(id)}
              testID="vehicle-row"
            />
          ))}
        </RowList>
      )}
    </Screen>
  )
}
