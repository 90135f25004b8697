import {addDays, addYear} from '@roadside/core/calendar'
import {expect, test} from 'vitest'

import {SAMPLE_PRODUCTS} from '../../src/stand-in/content/insuranceProducts'
import {audit} from './audit'
import {CASCO, problem, shopForFile} from './shop'

const shop = await shopForFile()
const pay = (buyer, policyId, secondPolicy?: boolean) =>
  buyer.post('/payments', {purpose: 'insurance', policyId, secondPolicy})
const post = (buyer, change) =>
  buyer.post('/policies', {...CASCO, startDate: shop.today(), ...change})

test('a refused try stops asking to be paid once the car is insured under another name', async () => {
  const {buyer, id, checkout, payment} = await shop.atCardPage({insuredName: 'Petar Petrovič Jr'})
  await shop.pay(checkout, 'refused')
  const later = await shop.draft(buyer, {insuredName: 'Petar Petrović'})
  await shop.pay(await shop.checkOut(buyer, later.id))
  expect((await buyer.get('/policies')).body).toMatchObject([{id: later.id, status: 'paid'}])
  expect(await payment()).toMatchObject({failure: 'refused', givenUp: true})
  expect(await pay(buyer, id)).toMatchObject(problem(409, 'policy-cancelled'))
})

test('two cards at the bank for one car buy one policy, and the other money goes back', async () => {
  const {buyer, checkout, payment} = await shop.atCardPage()
  const second = await shop.checkOut(buyer, (await shop.draft(buyer)).id)
  await shop.pay(checkout, 'slow')
  await shop.pay(second)
  await shop.wait(10_000)
  expect((await payment()).status).toBe('refunded')
  expect((await buyer.get('/policies')).body).toMatchObject([{status: 'paid'}])
  expect((await audit(shop.db, shop.bank.ledger.orders)).discrepancies).toEqual([])
})

test('one card page is open for one cover, and none while the bank decides', async () => {
  const {buyer, id, payment} = await shop.atCardPage()
  const other = await shop.draft(buyer, {insuredName: 'Auto 021 d.o.o.'})
  const {body: second} = await pay(buyer, other.id, false)
  expect((await payment()).failure).toBe('cancelled')
  await shop.pay(second, 'slow')
  expect(await pay(buyer, id, false)).toMatchObject(
    problem(409, 'payment-in-progress', {paymentId: second.paymentId})
  )
})

test('cover that is paid is sold again only to a buyer who wants that', async () => {
  const {buyer, checkout, policy} = await shop.atCardPage()
  await shop.pay(checkout)
  const insured = problem(409, 'already-insured', {policyNumber: (await policy()).policyNumber})
  expect(await post(buyer, {insuredName: 'Petrović & sin', secondPolicy: false})).toMatchObject(
    insured
  )
  const {id} = await shop.draft(buyer, {insuredName: 'Petrović & sin'})
  expect(await pay(buyer, id, false)).toMatchObject(insured)
  await shop.pay((await pay(buyer, id, true)).body)
  expect((await buyer.get('/policies')).body).toMatchObject([{status: 'paid'}, {status: 'paid'}])
})

test('full casco on a car with mini casco is asked about, on a retry too', async () => {
  const full = {productId: 'full-casco', priceRsd: 38_000}
  const {buyer, id, checkout} = await shop.atCardPage(full)
  await shop.pay(checkout, 'refused')
  const mini = await shop.checkOut(buyer, (await shop.draft(buyer)).id)
  await shop.pay(mini, 'slow')
  expect(await pay(buyer, id, false)).toMatchObject(problem(409, 'payment-in-progress'))
  await shop.wait(10_000)
  const insured = problem(409, 'already-insured', {productName: 'Mini casco'})
  expect(await post(buyer, {...full, secondPolicy: false})).toMatchObject(insured)
  expect(await pay(buyer, id, false)).toMatchObject(insured)
  await shop.pay(await shop.checkOut(buyer, id))
  expect((await buyer.get('/policies')).body).toMatchObject([{status: 'paid'}, {status: 'paid'}])
})

test('an older try that is moved onto paid days is refused, whoever calls', async () => {
  const trip = (from: number) => ({
    ...{productId: 'travel-plus', tierName: 'Standard', priceRsd: 4900},
    ...{startDate: addDays(shop.today(), from), endDate: addDays(shop.today(), from + 2)},
  })
  const {buyer, id, checkout} = await shop.atCardPage(trip(0))
  await shop.pay(checkout, 'refused')
  await shop.pay(await shop.checkOut(buyer, (await shop.draft(buyer, trip(10))).id))
  await buyer.patch(`/policies/${id}`, {startDate: trip(9).startDate})
  expect(await pay(buyer, id)).toMatchObject(problem(409, 'already-insured'))
  expect(await post(buyer, {...trip(0), insuredName: 'Ana Ilić, Marko Ilić'})).toMatchObject(
    problem(400, 'invalid-input', {detail: expect.stringContaining('one person')})
  )
})

test('a limit cut at the same price is sold only to one who has seen it', async () => {
  const [{tiers}] = (await shop.guest.get('/insurance-products')).body
  const {termsVersion} = tiers[0]
  const {buyer, id, checkout, policy} = await shop.atCardPage({termsVersion})
  await shop.pay(checkout, 'refused')
  const description = {sr: 'Покриће до 10 RSD', en: 'Cover up to 10 RSD'}
  await shop.withCasco({tiers: [{...SAMPLE_PRODUCTS[0].tiers[0], description}]}, async () => {
    const changed = problem(409, 'terms-changed', {cover: {tierDescription: description.en}})
    expect(await post(buyer, {termsVersion, plate: 'NS456CD'})).toMatchObject(changed)
    const retry = await pay(buyer, id)
    expect(retry).toMatchObject(changed)
    expect(await buyer.patch(`/policies/${id}`, {termsVersion: 'other'})).toMatchObject(changed)
    await buyer.patch(`/policies/${id}`, {termsVersion: retry.body.cover.termsVersion})
    await shop.pay(await shop.checkOut(buyer, id))
  })
  expect(await policy()).toMatchObject({status: 'paid', tierDescription: description.en})
})

test('a year is sold only with the last day that the buyer saw', async () => {
  const member = await shop.newUser()
  const validTo = addYear(shop.today())
  const order = {...shop.membershipBody('basic'), validTo}
  await shop.pay((await member.post('/payments', order)).body)
  expect(await member.post('/payments', order)).toMatchObject(
    problem(409, 'period-changed', {validTo: addYear(validTo)})
  )

  await shop.pay(await shop.join(member, 'premium'))
  expect((await member.get('/me/membership')).body.periods).toEqual([
    {tier: 'basic', validFrom: shop.today(), validTo},
    {tier: 'premium', validFrom: addDays(validTo, 1), validTo: addYear(validTo)},
  ])
})

test('a refused fee can be given up, and stays refused in the books', async () => {
  const member = await shop.newUser()
  const checkout = await shop.join(member)
  await shop.pay(checkout, 'refused')
  const {body} = await member.post(`/payments/${checkout.paymentId}/cancel`)
  expect(body).toMatchObject({failure: 'refused', givenUp: true})
})
