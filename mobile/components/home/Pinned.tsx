import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {CameraTile} from '@/components/cameras/CameraTile'
import {CrossingCard} from '@/components/roads/CrossingCard'
import {Grid} from '@/components/ui/Grid'
import {Section} from '@/components/ui/Section'
import type {Home} from '@/hooks/home/useHome'
import {useTranslate} from '@/hooks/useTranslate'
import type {Pin} from '@/stores/home/pins'

interface Props {
  home: Home
  pins: Pin[]
}

/** A pin whose crossing or camera is no longer listed waits unseen, in case it returns. */
export function Pinned({
  home: {listings = [], cameras = [], position, now},
  pins,
}: Props): ReactElement | null {
  const t = useTranslate()
  const navigation = useNavigation()
  const crossings = listings.flatMap(({crossing}) => crossing ?? [])
  const pinnedOf = <Item extends {id: string}>(kind: Pin['kind'], items: Item[]): Item[] =>
    pins.flatMap((pin) => items.filter(({id}) => pin.kind === kind && pin.id === id))
  const pinnedCrossings = pinnedOf('crossing', crossings)
  const pinnedCameras = pinnedOf('camera', cameras)
  if (pinnedCrossings.length + pinnedCameras.length === 0) return null
  return (
    <Section title={t('home.pinned')}>
      {pinnedCrossings.map((crossing) => (
        <CrossingCard
          key={crossing.id}
          crossing={crossing}
          now={now}
          from={position}
          onOpen={(eventId) => navigation.navigate('Info', {kind: 'border', eventId})}
          testID="home-crossing"
        />
      ))}
      {pinnedCameras.length > 0 && (
        <Grid>
          {pinnedCameras.map((camera) => (
            <CameraTile key={camera.id} camera={camera} />
          ))}
        </Grid>
      )}
    </Section>
  )
}
