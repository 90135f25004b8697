import {act, cleanupAsync, screen, waitFor} from '@testing-library/react-native'
import {Platform} from 'react-native'

import * as backgroundWork from '@/app/backgroundWork'
import {navigator} from '@/lib/navigation/navigate'
import {signOut} from '@/stores/account/actions'
import {expireSession} from '@/stores/account/session'

import {callAs, launchSignedIn, register} from './support/accounts'
import {controlTime, launch, tap} from './support/launch'
import {FRIDAY_NOON, MINUTE, open, pay, reminders} from './support/parking'
import {network} from './support/phone/network'
import {notifications} from './support/phone/notifications'
import {system} from './support/phone/system'

const onAndroid = Platform.OS === 'android' ? test : test.skip
const times = () => reminders().map(({at}) => new Date(at).toISOString())

async function comeBack() {
  await act(async () => system.setAppState('background'))
  await act(async () => system.setAppState('active'))
}

describe('the parking reminder', () => {
  test('shows in an app that was opened on another screen', async () => {
    await open()
    await pay('9112')
    jest.setSystemTime(FRIDAY_NOON + 51 * MINUTE)
    await launch('help')
    await notifications.ring()
    expect(notifications.shown).toEqual(['Parking ističe u 13:00'])
    await comeBack()
    expect(reminders()).toEqual([])
  })

  test('opens Parking when its tap launches the app, and only that once', async () => {
    await open()
    await pay('9112')
    await cleanupAsync()
    notifications.tap([...notifications.scheduled.keys()][0])
    await launch()
    expect(await screen.findByTestId('parking-session')).toBeVisible()
    await launch()
    expect(navigator.getCurrentRoute().name).toBe('Home')
  })

  test('opens Parking when it is tapped between the first frame and the background work', async () => {
    await open()
    await pay('9112')
    const {startBackgroundWork} = backgroundWork
    jest.spyOn(backgroundWork, 'startBackgroundWork').mockImplementationOnce(() => () => {})
    await launch()
    notifications.tap([...notifications.scheduled.keys()][0])
    let stop
    await act(async () => void (stop = startBackgroundWork()))
    stop()
    expect(navigator.getCurrentRoute().name).toBe('Parking')
  })

  onAndroid('names no minute until exact alarms are allowed, and is then set again', async () => {
    notifications.allowsExactAlarms = false
    await open()
    await pay('9112')
    expect(screen.getByTestId('parking-reminder')).toHaveTextContent('Može da zakasni')
    expect(notifications.inexact.size).toBe(1)
    await tap('reminders-allow')
    expect(notifications.settingsOpened).toEqual(['alarms'])

    notifications.allowsExactAlarms = true
    await comeBack()
    expect(screen.getByTestId('parking-reminder')).toHaveTextContent('12:50')
    expect([reminders().length, notifications.inexact.size]).toEqual([1, 0])
  })
})

describe('renewal reminders', () => {
  let session, held
  const policy = (id, fields) => ({
    id: `00000000-0000-4000-8000-00000000000${id}`,
    userId: session.user.id,
    ...{productId: 'casco', productName: 'Kasko', category: 'vehicle', tierName: 'A'},
    ...{tierDescription: '', coverage: [], exclusions: [], terms: '', priceRsd: 1},
    ...{insuredName: 'Ime', plate: 'BG123AB', status: 'paid', policyNumber: '1', paymentId: null},
    ...{startDate: '2026-05-01', endDate: '2027-05-01', createdAt: '2026-05-01T00:00:00Z'},
    ...fields,
  })
  const membership = (validTo) => ({
    ...{id: session.user.id, userId: session.user.id, holderName: 'Ime', memberNumber: '1'},
    ...{tier: 'basic', status: 'active', paymentId: null, validFrom: '2026-03-25', validTo},
  })

  beforeEach(async () => {
    session = await register()
    held = {'/api/me/membership': null, '/api/policies': []}
    network.intercept = (path) => (path in held ? Response.json(held[path]) : null)
    controlTime(FRIDAY_NOON)
  })

  test('are offered on Home, move with a renewal, outlast a 401 and go at sign-out', async () => {
    held['/api/me/membership'] = membership('2027-04-20')
    await launchSignedIn('', session)
    await screen.findByTestId('now-reminders')
    expect(notifications.prompts).toBe(0)
    await tap('now-reminders-action')
    expect(times()).toEqual(['2027-03-21T09:00:00.000Z', '2027-04-13T08:00:00.000Z'])
    expect(reminders()[0]).toMatchObject({
      title: 'Članstvo ističe',
      body: 'Poslednji dan: 20. 4. 2027.',
    })

    held['/api/me/membership'] = membership('2028-04-20')
    await launch()
    await waitFor(() =>
      expect(times()).toEqual(['2028-03-21T09:00:00.000Z', '2028-04-13T08:00:00.000Z'])
    )
    await act(() => expireSession(session.token))
    expect(reminders()).toHaveLength(2)
    await act(() => signOut(session.user.id))
    expect(reminders()).toEqual([])
  })

  test('skip a trip, a renewed policy and a day that has passed; later cover is not valid yet', async () => {
    notifications.permission = 'granted'
    held['/api/me/membership'] = membership('2027-03-25')
    held['/api/policies'] = [
      policy(1),
      policy(2, {startDate: '2027-05-01', endDate: '2028-05-01'}),
      policy(3, {productId: 'trip', category: 'travel', startDate: '2027-04-20'}),
    ]
    await launchSignedIn('', session)
    await waitFor(() =>
      expect(times().map((time) => time.slice(0, 10))).toEqual([
        '2027-03-18',
        '2028-04-01',
        '2028-04-24',
      ])
    )
    expect(screen.getByTestId('tile-insurance')).toHaveTextContent(/1 važeća polisa/)
  })

  test('open their membership or policy when tapped', async () => {
    notifications.permission = 'granted'
    held['/api/me/membership'] = membership('2027-03-25')
    held['/api/policies'] = [policy(1)]
    await launchSignedIn('', session)
    await waitFor(() => expect(reminders()).toHaveLength(3))
    const opened = []
    for (const id of notifications.scheduled.keys()) {
      await act(async () => notifications.tap(id))
      const {name, params} = navigator.getCurrentRoute()
      opened.push(params?.id ?? name)
    }
    expect(opened.sort()).toEqual([policy(1).id, policy(1).id, 'Membership'])
  })

  test('by mail are switched off under Account', async () => {
    await launchSignedIn('account', session)
    await tap('account-to-Reminders')
    expect(await screen.findByTestId('reminders-mail')).toBeChecked()
    await tap('reminders-mail')
    await waitFor(async () =>
      expect(await callAs(session, 'GET', '/me/reminders')).toEqual({byMail: false})
    )
    expect(screen.getByTestId('reminders-mail')).not.toBeChecked()
  })
})
