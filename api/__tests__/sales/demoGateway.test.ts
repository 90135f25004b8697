import {mkdtemp, rm} from 'node:fs/promises'
import {tmpdir} from 'node:os'
import {join} from 'node:path'

import {expect, onTestFinished, test, vi} from 'vitest'

import {Ledger, SLOW_BANK_MS} from '../../src/stand-in/gateway/ledger'
import {DEMO_ACCOUNT} from '../../src/stand-in/seed'
import {appForFile, startApp} from '../support/app'
import {CASCO, problem} from './shop'

const app = await appForFile({seed: true})
const POLICY = {...CASCO, startDate: '2027-03-05'}

async function atCardPage(payment: string, language = 'en') {
  await app.guest.put('/stand-in', {payment})
  const buyer = await app.newUser()
  const policyId = (await buyer.post('/policies', POLICY)).body.id
  const input = {purpose: 'insurance', policyId}
  const {body} = await buyer.post('/payments', input, {'accept-language': language})
  const status = async () => (await buyer.get(`/payments/${body.paymentId}`)).body.status
  return {...body, buyer, status}
}

test.each([
  ['approved', 'captured'],
  ['refused', 'failed'],
])('with the switch on %s, a GET of the page leaves the payment %s', async (payment, ending) => {
  const {redirectUrl, paymentId, status} = await atCardPage(payment)
  const {headers} = await fetch(redirectUrl, {redirect: 'manual'})
  expect(headers.get('location')).toBe(`/payment/${paymentId}`)
  expect(await status()).toBe(ending)
})

test('the slow bank calls back by itself once it has decided', async () => {
  const {redirectUrl, status} = await atCardPage('slow')
  await fetch(redirectUrl, {redirect: 'manual'})
  expect(await status()).toBe('created')
  app.clock.advance(SLOW_BANK_MS)
  await vi.waitFor(async () => expect(await status()).toBe('captured'), {timeout: 20_000})
})

test('the page asks in the buyer’s language, takes no card, and its buttons work', async () => {
  const {redirectUrl, status} = await atCardPage('ask', 'sr-Cyrl')
  const page = await (await fetch(redirectUrl)).text()
  for (const part of ['lang="sr-Cyrl"', 'Демо', 'Мини каско, Основни', '8.900,00 RSD']) {
    expect(page).toContain(part)
  }
  expect(page).not.toContain('<input')
  expect(await status()).toBe('created')
  const [, action = ''] = /"card-approve" formaction="(.+?)"/.exec(page) ?? []
  const form = {method: 'POST', body: new URLSearchParams(), redirect: 'manual'} as const
  await fetch(new URL(action, redirectUrl), form)
  expect(await status()).toBe('captured')
})

test('the page is on the address by which the phone reached the server', async () => {
  const {buyer, paymentId} = await atCardPage('ask')
  const headers = {host: 'laptop.example.com:4000', authorization: `Bearer ${buyer.token}`}
  const answer = await app.server.inject({url: `/api/payments/${paymentId}`, headers})
  expect(answer.json().redirectUrl).toMatch(/^http:\/\/laptop\.example\.com:4000\/stand-in\//)
})

test('the demo member has 20 days left, and renews to a year after that', async () => {
  await app.guest.put('/stand-in', {payment: 'approved'})
  const member = app.withToken((await app.guest.post('/auth/session', DEMO_ACCOUNT)).body.token)
  const card = async () => (await member.get('/me/membership')).body
  expect(await card()).toMatchObject({status: 'active', validTo: '2027-03-25'})
  const [{id: tier, priceRsd}] = (await member.get('/membership-tiers')).body
  const {body} = await member.post('/payments', {purpose: 'membership', tier, priceRsd})
  await fetch(body.redirectUrl, {redirect: 'manual'})
  expect(await card()).toMatchObject({status: 'active', validTo: '2028-03-25'})
})

test('the ledger outlives a restart, with a slow bank still to decide', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'ledger-'))
  onTestFinished(() => rm(folder, {recursive: true}))
  const file = join(folder, 'ledger.json')
  const before = new Ledger(() => 0, file)
  const order = before.open({
    orderId: 'A',
    amount: 100,
    currency: 'RSD',
    description: '',
    language: 'en',
    returnUrl: '/payment/a',
    expiresAt: '2027-03-05T10:00:00Z',
  })
  before.submitCard(order, 'slow')
  const after = new Ledger(() => SLOW_BANK_MS, file)
  expect(after.findByReference(order.reference)).toMatchObject({orderId: 'A', state: 'approved'})
})

test('with no gateway, buying is unavailable and nothing is issued', async () => {
  const bare = await startApp({seed: true, settings: {demo: false, gateway: null}})
  onTestFinished(bare.close)
  const buyer = await bare.newUser()
  const unavailable = problem(503, 'purchases-unavailable')
  expect((await bare.guest.get('/config')).body.purchasesAvailable).toBe(false)
  expect(await buyer.post('/policies', POLICY)).toMatchObject(unavailable)
  const membership = {purpose: 'membership', tier: 'basic', priceRsd: 1}
  expect(await buyer.post('/payments', membership)).toMatchObject(unavailable)
  expect((await buyer.get('/policies')).body).toEqual([])
})
