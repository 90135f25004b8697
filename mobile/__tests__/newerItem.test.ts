import {screen, waitFor} from '@testing-library/react-native'

import {refreshResource} from '@/lib/api/resource'
import {CAMERAS, DOCUMENTS, PRODUCTS, ROAD_EVENTS} from '@/lib/api/resources'
import {i18n} from '@/lib/i18n'

import {callAs, launchSignedIn, register} from './support/accounts'
import {launch, tapText} from './support/launch'
import {network} from './support/phone/network'

test.each([
  ['insurance/products/new', PRODUCTS, 'common.notFound'],
  ['cameras/new', CAMERAS, 'common.notFound'],
  ['documents/new', DOCUMENTS, 'common.notFound'],
  ['map?eventId=new', ROAD_EVENTS, 'roads.gone'],
  ['info?eventId=new', ROAD_EVENTS, 'roads.gone'],
])('%s is called gone by the server’s list, not by an earlier copy', async (link, list, gone) => {
  await launch('account')
  await refreshResource(list)
  let dropLink
  const answer = new Promise((_, reject) => (dropLink = reject))
  Object.assign(network, {requests: [], intercept: () => answer})
  await launch(link)
  await waitFor(() => expect(network.requests).toContain(`GET /api${list.path}`))
  expect(screen.queryByText(i18n.t(gone))).not.toBeOnTheScreen()

  dropLink(new TypeError('Network request failed'))
  await screen.findByTestId('stale-banner')
  expect(screen.queryByText(i18n.t(gone))).not.toBeOnTheScreen()

  network.intercept = null
  await tapText(i18n.t('common.retryShort'))
  expect(await screen.findByText(i18n.t(gone))).toBeVisible()
})

test('a help request from another phone is not called gone before it could be fetched', async () => {
  const session = await register()
  const id = crypto.randomUUID()
  const sentAt = new Date().toISOString()
  const request = {
    id,
    type: 'towing',
    lat: 44.8,
    lon: 20.4,
    text: 'HELP TOWING',
    channel: 'sms',
    sentAt,
  }
  await callAs(session, 'POST', '/help-requests', request)
  network.intercept = () => Promise.reject(new TypeError('Network request failed'))
  await launchSignedIn(`help/history/${id}`, session)
  await screen.findByTestId('stale-banner')
  expect(screen.queryByText(i18n.t('common.notFound'))).not.toBeOnTheScreen()

  network.intercept = null
  await tapText(i18n.t('common.retryShort'))
  expect(await screen.findByTestId('help-entry-text')).toHaveTextContent('HELP TOWING')
})

test('a guest’s unknown help request is gone', async () => {
  await launch('help/history/unknown')
  expect(await screen.findByText(i18n.t('common.notFound'))).toBeVisible()
})
