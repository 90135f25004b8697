import type {Policy} from '@roadside/core/contract/policies'
import {inLanguage, type Bilingual, type Language} from '@roadside/core/language'
import {toDinars} from '@roadside/core/money'
import {and, eq} from 'drizzle-orm'

import type {Db} from '../../db/database'
import {notFound} from '../../http/problem'
import {alreadyPaid, policyCancelled} from '../problems'
import {policies, type PolicyRow} from '../tables'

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

export function presentPolicy(policy: PolicyRow, userId: string, language: Language): Policy {
  const {id, productId, cover, insuredName, plate, startDate, endDate, status} = policy
  const say = (text: Bilingual): string => inLanguage(text, language)
  return {
    id,
    userId,
    productId,
    productName: say(cover.productName),
    category: cover.category,
    tierName: say(cover.tierName),
    tierDescription: say(cover.tierDescription),
    coverage: cover.coverage.map(say),
    exclusions: cover.exclusions.map(say),
    terms: say(cover.terms),
    insuredName,
    plate,
    startDate,
    endDate,
    priceRsd: toDinars(policy.pricePara),
    status,
    policyNumber: policy.policyNumber,
    paymentId: policy.paymentId,
    createdAt: policy.createdAt.toISOString(),
  }
}
