import {memo, useCallback, useMemo, useRef, type ReactElement} from 'react'
import {StyleSheet, View} from 'react-native'
import {Gesture, GestureDetector, GestureHandlerRootView} from 'react-native-gesture-handler'

import {Afterwards} from '@/components/ui/Afterwards'
import {Touchable} from '@/components/ui/Touchable'
import {useResource} from '@/hooks/useResource'
import {ROADS} from '@/lib/api/resources'
import {TOUCH_TARGET} from '@/styles/metrics'

import {dragged, onScreen, project, zoomed} from './viewport'
import {Land} from './Land'
import {MapLabels} from './MapLabels'
import {FACE_FRAME, MarkerFace} from './MarkerFace'
import {roadShapes} from './roadShapes'
import type {Marker, SurfaceProps, Zoom} from './types'
import {usePatch} from './usePatch'
import {usePointer} from './usePointer'

/** The bundled map. It needs no key and no connection, and calls only our server, for its roads. */
export function OutlineMap({viewport, size, markers, onMove}: SurfaceProps): ReactElement {
  const roads = useResource(ROADS).data
  const patch = usePatch(viewport, size)
  const {paths, signs} = useMemo(
    () => roadShapes(roads ?? [], patch.viewport, patch.size),
    [roads, patch]
  )

  const surface = useRef<View>(null)
  const zoom = useCallback<Zoom>(
    (levels, {x, y}) =>
      onMove((from) => zoomed(from, levels, {x: x - size.width / 2, y: y - size.height / 2})),
    [onMove, size]
  )
  const pinch = usePointer(surface, zoom)
  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pan()
          .runOnJS(true)
          .minDistance(8)
          .averageTouches(true)
          .onChange(({changeX: x, changeY: y}) => onMove((from) => dragged(from, {x, y}))),
        Gesture.Pinch()
          .runOnJS(true)
          .onChange(({scaleChange, focalX: x, focalY: y}) => pinch(Math.log2(scaleChange), {x, y}))
      ),
    [onMove, pinch]
  )

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View ref={surface} collapsable={false} style={styles.surface} testID="outline-map">
          <Land viewport={viewport} size={size} patch={patch} roads={paths} />
          <Afterwards>
            <MapLabels viewport={viewport} size={size} markers={markers} signs={signs} />
          </Afterwards>
          {markers.map((marker) => {
            const {x, y} = onScreen(project(marker), viewport, size)
            return (
              <View
                key={marker.key}
                style={[styles.spot, {transform: [{translateX: x}, {translateY: y}]}]}
              >
                <MarkerButton marker={marker} />
              </View>
            )
          })}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  )
}

const MarkerButton = memo(function MarkerButton({marker}: {marker: Marker}): ReactElement {
  const {label, onPress, look, count, isChosen} = marker
  return (
    <Touchable aria-label={label} onPress={onPress} style={FACE_FRAME} testID="map-marker">
      <MarkerFace look={look} count={count} isChosen={isChosen} />
    </Touchable>
  )
})

const styles = StyleSheet.create({
  surface: {flex: 1, overflow: 'hidden'},
  spot: {position: 'absolute', left: -TOUCH_TARGET / 2, top: -TOUCH_TARGET / 2},
})
