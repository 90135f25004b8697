import * as z from 'zod/mini'

import {storedList} from '@/lib/storage/records'

export interface Pin {
  kind: 'crossing' | 'camera'
  id: string
}

/** What the driver keeps on Home, in the order of pinning. */
export const usePins = storedList<Pin>('pins', {
  owner: 'phone',
  item: () => z.object({kind: z.enum(['crossing', 'camera']), id: z.string()}),
})

const isSame = (one: Pin, other: Pin): boolean => one.kind === other.kind && one.id === other.id

export const useIsPinned = (pin: Pin): boolean =>
  usePins((pins) => pins.some((held) => isSame(held, pin)))

export function setPinned(pin: Pin, isPinned: boolean): Promise<void> {
  const others = usePins.getState().filter((held) => !isSame(held, pin))
  return usePins.save(isPinned ? [...others, pin] : others)
}
