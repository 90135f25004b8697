import type {Camera} from '@roadside/core/contract/cameras'
import {distanceKm, type Position} from '@roadside/core/position'
import type {Crossing} from '@roadside/core/roads/crossings'
import {memo, type ReactElement} from 'react'
import {StyleSheet, View} from 'react-native'

import {PinButton} from '@/components/home/PinButton'
import {Card} from '@/components/ui/Card'
import {Text} from '@/components/ui/Text'
import {Touchable} from '@/components/ui/Touchable'
import {useRoadWords} from '@/hooks/roads/useRoadWords'
import {useTranslate} from '@/hooks/useTranslate'
import {SPACE, TOUCH_TARGET} from '@/styles/metrics'

import {CrossingCameras} from './CrossingCameras'
import {EVENT_KINDS} from './eventKinds'
import {Passages} from './Passages'

interface Props {
  crossing: Crossing
  now: number
  /** Where the driver is, to show the distance. */
  from?: Position | null
  /** All cameras, of which the card offers the crossing's own. */
  cameras?: Camera[]
  /** Takes the id of one of the crossing's events. */
  onOpen: (eventId: string) => void
  testID?: string
}

export const CrossingCard = memo(function CrossingCard({
  crossing,
  now,
  from,
  cameras,
  onOpen,
  testID = 'event-card',
}: Props): ReactElement {
  const t = useTranslate()
  const words = useRoadWords()
  const {id, title, country, passages} = crossing
  const details = [
    country && t(`roads.${country}`),
    from && words.distance(distanceKm(from, crossing)),
  ].filter(Boolean)
  return (
    <Card stripe={EVENT_KINDS.border.tone} style={styles.card} testID={testID}>
      <Touchable onPress={() => passages[0] && onOpen(passages[0].event.id)}>
        <View style={styles.heading}>
          <Text variant="strong" testID="event-title">
            {title}
          </Text>
          {details.length > 0 && (
            <Text variant="small" ink="soft">
              {details.join(' · ')}
            </Text>
          )}
        </View>
        <Passages crossing={crossing} now={now} noteLines={3} />
      </Touchable>
      <View style={styles.pin}>
        <PinButton kind="crossing" id={id} name={title} />
      </View>
      <CrossingCameras crossing={crossing} cameras={cameras} />
    </Card>
  )
})

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: 0},
  heading: {paddingVertical: SPACE.md, paddingRight: TOUCH_TARGET - SPACE.md},
  pin: {position: 'absolute', top: 0, right: 0},
})
