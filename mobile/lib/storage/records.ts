import type * as z from 'zod/mini'
import {create, type StoreApi, type UseBoundStore} from 'zustand'

import {forgetCopies} from './copies'
import {decode, encode, readDisk, writeDisk} from './disk'

/** True while something of the driver's exists only in memory. */
export const useSaveFailed = create<boolean>(() => false)

const unsaved = new Map<string, string>()
const reloads: (() => void)[] = []

async function persist(key: string, text: string): Promise<void> {
  unsaved.set(key, text)
  // Whatever failed earlier goes along, so one good write saves everything.
  const write = async (): Promise<void> => {
    const entries = [...unsaved]
    if (entries.length > 0) await writeDisk(entries)
    for (const [savedKey, savedText] of entries) {
      if (unsaved.get(savedKey) === savedText) unsaved.delete(savedKey)
    }
  }
  try {
    // Copies of server data give way when the storage is full.
    await write().catch(() => forgetCopies().then(write))
    useSaveFailed.setState(false)
  } catch {
    useSaveFailed.setState(true)
  }
}

export type StoredRecord<Value> = UseBoundStore<StoreApi<Value>> & {
  /** Changes the value at once and resolves when it is on disk. Never rejects. */
  save: (value: Value) => Promise<void>
  schema: z.ZodMiniType<Value>
}

/** A zustand store of the driver's own data, kept under one key. */
export function storedRecord<Value>(
  name: string,
  schema: z.ZodMiniType<Value>,
  empty: Value
): StoredRecord<Value> {
  const key = `record/${name}`
  const read = (): Value => decode(key, schema) ?? empty
  const store = create<Value>(read)
  reloads.push(() => store.setState(read(), true))
  const save = (value: Value): Promise<void> => {
    store.setState(value, true)
    return persist(key, encode(value))
  }
  return Object.assign(store, {save, schema})
}

export async function openStorage(): Promise<void> {
  await readDisk()
  for (const reload of reloads) reload()
}
