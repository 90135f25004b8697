import {HOUR_MS, MINUTE_MS} from '@roadside/core/calendar'
import {afterAll, expect, test} from 'vitest'

import {smtpDelivery} from '../../src/mail/smtp'
import {appForFile} from '../support/app'
import {PASSWORD} from '../support/client'
import {everyRow} from '../support/database'
import {tokenIn, startSmtp} from '../support/smtp'

const smtp = await startSmtp()
afterAll(smtp.close)
const app = await appForFile({
  settings: {publicUrl: 'https://app.example.com', logLevel: 'silent'},
  deliverMail: smtpDelivery({url: smtp.url, from: 'Pomoć <help@example.com>'}),
})

const ask = (email) => app.guest.post('/auth/password-reset', {email})
const confirm = (token) =>
  app.guest.post('/auth/password-reset/confirm', {token, password: 'a new password'})
const signIn = (email, password) => app.guest.post('/auth/session', {email, password})

async function mailedToken(email) {
  await ask(email)
  await app.runJobs()
  return tokenIn(smtp.to(email).at(-1))
}

test.each([
  ['sr-Latn', 'Nova lozinka za Pomoć na putu'],
  ['sr-Cyrl', 'Нова лозинка за Помоћ на путу'],
  ['en', 'A new password for Pomoć na putu'],
])("the mail comes in the user's language, %s", async (language, subject) => {
  const {user} = await app.newUser({language})
  const token = await mailedToken(user.email)
  expect(smtp.to(user.email)).toMatchObject([{subject, from: 'help@example.com'}])
  expect(smtp.to(user.email)[0].text).toContain(
    `https://app.example.com/account/reset#token=${token}`
  )
  expect(JSON.stringify(await everyRow(app.db))).not.toContain(token)
})

test('the link works once and shuts out whoever had the account before', async () => {
  const before = await app.newUser()
  const {email} = before.user
  const [earlier, token] = [await mailedToken(email), await mailedToken(email)]

  const answers = await Promise.all([confirm(token), confirm(token)])
  expect(answers.map(({status}) => status).sort()).toEqual([200, 400])
  expect((await confirm(earlier)).body.type).toBe('/problems/invalid-reset-link')
  expect((await before.get('/me')).status).toBe(401)
  expect((await signIn(email, PASSWORD)).status).toBe(401)
  expect((await signIn(email, 'a new password')).status).toBe(200)
})

test('a check names the account and leaves the link unspent, until it is used', async () => {
  const {email} = (await app.newUser()).user
  const token = await mailedToken(email)
  const check = async () => (await app.guest.post('/auth/password-reset/check', {token})).body
  expect(await check()).toEqual({email})
  expect((await confirm(token)).status).toBe(200)
  expect((await check()).type).toBe('/problems/invalid-reset-link')
})

test('the link expires after an hour', async () => {
  const token = await mailedToken((await app.newUser()).user.email)
  app.clock.advance(HOUR_MS)
  expect((await confirm(token)).body.type).toBe('/problems/invalid-reset-link')
})

test('an unknown address gets the same answer and no mail', async () => {
  expect((await ask('nobody@example.com')).status).toBe(204)
  await app.runJobs()
  expect(smtp.to('nobody@example.com')).toEqual([])
})

test('a busy mail server delays the mail and loses nothing', async () => {
  const {email} = (await app.newUser()).user
  smtp.busy = true
  await ask(email)
  await app.runJobs()
  smtp.busy = false
  expect(smtp.to(email)).toEqual([])

  app.clock.advance(MINUTE_MS)
  await app.runJobs()
  expect(smtp.to(email)).toHaveLength(1)
  expect((await confirm(tokenIn(smtp.to(email)[0]))).status).toBe(200)
})

test('an inbox gets five links an hour, and the first still works', async () => {
  const {email} = (await app.newUser()).user
  const first = await mailedToken(email)
  const statuses = []
  for (let count = 0; count < 5; count++) statuses.push((await ask(email)).status)
  expect(statuses).toEqual([204, 204, 204, 204, 429])
  expect((await confirm(first)).status).toBe(200)
})
