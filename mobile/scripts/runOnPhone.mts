// Installs a development build on a connected phone, aimed at the demo that `pnpm dev` serves.
import {execSync} from 'node:child_process'
import {createRequire} from 'node:module'

import {CENTER_NUMBERS} from '@/config/buildSettings'

// The package cannot be imported: it exports only to `require`.
const {lanNetwork}: typeof import('lan-network') = createRequire(import.meta.url)('lan-network')

const platform = process.argv[2]
if (platform !== 'android' && platform !== 'ios') {
  console.error('Name the phone: pnpm -C mobile phone android, or pnpm -C mobile phone ios')
  process.exit(1)
}

// The address is built in, since only Expo Go is told which machine serves the bundle.
const API_URL = `http://${(await lanNetwork()).address}:4000`
// Blank, or `.env` would supply the real ones, and a trial offline would text the center.
const noCenter = Object.fromEntries(CENTER_NUMBERS.map((name) => [name, '']))
const env = {...process.env, ...noCenter, API_URL, EXPO_NO_TELEMETRY: '1'}

// Afresh, since `expo run` would reuse a release's project, with the settings handed to Xcode.
execSync(`expo prebuild --clean --platform ${platform}`, {stdio: 'inherit', env})
execSync(`expo run:${platform} --device --no-bundler`, {stdio: 'inherit', env})
