import {useNavigation} from '@react-navigation/native'
import type {RoadEvent, RoadEventKind} from '@roadside/core/contract/roadEvents'
import {useCallback, useDeferredValue, useMemo, useState, type ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {OFFICE_LOOK, OfficeSheet} from '@/components/documents/OfficeSheet'
import {PinMap} from '@/components/map/PinMap'
import type {Look} from '@/components/map/types'
import {EVENT_KINDS, KIND_ORDER} from '@/components/roads/eventKinds'
import {EventSheet} from '@/components/roads/EventSheet'
import {GoneNotice} from '@/components/roads/GoneNotice'
import {KindStrip} from '@/components/roads/KindStrip'
import {SpotSheet} from '@/components/roads/SpotSheet'
import {IconButton} from '@/components/ui/Button'
import {Notice} from '@/components/ui/Notice'
import {Screen} from '@/components/ui/Screen'
import {StaleBanner} from '@/components/ui/StaleBanner'
import {useLinkedOffice} from '@/hooks/roads/useLinkedOffice'
import {useOpenEvent} from '@/hooks/roads/useOpenEvent'
import {useRoadEvents} from '@/hooks/roads/useRoadEvents'

const lookOf = ({kind}: RoadEvent): Look => EVENT_KINDS[kind]

export function MapScreen(): ReactElement {
  const {t} = useTranslation()
  const navigation = useNavigation()
  const roads = useRoadEvents()
  const {data: events, now} = roads
  const {event, linked, isGone, open, close} = useOpenEvent(events)
  const {office, isOpen: isOfficeOpen, setOpen: setOfficeOpen} = useLinkedOffice()

  const [layers, setLayers] = useState(KIND_ORDER)
  const toggle = (kind: RoadEventKind): void =>
    setLayers((on) => (on.includes(kind) ? on.filter((other) => other !== kind) : [...on, kind]))
  // The chip is marked at once; the markers, which are slower to draw, follow.
  const drawnLayers = useDeferredValue(layers)
  const pins = useMemo(
    () => events?.filter(({kind}) => drawnLayers.includes(kind)) ?? [],
    [events, drawnLayers]
  )

  const [spotIds, setSpotIds] = useState<Set<string>>()
  const atSpot = (spotIds && events?.filter(({id}) => spotIds.has(id))) ?? []
  const pick = useCallback(
    (picked: RoadEvent[]) => {
      if (picked.length === 1 && picked[0]) open(picked[0].id)
      else setSpotIds(new Set(picked.map(({id}) => id)))
    },
    [open]
  )

  const chosen = event
    ? {...event, look: lookOf(event)}
    : office && {
        ...office,
        id: 'office',
        title: office.name,
        look: OFFICE_LOOK,
        onPress: () => setOfficeOpen(true),
      }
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
      {!events && !roads.failure && <Notice icon="refresh" text={t('common.loading')} />}
      {isGone && <GoneNotice onClose={close} />}
      <PinMap pins={pins} lookOf={lookOf} onPick={pick} chosen={chosen} target={linked ?? office} />
      {event && <EventSheet event={event} now={now} onClose={close} />}
      {!event && atSpot.length > 0 && (
        <SpotSheet events={atSpot} now={now} onOpen={open} onClose={() => setSpotIds(undefined)} />
      )}
      {office && isOfficeOpen && (
        <OfficeSheet office={office} onClose={() => setOfficeOpen(false)} />
      )}
    </Screen>
  )
}
