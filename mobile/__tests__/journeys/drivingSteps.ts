import {screen} from '@testing-library/react-native'

import {signedInId} from '@/stores/account/session'
import {useVehicles} from '@/stores/vehicles/vehicles'

import {launch, tap, type} from '../support/launch'
import {zone} from '../support/parking'
import {composer} from '../support/phone/composer'
import {gps, reading} from '../support/phone/gps'

import {expectHelpTextToMatch} from './checks'
import {firstOf, open, pick, settle} from './world'

const ownerOf = ({phone}) => (signedInId() ? phone.user : phone.guest)
const anyVehicle = (n) => pick(useVehicles.getState(), n >> 2)

export async function addVehicle(world, n) {
  await open(n, 'Vehicle', {id: 'new'})
  const [owner, plate] = [ownerOf(world), world.plate()]
  await type('vehicle-plate', plate)
  const known = new Set(useVehicles.getState().map(({id}) => id))
  // The save may meet a 401, which hides the vehicle again.
  let id
  const stop = useVehicles.subscribe((all) => (id ??= all.find((one) => !known.has(one.id))?.id))
  await tap('vehicle-save')
  stop()
  owner.marks.add(plate)
  owner.vehicles.set(id, {plate, nickname: null, addedOn: world.phone})
}

/** Opens a vehicle's form, and answers what the model has for it, unless it is gone by then. */
async function openVehicle(world, n) {
  const id = anyVehicle(n)?.id
  if (id) await open(n, 'Vehicle', {id})
  const isShown = useVehicles.getState().some((vehicle) => vehicle.id === id)
  return isShown ? ownerOf(world).vehicles.get(id) : undefined
}

export async function editVehicle(world, n) {
  const vehicle = await openVehicle(world, n)
  if (!vehicle) return
  const {edits} = world.phone
  vehicle[edits] = edits === 'plate' ? world.plate() : world.word()
  ownerOf(world).marks.add(vehicle[edits])
  await type(`vehicle-${edits}`, vehicle[edits])
  await tap('vehicle-save')
}

export async function deleteVehicle(world, n) {
  const vehicle = await openVehicle(world, n)
  if (!vehicle) return
  vehicle.isDeleted = true
  await tap('vehicle-delete')
  await tap('confirm-yes')
}

export async function leaveVehicleForm(world, n) {
  await open(n, 'Vehicle', {id: 'new'})
  await type('vehicle-nickname', world.word())
}

/** Taps that plate unless it is chosen already, or no longer offered. */
async function choose(plate) {
  const chip = screen.queryByTestId(`plate-${plate}`)
  if (chip && !chip.props.accessibilityState.checked) await tap(chip)
  return chip && plate
}

export async function fillInHelp(world, n) {
  await open(2, 'Help')
  world.phone.fix = {lat: 44.1 + n / 1000, lon: 20.4612}
  await gps.report(reading(world.phone.fix))
  const plate = await choose(anyVehicle(n)?.plate)
  const note = world.word()
  await type('help-note', note)
  const facts = [`LAT ${world.phone.fix.lat.toFixed(5)} LON 20.46120`, note, plate ?? '']
  for (const fact of facts) expect(expectHelpTextToMatch()).toContain(fact)
  return {note, facts}
}

/** Sends it, though the system may kill the app while the composer is in front. */
async function sendSms(n, path) {
  if (n % 5 > 0) return composer.closeAndOwnUp('sent')
  await settle()
  composer.reset()
  await launch(path)
  await tap('sms-sent')
}

export async function askForHelp(world, n) {
  const {note, facts} = await fillInHelp(world, n)
  await tap('help-send')
  const {text} = composer.opened.at(-1)
  for (const fact of facts) expect(text).toContain(fact)
  await sendSms(n, 'help')
  const owner = world.phone.user ?? world.phone.guest
  for (const mark of world.marks) if (text.includes(mark)) owner.marks.add(mark)
  owner.requests.push({note, sentAt: Date.now(), madeOn: world.phone})
  if (n % 5 > 0) await screen.findByTestId('history-call')
}

export async function payForParking(world, n) {
  const plate = anyVehicle(n)?.plate
  if (!plate || world.phone.parked.includes(plate)) return
  await open(n, 'Parking')
  const town = screen.queryByTestId('parking-town-beograd')
  if (town) await tap(town)
  if (!screen.queryByTestId(zone('9112')) || !(await choose(plate))) return
  await tap(zone('9112'))
  composer.reset()
  await tap('parking-pay')
  if (screen.queryByTestId('confirm-yes')) await tap('confirm-yes')
  await settle()
  expect(composer.opened).toMatchObject([{text: plate}])
  await sendSms(n, 'parking')
  await firstOf('parking-countdown')
  world.phone.typed.add(plate)
  world.phone.parked.push(plate)
}
