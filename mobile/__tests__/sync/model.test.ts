import fc from 'fast-check'

import {signOut} from '@/stores/account/actions'
import {syncNow} from '@/stores/sync/schedule'
import {recordHelpRequest} from '@/stores/help/history'
import {personId, signedInId, startSession} from '@/stores/account/session'
import {removeVehicle, saveVehicle, useVehicles} from '@/stores/vehicles/vehicles'

import {callAs, openSession, register} from '../support/accounts'
import {lostAnswer, portalPage, problemAnswer} from '../support/answers'
import {boot, helpRequest, onPhone, onServer, vehicleWith} from '../support/headless'
import {resetPhone} from '../support/launch'
import {network} from '../support/phone/network'

// Two users and a guest take turns on one phone, each user with a second phone, while sync runs
// behind them. What each has done is noted in plain maps, which the server must match in the end.

const CONNECTIONS = [null, null, lostAnswer, portalPage, () => problemAnswer(429)]
const pick = (items, n) => items[n % items.length]
const newPerson = (other) => ({other, vehicles: new Map(), notes: [], everHad: new Set()})

async function newWorld() {
  resetPhone()
  await boot()
  const users = (await Promise.all([register(), register()])).map(newPerson)
  const world = {users, guest: newPerson(), count: 100}
  world.holder = () => users.find(({other}) => other.user.id === signedInId()) ?? world.guest
  world.person = () => users.find(({other}) => other.user.id === personId()) ?? world.guest
  world.mint = (owner) => {
    const plate = `BG${world.count++}AA`
    owner.everHad.add(plate)
    return plate
  }
  return world
}

async function signInAs(world, user) {
  // What the previous person had not sent ends with them.
  if (personId() && personId() !== user.other.user.id) {
    if (!signedInId()) await signInAs(world, world.person())
    await drain()
  }
  if (signedInId() !== user.other.user.id) user.session = await openSession(user.other.user.email)
  await startSession(user.session)
  const {guest} = world
  user.vehicles = new Map([...user.vehicles, ...guest.vehicles])
  user.notes.push(...guest.notes)
  user.everHad = new Set([...user.everHad, ...guest.everHad])
  world.guest = newPerson()
}

async function drain() {
  network.intercept = null
  await syncNow()
}

const ownVehicle = (owner, n) =>
  pick(
    useVehicles.getState().filter(({id}) => owner.vehicles.has(id)),
    n
  )

const STEPS = {
  async add(world, owner) {
    const plate = world.mint(owner)
    const saved = saveVehicle({plate})
    owner.vehicles.set(vehicleWith(plate).id, plate)
    await saved
  },
  async edit(world, owner, n) {
    const vehicle = ownVehicle(owner, n)
    if (!vehicle) return
    const plate = world.mint(owner)
    owner.vehicles.set(vehicle.id, plate)
    await saveVehicle({...vehicle, plate})
  },
  async remove(_world, owner, n) {
    const vehicle = ownVehicle(owner, n)
    if (vehicle && owner.vehicles.delete(vehicle.id)) await removeVehicle(vehicle.id)
  },
  async askForHelp(world) {
    const owner = world.person()
    owner.notes.push(world.mint(owner))
    await recordHelpRequest(helpRequest(owner.notes.at(-1)))
  },
  async addOnBothPhones(world, owner) {
    if (!owner.other) return
    const plate = world.mint(owner)
    const {id} = await callAs(owner.other, 'POST', '/vehicles', {plate})
    owner.vehicles.set(`twin of ${id}`, plate)
    if (world.holder() === owner && !vehicleWith(plate)) await saveVehicle({plate})
  },
  async removeOnOtherPhone(world, _owner, n) {
    const {other, vehicles} = pick(world.users, n)
    const vehicle = pick(await callAs(other, 'GET', '/vehicles'), n >> 1)
    if (vehicles.delete(vehicle?.id)) await callAs(other, 'DELETE', `/vehicles/${vehicle.id}`)
  },
  changeConnection: (_world, _owner, n) => void (network.intercept = pick(CONNECTIONS, n)),
  waitForSync: syncNow,
  restart: boot,
  signIn: (world, _owner, n) => signInAs(world, pick(world.users, n)),
  async expire(_world, {session}) {
    if (!session) return
    await callAs(session, 'DELETE', '/auth/session')
    await drain()
  },
  async signOut(_world, {session}) {
    await drain()
    if (session) await signOut(session.user.id)
  },
}

async function play(steps) {
  const world = await newWorld()
  for (const [name, n] of steps) {
    await STEPS[name](world, world.holder(), n)
    const {vehicles, notes} = onPhone()
    const foreign = [
      ...vehicles.filter((mark) => !world.holder().everHad.has(mark)),
      ...notes.filter((mark) => !world.person().everHad.has(mark)),
    ]
    expect(foreign).toEqual([])
    expect(new Set(vehicles).size).toBe(vehicles.length)
  }
  for (const user of world.users) {
    await signInAs(world, user)
    await drain()
    const expected = {vehicles: [...user.vehicles.values()].sort(), notes: [...user.notes].sort()}
    expect([await onServer(user.other), onPhone()]).toEqual([expected, expected])
  }
}

test('whatever happens, each account ends with its own records, all of them, once', () => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(99))
  const steps = fc.array(fc.noBias(step), {minLength: 50, maxLength: 50})
  return fc.assert(fc.asyncProperty(steps, play), {seed: 1987, numRuns: 6, endOnFailure: true})
})
