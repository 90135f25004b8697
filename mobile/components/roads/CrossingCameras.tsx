import {useNavigation} from '@react-navigation/native'
import type {Camera} from '@roadside/core/contract/cameras'
import {camerasAt, type Crossing} from '@roadside/core/roads/crossings'
import type {ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import {Inline} from '@/components/ui/Stack'
import {useTranslate} from '@/hooks/useTranslate'
import {SPACE} from '@/styles/metrics'

interface Props {
  crossing: Crossing
  cameras: Camera[] | undefined
}

export function CrossingCameras({crossing, cameras = []}: Props): ReactElement | null {
  const t = useTranslate()
  const navigation = useNavigation()
  const here = camerasAt(crossing, cameras)
  if (here.length === 0) return null
  return (
    <Inline wrap gap="none" style={{marginHorizontal: -SPACE.md}}>
      {here.map(({id, name}) => (
        <Button
          key={id}
          label={name}
          spokenLabel={t('roads.cameraAt', {name})}
          icon="cctv"
          look="plain"
          compact
          onPress={() => navigation.navigate('Camera', {id})}
          testID={`crossing-camera-${id}`}
        />
      ))}
    </Inline>
  )
}
