import {HOUR_MS, MINUTE_MS} from '@roadside/core/calendar'
import {paymentSchema} from '@roadside/core/contract/payments'
import {eq} from 'drizzle-orm'
import {afterEach, describe, expect, test} from 'vitest'

import {payments, policies} from '../../src/sales/tables'
import {SLOW_BANK_MS} from '../../src/stand-in/gateway/ledger'
import {problem, shopForFile} from './shop'

const shop = await shopForFile()
const {bank} = shop
afterEach(() => bank.spoil())

describe('endings', () => {
  test('approved: one charge, a policy number and a receipt by mail', async () => {
    const {buyer, id, checkout, policy, payment} = await shop.atCardPage()
    expect(await payment()).toMatchObject({cardSubmitted: false, redirectUrl: checkout.redirectUrl})
    expect(await shop.checkOut(buyer, id)).toEqual(checkout)
    expect((await shop.pay(checkout)).status).toBe(204)

    const {state, orderId, reference, authorisationCode} = shop.orderOf(checkout)
    expect(state).toBe('captured')
    expect(paymentSchema.parse(await payment())).toMatchObject({
      status: 'captured',
      policyId: id,
      amountRsd: 8900,
      orderId,
      providerRef: reference,
      authorisationCode,
      redirectUrl: null,
      capturedAt: shop.services.now().toISOString(),
    })
    const {status, policyNumber} = await policy()
    expect([status, policyNumber]).toEqual(['paid', expect.stringMatching(/^P-2027-\d{10}$/)])
    const mails = await shop.mailsTo(buyer)
    expect(mails).toMatchObject([{subject: 'Payment successful: Mini casco, Basic'}])
    const receipt = ['was charged', policyNumber, orderId, authorisationCode, '8,900.00 RSD']
    for (const fact of [...receipt, '5 Mar 2027 11:00']) expect(mails[0]?.text).toContain(fact)
  })

  test('refused: the policy fails, and a retry pays it with a new order', async () => {
    const {buyer, id, checkout, policy, payment} = await shop.atCardPage()
    await shop.pay(checkout, 'refused')
    expect(await payment()).toMatchObject({status: 'failed', failure: 'refused'})
    expect((await policy()).status).toBe('failed')
    expect((await shop.mailsTo(buyer))[0]?.text).toContain('was not charged')

    const retry = await shop.checkOut(buyer, id)
    await shop.deliver(shop.reportOn(checkout))
    expect(await policy()).toMatchObject({status: 'pending', paymentId: retry.paymentId})
    await shop.pay(retry)
    expect((await policy()).status).toBe('paid')
    const listed = (await buyer.get('/payments')).body
    expect(listed).toMatchObject([{status: 'captured'}, {status: 'failed'}])
  })

  test('slow: it cannot be given up, and settles with no callback', async () => {
    const {buyer, id, checkout, payment} = await shop.atCardPage()
    await shop.pay(checkout, 'slow')
    expect(await payment()).toMatchObject({status: 'created', cardSubmitted: true})
    const busy = problem(409, 'payment-in-progress', {paymentId: checkout.paymentId})
    expect(await buyer.post(`/payments/${checkout.paymentId}/cancel`)).toMatchObject(busy)
    expect(await buyer.post(`/policies/${id}/cancel`)).toMatchObject(busy)
    await shop.wait(SLOW_BANK_MS)
    expect((await payment()).status).toBe('captured')
  })

  test('abandoned: it expires after 20 minutes', async () => {
    const {buyer, policy, payment} = await shop.atCardPage()
    await shop.wait(19 * MINUTE_MS)
    expect((await payment()).status).toBe('created')
    await shop.wait(3 * MINUTE_MS)
    expect(await payment()).toMatchObject({failure: 'expired', cardSubmitted: false})
    expect((await policy()).status).toBe('failed')
    expect(await shop.mailsTo(buyer)).toMatchObject([{text: expect.stringMatching(/in time/)}])
  })

  test('a page past its deadline is replaced even before the job has seen it', async () => {
    const {buyer, id, checkout, payment} = await shop.atCardPage()
    shop.clock.advance(20 * MINUTE_MS)
    expect((await shop.checkOut(buyer, id)).paymentId).not.toBe(checkout.paymentId)
    expect((await payment()).failure).toBe('expired')
  })

  test('cancelled: the card page is closed too', async () => {
    const {buyer, checkout} = await shop.atCardPage()
    const {body} = await buyer.post(`/payments/${checkout.paymentId}/cancel`)
    expect(body).toMatchObject({status: 'failed', failure: 'cancelled', redirectUrl: null})
    await shop.wait(1000)
    expect(shop.orderOf(checkout).state).toBe('cancelled')
  })

  test('a refund of the paying charge withdraws the policy for good', async () => {
    const {buyer, id, checkout, policy, payment} = await shop.atCardPage()
    await shop.pay(checkout)
    const stale = shop.reportOn(checkout)
    await shop.pay(checkout, 'refund')
    await shop.deliver(stale)
    expect((await payment()).status).toBe('refunded')
    expect(await policy()).toMatchObject({status: 'cancelled', policyNumber: expect.any(String)})
    expect((await buyer.get(`/policies/${id}/certificate`)).status).toBe(409)
    const texts = (await shop.mailsTo(buyer)).map(({text}) => text)
    expect(texts).toContainEqual(expect.stringContaining('no longer valid'))
    expect(texts).toHaveLength(2)
  })
})

describe('callbacks', () => {
  test('one counts only with a valid, fresh signature and the right amount', async () => {
    const {checkout, payment} = await shop.atCardPage()
    const claim = {...shop.reportOn(checkout), state: 'captured'} as const
    const now = shop.services.now().getTime()
    for (const answer of [
      await shop.guest.post('/gateway/callback', claim),
      await shop.deliver(claim, {secret: bank.settings.key}),
      await shop.deliver(claim, {at: now - 6 * MINUTE_MS}),
      await shop.deliver(claim, {at: now + 6 * MINUTE_MS}),
    ]) {
      expect(answer).toMatchObject(problem(403, 'bad-signature'))
    }
    const asText = {'content-type': 'text/plain'}
    expect((await shop.guest.post('/gateway/callback', claim, asText)).status).toBe(415)
    expect(await shop.deliver({...claim, amount: 1})).toMatchObject(problem(409, 'wrong-amount'))
    expect((await shop.deliver({...claim, currency: 'EUR'})).status).toBe(409)
    expect((await shop.deliver({...claim, orderId: 'NONE'})).status).toBe(404)
    expect((await payment()).status).toBe('created')
  })

  test('repeated and reordered ones change nothing', async () => {
    const {buyer, checkout, policy, payment} = await shop.atCardPage()
    await shop.pay(checkout)
    const before = [await policy(), await payment()]
    for (const state of ['approved', 'captured', 'processing', 'open', 'expired'] as const) {
      expect((await shop.deliver({...shop.reportOn(checkout), state})).status).toBe(204)
    }
    expect([await policy(), await payment()]).toEqual(before)
    expect(await shop.mailsTo(buyer)).toHaveLength(1)
  })
})

describe('money that buys nothing goes back', () => {
  test('for a policy that another payment has paid', async () => {
    const {buyer, id, checkout, policy, payment} = await shop.atCardPage()
    await bank.press(checkout.redirectUrl, 'approved')
    await buyer.post(`/payments/${checkout.paymentId}/cancel`)
    const retry = await shop.checkOut(buyer, id)
    await shop.pay(retry)
    await shop.deliver(shop.reportOn(checkout))
    expect([checkout, retry].map((one) => shop.orderOf(one).state)).toEqual([
      'refunded',
      'captured',
    ])
    expect(await payment()).toMatchObject({status: 'refunded', failure: 'cancelled'})
    expect(await policy()).toMatchObject({status: 'paid', paymentId: retry.paymentId})
  })

  test('for an account deleted during the capture', async () => {
    const {buyer, checkout} = await shop.atCardPage()
    bank.spoil(async ({call, leg}) => {
      if (call === 'capture' && leg === 'answer') await buyer.delete('/me')
    })
    await shop.pay(checkout)
    expect(shop.orderOf(checkout).state).toBe('refunded')
    expect(await shop.mailsTo(buyer)).toEqual([])
  })

  test('for an order on which the gateway took another amount', async () => {
    const {checkout, policy} = await shop.atCardPage()
    shop.orderOf(checkout).amount = 100
    await bank.press(checkout.redirectUrl, 'approved')
    await shop.wait(MINUTE_MS)
    expect([shop.orderOf(checkout).state, (await policy()).status]).toEqual(['refunded', 'failed'])
  })
})

describe.each(['request', 'answer'])('when the gateway loses the %s', (lostLeg) => {
  const lose = (lostCall: string) =>
    bank.spoil(({call, leg}) => call === lostCall && leg === lostLeg)

  test('of create, a repeat finishes the same payment', async () => {
    const buyer = await shop.newUser()
    const orders = bank.ledger.orders.length
    lose('create')
    const answer = await buyer.post('/payments', shop.membershipBody())
    expect(answer).toMatchObject(problem(503, 'gateway-unreachable'))
    bank.spoil()
    const {paymentId} = await shop.join(buyer)
    expect((await buyer.get('/payments')).body).toMatchObject([{id: paymentId}])
    expect(bank.ledger.orders).toHaveLength(orders + 1)
  })

  test('of capture, the job finishes it, however late', async () => {
    const {checkout, policy, payment} = await shop.atCardPage()
    lose('capture')
    expect((await shop.pay(checkout)).status).toBe(503)
    expect([(await payment()).status, (await policy()).status]).toEqual(['approved', 'pending'])
    bank.spoil()
    await shop.wait(2 * HOUR_MS)
    expect([(await payment()).status, (await policy()).status]).toEqual(['captured', 'paid'])
  })

  test('of refund, the job finishes it', async () => {
    const {buyer, id, checkout, payment} = await shop.atCardPage()
    await buyer.post(`/policies/${id}/cancel`)
    lose('refund')
    await shop.pay(checkout)
    bank.spoil()
    await shop.wait(MINUTE_MS)
    expect([(await payment()).status, shop.orderOf(checkout).state]).toEqual([
      'refunded',
      'refunded',
    ])
  })
})

test('deleting the account unlinks what was paid and erases what was not', async () => {
  const {buyer, id, checkout} = await shop.atCardPage()
  await shop.pay(checkout)
  const unpaid = await shop.draft(buyer)
  await shop.checkOut(buyer, unpaid.id)
  expect((await buyer.delete('/me')).status).toBe(204)

  const policy = (id: string) => shop.db.select().from(policies).where(eq(policies.id, id))
  expect(await policy(id)).toMatchObject([{userId: null, status: 'paid'}])
  expect(await policy(unpaid.id)).toEqual([])
  const kept = await shop.db.select().from(payments).where(eq(payments.policyId, id))
  expect(kept).toMatchObject([{userId: null, status: 'captured'}])
})
