import type {DayRange} from '@roadside/core/contract/staff/accounting'
import {and, between, desc, eq, gt, sql} from 'drizzle-orm'
import {alias} from 'drizzle-orm/pg-core'

import {users} from '../accounts/tables'
import {asCode, streamCsv} from '../csv'
import type {Db} from '../db/database'
import {membershipYears, payments} from '../sales/tables'
import {memberRegister} from './tables'

const BATCH_ROWS = 1000

const other = alias(membershipYears, 'other')

/** Each member's latest purchase in the range, in the order of their numbers. */
function readBatch(db: Db, {from, to}: DayRange, after: string) {
  const ofUser = sql`from ${membershipYears} ${other} where ${other.userId} = ${users.id}`
  const {tier, paidOn} = membershipYears
  return db
    .selectDistinctOn([users.memberNumber], {
      memberNumber: users.memberNumber,
      // The register's own details stand, so that entering the export there overwrites none.
      name: sql<string>`coalesce(${memberRegister.name}, ${users.displayName})`,
      email: sql<string>`coalesce(${memberRegister.email}, ${users.email})`,
      validTo: sql<string>`(select max(${other.validTo})::text ${ofUser})`,
      isRenewal: sql<boolean>`(select count(*) > 1 ${ofUser})`,
      ...{tier, paidOn},
      orderId: payments.orderId,
    })
    .from(membershipYears)
    .innerJoin(users, eq(users.id, membershipYears.userId))
    .innerJoin(payments, eq(payments.id, membershipYears.paymentId))
    .leftJoin(memberRegister, eq(memberRegister.memberNumber, users.memberNumber))
    .where(and(between(paidOn, from, to), gt(users.memberNumber, after)))
    .orderBy(users.memberNumber, desc(membershipYears.validTo))
    .limit(BATCH_ROWS)
}

/** Those who joined or renewed in the app, under the register's own column names. */
export function membersCsv(db: Db, range: DayRange): AsyncIterable<string> {
  async function* batches(): AsyncGenerator<Awaited<ReturnType<typeof readBatch>>> {
    let after: string | null | undefined = ''
    while (typeof after === 'string') {
      const rows: Awaited<ReturnType<typeof readBatch>> = await readBatch(db, range, after)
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
    kind: (row) => (row.isRenewal ? 'renewed' : 'joined'),
    paidOn: (row) => row.paidOn,
    orderId: (row) => row.orderId,
  })
}
