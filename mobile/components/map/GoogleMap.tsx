import {useEffect, useRef, useState, type ReactElement} from 'react'
import {StyleSheet, View} from 'react-native'

import {
  MapView,
  Marker,
  PROVIDER_GOOGLE,
  type GoogleViewport,
  type Region,
} from '@/lib/device/googleMaps'
import {usePalette} from '@/styles/theme'

import {project, TILE_SIZE, unproject, ZOOM_RANGE, type Viewport} from './viewport'
import {FACE_FRAME, MarkerFace} from './MarkerFace'
import type {SurfaceProps} from './types'

const MIDDLE = {x: 0.5, y: 0.5}
const GLIDE = {duration: 250}

function forGoogle(viewport: Viewport): GoogleViewport {
  const {lat, lon} = unproject(viewport)
  return {center: {latitude: lat, longitude: lon}, zoom: viewport.zoom, heading: 0, pitch: 0}
}

export function GoogleMap({viewport, size, markers, onMove}: SurfaceProps): ReactElement {
  const palette = usePalette()
  const map = useRef<MapView>(null)
  const [isReady, setReady] = useState(false)
  const [firstViewport] = useState(viewport)
  // Google moves itself under the finger, so it is told only of moves that it did not report.
  const [reportedByGoogle] = useState(() => new WeakSet<Viewport>())
  useEffect(() => {
    if (isReady && !reportedByGoogle.has(viewport))
      map.current?.animateCamera(forGoogle(viewport), GLIDE)
  }, [viewport, isReady, reportedByGoogle])

  const report = ({latitude, longitude, longitudeDelta}: Region): void => {
    const zoom = Math.log2((360 / longitudeDelta) * (size.width / TILE_SIZE))
    if (!isReady || !Number.isFinite(zoom)) return
    const reported = {...project({lat: latitude, lon: longitude}), zoom}
    reportedByGoogle.add(reported)
    onMove(() => reported)
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={forGoogle(firstViewport)}
      minZoomLevel={ZOOM_RANGE.min}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsMyLocationButton={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={report}
      testID="google-map"
    >
      {markers.map(({key, lat, lon, label, look, count, isChosen, onPress}) => (
        // Each is drawn once into a picture, so a new face needs a new key.
        <Marker
          key={[key, count, look?.icon, look?.tone, isChosen, palette.card].join()}
          coordinate={{latitude: lat, longitude: lon}}
          anchor={MIDDLE}
          zIndex={Number(isChosen)}
          tracksViewChanges={false}
          accessibilityRole="button"
          accessibilityLabel={label}
          onPress={onPress}
          testID="map-marker"
        >
          {/* Android crops a marker to its first native view, which must not be optimised away. */}
          <View collapsable={false} style={FACE_FRAME}>
            <MarkerFace look={look} count={count} isChosen={isChosen} />
          </View>
        </Marker>
      ))}
    </MapView>
  )
}
