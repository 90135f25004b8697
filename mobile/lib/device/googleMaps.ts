// Phones only: the web draws the bundled outline, and never imports this.
export {
  default as MapView,
  Marker,
  PROVIDER_GOOGLE,
  type Camera as GoogleViewport,
  type Region,
} from 'react-native-maps'
