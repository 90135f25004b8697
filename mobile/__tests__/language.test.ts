import {act, screen, waitFor} from '@testing-library/react-native'

import {refreshResource} from '@/lib/api/resource'
import {DOCUMENTS} from '@/lib/api/resources'
import {readCopy} from '@/lib/storage/copies'

import {callAs, launchSignedIn, register} from './support/accounts'
import {launch, tap} from './support/launch'
import {network} from './support/phone/network'

const TILES = {
  help: /Помоћ|помоћ/,
  map: /Мапа/,
  cameras: /Камере/,
  parking: /Паркинг/,
  insurance: /Осигурање/,
  membership: /Чланство/,
  documents: /Документа/,
  info: /Информације/,
}

test('check 12: after a switch to Cyrillic and a restart, the tiles are in Cyrillic', async () => {
  network.online = false
  await launch('account')
  await tap('language-sr-Cyrl')
  await launch()
  for (const [name, text] of Object.entries(TILES)) {
    expect(await screen.findByTestId(`tile-${name}`)).toHaveTextContent(text)
  }
})

test('a language chosen offline reaches the account with the connection', async () => {
  network.online = false
  const session = await launchSignedIn('account')
  await tap('language-en')
  await screen.findByTestId('stale-banner')
  await network.setOnline(true)
  await waitFor(async () => expect((await callAs(session, 'GET', '/me')).language).toBe('en'))
})

test('server texts from an earlier run are fetched again in the new language', async () => {
  const guides = () => readCopy('public:/documents').body
  await launch('account')
  await act(() => refreshResource(DOCUMENTS))
  expect(guides()).not.toMatch(/[а-ш]/)

  await launch('account')
  await tap('language-sr-Cyrl')
  await waitFor(() => expect(guides()).toMatch(/[а-ш]/))
})

test('a new phone takes the account’s language and does not overwrite it', async () => {
  const session = await register()
  await callAs(session, 'PATCH', '/me', {language: 'en'})
  await launchSignedIn('account', session)
  expect(await screen.findByText('Account settings')).toBeVisible()
  expect(network.requests).not.toContain('PATCH /api/me')
})
