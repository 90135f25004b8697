import {create, type StoreApi, type UseBoundStore} from 'zustand'

import {navigator} from '@/lib/navigation/navigate'
import type {RouteName} from '@/lib/navigation/routes'

/**
 * Whose a store is, and so when it ends:
 * - the `phone`'s never does;
 * - the `person`'s ends at sign-out, deletion or someone else's sign-in, but not at a 401 or when
 *   a guest signs in;
 * - a `task`'s is ended by its feature, and with the person at the latest.
 */
export type Owner = 'phone' | 'person' | 'task'

export interface Ownership<Value> {
  owner: Owner
  /** While this screen is in front, whoever holds the phone is amid the task, and it goes on. */
  goesOnAt?: RouteName
  /** Undoes what the value has left outside the store, such as a reminder. */
  onEnd?: (value: Value) => unknown
}

/** A browser's tabs share the disk, but each has its own memory. */
type Place = 'memory' | 'disk'

const endings: Record<Place, Set<() => unknown>> = {memory: new Set(), disk: new Set()}

/** Runs `end` each time the person changes, until the returned function is called. */
export function onPersonEnd(end: () => unknown, place: Place = 'memory'): () => void {
  endings[place].add(end)
  return () => void endings[place].delete(end)
}

/** Ends all that the person owned before it returns, and resolves once the disk has followed. */
export function endPerson(places: Place[] = ['disk', 'memory']): Promise<unknown> {
  return Promise.allSettled(
    places.flatMap((place) => [...endings[place]]).map(async (end) => end())
  )
}

export function endWithOwner<Value>(
  place: Place,
  {owner, goesOnAt, onEnd}: Ownership<Value>,
  store: StoreApi<Value>,
  clear: () => unknown
): void {
  if (owner === 'phone') return
  onPersonEnd(() => {
    if (goesOnAt && navigator.isReady() && navigator.getCurrentRoute()?.name === goesOnAt) return
    const last = store.getState()
    return Promise.all([clear(), onEnd?.(last)])
  }, place)
}

/** A zustand store that is never written to disk. */
export function memoryStore<Value>({
  empty,
  ...ownership
}: Ownership<Value> & {empty: Value}): UseBoundStore<StoreApi<Value>> {
  const store = create<Value>(() => empty)
  endWithOwner('memory', ownership, store, () => store.setState(empty, true))
  return store
}
