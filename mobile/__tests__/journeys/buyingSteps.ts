import {screen, waitFor} from '@testing-library/react-native'

import {signedInId} from '@/stores/account/session'

import {tap, type} from '../support/launch'
import {network} from '../support/phone/network'
import {stored} from '../support/sales'

import {firstOf, inFront, open, pick, settle} from './world'

const PURCHASE = {productId: 'driver-accident'}

/** If the bank's page has opened, answers it. It must never open for what is paid already. */
async function answerBank(user, thing, n) {
  await settle()
  if (inFront() !== 'Payment' || !screen.queryByTestId('card-page')) return
  expect([...user.paid]).not.toContain(thing)
  const answer = pick(['card-approve', 'card-approve', 'card-refuse'], n >> 3)
  await firstOf(answer)
  // The bank's page goes on working while the app's own calls fail.
  if (n % 3 === 0) network.intercept = () => Promise.reject(new TypeError('Network request failed'))
  await tap(answer)
  await waitFor(() => expect(screen.queryByTestId(answer)).toBeNull())
  if (answer === 'card-approve') user.paid.add(thing)
}

export async function leavePurchaseForm(world, n) {
  await open(n, 'Purchase', PURCHASE)
  if (screen.queryByTestId('purchase-name')) await type('purchase-name', world.word())
}

export async function buyPolicy({phone: {user}}, n) {
  if (!signedInId()) return
  await open(n, 'Purchase', PURCHASE)
  if (!signedInId() || !screen.queryByTestId('purchase-submit')) return
  const insured = pick(user.insured, n >> 2)
  await type('purchase-name', `Ime ${insured}`)
  const terms = await screen.findByTestId('purchase-terms')
  if (!terms.props.accessibilityState.checked) await tap(terms)
  await tap('purchase-submit')
  await answerBank(user, insured, n)
}

export async function join({phone: {user}}, n) {
  if (!signedInId()) return
  await open(n, 'Membership')
  // Renewing is another purchase, and is always on sale.
  const button = screen.queryByRole('button', {name: /Učlani/})
  if (!signedInId() || !button) return
  await tap(button)
  await answerBank(user, 'membership', n)
}

/** Goes back to an earlier payment, and takes any offer to pay that it makes. */
export async function payAgain({phone: {user}}, n) {
  if (!signedInId()) return
  const payment = pick(await stored(user.session, '/payments'), n >> 2)
  if (!payment) return
  const policy = (await stored(user.session, '/policies')).find(({id}) => id === payment.policyId)
  await open(n, 'Payment', {id: payment.id})
  const button = screen.queryByTestId(/^payment-(retry|resume)$/)
  if (!button) return
  await tap(button)
  await answerBank(user, policy?.insuredName.split(' ').at(-1) ?? 'membership', n)
}
