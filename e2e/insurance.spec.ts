import {DAY_MS} from '../core/src/calendar'

import {storeSession, submitSignIn} from './support/accounts'
import {click, reachCardPage, see, test} from './support/buying'
import {inDays} from './support/sales'
import {
  doubleTextSize,
  expect,
  expectAccessible,
  openedLinks,
  shown,
  storeRecord,
} from './support/test'

test('check 10: a refused payment shows the policy as failed, and Retry buys it', async ({
  page,
  session,
  users,
  standIn,
}) => {
  await standIn({payment: 'refused'})
  await page.goto('/insurance/buy/mini-casco')
  await click(page, 'plate-add')
  await shown(page, 'vehicle-plate').fill('BG123AB')
  await click(page, 'vehicle-save', 'purchase-terms')
  await expect(shown(page, 'ad-banner')).toHaveCount(0)
  await shown(page, 'purchase-submit').dblclick()

  await see(page, 'payment-refused')
  await expect(shown(page, 'policy-status')).toHaveText('Neuspešno')
  await expect(shown(page, 'ad-banner')).toHaveCount(0)
  await standIn({payment: 'approved'})
  await page.getByRole('button', {name: 'Pokušaj ponovo'}).click()

  await see(page, 'payment-paid')
  await expect(shown(page, 'ad-banner')).toHaveCount(0)
  const policies = await users.callAs(session, 'GET', '/policies')
  expect(policies).toMatchObject([{status: 'paid', plate: 'BG123AB'}])
  await expect(shown(page, 'policy-number')).toHaveText(policies[0].policyNumber)
  expect(await users.callAs(session, 'GET', '/payments')).toHaveLength(2)
})

test('a guest’s form survives signing in, also into another language', async ({page, users}) => {
  const session = await users.register({language: 'en'})
  await page.goto('/insurance/buy/travel-plus')
  await click(page, 'tier-1')
  await shown(page, 'purchase-name').fill('Jean-Luc O’Neil')
  await shown(page, 'purchase-start').fill(inDays(20))
  await shown(page, 'purchase-end').fill('')
  await click(page, 'purchase-terms', 'purchase-submit')
  await submitSignIn(page, session.user.email)
  await click(page, 'purchase-submit')
  await expect(page.getByRole('alert')).toHaveCount(1)
  await shown(page, 'purchase-end').fill(inDays(49))
  await click(page, 'purchase-submit')
  await see(page, 'card-approve')
  expect(await users.callAs(session, 'GET', '/policies')).toMatchObject([
    {insuredName: 'Jean-Luc O’Neil', priceRsd: 4900, startDate: inDays(20), endDate: inDays(49)},
  ])
})

test('a date reads the same with the focus, until it is typed in', async ({page}) => {
  await page.goto('/insurance/buy/driver-accident')
  const field = shown(page, 'purchase-start')
  const {x, y, width, height} = await field.boundingBox()
  const insideRing = {x: x + 8, y: y + 8, width: width - 16, height: height - 16}
  const picture = () => page.screenshot({clip: insideRing})
  const unfocused = await picture()
  await field.focus()
  expect(unfocused.equals(await picture())).toBe(true)
  await field.press('ArrowRight')
  expect(unfocused.equals(await picture())).toBe(false)
})

test('a tab closed at the bank is picked up from Home', async ({page, session: _}) => {
  await reachCardPage(page)
  await page.goto('/')
  await see(page, 'tile-help')
  await click(page, 'now-payment-action', 'payment-resume', 'card-approve')
  await see(page, 'payment-paid')
})

test('a day later the payment has expired, and Retry asks for a new date', async ({
  page,
  ownServer,
}) => {
  const session = await ownServer.register()
  const {paymentId, policyId} = await ownServer.buy(session)
  ownServer.skipDay()
  await page.clock.setSystemTime(Date.now() + DAY_MS)
  await storeSession(page, session)
  await page.goto(`${ownServer.url}/payment/${paymentId}`)
  await see(page, 'payment-expired')
  await click(page, 'payment-retry')
  await shown(page, 'retry-start').fill(inDays(0))
  await expect(page.getByRole('alert')).toContainText('najranije danas')
  await shown(page, 'retry-start').fill(inDays(2))
  await click(page, 'confirm-yes', 'card-approve')
  await see(page, 'payment-paid')
  expect(await ownServer.callAs(session, 'GET', `/policies/${policyId}`)).toMatchObject({
    startDate: inDays(2),
  })
})

test('the certificate opens from memory, with the token in no address', async ({
  page,
  session,
  sales,
}) => {
  const {policyId} = await sales.buy(session, 'approved')
  const addresses = []
  page.on('request', (request) => addresses.push(request.url()))
  await page.goto(`/insurance/policies/${policyId}`)
  await click(page, 'policy-certificate')
  await expect.poll(() => openedLinks(page)).toEqual([expect.stringMatching(/^blob:/)])
  const read = () =>
    page.evaluate(() =>
      fetch(window.openedLinks[0]).then(
        (pdf) => pdf.text(),
        () => 'gone'
      )
    )
  expect(await read()).toMatch(/^%PDF-/)
  expect(addresses.join()).not.toContain(session.token)

  await click(page, 'header-back', 'header-account', 'account-sign-out', 'confirm-yes')
  await expect.poll(read).toBe('gone')
})

test('three products line up in columns at 320 points', async ({page}) => {
  await page.setViewportSize({width: 320, height: 568})
  await page.goto('/insurance/products/mini-casco')
  await click(page, 'product-compare')
  await expect(shown(page, 'comparison-name')).toHaveCount(3)
  const edges = (cells) =>
    cells.evaluateAll((all) => all.map((cell) => Math.round(cell.getBoundingClientRect().right)))
  const columns = await edges(shown(page, 'comparison-name'))
  expect(columns.at(-1)).toBeLessThan(320)
  // What the products share is drawn after their differences.
  await expect(page.getByRole('heading', {name: 'Zajedničko'})).toBeVisible()
  const rows = await shown(page, 'comparison-row').all()
  expect(rows.length).toBeGreaterThan(8)
  for (const row of rows) expect(await edges(row.getByRole('img'))).toEqual(columns)
})

for (const [language, colorScheme, largeText] of [
  ['sr-Latn', 'light', false],
  ['sr-Cyrl', 'dark', true],
]) {
  test(`the screens are accessible and fit 320 points: ${language}, ${colorScheme}`, async ({
    page,
    users,
    sales,
  }) => {
    const session = await users.register({language})
    const paid = await sales.buy(session, 'approved')
    const refused = await sales.buy(session, 'refused', {insuredName: 'Drugo Ime'})
    const fee = {purpose: 'membership', tier: 'basic', priceRsd: 3600}
    await sales.visitBank(await users.callAs(session, 'POST', '/payments', fee), 'approved')
    await storeSession(page, session)
    await storeRecord(page, 'language', language)
    await page.setViewportSize({width: 320, height: 640})
    await page.emulateMedia({colorScheme})
    if (largeText) await doubleTextSize(page)

    for (const [path, testId] of [
      ['/insurance', 'product-glass'],
      ['/insurance/products/glass', 'product-buy'],
      ['/insurance/compare?ids=glass,full-casco,travel-plus', 'buy-glass'],
      ['/insurance/buy/travel-plus', 'total-price'],
      ['/insurance/policies', 'policy-retry'],
      [`/insurance/policies/${paid.policyId}`, 'policy-certificate'],
      [`/insurance/policies/${paid.policyId}/claim`, 'claim-mail'],
      ['/account/about', 'company-insurer'],
      [`/payment/${refused.paymentId}`, 'payment-retry'],
      ['/membership', 'member-qr'],
    ]) {
      await page.goto(path)
      await see(page, testId)
      await expectAccessible(page)
      const cutOff = await page.evaluate(() =>
        [...document.querySelectorAll('[dir=auto]')]
          .filter((text) => !text.closest('[role=radiogroup]'))
          .filter((text) => text.getBoundingClientRect().right > 320)
          .map((text) => text.textContent)
      )
      expect(cutOff, path).toEqual([])
    }
  })
}
