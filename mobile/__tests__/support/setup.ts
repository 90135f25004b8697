import {configure} from '@testing-library/react-native'

import {resetPhone} from './launch'

// Only what is native is replaced, each as its platform behaves.
jest.mock('@react-native-async-storage/async-storage', () => require('./phone/storage').native)
jest.mock('@react-native-community/netinfo', () => require('./phone/network').netInfo)
jest.mock('expo-location/build/ExpoLocation', () => require('./phone/gps').native)
jest.mock('expo-sms/build/ExpoSMS', () => require('./phone/composer').native)
jest.mock('expo-video/build/NativeVideoModule', () => require('./phone/video').native)
jest.mock(
  'expo-notifications/build/NotificationScheduler',
  () => require('./phone/notifications').scheduler
)
jest.mock(
  'expo-notifications/build/NotificationPermissionsModule',
  () => require('./phone/notifications').permissions
)
jest.mock(
  'expo-notifications/build/NotificationChannelManager',
  () => require('./phone/notifications').channels
)
jest.mock(
  'expo-notifications/build/NotificationsHandlerModule',
  () => require('./phone/notifications').handler
)
jest.mock(
  'expo-notifications/build/NotificationsEmitterModule',
  () => require('./phone/notifications').emitter
)
jest.mock('expo/src/environment/ExpoGo', () => ({isRunningInExpoGo: () => false}))
jest.mock('react-native-permissions', () => require('./phone/notifications').alarms)
jest.mock('expo-secure-store/build/ExpoSecureStore', () => require('./phone/keychain').native)
jest.mock(
  'react-native-webview/lib/RNCWebViewNativeComponent',
  () => require('./phone/webView').native
)
jest.mock(
  'react-native-webview/lib/NativeRNCWebViewModule',
  () => require('./phone/webView').nativeModule
)
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
  () => require('./phone/calendar').dialog
)
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}))
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({})
)
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({})
)
jest.mock('expo-file-system', () => require('./phone/files').fileSystem)
jest.mock('expo-intent-launcher', () => require('./phone/files').intentLauncher)
jest.mock('expo-sharing', () => require('./phone/files').sharing)
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}))
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {expoConfig: require('./phone/build').expoConfig},
}))
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({x: 0, y: 0, width: 390, height})
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  }
})
jest.mock('react-native-maps', () => require('./phone/googleMaps').native)
jest.mock('zustand', () => require('./phone/memory').zustand)

// The app runs whole, on real timers and a real server, so it also draws between a test's steps.
const {error} = console
console.error = (...parts) =>
  void (String(parts[0]).includes('not wrapped in act') || error(...parts))

configure({asyncUtilTimeout: 10_000})
// Otherwise a wait runs a controlled clock to its end at once, before the real server can answer.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true'
beforeEach(() => resetPhone())
afterEach(() => jest.useRealTimers())
