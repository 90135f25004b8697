import {HOUR_MS, MINUTE_MS} from '@roadside/core/calendar'
import fc from 'fast-check'

import {personId} from '@/stores/account/session'

import {lostAnswer} from '../support/answers'
import {launch} from '../support/launch'
import {network} from '../support/phone/network'

import * as account from './accountSteps'
import * as buying from './buyingSteps'
import {
  expectHelpTextToMatch,
  expectNothingMissing,
  expectNothingOfAnother,
  expectServerToHaveAll,
} from './checks'
import * as driving from './drivingSteps'
import {followPerson, newWorld, pick, pickUp, reconnect, settle} from './world'

// Two people share two phones, and use the real screens against the real server.

const RUNS = process.env.RUNS ?? '1'
const SEED = process.env.SEED ?? '15'

const STEPS = {
  ...account,
  ...driving,
  ...buying,
  reconnect,
  restart: () => launch(),
  swapPhones: (world) =>
    pickUp(
      world,
      world.phones.find((phone) => phone !== world.phone)
    ),
  goOffline: () => network.setOnline(false),
  loseAnswers: () => void (network.intercept = lostAnswer),
  moveClock: (_world, n) =>
    jest.setSystemTime(Date.now() + pick([20 * MINUTE_MS, 7 * HOUR_MS, -HOUR_MS], n)),
}
// A journey is this deck, shuffled, so even a single one takes every step.
const EXTRA = {
  signIn: 8,
  signOut: 4,
  leaveAccountForm: 3,
  reconnect: 3,
  addVehicle: 2,
  buyPolicy: 1,
}
const DECK = Object.keys(STEPS).flatMap((name) => Array(2 + (EXTRA[name] ?? 0)).fill(name))

async function take(world, name, n) {
  await STEPS[name](world, n)
  await settle()
  followPerson(world)
  expectNothingOfAnother(world)
  expectHelpTextToMatch()
  expectNothingMissing(world)
}

// Only the date is ours to move, so no call times out because the test is waiting.
const REAL = [
  'nextTick',
  'queueMicrotask',
  'performance',
  'hrtime',
  'requestAnimationFrame',
  'cancelAnimationFrame',
].concat(['Timeout', 'Interval', 'Immediate'].flatMap((timer) => [`set${timer}`, `clear${timer}`]))

async function travel(steps) {
  jest.useRealTimers()
  jest.useFakeTimers({advanceTimers: true, doNotFake: REAL})
  const world = await newWorld()
  for (const [index, [name, n]] of steps.entries()) {
    await take(world, name, n).catch((cause) => {
      throw new Error(`At step ${index}, ${name}: ${cause.message}`, {cause})
    })
  }
  // Each phone gets the chance to send what it still holds.
  for (const name of ['reconnect', 'swapPhones']) {
    await take(world, name, 0)
    await reconnect()
    if (personId()) await account.signIn(world, 0, world.phone.user)
    await reconnect()
  }
  for (const user of world.users) await expectServerToHaveAll(user)
}

test(
  'no journey leaks, loses, sells twice or sends the wrong help text',
  () => {
    const all = {minLength: DECK.length, maxLength: DECK.length}
    const steps = fc
      .tuple(fc.shuffledSubarray(DECK, all), fc.array(fc.noBias(fc.nat(99)), all))
      .map(([names, choices]) => names.map((name, index) => [name, choices[index]]))
    const runs = {seed: Number(SEED), numRuns: Number(RUNS), endOnFailure: true}
    return fc.assert(fc.asyncProperty(steps, travel), runs)
  },
  Number(RUNS) * 3 * MINUTE_MS
)
