import {act, fireEvent, screen, waitFor} from '@testing-library/react-native'

import {navigator} from '@/lib/navigation/navigate'

import {callAs, launchSignedIn, register} from './support/accounts'
import {problemAnswer} from './support/answers'
import {launch, tap} from './support/launch'
import {pickDay} from './support/phone/calendar'
import {network} from './support/phone/network'
import {system} from './support/phone/system'
import {webView} from './support/phone/webView'
import {
  alterAnswer,
  buy,
  inDays,
  refuseOnce,
  see,
  stored,
  submitPurchase,
  visitBank,
} from './support/sales'

async function reachCardPage() {
  const session = await launchSignedIn('insurance/buy/driver-accident')
  await submitPurchase()
  await see('card-approve')
  return session
}

/** Opens a payment that was made on another phone. */
async function openPayment(answer) {
  const session = await register()
  const purchase = await buy(session, answer)
  await launchSignedIn(`payment/${purchase.paymentId}`, session)
  return {session, ...purchase}
}

const statuses = async (session, path) => (await stored(session, path)).map(({status}) => status)

test('check 10: a refused payment shows the policy as failed, and Retry pays with nothing retyped', async () => {
  const session = await launchSignedIn('insurance/buy/driver-accident')
  await see('purchase-submit')
  expect(screen.queryByTestId('ad-banner')).toBeNull()
  await submitPurchase()
  await see('card-refuse')
  expect(screen.queryByTestId('ad-banner')).toBeNull()
  await tap('card-refuse')

  expect(await screen.findByTestId('payment-refused')).toHaveTextContent(/Novac nije naplaćen/)
  await waitFor(() => expect(screen.getByTestId('policy-status')).toHaveTextContent('Neuspešno'))
  expect(screen.queryByTestId('ad-banner')).toBeNull()
  await tap(screen.getByRole('button', {name: 'Pokušaj ponovo'}))
  await tap('card-approve')

  await see('payment-paid')
  const [policy, ...others] = await stored(session, '/policies')
  const [paid, refused] = await stored(session, '/payments')
  expect([others, paid.status, refused.status]).toEqual([[], 'captured', 'failed'])
  expect(screen.getByTestId('policy-number')).toHaveTextContent(policy.policyNumber)
  for (const fact of [paid.orderId, paid.authorisationCode, '1.900,00 RSD']) {
    expect(screen.getByTestId('receipt')).toHaveTextContent(fact, {exact: false})
  }

  await tap('header-back')
  await see('product-driver-accident')
  expect(screen.queryByTestId('purchase-submit', {includeHiddenElements: true})).toBeNull()
})

test('double taps make one policy and one payment', async () => {
  const session = await launchSignedIn('insurance/buy/driver-accident')
  await tap('purchase-terms')
  const tapTwice = async (testId) => {
    const button = await screen.findByTestId(testId)
    await act(async () => [1, 2].forEach(() => fireEvent.press(button)))
  }
  await tapTwice('purchase-submit')
  await tap('card-refuse')
  await tapTwice('payment-retry')
  await see('card-approve')
  expect(await statuses(session, '/policies')).toEqual(['pending'])
  expect(await statuses(session, '/payments')).toEqual(['created', 'failed'])
})

test('an abandoned payment is resumed, and then cancelled with its policy', async () => {
  const session = await reachCardPage()
  await tap('card-leave')
  await see('payment-awaitingCard')
  await tap('payment-resume')
  await see('card-approve')
  await tap('header-back')
  await tap('purchase-cancel')
  await tap('confirm-yes')
  await see('payment-cancelled')
  await waitFor(() => expect(screen.queryByTestId('payment-retry')).toBeNull())
  expect(await statuses(session, '/policies')).toEqual([])
  expect(await statuses(session, '/payments')).toEqual(['failed'])
})

test('a slow bank is waited for through a lost connection, with nothing to pay twice', async () => {
  const [payment] = await stored(await reachCardPage(), '/payments')
  // The stand-in's slow bank decides by the clock. This one waits for the test.
  alterAnswer(`/api/payments/${payment.id}`, (open) => ({...open, cardSubmitted: true}))
  await tap('card-leave')
  expect(await screen.findByTestId('payment-checking')).toHaveTextContent(/Slobodno zatvorite/)
  await network.setOnline(false)
  expect(await screen.findByRole('alert')).toHaveTextContent(/Pokušavamo i dalje/)
  expect(screen.queryByTestId(/payment-(retry|resume)|purchase-cancel/)).toBeNull()
  await visitBank(payment, 'approved')
  await network.setOnline(true)
  await see('payment-paid')
})

test('the checking goes on after the server has turned a question away', async () => {
  const {paymentId, ...purchase} = await openPayment()
  await see('payment-awaitingCard')
  network.intercept = (path) =>
    path === `/api/payments/${paymentId}` ? problemAnswer(429) : undefined
  expect(await screen.findByRole('alert')).toHaveTextContent(/Pokušavamo i dalje/)
  await visitBank(purchase, 'approved')
  network.intercept = null
  await see('payment-paid')
})

test('a killed app opens on Home, and picks the payment up from there', async () => {
  const session = await reachCardPage()
  const [payment] = await stored(session, '/payments')
  await launch()
  await see('tile-help')
  expect(screen.queryByTestId('card-page')).toBeNull()
  await see('tab-help')
  await tap('now-payment-action')
  await see('payment-awaitingCard')
  await visitBank(payment, 'approved')
  await see('payment-paid')
})

test('offline, an open payment is never said to be uncharged', async () => {
  const {paymentId} = await openPayment()
  await see('payment-awaitingCard')
  await network.setOnline(false)
  await launch(`payment/${paymentId}`)
  await screen.findByRole('alert')
  await see('payment-checking')
  await see('receipt')
})

test('a driver who goes to Help while the order is placed is left there', async () => {
  await launchSignedIn('insurance/buy/driver-accident')
  let release
  const held = new Promise((resolve) => (release = resolve))
  network.intercept = (path, {method}) =>
    path === '/api/payments' && method === 'POST' ? held : undefined
  await submitPurchase()
  await tap('tab-help')
  await waitFor(() => expect(network.requests).toContain('POST /api/payments'))
  network.requests = []
  release()
  await waitFor(() => expect(network.requests).toContain('GET /api/payments'))
  await see('help-send')
  expect(screen.queryByTestId('card-page', {includeHiddenElements: true})).toBeNull()
})

test('a refund says so, and shows the policy as cancelled', async () => {
  const session = await register()
  const purchase = await buy(session, 'approved')
  await visitBank(purchase, 'refund')
  await launchSignedIn(`payment/${purchase.paymentId}`, session)
  await see('payment-refunded')
  expect(await screen.findByTestId('policy-status')).toHaveTextContent('Otkazana')
  await waitFor(() => expect(screen.queryByTestId('payment-retry')).toBeNull())
})

test('an expired payment offers Retry', async () => {
  const {paymentId} = await openPayment('refused')
  alterAnswer(`/api/payments/${paymentId}`, (payment) => ({...payment, failure: 'expired'}))
  await launch(`payment/${paymentId}`)
  await see('payment-expired')
  await see('payment-retry')
})

test('Retry on a policy that another phone has paid shows that payment', async () => {
  const {session, policyId} = await openPayment('refused')
  await see('payment-refused')
  await see('payment-retry')
  const later = await callAs(session, 'POST', '/payments', {purpose: 'insurance', policyId})
  await visitBank(later, 'approved')
  await tap('payment-retry')
  await see('payment-paid')
  expect(await statuses(session, '/payments')).toEqual(['captured', 'failed'])
})

test('a retry after the start date has passed asks for a new one', async () => {
  const {session, policyId} = await openPayment('refused')
  refuseOnce('/api/payments', 409, 'start-date-passed', '')
  await tap('payment-retry')
  await tap('retry-start')
  await pickDay(inDays(3))
  await tap('confirm-yes')
  await see('card-approve')
  expect(await stored(session, `/policies/${policyId}`)).toMatchObject({startDate: inDays(3)})
})

test('a new date that runs into a paid policy is warned about', async () => {
  const session = await register()
  const trip = {productId: 'travel-plus', tierName: 'Standard', priceRsd: 4900}
  const {paymentId} = await buy(session, 'refused', {...trip, endDate: inDays(2)})
  await buy(session, 'approved', {...trip, startDate: inDays(10), endDate: inDays(12)})
  await launchSignedIn(`payment/${paymentId}`, session)
  refuseOnce('/api/payments', 409, 'start-date-passed', '')
  await tap('payment-retry')
  await tap('retry-start')
  await pickDay(inDays(8))
  await tap('confirm-yes')
  await screen.findByText('Već imate ovu polisu')
  expect(await statuses(session, '/payments')).toEqual(['captured', 'failed'])
  await tap('confirm-yes')
  await see('card-approve')
})

test('a price that changed since the refusal is shown before Retry goes on', async () => {
  const {session, policyId} = await openPayment('refused')
  refuseOnce('/api/payments', 409, 'price-changed', '', {priceRsd: 1900})
  await tap('payment-retry')
  await screen.findByText(/Nova cena je 1.900,00 RSD/)
  expect(await statuses(session, '/payments')).toEqual(['failed'])
  let agreed
  network.intercept = (path, {method, body}) => {
    if (method === 'PATCH') agreed = [path, JSON.parse(body)]
  }
  await tap('confirm-yes')
  await see('card-approve')
  expect(agreed).toEqual([`/api/policies/${policyId}`, {priceRsd: 1900}])
})

test('a silent gateway is explained in the server’s words', async () => {
  await openPayment('refused')
  refuseOnce('/api/payments', 503, 'gateway-unreachable', 'Banka se ne odaziva.')
  await tap('payment-retry')
  expect(await screen.findByRole('alert')).toHaveTextContent('Banka se ne odaziva.')
})

test('someone else’s payment does not exist', async () => {
  const {paymentId} = await buy(await register(), 'approved')
  await launchSignedIn(`payment/${paymentId}`)
  expect(await screen.findByText('Ova stavka više ne postoji')).toBeVisible()
})

describe('the card page', () => {
  test('is closed by the system’s Back, and a second Back leaves the payment', async () => {
    await reachCardPage()
    await act(async () => navigator.goBack())
    await see('payment-awaitingCard')
    await act(async () => navigator.goBack())
    await see('open-payment')
  })

  test('hands links to the bank’s app, and closes when that app has paid', async () => {
    const session = await reachCardPage()
    await webView.followLink('bank://confirm/1')
    await webView.followLink('intent://confirm/2#Intent;package=com.example;scheme=bank;end')
    expect(system.opened).toEqual(['bank://confirm/1', 'bank://confirm/2'])
    system.refuses = ['bank']
    await webView.followLink('bank://confirm/3')
    expect(screen.getByRole('alert')).toHaveTextContent(/Aplikacija banke se nije otvorila/)

    const [payment] = await stored(session, '/payments')
    await visitBank(payment, 'approved')
    await see('payment-paid')
  })

  test('shows a popup in place, and starts again after a page fails to load', async () => {
    await reachCardPage()
    const cardPage = webView.address()
    await webView.openPopup(`${cardPage}?popup`)
    expect(webView.address()).toBe(`${cardPage}?popup`)
    await see('card-approve')
    await network.setOnline(false)
    await tap('card-approve')
    await see('card-reload')
    await network.setOnline(true)
    await tap('card-reload')
    expect(webView.address()).toBe(cardPage)
    await tap('card-approve')
    await see('payment-paid')
  })
})
