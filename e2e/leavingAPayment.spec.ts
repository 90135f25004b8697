import {addYear} from '../core/src/calendar'

import {click, see, test} from './support/buying'
import {inDays} from './support/sales'
import {expect, shown} from './support/test'

const PURCHASES = {
  'a policy': {
    path: '/insurance/buy/driver-accident',
    taps: ['purchase-terms', 'purchase-submit'],
    bought: ['/policies', [{status: 'paid'}]],
  },
  'a membership': {
    path: '/membership',
    taps: ['membership-buy'],
    bought: ['/me/membership', {validTo: addYear(inDays(0))}],
  },
}

/** Each starts on the card page, and closes the app as soon as the card is sent. */
const BANKS = {
  async slow(page) {
    await click(page, 'card-slow')
    await see(page, 'payment-checking')
    await page.goto('/')
  },
  async refusing(page) {
    await click(page, 'card-refuse')
    await see(page, 'payment-refused')
    await page.goto('/')
    await click(page, 'now-payment-action', 'payment-retry', 'card-approve')
    await see(page, 'payment-paid')
    await page.goto('/')
  },
  async lost(page) {
    await page.route('**/approved', async (route) => {
      await route.fetch({maxRedirects: 0})
      await route.fulfill({status: 502, contentType: 'text/html', body: 'Bad gateway'})
    })
    await click(page, 'card-approve')
    await expect(page.getByText('Bad gateway')).toBeVisible()
    await page.goto('/')
  },
}

async function leaveWhileOrdering(page, taps) {
  await page.route('**/api/payments', async (route) => {
    if (route.request().method() === 'POST') await click(page, 'tab-help')
    await route.continue()
  })
  const placed = page.waitForResponse(
    (answer) => answer.url().endsWith('/payments') && answer.status() === 201
  )
  await click(page, ...taps)
  await placed
  await page.unrouteAll({behavior: 'wait'})
}

async function resumeFromHome(page) {
  await page.goto('/')
  await click(page, 'now-payment-action', 'payment-resume')
  await see(page, 'card-approve')
}

for (const [name, {path, taps, bought}] of Object.entries(PURCHASES)) {
  for (const [bank, sendCard] of Object.entries(BANKS)) {
    test(`${name} left at every step is charged once by a ${bank} bank`, async ({
      page,
      session,
      users,
    }) => {
      const read = (from) => users.callAs(session, 'GET', from)
      await page.goto(path)
      await leaveWhileOrdering(page, taps)
      await resumeFromHome(page)
      await resumeFromHome(page)
      await sendCard(page)
      await expect.poll(() => read(bought[0]), {timeout: 30_000}).toMatchObject(bought[1])
      await see(page, 'tile-help')
      await expect(shown(page, 'now-payment-action')).toHaveCount(0)
      expect((await read('/payments')).map(({status}) => status)).toEqual(
        bank === 'refusing' ? ['captured', 'failed'] : ['captured']
      )
    })
  }
}

test('an order that the bank does not answer says so, until the driver moves on', async ({
  page,
  session: _,
}) => {
  const detail = 'Banka se trenutno ne odaziva.'
  const json = {type: '/problems/gateway-unreachable', title: detail, status: 503, detail}
  await page.goto('/membership')
  await page.route('**/api/payments', async (route) => {
    const response = await route.fetch()
    await route.fulfill(response.status() === 201 ? {status: 503, json} : {response})
  })
  await click(page, 'membership-buy')
  await see(page, 'membership-payment')
  await expect(page.getByText(detail)).toBeVisible()
  await click(page, 'membership-payment', 'purchase-cancel', 'confirm-yes', 'payment-close')
  await see(page, 'membership-buy')
  await expect(page.getByText(detail)).toHaveCount(0)
})
