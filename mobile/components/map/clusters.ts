import Supercluster, {type ClusterFeature, type PointFeature} from 'supercluster'

import {project, TILE_SIZE, ZOOM_RANGE, type Viewport} from './viewport'
import type {Look, Marker, Pin} from './types'

const CLUSTER_RADIUS = 48

interface Shared {
  look: Look | null
}
interface Leaf<Item> extends Shared {
  pin: Item
}

interface Options<Item> {
  lookOf: (pin: Item) => Look
  nameCluster: (count: number) => string
  /** Gets the tapped pin, or all the pins that overlap at every zoom. */
  onPick: (pins: Item[]) => void
  onExpand: (viewport: Viewport) => void
}

export type FindMarkers = (bounds: [number, number, number, number], zoom: number) => Marker[]

/** Indexes the pins once. A marker keeps its identity between calls, so a pan redraws none. */
export function clusterPins<Item extends Pin>(
  pins: Item[],
  {lookOf, nameCluster, onPick, onExpand}: Options<Item>
): FindMarkers {
  const index = new Supercluster<Leaf<Item>, Shared>({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    minZoom: Math.round(ZOOM_RANGE.min),
    maxZoom: ZOOM_RANGE.max,
    map: ({look}) => ({look}),
    reduce(all, {look}) {
      if (all.look !== look) all.look = null
    },
  }).load(
    pins.map((pin) => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: [pin.lon, pin.lat]},
      properties: {pin, look: lookOf(pin)},
    }))
  )

  function markerOf({
    geometry,
    properties,
  }: ClusterFeature<Shared> | PointFeature<Leaf<Item>>): Marker {
    const [lon = 0, lat = 0] = geometry.coordinates
    const face = {lat, lon, look: properties.look, isChosen: false}
    if ('pin' in properties) {
      const {pin} = properties
      return {...face, key: pin.id, label: pin.title, count: 1, onPress: () => onPick([pin])}
    }
    const {cluster_id: id, point_count: count} = properties
    const onPress = (): void => {
      const zoom = index.getClusterExpansionZoom(id)
      if (zoom <= ZOOM_RANGE.max) onExpand({...project(face), zoom})
      else onPick(index.getLeaves(id, count).map((leaf) => leaf.properties.pin))
    }
    return {...face, key: `${lat},${lon}`, label: nameCluster(count), count, onPress}
  }

  const made = new Map<Item | number, Marker>()
  return (bounds, zoom) =>
    index.getClusters(bounds, Math.min(Math.round(zoom), ZOOM_RANGE.max)).map((feature) => {
      const id =
        'pin' in feature.properties ? feature.properties.pin : feature.properties.cluster_id
      const marker = made.get(id) ?? markerOf(feature)
      made.set(id, marker)
      return marker
    })
}
