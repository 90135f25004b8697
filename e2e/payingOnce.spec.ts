import {addDays, addYear, DAY_MS} from '../core/src/calendar'
import {formatDay} from '../core/src/format'

import {storeSession, submitSignIn} from './support/accounts'
import {click, see, test} from './support/buying'
import {inDays} from './support/sales'
import {expect, shown} from './support/test'

const BASIC = {purpose: 'membership', tier: 'basic', priceRsd: 3600}
const CASCO = {productId: 'mini-casco', priceRsd: 8900, plate: 'BG123AB'}
const day = (date) => formatDay(date, 'sr-Latn')

test('a slow bank: nothing can be bought meanwhile, and the card appears by itself', async ({
  page,
  session,
  users,
}) => {
  await page.goto('/membership')
  await click(page, 'membership-buy', 'card-slow', 'payment-close')
  await page.goto('/membership')
  await see(page, 'membership-payment')
  await expect(shown(page, 'membership-buy')).toHaveCount(0)
  await expect(shown(page, 'member-valid-to')).toHaveText(day(addYear(inDays(0))), {
    timeout: 30_000,
  })
  await expect(shown(page, 'open-payment')).toHaveCount(0)
  expect(await users.callAs(session, 'GET', '/payments')).toHaveLength(1)
})

test('a server that is away on the return from the bank is asked until it answers', async ({
  page,
  session: _,
}) => {
  await page.goto('/membership')
  await click(page, 'membership-buy')
  await see(page, 'card-approve')
  await page.route('**/api/{payments,me}**', (route) => route.abort())
  await page.route('**/api/{payments,me}/**', (route) => route.abort())
  await click(page, 'card-approve')
  await see(page, 'payment-checking')
  await click(page, 'payment-close', 'tab-help')
  await page.unrouteAll()
  await page.waitForResponse('**/api/me/membership')
  await click(page, 'tab-home')
  await expect(shown(page, 'membership-chip')).toHaveText('Aktivno')
})

test('Join after another phone has joined asks first, and each tier keeps its dates', async ({
  page,
  session,
  users,
  sales,
}) => {
  await page.goto('/membership')
  await click(page, 'tier-2')
  await see(page, 'membership-buy')
  await sales.visitBank(await users.callAs(session, 'POST', '/payments', BASIC), 'approved')
  await click(page, 'membership-buy')
  const end = addYear(inDays(0))
  await expect(shown(page, 'confirm-yes')).toContainText(day(addYear(end)))
  expect(await users.callAs(session, 'GET', '/payments')).toHaveLength(1)
  await click(page, 'confirm-yes', 'card-approve', 'payment-view')
  await expect(shown(page, 'member-tier')).toHaveText('Osnovni')
  await expect(shown(page, 'member-valid-to')).toHaveText(day(end))
  await expect(shown(page, 'member-period-premium')).toHaveText(
    `${day(addDays(end, 1))} – ${day(addYear(end))}`
  )
})

test('a refused fee is given up, and then nothing asks for it', async ({page, session: _}) => {
  await page.goto('/membership')
  await click(page, 'membership-buy', 'card-refuse', 'purchase-cancel', 'confirm-yes')
  await expect(shown(page, 'payment-cancelled')).not.toContainText('sačuvani')
  await page.goto('/')
  await expect(shown(page, 'membership-chip')).toBeVisible()
  await expect(shown(page, 'now-payment-action')).toHaveCount(0)
})

test('Retry for a car that was since insured under another name sells nothing', async ({
  page,
  session,
  users,
  sales,
}) => {
  const refused = await sales.buy(session, 'refused', {...CASCO, insuredName: 'Petar Petrovič Jr'})
  await page.goto(`/payment/${refused.paymentId}`)
  await see(page, 'payment-retry')
  await sales.buy(session, 'approved', {...CASCO, insuredName: 'Petar Petrović'})
  await click(page, 'payment-retry')
  await see(page, 'payment-cancelled')

  await page.goto('/insurance/buy/mini-casco')
  await shown(page, 'purchase-name').fill('Auto 021 d.o.o.')
  await click(page, 'plate-add')
  await shown(page, 'vehicle-plate').fill('BG123AB')
  await click(page, 'vehicle-save', 'purchase-terms', 'purchase-submit')
  await expect(page.getByText('Već imate ovu polisu')).toBeVisible()
  expect(await users.callAs(session, 'GET', '/policies')).toHaveLength(1)
})

test('a limit cut while the form is open is shown, and sold only once accepted', async ({
  page,
  ownServer,
}) => {
  const session = await ownServer.register()
  await storeSession(page, session)
  await page.goto(`${ownServer.url}/insurance/buy/driver-accident`)
  await click(page, 'purchase-terms')
  const tiers = [
    {name: {sr: 'Основни', en: 'Basic'}, description: 'Pokriće do 100 RSD', priceRsd: 1900},
  ]
  await ownServer.updateContent('insurance-products', [{id: 'driver-accident', tiers}])
  await click(page, 'purchase-submit')
  await expect(shown(page, 'terms-changes')).toContainText(
    /Bilo: Pokriće do .*Sada: Pokriće do 100 RSD/
  )
  expect(await ownServer.callAs(session, 'GET', '/policies')).toEqual([])
  await click(page, 'confirm-yes', 'card-approve')
  await see(page, 'payment-paid')
  expect(await ownServer.callAs(session, 'GET', '/policies')).toMatchObject([
    {tierDescription: 'Pokriće do 100 RSD'},
  ])
})

for (const ending of ['cancelled', 'paid']) {
  test(`a form left for Help sells anew after its order was ${ending} elsewhere`, async ({
    page,
    session,
    users,
    sales,
  }) => {
    await page.goto('/insurance/buy/driver-accident')
    await page.route('**/api/payments', async (route) => {
      if (route.request().method() === 'POST') await click(page, 'tab-help')
      await route.continue()
    })
    const placed = page.waitForResponse(
      (answer) => answer.url().endsWith('/payments') && answer.status() === 201
    )
    await click(page, 'purchase-terms', 'purchase-submit')
    const checkout = await (await placed).json()
    await page.unrouteAll({behavior: 'wait'})
    const [first] = await users.callAs(session, 'GET', '/policies')
    if (ending === 'paid') await sales.visitBank(checkout, 'approved')
    else await users.callAs(session, 'POST', `/policies/${first.id}/cancel`)

    await click(page, 'tab-insurance')
    if (ending === 'paid') await shown(page, 'purchase-name').fill('Drugo Ime')
    await click(page, 'purchase-submit', 'card-approve')
    await see(page, 'payment-paid')
    const [second] = await users.callAs(session, 'GET', '/policies')
    expect(second).toMatchObject({
      status: 'paid',
      insuredName: ending === 'paid' ? 'Drugo Ime' : 'Ime Prezime',
    })
    expect(second.id).not.toBe(first.id)
  })
}

test('a session that ends at Continue is not still asked for after signing in', async ({
  page,
  session,
  users,
}) => {
  await page.goto('/insurance/buy/driver-accident')
  await click(page, 'purchase-terms')
  await see(page, 'company-insurer')
  await users.callAs(session, 'DELETE', '/auth/session')
  await click(page, 'purchase-submit')
  await expect(shown(page, 'purchase-submit')).toContainText('Prijavi se')
  await click(page, 'purchase-submit')
  await submitSignIn(page, session.user.email)
  await expect(shown(page, 'purchase-submit')).toContainText('Nastavi na plaćanje')
  await expect(page.getByRole('alert')).toHaveCount(0)
})

test.describe('in Athens', () => {
  test.use({timezoneId: 'Europe/Athens'})

  test('with the phone two days behind, the dates are the server’s and the time the phone’s', async ({
    page,
    session,
    users,
  }) => {
    await page.clock.setSystemTime(Date.now() - 2 * DAY_MS)
    await page.goto('/insurance/buy/travel-health')
    await expect(shown(page, 'purchase-start')).toHaveValue(inDays(0))
    await shown(page, 'purchase-end').fill(inDays(47))
    await expect(page.getByRole('alert')).toContainText('najviše 30 dana')
    await expect(shown(page, 'total-price')).toHaveCount(0)
    await shown(page, 'purchase-end').fill(inDays(5))
    await shown(page, 'purchase-start').fill(inDays(-1))
    await expect(page.getByRole('alert')).toContainText(day(inDays(0)))
    await shown(page, 'purchase-start').fill(inDays(0))
    await click(page, 'purchase-terms', 'purchase-submit', 'card-leave')
    await see(page, 'payment-awaitingCard')
    const [{expiresAt}] = await users.callAs(session, 'GET', '/payments')
    const time = new Date(expiresAt).toLocaleTimeString('en-GB', {
      timeZone: 'Europe/Athens',
      timeStyle: 'short',
    })
    await expect(shown(page, 'payment-awaitingCard')).toContainText(time)
  })
})
