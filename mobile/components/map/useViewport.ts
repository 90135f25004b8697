import type {Position} from '@roadside/core/position'
import {startTransition, useCallback, useMemo, useState} from 'react'

import {dragged, project, wholeCountry, type Viewport, type Size} from './viewport'
import type {SurfaceProps} from './types'

interface ViewportState {
  viewport: Viewport
  move: SurfaceProps['onMove']
  /** A jump replaces most markers, so it is drawn without blocking. Null is the whole country. */
  show: (viewport: Viewport | null) => void
}

interface Visit {
  target?: Position
  request?: object
}

/** Starts on the whole country, and goes to the target, at `targetZoom`, at each new request. */
export function useViewport(
  size: Size,
  {target, request}: Visit,
  targetZoom: number
): ViewportState {
  // Null until the map is moved, so that the country is fitted again when a banner takes room.
  const [moved, setMoved] = useState<Viewport | null>(null)
  const country = useMemo(() => wholeCountry(size), [size])

  const [visited, setVisited] = useState<Visit>({})
  const isSamePlace = target?.lat === visited.target?.lat && target?.lon === visited.target?.lon
  if (!isSamePlace || request !== visited.request) {
    setVisited({target, request})
    // High in the view, because its sheet covers the lower half.
    if (target)
      setMoved(dragged({...project(target), zoom: targetZoom}, {x: 0, y: -size.height / 3}))
  }

  return {
    viewport: moved ?? country,
    move: useCallback((change) => setMoved((from) => change(from ?? country)), [country]),
    show: useCallback((next) => startTransition(() => setMoved(next)), []),
  }
}
