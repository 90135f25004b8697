import {screen, waitFor} from '@testing-library/react-native'

import {keepCopy, readCopy} from '@/lib/storage/copies'
import {readDisk} from '@/lib/storage/disk'

import {controlTime, launch, tap, type} from '../support/launch'
import {composer} from '../support/phone/composer'
import {keychain} from '../support/phone/keychain'
import {network} from '../support/phone/network'
import {storage} from '../support/phone/storage'

import VERSION_1 from './version-1.json'

function restore(phone) {
  controlTime(Date.parse(VERSION_1.takenAt))
  network.online = false
  keychain.values.set('session-token', 'a token')
  for (const [key, text] of Object.entries(VERSION_1[phone])) storage.values.set(key, text)
}

describe('damage', () => {
  test.each(['{"version":1,"val', 'null', '{"version":1,"value":[7]}', '{"version":1,"value":{}}'])(
    'with %s in every value, Help still opens and sends',
    async (damaged) => {
      restore('member')
      for (const key of [...storage.values.keys(), 'record/config'])
        storage.values.set(key, damaged)
      await launch()
      await tap('tile-help')
      await tap('help-send')
      expect(composer.opened).toHaveLength(1)
    }
  )

  test('costs only the value, or the list item, that has it', async () => {
    restore('guest')
    storage.values.set('record/parking', 'x'.repeat(2_100_000))
    storage.putRecord('vehicles', [{plate: 7}, ...storage.record('vehicles')])
    await launch('vehicles')
    expect(screen.getByTestId('vehicle-row')).toHaveTextContent(/Комби/)
    await launch('help/history')
    expect(await screen.findByTestId('help-entry')).toHaveTextContent(/Пукла гума/)
  })
})

describe('Android’s limits', () => {
  const copy = (body) => ({body, etag: null, updatedAt: 1})
  async function addVehicle(plate) {
    await tap('vehicle-add')
    await type('vehicle-plate', plate)
    await tap('vehicle-save')
  }

  test('a copy longer than one value can be is read back whole', async () => {
    const body = `a${'ш🚗'.repeat(450_000)}`
    keepCopy('long', copy(body))
    await readDisk()
    expect(readCopy('long').body === body).toBe(true)
    expect([...storage.values.values()].filter((part) => !part.isWellFormed())).toEqual([])
  })

  test('copies give way to the driver’s own records', async () => {
    network.online = false
    storage.values.set('copy/large/0', 'x'.repeat(1000))
    storage.capacity = 1000
    await launch('vehicles')
    await addVehicle('BG123AB')
    await waitFor(() => expect(storage.record('vehicles')).toHaveLength(1))
    expect(storage.values.has('copy/large/0')).toBe(false)
  })

  test('a full disk is shown, does not stop Send, and loses nothing once there is room', async () => {
    network.online = false
    storage.capacity = 0
    await launch('help')
    await tap('help-send')
    await composer.closeAndOwnUp('sent')
    expect(await screen.findByText(/Memorija telefona je puna/)).toBeVisible()
    storage.capacity = 6_000_000
    await tap('tab-help')
    await tap('help-call')
    await waitFor(() => expect(storage.record('help-history')).toHaveLength(2))
    expect(screen.queryByText(/Memorija telefona je puna/)).toBeNull()
  })
})
