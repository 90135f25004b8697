import {sql} from 'drizzle-orm'
import type {PgSequence} from 'drizzle-orm/pg-core'

import type {Db} from '../db/database'

/** Never the same twice. A transaction that rolls back leaves a gap. */
export async function nextNumber(db: Db, sequence: PgSequence): Promise<string> {
  const {rows} = await db.execute<{next: string}>(
    sql`select nextval(${sequence.seqName})::text as next`
  )
  return String(rows[0]?.next)
}
