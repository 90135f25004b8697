// Installs a development build on a connected phone, aimed at the demo that `pnpm dev` serves.
import {lanNetwork} from 'lan-network'
import {execSync} from 'node:child_process'

const platform = process.argv[2]
if (platform !== 'android' && platform !== 'ios') {
  console.error('Name the phone: pnpm -C mobile phone android, or pnpm -C mobile phone ios')
  process.exit(1)
}

// The address is built in, since only Expo Go is told which machine serves the bundle.
const API_URL = `http://${(await lanNetwork()).address}:4000`
execSync(`expo run:${platform} --device --no-bundler`, {
  stdio: 'inherit',
  env: {...process.env, API_URL, EXPO_NO_TELEMETRY: '1'},
})
