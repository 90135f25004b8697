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
])('the shortcut answers %j just as the route does', async (asked, status) => {
  const routing = vi.spyOn(app.server.log, 'child')
  onTestFinished(() => routing.mockRestore())
  async function answerTo(path) {
    const {status, headers, bytes} = await app.guest.get(path, asked)
    const {date, 'x-request-id': id, ...others} = Object.fromEntries(headers)
    expect([date, id]).not.toContain(undefined)
    // The CORS hook adds it even where no Origin makes it mean anything.
    delete others['access-control-expose-headers']
    return {status, headers: others, bytes}
  }

  const short = await answerTo('/cameras')
  expect(short.status).toBe(status)
  expect(routing).not.toHaveBeenCalled()
  expect(short).toEqual(await answerTo('/cameras?by=route'))
  expect(routing).toHaveBeenCalledOnce()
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
