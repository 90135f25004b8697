import {text} from 'node:stream/consumers'

import {parse} from 'csv-parse/sync'
import {expect, test} from 'vitest'

import {paymentsCsv, policiesCsv} from '../../src/sales/exports'
import {onPostgres} from '../support/database'
import {roadside} from '../support/process'
import {shopForFile} from './shop'

const shop = await shopForFile()
const rowsOf = (csv: string) => parse(csv, {bom: true, delimiter: ';', columns: true})
const on = (day: string) => ({from: day, to: day})

shop.clock.set('2027-03-05T22:30:00Z')
const first = await shop.atCardPage({insuredName: '-Име, -Презиме', plate: '00123'})
await shop.pay(first.checkout, 'refused')
const retry = await shop.checkOut(first.buyer, first.id)
await shop.pay(retry)
const {policyNumber} = await first.policy()
await first.buyer.delete('/me')

shop.clock.set('2027-03-05T23:30:00Z')
const second = await shop.atCardPage()
await shop.pay(second.checkout)
await shop.draft(second.buyer)
shop.clock.set('2027-04-01T10:00:00Z')
await shop.pay(second.checkout, 'refund')

test('a day is Belgrade’s, a deleted account’s policy is there, and text stays text', async () => {
  expect(rowsOf(await text(policiesCsv(shop.db, on('2027-03-05'))))).toEqual([
    {
      policyNumber,
      status: 'paid',
      productId: 'mini-casco',
      product: 'Mini kasko',
      tier: 'Osnovni',
      insuredName: "'-Име, -Презиме",
      plate: "'00123",
      startDate: '2027-03-05',
      endDate: '2028-03-05',
      priceRsd: '8900',
      orderId: shop.orderOf(retry).orderId,
      termsAcceptedAt: '2027-03-05 23:30',
      issuedAt: '2027-03-05 23:30',
      refundedAt: '',
      email: '',
      memberNumber: '',
    },
  ])
})

test.each(['2027-03-06', '2027-04-01'])('a refunded sale shows on %s', async (day) => {
  const refundedAt = '2027-04-01 12:00'
  expect(rowsOf(await text(policiesCsv(shop.db, on(day))))).toMatchObject([
    {status: 'cancelled', issuedAt: '2027-03-06 00:30', refundedAt},
  ])
  expect(rowsOf(await text(paymentsCsv(shop.db, on(day))))).toMatchObject([
    {refundedAt, email: second.buyer.user.email},
  ])
})

test('only the payment that bought a policy carries its number', async () => {
  const {authorisationCode} = shop.orderOf(retry)
  expect(rowsOf(await text(paymentsCsv(shop.db, on('2027-03-05'))))).toMatchObject([
    {status: 'failed', failure: 'refused', policyNumber: '', capturedAt: ''},
    {status: 'captured', policyNumber, authorisationCode, amountRsd: '8900'},
  ])
})

test.runIf(onPostgres)('the command takes dates as an office writes them', async () => {
  const env = {DATABASE_URL: shop.databaseUrl!}
  const command = roadside(['export', 'payments', '--from', '6.3.2027.', '--to', '2027-03-31'], env)
  expect(await command.exitCode).toBe(0)
  expect(rowsOf(command.output())).toMatchObject([{orderId: shop.orderOf(second.checkout).orderId}])
})

test('the command refuses an ambiguous date', async () => {
  const command = roadside(['export', 'policies', '--from', '3/5/2027'])
  expect(await command.exitCode).toBe(1)
  expect(command.output()).toContain('ambiguous')
})
