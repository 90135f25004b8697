import {inLanguage, type Language} from '@roadside/core/language'
import {overlaps, type Subject} from '@roadside/core/policy'
import {and, desc, eq, gte, lte, ne} from 'drizzle-orm'

import type {Sale} from '../buyerLock'
import {alreadyInsured} from '../problems'
import {policies, type PolicyRow} from '../tables'

type Wanted = Omit<Subject, 'category'> & Pick<PolicyRow, 'id' | 'cover'>

const subjectOf = (policy: Wanted): Subject => ({...policy, category: policy.cover.category})

/** The buyer's other policies, paid or not, that insure the same thing on some of the same days. */
export async function overlapping({tx, buyer}: Sale, wanted: Wanted): Promise<PolicyRow[]> {
  if (!buyer) return []
  const near = await tx
    .select()
    .from(policies)
    .where(
      and(
        eq(policies.userId, buyer.id),
        ne(policies.id, wanted.id),
        ne(policies.status, 'cancelled'),
        lte(policies.startDate, wanted.endDate),
        gte(policies.endDate, wanted.startDate)
      )
    )
    .orderBy(desc(policies.serial))
  return near.filter((other) => overlaps(subjectOf(wanted), subjectOf(other)))
}

/** Those of the same product. Another product may be wanted as well, so it is only asked about. */
export async function withSameCover(sale: Sale, wanted: Wanted): Promise<PolicyRow[]> {
  return (await overlapping(sale, wanted)).filter(({productId}) => productId === wanted.productId)
}

export function refuseIfAnyPaid(others: PolicyRow[], language: Language): void {
  const paid = others.find(({status}) => status === 'paid')
  if (!paid) return
  const {id: policyId, policyNumber, startDate, endDate} = paid
  const productName = inLanguage(paid.cover.productName, language)
  throw alreadyInsured({members: {policyId, policyNumber, productName, startDate, endDate}})
}
