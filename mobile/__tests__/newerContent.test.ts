import {screen} from '@testing-library/react-native'

import {callAs, launchSignedIn, register, signIn} from './support/accounts'
import {launch} from './support/launch'
import {network} from './support/phone/network'
import {roadEvent, serveEvents} from './support/roadEvents'
import {alterAnswer} from './support/sales'

test('a road event of a new kind, in a new country, is shown among the conditions', async () => {
  serveEvents([roadEvent('Poplava', {kind: 'flood', country: 'XX', direction: 'transit'})])
  await launch('info?kind=condition')
  expect(await screen.findByText('Poplava')).toBeVisible()
})

test('a camera of a new group is listed last', async () => {
  alterAnswer('/api/cameras', ([first, ...rest]) => [
    {...first, name: 'Čortanovci', group: 'tunnels'},
    ...rest,
  ])
  await launch('cameras')
  expect(await screen.findByTestId('cameras-other')).toHaveTextContent(/Čortanovci/)
})

test('a help request of a new type and channel stays in the history', async () => {
  const session = await register()
  const request = {
    type: 'towing',
    channel: 'call',
    note: 'Kod pumpe',
    sentAt: new Date().toISOString(),
  }
  await callAs(session, 'POST', '/help-requests', request)
  alterAnswer('/api/help-requests', ([one]) => [{...one, type: 'charging', channel: 'chat'}])
  await launchSignedIn('help/history', session)
  expect(await screen.findByTestId('help-entry')).toHaveTextContent(/Drugi način.*Kod pumpe/)
})

test('an account in a new language signs in, and keeps that language', async () => {
  const {user, token} = await register()
  const inHungarian = {...user, language: 'hu'}
  const answers = {'/api/auth/session': {token, user: inHungarian}, '/api/me': inHungarian}
  network.intercept = (path) => answers[path] && Response.json(answers[path])
  await launch('account/sign-in')
  await signIn(user.email)
  await launch('account')
  expect(screen.getByText('Podešavanja naloga')).toBeVisible()
  expect(network.requests).not.toContain('PATCH /api/me')
})
