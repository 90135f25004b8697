// The demo API, restarted on every edit, and Metro for a phone on the same network.
import {spawn} from 'node:child_process'

import {lanAddress} from '../api/src/commands/lanAddress'
import {ROOT, sh} from './shell'

const origin = `http://${lanAddress()}:4000`

const api = spawn(
  process.execPath,
  [
    '--watch',
    '--watch-preserve-output',
    '--import=tsx',
    'api/src/cli.ts',
    'demo',
    '--host=0.0.0.0',
  ],
  {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {...process.env, CORS_ORIGINS: 'http://localhost:8081'},
  }
)
try {
  sh('pnpm -C mobile exec expo start', {
    env: {...process.env, EXPO_NO_TELEMETRY: '1', API_URL: origin},
  })
} finally {
  api.kill()
}
