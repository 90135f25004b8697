import {sql} from 'drizzle-orm'

import type {Db} from './database'
import {IDLE_TRANSACTION_MS} from './limits'

/** Call the result often during long work in a transaction, so that it is not ended as abandoned. */
export function heartbeat(tx: Db): () => Promise<void> {
  let last = performance.now()
  return async () => {
    if (performance.now() - last < IDLE_TRANSACTION_MS / 8) return
    await tx.execute(sql`select 1`)
    last = performance.now()
  }
}
