import {randomUUID} from 'node:crypto'

import {eq} from 'drizzle-orm'
import {afterEach, describe, expect, test} from 'vitest'

import {violatedConstraint} from '../../src/db/errors'
import {membershipYears, payments, policies} from '../../src/sales/tables'
import {onPostgres} from '../support/database'
import {audit} from './audit'
import {CASCO, shopForFile} from './shop'

const shop = await shopForFile()

const times = <Result>(count: number, work: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({length: count}, (_, index) => work(index)))
const distinct = <Item>(items: Item[]) => [...new Set(items)]

describe.runIf(onPostgres)('on parallel connections', () => {
  afterEach(async () => {
    await shop.wait(60_000)
    expect((await audit(shop.db, shop.bank.ledger.orders)).discrepancies).toEqual([])
  })

  test('50 submissions of one form make one policy', async () => {
    const [buyer, id] = [await shop.newUser(), randomUUID()]
    await times(50, () => shop.draft(buyer, {id}))
    expect((await buyer.get('/policies')).body).toMatchObject([{id}])
  })

  test('of two users who send the same id, one gets it', async () => {
    const buyers = await times(2, () => shop.newUser())
    const input = {...CASCO, startDate: shop.today(), id: randomUUID()}
    const answers = await Promise.all(buyers.map((buyer) => buyer.post('/policies', input)))
    expect(answers.map(({status}) => status).sort()).toEqual([201, 404])
  })

  test('50 taps on Pay and 50 callbacks make one charge, one number and one mail', async () => {
    const buyer = await shop.newUser()
    const {id} = await shop.draft(buyer)
    const checkouts = await times(50, () => shop.checkOut(buyer, id))
    expect(distinct(checkouts.map(({redirectUrl}) => redirectUrl))).toHaveLength(1)

    await shop.bank.press(checkouts[0]!.redirectUrl, 'approved')
    const report = shop.reportOn(checkouts[0]!)
    const numbers = await times(50, async () => {
      expect((await shop.deliver(report)).status).toBe(204)
      return (await buyer.get(`/policies/${id}`)).body.policyNumber
    })
    expect(distinct(numbers)).toEqual([expect.stringMatching(/^P-/)])
    expect(await shop.mailsTo(buyer)).toHaveLength(1)
  })

  test('50 taps on Renew and 50 callbacks add one year', async () => {
    const member = await shop.newUser()
    const checkouts = await times(50, () => shop.join(member))
    await Promise.all([...checkouts.map((checkout) => shop.pay(checkout)), shop.wait(5000)])
    expect((await member.get('/payments')).body).toMatchObject([{status: 'captured'}])
    expect((await member.get('/me/membership')).body.validTo).toBe('2028-03-05')
  })

  test('two phones that pay for different tiers buy one membership', async () => {
    await times(10, async () => {
      const member = await shop.newUser()
      const checkouts = await Promise.all(['basic', 'plus'].map((tier) => shop.join(member, tier)))
      await Promise.all(checkouts.map((checkout) => shop.pay(checkout)))
      expect((await member.get('/me/membership')).body.validTo).toBe('2028-03-05')
    })
  })

  test('a cancellation that races the callback wins or loses whole', async () => {
    await times(20, async (index) => {
      const {buyer, id, checkout, policy} = await shop.atCardPage()
      await shop.bank.press(checkout.redirectUrl, 'approved')
      const cancel = () => buyer.post(`/policies/${id}/cancel`)
      const [, answer] = await Promise.all([
        shop.deliver(shop.reportOn(checkout)),
        index % 2 ? cancel() : policy().then(cancel),
      ])
      expect([answer.status, (await policy()).status, shop.orderOf(checkout).state]).toBeOneOf([
        [200, 'cancelled', 'refunded'],
        [409, 'paid', 'captured'],
      ])
    })
  })

  test('deleting the account amid callbacks and new purchases neither fails nor keeps money', async () => {
    await times(20, async () => {
      const {buyer, checkout} = await shop.atCardPage()
      const renewal = await shop.join(buyer)
      for (const {redirectUrl} of [checkout, renewal])
        await shop.bank.press(redirectUrl, 'approved')
      const [deletion, ...others] = await Promise.all([
        buyer.delete('/me'),
        ...[checkout, renewal, checkout].map((one) => shop.deliver(shop.reportOn(one))),
        buyer.post('/policies', {...CASCO, startDate: shop.today()}),
        buyer.post('/payments', shop.membershipBody()),
      ])
      expect(deletion.status).toBe(204)
      for (const {status} of others) expect(status).toBeOneOf([201, 204, 401])
    })
  })
})

test('the database itself refuses a second payment, year or number', async () => {
  const {buyer, id, checkout} = await shop.atCardPage()
  await shop.pay(checkout)
  const joined = await shop.join(buyer)
  await shop.pay(joined)
  const renewal = await shop.join(buyer)
  const {db} = shop
  const refusal = (write: PromiseLike<unknown>) => write.then(() => 'accepted', violatedConstraint)

  async function copyPayment(paymentId: string) {
    const [row] = await db.select().from(payments).where(eq(payments.id, paymentId))
    const copy = {...row!, id: undefined, serial: undefined, orderId: randomUUID()}
    return refusal(db.insert(payments).values({...copy, status: 'created'}))
  }
  expect(await copyPayment(checkout.paymentId)).toBe('payments_one_per_policy')
  expect(await copyPayment(renewal.paymentId)).toBe('payments_one_open_per_member')

  const ofJoining = eq(membershipYears.paymentId, joined.paymentId)
  const [year] = await db.select().from(membershipYears).where(ofJoining)
  const again = db.insert(membershipYears).values({...year!, id: undefined, validTo: '2040-01-01'})
  expect(await refusal(again)).toBe('membership_years_one_per_payment')
  const unnumber = db.update(policies).set({policyNumber: null}).where(eq(policies.id, id))
  expect(await refusal(unnumber)).toBe('policies_number_once_paid')
})
