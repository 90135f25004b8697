import {addYear} from '@roadside/core/calendar'
import {formatDay} from '@roadside/core/format'
import {screen, waitFor} from '@testing-library/react-native'

import {startDemo} from '../../e2e/support/demo'
import {usersOf} from '../../e2e/support/users'

import {launchSignedIn, register, signIn} from './support/accounts'
import {launch, tap} from './support/launch'
import {network} from './support/phone/network'
import {alterAnswer, DEMO_MEMBER, inDays, see, stored} from './support/sales'

const expectText = (testId, text) =>
  waitFor(() => expect(screen.getByTestId(testId)).toHaveTextContent(text))

describe('the demo member', () => {
  // Renewing changes the one member who expires in 20 days, so it is done on a server of its own.
  let server
  beforeAll(async () => {
    server = await startDemo(['--import', 'tsx', require.resolve('../../api/src/cli.ts')])
  })
  afterAll(() => server.stop())

  test('check 9: expiring in 20 days, renews and is active for a year past the old date', async () => {
    const send = (path, init) => network.fetch(server.url + path, init)
    const {openSession, callAs} = usersOf(send)
    network.intercept = send
    const session = await launchSignedIn('', await openSession(...DEMO_MEMBER))
    await expectText('membership-chip', 'Ističe za 20 dana')
    const validity = () => callAs(session, 'GET', '/me/membership')

    await tap('tile-membership')
    await tap('membership-buy')
    await tap('card-refuse')
    await see('payment-refused')
    expect(await validity()).toMatchObject({status: 'active', validTo: inDays(20)})

    await tap('payment-retry')
    await tap('card-approve')
    await see('payment-paid')
    expect(screen.queryByTestId('ad-banner')).toBeNull()
    expect(await validity()).toMatchObject({status: 'active', validTo: addYear(inDays(20))})
    await tap('payment-view')
    await expectText('member-valid-to', formatDay(addYear(inDays(20)), 'sr-Latn'))
    await tap('header-back')
    await expectText('membership-chip', 'Aktivno')
  })
})

test('a guest picks a tier, signs in and joins; the card then shows offline', async () => {
  const session = await register()
  await launch('membership')
  await tap('tier-1')
  expect(screen.getByText('Zamensko vozilo do 2 dana')).toBeVisible()
  await tap('membership-sign-in')
  await signIn(session.user.email)
  await tap('membership-buy')
  await tap('card-approve')
  await see('payment-paid')
  const {memberNumber} = await stored(session, '/me/membership')

  await network.setOnline(false)
  await launch('membership')
  await see('stale-banner')
  expect(screen.getByTestId('member-card')).toHaveTextContent(/Ime Prezime.*Plus/)
  expect(screen.getByTestId('member-number')).toHaveTextContent(memberNumber)
  await see('member-qr')
})

test('a changed fee is shown, and nothing is charged until it is accepted', async () => {
  alterAnswer('/api/membership-tiers', (tiers) => tiers.map((tier) => ({...tier, priceRsd: 3000})))
  const session = await launchSignedIn('membership')
  await expectText('total-price', '3.000,00 RSD')
  network.intercept = null
  await tap('membership-buy')
  await screen.findByText(/Nova cena je 3.600,00 RSD, umesto 3.000,00 RSD/)
  await expectText('total-price', '3.600,00 RSD')
  expect(await stored(session, '/payments')).toEqual([])
  await tap('confirm-yes')
  await see('card-approve')
  expect(await stored(session, '/payments')).toMatchObject([{amountRsd: 3600}])
})

test('an unpaid membership gives no card, and can be given up', async () => {
  const session = await launchSignedIn('membership')
  await tap('membership-buy')
  await see('card-approve')
  await launch('membership')
  await see('membership-payment')
  expect(screen.queryByTestId(/member-card|membership-buy/)).toBeNull()
  await tap('open-payment')
  await tap('purchase-cancel')
  await tap('confirm-yes')
  await see('payment-cancelled')
  expect(await stored(session, '/me/membership')).toBeNull()
})

test('a refused fee offers no Retry once a later one is paid', async () => {
  const session = await launchSignedIn('membership')
  await tap('membership-buy')
  await tap('card-refuse')
  await tap('payment-retry')
  await tap('card-approve')
  await see('payment-paid')
  const [, refused] = await stored(session, '/payments')
  await launch(`payment/${refused.id}`)
  await see('payment-refused')
  await waitFor(() => expect(screen.queryByTestId('payment-retry')).toBeNull())
})
