import {DEMO_CENTER} from '@roadside/core/contract/config'
import {afterEach, describe, expect, test} from 'vitest'

import {appForFile} from './support/app'

const app = await appForFile({seed: true})
const {guest} = app

test('health, config and the OpenAPI document are public', async () => {
  expect((await guest.get('/health')).status).toBe(200)
  expect((await guest.get('/config')).body).toMatchObject({center: DEMO_CENTER, demo: true})
  const {paths} = (await guest.get('/openapi.json')).body
  expect(paths['/me'].get.security).toEqual([{session: []}])
  expect(paths['/auth/register'].post.security).toEqual([])
})

test('the demo account signs in', async () => {
  const credentials = {email: 'demo@example.com', password: 'demo-password'}
  const {body} = await guest.post('/auth/session', credentials)
  expect((await app.withToken(body.token).get('/me')).body.displayName).toBe('Demo Član')
})

test('a call with no body may still name JSON as its type', async () => {
  const member = await app.newUser()
  const answer = await member.delete('/me', undefined, {'content-type': 'application/json'})
  expect([answer.status, (await member.get('/me')).status]).toEqual([204, 401])
})

describe('problems', () => {
  test.each([
    ['', 'Prijavite se da biste nastavili.'],
    ['de-DE', 'Prijavite se da biste nastavili.'],
    ['sr-Cyrl-RS', 'Пријавите се да бисте наставили.'],
    ['de, sr;q=0.5, en-GB;q=0.8', 'Sign in to continue.'],
  ])('follow Accept-Language "%s"', async (language, detail) => {
    const {headers, body} = await guest.get('/me', {'accept-language': language})
    expect(headers.get('content-type')).toContain('application/problem+json')
    expect(body).toEqual({
      type: '/problems/unauthorized',
      title: 'Unauthorized',
      status: 401,
      detail,
    })
  })

  test('name each refused field', async () => {
    const {status, body} = await guest.post('/auth/register', {email: 'nobody', password: 5})
    expect(status).toBe(400)
    expect(body.errors).toEqual([
      {field: 'email', detail: 'Enter a valid e-mail address.'},
      {field: 'password', detail: 'password: missing, or not of type string.'},
      {field: 'displayName', detail: 'displayName: missing, or not of type string.'},
    ])
  })

  test('cover what never reaches a route', async () => {
    const typeOf = async (answer) => (await answer).body.type
    expect(await typeOf(guest.get('/nothing'))).toBe('/problems/not-found')
    expect(await typeOf(guest.get('/%zz'))).toBe('/problems/malformed-request')
    expect(await typeOf(guest.post('/auth/session', '{'))).toBe('/problems/malformed-request')
    expect(await typeOf(guest.post('/auth/session', {email: 'a'.repeat(20_000)}))).toBe(
      '/problems/too-large'
    )
    expect(await typeOf(guest.post('/auth/session', ''))).toBe('/problems/invalid-input')
    expect(await typeOf(guest.post('/auth/session', '{}', {'content-type': 'text/plain'}))).toBe(
      '/problems/unsupported-media-type'
    )
  })
})

describe('stand-in switches', () => {
  afterEach(() => guest.put('/stand-in', {delayMs: 0, offline: false, refusal: false}))

  test('offline drops the connection until it is switched back', async () => {
    await guest.put('/stand-in', {offline: true})
    await expect(guest.get('/config')).rejects.toThrow('fetch failed')
    await guest.put('/stand-in', {offline: false})
    expect((await guest.get('/config')).status).toBe(200)
  })

  test('refusal answers a problem', async () => {
    await guest.put('/stand-in', {refusal: true})
    expect((await guest.get('/config')).body.type).toBe('/problems/stand-in-refusal')
  })

  test('delay holds the answer', async () => {
    await guest.put('/stand-in', {delayMs: 200})
    const started = performance.now()
    await guest.get('/config')
    expect(performance.now() - started).toBeGreaterThan(190)
  })
})
