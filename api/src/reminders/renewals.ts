import {addDays, type Day} from '@roadside/core/calendar'
import type {Language} from '@roadside/core/language'
import {unrenewedPolicies} from '@roadside/core/policy'
import {RENEWAL_NOTICE_DAYS} from '@roadside/core/renewals'
import {and, between, eq, gte, inArray, max, type SQL} from 'drizzle-orm'

import {users} from '../accounts/tables'
import type {Db} from '../db/database'
import {membershipYears, policies, type PolicyRow} from '../sales/tables'

/** A membership or a yearly policy that ends soon and is not renewed. */
export interface Renewal {
  userId: string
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
    .select({...recipient, lastDay})
    .from(membershipYears)
    .innerJoin(users, eq(users.id, membershipYears.userId))
    .where(and(whose, gte(membershipYears.validTo, today)))
    .groupBy(users.id)
    .having(between(lastDay, today, horizon(today)))
  return rows.map((row) => ({
    ...row,
    subject: `membership ${row.userId}`,
    lastDay: row.lastDay ?? today,
  }))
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
    .map(({id, endDate, row}) => ({...row, subject: `policy ${id}`, lastDay: endDate}))
}

/**
 * Every account's, or one's. A card in the register counts only once it is linked: until then its
 * address was given to the association, and nobody has asked this app for mail.
 */
export async function comingRenewals(db: Db, today: Day, userId?: string): Promise<Renewal[]> {
  const whose = userId === undefined ? undefined : eq(users.id, userId)
  return [...(await memberships(db, today, whose)), ...(await yearlyPolicies(db, today, whose))]
}
