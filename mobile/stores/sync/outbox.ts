import type {Problem} from '@roadside/core/contract/problem'
import {
  MAX_FAILURES,
  outboxEntrySchema,
  withoutStaleRefusals,
  type Change,
  type OutboxEntry,
} from '@roadside/core/outbox'

import {newId} from '@/lib/device/id'
import {storedList} from '@/lib/storage/records'

import {personId} from '@/stores/account/session'

/** Oldest first. What version 1 kept here for other users waits for them, so use `entriesOf`. */
export const useOutbox = storedList('outbox', {
  owner: 'person',
  item: () => outboxEntrySchema,
  ofOthers: (entries) => entries.filter(({userId}) => userId !== personId()),
})

export const entriesOf = (userId?: string, outbox = useOutbox.getState()): OutboxEntry[] =>
  outbox.filter((entry) => entry.userId === userId)

export const nextToSend = (userId?: string): OutboxEntry | undefined =>
  entriesOf(userId).find(({refusal}) => !refusal)

/** What that user's account lacks, waiting or refused. */
export function useUnsent(userId: string | null | undefined): OutboxEntry[] {
  return entriesOf(userId ?? undefined, useOutbox())
}

const edit = (change: (outbox: OutboxEntry[]) => OutboxEntry[]): Promise<void> =>
  useOutbox.save(withoutStaleRefusals(change(useOutbox.getState())))

export const enqueue = (userId: string, changes: Change[]): Promise<void> =>
  edit((outbox) => [
    ...outbox,
    ...changes.map((change) => ({id: newId(), userId, change, refusal: null})),
  ])

// An answer can arrive after its entry has gone, with a sign-out or in another browser tab.
async function replaceEntry(id: string, by: (entry: OutboxEntry) => OutboxEntry[]): Promise<void> {
  if (!useOutbox.getState().some((entry) => entry.id === id)) return
  await edit((outbox) => outbox.flatMap((entry) => (entry.id === id ? by(entry) : entry)))
}

export const removeEntry = (id: string): Promise<void> => replaceEntry(id, () => [])

/** Sets the entry aside, or with null puts it back in line. */
export const setRefusal = (id: string, refusal: Problem | null): Promise<void> =>
  replaceEntry(id, (entry) => [{...entry, refusal}])

export const countFailure = (id: string, problem: Problem): Promise<void> =>
  replaceEntry(id, ({failures = 0, ...entry}) => [
    {...entry, failures: failures + 1, refusal: failures + 1 >= MAX_FAILURES ? problem : null},
  ])
