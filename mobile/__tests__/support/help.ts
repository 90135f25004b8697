import {screen} from '@testing-library/react-native'

import {launch, tap} from './launch'
import {composer} from './phone/composer'
import {gps, reading} from './phone/gps'
import {storage} from './phone/storage'

export const HERE = 'LAT 44.81250 LON 20.46120 ACC 12m'
export const history = () => storage.record('help-history') ?? []
export const expectText = (text) =>
  expect(screen.getByTestId('help-sms-text')).toHaveTextContent(text)

export async function openHelpAt(position = {}) {
  gps.lastKnown = reading(position)
  await launch('help')
  await screen.findByTestId('location-good')
}

export async function sendHelp(choice = 'sent') {
  await tap('help-send')
  await composer.closeAndOwnUp(choice)
}

export function saveVehicles(...details) {
  const base = {userId: null, nickname: null, foreign: false, createdAt: new Date().toISOString()}
  storage.putRecord(
    'vehicles',
    details.map((one) => ({...base, id: crypto.randomUUID(), ...one}))
  )
}
