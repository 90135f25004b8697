import {randomUUID} from 'node:crypto'
import {isDeepStrictEqual} from 'node:util'

import {belgradeDay} from '@roadside/core/calendar'
import type {InsuranceCategory} from '@roadside/core/contract/insuranceProducts'
import {
  MAX_UNPAID_POLICIES,
  type PolicyChange,
  type PolicyInput,
} from '@roadside/core/contract/policies'
import {toDinars} from '@roadside/core/money'
import {isUnpaid, needsVehicle, VEHICLE_NEEDED} from '@roadside/core/policy'
import {
  movedPeriod,
  periodRefusal,
  policyPeriod,
  type ChosenDates,
  type Period,
} from '@roadside/core/policyPeriod'
import {and, eq, inArray} from 'drizzle-orm'

import {notFound, problem} from '../../http/problem'
import type {OwnSale} from '../buyerLock'
import {coverOnSale, goesByName, requireSeenPrice} from '../onSale'
import {giveUp} from '../payments/endings'
import {openPolicyPayment} from '../payments/records'
import {tooManyUnpaid} from '../problems'
import {policies, type PolicyRow} from '../tables'
import {ownPolicy, requireUnpaid} from './records'

const invalid = (field: string, refusal: string): Error =>
  problem(400, 'invalid-input', refusal)({field})

function insurablePeriod(category: InsuranceCategory, dates: ChosenDates, now: Date): Period {
  const found = periodRefusal(category, dates, belgradeDay(now))
  if (found) throw invalid(found.field, found.message)
  return policyPeriod(category, dates)
}

const plateFor = (category: InsuranceCategory, {plate}: PolicyInput): string | null =>
  (needsVehicle(category) && plate) || null

function repeats(input: PolicyInput, policy: PolicyRow): boolean {
  const {category, tierName} = policy.cover
  return (
    input.productId === policy.productId &&
    goesByName(tierName, input.tierName) &&
    input.insuredName === policy.insuredName &&
    plateFor(category, input) === policy.plate &&
    input.startDate === policy.startDate &&
    policyPeriod(category, input).endDate === policy.endDate &&
    input.priceRsd === toDinars(policy.pricePara)
  )
}

export async function draftPolicy(sale: OwnSale, input: PolicyInput): Promise<PolicyRow> {
  const {tx, buyer, now} = sale
  const {id = randomUUID(), productId, insuredName} = input
  const [earlier] = await tx.select().from(policies).where(eq(policies.id, id))
  if (earlier && earlier.userId !== buyer.id) throw notFound()
  const isRepeat = earlier && repeats(input, earlier)
  if (isRepeat && !isUnpaid(earlier)) return earlier
  if (earlier) requireUnpaid(earlier)

  const {cover, pricePara} = await coverOnSale(tx, productId, input.tierName)
  if (isRepeat && isDeepStrictEqual(cover, earlier.cover)) return earlier
  const period = insurablePeriod(cover.category, input, now)
  const plate = plateFor(cover.category, input)
  if (needsVehicle(cover.category) && !plate) throw invalid('plate', VEHICLE_NEEDED)
  requireSeenPrice(pricePara, input.priceRsd)
  const draft = {productId, cover, insuredName, plate, ...period, pricePara, termsAcceptedAt: now}
  if (earlier) return rewrite(sale, earlier, draft)

  const unpaid = and(eq(policies.userId, buyer.id), inArray(policies.status, ['pending', 'failed']))
  if ((await tx.$count(policies, unpaid)) >= MAX_UNPAID_POLICIES) throw tooManyUnpaid()
  const [policy] = await tx
    .insert(policies)
    .values({...draft, id, userId: buyer.id, status: 'pending', createdAt: now})
    .onConflictDoNothing()
    .returning()
  if (!policy) throw notFound()
  return policy
}

/** Checks only what is sent, so that a passed date and a new price can be mended one at a time. */
export async function changePolicy(
  sale: OwnSale,
  id: string,
  change: PolicyChange
): Promise<PolicyRow> {
  const policy = requireUnpaid(await ownPolicy(sale.tx, sale.buyer.id, id))
  const {startDate = policy.startDate, priceRsd} = change
  const endDate =
    change.endDate ?? movedPeriod({...policy, category: policy.cover.category}, startDate).endDate
  const next = {startDate: policy.startDate, endDate: policy.endDate, pricePara: policy.pricePara}
  const before = {...next}
  if (change.startDate || change.endDate) {
    Object.assign(next, insurablePeriod(policy.cover.category, {startDate, endDate}, sale.now))
  }
  if (priceRsd !== undefined) {
    const offer = await coverOnSale(sale.tx, policy.productId, policy.cover.tierName.sr)
    requireSeenPrice(offer.pricePara, priceRsd)
    next.pricePara = offer.pricePara
  }
  return isDeepStrictEqual(next, before) ? policy : rewrite(sale, policy, next)
}

export async function cancelPolicy(sale: OwnSale, id: string): Promise<PolicyRow> {
  const policy = await ownPolicy(sale.tx, sale.buyer.id, id)
  if (policy.status === 'cancelled') return policy
  return rewrite(sale, requireUnpaid(policy), {status: 'cancelled'})
}

/** An open card page would pay for the policy as it was, so it is closed first. */
async function rewrite(
  sale: OwnSale,
  {id}: PolicyRow,
  change: Partial<PolicyRow>
): Promise<PolicyRow> {
  const open = await openPolicyPayment(sale.tx, id)
  if (open) await giveUp(sale, open)
  await sale.tx.update(policies).set(change).where(eq(policies.id, id))
  return ownPolicy(sale.tx, sale.buyer.id, id)
}
