import type {Position} from '@roadside/core/position'
import {startTransition, useCallback, useMemo, useState} from 'react'

import {dragged, project, wholeCountry, type Camera, type Size} from './camera'
import type {SurfaceProps} from './types'

interface CameraState {
  camera: Camera
  move: SurfaceProps['onMove']
  /** A jump replaces most markers, so it is drawn without blocking. Null is the whole country. */
  show: (camera: Camera | null) => void
}

/** Starts on the whole country, and goes to each new `target`, at `targetZoom`. */
export function useCamera(
  size: Size,
  target: Position | undefined,
  targetZoom: number
): CameraState {
  // Null until the map is moved, so that the country is fitted again when a banner takes room.
  const [moved, setMoved] = useState<Camera | null>(null)
  const country = useMemo(() => wholeCountry(size), [size])

  const [visited, setVisited] = useState<Position>()
  if (target?.lat !== visited?.lat || target?.lon !== visited?.lon) {
    setVisited(target)
    // High in the view, because its sheet covers the lower half.
    if (target)
      setMoved(dragged({...project(target), zoom: targetZoom}, {x: 0, y: -size.height / 3}))
  }

  return {
    camera: moved ?? country,
    move: useCallback((change) => setMoved((from) => change(from ?? country)), [country]),
    show: useCallback((next) => startTransition(() => setMoved(next)), []),
  }
}
