// The demo API, restarted on every edit, and Metro for a phone on the same network.
import {spawn} from 'node:child_process'

import {ROOT, sh} from './shell'

const watch = ['--watch', '--watch-preserve-output', '--import=tsx']
const api = spawn(process.execPath, [...watch, 'api/src/cli.ts', 'demo', '--host=0.0.0.0'], {
  cwd: ROOT,
  stdio: ['ignore', 'inherit', 'inherit'],
})
try {
  sh('pnpm -C mobile exec expo start', {env: {...process.env, EXPO_NO_TELEMETRY: '1'}})
} finally {
  api.kill()
}
