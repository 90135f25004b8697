import {useMemo} from 'react'

import {worldWidth, type Size, type Viewport} from './viewport'

/** How far the view may move before the drawing is made again. */
const SLACK = 96
const ZOOM_STEP = 0.25

export interface Patch {
  viewport: Viewport
  size: Size
}

/**
 * A piece of the world a little larger than the view. It keeps its identity through a short pan or
 * pinch, in which the finished drawing is only moved.
 */
export function usePatch(viewport: Viewport, {width, height}: Size): Patch {
  // Rounded up, since a drawing that is shrunk stays sharp.
  const zoom = Math.ceil(viewport.zoom / ZOOM_STEP) * ZOOM_STEP
  const grid = (2 * SLACK) / worldWidth(zoom)
  const x = Math.round(viewport.x / grid) * grid
  const y = Math.round(viewport.y / grid) * grid
  return useMemo(() => {
    const cover = (length: number): number => Math.ceil(length * 2 ** ZOOM_STEP) + 2 * SLACK
    return {viewport: {x, y, zoom}, size: {width: cover(width), height: cover(height)}}
  }, [x, y, zoom, width, height])
}
