import type {RoadEvent} from '@roadside/core/contract/roadEvents'
import {orderEvents} from '@roadside/core/roadEvents'
import {useState, type ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Button} from '@/components/ui/Button'
import {Sheet} from '@/components/ui/Sheet'

import {EventCard} from './EventCard'

interface Props {
  events: RoadEvent[]
  now: number
  onOpen: (id: string) => void
  onClose: () => void
}

const PAGE = 10

/** The events that share one spot on the map, such as a crossing's two directions. */
export function SpotSheet({events, now, onOpen, onClose}: Props): ReactElement {
  const {t} = useTranslation()
  const [limit, setLimit] = useState(PAGE)
  return (
    <Sheet title={t('roads.cluster', {count: events.length})} onClose={onClose} testID="spot-sheet">
      {orderEvents(events, null)
        .slice(0, limit)
        .map((event) => (
          <EventCard key={event.id} event={event} now={now} onOpen={onOpen} />
        ))}
      {events.length > limit && (
        <Button label={t('roads.more')} look="outlined" onPress={() => setLimit(limit + PAGE)} />
      )}
    </Sheet>
  )
}
