// Installs the package outside the checkout and uses its demo. With --git, it installs the last
// commit from its git URL instead of the tarball.
import assert from 'node:assert/strict'
import {spawn} from 'node:child_process'
import {once} from 'node:events'
import {existsSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs'
import {tmpdir} from 'node:os'
import {join} from 'node:path'
import {createInterface} from 'node:readline'
import {pathToFileURL} from 'node:url'

import {DEMO_ACCOUNT} from '../api/src/stand-in/seed'
import {name, version} from '../package.json'
import {ROOT, sh} from './shell'

// npm would inherit pnpm's name, and scripts/prepare.js would then not build.
delete process.env.npm_config_user_agent

function install(folder: string): void {
  let source = `git+${pathToFileURL(ROOT).href}`
  if (!process.argv.includes('--git')) {
    sh(`npm pack --loglevel=error --pack-destination "${folder}"`)
    source = `./${name}-${version}.tgz`
  }
  writeFileSync(join(folder, 'package.json'), '{}')
  sh(`npm install --no-audit --no-fund "${source}"`, {cwd: folder})
  assert(!existsSync(join(folder, 'node_modules/expo')), 'Expo must not be a runtime dependency')
}

async function visitDemo(origin: string): Promise<void> {
  async function get(path: string, init?: RequestInit): Promise<Response> {
    const response = await fetch(new URL(path, origin), init)
    assert(response.ok, `${path} answered ${response.status}`)
    return response
  }

  const page = await (await get('/help')).text()
  assert.match(page, /id="roadside-config"/)
  const scripts = [...page.matchAll(/<script src="([^"]+)"/g)]
  assert(scripts.length > 0, 'The page loads no script')
  for (const [, path = ''] of scripts) {
    const code = await (await get(path)).text()
    for (const [, asset = ''] of code.matchAll(/"(\/assets\/[^"]+\.\w+)"/g)) await get(asset)
  }
  await get('/sw.js')

  const staffPage = await (await get('/staff')).text()
  const staffFiles = [...staffPage.matchAll(/"(\/staff\/assets\/[^"]+)"/g)]
  assert(staffFiles.length > 0, 'The console loads no script')
  for (const [, path = ''] of staffFiles) await get(path)

  const cameras = (await (await get('/api/cameras')).json()) as {snapshotUrl: string}[]
  assert(cameras[0], 'The sample content is missing')
  await get(cameras[0].snapshotUrl)
  const headers = {'content-type': 'application/json'}
  await get('/api/auth/session', {method: 'POST', headers, body: JSON.stringify(DEMO_ACCOUNT)})
}

async function tryDemo(folder: string): Promise<void> {
  const demo = spawn(join(folder, 'node_modules/.bin/roadside'), ['demo', '--port=0'], {
    cwd: folder,
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: 120_000,
  })
  const ended = once(demo, 'exit')
  try {
    for await (const line of createInterface(demo.stdout)) {
      const [, origin] = /running at (\S+)/.exec(line) ?? []
      if (origin) return await visitDemo(origin)
    }
    assert.fail('The demo ended before it listened')
  } finally {
    demo.kill()
    await ended
  }
}

const folder = mkdtempSync(join(tmpdir(), 'roadside-package-'))
try {
  install(folder)
  await tryDemo(folder)
  console.log('The installed package serves the app.')
} finally {
  rmSync(folder, {recursive: true, force: true})
}
