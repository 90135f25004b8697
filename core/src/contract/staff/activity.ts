import * as z from 'zod/mini'

import {idField, instantField} from '../fields'

export const STAFF_ACTIONS = [
  'signIn',
  'invite',
  'join',
  'changeRoles',
  'reset',
  'remove',
  'search',
  'look',
  'recheck',
  'resendReceipt',
  'refund',
  'linkCard',
  'unlinkCard',
  'export',
] as const
export type StaffAction = (typeof STAFF_ACTIONS)[number]

/** One look or action. Changes of content have a history of their own. */
export const activitySchema = z.object({
  id: z.int(),
  at: instantField,
  /** An e-mail address, which outlives the staff account. */
  by: z.string(),
  action: z.enum(STAFF_ACTIONS),
  /** The buyer's page that it concerns. */
  buyerId: z.nullable(idField),
  detail: z.string(),
})
export type Activity = z.infer<typeof activitySchema>

export const MAX_PER_PAGE = 100

const countUpTo = (max: number): z.ZodMiniType<number> =>
  z.pipe(z.coerce.number(), z.int().check(z.gte(1), z.lte(max)))

export const pagingSchema = z.object({
  page: z._default(countUpTo(1_000_000), 1),
  perPage: z._default(countUpTo(MAX_PER_PAGE), 25),
})

export function pageOf<Row extends z.ZodMiniType>(
  row: Row
): z.ZodMiniObject<{data: z.ZodMiniArray<Row>; total: z.ZodMiniNumber}> {
  return z.object({data: z.array(row), total: z.number()})
}
