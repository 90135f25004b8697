import {screen, waitFor} from '@testing-library/react-native'
import {Platform} from 'react-native'

import {launchSignedIn, register} from './support/accounts'
import {launch, tap, type} from './support/launch'
import {files} from './support/phone/files'
import {network} from './support/phone/network'
import {system} from './support/phone/system'
import {buy, inDays, stored, see} from './support/sales'

beforeEach(files.reset)

/** Bought on another phone. This one only ever showed Home, and has no connection now. */
async function openOffline() {
  const session = await register()
  const {policyId} = await buy(session, 'approved')
  await launchSignedIn('', session)
  await waitFor(() => expect(files.kept.size).toBe(1))
  await network.setOnline(false)
  await launch(`insurance/policies/${policyId}`)
  return {session, ...(await stored(session, `/policies/${policyId}`))}
}

test('the certificate opens with no connection, and is gone after signing out', async () => {
  const {policyNumber} = await openOffline()
  await tap('policy-certificate')
  const opened = Platform.OS === 'android' ? files.viewed : files.shared
  await waitFor(() => expect(opened).toHaveLength(1))
  expect(opened[0].uri).toContain(`${policyNumber}.pdf`)
  expect(opened[0].bytes.toString('latin1')).toMatch(/^%PDF-[^]+%%EOF\s*$/)

  if (Platform.OS === 'android') {
    await tap('policy-share')
    await waitFor(() => expect(files.shared).toHaveLength(1))
    await waitFor(() => expect(screen.getByTestId('policy-certificate')).toBeEnabled())
    files.hasViewer = false
    await tap('policy-certificate')
    await waitFor(() => expect(files.shared).toHaveLength(2))
  }

  await tap('header-back')
  await tap('header-account')
  await tap('account-sign-out')
  await tap('confirm-yes')
  await see('account-sign-in')
  await waitFor(() => expect(files.kept.size).toBe(0))
})

test('a claim is reported with no connection, and a withdrawal removes the certificate', async () => {
  const {policyNumber} = await openOffline()
  await tap('policy-claim')
  await tap('claim-call')
  await tap('claim-mail')
  const [call, mail] = system.opened
  expect(call).toBe('tel:+447700900302')
  expect(decodeURIComponent(mail)).toMatch(
    `mailto:stete@example.org?subject=Prijava štete, polisa ${policyNumber}&body=`
  )

  await tap('header-back')
  await network.setOnline(true)
  await tap('policy-withdraw')
  await tap('confirm-yes')
  await see('payment-refunded')
  await waitFor(() => expect(files.kept.size).toBe(0))
})

test('another traveller is asked only for a name', async () => {
  const session = await register()
  const dates = {startDate: inDays(5), endDate: inDays(9)}
  const trip = {productId: 'travel-plus', tierName: 'Standard', priceRsd: 4900, ...dates}
  const {paymentId} = await buy(session, 'approved', trip)
  await launchSignedIn(`payment/${paymentId}`, session)
  await tap('policy-another')
  await type('purchase-name', 'Ana Ilić')
  await tap('purchase-submit')
  await tap('card-approve')
  await see('payment-paid')
  expect(await stored(session, '/policies')).toMatchObject([
    {insuredName: 'Ana Ilić', priceRsd: 4900, status: 'paid', ...dates},
    {status: 'paid'},
  ])
})
