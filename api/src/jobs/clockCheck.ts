import {MINUTE_MS} from '@roadside/core/calendar'
import {sql} from 'drizzle-orm'

import type {Services} from '../services'

const CHECK_EVERY_MS = 10 * MINUTE_MS
/** Well above what a slow answer adds, and well below the five minutes that refuse a callback. */
const TOLERATED_SECONDS = 30

/** Dates, expiry and the gateway's signatures go by this server's clock, so a wrong one is reported. */
export function watchClock({db, now, log}: Services): void {
  async function check(): Promise<void> {
    const {rows} = await db.execute<{seconds: string}>(
      sql`select extract(epoch from now()) as seconds`
    )
    const aheadSeconds = Math.round(now().getTime() / 1000 - Number(rows[0]?.seconds))
    if (Math.abs(aheadSeconds) > TOLERATED_SECONDS) {
      log.error({aheadSeconds}, "this server's clock differs from the database's")
    }
  }
  // The worker reports a database that is out of reach.
  const tryCheck = (): void => void check().catch(() => {})
  tryCheck()
  setInterval(tryCheck, CHECK_EVERY_MS).unref()
}
