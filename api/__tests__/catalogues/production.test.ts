import {sql} from 'drizzle-orm'
import fc from 'fast-check'
import {expect, onTestFinished, test, vi} from 'vitest'

import {appForFile, startApp} from '../support/app'
import {freshDatabase} from '../support/database'

const SITE = 'https://www.example.com'
const app = await appForFile({
  seed: true,
  settings: {demo: false, publicUrl: 'https://app.example.com', corsOrigins: [SITE]},
})
const {headers: first} = await app.guest.get('/cameras')

test.each([
  [{'accept-encoding': 'gzip', 'accept-language': 'sr-Cyrl'}, 200],
  [{'accept-encoding': 'br'}, 200],
  [{'accept-encoding': 'identity'}, 200],
  [{'if-none-match': first.get('etag')}, 304],
])('a read with %j passes through the hooks of every route', async (asked, status) => {
  const routing = vi.spyOn(app.server.log, 'child')
  onTestFinished(() => routing.mockRestore())

  const answer = await app.guest.get('/cameras', asked)
  expect(answer.status).toBe(status)
  expect(routing).toHaveBeenCalledOnce()
  expect(Object.fromEntries(answer.headers)).toMatchObject({
    'x-request-id': expect.any(String),
    'x-content-type-options': 'nosniff',
    'strict-transport-security': 'max-age=31536000',
    'cache-control': 'public, no-cache',
  })
})

test('malformed headers still get the list', async () => {
  const unit = fc.constantFrom(...',;= *"', 'q', '0.5', '-', 'gzip', 'br', 'sr', '__proto__')
  for (const text of fc.sample(fc.string({unit}), {seed: 1, numRuns: 200})) {
    const asked = {'accept-encoding': text, 'accept-language': text, 'if-none-match': `x${text}`}
    expect((await app.guest.get('/cameras', asked)).body).toHaveLength(18)
  }
})

test('another site still gets its CORS headers', async () => {
  const {headers} = await app.guest.get('/cameras', {origin: SITE})
  expect(headers.get('access-control-allow-origin')).toBe(SITE)
})

test('a catalogue that never loaded answers 503, and the log names the request', async () => {
  const database = await freshDatabase()
  await database.db.execute(sql`drop table catalogue_revisions`)
  const broken = await startApp({database, settings: {demo: false, logLevel: 'silent'}})
  onTestFinished(broken.close)
  const child = vi.spyOn(broken.server.log, 'child')

  const {status, headers} = await broken.guest.get('/cameras')
  expect(status).toBe(503)
  expect(child.mock.calls[0][0]).toEqual({reqId: headers.get('x-request-id')})
})
