import {MINUTE_MS} from '@roadside/core/calendar'
import {expect, test, vi} from 'vitest'

import * as randomNumbers from '../../src/sales/numbers'
import {shopForFile} from './shop'

const [shop, restored] = [await shopForFile(), await shopForFile()]

async function numbersSoldBy(seller) {
  const {buyer, checkout, policy} = await seller.atCardPage()
  await seller.pay(checkout)
  await seller.pay(await seller.join(buyer))
  return [(await policy()).policyNumber, (await buyer.get('/me')).body.memberNumber]
}

test('a database that has lost its latest sales does not give out their numbers again', async () => {
  const numbers = [...(await numbersSoldBy(shop)), ...(await numbersSoldBy(restored))]
  expect(new Set(numbers).size).toBe(4)
})

test('a number that is taken is drawn again', async () => {
  const [taken] = await numbersSoldBy(shop)
  const {checkout, policy} = await shop.atCardPage()
  vi.spyOn(randomNumbers, 'tenRandomDigits').mockReturnValueOnce(taken.slice(-10))
  await shop.pay(checkout)
  expect((await policy()).status).toBe('pending')
  await shop.wait(MINUTE_MS)
  expect(await policy()).toMatchObject({
    status: 'paid',
    policyNumber: expect.not.stringContaining(taken),
  })
})
