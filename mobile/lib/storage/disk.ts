import {keyValueStore} from '@/lib/device/keyValueStore'

/** Everything stored, read once at launch so that the first frame can draw from it. */
export const disk = new Map<string, string>()

let failedKeys: string[] | 'all' = []

/** Whether the key may hold a value that the phone would not hand over. */
export const readFailed = (key: string): boolean => failedKeys === 'all' || failedKeys.includes(key)

export async function readDisk(): Promise<void> {
  const keys = await keyValueStore.keys().catch(() => undefined)
  // One read a key: Android fails a whole batch for one value that it cannot read.
  const reads = await Promise.allSettled((keys ?? []).map((key) => keyValueStore.read(key)))
  failedKeys = keys?.filter((_, index) => reads[index]?.status === 'rejected') ?? 'all'
  disk.clear()
  keys?.forEach((key, index) => {
    const read = reads[index]
    if (read?.status === 'fulfilled' && read.value) disk.set(key, read.value)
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
