import {parse} from 'csv-parse/sync'
import {sql} from 'drizzle-orm'
import {expect, test} from 'vitest'

import {shopForFile} from '../sales/shop'
import {newStaff} from './staff'

const shop = await shopForFile()
const rowsOf = (csv: string) => parse(csv, {bom: true, delimiter: ';', columns: true})

test('money counts on the day in Belgrade on which it moved', async () => {
  shop.clock.set('2027-03-05T22:59:00Z')
  const [refunded, refused] = [await shop.atCardPage(), await shop.atCardPage()]
  await shop.pay(refunded.checkout)
  await shop.pay(refused.checkout, 'refused')
  await shop.pay(await shop.join(refunded.buyer))
  const {memberNumber, email} = (await refunded.buyer.get('/me')).body
  shop.clock.set('2027-03-05T23:00:00Z')
  await shop.pay(refunded.checkout, 'refund')

  const staff = await newStaff(shop)
  expect((await staff.get('/staff/totals?from=2027-03-01&to=2027-03-31')).body).toMatchObject([
    {day: '2027-03-05', purpose: 'insurance', charges: 1, chargedRsd: 8900, refunds: 0},
    {day: '2027-03-05', purpose: 'membership', chargedRsd: shop.membershipBody().priceRsd},
    {day: '2027-03-06', purpose: 'insurance', charges: 0, refunds: 1, refundedRsd: 8900},
  ])
  const {body} = await staff.get('/staff/exports/payments?from=2027-03-06&to=2027-03-06')
  expect(rowsOf(body)).toMatchObject([{status: 'refunded', email, memberNumber}])
})

test('an export of several batches has each row once, in order, and is recorded', async () => {
  await shop.db.execute(sql`
    insert into payments (order_id, purpose, description, amount_para, status, created_at, expires_at)
    select 'N' || n, 'membership', '{"sr": "a", "en": "a"}', 100, 'failed', '2026-01-10', '2026-01-10'
    from generate_series(1, 1201) n`)
  const staff = await newStaff(shop)
  const {body} = await staff.get('/staff/exports/payments?from=2026-01-01&to=2026-01-31')
  expect(rowsOf(body).map(({orderId}) => orderId)).toEqual(
    Array.from({length: 1201}, (_, index) => `N${index + 1}`)
  )
  const [latest] = (await staff.get('/staff/activity')).body.data
  expect(latest).toMatchObject({action: 'export', detail: 'payments_2026-01-01_2026-01-31.csv'})
})
