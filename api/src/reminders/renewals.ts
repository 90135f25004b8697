import {addDays, type Day} from '@roadside/core/calendar'
import {DEFAULT_LANGUAGE, type Language} from '@roadside/core/language'
import {unrenewedPolicies} from '@roadside/core/policy'
import {RENEWAL_NOTICE_DAYS} from '@roadside/core/renewals'
import {and, between, eq, gte, inArray, gt, max, notExists, type SQL} from 'drizzle-orm'

import {users} from '../accounts/tables'
import type {Db} from '../db/database'
import {memberRegister} from '../members/tables'
import {membershipYears, policies, type PolicyRow} from '../sales/tables'

/** An account, or a card in the register that is linked to none. */
export type Holder = {userId: string} | {memberNumber: string}

/** A membership or a yearly policy that ends soon and is not renewed. */
export interface Renewal {
  holder: Holder
  /** The same for as long as the membership or policy exists. */
  subject: string
  lastDay: Day
  email: string
  language: Language
  /** Absent for a membership. */
  policy?: PolicyRow
}

const horizon = (today: Day): Day => addDays(today, Math.max(...RENEWAL_NOTICE_DAYS))
const recipient = {userId: users.id, email: users.email, language: users.language}

async function memberships(db: Db, today: Day, whose: SQL | undefined): Promise<Renewal[]> {
  const lastDay = max(membershipYears.validTo)
  const rows = await db
    .select({...recipient, memberNumber: users.memberNumber, lastDay})
    .from(membershipYears)
    .innerJoin(users, eq(users.id, membershipYears.userId))
    .where(and(whose, gte(membershipYears.validTo, today)))
    .groupBy(users.id)
    .having(between(lastDay, today, horizon(today)))
  return rows.map(({userId, memberNumber, ...row}) => ({
    ...row,
    holder: {userId},
    // By number, so that linking a card does not repeat the reminder that the register's address got.
    subject: `membership ${memberNumber ?? userId}`,
    lastDay: row.lastDay ?? today,
  }))
}

async function unlinkedCards(db: Db, today: Day, which: SQL | undefined): Promise<Renewal[]> {
  const {memberNumber, email, validTo} = memberRegister
  const linked = db
    .select()
    .from(membershipYears)
    .where(eq(membershipYears.cardNumber, memberNumber))
  const renewedInApp = db
    .select({id: users.id})
    .from(users)
    .innerJoin(membershipYears, eq(membershipYears.userId, users.id))
    .where(and(eq(users.email, email), gt(membershipYears.validTo, validTo)))
  const rows = await db
    .select({memberNumber, email, lastDay: validTo})
    .from(memberRegister)
    .where(
      and(
        which,
        between(validTo, today, horizon(today)),
        notExists(linked),
        notExists(renewedInApp)
      )
    )
  return rows.flatMap(({memberNumber, email, lastDay}) =>
    email
      ? {
          holder: {memberNumber},
          subject: `membership ${memberNumber}`,
          lastDay,
          email,
          language: DEFAULT_LANGUAGE,
        }
      : []
  )
}

async function yearlyPolicies(db: Db, today: Day, whose: SQL | undefined): Promise<Renewal[]> {
  const isPaid = eq(policies.status, 'paid')
  const holders = db
    .select({id: policies.userId})
    .from(policies)
    .where(and(isPaid, between(policies.endDate, today, horizon(today))))
  const rows = await db
    .select({...recipient, policy: policies})
    .from(policies)
    .innerJoin(users, eq(users.id, policies.userId))
    .where(and(whose, isPaid, gte(policies.endDate, today), inArray(users.id, holders)))

  const byUser = new Map<string, typeof rows>()
  for (const row of rows) byUser.set(row.userId, [...(byUser.get(row.userId) ?? []), row])
  return [...byUser.values()]
    .map((held) => held.map((row) => ({...row.policy, category: row.policy.cover.category, row})))
    .flatMap((held) => unrenewedPolicies(held, today))
    .filter(({endDate}) => endDate <= horizon(today))
    .map(({id, endDate, row: {userId, ...row}}) => ({
      ...row,
      holder: {userId},
      subject: `policy ${id}`,
      lastDay: endDate,
    }))
}

/** Everyone's, or one holder's. */
export async function comingRenewals(db: Db, today: Day, holder?: Holder): Promise<Renewal[]> {
  if (holder && 'memberNumber' in holder) {
    return unlinkedCards(db, today, eq(memberRegister.memberNumber, holder.memberNumber))
  }
  const whose = holder && eq(users.id, holder.userId)
  return [
    ...(await memberships(db, today, whose)),
    ...(await yearlyPolicies(db, today, whose)),
    ...(holder ? [] : await unlinkedCards(db, today, undefined)),
  ]
}
