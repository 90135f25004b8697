import jsQR from 'jsqr'
import {PNG} from 'pngjs'

import {addYear} from '../core/src/calendar'
import {formatDay} from '../core/src/format'

import {storeSession} from './support/accounts'
import {click, see, test} from './support/buying'
import {DEMO_MEMBER, inDays} from './support/sales'
import {expect, shown} from './support/test'

test('check 9: a member expiring in 20 days renews, and is active a year past the old date', async ({
  page,
  ownServer,
}) => {
  const session = await ownServer.openSession(...DEMO_MEMBER)
  await storeSession(page, session)
  await page.goto(ownServer.url)
  await expect(shown(page, 'membership-chip')).toHaveText('Ističe za 20 dana')
  await click(page, 'tile-membership', 'membership-buy', 'card-approve')
  await see(page, 'payment-paid')
  await expect(shown(page, 'ad-banner')).toHaveCount(0)

  const validTo = addYear(inDays(20))
  expect(await ownServer.callAs(session, 'GET', '/me/membership')).toMatchObject({
    status: 'active',
    validTo,
  })
  await click(page, 'payment-view')
  await expect(shown(page, 'member-valid-to')).toHaveText(formatDay(validTo, 'sr-Latn'))
  await click(page, 'tab-home')
  await expect(shown(page, 'membership-chip')).toHaveText('Aktivno')
})

test('a double click on the way to the card does not buy another year', async ({
  page,
  session,
  users,
  standIn,
}) => {
  await standIn({payment: 'approved'})
  await page.goto('/membership')
  await click(page, 'membership-buy')
  const orders = []
  await shown(page, 'payment-view').hover()
  page.on('request', (request) => request.method() === 'POST' && orders.push(request.url()))
  await page.mouse.down()
  await page.mouse.up()
  await see(page, 'member-qr')
  await shown(page, 'membership-buy').hover()
  await page.mouse.down({clickCount: 2})
  await page.mouse.up({clickCount: 2})

  await click(page, 'tier-1')
  await expect(shown(page, 'total-price')).toHaveText('6.900,00 RSD')
  expect(orders).toEqual([])
  expect(await users.callAs(session, 'GET', '/payments')).toHaveLength(1)
})

test('a decoder reads the member number off the screen, offline and in dark mode', async ({
  page,
  users,
}) => {
  const session = await users.openSession(...DEMO_MEMBER)
  await storeSession(page, session)
  await page.setViewportSize({width: 320, height: 640})
  await page.emulateMedia({colorScheme: 'dark'})
  await page.goto('/membership')
  await see(page, 'member-qr')
  await page.route('**/api/**', (route) => route.abort())
  await page.reload()
  await see(page, 'stale-banner')
  await shown(page, 'member-qr').scrollIntoViewIfNeeded()

  const {data, width, height} = PNG.sync.read(await page.screenshot())
  expect(session.user.memberNumber).toMatch(/^\d+$/)
  expect(jsQR(new Uint8ClampedArray(data), width, height)?.data).toBe(session.user.memberNumber)
})
