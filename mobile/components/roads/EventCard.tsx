import type {RoadEvent} from '@roadside/core/contract/roadEvents'
import {distanceKm, type Position} from '@roadside/core/position'
import {isClosure} from '@roadside/core/roadEvents'
import {memo, type ReactElement} from 'react'

import {Card} from '@/components/ui/Card'
import {Inline} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useRoadWords} from '@/hooks/roads/useRoadWords'

import {EventBadges} from './EventBadges'
import {EVENT_KINDS} from './eventKinds'

interface Props {
  event: RoadEvent
  now: number
  /** Where the driver is, to show the distance. */
  from?: Position | null
  onOpen: (id: string) => void
}

export const EventCard = memo(function EventCard({event, now, from, onOpen}: Props): ReactElement {
  const words = useRoadWords()
  return (
    <Card
      stripe={EVENT_KINDS[event.kind].tone}
      onPress={() => onOpen(event.id)}
      testID="event-card"
    >
      <Inline align="flex-start" gap="md">
        <Text variant="strong" fill testID="event-title">
          {event.title}
        </Text>
        {from && (
          <Text variant="figureSmall" ink="soft">
            {words.distance(distanceKm(from, event))}
          </Text>
        )}
      </Inline>
      {event.description !== '' && (
        <Text variant="small" ink="soft" numberOfLines={2}>
          {event.description}
        </Text>
      )}
      <EventBadges event={event} now={now} isClosed={isClosure(event)} />
    </Card>
  )
})
