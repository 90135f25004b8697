import {useRoute, type RouteProp} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {CameraPlayer} from '@/components/cameras/CameraPlayer'
import {PinButton} from '@/components/home/PinButton'
import {Loaded} from '@/components/ui/Loaded'
import {NotListed} from '@/components/ui/NotFound'
import {SampleNotice} from '@/components/ui/SampleNotice'
import {Screen} from '@/components/ui/Screen'
import {useResource} from '@/hooks/useResource'
import {CAMERAS} from '@/lib/api/resources'
import type {Routes} from '@/lib/navigation/routes'

export function CameraScreen(): ReactElement {
  const {id} = useRoute<RouteProp<Routes, 'Camera'>>().params
  const catalogue = useResource(CAMERAS)
  const camera = catalogue.data?.find((listed) => listed.id === id)
  return (
    <Screen
      title={camera?.name}
      headerAccessory={camera && <PinButton kind="camera" id={id} name={camera.name} />}
    >
      <Loaded resource={catalogue}>
        {() =>
          camera ? <CameraPlayer key={id} camera={camera} /> : <NotListed from={catalogue} />
        }
      </Loaded>
      <SampleNotice />
    </Screen>
  )
}
