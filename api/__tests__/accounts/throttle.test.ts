import {randomUUID} from 'node:crypto'

import {MINUTE_MS} from '@roadside/core/calendar'
import {eq} from 'drizzle-orm'
import {expect, test, vi} from 'vitest'

import * as passwords from '../../src/accounts/passwords'
import {attempts} from '../../src/accounts/tables'
import {hashToken} from '../../src/accounts/tokens'
import {unavailable} from '../../src/http/problem'
import {appForFile, startApp} from '../support/app'
import {PASSWORD} from '../support/client'

const app = await appForFile({settings: {trustedProxies: ['127.0.0.1']}})

const attempt = (email, password, from, on = app) =>
  on.guest.post('/auth/session', {email, password}, {'x-forwarded-for': from})

async function guesses(count, email, from, on = app) {
  const answers = await Promise.all(
    Array.from({length: count}, (_, index) => attempt(email, 'a guess', from(index), on))
  )
  return answers.filter(({status}) => status === 401).length
}

test('ten guesses, even in parallel, then a wait that ends', async () => {
  const {user} = await app.newUser()
  expect(await guesses(15, user.email, () => '192.0.2.1')).toBe(10)
  app.clock.advance(5 * MINUTE_MS)
  const refused = await attempt(user.email, PASSWORD, '192.0.2.1')
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '600'])
  app.clock.advance(10 * MINUTE_MS)
  expect((await attempt(user.email, PASSWORD, '192.0.2.1')).status).toBe(200)
})

test('the right password is never refused for coming many times at once', async () => {
  const {user} = await app.newUser()
  const burst = Array.from({length: 35}, () => attempt(user.email, PASSWORD, '192.0.2.4'))
  expect((await Promise.all(burst)).map(({status}) => status)).toEqual(Array(35).fill(200))
})

test('tries that the server was too busy to check cost no guess', async () => {
  const {user} = await app.newUser()
  const busy = vi.spyOn(passwords, 'passwordMatches').mockRejectedValue(unavailable())
  for (let count = 0; count < 35; count++) {
    expect((await attempt(user.email, PASSWORD, '192.0.2.5')).status).toBe(503)
  }
  busy.mockRestore()
  expect(await guesses(12, user.email, () => '192.0.2.5')).toBe(10)
})

test('a network’s registrations are limited, and those that found the server too busy are not among them', async () => {
  const register = async () => {
    const newcomer = {email: `${randomUUID()}@example.com`, password: PASSWORD, displayName: 'Ime'}
    return (await app.guest.post('/auth/register', newcomer, {'x-forwarded-for': '192.0.2.6'}))
      .status
  }
  await register()
  await app.db
    .update(attempts)
    .set({count: 1999})
    .where(eq(attempts.key, hashToken('register 192.0.2.6')))
  const busy = vi.spyOn(passwords, 'hashPassword').mockRejectedValue(unavailable())
  expect([await register(), await register()]).toEqual([503, 503])
  busy.mockRestore()
  expect((await Promise.all([register(), register()])).sort()).toEqual([201, 429])
})

test('an unknown address is throttled alike, and an IPv6 /64 counts as one network', async () => {
  expect(await guesses(12, 'nobody@example.com', (index) => `2001:db8::${index + 1}`)).toBe(10)
})

test('strangers on many networks get fewer guesses and do not lock the member out', async () => {
  const {user} = await app.newUser()
  await guesses(31, user.email, (index) => `198.51.100.${index}`)
  expect(await guesses(6, user.email, () => '203.0.113.9')).toBe(3)
  expect((await attempt(user.email, PASSWORD, '192.0.2.2')).status).toBe(200)
})

test("one phone's guesses do not stop another member behind the same carrier address", async () => {
  const [target, neighbour] = [await app.newUser(), await app.newUser()]
  await guesses(12, target.user.email, () => '192.0.2.3')
  expect((await attempt(neighbour.user.email, PASSWORD, '192.0.2.3')).status).toBe(200)
})

test('X-Forwarded-For counts for nothing unless the proxy is trusted', async () => {
  const direct = await startApp()
  const allowed = await guesses(12, 'nobody@example.com', (index) => `192.0.2.${index}`, direct)
  await direct.close()
  expect(allowed).toBe(10)
})
