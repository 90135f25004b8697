import {sql, type SQL} from 'drizzle-orm'

import type {Jobs} from '../../jobs/jobs'
import {payments} from '../tables'

const SHORTEST_PAUSE_MS = 3000

export const firstCheck = (jobs: Jobs): SQL => jobs.after(SHORTEST_PAUSE_MS)

/**
 * When to ask the gateway again: soon while the buyer is likely to be waiting, and less often
 * later. It goes by the jobs' clock, since any server may be the one to ask.
 */
export function nextCheck(jobs: Jobs): SQL {
  const now = jobs.after(0)
  const pause = sql`least((${now} - ${payments.createdAt}) / 10, interval '5 minutes')`
  return sql`greatest(${now} + ${pause}, ${firstCheck(jobs)})`
}
