import {DAY_MS} from '@roadside/core/calendar'
import {typedText} from '@roadside/core/contract/fields'
import {
  activitySchema,
  pageOf,
  pagingSchema,
  STAFF_ACTIONS,
  type Activity,
} from '@roadside/core/contract/staff/activity'
import {and, desc, eq, lt, sql} from 'drizzle-orm'
import * as z from 'zod/mini'

import type {Feature} from '../http/api'
import type {Services} from '../services'
import {staffActivity} from './tables'

const KEPT_MS = 730 * DAY_MS

export type Store = Pick<Services, 'db' | 'now'>
type Entry = Omit<typeof staffActivity.$inferInsert, 'at'>

/** Call it before showing or doing anything outside a transaction: nothing may go unrecorded. */
export async function recordActivity({db, now}: Store, entry: Entry): Promise<void> {
  await db.insert(staffActivity).values({...entry, at: now()})
}

export function presentActivity(row: typeof staffActivity.$inferSelect): Activity {
  return {...row, at: row.at.toISOString()}
}

const querystring = z.extend(pagingSchema, {
  action: z.optional(z.enum(STAFF_ACTIONS)),
  q: z.optional(typedText(254)),
})

export const activityRoutes: Feature = (api, {db, now, jobs}) => {
  api.get(
    '/activity',
    {
      schema: {
        summary: 'What staff looked at and did, newest first',
        querystring,
        response: {200: pageOf(activitySchema)},
      },
    },
    async ({query: {page, perPage, action, q}}) => {
      const {by, detail, buyerId} = staffActivity
      const chosen = and(
        action && eq(staffActivity.action, action),
        q
          ? sql`strpos(lower(concat_ws(' ', ${by}, ${detail}, ${buyerId})), lower(${q})) > 0`
          : undefined
      )
      const rows = await db
        .select()
        .from(staffActivity)
        .where(chosen)
        .orderBy(desc(staffActivity.id))
        .limit(perPage)
        .offset((page - 1) * perPage)
      return {data: rows.map(presentActivity), total: await db.$count(staffActivity, chosen)}
    }
  )

  jobs.every('forget-old-staff-activity', 'unhurried', DAY_MS, async () => {
    await db.delete(staffActivity).where(lt(staffActivity.at, new Date(now().getTime() - KEPT_MS)))
  })
}
