import {readFileSync} from 'node:fs'
import {Platform} from 'react-native'

// What the installed library's native code does with markers, which has differed between releases.
const source = (path) =>
  readFileSync(
    require.resolve('react-native-maps/package.json').replace(/package\.json$/, path),
    'utf8'
  )
const overwrites =
  Platform.OS === 'android' &&
  source('android/src/main/java/com/rnmaps/maps/MapView.java').includes('features.set(index')
/** Unless Fabric's layout sizes it, a marker's view stays 0 by 0. */
const drawsBlank =
  Platform.OS === 'ios' &&
  !source('ios/AirGoogleMaps/RNMapsGoogleMarkerView.mm').includes('updateLayoutMetrics')

/** The native map's own list of markers, which React changes by index. */
export class NativeMarkers {
  keys = []
  features = []
  onMap = new Set()

  /** As Fabric does: removes from the end what left or moved, then inserts from the start. */
  update(markers) {
    const keys = markers.map(({key}) => key)
    let last = -1
    const stay = this.keys.filter(
      (key) => keys.indexOf(key) > last && (last = keys.indexOf(key)) >= 0
    )
    for (const [index, key] of [...this.keys.entries()].reverse()) {
      if (!stay.includes(key)) this.onMap.delete(this.features.splice(index, 1)[0])
    }
    for (const [index, {key, props}] of markers.entries()) {
      if (stay.includes(key)) continue
      const feature = {label: props.accessibilityLabel}
      this.onMap.add(feature)
      this.features.splice(index, Number(overwrites), feature)
    }
    this.keys = keys
  }

  visible() {
    return drawsBlank ? [] : [...this.onMap].map(({label}) => label)
  }
}
