import {duplicates, type Subject} from '@roadside/core/policy'
import {and, desc, eq, gte, lte, ne} from 'drizzle-orm'

import type {Sale} from '../buyerLock'
import {alreadyInsured} from '../problems'
import {policies, type PolicyRow} from '../tables'

type Wanted = Omit<Subject, 'category'> & Pick<PolicyRow, 'id' | 'cover'>

const subjectOf = (policy: Wanted): Subject => ({...policy, category: policy.cover.category})

/** The buyer's other policies, paid or not, that cover the same thing on some of the same days. */
export async function withSameCover({tx, buyer}: Sale, wanted: Wanted): Promise<PolicyRow[]> {
  if (!buyer) return []
  const near = await tx
    .select()
    .from(policies)
    .where(
      and(
        eq(policies.userId, buyer.id),
        eq(policies.productId, wanted.productId),
        ne(policies.id, wanted.id),
        ne(policies.status, 'cancelled'),
        lte(policies.startDate, wanted.endDate),
        gte(policies.endDate, wanted.startDate)
      )
    )
    .orderBy(desc(policies.serial))
  return near.filter((other) => duplicates(subjectOf(wanted), subjectOf(other)))
}

export function refuseIfAnyPaid(others: PolicyRow[]): void {
  const paid = others.find(({status}) => status === 'paid')
  if (!paid) return
  const {id: policyId, policyNumber, startDate, endDate} = paid
  throw alreadyInsured({members: {policyId, policyNumber, startDate, endDate}})
}
