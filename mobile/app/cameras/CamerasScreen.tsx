import {CAMERA_GROUPS, type Camera} from '@roadside/core/contract/cameras'
import {isKnown} from '@roadside/core/contract/fields'
import type {ReactElement} from 'react'

import {CameraTile} from '@/components/cameras/CameraTile'
import {useScreenfulFirst} from '@/components/ui/Afterwards'
import {Grid} from '@/components/ui/Grid'
import {Loaded} from '@/components/ui/Loaded'
import {Outcome} from '@/components/ui/Outcome'
import {SampleNotice} from '@/components/ui/SampleNotice'
import {Screen} from '@/components/ui/Screen'
import {Section} from '@/components/ui/Section'
import {retryCameras} from '@/hooks/cameras/useSnapshot'
import {useResource} from '@/hooks/useResource'
import {useTranslate} from '@/hooks/useTranslate'
import {CAMERAS} from '@/lib/api/resources'

const GROUPS = [...CAMERA_GROUPS, 'other'] as const
const groupOf = ({group}: Camera): string => (isKnown(CAMERA_GROUPS, group) ? group : 'other')

function Groups({cameras}: {cameras: Camera[]}): ReactElement {
  const t = useTranslate()
  const inOrder = GROUPS.flatMap((group) => cameras.filter((camera) => groupOf(camera) === group))
  const drawn = useScreenfulFirst(inOrder, 8)
  if (cameras.length === 0) return <Outcome icon="cctv" tone="neutral" title={t('cameras.none')} />
  const groups = GROUPS.filter((group) => drawn.some((camera) => groupOf(camera) === group))
  return (
    <>
      {groups.map((group) => (
        <Section key={group} title={t(`cameras.${group}`)}>
          <Grid testID={`cameras-${group}`}>
            {drawn
              .filter((camera) => groupOf(camera) === group)
              .map((camera) => (
                <CameraTile key={camera.id} camera={camera} />
              ))}
          </Grid>
        </Section>
      ))}
    </>
  )
}

export function CamerasScreen(): ReactElement {
  const catalogue = useResource(CAMERAS)
  const refresh = (): Promise<unknown> => {
    retryCameras()
    return catalogue.refresh()
  }
  return (
    <Screen onPull={refresh}>
      <SampleNotice />
      <Loaded resource={catalogue}>{(cameras) => <Groups cameras={cameras} />}</Loaded>
    </Screen>
  )
}
