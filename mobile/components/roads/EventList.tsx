import type {RoadEvent, RoadEventKind} from '@roadside/core/contract/roadEvents'
import {orderEvents} from '@roadside/core/roadEvents'
import {memo, useMemo, type ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {List} from '@/components/ui/List'
import {Outcome} from '@/components/ui/Outcome'
import {SampleNotice} from '@/components/ui/SampleNotice'
import {Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useRoughPosition} from '@/hooks/roads/useRoughPosition'
import {SPACE} from '@/styles/metrics'

import {EventCard} from './EventCard'
import {EVENT_KINDS} from './eventKinds'

interface Props {
  events: RoadEvent[]
  kind: RoadEventKind
  now: number
  onOpen: (id: string) => void
}

/** One kind's events: nearest first when location is allowed, and by name otherwise. */
export const EventList = memo(function EventList({events, kind, now, onOpen}: Props): ReactElement {
  const {t} = useTranslation()
  const from = useRoughPosition()
  const ordered = useMemo(
    () =>
      orderEvents(
        events.filter((event) => event.kind === kind),
        from
      ),
    [events, kind, from]
  )
  if (ordered.length === 0) {
    return (
      <Stack style={{padding: SPACE.lg}}>
        <Outcome {...EVENT_KINDS[kind]} title={t('roads.emptyTitle')} text={t('roads.emptyText')} />
      </Stack>
    )
  }
  return (
    <List
      // A new order starts at the top, with its cards in that order for a screen reader too.
      key={`${kind} ${from !== null}`}
      data={ordered}
      renderItem={({item}) => <EventCard event={item} now={now} from={from} onOpen={onOpen} />}
      ListHeaderComponent={
        <Stack style={{paddingBottom: SPACE.sm}}>
          <SampleNotice />
          <Text variant="label" ink="soft">
            {t(from ? 'roads.byDistance' : 'roads.byName')}
          </Text>
        </Stack>
      }
      testID="event-list"
    />
  )
})
