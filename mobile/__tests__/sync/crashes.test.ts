import {signOut} from '@/stores/account/actions'
import {syncNow} from '@/stores/sync/schedule'
import {helpSms} from '@/stores/help/draft'
import {recordHelpRequest} from '@/stores/help/history'
import {expireSession, signedInId, startSession} from '@/stores/account/session'
import {saveVehicle} from '@/stores/vehicles/vehicles'

import {register} from '../support/accounts'
import {boot, helpRequest, onPhone, onServer} from '../support/headless'
import {keychain} from '../support/phone/keychain'
import {network} from '../support/phone/network'
import {storage} from '../support/phone/storage'

const STORES = [storage.values, keychain.values]
const EVERYTHING = {vehicles: ['BG111AA'], notes: ['guma']}
const NOTHING = {vehicles: [], notes: []}

/** Runs `action`, then `check` on a restart from each state that the disk passed through. */
async function crashDuring(action, check) {
  const states = new Set()
  const spies = STORES.flatMap((store) =>
    ['set', 'delete'].map((write) =>
      jest.spyOn(store, write).mockImplementation((...args) => {
        const result = Map.prototype[write].apply(store, args)
        states.add(JSON.stringify(STORES.map((each) => [...each])))
        return result
      })
    )
  )
  await action()
  for (const spy of spies) spy.mockRestore()
  network.online = false
  await syncNow()

  expect(states.size).toBeGreaterThan(3)
  for (const state of states) {
    JSON.parse(state).forEach((entries, index) => {
      STORES[index].clear()
      for (const [key, value] of entries) STORES[index].set(key, value)
    })
    await boot()
    await check()
  }
}

let session
const unanswered = () => helpSms.useAttempts.getState()

beforeEach(async () => {
  session = await register()
  network.online = false
  await boot()
  await saveVehicle({plate: 'BG111AA'})
  await recordHelpRequest(helpRequest('guma'))
  const attempt = {number: '123', text: 'HELP', kept: helpRequest('akumulator')}
  await helpSms.useAttempts.save([attempt])
})

function expectGuestToSeeNothing() {
  if (!signedInId()) expect([onPhone(), unanswered()]).toEqual([NOTHING, []])
}

test('a crash during sign-in loses and doubles nothing', () =>
  crashDuring(
    () => startSession(session),
    async () => {
      expect(onPhone()).toEqual(EVERYTHING)
      await startSession(session)
      expect(onPhone()).toEqual(EVERYTHING)
    }
  ))

test('a crash during sending loses and doubles nothing', async () => {
  await startSession(session)
  await crashDuring(
    async () => {
      network.online = true
      await syncNow()
    },
    async () => {
      expect(onPhone()).toEqual(EVERYTHING)
      network.online = true
      await syncNow()
      expect([onPhone(), await onServer(session)]).toEqual([EVERYTHING, EVERYTHING])
      network.online = false
    }
  )
})

test('a crash during a 401 keeps help in sight, and all for the user', async () => {
  await startSession(session)
  await crashDuring(
    () => expireSession(session.token),
    async () => {
      if (!signedInId()) expect(onPhone().notes).toEqual(['guma'])
      await startSession(session)
      expect(onPhone()).toEqual(EVERYTHING)
      expect(unanswered()).toHaveLength(1)
    }
  )
})

test('a crash during sign-out shows a guest nothing', async () => {
  await startSession(session)
  await crashDuring(() => signOut(session.user.id), expectGuestToSeeNothing)
  expect(signedInId()).toBeUndefined()
})
