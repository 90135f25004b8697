import {screen} from '@testing-library/react-native'

import {launch, tap, type} from './support/launch'
import {storage} from './support/phone/storage'

async function add(plate) {
  await tap('vehicle-add')
  await type('vehicle-plate', plate)
  await tap('vehicle-save')
}

const savedPlates = () => (storage.record('vehicles') ?? []).map(({plate}) => plate)

test('check 3: the empty list offers Add vehicle, and BG123AB is saved as BG123AB', async () => {
  await launch('vehicles')
  expect(screen.getByText('Još nema vozila')).toBeVisible()
  expect(screen.getByRole('button', {name: 'Dodaj vozilo'})).toBeVisible()
  await add('BG123AB')
  await launch('vehicles')
  expect(screen.getByTestId('vehicle-row')).toHaveTextContent(/BG123AB/)
})

test('check 4: "bg 12 a" is refused with its cause, until it is marked as foreign', async () => {
  await launch('vehicles')
  await add('bg 12 a')
  expect(await screen.findByRole('alert')).toHaveTextContent(/od 3 do 5 cifara/)
  expect(savedPlates()).toEqual([])
  await tap('vehicle-foreign')
  await tap('vehicle-save')
  expect(savedPlates()).toEqual(['BG12A'])
})

test('the plate is shown as it will be saved, and a second spelling is a duplicate', async () => {
  await launch('vehicles')
  await add('ša 045 kl')
  await add('ША.045.КЛ')
  expect(await screen.findByRole('alert')).toHaveTextContent(/već sačuvano/)
  await type('vehicle-plate', 'бг123аб')
  expect(await screen.findByText('Čuva se kao BG123AB')).toBeVisible()
  expect(savedPlates()).toEqual(['ŠA045KL'])
})

test('a vehicle is edited and deleted, and Back asks before dropping an edit', async () => {
  await launch('vehicles')
  await add('BG123AB')
  await tap('vehicle-row')
  await type('vehicle-nickname', 'Kombi')
  await tap('header-back')
  await tap('confirm-no')
  await tap('vehicle-save')
  expect(await screen.findByTestId('vehicle-row')).toHaveTextContent(/Kombi/)

  await tap('vehicle-row')
  await tap('vehicle-delete')
  await tap('confirm-yes')
  expect(await screen.findByText('Još nema vozila')).toBeVisible()
  expect(savedPlates()).toEqual([])
})

test('a description names what its help SMS cannot carry', async () => {
  await launch('vehicles')
  await tap('vehicle-add')
  await type('vehicle-description', 'сиви Golf 7')
  expect(screen.queryByTestId('help-unsendable')).toBeNull()
  await type('vehicle-description', 'сиви Golf 7 🚗')
  expect(screen.getByTestId('help-unsendable')).toHaveTextContent('Ovo ne može u SMS: 🚗')
})
