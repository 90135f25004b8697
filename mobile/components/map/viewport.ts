import type {Position} from '@roadside/core/position'

export interface Point {
  x: number
  y: number
}

export interface Size {
  width: number
  height: number
}

/** The middle of the view on a Mercator world one unit wide, at Google's zoom levels. */
export interface Viewport extends Point {
  zoom: number
}

export const ZOOM_RANGE = {min: 5.5, max: 14}
export const TILE_SIZE = 256
/** How many points wide the world is. */
export const worldWidth = (zoom: number): number => TILE_SIZE * 2 ** zoom

export function project({lat, lon}: Position): Point {
  return {x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)}
}

export function unproject({x, y}: Point): Position {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lon: (x - 0.5) * 360,
  }
}

const NORTH_WEST = project({lat: 46.45, lon: 18.55})
const SOUTH_EAST = project({lat: 41.65, lon: 23.25})
const REACH = {from: project({lat: 48.5, lon: 15.5}), to: project({lat: 40, lon: 26})}

const clamp = (value: number, min: number, max: number): number =>
  Math.min(Math.max(value, min), max)

export function wholeCountry({width, height}: Size): Viewport {
  const fitting = Math.min(
    width / (SOUTH_EAST.x - NORTH_WEST.x),
    height / (SOUTH_EAST.y - NORTH_WEST.y)
  )
  return {
    x: (NORTH_WEST.x + SOUTH_EAST.x) / 2,
    y: (NORTH_WEST.y + SOUTH_EAST.y) / 2,
    zoom: Math.max(Math.log2(fitting / TILE_SIZE), ZOOM_RANGE.min),
  }
}

export function onScreen(point: Point, viewport: Viewport, {width, height}: Size): Point {
  const scale = worldWidth(viewport.zoom)
  return {
    x: (point.x - viewport.x) * scale + width / 2,
    y: (point.y - viewport.y) * scale + height / 2,
  }
}

/** West, south, east and north of the view and of `margin` points around it. */
export function boundsOf(
  viewport: Viewport,
  size: Size,
  margin: number
): [number, number, number, number] {
  const x = (size.width / 2 + margin) / worldWidth(viewport.zoom)
  const y = (size.height / 2 + margin) / worldWidth(viewport.zoom)
  const southWest = unproject({x: viewport.x - x, y: viewport.y + y})
  const northEast = unproject({x: viewport.x + x, y: viewport.y - y})
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat]
}

/** Moves the land by that many points, no further than the neighbouring countries. */
export function dragged({x, y, zoom}: Viewport, by: Point): Viewport {
  return {
    x: clamp(x - by.x / worldWidth(zoom), REACH.from.x, REACH.to.x),
    y: clamp(y - by.y / worldWidth(zoom), REACH.from.y, REACH.to.y),
    zoom,
  }
}

/** Zooms by `levels`, keeping still the land that lies `around` points from the middle. */
export function zoomed(viewport: Viewport, levels: number, around: Point): Viewport {
  // Google's own pinch goes closer than the range, and a step in must not lead back out.
  const zoom = clamp(
    viewport.zoom + levels,
    ZOOM_RANGE.min,
    Math.max(ZOOM_RANGE.max, viewport.zoom)
  )
  const drift = 1 - 2 ** (zoom - viewport.zoom)
  return dragged({...viewport, zoom}, {x: around.x * drift, y: around.y * drift})
}
