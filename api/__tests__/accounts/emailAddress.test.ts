import {randomUUID} from 'node:crypto'

import {DAY_MS} from '@roadside/core/calendar'
import {expect, test} from 'vitest'

import {appForFile} from '../support/app'
import {PASSWORD} from '../support/client'
import {everyRow} from '../support/database'
import {tokenIn} from '../support/smtp'

const app = await appForFile()
const newAddress = () => `n${randomUUID()}@example.com`
const confirm = (token) => app.guest.post('/auth/email/confirm', {token})
const signIn = (email) => app.guest.post('/auth/session', {email, password: PASSWORD})

async function tokenFor(email) {
  await app.runJobs()
  return tokenIn(app.confirmations.findLast(({to}) => to === email))
}

async function askToChange(member, email = newAddress()) {
  expect((await member.put('/me/email', {email, currentPassword: PASSWORD})).status).toBe(204)
  return {email, token: await tokenFor(email)}
}

test('a new user is signed in at once, and confirms the address by a link that works once', async () => {
  const member = await app.newUser()
  const {email, emailConfirmed} = member.user
  const token = await tokenFor(email)
  expect(emailConfirmed).toBe(false)
  expect(JSON.stringify(await everyRow(app.db))).not.toContain(token)
  expect((await app.guest.post('/auth/email/check', {token})).body).toEqual({email})
  const answers = await Promise.all([confirm(token), confirm(token)])
  expect(answers.map(({status}) => status).sort()).toEqual([204, 400])
  expect((await member.get('/me')).body.emailConfirmed).toBe(true)
})

test('an expired link is replaced on request, five times an hour', async () => {
  const member = await app.newUser()
  const old = await tokenFor(member.user.email)
  app.clock.advance(7 * DAY_MS)
  expect((await confirm(old)).body.type).toBe('/problems/invalid-link')
  const statuses = []
  while (statuses.length < 6) statuses.push((await member.post('/me/email/confirmation')).status)
  expect(statuses).toEqual([204, 204, 204, 204, 204, 429])
  expect((await confirm(await tokenFor(member.user.email))).status).toBe(204)
})

test('the address changes once the new one confirms; the old is told and loses its links', async () => {
  const member = await app.newUser({language: 'en'})
  const old = member.user.email
  await app.guest.post('/auth/password-reset', {email: old})
  const {email, token} = await askToChange(member)
  const reset = tokenIn(app.mails.at(-1))
  expect((await member.get('/me')).body.email).toBe(old)

  await confirm(token)
  await app.runJobs()
  expect((await member.get('/me')).body).toMatchObject({email, emailConfirmed: true})
  expect([(await signIn(old)).status, (await signIn(email)).status]).toEqual([401, 200])
  expect(app.mails.at(-1)).toMatchObject({to: old, text: expect.stringContaining('n***@example')})
  expect((await app.guest.post('/auth/password-reset/check', {token: reset})).status).toBe(400)
})

test('a later request, or a new password, voids the link', async () => {
  const member = await app.newUser()
  const [mistyped, meant] = [await askToChange(member), await askToChange(member)]
  expect((await confirm(mistyped.token)).status).toBe(400)
  await member.put('/me/password', {currentPassword: PASSWORD, newPassword: 'a new password'})
  expect((await confirm(meant.token)).status).toBe(400)
})

test('a change needs the password, and an address that is still free', async () => {
  const [member, other] = [await app.newUser(), await app.newUser()]
  const refusal = async (email, currentPassword) =>
    (await member.put('/me/email', {email, currentPassword})).body.type
  expect(await refusal(newAddress(), 'a guess')).toBe('/problems/wrong-password')
  expect(await refusal(other.user.email, PASSWORD)).toBe('/problems/email-taken')
  const {email, token} = await askToChange(member)
  await app.newUser({email})
  expect((await confirm(token)).body.type).toBe('/problems/email-taken')
})
