import {randomUUID} from 'node:crypto'
import {isDeepStrictEqual} from 'node:util'

import {belgradeDay} from '@roadside/core/calendar'
import {termsVersionOf} from '@roadside/core/content/soldCover'
import type {InsuranceCategory} from '@roadside/core/contract/insuranceProducts'
import {
  MAX_UNPAID_POLICIES,
  type PolicyChange,
  type PolicyInput,
} from '@roadside/core/contract/policies'
import {holderRefusal} from '@roadside/core/insuredName'
import type {Language} from '@roadside/core/language'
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
import {coverOnSale, goesByName, requireSeenPrice, requireSeenTerms} from '../onSale'
import {giveUp, markGivenUp} from '../payments/endings'
import {openPolicyPayment} from '../payments/records'
import {notOnSale, tooManyUnpaid} from '../problems'
import {policies, type PolicyRow} from '../tables'
import {ownPolicy, requireUnpaid} from './records'
import {overlapping, refuseIfAnyPaid} from './sameCover'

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

export async function draftPolicy(
  sale: OwnSale,
  input: PolicyInput,
  language: Language
): Promise<PolicyRow> {
  const {tx, buyer, now} = sale
  const {id = randomUUID(), productId, insuredName} = input
  const [earlier] = await tx.select().from(policies).where(eq(policies.id, id))
  if (earlier && earlier.userId !== buyer.id) throw notFound()
  const isRepeat = earlier && repeats(input, earlier)
  if (isRepeat && !isUnpaid(earlier)) return earlier
  if (earlier) requireUnpaid(earlier)

  const {cover, pricePara} = await coverOnSale(tx, productId, input.tierName)
  if (input.termsVersion) requireSeenTerms(cover, input.termsVersion, language)
  if (isRepeat && termsVersionOf(cover) === termsVersionOf(earlier.cover)) return earlier
  const wrongName = holderRefusal(cover.category, insuredName)
  if (wrongName) throw invalid('insuredName', wrongName)
  const period = insurablePeriod(cover.category, input, now)
  const plate = plateFor(cover.category, input)
  if (needsVehicle(cover.category) && !plate) throw invalid('plate', VEHICLE_NEEDED)
  requireSeenPrice(pricePara, input.priceRsd)
  const draft = {productId, cover, insuredName, plate, ...period, pricePara, termsAcceptedAt: now}
  if (input.secondPolicy === false) {
    refuseIfAnyPaid(await overlapping(sale, {...draft, id}), language)
  }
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

/** Checks only what is sent, so that a date, a price and terms can be mended one at a time. */
export async function changePolicy(
  sale: OwnSale,
  id: string,
  change: PolicyChange,
  language: Language
): Promise<PolicyRow> {
  const policy = requireUnpaid(await ownPolicy(sale.tx, sale.buyer.id, id))
  const {startDate = policy.startDate, priceRsd, termsVersion} = change
  const endDate =
    change.endDate ?? movedPeriod({...policy, category: policy.cover.category}, startDate).endDate
  const next = {startDate: policy.startDate, endDate: policy.endDate, pricePara: policy.pricePara}
  const before = {...next}
  if (change.startDate || change.endDate) {
    Object.assign(next, insurablePeriod(policy.cover.category, {startDate, endDate}, sale.now))
  }
  const onSale = (): ReturnType<typeof coverOnSale> =>
    coverOnSale(sale.tx, policy.productId, policy.cover.tierName.sr)
  if (termsVersion && termsVersion !== termsVersionOf(policy.cover)) {
    const {cover} = await onSale()
    requireSeenTerms(cover, termsVersion, language)
    // Another kind of cover needs other details, and so a new form.
    if (cover.category !== policy.cover.category) throw notOnSale({field: 'productId'})
    Object.assign(next, {cover, termsAcceptedAt: sale.now})
  }
  if (priceRsd !== undefined) {
    next.pricePara = (await onSale()).pricePara
    requireSeenPrice(next.pricePara, priceRsd)
  }
  return isDeepStrictEqual(next, before) ? policy : rewrite(sale, policy, next)
}

export async function cancelPolicy(sale: OwnSale, id: string): Promise<PolicyRow> {
  const policy = await ownPolicy(sale.tx, sale.buyer.id, id)
  if (policy.status === 'cancelled') return policy
  const cancelled = await rewrite(sale, requireUnpaid(policy), {status: 'cancelled'})
  await markGivenUp(sale, cancelled.paymentId)
  return cancelled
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
