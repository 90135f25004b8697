import * as z from 'zod/mini'

import {keyValueStore} from '@/lib/device/keyValueStore'
import {parseJson} from '@/lib/parse'

/** Raise it, and migrate in `decode`, when a stored shape changes. */
const STORAGE_VERSION = 1

/** Everything stored, read once at launch so that the first frame can draw from it. */
export const disk = new Map<string, string>()

export async function readDisk(): Promise<void> {
  const keys = await keyValueStore.keys().catch(() => [])
  // One read a key: Android fails a whole batch for one value that it cannot read.
  const values = await Promise.all(keys.map((key) => keyValueStore.read(key).catch(() => null)))
  disk.clear()
  keys.forEach((key, index) => {
    const value = values[index]
    if (value) disk.set(key, value)
  })
}

export function writeDisk(entries: [key: string, text: string][]): Promise<void> {
  for (const [key, text] of entries) disk.set(key, text)
  return keyValueStore.write(entries)
}

export async function eraseDisk(prefix: string): Promise<void> {
  const keys = [...disk.keys()].filter((key) => key.startsWith(prefix))
  for (const key of keys) disk.delete(key)
  if (keys.length > 0) await keyValueStore.erase(keys)
}

const envelopeSchema = z.object({version: z.literal(STORAGE_VERSION), value: z.unknown()})

export const encode = (value: unknown): string => JSON.stringify({version: STORAGE_VERSION, value})

/** Undefined for a value that is missing or damaged. */
export function decode<Value>(key: string, schema: z.ZodMiniType<Value>): Value | undefined {
  const envelope = parseJson(disk.get(key), envelopeSchema)
  return envelope && schema.safeParse(envelope.value).data
}
