import type {Position} from '@roadside/core/position'
import type {ComponentType, RefObject} from 'react'
import type {View} from 'react-native'

import type {IconName} from '@/components/ui/Icon'
import type {Tone} from '@/styles/palette'

import type {Viewport, Point, Size} from './viewport'

/** A place to mark. The map draws it and hands it back when it is tapped. */
export interface Pin extends Position {
  id: string
  title: string
}

export interface Look {
  icon: IconName
  tone: Tone
}

/** What is drawn: one pin, or a cluster of them. */
export interface Marker extends Position {
  key: string
  label: string
  count: number
  /** Null for a cluster of pins that look different. */
  look: Look | null
  isChosen: boolean
  onPress: () => void
}

/** What the Google map and the outline both take. */
export interface SurfaceProps {
  viewport: Viewport
  size: Size
  markers: Marker[]
  onMove: (change: (viewport: Viewport) => Viewport) => void
}

/** Google's map, or null while it cannot be shown. */
export type UseGoogleMap = () => ComponentType<SurfaceProps> | null

/** Zooms by `levels` around a point in the view. */
export type Zoom = (levels: number, at: Point) => void
/** Adds what the platform's pointer needs, and returns the zoom for a pinch's focal point. */
export type UsePointer = (surface: RefObject<View | null>, zoom: Zoom) => Zoom
