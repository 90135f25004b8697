import {hash} from 'node:crypto'

import {eq} from 'drizzle-orm'

import type {Db} from '../db/database'
import {reminderOptOuts} from './tables'

/** Stands for an address or an id in tables that outlive the account. */
export const fingerprint = (text: string): string => hash('sha256', text, 'base64url')

export async function wantsMail(db: Db, addressHash: string): Promise<boolean> {
  return (await db.$count(reminderOptOuts, eq(reminderOptOuts.addressHash, addressHash))) === 0
}

export async function chooseMail(db: Db, addressHash: string, isWanted: boolean): Promise<void> {
  if (isWanted) await db.delete(reminderOptOuts).where(eq(reminderOptOuts.addressHash, addressHash))
  else await db.insert(reminderOptOuts).values({addressHash}).onConflictDoNothing()
}

/** Whoever switched the mail off does not get it again by changing their address. */
export async function carryOptOut(db: Db, from: string, to: string): Promise<void> {
  if (!(await wantsMail(db, fingerprint(from)))) await chooseMail(db, fingerprint(to), false)
}
