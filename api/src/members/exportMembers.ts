import type {Day} from '@roadside/core/calendar'
import type {DayRange} from '@roadside/core/contract/staff/accounting'
import {sql} from 'drizzle-orm'

import {asCode, streamCsv} from '../csv'
import type {Db} from '../db/database'
import {payments} from '../sales/tables'
import {isWithin} from '../sales/totals'

const BATCH_ROWS = 1000

type MemberRow = {
  memberNumber: string
  name: string
  email: string
  /** Null for one whose only year was refunded. */
  tier: string | null
  validTo: Day | null
  years: number
  /** Of the latest purchase in the range. */
  paidOn: Day | null
  orderId: string | null
  refundedOrders: string | null
  formerNumber: string | null
}

/** The register's own name and address stand, so that entering the export there overwrites none. */
async function readBatch(db: Db, range: DayRange, after: string): Promise<MemberRow[]> {
  const days = sql`between ${range.from}::date and ${range.to}::date`
  const {rows} = await db.execute<MemberRow>(sql`
    select users.member_number as "memberNumber", coalesce(card.name, display_name) as name,
      coalesce(card.email, users.email) as email, coalesce(bought.tier, held.tier) as tier,
      held.valid_to::text as "validTo", held.years, bought.paid_on::text as "paidOn",
      bought.order_id as "orderId", refunded.orders as "refundedOrders",
      case when renumbered_on ${days} then former_number end as "formerNumber"
    from users
    left join member_register card using (member_number)
    left join lateral (
      select membership_years.tier, paid_on, order_id
      from membership_years join payments on payments.id = payment_id
      where membership_years.user_id = users.id and paid_on ${days}
      order by valid_to desc limit 1
    ) bought on true
    cross join lateral (
      select string_agg(order_id, ' ' order by serial) as orders from payments
      where user_id = users.id and purpose = 'membership' and captured_at is not null and failed_at is null
        and ${isWithin(range, payments.refundedAt)}
    ) refunded
    cross join lateral (
      select max(valid_to) as valid_to, count(*)::int as years,
        (array_agg(tier order by valid_to desc))[1] as tier
      from membership_years where user_id = users.id
    ) held
    where users.member_number > ${after}
      and (bought.paid_on is not null or refunded.orders is not null or renumbered_on ${days})
    order by users.member_number limit ${BATCH_ROWS}`)
  return rows
}

function kindOf({paidOn, years, refundedOrders}: MemberRow): string {
  if (paidOn) return years > 1 ? 'renewed' : 'joined'
  return refundedOrders ? 'refunded' : 'renumbered'
}

/** Each member of whom the register must hear, under its own column names. */
export function membersCsv(db: Db, range: DayRange): AsyncIterable<string> {
  async function* batches(): AsyncGenerator<MemberRow[]> {
    let after: string | undefined = ''
    while (after !== undefined) {
      const rows: MemberRow[] = await readBatch(db, range, after)
      yield rows
      after = rows[BATCH_ROWS - 1]?.memberNumber
    }
  }
  return streamCsv(batches(), {
    memberNumber: (row) => asCode(row.memberNumber),
    name: (row) => row.name,
    tier: (row) => row.tier,
    validTo: (row) => row.validTo,
    email: (row) => row.email,
    kind: kindOf,
    paidOn: (row) => row.paidOn,
    orderId: (row) => row.orderId,
    refundedOrders: (row) => row.refundedOrders,
    formerNumber: (row) => asCode(row.formerNumber),
  })
}
