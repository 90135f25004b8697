import type {Position} from '@roadside/core/position'
import {createElement, memo, startTransition, useMemo, type ReactElement} from 'react'
import {View} from 'react-native'

import {Afterwards} from '@/components/ui/Afterwards'
import {useTranslate} from '@/hooks/useTranslate'

import {boundsOf, zoomed, type Size} from './viewport'
import {clusterPins} from './clusters'
import {MapControls} from './MapControls'
import {MapCredit} from './MapCredit'
import {OutlineMap} from './OutlineMap'
import type {Look, Marker, Pin} from './types'
import {useSize} from './useSize'
import {useViewport} from './useViewport'
import {useGoogleMap} from './useGoogleMap'

interface Props<Item> {
  /** These three must keep their identity between renders, or every pin is indexed again. */
  pins: Item[]
  lookOf: (pin: Item) => Look
  /** Takes the tapped pin, or all of those that share its spot. */
  onPick: (pins: Item[]) => void
  /** Drawn larger, over the rest, and never clustered. */
  chosen?: Pin & {look: Look; onPress?: () => void}
  /** The view goes there whenever it changes. */
  target?: Position
  /** Pass a new object to send the view to an unchanged target again. */
  request?: object
}

const MIDDLE = {x: 0, y: 0}
// Google has streets to show and reports a move only when it ends; the outline has only towns.
const GOOGLE = {targetZoom: 14, margin: 160}
const OUTLINE = {targetZoom: 9, margin: 16}

/** Clustered markers on Google's map where it can be shown, and on the bundled outline elsewhere. */
export const PinMap = memo(MapFrame) as typeof MapFrame

function MapFrame<Item extends Pin>(props: Props<Item>): ReactElement {
  const {size, ...measuring} = useSize()
  return (
    <View {...measuring} style={{flex: 1}} testID="map">
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  )
}

function MeasuredMap<Item extends Pin>({
  pins,
  lookOf,
  onPick,
  chosen,
  target,
  request,
  size,
}: Props<Item> & {size: Size}): ReactElement {
  const t = useTranslate()
  const googleMap = useGoogleMap()
  const {targetZoom, margin} = googleMap ? GOOGLE : OUTLINE
  const {viewport, move, show} = useViewport(size, {target, request}, targetZoom)
  const findMarkers = useMemo(
    () =>
      clusterPins(pins, {
        lookOf,
        onPick,
        nameCluster: (count) => t('roads.cluster', {count}),
        onExpand: show,
      }),
    [pins, lookOf, onPick, t, show]
  )
  const markers: Marker[] = findMarkers(boundsOf(viewport, size, margin), viewport.zoom).filter(
    ({key}) => key !== chosen?.id
  )
  if (chosen) {
    const {id: key, title: label, lat, lon, look, onPress = () => {}} = chosen
    markers.push({key, label, lat, lon, look, onPress, count: 1, isChosen: true})
  }
  return (
    <>
      {createElement(googleMap ?? OutlineMap, {viewport, size, markers, onMove: move})}
      <Afterwards>
        <MapControls
          onZoom={(levels) => startTransition(() => move((from) => zoomed(from, levels, MIDDLE)))}
          onReset={() => show(null)}
        />
        <MapCredit isOutline={!googleMap} />
      </Afterwards>
    </>
  )
}
