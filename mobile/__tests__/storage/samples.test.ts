import {act, screen} from '@testing-library/react-native'

import {queryClient} from '@/lib/api/queryClient'

import {controlTime, launch} from '../support/launch'
import {keychain} from '../support/phone/keychain'
import {saveEveryRecord} from '../support/phone/memory'
import {network} from '../support/phone/network'
import {storage} from '../support/phone/storage'

// What three phones held under each release's formats. A released file never changes.
import VERSION_1 from './version-1.json'
import VERSION_2 from './version-2.json'

const SAMPLES = {1: VERSION_1, 2: VERSION_2}
const PHONES = ['guest', 'member', 'expired']

// An SMS is now known by its id, and the system lists the reminders.
const RETIRED_FIELDS = ['subject', 'reminderId']

async function restore(sample, phone) {
  controlTime(Date.parse(sample.takenAt))
  network.online = false
  keychain.values.set('session-token', 'a token')
  for (const [key, text] of Object.entries(sample[phone])) storage.values.set(key, text)
  await launch()
}

function valuesIn(value) {
  if (!(value instanceof Object)) return [value]
  return Object.entries(value).flatMap(([field, inner]) =>
    RETIRED_FIELDS.includes(field) ? [] : valuesIn(inner)
  )
}

const recordsIn = (entries) =>
  [...entries]
    .filter(([key]) => key.startsWith('record/'))
    .map(([key, text]) => [key, JSON.parse(text)])

const SHELVED_FROM = {
  'record/shelved/parking': 'record/parking',
  'record/shelved/parking-sms': 'record/sms-attempts/parking',
  'record/shelved/help-sms': 'record/sms-attempts/help',
}

describe.each(Object.keys(SAMPLES))('the sample of version %s', (version) => {
  const sample = SAMPLES[version]

  test.each(PHONES)('opens whole on the %s phone', async (phone) => {
    await restore(sample, phone)
    await act(saveEveryRecord)
    const saved = Object.fromEntries(recordsIn(storage.values))
    for (const [key, {value}] of recordsIn(Object.entries(sample[phone]))) {
      const now = saved[SHELVED_FROM[key] ?? key]
      const lost = valuesIn(value).filter((one) => !valuesIn(now.value).includes(one))
      expect({key, lost, unread: now.unread}).toEqual({key, lost: []})
    }
    const shown = queryClient.getQueriesData({}).map(([, data]) => valuesIn(data))
    for (const [key, body] of Object.entries(sample[phone])) {
      if (/^copy\/.*\/0$/.test(key))
        expect(shown).toContainEqual(expect.arrayContaining(valuesIn(JSON.parse(body))))
    }
  })

  test('shows a member their language, card, parking, question and unsent vehicle', async () => {
    await restore(sample, 'member')
    expect(screen.getByTestId('membership-chip')).toHaveTextContent('Истиче за 20 дана')
    expect(screen.getAllByTestId('sms-question')[0]).toBeVisible()
    expect(screen.getByTestId('now-parking')).toHaveTextContent(/ŠA045KL/)
    await launch('vehicles')
    expect(screen.getAllByTestId('vehicle-row')).toHaveLength(2)
  })
})

test('every record has a sample of its current version', async () => {
  const formatsIn = (entries) => recordsIn(entries).map(([key, {version}]) => `${key} ${version}`)
  const sampled = Object.values(SAMPLES).flatMap((sample) =>
    PHONES.flatMap((phone) => formatsIn(Object.entries(sample[phone])))
  )
  network.online = false
  await launch()
  await act(saveEveryRecord)
  expect(formatsIn(storage.values).filter((format) => !sampled.includes(format))).toEqual([])
})
