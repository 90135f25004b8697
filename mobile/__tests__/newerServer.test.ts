import {screen, waitFor} from '@testing-library/react-native'

import {callAs, launchSignedIn, register} from './support/accounts'
import {controlTime, pass, tap} from './support/launch'
import {network} from './support/phone/network'
import {alterAnswer, buy, see, visitBank} from './support/sales'

const timesAsked = (id) =>
  network.requests.filter((line) => line.endsWith(`/payments/${id}`)).length

test('a policy of an unknown category and status is shown, with its certificate', async () => {
  const session = await register()
  await buy(session, 'approved')
  alterAnswer('/api/policies', ([policy]) => [{...policy, category: 'pet', status: 'suspended'}])
  await launchSignedIn('insurance/policies', session)
  expect(await screen.findByTestId('policies-current')).toHaveTextContent(/Status nepoznat/)
  await tap('policy-summary')
  await see('policy-certificate')
})

test('a product of an unknown category is shown, and asks for an update', async () => {
  alterAnswer('/api/insurance-products', ([product]) => [{...product, category: 'pet'}])
  await launchSignedIn('insurance')
  await tap('product-mini-casco')
  await tap('product-buy')
  await see('purchase-needs-update')
})

test('an unknown tier still gives the card', async () => {
  const session = await register()
  const fee = {purpose: 'membership', tier: 'basic', priceRsd: 3600}
  await visitBank(await callAs(session, 'POST', '/payments', fee), 'approved')
  alterAnswer('/api/me/membership', (card) => ({
    ...card,
    tier: 'gold',
    periods: [{...card.periods[0], tier: 'gold'}],
  }))
  await launchSignedIn('membership', session)
  expect(await screen.findByTestId('member-tier')).toHaveTextContent('Gold')
  expect(await screen.findByTestId('membership-buy')).toHaveTextContent(/Obnovi/)
})

test.each([
  [{failure: 'fraud-check'}, 'payment-failed'],
  [{status: 'disputed'}, 'payment-unknown'],
])('a payment with %j is an ending, and is not asked about again', async (change, outcome) => {
  const session = await register()
  const {paymentId} = await buy(session, 'refused')
  controlTime()
  alterAnswer(`/api/payments/${paymentId}`, (payment) => ({...payment, ...change}))
  await launchSignedIn(`payment/${paymentId}`, session)
  await see(outcome)
  await pass(20_000)
  expect(timesAsked(paymentId)).toBe(1)
})

test('the watcher waits as long as the server asks, and then updates whichever screen is open', async () => {
  const session = await register()
  const purchase = await buy(session)
  controlTime()
  const busy = {type: '/problems/unavailable', title: 'Busy', status: 503, detail: 'Later.'}
  network.intercept = (path) =>
    path === `/api/payments/${purchase.paymentId}`
      ? Response.json(busy, {status: 503, headers: {'Retry-After': '60'}})
      : undefined
  await launchSignedIn('insurance', session)
  await see('open-payment')
  await waitFor(() => expect(timesAsked(purchase.paymentId)).toBe(1))
  await visitBank(purchase, 'approved')
  network.intercept = null
  await pass(30_000)
  expect(timesAsked(purchase.paymentId)).toBe(1)
  await pass(30_000)
  expect(await screen.findByText('1 važeća')).toBeVisible()
})
