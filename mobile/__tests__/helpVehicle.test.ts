import {act, screen} from '@testing-library/react-native'

import {removeVehicle, saveVehicle, useVehicles} from '@/stores/vehicles/vehicles'

import {register, signIn} from './support/accounts'
import {expectText, HERE, openHelpAt, saveVehicles, sendHelp} from './support/help'
import {launch, tap, tapText, type} from './support/launch'
import {open, zone} from './support/parking'
import {composer} from './support/phone/composer'
import {submitPurchase} from './support/sales'

const saved = (plate) => useVehicles.getState().find((vehicle) => vehicle.plate === plate)
const correct = (from, plate) => act(() => saveVehicle({...saved(from), plate}))

async function typePlate(text) {
  await tap('plate-add')
  await type('vehicle-plate', text)
}

test('the message follows a plate that is corrected, and loses one that is deleted', async () => {
  saveVehicles({plate: 'NS001AA'})
  await openHelpAt()
  await typePlate('BG132AB')
  await tap('vehicle-save')
  await correct('BG132AB', 'BG123AB')
  await openHelpAt()
  expectText(`HELP BREAKDOWN ${HERE} BG123AB`)
  await act(() => removeVehicle(saved('BG123AB').id))
  expectText(`HELP BREAKDOWN ${HERE}`)
})

test('the usual vehicle follows a call and an edit, and not a cancelled SMS', async () => {
  saveVehicles({plate: 'NS001AA'}, {plate: 'BG132AB'})
  await openHelpAt()
  await tap('plate-BG132AB')
  await tap('help-call')
  await tap('plate-NS001AA')
  await sendHelp('cancelled')
  await tap('plate-NS001AA')
  await sendHelp()
  await correct('BG132AB', 'BG123AB')
  await openHelpAt()
  expectText(`HELP BREAKDOWN ${HERE} BG123AB`)
})

test('a valid plate is saved when it is sent, and becomes the usual one', async () => {
  saveVehicles({plate: 'NS001AA'})
  await openHelpAt()
  await typePlate('bg 123-ab')
  await sendHelp()
  await openHelpAt()
  expect(screen.getByTestId('plate-BG123AB')).toBeChecked()
})

test('a plate that was typed before a restart is saved when it is sent', async () => {
  await openHelpAt()
  await typePlate('bg 123-ab')
  await openHelpAt()
  await sendHelp()
  expect(useVehicles.getState()).toMatchObject([{plate: 'BG123AB'}])
})

test.each([
  ['an unsaved plate', 'm ab 1234', () => {}, ' MAB1234'],
  ['a corrected one', 'BG132AB', () => correct('BG132AB', 'BG123AB'), ' BG123AB'],
  ['a deleted one', 'BG132AB', () => act(() => removeVehicle(saved('BG132AB').id)), ''],
])('Send again never puts another car in place of %s', async (_name, typed, change, plate) => {
  saveVehicles({plate: 'NS001AA'})
  await openHelpAt()
  await typePlate(typed)
  await sendHelp()
  await change()
  await tap('help-entry')
  await tap('help-send-again')
  expectText(`HELP BREAKDOWN ${HERE}${plate}`)
})

test('the policy form refuses an invalid plate, and saves one typed before signing in', async () => {
  const session = await register()
  await launch('insurance/buy/mini-casco')
  await typePlate('bg 12 a')
  expect(screen.getByText(/od 3 do 5 cifara/)).toBeVisible()
  expect(screen.queryByText(/Čuva se kao/)).toBeNull()
  await type('vehicle-plate', 'bg 123 ab')
  await submitPurchase()
  await signIn(session.user.email)
  await tap('purchase-submit')
  await screen.findByTestId('card-approve')
  expect(useVehicles.getState()).toMatchObject([{plate: 'BG123AB'}])
})

test('an invalid plate gets its cause, and is sent but not saved', async () => {
  await openHelpAt()
  await typePlate('bg 12 a')
  expect(screen.getByText(/od 3 do 5 cifara/)).toBeVisible()
  expect(screen.queryByText(/Čuva se kao/)).toBeNull()
  await tap('help-send')
  expect(composer.opened[0].text).toBe(`HELP BREAKDOWN ${HERE} BG12A`)
  expect(useVehicles.getState()).toEqual([])
})

test('a Cyrillic plate shows both readings, and a foreign one is read by shape', async () => {
  await launch('help')
  await typePlate('СА 1234 ВХ')
  expect(screen.getByTestId('plate-reading')).toHaveTextContent(/kao SA1234VH.*CA1234BX/)
  await tap('vehicle-foreign')
  await tap('vehicle-save')
  expect(useVehicles.getState()).toMatchObject([{plate: 'CA1234BX', foreign: true}])
})

test('Parking refuses an invalid plate with its cause, saves a valid one, and follows a correction', async () => {
  await open()
  await tap(zone('9112'))
  await typePlate('bg 12 a')
  await tap('parking-pay')
  expect(await screen.findByText(/od 3 do 5 cifara/)).toHaveProp('role', 'alert')
  await type('vehicle-plate', 'bg 132 ab')
  await tap('parking-pay')
  await composer.closeAndOwnUp('cancelled')
  await correct('BG132AB', 'BG123AB')
  expect(screen.getByTestId('parking-offer')).toHaveTextContent(/^BG123AB/)
  expect(composer.opened.map(({text}) => text)).toEqual(['BG132AB'])
})

describe('a plate typed in place and not saved', () => {
  async function typeOverUsualPlate(text) {
    await openHelpAt()
    await typePlate('NS001AA')
    await tap('vehicle-save')
    await typePlate(text)
  }

  test.each([
    ['bg 123-ab', ' BG123AB'],
    ['M-XY 1234', ' MXY1234'],
    ['?', ''],
  ])('goes into the text in place of the usual one: %s', async (typed, ending) => {
    await typeOverUsualPlate(typed)
    await tap('help-send')
    expect(composer.opened[0].text).toBe(`HELP BREAKDOWN ${HERE}${ending}`)
  })

  test.each([
    ['Cancel', () => tapText('Odustani')],
    ['a saved plate', () => tap('plate-NS001AA')],
  ])('gives way to %s', async (_name, press) => {
    await typeOverUsualPlate('BG123AB')
    await press()
    expect(screen.queryByTestId('vehicle-plate')).toBeNull()
    expect(screen.getByTestId('help-sms-text')).toHaveTextContent(`HELP BREAKDOWN ${HERE} NS001AA`)
  })
})
