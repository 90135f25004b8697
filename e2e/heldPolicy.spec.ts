import {storeSession} from './support/accounts'
import {click, see, test} from './support/buying'
import {inDays} from './support/sales'
import {expect, openedLinks, shown} from './support/test'

const TRIP = {productId: 'travel-plus', tierName: 'Standard', priceRsd: 4900}

test('a family is insured one by one, and its policies stand together', async ({
  page,
  session,
  users,
  sales,
}) => {
  await sales.buy(session, 'approved')
  await page.goto('/insurance/buy/travel-plus')
  await click(page, 'tier-1')
  await expect(shown(page, 'receipt-address')).toContainText(session.user.email)
  await shown(page, 'purchase-name').fill('Ana Ilić, Marko Ilić')
  await shown(page, 'purchase-start').fill(inDays(20))
  await click(page, 'purchase-terms', 'purchase-submit')
  await expect(page.getByRole('alert')).toContainText('jednu osobu')
  await shown(page, 'purchase-name').fill('Ana Ilić')
  await click(page, 'purchase-submit', 'card-approve', 'policy-another')
  await expect(shown(page, 'purchase-name')).toHaveValue('')
  await shown(page, 'purchase-name').fill('Marko Ilić')
  await click(page, 'purchase-submit', 'card-refuse', 'payment-retry', 'card-approve')
  await see(page, 'payment-paid')
  const trip = {priceRsd: 4900, startDate: inDays(20), endDate: inDays(26), status: 'paid'}
  expect(await users.callAs(session, 'GET', '/policies')).toMatchObject([trip, trip, {}])

  await page.goto('/insurance/policies')
  await expect(shown(page, 'policies-future').getByTestId('trip-group')).toContainText(
    /Ana Ilić.*Marko Ilić/
  )
  await expect(shown(page, 'policies-current').getByTestId('policy-summary')).toHaveCount(1)
})

test('with no data, the certificate opens and a claim is reported, until sign-out', async ({
  page,
  session,
  sales,
}) => {
  const {policyId} = await sales.buy(session, 'approved')
  const keptCount = () =>
    page.evaluate(async () => (await (await caches.open('certificates')).keys()).length)
  await page.goto('/')
  await expect.poll(keptCount).toBe(1)
  await page.route('**/api/**', (route) => route.abort())
  await page.goto(`/insurance/policies/${policyId}`)
  await expect(shown(page, 'company-insurer')).toContainText('Demo osiguranje')
  const number = await shown(page, 'policy-number').textContent()
  await click(page, 'policy-certificate')
  await expect.poll(() => openedLinks(page)).toEqual([expect.stringMatching(/^blob:/)])
  await click(page, 'policy-claim', 'claim-call-abroad', 'claim-mail')
  expect((await openedLinks(page)).slice(1)).toEqual([
    'tel:+447700900303',
    expect.stringMatching(`^mailto:.*${number}`),
  ])

  await page.goto('/account')
  await click(page, 'account-to-About')
  await see(page, 'company-association')
  await click(page, 'header-back', 'account-sign-out', 'confirm-yes')
  await expect.poll(keptCount).toBe(0)
})

test('a withdrawal whose answer is lost is refunded once', async ({
  page,
  session,
  users,
  sales,
}) => {
  const {policyId} = await sales.buy(session, 'approved', {
    ...TRIP,
    startDate: inDays(3),
    endDate: inDays(5),
  })
  await page.route('**/withdraw', (route) => route.fetch().then(() => route.abort()))
  await page.goto(`/insurance/policies/${policyId}`)
  await click(page, 'policy-withdraw', 'confirm-yes')
  await expect(shown(page, 'policy-status')).toHaveText('Otkazana')
  await click(page, 'policy-receipt')
  await see(page, 'payment-refunded')
  expect(await users.callAs(session, 'GET', '/payments')).toMatchObject([{status: 'refunded'}])
})

test('once a trip has begun, the policy names whom to contact', async ({page, session, sales}) => {
  const {policyId} = await sales.buy(session, 'approved', {...TRIP, endDate: inDays(5)})
  await page.goto(`/insurance/policies/${policyId}`)
  await expect(shown(page, 'withdraw-closed')).toContainText(
    'Demo osiguranje a.d.o., +44 7700 900301'
  )
  await expect(shown(page, 'policy-withdraw')).toHaveCount(0)
})

test('after a change of insurer, a claim still goes to the one that sold the policy', async ({
  page,
  ownServer,
}) => {
  const session = await ownServer.register()
  const {policyId} = await ownServer.buy(session, 'approved')
  const numbers = {registrationNumber: '00000009', taxNumber: '000000009'}
  await ownServer.updateContent('companies', [
    {id: 'insurer', name: 'Drugo osiguranje', claimsPhone: '+44 7700 900999', ...numbers},
  ])
  await storeSession(page, session)
  await page.goto(`${ownServer.url}/insurance/products/driver-accident`)
  await expect(shown(page, 'company-insurer')).toContainText('Drugo osiguranje')
  await page.goto(`${ownServer.url}/insurance/policies/${policyId}`)
  await expect(shown(page, 'company-insurer')).toContainText('Demo osiguranje')
  await click(page, 'policy-claim')
  await expect(shown(page, 'claim-call')).toContainText('900302')
})
