import type {Day} from '@roadside/core/calendar'
import {showCover} from '@roadside/core/content/soldCover'
import type {Policy} from '@roadside/core/contract/policies'
import type {Language} from '@roadside/core/language'
import {toDinars} from '@roadside/core/money'
import {lastWithdrawalDay} from '@roadside/core/policyPeriod'
import {and, eq} from 'drizzle-orm'

import type {Db} from '../../db/database'
import {notFound} from '../../http/problem'
import {alreadyPaid, policyCancelled} from '../problems'
import {policies, type PolicyRow} from '../tables'
import {insurerOf} from './insurer'

export async function ownPolicy(db: Db, userId: string, id: string): Promise<PolicyRow> {
  const [policy] = await db
    .select()
    .from(policies)
    .where(and(eq(policies.id, id), eq(policies.userId, userId)))
  if (!policy) throw notFound()
  return policy
}

export function requireUnpaid(policy: PolicyRow): PolicyRow {
  if (policy.status === 'paid') throw alreadyPaid({members: {paymentId: policy.paymentId}})
  if (policy.status === 'cancelled') throw policyCancelled()
  return policy
}

export const withdrawUntil = (policy: PolicyRow): Day =>
  lastWithdrawalDay(policy, policy.issuedOn, policy.cover.withdrawalDays)

export function presentPolicy(policy: PolicyRow, userId: string, language: Language): Policy {
  const {id, productId, cover, insuredName, plate, startDate, endDate, status} = policy
  return {
    id,
    userId,
    productId,
    category: cover.category,
    ...showCover(cover, language),
    insuredName,
    plate,
    startDate,
    endDate,
    priceRsd: toDinars(policy.pricePara),
    status,
    policyNumber: policy.policyNumber,
    insurer: policy.policyNumber ? insurerOf(policy, language) : null,
    withdrawUntil: status === 'paid' ? withdrawUntil(policy) : null,
    paymentId: policy.paymentId,
    createdAt: policy.createdAt.toISOString(),
  }
}
