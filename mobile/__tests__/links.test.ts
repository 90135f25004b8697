import {screen} from '@testing-library/react-native'

import {navigator} from '@/lib/navigation/navigate'

import {launch, tap} from './support/launch'
import {network} from './support/phone/network'
import {system} from './support/phone/system'

function openScreens() {
  const {routes, index} = navigator.getRootState()
  return routes[index].state.routes.map(({name}) => name)
}

test('a link to Help returns to the one Help form of a running app', async () => {
  await launch('help/history')
  await system.handOver('roadside://help')
  expect(openScreens()).toEqual(['Help'])
})

test('a link opens an inner screen of a running app each time, with a way back', async () => {
  await launch('help')
  for (let time = 0; time < 2; time++) {
    await system.handOver('roadside://vehicles')
    expect(await screen.findByTestId('vehicle-add')).toBeVisible()
    await tap('header-back')
    expect(openScreens()).toEqual(['Home'])
  }
})

test.each(['nowhere', 'help/history/%E0%A4%A', 'account/reset?token=%'])(
  'the link %s crashes neither a starting app nor a running one',
  async (path) => {
    await launch(path)
    await system.handOver(`roadside://${path}`)
    await tap('tab-help')
    expect(await screen.findByTestId('help-send')).toBeVisible()
  }
)

test.each(['account', 'account/register'])(
  'a guest opens the privacy notice from %s',
  async (path) => {
    await launch(path)
    await tap('privacy-link')
    expect(system.opened).toEqual([expect.stringMatching(/^http.*\/privacy\?language=sr-Latn$/)])
    expect((await network.fetch(system.opened[0])).headers.get('Content-Type')).toContain(
      'text/html'
    )
  }
)
