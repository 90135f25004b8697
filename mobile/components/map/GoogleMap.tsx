import {useEffect, useRef, useState, type ReactElement} from 'react'
import {StyleSheet} from 'react-native'
import MapView, {
  Marker,
  PROVIDER_GOOGLE,
  type Camera as GoogleCamera,
  type Region,
} from 'react-native-maps'

import {project, TILE_SIZE, unproject, ZOOM_RANGE, type Camera} from './camera'
import {MarkerFace} from './MarkerFace'
import type {SurfaceProps} from './types'

const MIDDLE = {x: 0.5, y: 0.5}
const GLIDE = {duration: 250}

function forGoogle(camera: Camera): GoogleCamera {
  const {lat, lon} = unproject(camera)
  return {center: {latitude: lat, longitude: lon}, zoom: camera.zoom, heading: 0, pitch: 0}
}

export function GoogleMap({camera, size, markers, onMove}: SurfaceProps): ReactElement {
  const map = useRef<MapView>(null)
  const [isReady, setReady] = useState(false)
  const [firstCamera] = useState(camera)
  // Google moves itself under the finger, so it is told only of moves that it did not report.
  const [itsOwn] = useState(() => new WeakSet<Camera>())
  useEffect(() => {
    if (isReady && !itsOwn.has(camera)) map.current?.animateCamera(forGoogle(camera), GLIDE)
  }, [camera, isReady, itsOwn])

  const report = ({latitude, longitude, longitudeDelta}: Region): void => {
    const zoom = Math.log2((360 / longitudeDelta) * (size.width / TILE_SIZE))
    if (!isReady || !Number.isFinite(zoom)) return
    const reported = {...project({lat: latitude, lon: longitude}), zoom}
    itsOwn.add(reported)
    onMove(() => reported)
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={forGoogle(firstCamera)}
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
          key={[key, count, look?.icon, isChosen].join()}
          coordinate={{latitude: lat, longitude: lon}}
          anchor={MIDDLE}
          zIndex={Number(isChosen)}
          tracksViewChanges={false}
          accessibilityRole="button"
          accessibilityLabel={label}
          onPress={onPress}
          testID="map-marker"
        >
          <MarkerFace look={look} count={count} isChosen={isChosen} />
        </Marker>
      ))}
    </MapView>
  )
}
