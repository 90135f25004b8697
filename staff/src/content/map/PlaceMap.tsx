import {Box} from '@mui/material'
import type {RoadEvent} from '@roadside/core/contract/roadEvents'
import type {Road} from '@roadside/core/contract/roads'
import type {Position} from '@roadside/core/position'
import {useQuery} from '@tanstack/react-query'
import L from 'leaflet'
import {useCallback, useEffect, useEffectEvent, useMemo, useState, type ReactElement} from 'react'

import {language, say} from '../../lib/language'
import {usePalette} from '../../lib/theme'
import {eventsLayer, landLayer, pinLayer, roadsLayer, townsLayer} from './layers'

const TEXT = {
  map: {sr: 'Мапа. Додирните место.', en: 'Map. Tap the place.'},
  credit: {
    sr: 'Natural Earth · GeoNames (CC BY 4.0) · © OpenStreetMap сарадници',
    en: 'Natural Earth · GeoNames (CC BY 4.0) · © OpenStreetMap contributors',
  },
  zoomIn: {sr: 'Увећај', en: 'Zoom in'},
  zoomOut: {sr: 'Умањи', en: 'Zoom out'},
}
const SERBIA = L.latLngBounds([42.2, 18.8], [46.2, 23])
const CLOSE_UP_ZOOM = 10

/** What drivers are served. The map works without it. */
function useServed<Item>(name: string): Item[] | undefined {
  const headers = {'accept-language': language()}
  return useQuery({
    queryKey: ['served', name],
    queryFn: async (): Promise<Item[]> => {
      const response = await fetch(`/api/${name}`, {headers})
      return response.ok ? response.json() : []
    },
  }).data
}

function useLayer(map: L.Map | undefined, layer: L.Layer | undefined): void {
  useEffect(() => {
    if (!map || !layer) return
    layer.addTo(map)
    return () => void layer.remove()
  }, [map, layer])
}

function openMap(element: HTMLElement): L.Map {
  const map = L.map(element, {
    zoomControl: false,
    zoomSnap: 0.25,
    minZoom: 5,
    maxZoom: 14,
    maxBounds: SERBIA.pad(1),
    zoomAnimation: false,
  })
  L.control.zoom({zoomInTitle: say(TEXT.zoomIn), zoomOutTitle: say(TEXT.zoomOut)}).addTo(map)
  map.attributionControl.setPrefix(say(TEXT.credit))
  // Above the land and in this order, whichever arrives first.
  for (const pane of ['roads', 'events']) map.createPane(pane)
  return map.fitBounds(SERBIA)
}

interface Props {
  position?: Position
  closeUpOf: Position | null
  onTap(position: Position): void
}

/** Drawn from the outline and the towns that the app bundles. It asks no other host for anything. */
export function PlaceMap({position, closeUpOf, onTap}: Props): ReactElement {
  const palette = usePalette()
  const [map, setMap] = useState<L.Map>()
  const [towns, setTowns] = useState<L.Layer>()
  const events = useServed<RoadEvent>('road-events')
  const roads = useServed<Road>('roads')
  const {lat, lon} = position ?? {}

  const mount = useCallback((element: HTMLDivElement | null) => {
    if (!element) return
    const opened = openMap(element)
    opened.on('moveend', () => setTowns(townsLayer(opened))).fire('moveend')
    setMap(opened)
    return () => void opened.remove()
  }, [])

  useLayer(
    map,
    useMemo(() => landLayer(palette), [palette])
  )
  useLayer(
    map,
    useMemo(() => events && eventsLayer(events.slice(0, 1000), palette), [events, palette])
  )
  useLayer(
    map,
    useMemo(() => roads && roadsLayer(roads, palette), [roads, palette])
  )
  useLayer(map, towns)
  useLayer(
    map,
    useMemo(() => (lat && lon ? pinLayer(lat, lon) : undefined), [lat, lon])
  )

  const tap = useEffectEvent(({latlng}: L.LeafletMouseEvent) =>
    onTap({lat: latlng.lat, lon: latlng.lng})
  )
  useEffect(() => void map?.on('click', (click) => tap(click)), [map])
  useEffect(() => {
    if (lat && lon) map?.panInside([lat, lon], {animate: false})
  }, [map, lat, lon])
  useEffect(() => {
    if (closeUpOf) map?.setView([closeUpOf.lat, closeUpOf.lon], CLOSE_UP_ZOOM, {animate: false})
  }, [map, closeUpOf])

  const {ink, card, brand, line} = palette
  const styles = {
    height: '100%',
    isolation: 'isolate',
    '& .leaflet-container': {
      height: '100%',
      border: `1px solid ${line}`,
      borderRadius: 1,
      bgcolor: palette.map.water,
      font: 'inherit',
      cursor: 'crosshair',
    },
    '& .town': {bgcolor: ink.faint, borderRadius: '50%'},
    '& .town span': {
      position: 'absolute',
      left: 8,
      top: -6,
      whiteSpace: 'nowrap',
      color: ink.soft,
      fontSize: '0.6875rem',
      textShadow: `0 0 3px ${card}, 0 0 3px ${card}`,
    },
    '& .pin': {
      bgcolor: brand.fill,
      border: `4px solid ${brand.onFill}`,
      borderRadius: '50%',
      boxShadow: `0 0 0 2px ${brand.fill}`,
    },
    '& .leaflet-container .leaflet-control-attribution': {
      bgcolor: card,
      color: ink.soft,
      fontSize: '0.6875rem',
    },
    '& .leaflet-container .leaflet-bar a': {
      bgcolor: card,
      color: ink.strong,
      width: 40,
      height: 40,
      lineHeight: '40px',
    },
  }
  return (
    <Box sx={styles}>
      <div ref={mount} role="application" aria-label={say(TEXT.map)} data-testid="place-map" />
    </Box>
  )
}
