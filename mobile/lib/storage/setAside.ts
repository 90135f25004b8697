import * as z from 'zod/mini'

import {storedRecord, type StoredRecord} from './records'

export interface SetAside<Item> {
  /** Moves the list out of sight, to wait for that user. */
  putAway: (userId: string) => Promise<unknown>
  /** Puts that user's items back, before any that were added since. */
  bringBack: (userId: string) => Promise<unknown>
  ofOthersThan: (userId: string) => Item[]
}

// Each move writes its destination first, so a crash can repeat an item but not lose it.
const withoutRepeats = <Item>(items: Item[]): Item[] => [
  ...new Map(items.map((item) => [JSON.stringify(item), item])).values(),
]

/** Keeps a list that exists only on this phone for a user whose session has expired. */
export function setAsideFor<Item>(name: string, list: StoredRecord<Item[]>): SetAside<Item> {
  const useByUser = storedRecord(`shelved/${name}`, z.record(z.string(), list.schema), {})
  const allOf = (userId: string): Item[] =>
    withoutRepeats([...(useByUser.getState()[userId] ?? []), ...list.getState()])
  const others = (userId: string): [string, Item[]][] =>
    Object.entries(useByUser.getState()).filter(([owner]) => owner !== userId)
  const discard = (userId: string): Promise<void> =>
    useByUser.save(Object.fromEntries(others(userId)))

  return {
    putAway: (userId) =>
      Promise.all([
        useByUser.save({...useByUser.getState(), [userId]: allOf(userId)}),
        list.save([]),
      ]),
    bringBack: async (userId) =>
      userId in useByUser.getState() && Promise.all([list.save(allOf(userId)), discard(userId)]),
    ofOthersThan: (userId) => others(userId).flatMap(([, items]) => items),
  }
}
