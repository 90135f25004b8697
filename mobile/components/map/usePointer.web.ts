import {useCallback, useEffect} from 'react'

import type {UsePointer, Zoom} from './types'

const WHEEL_PER_LEVEL = 240
/** A touchpad's pinch arrives as a wheel with Control held, in far smaller steps. */
const PINCH_PER_LEVEL = 60
const CLICK_SLOP = 8

/** Zooms by the wheel, and keeps a drag that began on a marker from ending as a click on it. */
export const usePointer: UsePointer = (surfaceRef, zoom) => {
  // A browser gives a pinch's and a wheel's position in the window, not in the map.
  const zoomInWindow = useCallback<Zoom>(
    (levels, {x, y}) => {
      const {left, top} = (surfaceRef.current as unknown as HTMLElement).getBoundingClientRect()
      zoom(levels, {x: x - left, y: y - top})
    },
    [surfaceRef, zoom]
  )
  useEffect(() => {
    const element = surfaceRef.current as unknown as HTMLElement
    const listening = new AbortController()
    const options = {capture: true, passive: false, signal: listening.signal}
    let pressedAt = {x: 0, y: 0}

    const onWheel = (event: WheelEvent): void => {
      event.preventDefault()
      const levels = -event.deltaY / (event.ctrlKey ? PINCH_PER_LEVEL : WHEEL_PER_LEVEL)
      zoomInWindow(levels, event)
    }
    const onClick = (event: MouseEvent): void => {
      const isByPointer = event.detail > 0
      const travel = Math.hypot(event.x - pressedAt.x, event.y - pressedAt.y)
      if (isByPointer && travel > CLICK_SLOP) event.stopPropagation()
    }
    element.addEventListener('wheel', onWheel, options)
    element.addEventListener('pointerdown', ({x, y}) => (pressedAt = {x, y}), options)
    element.addEventListener('click', onClick, options)
    return () => listening.abort()
  }, [surfaceRef, zoomInWindow])
  return zoomInWindow
}
