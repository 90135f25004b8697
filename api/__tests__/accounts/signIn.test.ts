import {DAY_MS} from '@roadside/core/calendar'
import {eq} from 'drizzle-orm'
import {describe, expect, test} from 'vitest'

import {sessions, users} from '../../src/accounts/tables'
import {appForFile} from '../support/app'
import {PASSWORD} from '../support/client'
import {everyRow} from '../support/database'

const app = await appForFile()
const signIn = (email, password = PASSWORD) => app.guest.post('/auth/session', {email, password})
const register = (fields) =>
  app.guest.post('/auth/register', {
    email: 'new@example.com',
    password: PASSWORD,
    displayName: 'Ime',
    ...fields,
  })

describe('registration', () => {
  test('an address is the same whatever its case or surrounding spaces', async () => {
    const {user} = await app.newUser({email: '  Vozac@Example.COM '})
    expect(user).toMatchObject({email: 'vozac@example.com', language: 'en', memberNumber: null})
    expect((await signIn('VOZAC@example.com\t')).body.user).toEqual(user)
    const again = await register({email: 'vozac@EXAMPLE.com'})
    expect(again.body).toMatchObject({status: 409, errors: [{field: 'email'}]})
  })

  test('parallel registrations of one address make one account', async () => {
    const answers = await Promise.all([1, 2, 3].map(() => register({email: 'race@example.com'})))
    expect(answers.map(({status}) => status).sort()).toEqual([201, 409, 409])
  })

  test('a password has 8 to 128 characters of any kind', async () => {
    for (const password of ['a'.repeat(7), 'a'.repeat(129)]) {
      expect((await register({password})).body.errors[0].field).toBe('password')
    }
    for (const password of ['aaaaaaaa', 'ж'.repeat(128), 'čačak čačak'.normalize('NFD')]) {
      const {user} = await app.newUser({password})
      expect((await signIn(user.email, password.normalize('NFC'))).status).toBe(200)
    }
  })

  test('neither the password nor the token is stored', async () => {
    const {user, token} = await app.newUser()
    const rows = await app.db
      .select()
      .from(users)
      .innerJoin(sessions, eq(sessions.userId, users.id))
      .where(eq(users.id, user.id))
    expect(rows[0].users.passwordHash).toMatch(/^\$argon2id\$/)
    expect(JSON.stringify(rows)).not.toContain(token)
    expect(JSON.stringify(rows)).not.toContain(PASSWORD)
  })
})

describe('sessions', () => {
  test('an unknown address and a wrong password get the same answer', async () => {
    const {user} = await app.newUser()
    const wrong = await signIn(user.email, 'not the password')
    expect(wrong.status).toBe(401)
    expect((await signIn('nobody@example.com')).body).toEqual(wrong.body)
  })

  test('signing out ends that session only', async () => {
    const phone = await app.newUser()
    const tablet = app.withToken((await signIn(phone.user.email)).body.token)
    expect((await phone.delete('/auth/session')).status).toBe(204)
    expect((await phone.get('/me')).status).toBe(401)
    expect((await tablet.get('/me')).status).toBe(200)
  })

  test('an idle session expires, and is then cleared away', async () => {
    const member = await app.newUser()
    app.clock.advance(180 * DAY_MS)
    expect((await member.get('/me')).status).toBe(401)
    await app.runJobs()
    expect(await app.db.$count(sessions, eq(sessions.userId, member.user.id))).toBe(0)
  })

  test('changing the password needs the current one and ends every session', async () => {
    const member = await app.newUser()
    const change = (currentPassword) =>
      member.put('/me/password', {currentPassword, newPassword: 'a new password'})
    expect((await change('a guess')).body).toMatchObject({
      status: 403,
      errors: [{field: 'currentPassword'}],
    })

    const {body} = await change(PASSWORD)
    expect((await member.get('/me')).status).toBe(401)
    expect((await app.withToken(body.token).get('/me')).status).toBe(200)
    expect((await signIn(member.user.email)).status).toBe(401)
    expect((await signIn(member.user.email, 'a new password')).status).toBe(200)
  })
})

describe('the profile', () => {
  test('only the name and the language can be changed', async () => {
    const member = await app.newUser()
    const change = {displayName: ' Име Презиме ', language: 'sr-Cyrl'}
    await member.patch('/me', {...change, email: 'other@example.com', memberNumber: '1'})
    const expected = {...member.user, displayName: 'Име Презиме', language: 'sr-Cyrl'}
    expect((await member.get('/me')).body).toEqual(expected)
    expect((await member.patch('/me', {})).body).toEqual(expected)
  })

  test('deletion leaves no trace of the user in any table, and frees the address', async () => {
    const member = await app.newUser()
    await member.post('/vehicles', {plate: 'NS777XY'})
    await member.post('/help-requests', {
      type: 'towing',
      channel: 'call',
      plate: 'NS777XY',
      sentAt: '2027-03-05T10:00:00Z',
    })
    const traces = new RegExp(`${member.user.id}|${member.user.email}|NS777XY`)
    expect(JSON.stringify(await everyRow(app.db))).toMatch(traces)

    expect((await member.delete('/me')).status).toBe(204)
    expect(JSON.stringify(await everyRow(app.db))).not.toMatch(traces)
    expect((await member.get('/me')).status).toBe(401)
    expect((await register({email: member.user.email})).status).toBe(201)
  })
})
