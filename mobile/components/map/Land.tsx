import {OUTLINE} from '@roadside/core/map/outline'
import {memo, type ReactElement} from 'react'
import {Platform, StyleSheet, View, type ViewStyle} from 'react-native'
import Svg, {G, Path} from 'react-native-svg'

import {usePalette} from '@/styles/theme'

import type {RoadShapes} from './roadShapes'
import type {Patch} from './usePatch'
import {onScreen, worldWidth, type Viewport, type Size} from './viewport'

/** Closer in, the rivers' few kilometres of error would put a bridge on dry land. */
const LAST_RIVER_ZOOM = 9.5
const WIDE_ROADS_ZOOM = 8

/** Has a browser keep the drawing as a picture while it moves, as phones do by themselves. */
const KEPT_AS_PICTURE = Platform.select({web: {willChange: 'transform'} as ViewStyle})

interface DrawingProps {
  patch: Patch
  roads: RoadShapes['paths']
}

const Drawing = memo(function Drawing({patch, roads}: DrawingProps): ReactElement {
  const {map, fieldOutline} = usePalette()
  const {zoom} = patch.viewport
  const {x, y} = onScreen({x: 0, y: 0}, patch.viewport, patch.size)
  const scale = worldWidth(zoom) / OUTLINE.worldWidth
  const point = 1 / scale
  const lane = zoom < WIDE_ROADS_ZOOM ? 1 : 1.75
  return (
    <Svg {...patch.size}>
      <G
        transform={[scale, 0, 0, scale, x, y]}
        fill="none"
        strokeLinejoin="round"
        strokeWidth={1.25 * point}
      >
        <Path d={OUTLINE.land} fill={map.abroad} />
        <Path d={OUTLINE.home} fill={map.home} />
        <Path d={OUTLINE.lakes} fill={map.water} />
        {zoom <= LAST_RIVER_ZOOM && (
          <Path d={OUTLINE.rivers} stroke={map.water} strokeWidth={2 * point} />
        )}
        <Path d={OUTLINE.borders} stroke={map.border} />
        <Path d={OUTLINE.dashed} stroke={fieldOutline} strokeDasharray={[3 * point, 4 * point]} />
        <Path d={OUTLINE.home} stroke={fieldOutline} />
      </G>
      <G fill="none" strokeLinejoin="bevel">
        <Path d={roads.regional} stroke={map.border} testID="roads-regional" />
        <Path d={roads.main} stroke={map.road} strokeWidth={lane} testID="roads-main" />
        <Path
          d={roads.motorway}
          stroke={map.majorRoad}
          strokeWidth={2 * lane}
          testID="roads-motorway"
        />
      </G>
    </Svg>
  )
})

/** Land, water and roads. A pan only moves them, until it leaves their patch. */
export function Land({
  viewport,
  size,
  ...drawing
}: DrawingProps & {viewport: Viewport; size: Size}): ReactElement {
  const {patch} = drawing
  const middle = onScreen(patch.viewport, viewport, size)
  const transform = [
    {translateX: middle.x - patch.size.width / 2},
    {translateY: middle.y - patch.size.height / 2},
    {scale: 2 ** (viewport.zoom - patch.viewport.zoom)},
  ]
  return (
    <View aria-hidden style={[styles.frame, {backgroundColor: usePalette().map.water}]}>
      <View style={[styles.patch, KEPT_AS_PICTURE, patch.size, {transform}]}>
        <Drawing {...drawing} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none'},
  patch: {position: 'absolute', left: 0, top: 0},
})
