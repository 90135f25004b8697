import {randomUUID} from 'node:crypto'

import {addDays, DAY_MS} from '@roadside/core/calendar'
import {MAX_UNPAID_POLICIES, policySchema} from '@roadside/core/contract/policies'
import {beforeEach, expect, test} from 'vitest'

import {SAMPLE_PRODUCTS} from '../../src/stand-in/content/insuranceProducts'
import {CASCO, problem, shopForFile} from './shop'

const shop = await shopForFile()
const buyer = await shop.newUser()
beforeEach(() => shop.clock.set('2027-03-05T10:00:00Z'))

const post = (overrides: object, as = buyer) =>
  as.post('/policies', {...CASCO, startDate: '2027-03-05', ...overrides})

const products = (await shop.guest.get('/insurance-products')).body
const travel = products.find(({category}: {category: string}) => category === 'travel')
const TRIP = {
  productId: travel.id,
  tierName: travel.tiers[0].name,
  priceRsd: travel.tiers[0].priceRsd,
}
const DEARER = {tiers: [{...SAMPLE_PRODUCTS[0].tiers[0], priceRsd: {para: 950_050}}]}

test('a policy is drawn up for a year, with the product as it is sold', async () => {
  const {status, body} = await post({insuredName: '  Đurđa  O’Prezime-Ćirić ', plate: 'ша 045 кл'})
  expect(status).toBe(201)
  expect(policySchema.parse(body)).toMatchObject({
    productName: 'Mini casco',
    tierName: 'Basic',
    terms: products[0].terms,
    coverage: products[0].coverage,
    insuredName: 'Đurđa O’Prezime-Ćirić',
    plate: 'ŠA045KL',
    endDate: '2028-03-05',
    priceRsd: 8900,
    status: 'pending',
    policyNumber: null,
    paymentId: null,
  })
})

test.each(['Basic', 'Osnovni', 'Основни'])('the tier may be called %s', async (tierName) => {
  const {id} = (await post({tierName})).body
  const read = await buyer.get(`/policies/${id}`, {'accept-language': 'sr-Cyrl'})
  expect(read.body).toMatchObject({productName: 'Мини каско', tierName: 'Основни'})
})

test.each([
  ['startDate', {startDate: '2027-03-04'}],
  ['startDate', {startDate: '2027-05-05'}],
  ['startDate', {startDate: '2027-02-30'}],
  ['endDate', TRIP],
  ['endDate', {...TRIP, endDate: '2027-04-04'}],
  ['plate', {plate: null}],
  ['insuredName', {insuredName: '<b>Ime</b>'}],
  ['insuredName', {insuredName: 'Ime\0'}],
  ['termsAccepted', {termsAccepted: false}],
  ['priceRsd', {priceRsd: '8900'}],
])('%s is refused in %j', async (field, overrides) => {
  const {status, body} = await post(overrides)
  expect({status, type: body.type, field: body.errors[0].field}).toEqual({
    status: 400,
    type: '/problems/invalid-input',
    field,
  })
})

test('today is Belgrade’s, and the refusal is in the buyer’s language', async () => {
  shop.clock.set('2027-03-05T23:30:00Z')
  const input = {...CASCO, startDate: '2027-03-05'}
  const {body} = await buyer.post('/policies', input, {'accept-language': 'sr-Latn'})
  expect(body.detail).toBe('Osiguranje može da počne najranije danas, 6. 3. 2027.')
})

test('a trip keeps its own dates and no vehicle, and its length when it is moved', async () => {
  const {body} = await post({...TRIP, endDate: '2027-04-03'})
  expect(body).toMatchObject({endDate: '2027-04-03', plate: null})
  const moved = await buyer.patch(`/policies/${body.id}`, {startDate: '2027-03-07'})
  expect(moved.body).toMatchObject({startDate: '2027-03-07', endDate: '2027-04-05'})
})

test('the server sets the price, and sells only what is in the catalogue', async () => {
  expect(await post({priceRsd: 8899.999})).toMatchObject(
    problem(409, 'price-changed', {priceRsd: 8900})
  )
  expect(await post({productId: 'none'})).toMatchObject(problem(409, 'not-on-sale'))
  expect(await post({tierName: 'Gold'})).toMatchObject(problem(409, 'not-on-sale'))
})

test('a repeat leaves the card page open, and an edit closes it', async () => {
  const id = randomUUID()
  const sale = await shop.atCardPage({id})
  await post({id, tierName: 'Osnovni'}, sale.buyer)
  expect((await sale.payment()).status).toBe('created')

  await post({id, tierName: 'Standard', priceRsd: 13_900}, sale.buyer)
  expect(await sale.payment()).toMatchObject({status: 'failed', failure: 'cancelled'})
  expect((await sale.buyer.get('/policies')).body).toMatchObject([{id, priceRsd: 13_900}])
  expect(shop.orderOf(await shop.checkOut(sale.buyer, id)).amount).toBe(1_390_000)
})

test('a paid policy cannot be changed, cancelled or paid again', async () => {
  const {buyer, id, checkout, policy} = await shop.atCardPage()
  await shop.pay(checkout)
  const paid = await policy()
  for (const answer of [
    await post({id, plate: 'NS456CD'}, buyer),
    await buyer.patch(`/policies/${id}`, {startDate: '2027-03-09'}),
    await buyer.post(`/policies/${id}/cancel`),
    await buyer.post('/payments', {purpose: 'insurance', policyId: id}),
    await buyer.post(`/payments/${checkout.paymentId}/cancel`),
  ]) {
    expect(answer).toMatchObject(problem(409, 'already-paid', {paymentId: checkout.paymentId}))
  }
  await shop.withCasco(DEARER, async () => {
    expect((await post({id}, buyer)).body).toEqual(paid)
  })
})

test('a retry asks for a new date and the new price, one after the other', async () => {
  const {buyer, id, checkout, policy} = await shop.atCardPage()
  await shop.pay(checkout, 'refused')
  shop.clock.advance(DAY_MS)
  const retry = () => buyer.post('/payments', {purpose: 'insurance', policyId: id})
  const patch = (change: object) => buyer.patch(`/policies/${id}`, change)

  await shop.withCasco(DEARER, async () => {
    expect(await retry()).toMatchObject(problem(409, 'start-date-passed'))
    expect((await patch({startDate: addDays(shop.today(), -1)})).status).toBe(400)
    await patch({startDate: shop.today()})
    expect(await retry()).toMatchObject(problem(409, 'price-changed', {priceRsd: 9500.5}))
    expect(await patch({priceRsd: 1})).toMatchObject(problem(409, 'price-changed'))
    await patch({priceRsd: 9500.5})
    await shop.pay((await retry()).body)
  })
  expect(await policy()).toMatchObject({status: 'paid', endDate: '2028-03-06', priceRsd: 9500.5})
})

test('terms that have since been replaced are not sold, until the new ones are accepted', async () => {
  const {buyer, id, checkout, policy} = await shop.atCardPage()
  await shop.pay(checkout, 'refused')
  await shop.withCasco({terms: {sr: 'Нови услови', en: 'New terms'}}, async () => {
    const retry = await buyer.post('/payments', {purpose: 'insurance', policyId: id})
    expect(retry).toMatchObject(problem(409, 'terms-changed'))
    await shop.draft(buyer, {id})
    await shop.pay(await shop.checkOut(buyer, id))
  })
  expect(await policy()).toMatchObject({status: 'paid', terms: 'New terms'})
})

test('a product that leaves the catalogue cannot be paid, and sold ones stay whole', async () => {
  const {buyer, checkout, policy} = await shop.atCardPage()
  await shop.pay(checkout)
  const sold = await policy()
  const {id: policyId} = await shop.draft(buyer)
  await shop.withCasco(null, async () => {
    const answer = await buyer.post('/payments', {purpose: 'insurance', policyId})
    expect(answer).toMatchObject(problem(409, 'not-on-sale'))
    expect(await policy()).toEqual(sold)
  })
})

test('a cancelled policy leaves the list and cannot be paid', async () => {
  const {buyer, id, payment} = await shop.atCardPage()
  expect((await buyer.post(`/policies/${id}/cancel`)).body.status).toBe('cancelled')
  expect((await buyer.post(`/policies/${id}/cancel`)).status).toBe(200)
  expect((await payment()).failure).toBe('cancelled')
  expect((await buyer.get('/policies')).body).toEqual([])
  const answer = await buyer.post('/payments', {purpose: 'insurance', policyId: id})
  expect(answer).toMatchObject(problem(409, 'policy-cancelled'))
})

test('another user’s policy and payment do not exist', async () => {
  const {id, checkout, payment} = await shop.atCardPage()
  for (const answer of [
    await buyer.get(`/policies/${id}`),
    await buyer.get(`/policies/${id}/certificate`),
    await buyer.patch(`/policies/${id}`, {startDate: '2027-03-09'}),
    await buyer.post(`/policies/${id}/cancel`),
    await post({id}),
    await buyer.post('/payments', {purpose: 'insurance', policyId: id}),
    await buyer.get(`/payments/${checkout.paymentId}`),
    await buyer.post(`/payments/${checkout.paymentId}/cancel`),
  ]) {
    expect(answer).toMatchObject(problem(404, 'not-found'))
  }
  expect((await payment()).status).toBe('created')
})

test('unpaid policies are limited, and listed newest first', async () => {
  const hoarder = await shop.newUser()
  const ids = []
  while (ids.length < MAX_UNPAID_POLICIES) ids.unshift((await shop.draft(hoarder)).id)
  expect(await post({}, hoarder)).toMatchObject(problem(409, 'too-many-unpaid-policies'))
  expect((await hoarder.get('/policies')).body).toMatchObject(ids.map((id) => ({id})))
})
