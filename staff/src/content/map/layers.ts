import type {RoadEvent} from '@roadside/core/contract/roadEvents'
import type {Road} from '@roadside/core/contract/roads'
import {OUTLINE} from '@roadside/core/map/outline'
import type {Palette} from '@roadside/core/palette'
import {allPlaces} from '@roadside/core/places/places'
import {decodeLines} from '@roadside/core/roads/lines'
import L from 'leaflet'

import {say} from '../../lib/language'

const OUTLINE_ZOOM = Math.log2(OUTLINE.worldWidth / 256)

/** The outline's paths are one absolute point and then steps, in pixels of a Mercator world. */
function linesOf(path: string): L.LatLng[][] {
  return path
    .split('M')
    .slice(1)
    .map((line) => {
      let point = L.point(0, 0)
      return [...line.matchAll(/(-?\d+) ?(-?\d+)/g)].map(([, x, y]) => {
        point = point.add([Number(x), Number(y)])
        return L.CRS.EPSG3857.pointToLatLng(point, OUTLINE_ZOOM)
      })
    })
}

export function landLayer({map, fieldOutline}: Palette): L.Layer {
  const area = (path: string, fillColor: string): L.Layer =>
    L.polygon(linesOf(path), {stroke: false, fillColor, fillOpacity: 1, interactive: false})
  const line = (path: string, color: string, dashArray?: string): L.Layer =>
    L.polyline(linesOf(path), {color, dashArray, weight: 1.25, interactive: false})
  return L.layerGroup([
    area(OUTLINE.land, map.abroad),
    area(OUTLINE.home, map.home),
    area(OUTLINE.lakes, map.water),
    line(OUTLINE.borders, map.border),
    line(OUTLINE.dashed, fieldOutline, '3 4'),
    line(OUTLINE.home, fieldOutline),
  ])
}

const ROAD_WIDTHS = {motorway: 3, main: 2, regional: 1}

export function roadsLayer(roads: Road[], {map}: Palette): L.Layer {
  return L.layerGroup(
    roads.map((road) => {
      const lines = decodeLines(road.lines).map((line) =>
        line.map(({lat, lon}) => L.latLng(lat, lon))
      )
      const color = road.class === 'motorway' ? map.majorRoad : map.road
      const drawn = L.polyline(lines, {color, weight: ROAD_WIDTHS[road.class], pane: 'roads'})
      const number = [road.ref, road.eRoad].filter(Boolean).join(' · ')
      return number ? drawn.bindTooltip(asText(number), {sticky: true}) : drawn
    })
  )
}

/** Leaflet reads a string as HTML, and an element as it is. */
const asText = (textContent: string): HTMLElement =>
  Object.assign(document.createElement('span'), {textContent})

/** What drivers already see, so that nothing is reported twice. */
export function eventsLayer(events: RoadEvent[], {card, note}: Palette): L.Layer {
  const look = {
    radius: 4,
    weight: 1,
    color: card,
    fillColor: note.text,
    fillOpacity: 1,
    pane: 'events',
  }
  return L.layerGroup(
    events.map(({lat, lon, title}) =>
      L.circleMarker([lat, lon], look).bindTooltip(() => asText(title))
    )
  )
}

/** The largest towns in view whose names do not overlap. */
export function townsLayer(map: L.Map): L.Layer {
  const view = map.getBounds()
  const taken: L.Bounds[] = []
  const markers: L.Layer[] = []
  for (const {name, lat, lon} of allPlaces()) {
    if (!view.contains([lat, lon])) continue
    const text = say(name)
    const point = map.latLngToContainerPoint([lat, lon])
    const room = L.bounds(point.subtract([14, 16]), point.add([text.length * 7 + 18, 16]))
    if (taken.some((other) => other.intersects(room))) continue
    taken.push(room)
    const icon = L.divIcon({className: 'town', html: asText(text), iconSize: [5, 5]})
    markers.push(L.marker([lat, lon], {icon, interactive: false, keyboard: false}))
  }
  return L.layerGroup(markers)
}

export function pinLayer(lat: number, lon: number): L.Layer {
  const icon = L.divIcon({className: 'pin', iconSize: [22, 22]})
  return L.marker([lat, lon], {icon, interactive: false, keyboard: false, zIndexOffset: 1000})
}
