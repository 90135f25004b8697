import {hash} from 'node:crypto'
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs'
import {tmpdir} from 'node:os'
import {dirname, join} from 'node:path'
import {brotliCompressSync} from 'node:zlib'

import {afterAll, expect, test} from 'vitest'

import {appForFile} from './support/app'

const webRoot = mkdtempSync(join(tmpdir(), 'roadside-web-'))
afterAll(() => rmSync(webRoot, {recursive: true}))
for (const [name, content] of Object.entries({
  'index.html':
    '<html><head><script>retry()</script></head><body><div id="root"></div></body></html>',
  'sw.js': '// worker',
  '_expo/index-1a2b.js': 'start()',
  '_expo/index-1a2b.js.br': brotliCompressSync('start()'),
  'assets/.pnpm/@scope+lib@1.0/icon.3c4d@2x.png': 'png',
})) {
  mkdirSync(dirname(join(webRoot, name)), {recursive: true})
  writeFileSync(join(webRoot, name), content)
}

const signInProvider = {name: '</script>$& Bank', issuer: 'http://localhost:9/id', clientId: 'app'}
const app = await appForFile({webRoot, settings: {signInProvider}})
const get = (path, headers = {}) => fetch(app.url + path, {headers})

test.each(['/', '/index.html', '/help/history', '/account/reset?token=a.b'])(
  '%s is the page, with the config in its head',
  async (path) => {
    const response = await get(path)
    const [, json] = /id="roadside-config" type="application\/json">([^<]*)<\/script><\/head>/.exec(
      await response.text()
    )
    expect(JSON.parse(json)).toEqual((await app.guest.get('/config')).body)
    expect(response.headers.get('cache-control')).toBe('no-cache')
    expect((await get(path, {'if-none-match': response.headers.get('etag')})).status).toBe(304)
  }
)

test('hashed files are precompressed and kept for good, and the worker is revalidated', async () => {
  const script = await get('/_expo/index-1a2b.js', {'accept-encoding': 'gzip, br'})
  expect(script.headers.get('content-encoding')).toBe('br')
  expect(script.headers.get('content-type')).toContain('javascript')
  expect(script.headers.get('cache-control')).toContain('immutable')
  expect(await script.text()).toBe('start()')
  expect((await get('/assets/.pnpm/@scope+lib@1.0/icon.3c4d@2x.png')).status).toBe(200)
  expect((await get('/sw.js')).headers.get('cache-control')).toBe('no-cache')
})

test('a missing file or API route is not answered with the page', async () => {
  expect((await get('/_expo/index-old.js')).status).toBe(404)
  expect((await get('/api/nothing')).status).toBe(404)
})

test('the content policy admits the issuer and the page’s own script, and upgrades nothing', async () => {
  const {headers} = await get('/help')
  expect(headers.get('content-security-policy')).toMatch(/connect-src[^;]* http:\/\/localhost:9/)
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests')
  expect(headers.get('content-security-policy')).toContain(
    `script-src 'self' 'sha256-${hash('sha256', 'retry()', 'base64')}';`
  )
  expect(headers.get('strict-transport-security')).toBeNull()
  expect(headers.get('referrer-policy')).toBe('no-referrer')
})

test('the files outlast their folder, which an install replaces', async () => {
  rmSync(join(webRoot, '_expo'), {recursive: true})
  writeFileSync(join(webRoot, 'sw.js'), '// the next worker')
  const script = await get('/_expo/index-1a2b.js', {'accept-encoding': 'gzip'})
  expect(await script.text()).toBe('start()')
  expect(await (await get('/sw.js')).text()).toBe('// worker')
})
