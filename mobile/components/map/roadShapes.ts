import {ROAD_CLASSES, type Road, type RoadClass} from '@roadside/core/contract/roads'
import {decodeLines} from '@roadside/core/roads/lines'

import {onScreen, project, worldWidth, type Point, type Size, type Viewport} from './viewport'

const FROM_ZOOM: Record<RoadClass, {line: number; number: number}> = {
  motorway: {line: 0, number: 0},
  main: {line: 0, number: 7.25},
  regional: {line: 8, number: 9},
}
const E_ROAD_FROM_ZOOM = 8
/** Points closer together than this on screen are not told apart. */
const SMALLEST_STEP = 2.5
/** Each road offers one place for its number in each square of this many points. */
const SIGN_GRID = 40

/** A place, in the world, where a road's number could stand. */
export interface Sign extends Point {
  text: string
  class: RoadClass
}

export interface RoadShapes {
  /** An SVG path for each class, in points from the view's corner. */
  paths: Record<RoadClass, string>
  /** The most important first. */
  signs: Sign[]
}

// A class is decoded only once the zoom reaches it, which keeps the first view quick.
const projected = new WeakMap<Road, Point[][]>()

function linesOf(road: Road): Point[][] {
  const lines = projected.get(road) ?? decodeLines(road.lines).map((line) => line.map(project))
  projected.set(road, lines)
  return lines
}

function signText({ref, eRoad, class: roadClass}: Road, zoom: number): string {
  if (zoom < FROM_ZOOM[roadClass].number) return ''
  return ref && eRoad && zoom >= E_ROAD_FROM_ZOOM ? `${ref} · ${eRoad}` : (ref ?? eRoad ?? '')
}

/** The stretches of the roads that cross the view, with no more points than it can show. */
export function roadShapes(roads: Road[], viewport: Viewport, size: Size): RoadShapes {
  const scale = worldWidth(viewport.zoom)
  const origin = onScreen({x: 0, y: 0}, viewport, size)
  const shapes: RoadShapes = {paths: {motorway: '', main: '', regional: ''}, signs: []}
  const at = (x: number, y: number): string => `${Math.round(x * 4) / 4} ${Math.round(y * 4) / 4}`

  function trace(road: Road): void {
    const text = signText(road, viewport.zoom)
    const squares = new Set<number>()
    for (const line of linesOf(road)) {
      let [fromX, fromY, isDrawing] = [NaN, NaN, false]
      line.forEach((point, index) => {
        const x = point.x * scale + origin.x
        const y = point.y * scale + origin.y
        const isLast = index === line.length - 1
        if (Math.abs(x - fromX) + Math.abs(y - fromY) < SMALLEST_STEP && !isLast) return
        const isInView =
          Math.max(x, fromX) > 0 &&
          Math.min(x, fromX) < size.width &&
          Math.max(y, fromY) > 0 &&
          Math.min(y, fromY) < size.height
        if (isInView) {
          shapes.paths[road.class] += `${isDrawing ? '' : `M${at(fromX, fromY)}`}L${at(x, y)}`
          if (text) offerSigns(fromX - origin.x, fromY - origin.y, x - origin.x, y - origin.y)
        }
        isDrawing = isInView
        fromX = x
        fromY = y
      })
    }

    // The grid is the world's, so that a pan leaves the signs where they were.
    function offerSigns(fromX: number, fromY: number, toX: number, toY: number): void {
      const steps = Math.ceil(Math.hypot(toX - fromX, toY - fromY) / SIGN_GRID)
      for (let step = 0.5; step < steps; step++) {
        const x = fromX + ((toX - fromX) * step) / steps
        const y = fromY + ((toY - fromY) * step) / steps
        const square = Math.floor(x / SIGN_GRID) * 1e6 + Math.floor(y / SIGN_GRID)
        if (squares.has(square)) continue
        squares.add(square)
        shapes.signs.push({text, class: road.class, x: x / scale, y: y / scale})
      }
    }
  }

  for (const roadClass of ROAD_CLASSES) {
    if (viewport.zoom < FROM_ZOOM[roadClass].line) break
    roads.filter((road) => road.class === roadClass).forEach(trace)
  }
  return shapes
}
