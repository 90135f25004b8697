import {OUTLINE} from '@roadside/core/map/outline'
import {memo, type ReactElement} from 'react'
import {StyleSheet, View} from 'react-native'
import Svg, {G, Path} from 'react-native-svg'

import {usePalette} from '@/styles/theme'

import {onScreen, worldWidth, type Viewport, type Size} from './viewport'

/** Closer in, the rivers' few kilometres of error would put a bridge on dry land. */
const LAST_RIVER_ZOOM = 9.5

const scaleAt = (zoom: number): number => worldWidth(zoom) / OUTLINE.worldWidth

const Shapes = memo(function Shapes({zoom}: {zoom: number}): ReactElement {
  const {map, fieldOutline} = usePalette()
  const point = 1 / scaleAt(zoom)
  return (
    <G fill="none" strokeLinejoin="round" strokeWidth={1.25 * point}>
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
  )
})

export function Land({viewport, size}: {viewport: Viewport; size: Size}): ReactElement {
  const {x, y} = onScreen({x: 0, y: 0}, viewport, size)
  const scale = scaleAt(viewport.zoom)
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, {backgroundColor: usePalette().map.water}]}>
      <Svg {...size}>
        <G transform={[scale, 0, 0, scale, x, y]}>
          {/* Line widths follow in quarter steps, so a pinch does not resend the paths each frame. */}
          <Shapes zoom={Math.round(viewport.zoom * 4) / 4} />
        </G>
      </Svg>
    </View>
  )
}
