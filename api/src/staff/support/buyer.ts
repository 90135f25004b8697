import {belgradeDay, type Day} from '@roadside/core/calendar'
import type {Buyer, BuyerPayment} from '@roadside/core/contract/staff/support'
import {inLanguage, type Language} from '@roadside/core/language'
import {tierOn} from '@roadside/core/membership'
import {toDinars} from '@roadside/core/money'
import {and, desc, eq, isNull, ne} from 'drizzle-orm'

import {users, type UserRow} from '../../accounts/tables'
import type {Db} from '../../db/database'
import {notFound} from '../../http/problem'
import {linkedCardOf, yearsOf} from '../../sales/membership/years'
import {isRefunding} from '../../sales/payments/records'
import {payments, policies, type PaymentRow, type PolicyRow} from '../../sales/tables'
import {vehicles} from '../../vehicles/tables'
import {presentActivity, type Store} from '../activity'
import {staffActivity} from '../tables'

const MAX_LISTED = 500

export function presentAccount(user: UserRow): Buyer['account'] {
  const {displayName: name, email, memberNumber} = user
  return {name, email, memberNumber, createdAt: user.createdAt.toISOString()}
}

export function presentPayment(payment: PaymentRow, language: Language): BuyerPayment {
  const {id, orderId, status, failure, authorisationCode} = payment
  return {
    ...{id, orderId, status, failure, authorisationCode},
    description: inLanguage(payment.description, language),
    amountRsd: toDinars(payment.amountPara),
    isRefunding: isRefunding(payment),
    createdAt: payment.createdAt.toISOString(),
  }
}

function presentPolicy(policy: PolicyRow, language: Language): Buyer['policies'][number] {
  const {id, policyNumber, insuredName, plate, startDate, endDate, status} = policy
  const names = [policy.cover.productName, policy.cover.tierName]
  const cover = names.map((name) => inLanguage(name, language)).join(', ')
  return {id, policyNumber, cover, insuredName, plate, startDate, endDate, status}
}

async function membershipOf(db: Db, userId: string, today: Day): Promise<Buyer['membership']> {
  const years = await yearsOf(db, userId)
  const [tier, validTo] = [tierOn(years, today), years.at(-1)?.validTo]
  return tier && validTo ? {tier, validTo, isActive: validTo >= today} : null
}

/** `id` is an account's, or that of a payment whose account was deleted. */
export async function readBuyer({db, now}: Store, id: string, language: Language): Promise<Buyer> {
  const [user] = await db.select().from(users).where(eq(users.id, id))
  const paid = await db
    .select()
    .from(payments)
    .where(user ? eq(payments.userId, id) : and(eq(payments.id, id), isNull(payments.userId)))
    .orderBy(desc(payments.serial))
    .limit(MAX_LISTED)
  if (!user && paid.length === 0) throw notFound()

  const policyId = paid[0]?.policyId ?? id
  const held = await db
    .select()
    .from(policies)
    .where(user ? eq(policies.userId, id) : eq(policies.id, policyId))
    .orderBy(desc(policies.serial))
    .limit(MAX_LISTED)
  const owned = await db
    .select({plate: vehicles.plate})
    .from(vehicles)
    .where(and(eq(vehicles.userId, id), isNull(vehicles.deletedAt)))
  const activity = await db
    .select()
    .from(staffActivity)
    .where(and(eq(staffActivity.buyerId, id), ne(staffActivity.action, 'look')))
    .orderBy(desc(staffActivity.id))
    .limit(MAX_LISTED)

  return {
    id,
    account: user ? presentAccount(user) : null,
    membership: await membershipOf(db, id, belgradeDay(now())),
    linkedCard: (await linkedCardOf(db, id))?.cardNumber ?? null,
    plates: owned.map(({plate}) => plate),
    policies: held.map((policy) => presentPolicy(policy, language)),
    payments: paid.map((payment) => presentPayment(payment, language)),
    activity: activity.map(presentActivity),
  }
}
