import type {RoadEventKind} from '@roadside/core/contract/roadEvents'
import {useDeferredValue, useState, type ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {KIND_ORDER} from '@/components/roads/eventKinds'
import {EventList} from '@/components/roads/EventList'
import {EventSheet} from '@/components/roads/EventSheet'
import {GoneNotice} from '@/components/roads/GoneNotice'
import {KindStrip} from '@/components/roads/KindStrip'
import {Button} from '@/components/ui/Button'
import {Loaded} from '@/components/ui/Loaded'
import {Screen} from '@/components/ui/Screen'
import {Stack} from '@/components/ui/Stack'
import {useOpenEvent} from '@/hooks/roads/useOpenEvent'
import {useRoadEvents} from '@/hooks/roads/useRoadEvents'
import {openTab, useParams} from '@/lib/navigation/navigate'
import {SPACE} from '@/styles/metrics'

export function InfoScreen(): ReactElement {
  const {t} = useTranslation()
  const {kind: asked} = useParams<'Info'>()
  const roads = useRoadEvents()
  const {event, isGone, open, close} = useOpenEvent(roads.data)
  // Not kept in the address: changing that redraws every navigator before the tab can answer.
  const [tapped, setTapped] = useState<{kind: RoadEventKind; after: typeof asked}>()
  const linkedKind = KIND_ORDER.find((known) => known === asked) ?? 'border'
  const kind = tapped && tapped.after === asked ? tapped.kind : linkedKind
  // The tab is marked at once; its list, which is slower to draw, follows.
  const listedKind = useDeferredValue(kind)
  const showOnMap = (eventId: string): void => {
    close()
    openTab('Map', {eventId})
  }

  return (
    <Screen scrolls={false}>
      <KindStrip
        role="tab"
        chosen={[kind]}
        onPress={(next) => setTapped({kind: next, after: asked})}
      />
      {isGone && <GoneNotice onClose={close} />}
      <Stack fill gap="none" style={!roads.data && {padding: SPACE.lg}}>
        <Loaded resource={roads}>
          {(events) => (
            <EventList events={events} kind={listedKind} now={roads.now} onOpen={open} />
          )}
        </Loaded>
      </Stack>
      {event && (
        <EventSheet event={event} now={roads.now} onClose={close}>
          <Button
            label={t('roads.showOnMap')}
            icon="map-outline"
            look="outlined"
            onPress={() => showOnMap(event.id)}
            testID="show-on-map"
          />
        </EventSheet>
      )}
    </Screen>
  )
}
