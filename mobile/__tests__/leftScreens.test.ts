import {act, screen} from '@testing-library/react-native'

import * as goneNotice from '@/components/roads/GoneNotice'
import * as outcome from '@/components/ui/Outcome'
import {refreshResource} from '@/lib/api/resource'
import {ROAD_EVENTS} from '@/lib/api/resources'
import {openTab} from '@/lib/navigation/navigate'

import {launchSignedIn} from './support/accounts'
import {launch, tap} from './support/launch'
import {network} from './support/phone/network'
import {roadEvent, serveEvents} from './support/roadEvents'

/** Leaves for Help, where news of an event reaches the phone, and then goes offline. */
async function hearOfEventElsewhere(title) {
  await tap('tab-help')
  serveEvents([roadEvent(title)])
  await act(() => refreshResource(ROAD_EVENTS))
  network.intercept = null
  await network.setOnline(false)
}

beforeEach(() => serveEvents([roadEvent('Gazela')]))

test('a screen that was left stays undrawn, and shows the newest data on return', async () => {
  await launch('info?kind=roadwork')
  await screen.findByText('Gazela')
  await hearOfEventElsewhere('Pančevački most')
  expect(screen.queryByText('Pančevački most', {includeHiddenElements: true})).toBeNull()
  await tap('tab-home')
  expect(await screen.findByText('Pančevački most')).toBeVisible()
  expect(screen.queryByText('Gazela')).toBeNull()
})

test('a screen that is sent to an item newer than it never says that the item is gone', async () => {
  const notice = jest.spyOn(goneNotice, 'GoneNotice')
  await launch('map?eventId=Gazela')
  await tap('sheet-close')
  await hearOfEventElsewhere('Pančevački most')
  await act(async () => openTab('Map', {eventId: 'Pančevački most'}))
  expect(await screen.findByTestId('event-sheet')).toHaveTextContent(/Pančevački most/)
  expect(notice).not.toHaveBeenCalled()
})

test('a screen that is opened again does not flash the failure of its last visit', async () => {
  await launchSignedIn('account')
  await network.setOnline(false)
  await tap('account-to-Reminders')
  await screen.findByTestId('load-failed')
  await tap('header-back')
  await network.setOnline(true)
  const failure = jest.spyOn(outcome, 'Outcome')
  await tap('account-to-Reminders')
  await screen.findByTestId('reminders-mail')
  expect(failure).toHaveBeenCalledTimes(0)
})
