import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import {useTranslate} from '@/hooks/useTranslate'

export function SetEndButton({id}: {id: string}): ReactElement {
  const t = useTranslate()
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
