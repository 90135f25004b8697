import Supercluster, {type ClusterFeature, type PointFeature} from 'supercluster'

import {project, TILE_SIZE, ZOOM_RANGE, type Viewport} from './viewport'
import type {Look, Marker, Pin} from './types'

const CLUSTER_RADIUS = 48
/** Clusters that are gathered from smaller ones overlap less. More levels than this add nothing. */
const LEVELS_BELOW = 2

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

type Bounds = [west: number, south: number, east: number, north: number]
export type FindMarkers = (bounds: Bounds, zoom: number) => Marker[]

type Index<Item> = Supercluster<Leaf<Item>, Shared>
const WORLD: Bounds = [-180, -90, 180, 90]

/** For one level, since indexing them all would hold up the first view of thousands of pins. */
function indexAt<Item>(level: number, leaves: PointFeature<Leaf<Item>>[]): Index<Item> {
  return new Supercluster<Leaf<Item>, Shared>({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    minZoom: level,
    maxZoom: Math.min(level + LEVELS_BELOW, ZOOM_RANGE.max),
    map: ({look}) => ({look}),
    reduce(all, {look}) {
      if (all.look !== look) all.look = null
    },
  }).load(leaves)
}

/** The first level closer in at which they part, if there is one. */
function partingLevel<Item>(from: number, leaves: PointFeature<Leaf<Item>>[]): number | undefined {
  for (let level = from + 1; level <= ZOOM_RANGE.max; level++) {
    if (indexAt(level, leaves).getClusters(WORLD, level).length > 1) return level
  }
}

/** Indexes each level once. A marker keeps its identity between calls, so a pan redraws none. */
export function clusterPins<Item extends Pin>(
  pins: Item[],
  {lookOf, nameCluster, onPick, onExpand}: Options<Item>
): FindMarkers {
  const leaves = pins.map((pin): PointFeature<Leaf<Item>> => ({
    type: 'Feature',
    geometry: {type: 'Point', coordinates: [pin.lon, pin.lat]},
    properties: {pin, look: lookOf(pin)},
  }))

  function markerOf(
    {geometry, properties}: ClusterFeature<Shared> | PointFeature<Leaf<Item>>,
    level: number,
    index: Index<Item>
  ): Marker {
    const [lon = 0, lat = 0] = geometry.coordinates
    const face = {lat, lon, look: properties.look, isChosen: false}
    if ('pin' in properties) {
      const {pin} = properties
      return {...face, key: pin.id, label: pin.title, count: 1, onPress: () => onPick([pin])}
    }
    const {cluster_id: id, point_count: count} = properties
    const onPress = (): void => {
      const within = index.getLeaves(id, count)
      const zoom = partingLevel(level, within)
      if (zoom) onExpand({...project(face), zoom})
      else onPick(within.map((leaf) => leaf.properties.pin))
    }
    return {...face, key: `${lat},${lon}`, label: nameCluster(count), count, onPress}
  }

  function markersAt(level: number): (bounds: Bounds) => Marker[] {
    const index = indexAt(level, leaves)
    const made = new Map<Item | number, Marker>()
    return (bounds) =>
      index.getClusters(bounds, level).map((feature) => {
        const id =
          'pin' in feature.properties ? feature.properties.pin : feature.properties.cluster_id
        const marker = made.get(id) ?? markerOf(feature, level, index)
        made.set(id, marker)
        return marker
      })
  }

  const levels: ReturnType<typeof markersAt>[] = []
  return (bounds, zoom) => {
    const level = Math.min(Math.round(zoom), ZOOM_RANGE.max)
    return (levels[level] ??= markersAt(level))(bounds)
  }
}
