import {belgradeDay} from '@roadside/core/calendar'
import type {DayRange} from '@roadside/core/contract/staff/accounting'
import {formatTime} from '@roadside/core/format'
import {toDinars} from '@roadside/core/money'
import {toLatin} from '@roadside/core/script'
import {and, eq, isNotNull, or, sql, type Column, type SQL} from 'drizzle-orm'

import {users} from '../accounts/tables'
import {asCode, streamCsv, type Cell} from '../csv'
import type {Db} from '../db/database'
import {payments, policies} from './tables'
import {isWithin} from './totals'

const BATCH_ROWS = 500

const within = (range: DayRange, ...moments: Column[]): SQL | undefined =>
  or(...moments.map((moment) => isWithin(range, moment)))

/**
 * Picks the payments' ids, then reads their rows a batch at a time. A cursor would hold a
 * connection for as long as the slowest download lasts.
 */
async function* inBatches<Row>(
  pick: PromiseLike<{id: string}[]>,
  read: (isInBatch: SQL) => PromiseLike<Row[]>
): AsyncGenerator<Row[]> {
  const picked = await pick
  while (picked.length > 0) {
    const ids = picked.splice(0, BATCH_ROWS).map(({id}) => id)
    yield await read(sql`${payments.id} = any(${sql.param(ids)}::uuid[])`)
  }
}

const isItsPayment = and(eq(policies.id, payments.policyId), eq(policies.paymentId, payments.id))

/** Empty once the account is deleted. */
const buyer = {email: users.email, memberNumber: users.memberNumber}

const wallTime = (instant: Date | null): Cell =>
  instant && `${belgradeDay(instant)} ${formatTime(instant)}`

/** Policies that were issued, or withdrawn by a refund, in the range. */
export function policiesCsv(db: Db, range: DayRange): AsyncIterable<string> {
  const {policyNumber, status, productId, insuredName, plate, startDate, endDate} = policies
  const order = [payments.capturedAt, payments.serial]
  const picked = db
    .select({id: payments.id})
    .from(payments)
    .innerJoin(policies, isItsPayment)
    .where(and(isNotNull(policyNumber), within(range, payments.capturedAt, payments.refundedAt)))
    .orderBy(...order)
  const rows = inBatches(picked, (isInBatch) =>
    db
      .select({
        ...buyer,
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
      .from(payments)
      .innerJoin(policies, isItsPayment)
      .leftJoin(users, eq(users.id, payments.userId))
      .where(isInBatch)
      .orderBy(...order)
  )

  return streamCsv(rows, {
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
    email: (row) => row.email,
    memberNumber: (row) => asCode(row.memberNumber),
  })
}

/** Payments that were started, captured or refunded in the range. */
export function paymentsCsv(db: Db, range: DayRange): AsyncIterable<string> {
  const picked = db
    .select({id: payments.id})
    .from(payments)
    .where(within(range, payments.createdAt, payments.capturedAt, payments.refundedAt))
    .orderBy(payments.serial)
  const rows = inBatches(picked, (isInBatch) =>
    db
      .select({payment: payments, policyNumber: policies.policyNumber, ...buyer})
      .from(payments)
      .leftJoin(policies, isItsPayment)
      .leftJoin(users, eq(users.id, payments.userId))
      .where(isInBatch)
      .orderBy(payments.serial)
  )

  return streamCsv(rows, {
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
    email: (row) => row.email,
    memberNumber: (row) => asCode(row.memberNumber),
  })
}
