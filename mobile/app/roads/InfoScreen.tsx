import type {RoadEventKind} from '@roadside/core/contract/roadEvents'
import {useDeferredValue, useState, type ReactElement} from 'react'

import {KIND_ORDER} from '@/components/roads/eventKinds'
import {EventList} from '@/components/roads/EventList'
import {GoneNotice} from '@/components/roads/GoneNotice'
import {KindStrip} from '@/components/roads/KindStrip'
import {listingSheet} from '@/components/roads/ListingDetails'
import {Button} from '@/components/ui/Button'
import {Loaded} from '@/components/ui/Loaded'
import {Screen} from '@/components/ui/Screen'
import {Sheet} from '@/components/ui/Sheet'
import {Stack} from '@/components/ui/Stack'
import {useListings} from '@/hooks/roads/useListings'
import {useOpenEvent} from '@/hooks/roads/useOpenEvent'
import {useResource} from '@/hooks/useResource'
import {useTranslate} from '@/hooks/useTranslate'
import {CAMERAS} from '@/lib/api/resources'
import {openTab, useParams} from '@/lib/navigation/navigate'
import {SPACE} from '@/styles/metrics'

export function InfoScreen(): ReactElement {
  const t = useTranslate()
  const {kind: asked} = useParams<'Info'>()
  const roads = useListings()
  const {now} = roads
  const cameras = useResource(CAMERAS).data
  const {shown, isGone, open, close} = useOpenEvent(roads.data)
  // Not kept in the address: changing that redraws every navigator before the tab can answer.
  const [tapped, setTapped] = useState<{kind: RoadEventKind; after: typeof asked}>()
  const linkedKind = KIND_ORDER.find((known) => known === asked) ?? 'border'
  const kind = tapped && tapped.after === asked ? tapped.kind : linkedKind
  // The tab is marked at once; its list, which is slower to draw, follows.
  const listedKind = useDeferredValue(kind)
  const showOnMap = (
    <Button
      label={t('roads.showOnMap')}
      icon="map-outline"
      look="outlined"
      onPress={() => {
        close()
        openTab('Map', {eventId: shown?.listing.id})
      }}
      testID="show-on-map"
    />
  )

  return (
    <Screen scrolls={false}>
      <KindStrip
        role="tab"
        chosen={[kind]}
        onPress={(next) => setTapped({kind: next, after: asked})}
      />
      {isGone && <GoneNotice from={roads} onClose={close} />}
      <Stack fill gap="none" style={!roads.data && {padding: SPACE.lg}}>
        <Loaded resource={roads}>
          {(listings) => (
            <EventList
              listings={listings}
              cameras={cameras}
              kind={listedKind}
              now={now}
              onOpen={open}
            />
          )}
        </Loaded>
      </Stack>
      {shown && <Sheet {...listingSheet({...shown, now, action: showOnMap})} onClose={close} />}
    </Screen>
  )
}
