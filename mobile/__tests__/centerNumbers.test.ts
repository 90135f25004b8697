import {waitFor} from '@testing-library/react-native'

import {queryClient} from '@/lib/api/queryClient'

import {history, openHelpAt} from './support/help'
import {launch, tap} from './support/launch'
import {CENTER} from './support/phone/build'
import {composer} from './support/phone/composer'
import {network} from './support/phone/network'
import {storage} from './support/phone/storage'
import {system} from './support/phone/system'

describe('the center’s numbers', () => {
  const configAnswered = () => waitFor(() => expect(storage.record('config')).toBeDefined())
  const serve = (center) => {
    const config = {center, demo: false, purchasesAvailable: true, signInProvider: null}
    network.intercept = (path) => (path === '/api/config' ? Response.json(config) : null)
  }

  test('follow the server, and stay when it is out of reach', async () => {
    serve({smsNumber: '1111', phoneNumber: '2222'})
    await launch('help')
    await configAnswered()
    network.online = false
    await launch('help')
    await tap('help-send')
    expect(composer.opened[0].number).toBe('1111')
  })

  const SHORT = {smsNumber: '1111', phoneNumber: '2222', internationalPhoneNumber: '+381110000003'}

  test('are the international one in Thessaloniki, from Home too', async () => {
    serve(SHORT)
    await openHelpAt({lat: 40.64, lon: 22.94})
    await configAnswered()
    await tap('help-call')
    await tap('tab-home')
    await tap('home-call')
    expect(system.opened).toEqual(['tel:+381110000003', 'tel:+381110000003'])
  })

  test('are both on offer with no fix', async () => {
    serve(SHORT)
    await launch('help')
    await configAnswered()
    await tap('help-call')
    await tap('call-again-abroad')
    expect(system.opened).toEqual(['tel:2222', 'tel:+381110000003'])
    expect(history()).toHaveLength(1)
  })

  test('of a production build are not replaced by a demo server’s', async () => {
    serve({smsNumber: '+447700900123', phoneNumber: '+447700900456'})
    await launch('help')
    await waitFor(() => expect(queryClient.getQueryState(['config']).status).toBe('success'))
    await tap('help-send')
    expect(composer.opened[0].number).toBe(CENTER.smsNumber)
  })

  test('that an earlier demo build stored are ignored', async () => {
    network.online = false
    const center = {smsNumber: '+447700900123', phoneNumber: '+447700900456'}
    const config = {center, demo: true, purchasesAvailable: true, signInProvider: null}
    storage.putRecord('config', {shipped: JSON.stringify(config), config})
    await launch('help')
    await tap('help-send')
    expect(composer.opened[0].number).toBe(CENTER.smsNumber)
  })
})
