import {DAY_MS} from '@roadside/core/calendar'
import {MAX_YEARS_AHEAD, membershipSchema} from '@roadside/core/contract/membership'
import {MAX_FAILED_PAYMENTS_A_DAY} from '@roadside/core/contract/payments'
import {beforeEach, expect, test} from 'vitest'

import {PASSWORD, type Member} from '../support/client'
import {problem, shopForFile} from './shop'

const shop = await shopForFile()
beforeEach(() => shop.clock.set('2027-03-05T10:00:00Z'))

const card = async (member: Member) => (await member.get('/me/membership')).body

async function paidMember(tier?: string) {
  const member = await shop.newUser()
  const checkout = await shop.join(member, tier)
  await shop.pay(checkout)
  return {member, checkout}
}

/** Moves the clock further than a session lasts. */
async function signInOn(day: string, member: Member) {
  shop.clock.set(`${day}T10:00:00Z`)
  const {body} = await shop.guest.post('/auth/session', {
    email: member.user.email,
    password: PASSWORD,
  })
  return {...member, ...shop.withToken(body.token)}
}

test('joining is pending until the capture, then a year from today', async () => {
  const member = await shop.newUser({language: 'sr-Cyrl'})
  expect(await card(member)).toBeNull()
  await shop.pay(await shop.join(member), 'refused')
  expect(await card(member)).toBeNull()

  const checkout = await shop.join(member)
  expect(await card(member)).toMatchObject({status: 'pending', memberNumber: null})
  await shop.pay(checkout)
  const {memberNumber} = (await member.get('/me')).body
  expect(memberNumber).toMatch(/^\d{10}$/)
  expect(membershipSchema.parse(await card(member))).toMatchObject({
    status: 'active',
    holderName: 'Ime Prezime',
    memberNumber,
    tier: 'plus',
    validFrom: '2027-03-05',
    validTo: '2028-03-05',
    paymentId: checkout.paymentId,
  })
  const texts = (await shop.mailsTo(member)).map(({text}) => text)
  expect(texts).toContainEqual(expect.stringContaining('Чланство важи до: 5. 3. 2028.'))
})

test('a pending or refused renewal disturbs nothing, and a paid one counts once', async () => {
  const {member} = await paidMember()
  const running = await card(member)
  const refused = await shop.join(member, 'premium')
  expect(await card(member)).toEqual(running)
  await shop.pay(refused, 'refused')
  expect(await card(member)).toEqual(running)

  const renewal = await shop.join(member, 'premium')
  await shop.pay(renewal)
  await shop.deliver(shop.reportOn(renewal))
  const {memberNumber, validFrom} = running
  const renewed = {memberNumber, validFrom, tier: 'plus', validTo: '2029-03-05'}
  expect(await card(member)).toMatchObject(renewed)
})

test('a lapsed membership is renewed from today', async () => {
  const first = await paidMember()
  expect((await card(await signInOn('2028-03-05', first.member))).status).toBe('active')
  const member = await signInOn('2028-03-06', first.member)
  const renewal = await shop.join(member)
  expect((await card(member)).status).toBe('expired')
  await shop.pay(renewal)
  expect(await card(member)).toMatchObject({validFrom: '2028-03-06', validTo: '2029-03-06'})
})

test('one year at a higher tier raises that year and the 30 days before it, no others', async () => {
  const {member} = await paidMember('basic')
  for (const tier of ['basic', 'premium']) await shop.pay(await shop.join(member, tier))
  const tiers = []
  for (const day of ['2027-03-05', '2028-03-05', '2029-02-02', '2029-02-03', '2030-03-06']) {
    tiers.push((await card(await signInOn(day, member))).tier)
  }
  expect(tiers).toEqual(['basic', 'basic', 'basic', 'premium', 'premium'])
})

test('a lower tier begins when the higher one that was paid for ends', async () => {
  const {member} = await paidMember('premium')
  await shop.pay(await shop.join(member, 'basic'))
  expect((await card(member)).tier).toBe('premium')
  expect((await card(await signInOn('2028-03-06', member))).tier).toBe('basic')
})

test('another tier replaces an open payment, until the bank has the card', async () => {
  const member = await shop.newUser()
  const basic = await shop.join(member, 'basic')
  expect(await shop.join(member, 'basic')).toEqual(basic)
  const plus = await shop.join(member, 'plus')
  expect((await member.get(`/payments/${basic.paymentId}`)).body.failure).toBe('cancelled')
  await shop.pay(plus, 'slow')
  expect(await member.post('/payments', shop.membershipBody('basic'))).toMatchObject(
    problem(409, 'payment-in-progress', {paymentId: plus.paymentId})
  )
})

test('a price other than ours starts nothing', async () => {
  const member = await shop.newUser()
  const {priceRsd, ...body} = shop.membershipBody()
  const answer = await member.post('/payments', {...body, priceRsd: 1})
  expect(answer).toMatchObject(problem(409, 'price-changed', {priceRsd}))
  expect((await member.get('/payments')).body).toEqual([])
})

test('years paid ahead and failures in a day are limited', async () => {
  const [keen, unlucky] = [await shop.newUser(), await shop.newUser()]
  const again = (member: Member) => member.post('/payments', shop.membershipBody())
  for (let year = 0; year < MAX_YEARS_AHEAD; year++) await shop.pay(await shop.join(keen))
  expect(await again(keen)).toMatchObject(problem(409, 'paid-far-ahead'))

  for (let tries = 0; tries < MAX_FAILED_PAYMENTS_A_DAY; tries++) {
    await unlucky.post(`/payments/${(await shop.join(unlucky)).paymentId}/cancel`)
  }
  expect(await again(unlucky)).toMatchObject(problem(429, 'too-many-failed-payments'))
  shop.clock.advance(DAY_MS)
  expect((await again(unlucky)).status).toBe(201)
})

test('a refund takes back its own year and no other', async () => {
  const first = await paidMember('premium')
  const member = await signInOn('2028-02-01', first.member)
  const renewal = await shop.join(member, 'basic')
  await shop.pay(renewal)
  await shop.pay(first.checkout, 'refund')
  expect(await card(member)).toMatchObject({tier: 'basic', validTo: '2029-02-01'})
  await shop.pay(renewal, 'refund')
  expect(await card(member)).toBeNull()
})
