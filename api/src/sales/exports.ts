import {belgradeDay, TIME_ZONE, type Day} from '@roadside/core/calendar'
import {formatTime} from '@roadside/core/format'
import {toDinars} from '@roadside/core/money'
import {toLatin} from '@roadside/core/script'
import {and, eq, isNotNull, or, sql, type Column, type SQL} from 'drizzle-orm'

import {toCsv, type Cell} from '../csv'
import type {Db} from '../db/database'
import {payments, policies} from './tables'

/** Days in Belgrade, both included. */
export interface DayRange {
  from: Day
  to: Day
}

function within({from, to}: DayRange, ...moments: Column[]): SQL | undefined {
  const days = moments.map((moment) => sql`(${moment} at time zone ${TIME_ZONE})::date`)
  return or(...days.map((day) => sql`${day} between ${from} and ${to}`))
}

const wallTime = (instant: Date | null): Cell =>
  instant && `${belgradeDay(instant)} ${formatTime(instant)}`

/** A spreadsheet would drop a code's leading zeros, round a long one and multiply out 12E34. */
const asCode = (code: string | null): Cell =>
  code?.replace(/^(0\d+|\d{12,}|\d+E\d+)$/i, "'$1") ?? null

function sheet<Row>(rows: Row[], columns: Record<string, (row: Row) => Cell>): string {
  const readers = Object.values(columns)
  return toCsv(
    Object.keys(columns),
    rows.map((row) => readers.map((read) => read(row)))
  )
}

/** Policies that were issued, or withdrawn by a refund, in the range. */
export async function policiesCsv(db: Db, range: DayRange): Promise<string> {
  const {policyNumber, status, productId, insuredName, plate, startDate, endDate} = policies
  const rows = await db
    .select({
      ...{policyNumber, status, productId, insuredName, plate, startDate, endDate},
      // The rest of the cover is its terms, which would be most of what is read.
      product: sql<string>`${policies.cover} -> 'productName' ->> 'sr'`,
      tier: sql<string>`${policies.cover} -> 'tierName' ->> 'sr'`,
      pricePara: policies.pricePara,
      termsAcceptedAt: policies.termsAcceptedAt,
      orderId: payments.orderId,
      issuedAt: payments.capturedAt,
      refundedAt: payments.refundedAt,
    })
    .from(policies)
    .innerJoin(payments, eq(payments.id, policies.paymentId))
    .where(and(isNotNull(policyNumber), within(range, payments.capturedAt, payments.refundedAt)))
    .orderBy(payments.capturedAt, payments.serial)

  return sheet(rows, {
    policyNumber: (row) => row.policyNumber,
    status: (row) => row.status,
    productId: (row) => row.productId,
    product: (row) => toLatin(row.product),
    tier: (row) => toLatin(row.tier),
    insuredName: (row) => row.insuredName,
    plate: (row) => asCode(row.plate),
    startDate: (row) => row.startDate,
    endDate: (row) => row.endDate,
    priceRsd: (row) => toDinars(row.pricePara),
    orderId: (row) => row.orderId,
    termsAcceptedAt: (row) => wallTime(row.termsAcceptedAt),
    issuedAt: (row) => wallTime(row.issuedAt),
    refundedAt: (row) => wallTime(row.refundedAt),
  })
}

/** Payments that were started, captured or refunded in the range. */
export async function paymentsCsv(db: Db, range: DayRange): Promise<string> {
  const rows = await db
    .select({payment: payments, policyNumber: policies.policyNumber})
    .from(payments)
    .leftJoin(
      policies,
      and(eq(policies.id, payments.policyId), eq(policies.paymentId, payments.id))
    )
    .where(within(range, payments.createdAt, payments.capturedAt, payments.refundedAt))
    .orderBy(payments.serial)

  return sheet(rows, {
    orderId: ({payment}) => payment.orderId,
    purpose: ({payment}) => payment.purpose,
    description: ({payment}) => toLatin(payment.description.sr),
    policyNumber: (row) => row.policyNumber,
    amountRsd: ({payment}) => toDinars(payment.amountPara),
    status: ({payment}) => payment.status,
    failure: ({payment}) => payment.failure,
    providerRef: ({payment}) => asCode(payment.providerRef),
    authorisationCode: ({payment}) => asCode(payment.authorisationCode),
    createdAt: ({payment}) => wallTime(payment.createdAt),
    capturedAt: ({payment}) => wallTime(payment.capturedAt),
    refundedAt: ({payment}) => wallTime(payment.refundedAt),
  })
}
