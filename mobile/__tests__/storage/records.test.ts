import * as z from 'zod/mini'

import {endPerson} from '@/lib/storage/owners'
import {openStorage, storedList, storedRecord} from '@/lib/storage/records'

import {storage} from '../support/phone/storage'

const note = z.object({text: z.string()})
const fromVersion1 = (text) => ({text: text.trim()})

/** Declares the list as some release would, and starts that release. */
async function openNotes(options) {
  const list = storedList('notes', {owner: 'person', item: () => note, ...options})
  await openStorage()
  return list
}

test('a list is migrated item by item, once', async () => {
  storage.putRecord('notes', [' one ', 'two'])
  const notes = await openNotes({migrations: [fromVersion1]})
  await notes.save(notes.getState())
  await openStorage()
  expect(notes.getState()).toEqual([{text: 'one'}, {text: 'two'}])
})

test('an item that cannot be read outlives saves, and returns with a release that reads it', async () => {
  storage.putRecord('notes', ['one', 7])
  const notes = await openNotes({migrations: [fromVersion1]})
  expect(notes.getState()).toEqual([{text: 'one'}])
  await notes.save([{text: 'two'}])

  const later = await openNotes({migrations: [(old) => ({text: String(old)})]})
  expect(later.getState()).toEqual([{text: 'two'}, {text: '7'}])
})

test('what a newer release stored survives an older one', async () => {
  const newer = {migrations: [(same) => same]}
  await (await openNotes(newer)).save([{text: 'new'}])
  const older = await openNotes()
  expect(older.getState()).toEqual([])
  await older.save([{text: 'old'}])
  expect((await openNotes(newer)).getState()).toEqual([{text: 'old'}, {text: 'new'}])
})

test('a damaged record is kept beside its replacement, until its owner goes', async () => {
  storage.values.set('record/town', '{"version":1,"value":"Ni')
  const town = storedRecord('town', {owner: 'person', schema: () => z.string(), empty: ''})
  await openStorage()
  await town.save('Pirot')
  expect(storage.values.get('record/town')).toMatch(/Pirot.*Ni/)
  await endPerson()
  expect(storage.values.get('record/town')).not.toMatch(/Pirot|Ni/)
})

test('a person’s record ends even if the code that declares it has not run yet', async () => {
  for (const owner of ['person', 'task', 'phone']) {
    storage.values.set(`record/later-${owner}`, JSON.stringify({version: 1, owner, value: 1}))
  }
  await openStorage()
  await endPerson()
  expect([...storage.values.keys()].filter((key) => key.includes('later'))).toEqual([
    'record/later-phone',
  ])
})

describe.each(['getItem', 'getAllKeys'])('after a launch at which %s failed', (call) => {
  async function saveOverUnreadNotes() {
    storage.putRecord('notes', [{text: 'one'}])
    storage.failing = call
    const notes = await openNotes()
    await notes.save([{text: 'two'}])
    storage.failing = null
    return notes
  }

  test('a later launch has both what was there and what was saved, once', async () => {
    const notes = await saveOverUnreadNotes()
    for (let launches = 0; launches < 2; launches++) {
      await openStorage()
      expect(notes.getState()).toEqual([{text: 'two'}, {text: 'one'}])
      await notes.save(notes.getState())
    }
  })

  test('both still end with their owner', async () => {
    await saveOverUnreadNotes()
    await endPerson()
    expect(JSON.stringify([...storage.values])).not.toMatch(/"(one|two)\\"/)
  })
})
