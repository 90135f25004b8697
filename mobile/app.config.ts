// Expo compiles only this file; tsx lets it import other TypeScript.
import 'tsx/cjs'

import {inLanguage, LANGUAGES, type Language} from '@roadside/core/language'
import type {ExpoConfig} from 'expo/config'

import {readBuildSettings} from './config/buildSettings'
import {PALETTES} from './styles/palette'
import {screens} from './translations/screens'

const {apiUrl, center, demo, bundleIds, mapsKeys, buildNumber} = readBuildSettings(process.env)
const BLUE = PALETTES.light.brand.fill

const WHY_LOCATION = {
  sr: 'Локација се шаље оперативном центру када тражите помоћ и служи да видите шта вам је у близини.',
  en: 'Your location goes to the operations center when you ask for help, and shows what is near you.',
}
// The location library links Core Motion, so App Store Connect demands a text that no one is shown.
const WHY_MOTION = {
  sr: 'Апликација не чита податке о кретању и физичкој активности. Користи само локацију.',
  en: 'The app does not read motion or fitness data. It uses only your location.',
}
const nameIn = (language: Language): string =>
  inLanguage(screens.Home, language) + (demo ? ' (demo)' : '')

/** What the system itself shows, in the phone's language. */
const SYSTEM_TEXTS = Object.fromEntries(
  LANGUAGES.map((language) => [
    language,
    {
      ios: {
        CFBundleDisplayName: nameIn(language),
        NSLocationWhenInUseUsageDescription: inLanguage(WHY_LOCATION, language),
        NSMotionUsageDescription: inLanguage(WHY_MOTION, language),
      },
      android: {app_name: nameIn(language)},
    },
  ])
)

/** Expo's template and the libraries' manifests would add these. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
]

const config: ExpoConfig = {
  name: nameIn('sr-Latn'),
  slug: 'roadside',
  scheme: 'roadside',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  updates: {enabled: false},
  locales: SYSTEM_TEXTS,
  ios: {
    bundleIdentifier: bundleIds.ios,
    buildNumber: String(buildNumber),
    config: {usesNonExemptEncryption: false},
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: {NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true},
    },
  },
  android: {
    package: bundleIds.android,
    versionCode: buildNumber,
    adaptiveIcon: {foregroundImage: './assets/images/mark.png', backgroundColor: BLUE},
    // Help history holds positions, which do not belong in a cloud backup.
    allowBackup: false,
    // Without it, Android 12 and later may hold a parking reminder until the time has run out.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  web: {
    output: 'single',
    favicon: './assets/images/favicon.png',
    lang: 'sr-Latn',
    name: inLanguage(screens.Home, 'sr-Latn'),
  },
  plugins: [
    // First, because a plugin's changes apply after those of the plugins below it.
    './config/withoutRemotePush',
    // Built with Xcode 27, an app without the scene life cycle dies at launch on iOS 27.
    ['expo-build-properties', {ios: {enableSceneSupport: true}}],
    [
      'expo-splash-screen',
      {image: './assets/images/mark.png', imageWidth: 240, backgroundColor: BLUE},
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: inLanguage(WHY_LOCATION, 'sr-Latn'),
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: inLanguage(WHY_MOTION, 'sr-Latn'),
      },
    ],
    ['expo-secure-store', {faceIDPermission: false, configureAndroidBackup: false}],
    ['expo-notifications', {icon: './assets/images/notification.png', color: BLUE}],
    [
      'react-native-maps',
      {androidGoogleMapsApiKey: mapsKeys.android, iosGoogleMapsApiKey: mapsKeys.ios},
    ],
  ],
  extra: {
    apiUrl,
    center,
    demo,
    googleMaps: {android: Boolean(mapsKeys.android), ios: Boolean(mapsKeys.ios)},
  },
}

export default config
