import {act} from '@testing-library/react-native'
import {Children, useEffect, useImperativeHandle, useState} from 'react'
import {Platform, View} from 'react-native'

import {expoConfig} from './build'
import {NativeMarkers} from './googleMarkers'

export const MAP_SIZE = {width: 390, height: 600}

export const google = {
  /** Where the mounted map looks. */
  camera: null,
  /** Moves the map as a finger would. */
  drag: null,
  /** The labels of the markers that the native map shows, whatever React believes. */
  markers: null,
}

function MapView({ref, provider, initialCamera, onMapReady, onRegionChangeComplete, ...props}) {
  if (provider !== 'google') throw new Error('iOS would show Apple’s map.')
  if (!expoConfig.extra.googleMaps?.[Platform.OS]) throw new Error('API key not found')
  const [camera, setCamera] = useState(initialCamera)
  const [isReady, setReady] = useState(false)
  // A move asked for before the map is ready is lost.
  useImperativeHandle(ref, () => ({animateCamera: (next) => isReady && setCamera(next)}))
  useEffect(() => {
    const span = (360 * MAP_SIZE.width) / (256 * 2 ** camera.zoom)
    Object.assign(google, {camera, drag: (next) => act(async () => setCamera(next))})
    if (isReady)
      onRegionChangeComplete({...camera.center, longitudeDelta: span, latitudeDelta: span})
    // eslint-disable-next-line react-hooks/exhaustive-deps -- it reports moves, not renders
  }, [camera, isReady])
  const [markers] = useState(() => new NativeMarkers())
  useEffect(() => {
    markers.update(Children.toArray(props.children))
    Object.assign(google, {markers: () => markers.visible()})
  })
  const onLayout = () => {
    setReady(true)
    onMapReady()
  }
  return <View {...props} onLayout={onLayout} />
}

export const native = {
  __esModule: true,
  default: MapView,
  Marker: (props) => <View accessible {...props} />,
  PROVIDER_GOOGLE: 'google',
}
