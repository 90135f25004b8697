import {once} from 'node:events'
import {request} from 'node:http'

import {sql} from 'drizzle-orm'
import {afterAll, beforeAll, describe, expect, test, vi} from 'vitest'

import {newUser, PASSWORD, signedIn} from '../support/client'
import {createPostgresDatabase, freshDatabase, onPostgres} from '../support/database'
import {PRODUCTION_ENV, roadside, startProcess} from '../support/process'
import {tokenIn, startSmtp} from '../support/smtp'
import {EVENTUALLY} from '../support/stopwatch'
import {startRelay} from './relay'

const STAFF_TOKEN = 's'.repeat(32)

describe.runIf(onPostgres)('two production servers on one database', () => {
  let database, relay, smtp, env, first, second

  beforeAll(async () => {
    database = await createPostgresDatabase()
    relay = await startRelay(database.url)
    smtp = await startSmtp()
    env = {
      ...PRODUCTION_ENV,
      DATABASE_URL: relay.url,
      SMTP_URL: smtp.url,
      STAFF_TOKEN,
      CORS_ORIGINS: 'https://www.example.com',
    }
    // Together, so that both find the database empty and try to migrate it.
    ;[first, second] = await Promise.all([1, 2].map(() => startProcess(['serve'], env)))
  })
  afterAll(async () => {
    await Promise.all([first?.stop(), second?.stop(), smtp.close()])
    relay.down()
    await database.drop()
  })

  test('nothing of the demo is there', async () => {
    const {guest} = first
    expect((await guest.get('/config')).body).toMatchObject({
      demo: false,
      center: {smsNumber: '0000'},
    })
    expect((await guest.get('/road-events')).body).toEqual([])
    expect((await guest.put('/stand-in', {offline: true})).status).toBe(404)
    expect((await guest.get('/stand-in/mail')).status).toBe(404)
    const demo = {email: 'demo@example.com', password: 'demo-password'}
    expect((await guest.post('/auth/session', demo)).status).toBe(401)
  })

  test('one with a gateway warns that no policy is sold until the insurer is named', async () => {
    const secret = 'g'.repeat(32)
    const gateway = {GATEWAY_KEY: secret, GATEWAY_CALLBACK_SECRET: secret}
    const server = await startProcess(['serve'], {...env, ...gateway, GATEWAY_URL: first.url})
    await server
      .printed(/insurer is named: run .*roadside import companies/)
      .finally(() => server.stop())
    expect(first.output()).not.toContain('insurer')
  })

  test('answers carry security headers, and CORS admits only the listed origins', async () => {
    const from = async (origin) => (await first.guest.get('/config', {origin})).headers
    const listed = await from('https://www.example.com')
    expect(listed.get('access-control-allow-origin')).toBe('https://www.example.com')
    expect(listed.get('strict-transport-security')).toContain('max-age')
    expect(listed.get('x-content-type-options')).toBe('nosniff')
    expect((await from('https://example.org')).get('access-control-allow-origin')).toBeNull()
  })

  test('sessions and sign-in throttling are shared', async () => {
    const member = await newUser(() => first.url)
    const elsewhere = signedIn(() => second.url, member.token)
    expect((await elsewhere.delete('/auth/session')).status).toBe(204)
    expect((await member.get('/me')).status).toBe(401)

    const guess = {email: member.user.email, password: 'a guess'}
    const statuses = []
    for (let count = 0; count < 12; count++) {
      statuses.push((await [first, second][count % 2].guest.post('/auth/session', guess)).status)
    }
    expect(statuses).toEqual([...Array(10).fill(401), 429, 429])
  })

  test('a content change through one server shows on the other', async () => {
    const file =
      'id;title_sr;title_en;kind;lat;lon\ntoll-1;Наплатна станица;Toll station;toll;44,7;20,6'
    const imported = await signedIn(() => first.url, STAFF_TOKEN).put(
      '/staff/road-events?remove=true',
      file
    )
    expect(imported.body).toMatchObject({added: ['toll-1']})
    const titles = async () => (await second.guest.get('/road-events')).body.map(({title}) => title)
    await expect.poll(titles, EVENTUALLY).toEqual(['Toll station'])
  })

  test('each job runs once', async () => {
    const members = await Promise.all(Array.from({length: 12}, () => newUser(() => first.url)))
    const emails = members.map(({user}) => user.email)
    for (const email of emails) await second.guest.post('/auth/password-reset', {email})
    await vi.waitFor(() => expect(emails.every((to) => smtp.to(to).length > 0)).toBe(true), 30_000)
    expect(smtp.received).toHaveLength(12)
  })

  test('logs are JSON with request ids, and hold no token, password or coordinate', async () => {
    const member = await newUser(() => first.url)
    const help = {type: 'towing', channel: 'call', lat: 44.81257, lon: 20.46129, sentAt: new Date()}
    await member.post('/help-requests', help)
    relay.cutAt('44.81257')
    expect((await member.post('/help-requests', help)).status).toBe(503)
    relay.cutAt()
    const resetToken = tokenIn(smtp.received[0])
    await fetch(`${first.url}/account/reset?token=${resetToken}`)
    const {headers} = await member.get('/me')

    await first.printed(new RegExp(headers.get('x-request-id')))
    const lines = first
      .output()
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line))
    expect(lines).toContainEqual(
      expect.objectContaining({reqId: headers.get('x-request-id'), route: '/api/me', status: 200})
    )
    for (const secret of [
      member.token,
      resetToken,
      PASSWORD,
      member.user.email,
      '44.812',
      '20.461',
    ]) {
      expect(first.output()).not.toContain(secret)
    }
  })

  test('while the database is away catalogues are served, and afterwards everything is', async () => {
    const member = await newUser(() => first.url)
    const statuses = async () => {
      const paths = ['/health', '/road-events', '/ready', '/me']
      return Promise.all(paths.map(async (path) => (await member.get(path)).status))
    }
    relay.down()
    expect(await statuses()).toEqual([200, 200, 503, 503])
    await relay.up()
    expect(await statuses()).toEqual([200, 200, 200, 200])
  })

  test('connections lost as a transaction begins do not use up the pool', async () => {
    const member = await newUser(() => first.url)
    relay.cutAt('begin')
    for (let count = 0; count < 12; count++) {
      expect((await member.post('/vehicles', {plate: 'BG123AB'})).status).toBe(503)
    }
    relay.cutAt()
    expect((await member.post('/vehicles', {plate: 'BG123AB'})).status).toBe(201)
  })

  test('a shutdown finishes the open request', async () => {
    const {token} = await newUser(() => second.url)
    const upload = request(`${second.url}/api/vehicles`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    })
    await once(upload, 'continue')
    const exitCode = second.stop()
    await second.printed(/stopping/)
    const [response] = await once(upload.end('{"plate": "BG123AB"}'), 'response')
    response.resume()
    expect([response.statusCode, await exitCode]).toEqual([201, 0])
  })

  test("a newer release's database is refused", async () => {
    const newer = await freshDatabase()
    await newer.db.execute(
      sql`insert into format_versions select max(version) + 1 from format_versions`
    )
    const serve = roadside(['serve', '--port=0'], {...env, DATABASE_URL: newer.url})
    const exitCode = await serve.exitCode
    await newer.close()
    expect(exitCode).toBe(1)
    expect(serve.output()).toMatch(
      /^The database has format version \d+, and this release knows only/
    )
  })
})
