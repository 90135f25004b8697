import {DEMO_CENTER} from '@roadside/core/contract/config'
import {spawnSync} from 'node:child_process'
import {tmpdir} from 'node:os'

import {readBuildSettings, readReleaseSettings} from '@/config/buildSettings'

const RELEASE = {
  NODE_ENV: 'production',
  API_URL: 'https://pomoc.example.com/',
  CENTER_SMS_NUMBER: '+381 60 000-0001',
  CENTER_PHONE_NUMBER: '011/0000-002',
  ANDROID_PACKAGE: 'rs.example.pomoc',
  IOS_BUNDLE_ID: 'rs.example.pomoc',
}
const DEMO = {NODE_ENV: 'production', ROADSIDE_DEMO: '1', API_URL: 'https://demo.example.com'}

test('a release build names everything that it lacks', () => {
  expect(() => readBuildSettings({NODE_ENV: 'production', API_URL: 'http://example.com'})).toThrow(
    /API_URL must be an https.*CENTER_SMS_NUMBER is missing.*CENTER_PHONE_NUMBER is missing.*ANDROID_PACKAGE is missing.*IOS_BUNDLE_ID is missing/s
  )
})

test('a release build refuses the demo’s number', () => {
  expect(() => readBuildSettings({...RELEASE, CENTER_SMS_NUMBER: '+447700900123'})).toThrow(/demo/)
})

test('only development, or a build that asks for it, is a demo', () => {
  const builds = [{NODE_ENV: 'development'}, {NODE_ENV: 'production', ROADSIDE_DEMO: '1'}, RELEASE]
  expect(builds.map((env) => readBuildSettings(env).demo)).toEqual([true, true, false])
})

test('Gradle, run in a shell without the settings, embeds no demo in a store build', () => {
  const script = 'node_modules/expo-constants/scripts/getAppConfig.js'
  const env = {EXPO_NO_DOTENV: '1'}
  const {status, stderr} = spawnSync(process.execPath, [script, process.cwd(), tmpdir()], {env})
  expect(String(stderr)).toContain('API_URL is missing')
  expect(status).toBe(1)
})

test('a demo never carries the center’s numbers, nor an address that Android blocks', () => {
  expect(readBuildSettings({...RELEASE, ...DEMO})).toMatchObject({demo: true, center: DEMO_CENTER})
  expect(() => readBuildSettings({...DEMO, API_URL: 'http://192.168.1.2:4000'})).toThrow(/https/)
})

test.each([
  [{...RELEASE, ANDROID_PACKAGE: 'rs.example.roadside'}, 'ANDROID_PACKAGE is an example'],
  [{...RELEASE, IOS_BUNDLE_ID: 'rs.example.roadside'}, 'IOS_BUNDLE_ID is an example'],
  [{...RELEASE, ANDROID_PACKAGE: 'rs.auto-moto.pomoc'}, 'ANDROID_PACKAGE must look like'],
  [{...RELEASE, IOS_BUNDLE_ID: 'rs.auto_moto.pomoc'}, 'IOS_BUNDLE_ID must look like'],
  [{...RELEASE, ROADSIDE_DEMO: '1'}, 'CENTER_SMS_NUMBER must be unset'],
  [{...RELEASE, EXPO_UNSTABLE_TREE_SHAKING: '1'}, 'EXPO_UNSTABLE_TREE_SHAKING must be unset'],
  [{...DEMO, API_URL: 'http://demo.example.com'}, 'API_URL must be an https'],
  [{...DEMO, API_URL: ''}, 'API_URL is missing'],
])('preparing a release refuses case %#', (env, mistake) => {
  expect(() => readReleaseSettings(env)).toThrow(mistake)
})

test('preparing a release accepts whole settings, for the stores or for a demo', () => {
  expect([RELEASE, DEMO].map((env) => readReleaseSettings(env).demo)).toEqual([false, true])
})

test.each([
  ['runOnPhone', 'Name the phone'],
  ['prepareRelease', 'API_URL is missing'],
])('the script %s starts, and says what it lacks', (name, advice) => {
  const command = ['--import', 'tsx', `scripts/${name}.mts`]
  const {status, stderr} = spawnSync(process.execPath, command, {env: {EXPO_NO_DOTENV: '1'}})
  expect(String(stderr)).toContain(advice)
  expect(status).toBe(1)
})

test('the native projects get these settings and exactly these permissions', () => {
  const env = {
    ...process.env,
    ...RELEASE,
    GOOGLE_MAPS_ANDROID_KEY: 'android-key',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
  }
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json']
  const config = JSON.parse(spawnSync(process.execPath, command, {env}).stdout)
  const {android, ios} = config._internal.modResults
  const {manifest} = android.manifest

  expect(config.android.package).toBe('rs.example.pomoc')
  expect(config.extra).toEqual({
    apiUrl: 'https://pomoc.example.com',
    center: {smsNumber: '+381600000001', phoneNumber: '0110000002'},
    demo: false,
    googleMaps: {android: true, ios: false},
  })
  expect(JSON.stringify(manifest.application)).toContain('android-key')

  const asked = manifest['uses-permission'].filter(({$}) => $['tools:node'] !== 'remove')
  expect(asked.map(({$}) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ])
  const purposes = ['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription']
  for (const texts of [ios.infoPlist, ...Object.values(config.locales).map((one) => one.ios)]) {
    const keys = Object.keys(texts).filter((key) => /UsageDescription|BackgroundModes/.test(key))
    expect(keys.sort()).toEqual(purposes)
  }
  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toEqual({
    UIWindowSceneSessionRoleApplication: [
      expect.objectContaining({UISceneDelegateClassName: expect.any(String)}),
    ],
  })
  expect(ios.entitlements).toEqual({})
})
