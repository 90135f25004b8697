import {keyValueStore} from '@/lib/device/keyValueStore'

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

export const keysUnder = (prefix: string): string[] =>
  [...disk.keys()].filter((key) => key.startsWith(prefix))

export async function eraseDisk(keys: string[]): Promise<void> {
  for (const key of keys) disk.delete(key)
  if (keys.length > 0) await keyValueStore.erase(keys)
}
