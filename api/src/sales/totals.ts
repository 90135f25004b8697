import {TIME_ZONE} from '@roadside/core/calendar'
import type {DayRange, DayTotal} from '@roadside/core/contract/staff/accounting'
import {toDinars} from '@roadside/core/money'
import {sql, type SQL, type SQLWrapper} from 'drizzle-orm'

import type {Db} from '../db/database'

/** The bounds are converted, and not each row's moment, which is many times faster. */
export function isWithin({from, to}: DayRange, moment: SQLWrapper): SQL {
  return sql`(${moment} >= ${from}::timestamp at time zone ${TIME_ZONE}
    and ${moment} < (${to}::date + 1)::timestamp at time zone ${TIME_ZONE})`
}

/** A refund without a capture only released a hold, so it counts on neither side. */
export async function dayTotals(db: Db, range: DayRange): Promise<DayTotal[]> {
  const {rows} = await db.execute<
    Omit<DayTotal, 'chargedRsd' | 'refundedRsd'> & {charged: number; refunded: number}
  >(sql`
    select (moment at time zone ${TIME_ZONE})::date::text as day, purpose,
      sum(charge)::int as charges, sum(charge * amount_para)::float8 as charged,
      sum(1 - charge)::int as refunds, sum((1 - charge) * amount_para)::float8 as refunded
    from (
      select captured_at as moment, 1 as charge, purpose, amount_para
      from payments where ${isWithin(range, sql`captured_at`)}
      union all
      select refunded_at, 0, purpose, amount_para
      from payments where captured_at is not null and ${isWithin(range, sql`refunded_at`)}
    ) movements
    group by 1, 2 order by 1, 2`)
  return rows.map(({charged, refunded, ...counts}) => ({
    ...counts,
    chargedRsd: toDinars(charged),
    refundedRsd: toDinars(refunded),
  }))
}
