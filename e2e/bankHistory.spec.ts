import {storeSession} from './support/accounts'
import {click, reachCardPage, see, test} from './support/buying'
import {CHROMIUM} from './support/chromium'
import {expect} from './support/test'

// Playwright turns the back-forward cache off; a buyer's browser has it on.
test.use({launchOptions: {...CHROMIUM, ignoreDefaultArgs: ['--disable-back-forward-cache']}})

test.beforeEach(async ({page, users}) => storeSession(page, await users.register()))

// A moment later, or the page could be gone before the call has answered.
const step = (page, steps) =>
  page.evaluate((count) => void setTimeout(() => history.go(count), 100), steps)

test('Back from the bank shows the unfinished payment, and Back again the product', async ({
  page,
}) => {
  await reachCardPage(page)
  await step(page, -1)
  await see(page, 'payment-awaitingCard')
  await click(page, 'payment-resume')
  await see(page, 'card-approve')
  await step(page, -1)
  await see(page, 'payment-awaitingCard')
  await step(page, -1)
  await see(page, 'product-buy')
})

test('Back from a finished payment passes the bank, the refused try and the form', async ({
  page,
}) => {
  await reachCardPage(page)
  await click(page, 'card-refuse', 'payment-retry', 'card-approve')
  await see(page, 'payment-paid')
  await step(page, -1)
  await see(page, 'product-buy')
  await expect(page).toHaveURL(/products\/driver-accident$/)

  await step(page, 1)
  await see(page, 'payment-paid')
  await step(page, 1)
  await see(page, 'card-leave')
  await step(page, 1)
  await see(page, 'payment-paid')
})

test('a bank that answers with a bare redirect leaves no trace in the history', async ({
  page,
  standIn,
}) => {
  await standIn({payment: 'approved'})
  await page.goto('/insurance/products/driver-accident')
  await click(page, 'product-buy', 'purchase-terms', 'purchase-submit')
  await see(page, 'payment-paid')
  await step(page, -1)
  await see(page, 'product-buy')
})
