import {act, cleanupAsync, screen, waitFor} from '@testing-library/react-native'

import {queryClient} from '@/lib/api/queryClient'
import {navigator, openTab} from '@/lib/navigation/navigate'
import {TAB_ROOTS} from '@/lib/navigation/routes'
import {personId} from '@/stores/account/session'
import {syncNow} from '@/stores/sync/schedule'

import {PASSWORD, register} from '../support/accounts'
import {launch, resetPhone, tap} from '../support/launch'
import {keychain} from '../support/phone/keychain'
import {network} from '../support/phone/network'
import {notifications} from '../support/phone/notifications'
import {storage} from '../support/phone/storage'

// Every text that anyone types is a mark that occurs nowhere else, so finding one tells whose it is.

export const pick = (items, n) => items[n % items.length]

/** What outlives the app on a phone. */
export const HARDWARE = [storage.values, keychain.values, notifications.scheduled]

/** What a user has in their account, or a guest on their phone. */
const newOwner = () => ({marks: new Set(), vehicles: new Map(), requests: []})

async function newUser(world) {
  const [password, displayName] = [`${PASSWORD} ${world.word()}`, `Ime ${world.word()}`]
  const session = await register({password, displayName})
  const {id, email} = session.user
  const marks = new Set([
    id,
    email,
    ...[password, displayName].map((text) => text.split(' ').at(-1)),
  ])
  world.marks.push(id, email)
  const insured = [world.word(), world.word()]
  for (const name of insured) marks.add(name)
  return {...newOwner(), id, email, password, session, marks, insured, paid: new Set()}
}

const newPhone = (edits) => ({
  /** The one field that this phone edits, so the order in which edits arrive does not matter. */
  edits,
  guest: newOwner(),
  user: null,
  /** Typed since the person last changed, and perhaps never saved. */
  typed: new Set(),
  parked: [],
  fix: null,
  hardware: HARDWARE.map(() => []),
})

export async function newWorld() {
  await cleanupAsync()
  // The presets' mocks remember every call, and with it every screen ever drawn.
  jest.clearAllMocks()
  resetPhone()
  const world = {marks: [], phones: [newPhone('nickname'), newPhone('plate')], started: Date.now()}
  const mint = (mark) => {
    world.marks.push(mark)
    world.phone?.typed.add(mark)
    return mark
  }
  const letter = (n) => String.fromCharCode(97 + (Math.floor(n) % 26))
  world.word = () =>
    mint(`Zz${[676, 26, 1].map((base) => letter(world.marks.length / base)).join('')}`)
  world.plate = () => mint(`BG${1000 + world.marks.length}ZA`)
  world.users = [await newUser(world), await newUser(world)]
  world.phone = world.phones[0]
  await launch()
  return world
}

/** Waits until the app has heard the answers to all its calls, and drawn them. */
export async function settle() {
  for (let quiet = 0; quiet < 2;) {
    await act(() => new Promise((resolve) => setTimeout(resolve, 5)))
    quiet = queryClient.isFetching() + queryClient.isMutating() > 0 ? 0 : quiet + 1
  }
}

export async function reconnect() {
  network.intercept = null
  await network.setOnline(true)
  await act(syncNow)
  await settle()
}

export const isConnected = () => network.online && !network.intercept

export async function pickUp(world, phone) {
  await settle()
  await cleanupAsync()
  world.phone.hardware = HARDWARE.map((part) => [...part])
  HARDWARE.forEach((part, index) => {
    part.clear()
    for (const [key, value] of phone.hardware[index]) part.set(key, value)
  })
  world.phone = phone
  await launch()
}

/** Opens a screen in any tab, over whatever was left open there. */
export async function open(n, name, params) {
  const root = pick(TAB_ROOTS, n)
  const tab = screen.queryByTestId(`tab-${root.toLowerCase()}`)
  await (tab ? tap(tab) : act(async () => openTab(root)))
  await act(async () => navigator.navigate(name, params))
  await settle()
}

export const inFront = () => navigator.getCurrentRoute().name

/** Waits for the first of these to show, and answers its id. */
export const firstOf = (...testIds) =>
  waitFor(() => {
    const shown = testIds.find((testId) => screen.queryByTestId(testId))
    expect(testIds).toContain(shown)
    return shown
  })

/** Notes who the app now says is using the phone, and what that means for the one before. */
export function followPerson({phone, users}) {
  const user = users.find(({id}) => id === personId()) ?? null
  if (phone.user && phone.user !== user) Object.assign(phone, {typed: new Set(), parked: []})
  phone.user = user
}

export function adoptGuest({phone}) {
  const {user, guest} = phone
  for (const mark of guest.marks) user.marks.add(mark)
  for (const [id, vehicle] of guest.vehicles) user.vehicles.set(id, vehicle)
  user.requests.push(...guest.requests)
  phone.guest = newOwner()
}
