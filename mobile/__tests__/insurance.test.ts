import {addYear} from '@roadside/core/calendar'
import {formatDay} from '@roadside/core/format'
import {screen, waitFor, within} from '@testing-library/react-native'

import {launchSignedIn, register, signIn} from './support/accounts'
import {launch, tap, type} from './support/launch'
import {acceptShownDay, pickDay} from './support/phone/calendar'
import {network} from './support/phone/network'
import {alterAnswer, buy, inDays, see, stored, submitPurchase} from './support/sales'

const period = (start, end) => `${formatDay(start, 'sr-Latn')} – ${formatDay(end, 'sr-Latn')}`
const listed = () => screen.getAllByTestId(/^product-/).map(({props}) => props.testID)

async function choose(field, day) {
  await tap(field)
  return pickDay(day)
}

describe('choosing', () => {
  test('a guest filters the products and reads one, also from the copy', async () => {
    await launch('insurance')
    await see('product-glass')
    await network.setOnline(false)
    await launch('insurance')
    await see('stale-banner')
    await tap('category-travel')
    expect(listed()).toEqual(['product-travel-health', 'product-travel-plus'])
    await tap('product-travel-plus')
    await tap('terms-toggle')
    await see('terms-text')
    await tap('tier-1')
    await tap('product-buy')
    expect(await screen.findByTestId('total-price')).toHaveTextContent('4.900,00 RSD')
  })

  test('three products are compared row by row, and a fourth is turned away', async () => {
    await launch('insurance')
    for (const id of ['mini-casco', 'full-casco', 'glass', 'travel-plus'])
      await tap(`compare-${id}`)
    expect(screen.getByRole('alert')).toHaveTextContent(/najviše 3/)
    await tap('compare-open')
    const rows = await screen.findAllByTestId('comparison-row')
    const fire = rows.find((row) => within(row).queryByText('Požar i eksplozija'))
    expect(
      within(fire)
        .getAllByRole('img')
        .map(({props}) => props['aria-label'])
    ).toEqual(['Mini kasko: Da', 'Puni kasko: Da', 'Osiguranje stakala: Ne'])
    await tap('buy-glass')
    expect(await screen.findByTestId('total-price')).toHaveTextContent('3.200,00 RSD')
  })

  test('with no gateway, buying is said to be unavailable', async () => {
    alterAnswer('/api/config', (config) => ({...config, purchasesAvailable: false}))
    for (const path of ['insurance/products/glass', 'insurance/buy/glass', 'membership']) {
      await launchSignedIn(path)
      await see('purchases-unavailable')
      expect(screen.queryByTestId(/^(product-buy|purchase-submit|membership-buy)$/)).toBeNull()
    }
  })
})

describe('the form', () => {
  test('names every fault at once, and sends nothing', async () => {
    await launchSignedIn('insurance/buy/mini-casco')
    await type('purchase-name', '=R2')
    await tap('purchase-submit')
    const faults = (await screen.findAllByRole('alert')).map(({props}) => props.children)
    expect(faults).toEqual(
      [/Ime ili naziv/, /Izaberite vozilo/, /prihvatite uslove/].map((text) =>
        expect.stringMatching(text)
      )
    )
    expect(network.requests).not.toContain('POST /api/policies')
  })

  test('loses nothing when a guest signs in midway, and gains their name', async () => {
    const session = await register({displayName: 'Ана О’Нил-Јовић'})
    await launch('insurance/buy/mini-casco')
    await tap('tier-2')
    await tap('plate-add')
    await type('vehicle-plate', 'ša 045 kl')
    await tap('vehicle-save')
    expect(await choose('purchase-start', inDays(61))).toBe(false)
    await choose('purchase-start', inDays(60))
    await submitPurchase()
    await signIn(session.user.email)
    await tap('purchase-submit')
    await see('card-approve')
    expect(await stored(session, '/policies')).toMatchObject([
      {insuredName: 'Ана О’Нил-Јовић', plate: 'ŠA045KL', priceRsd: 18_500, startDate: inDays(60)},
    ])
  })

  test('a trip moves with its departure, and lasts at most 30 days', async () => {
    const session = await launchSignedIn('insurance/buy/travel-health')
    await choose('purchase-start', inDays(10))
    expect(screen.getByTestId('total-period')).toHaveTextContent(period(inDays(10), inDays(16)))
    expect(await choose('purchase-end', inDays(40))).toBe(false)
    await choose('purchase-end', inDays(39))
    await choose('purchase-start', inDays(9))
    expect(await screen.findByRole('alert')).toHaveTextContent(/najviše 30 dana/)
    expect(screen.queryByTestId('total-price')).toBeNull()
    await submitPurchase()
    await choose('purchase-start', inDays(10))
    expect(screen.queryByRole('alert')).toBeNull()
    await tap('purchase-submit')
    await see('card-approve')
    expect(await stored(session, '/policies')).toMatchObject([{endDate: inDays(39)}])
  })

  test('a return that has fallen out of reach opens on the last possible day', async () => {
    await launchSignedIn('insurance/buy/travel-health')
    await choose('purchase-start', inDays(40))
    await choose('purchase-start', inDays(1))
    await tap('purchase-end')
    await acceptShownDay()
    expect(screen.getByTestId('total-period')).toHaveTextContent(period(inDays(1), inDays(30)))
  })

  test('keeps its values without a connection, and goes on when it is back', async () => {
    const session = await launchSignedIn('insurance/buy/driver-accident')
    await type('purchase-name', 'Drugo Ime')
    await network.setOnline(false)
    await submitPurchase()
    await see('form-failure')
    await network.setOnline(true)
    await tap('purchase-submit')
    await see('card-approve')
    expect(await stored(session, '/policies')).toMatchObject([{insuredName: 'Drugo Ime'}])
  })

  test('cannot be changed while the order is on its way', async () => {
    await launchSignedIn('insurance/buy/driver-accident')
    let release
    const held = new Promise((resolve) => (release = resolve))
    network.intercept = (_path, {method}) => (method === 'POST' ? held : undefined)
    await submitPurchase()
    await waitFor(() => expect(network.requests).toContain('POST /api/policies'))
    await tap('tier-2')
    expect(screen.getByTestId('total-price')).toHaveTextContent('1.900,00 RSD')
    release()
    await see('card-approve')
  })

  test('shows a changed price, and charges nothing until it is accepted', async () => {
    const cheaper = (product) => ({
      ...product,
      tiers: product.tiers.map((tier) => ({...tier, priceRsd: 1500})),
    })
    alterAnswer('/api/insurance-products', (products) => products.map(cheaper))
    const session = await launchSignedIn('insurance/buy/driver-accident')
    expect(await screen.findByTestId('total-price')).toHaveTextContent('1.500,00 RSD')
    network.intercept = null
    await submitPurchase()
    await screen.findByText(/Nova cena je 1.900,00 RSD, umesto 1.500,00 RSD/)
    expect(await stored(session, '/payments')).toEqual([])
    await tap('confirm-yes')
    await see('card-approve')
    expect(await stored(session, '/payments')).toMatchObject([{amountRsd: 1900}])
  })

  test('warns before a second policy, even one just bought on another phone', async () => {
    const session = await launchSignedIn('insurance/buy/driver-accident')
    await type('purchase-name', 'Име Презиме')
    await buy(session, 'approved')
    await submitPurchase()
    await screen.findByText('Već imate ovu polisu')
    await tap('confirm-no')
    expect(await stored(session, '/policies')).toHaveLength(1)
    await tap('purchase-submit')
    await tap('confirm-yes')
    await see('card-approve')
    expect(await stored(session, '/policies')).toHaveLength(2)
  })

  test('filled in again while the bank decides, it leads to that payment and not to a second', async () => {
    const session = await register()
    await launchSignedIn('insurance/buy/driver-accident', session)
    await tap('tier-1')
    await buy(session, 'slow')
    // Should the bank finish first, the app learns of it only when the server refuses the order.
    alterAnswer('/api/policies', (held) => held.map((policy) => ({...policy, status: 'pending'})))
    await submitPurchase()
    const receipt = await screen.findByTestId('receipt')
    const [payment, ...others] = await stored(session, '/payments')
    expect(receipt).toHaveTextContent(payment.orderId, {exact: false})
    expect(others).toEqual([])
  })

  test('a renewal is prefilled from the policy, and starts when that ends', async () => {
    const session = await register()
    const {policyId} = await buy(session, 'approved', {
      insuredName: 'Drugo Ime',
      tierName: 'Standard',
      priceRsd: 3400,
    })
    alterAnswer('/api/policies', (policies) =>
      policies.map((policy) => ({...policy, startDate: inDays(-350), endDate: inDays(15)}))
    )
    await launchSignedIn(`insurance/policies/${policyId}`, session)
    await tap('policy-renew')
    expect(await screen.findByTestId('purchase-name')).toHaveDisplayValue('Drugo Ime')
    expect(screen.getByTestId('total-price')).toHaveTextContent('3.400,00 RSD')
    expect(screen.getByTestId('total-period')).toHaveTextContent(
      period(inDays(15), addYear(inDays(15)))
    )
    await submitPurchase()
    // Only the phone was told that the first one ends, so the server asks.
    await tap('confirm-yes')
    await see('card-approve')
    expect(await stored(session, '/policies')).toMatchObject([
      {startDate: inDays(15)},
      {id: policyId, status: 'paid'},
    ])
  })
})

describe('my policies', () => {
  test('are readable offline, and a failed one is retried from the list', async () => {
    const session = await register()
    await buy(session, 'approved')
    await buy(session, 'refused', {insuredName: 'Drugo Ime'})
    await launchSignedIn('insurance', session)
    expect(await screen.findByText('1 neplaćena')).toBeVisible()
    await tap('my-policies')
    await see('policy-retry')
    await network.setOnline(false)
    await launch('insurance/policies')
    await see('stale-banner')
    const [failed, paid] = screen.getAllByTestId('policy-summary')
    expect(failed).toHaveTextContent(/Neuspešno/)
    await tap(paid)
    expect(await screen.findByText('Šta je pokriveno')).toBeVisible()
    expect(screen.getByTestId('policy-number')).toHaveTextContent(/^P-\d{4}-\d{10}$/)
    await tap('header-back')
    await network.setOnline(true)
    await tap('policy-retry')
    await see('card-approve')
  })
})
