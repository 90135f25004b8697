import {setImmediate as nextTurn} from 'node:timers/promises'

/** Checking or rendering this many items takes a few milliseconds. */
const BATCH_SIZE = 100

/** Reads to the end for what the reading may throw, with an empty batch in place of each. */
export async function* readThrough(batches: AsyncIterator<unknown>): AsyncGenerator<never[]> {
  while (!(await batches.next()).done) yield []
}

/** Hands out a long list in parts, and lets the server answer requests between them. */
export async function* inBatches<Entry>(entries: Entry[]): AsyncGenerator<Entry[]> {
  for (let start = 0; start < entries.length; start += BATCH_SIZE) {
    if (start > 0) await nextTurn()
    yield entries.slice(start, start + BATCH_SIZE)
  }
}
