import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Button} from '@/components/ui/Button'

export function SetEndButton({id}: {id: string}): ReactElement {
  const {t} = useTranslation()
  const navigation = useNavigation()
  return (
    <Button
      label={t('parking.setEnd')}
      icon="timer-outline"
      look="plain"
      compact
      onPress={() => navigation.navigate('ParkingEnd', {id})}
      testID="parking-set-end"
    />
  )
}
