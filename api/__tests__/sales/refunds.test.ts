import {addDays, DAY_MS, MINUTE_MS} from '@roadside/core/calendar'
import {afterEach, expect, test, vi} from 'vitest'

import {paymentDesk} from '../../src/sales/payments/desk'
import {audit} from './audit'
import {problem, shopForFile} from './shop'

const shop = await shopForFile()
const desk = paymentDesk(shop.server, shop.services)
afterEach(async () => {
  shop.bank.spoil()
  expect((await audit(shop.db, shop.bank.ledger.orders)).discrepancies).toEqual([])
})

async function paidPolicy(change?: object) {
  const sale = await shop.atCardPage(change)
  await shop.pay(sale.checkout)
  const refundMails = async () =>
    (await shop.mailsTo(sale.buyer)).filter(({subject}) => subject.includes('refunded'))
  return {...sale, refundMails, withdraw: () => sale.buyer.post(`/policies/${sale.id}/withdraw`)}
}

test('withdrawing, however often and beside staff, refunds once', async () => {
  const {withdraw, checkout, payment, refundMails} = await paidPolicy()
  const [first, second] = await Promise.all([
    withdraw(),
    withdraw(),
    desk.refund(checkout.paymentId, 'Asked by phone'),
  ])
  expect([first.body.status, second.body.status]).toEqual(['cancelled', 'cancelled'])
  expect(await payment()).toMatchObject({status: 'refunded', refunding: false})
  expect(await refundMails()).toHaveLength(1)
})

test.each(['request', 'answer'])('a refund whose %s is lost is finished later', async (lost) => {
  const {withdraw, payment, refundMails} = await paidPolicy()
  shop.bank.spoil(({leg}) => leg === lost)
  expect((await withdraw()).body.status).toBe('cancelled')
  expect(await payment()).toMatchObject({status: 'captured', refunding: true})
  shop.bank.spoil()
  await shop.wait(MINUTE_MS)
  expect((await payment()).status).toBe('refunded')
  expect(await refundMails()).toHaveLength(1)
})

test('the time to withdraw is the product’s days, or until a trip starts', async () => {
  const [inTime, late] = [await paidPolicy(), await paidPolicy()]
  const startDate = addDays(shop.today(), 14)
  const trip = await paidPolicy({
    productId: 'travel-plus',
    tierName: 'Standard',
    priceRsd: 4900,
    startDate,
    endDate: startDate,
  })
  expect((await trip.policy()).withdrawUntil).toBe(addDays(startDate, -1))
  shop.clock.advance(14 * DAY_MS)
  expect(await trip.withdraw()).toMatchObject(problem(409, 'too-late-to-withdraw'))
  expect((await inTime.withdraw()).status).toBe(200)
  shop.clock.advance(DAY_MS)
  expect(await late.withdraw()).toMatchObject(problem(409, 'too-late-to-withdraw'))
  expect((await inTime.withdraw()).status).toBe(200)
})

test('staff refund a year once, with the first reason, and nothing that is unpaid', async () => {
  const member = await shop.newUser()
  const checkout = await shop.join(member)
  await expect(desk.refund(checkout.paymentId, 'Early')).rejects.toThrow('not-paid')
  await shop.pay(checkout)
  const alongside = vi.fn()
  await desk.refund(checkout.paymentId, 'Paid at a counter too', alongside)
  expect(await desk.refund(checkout.paymentId, 'Again', alongside)).toMatchObject({
    status: 'refunded',
    refundReason: 'Paid at a counter too',
  })
  expect(alongside).toHaveBeenCalledOnce()
  expect((await member.get('/me/membership')).body).toBeNull()
})

test('staff recheck a payment whose callback was lost, and send its receipt again', async () => {
  const {buyer, checkout} = await shop.atCardPage()
  await shop.bank.press(checkout.redirectUrl, 'approved')
  shop.bank.spoil(() => true)
  await expect(desk.recheck(checkout.paymentId)).rejects.toThrow('gateway-unreachable')
  shop.bank.spoil()
  expect((await desk.recheck(checkout.paymentId)).status).toBe('captured')
  await desk.resendReceipt(checkout.paymentId)
  const [first, again] = await shop.mailsTo(buyer)
  expect(again).toMatchObject({text: first.text, attachments: [{encoding: 'base64'}]})
})
