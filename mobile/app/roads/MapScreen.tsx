import {useNavigation, useRoute} from '@react-navigation/native'
import type {Listing} from '@roadside/core/roads/listings'
import {useCallback, useDeferredValue, useMemo, useState, type ReactElement} from 'react'

import {OFFICE_LOOK, officeSheet} from '@/components/documents/OfficeDetails'
import {PinMap} from '@/components/map/PinMap'
import type {Look} from '@/components/map/types'
import {EVENT_KINDS} from '@/components/roads/eventKinds'
import {GoneNotice} from '@/components/roads/GoneNotice'
import {KindStrip} from '@/components/roads/KindStrip'
import {listingSheet} from '@/components/roads/ListingDetails'
import {SpotList} from '@/components/roads/SpotList'
import {Button, IconButton} from '@/components/ui/Button'
import {Notice} from '@/components/ui/Notice'
import {Screen} from '@/components/ui/Screen'
import {Sheet, type SheetContent} from '@/components/ui/Sheet'
import {StaleBanner} from '@/components/ui/StaleBanner'
import {useLayers} from '@/hooks/roads/useLayers'
import {useLinkedOffice} from '@/hooks/roads/useLinkedOffice'
import {useListings} from '@/hooks/roads/useListings'
import {useOpenEvent} from '@/hooks/roads/useOpenEvent'
import {useTranslate} from '@/hooks/useTranslate'

const lookOf = ({kind}: Listing): Look => EVENT_KINDS[kind]

export function MapScreen(): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  const {params: request} = useRoute()
  const roads = useListings()
  const {data: listings, now} = roads
  const {shown, linked, isGone, open, close} = useOpenEvent(listings)
  const visit = useLinkedOffice()

  const {layers, toggle} = useLayers(linked?.kind)
  // The strip is marked at once; the markers, which are slower to draw, follow.
  const drawnLayers = useDeferredValue(layers)
  const pins = useMemo(
    () => listings?.filter(({kind}) => drawnLayers.includes(kind)) ?? [],
    [listings, drawnLayers]
  )

  const [spotIds, setSpotIds] = useState<Set<string>>()
  const pick = useCallback(
    (picked: Listing[]) => {
      if (picked.length === 1 && picked[0]) open(picked[0].id)
      else setSpotIds(new Set(picked.map(({id}) => id)))
    },
    [open]
  )

  function closeSheet(): void {
    close()
    setSpotIds(undefined)
    visit?.setOpen(false)
  }
  function showGuide(): void {
    closeSheet()
    if (visit) navigation.navigate('Guide', {id: visit.guide.id})
  }

  function sheetContent(): SheetContent | undefined {
    if (shown) {
      const action = spotIds && (
        <Button label={t('roads.backToSpot')} look="outlined" onPress={close} testID="spot-back" />
      )
      return listingSheet({...shown, now, action})
    }
    if (visit?.isOpen) return officeSheet({office: visit.office, onShowGuide: showGuide})
    if (!spotIds) return undefined
    const here = listings?.filter(({id}) => spotIds.has(id)) ?? []
    return {
      title: t('roads.cluster', {count: here.length}),
      children: <SpotList listings={here} now={now} onOpen={open} />,
      testID: 'spot-sheet',
    }
  }

  const chosen =
    shown && !shown.hasEnded
      ? {...shown.listing, look: lookOf(shown.listing)}
      : visit && {
          ...visit.office,
          id: 'office',
          title: visit.office.name,
          look: OFFICE_LOOK,
          onPress: () => visit.setOpen(true),
        }
  const sheet = sheetContent()
  return (
    <Screen
      scrolls={false}
      headerAccessory={
        <IconButton
          icon="format-list-bulleted"
          tone="brand"
          label={t('roads.asList')}
          onPress={() => navigation.navigate('Info')}
        />
      }
    >
      <KindStrip role="checkbox" chosen={layers} onPress={toggle} />
      <StaleBanner resource={roads} />
      {!listings && !roads.failure && <Notice icon="refresh" text={t('common.loading')} />}
      {isGone && <GoneNotice from={roads} onClose={close} />}
      {visit && (
        <Notice
          icon="file-document-outline"
          text={visit.guide.title}
          action={{label: t('documents.guide'), onPress: showGuide, testID: 'map-guide'}}
        />
      )}
      <PinMap
        pins={pins}
        lookOf={lookOf}
        onPick={pick}
        chosen={chosen}
        target={linked ?? visit?.office}
        request={request}
      />
      {sheet && <Sheet {...sheet} onClose={closeSheet} />}
    </Screen>
  )
}
