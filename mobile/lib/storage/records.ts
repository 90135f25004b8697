import {create, type StoreApi, type UseBoundStore} from 'zustand'

import type {OnDemand} from '@/lib/parse'

import {makingRoom} from './copies'
import {disk, eraseDisk, keysUnder, readDisk, readFailed, writeDisk} from './disk'
import {
  joinEnvelopes,
  openEnvelope,
  readList,
  readValue,
  type Envelope,
  type Migration,
  type Piece,
  type Reading,
} from './envelope'
import {endWithOwner, onPersonEnd, type Ownership} from './owners'

/** True while something of the driver's exists only in memory. */
export const useSaveFailed = create<boolean>(() => false)

const unsaved = new Map<string, string>()
const reloads = new Map<string, () => void>()

async function persist(texts: Record<string, string>): Promise<void> {
  for (const [key, text] of Object.entries(texts)) unsaved.set(key, text)
  // Whatever failed earlier goes along, so one good write saves everything.
  const write = async (): Promise<void> => {
    const entries = [...unsaved]
    if (entries.length > 0) await writeDisk(entries)
    for (const [savedKey, savedText] of entries) {
      if (unsaved.get(savedKey) === savedText) unsaved.delete(savedKey)
    }
  }
  try {
    await makingRoom(write)
    useSaveFailed.setState(false)
  } catch {
    useSaveFailed.setState(true)
  }
}

export type StoredRecord<Value> = UseBoundStore<StoreApi<Value>> & {
  /** Changes the value at once and resolves when it is on disk. Never rejects. */
  save: (value: Value) => Promise<void>
  /** False until the first save. */
  isStored: () => boolean
}

export type StoredList<Item> = StoredRecord<Item[]> & {
  /** Adds items that an older version stored elsewhere, except those that it has. */
  takeIn: (older: Piece) => Promise<void>
}

export interface RecordOptions<Value> extends Ownership<Value> {
  /** One for each change of shape since version 1. A list's take one item at a time. */
  migrations?: Migration[]
  /** The part that is not the leaving person's, and so stays. */
  ofOthers?: (value: Value) => Value
}

function keptOnDisk<Value>(
  name: string,
  {empty, migrations = [], ofOthers, ...ownership}: RecordOptions<Value> & {empty: Value},
  read: (envelope: Envelope) => Reading<Value>
): [StoredRecord<Value>, (reading: Reading<Value>) => Promise<void>] {
  const key = `record/${name}`
  // A value that the phone failed to read is left in place, and saves go here until it is read.
  const spareKey = `${key}+`
  let isBlocked = false
  let unread: Piece[] = []
  const storedTexts = (): string[] => [key, spareKey].flatMap((one) => disk.get(one) || [])
  function load(): Value {
    isBlocked = readFailed(key)
    const found = storedTexts().map(openEnvelope)
    const reading =
      found.length > 0 ? read(found.reduce(joinEnvelopes)) : {value: empty, unread: []}
    unread = reading.unread
    return reading.value
  }
  const store = create<Value>(load)
  reloads.set(key, () => store.setState(load(), true))

  function save(value: Value): Promise<void> {
    store.setState(value, true)
    const envelope: Envelope = {
      version: migrations.length + 1,
      owner: ownership.owner,
      // A listener may have saved a newer value already.
      value: store.getState(),
      unread: unread.length > 0 ? unread : undefined,
    }
    const text = JSON.stringify(envelope)
    if (isBlocked) return persist({[spareKey]: text})
    return persist({[key]: text, ...(disk.get(spareKey) && {[spareKey]: ''})})
  }
  endWithOwner('disk', ownership, store, () => {
    isBlocked = false
    unread = []
    return save(ofOthers?.(store.getState()) ?? empty)
  })
  function saveReading(reading: Reading<Value>): Promise<void> {
    unread = [...unread, ...reading.unread]
    return save(reading.value)
  }
  return [Object.assign(store, {save, isStored: () => storedTexts().length > 0}), saveReading]
}

/** A zustand store kept on disk under one key. */
export function storedRecord<Value>(
  name: string,
  options: RecordOptions<Value> & {schema: OnDemand<Value>; empty: NoInfer<Value>}
): StoredRecord<Value> {
  const {schema, empty, migrations = []} = options
  return keptOnDisk(name, options, (envelope) =>
    readValue(envelope, {schema: schema(), migrations}, empty)
  )[0]
}

/** The same for a list, in which an item that cannot be read hides no other. */
export function storedList<Item>(
  name: string,
  options: RecordOptions<Item[]> & {item: OnDemand<Item>}
): StoredList<Item> {
  const {item, migrations = []} = options
  const read = (envelope: Envelope): Reading<Item[]> =>
    readList(envelope, {schema: item(), migrations})
  const [list, saveReading] = keptOnDisk<Item[]>(name, {...options, empty: []}, read)
  function takeIn(older: Piece): Promise<void> {
    const {value, unread} = read(older)
    const byText = new Map([...value, ...list.getState()].map((one) => [JSON.stringify(one), one]))
    return saveReading({value: [...byText.values()], unread})
  }
  return Object.assign(list, {takeIn})
}

// A screen's code loads when it is first shown, so its stores may not have been declared yet.
function eraseUndeclared(): Promise<void> {
  const ending = keysUnder('record/').filter((key) => {
    const {owner = 'phone'} = openEnvelope(disk.get(key) ?? '')
    return owner !== 'phone' && !reloads.has(key)
  })
  return eraseDisk(ending)
}
onPersonEnd(eraseUndeclared, 'disk')

export async function openStorage(): Promise<void> {
  await readDisk()
  for (const reload of reloads.values()) reload()
}
