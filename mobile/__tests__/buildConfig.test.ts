import {spawnSync} from 'node:child_process'

import {readBuildSettings} from '@/config/buildSettings'

const RELEASE = {
  NODE_ENV: 'production',
  API_URL: 'https://pomoc.example.com/',
  CENTER_SMS_NUMBER: '+381 60 000-0001',
  CENTER_PHONE_NUMBER: '011/0000-002',
}

test('a release build names everything that it lacks', () => {
  expect(() => readBuildSettings({NODE_ENV: 'production', API_URL: 'http://example.com'})).toThrow(
    /API_URL must be an https.*CENTER_SMS_NUMBER is missing.*CENTER_PHONE_NUMBER is missing/s
  )
})

test('a release build refuses the demo’s number', () => {
  expect(() => readBuildSettings({...RELEASE, CENTER_SMS_NUMBER: '+447700900123'})).toThrow(/demo/)
})

test('only development, or a build that asks for it, is a demo', () => {
  const builds = [{}, {NODE_ENV: 'production', ROADSIDE_DEMO: '1'}, RELEASE]
  expect(builds.map((env) => readBuildSettings(env).demo)).toEqual([true, true, false])
})

test('the native projects get these settings and exactly these permissions', () => {
  const env = {
    ...process.env,
    ...RELEASE,
    ANDROID_PACKAGE: 'rs.example.pomoc',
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
  expect(
    Object.keys(ios.infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key))
  ).toEqual(['NSLocationWhenInUseUsageDescription'])
  expect(ios.entitlements).toEqual({})
})
