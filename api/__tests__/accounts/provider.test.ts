import {hash, randomUUID} from 'node:crypto'

import {UnsecuredJWT, decodeJwt} from 'jose'
import {OAuth2Server} from 'oauth2-mock-server'
import {afterAll, expect, test} from 'vitest'

import {appForFile, startApp} from '../support/app'
import {PASSWORD} from '../support/client'
import {tokenIn} from '../support/smtp'

async function startIssuer() {
  const server = new OAuth2Server()
  await server.issuer.keys.generate('RS256')
  await server.start(0, '127.0.0.1')
  server.issuer.url = `http://127.0.0.1:${server.address().port}`
  return server
}

const [provider, impostor] = [await startIssuer(), await startIssuer()]
afterAll(() => Promise.all([provider.stop(), impostor.stop()]))
const signInProvider = {name: 'Example ID', issuer: provider.issuer.url, clientId: 'roadside'}
const options = {now: new Date().toISOString(), settings: {signInProvider, logLevel: 'silent'}}
const app = await appForFile(options)

const idToken = (claims = {}, signer = provider) =>
  signer.issuer.buildToken({
    scopesOrTransform: (_header, payload) =>
      Object.assign(payload, {
        aud: 'roadside',
        sub: randomUUID(),
        email: `${randomUUID()}@example.com`,
        email_verified: true,
        ...claims,
      }),
  })
const exchange = async (token, on = app) =>
  on.guest.post('/auth/session', {providerToken: await token})
const signIn = (email, password) => app.guest.post('/auth/session', {email, password})

test('the first visit makes an account, and later ones find it even under a new address', async () => {
  const first = await exchange(idToken({sub: 'one', email: 'One@Example.com', name: 'Ime Prezime'}))
  expect(first.body.user).toMatchObject({
    email: 'one@example.com',
    displayName: 'Ime Prezime',
    hasPassword: false,
  })
  const later = await exchange(idToken({sub: 'one'}))
  expect((await app.withToken(later.body.token).get('/me')).body).toEqual(first.body.user)
  expect((await signIn('one@example.com', PASSWORD)).status).toBe(401)
})

const now = Math.floor(Date.now() / 1000)
test.each([
  ['for another app', () => idToken({aud: 'another'})],
  ['issued to another app', () => idToken({azp: 'another'})],
  ['for several apps, with none named', () => idToken({aud: ['roadside', 'another']})],
  ['of another issuer', () => idToken({iss: impostor.issuer.url})],
  ['signed with another key', () => idToken({iss: provider.issuer.url}, impostor)],
  ['expired', () => idToken({exp: now - 300})],
  ['issued long ago', () => idToken({iat: now - 1800})],
  ['with no subject', () => idToken({sub: undefined})],
  ['unsigned', async () => new UnsecuredJWT(decodeJwt(await idToken())).encode()],
  ['not a token', () => 'a.b.c'],
])('a token %s is refused', async (_name, token) => {
  expect((await exchange(token())).body.type).toBe('/problems/invalid-provider-token')
})

test('a token signs in only with the secret behind its nonce', async () => {
  const nonce = hash('sha256', 'secret')
  const token = await idToken({nonce, aud: ['roadside', 'another'], azp: 'roadside'})
  const statusOf = async (providerToken, nonce) =>
    (await app.guest.post('/auth/session', {providerToken, nonce})).status
  for (const copied of [undefined, nonce]) expect(await statusOf(token, copied)).toBe(401)
  expect(await statusOf(await idToken(), 'secret')).toBe(401)
  expect(await statusOf(token, 'secret')).toBe(200)
})

test.each([false, 'false', undefined])('email_verified %s takes over nothing', async (verified) => {
  const member = await app.newUser()
  const answer = await exchange(idToken({email: member.user.email, email_verified: verified}))
  expect(answer.body.type).toBe('/problems/provider-email-unverified')
  expect((await member.get('/me')).status).toBe(200)
})

test("whoever registered someone else's address is out once the owner arrives", async () => {
  const squatter = await app.newUser()
  const {email} = squatter.user
  expect((await exchange(idToken({email}))).status).toBe(200)
  expect((await squatter.get('/me')).status).toBe(401)
  expect((await signIn(email, PASSWORD)).status).toBe(401)
})

test('a member who has proven the address keeps the password', async () => {
  const {email, id} = (await app.newUser()).user
  await app.guest.post('/auth/password-reset', {email})
  await app.runJobs()
  const token = tokenIn(app.mails.at(-1))
  await app.guest.post('/auth/password-reset/confirm', {token, password: PASSWORD})

  expect((await exchange(idToken({email}))).body.user.id).toBe(id)
  expect((await signIn(email, PASSWORD)).status).toBe(200)
})

test('an issuer that is down is told apart from a bad token, and is tried again', async () => {
  const fresh = await startApp(options)
  const token = await idToken()
  const {port} = provider.address()
  await provider.stop()
  const whileDown = await exchange(token, fresh)
  provider.issuer.url = signInProvider.issuer
  await provider.start(port, '127.0.0.1')
  const afterwards = await exchange(token, fresh)
  await fresh.close()
  expect([whileDown.body.type, afterwards.status]).toEqual(['/problems/provider-unreachable', 200])
})
