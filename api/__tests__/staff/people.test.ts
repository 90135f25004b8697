import {randomUUID} from 'node:crypto'

import {DAY_MS, MINUTE_MS} from '@roadside/core/calendar'
import {URI} from 'otpauth'
import {expect, test} from 'vitest'

import {DEMO_STAFF, seedDemoStaff} from '../../src/stand-in/demoStaff'
import {appForFile} from '../support/app'
import {PASSWORD} from '../support/client'
import {onPostgres} from '../support/database'
import {roadside} from '../support/process'
import {newStaff, withCookie} from './staff'

const app = await appForFile({settings: {demo: false, publicUrl: 'https://example.org'}})
const sessionOf = ({headers}) => withCookie(app, headers.get('set-cookie').split(';')[0])
const statusOf = async (session) => (await session.get('/staff/session')).status
const tokenOf = (link: string) => link.trim().split('/').at(-1)

async function invited() {
  const email = `${randomUUID()}@example.com`
  const admin = await newStaff(app)
  const {link} = (await admin.post('/staff/people', {email, roles: ['content']})).body
  const token = tokenOf(link)
  const authenticator = URI.parse((await app.guest.post('/staff/invitation', {token})).body.uri)
  const code = () => authenticator.generate({timestamp: app.services.now().getTime()})
  return {
    admin,
    email,
    accept: (change?: object) =>
      app.guest.post('/staff/invitation/accept', {
        token,
        name: 'Ime',
        password: PASSWORD,
        code: code(),
        ...change,
      }),
    signIn: (change?: object) =>
      app.guest.post('/staff/session', {email, password: PASSWORD, code: code(), ...change}),
  }
}

async function joined() {
  const person = await invited()
  const answer = await person.accept()
  app.clock.advance(MINUTE_MS)
  return {...person, id: answer.body.id, session: sessionOf(answer)}
}

test('an invitation needs a working authenticator, and works once', async () => {
  const {accept, signIn} = await invited()
  expect((await signIn()).status).toBe(401)
  expect((await accept({code: '000000'})).body.errors).toMatchObject([{field: 'code'}])
  expect((await accept({password: 'ten letter'})).body.detail).toContain('12')
  const answer = await accept()
  expect(answer.headers.get('set-cookie')).toMatch(/HttpOnly; Secure; SameSite=Strict/)
  expect(await statusOf(sessionOf(answer))).toBe(200)
  app.clock.advance(MINUTE_MS)
  expect((await accept()).status).toBe(410)
})

test('an invitation expires', async () => {
  const {accept} = await invited()
  app.clock.advance(2 * DAY_MS)
  expect((await accept()).status).toBe(410)
})

test('signing in takes the password and a code that was not used before', async () => {
  const {signIn} = await joined()
  for (const wrong of [{code: undefined}, {code: '000000'}, {password: 'another password'}]) {
    expect((await signIn(wrong)).body.type).toBe('/problems/wrong-credentials')
  }
  expect((await signIn()).status).toBe(200)
  expect((await signIn()).status).toBe(401)
})

test.each([
  [{code: '000000'}, 5],
  [{password: 'another password'}, 10],
])('guesses such as %o stop after %i', async (wrong, allowed) => {
  const {signIn} = await joined()
  for (let guess = 0; guess < allowed; guess++) expect((await signIn(wrong)).status).toBe(401)
  expect((await signIn()).status).toBe(429)
  app.clock.advance(15 * MINUTE_MS)
  expect((await signIn()).status).toBe(200)
})

test('production refuses the demo’s account, which has no second factor', async () => {
  await seedDemoStaff(app.db)
  expect((await app.guest.post('/staff/session', DEMO_STAFF)).status).toBe(401)
})

test('a session ends after half an hour unused, and after ten hours in any case', async () => {
  const [idle, busy] = [await newStaff(app), await newStaff(app)]
  for (let minutes = 20; minutes <= 600; minutes += 20) {
    app.clock.advance(20 * MINUTE_MS)
    expect(await statusOf(busy)).toBe(minutes < 600 ? 200 : 401)
    if (minutes === 40) expect(await statusOf(idle)).toBe(401)
  }
})

test('signing out, a reset and a removal each end the session', async () => {
  const [leaver, forgetful, removed] = [await joined(), await joined(), await joined()]
  await leaver.session.delete('/staff/session')
  await removed.admin.post(`/staff/people/${forgetful.id}/reset`)
  await removed.admin.delete(`/staff/people/${removed.id}`)
  for (const {session} of [leaver, forgetful, removed]) expect(await statusOf(session)).toBe(401)
  for (const {signIn} of [forgetful, removed]) expect((await signIn()).status).toBe(401)

  const {data} = (await removed.admin.get(`/staff/activity?q=${removed.email}`)).body
  expect(data.map(({action}) => action)).toEqual(['remove', 'join', 'invite'])
})

test('a change of roles holds at once', async () => {
  const {admin, id, session} = await joined()
  expect((await session.get('/staff/people')).status).toBe(403)
  await admin.patch(`/staff/people/${id}`, {roles: ['admin']})
  expect((await session.get('/staff/people')).status).toBe(200)
})

test('an administrator cannot lock themselves out', async () => {
  const admin = await newStaff(app)
  const own = `/staff/people/${admin.person.id.toUpperCase()}`
  expect((await admin.delete(own)).status).toBe(409)
  expect((await admin.post(`${own}/reset`)).status).toBe(409)
  expect((await admin.patch(own, {roles: ['content']})).status).toBe(409)
})

test.runIf(onPostgres)('the command invites the first person', async () => {
  app.clock.set(new Date().toISOString())
  const env = {DATABASE_URL: app.databaseUrl!, PUBLIC_URL: 'https://example.org'}
  const command = roadside(['staff', 'add', 'First@Example.org'], env)
  expect(await command.exitCode).toBe(0)
  expect(command.output()).toContain('https://example.org/staff/#/join/')
  const {body} = await app.guest.post('/staff/invitation', {token: tokenOf(command.output())})
  expect(body.email).toBe('first@example.org')
})
