import {screen, waitFor} from '@testing-library/react-native'

import {pdfFiles} from '@/lib/device/pdf'
import {startSession} from '@/stores/account/session'
import {syncNow} from '@/stores/sync/schedule'
import {saveVehicle} from '@/stores/vehicles/vehicles'

import {callAs, launchSignedIn, register} from './support/accounts'
import {boot, helpRequest, onPhone} from './support/headless'
import {launch, tap} from './support/launch'
import {network} from './support/phone/network'
import {storage} from './support/phone/storage'
import {buy, see, stored, submitPurchase} from './support/sales'

const termsCalls = () => network.requests.filter((call) => call.endsWith('/terms'))
const hasTerms = () => [...storage.values.keys()].some((key) => key.includes(':terms-'))

/** Collects the status of each GET of that path from now on. */
function statusesOf(watched) {
  const statuses = []
  network.intercept = async (path, init) => {
    if (path !== watched.split('?')[0] || init.method !== 'GET') return null
    const answer = await network.fetch(watched, init)
    statuses.push(answer.status)
    return answer
  }
  return statuses
}

test('terms that policies share are fetched once, and open offline after only a visit to Home', async () => {
  const session = await register()
  const {policyId} = await buy(session, 'approved')
  await buy(session, 'approved', {insuredName: 'Drugo Ime'})
  await launchSignedIn('', session)
  await waitFor(() => expect(hasTerms()).toBe(true))
  await launch('')
  await screen.findAllByTestId('home-event')
  expect(termsCalls()).toHaveLength(1)

  await network.setOnline(false)
  await launch(`insurance/policies/${policyId}`)
  await tap('terms-toggle')
  const {terms} = await stored(session, `/policies/${policyId}`)
  expect(screen.getByTestId('terms-text')).toHaveTextContent(terms, {exact: false})
})

test('terms that have not arrived say so, and come with Retry', async () => {
  const session = await register()
  const {policyId} = await buy(session, 'approved')
  network.intercept = (path) => (path.endsWith('/terms') ? Response.json({}, {status: 503}) : null)
  await launchSignedIn(`insurance/policies/${policyId}`, session)
  await tap('terms-toggle')
  await screen.findByTestId('load-failed')
  network.intercept = null
  await tap(screen.getByRole('button', {name: /Pokušaj/}))
  await screen.findByTestId('terms-text')
})

test('an order does not fetch again the policies that the phone has', async () => {
  const session = await register()
  await buy(session, 'approved', {insuredName: 'Drugo Ime'})
  await launchSignedIn('insurance/buy/driver-accident', session)
  await waitFor(() => expect(hasTerms()).toBe(true))
  const statuses = statusesOf('/api/policies?terms=false')
  await submitPurchase()
  await see('card-approve')
  expect(statuses[0]).toBe(304)
})

test('a new vehicle or a restart does not fetch the help history again, but a change elsewhere does', async () => {
  const session = await register()
  await callAs(session, 'POST', '/help-requests', helpRequest('guma'))
  await boot()
  await startSession(session)
  await syncNow()

  const statuses = statusesOf('/api/help-requests')
  await saveVehicle({plate: 'BG111AA'})
  await syncNow()
  await boot()
  await syncNow()
  expect(new Set(statuses)).toEqual(new Set([304]))
  expect(onPhone()).toEqual({vehicles: ['BG111AA'], notes: ['guma']})

  await callAs(session, 'POST', '/help-requests', helpRequest('motor'))
  await syncNow()
  expect(onPhone().notes.sort()).toEqual(['guma', 'motor'])
})

test('certificates that are still to come wait for an order', async () => {
  const session = await register()
  for (const insuredName of ['Prvo Ime', 'Drugo Ime']) await buy(session, 'approved', {insuredName})
  const held = {}
  const hold = (name) => new Promise((resolve) => (held[name] = () => resolve(null)))
  const certificateCalls = () => network.requests.filter((call) => call.endsWith('/certificate'))
  network.intercept = (path, {method}) => {
    if (path === '/api/policies' && method === 'POST') return hold('order')
    return path.endsWith('/certificate') && !held.certificate ? hold('certificate') : null
  }
  await launchSignedIn('insurance/buy/driver-accident', session)
  await waitFor(() => expect(held.certificate).toBeDefined())
  await submitPurchase()
  await waitFor(() => expect(held.order).toBeDefined())

  held.certificate()
  await waitFor(async () => expect(await pdfFiles.names()).toHaveLength(1))
  expect(certificateCalls()).toHaveLength(1)
  held.order()
  await waitFor(async () => expect(await pdfFiles.names()).toHaveLength(2))
})
