import {belgradeDay, DAY_MS, MINUTE_MS} from '@roadside/core/calendar'
import {termsVersionOf} from '@roadside/core/content/soldCover'
import {MAX_YEARS_AHEAD} from '@roadside/core/contract/membership'
import {MAX_FAILED_PAYMENTS_A_DAY, type PaymentInput} from '@roadside/core/contract/payments'
import type {Language} from '@roadside/core/language'
import {renewedValidity} from '@roadside/core/membership'
import {toDinars} from '@roadside/core/money'
import {and, eq, gt} from 'drizzle-orm'

import type {OwnSale} from '../buyerLock'
import {yearsOf} from '../membership/years'
import {newOrderId} from '../numbers'
import {coverOnSale, membershipOnSale, requireSeenPrice, requireSeenTerms} from '../onSale'
import {ownPolicy, requireUnpaid} from '../policies/records'
import {overlapping, refuseIfAnyPaid, withSameCover} from '../policies/sameCover'
import {paidFarAhead, periodChanged, startDatePassed, tooManyFailures} from '../problems'
import {payments, policies, type PaymentRow, type PolicyRow} from '../tables'
import {giveUp} from './endings'
import {isOverdue} from './nextStep'
import {firstCheck} from './nextCheck'
import {openMembershipPayment, openPolicyPayment} from './records'

const CARD_PAGE_LIFE_MS = 20 * MINUTE_MS

/** The payment that is already open for this purchase, or a new one. */
export function openPayment(
  sale: OwnSale,
  input: PaymentInput,
  language: Language
): Promise<PaymentRow> {
  return input.purpose === 'insurance'
    ? openForPolicy(sale, input, language)
    : openForMembership(sale, input)
}

const canContinue = (open: PaymentRow, now: Date): boolean =>
  open.cardSubmitted || !isOverdue(open, now)

async function openForPolicy(
  sale: OwnSale,
  {policyId, secondPolicy}: Extract<PaymentInput, {purpose: 'insurance'}>,
  language: Language
): Promise<PaymentRow> {
  const {tx, buyer, now} = sale
  const policy = requireUnpaid(await ownPolicy(tx, buyer.id, policyId))
  const open = await openPolicyPayment(tx, policyId)
  if (open && canContinue(open, now)) return open

  const {productName, tierName} = policy.cover
  const {cover, pricePara, insurer} = await coverOnSale(tx, policy.productId, tierName.sr)
  requireSeenTerms(cover, termsVersionOf(policy.cover), language)
  if (policy.startDate < belgradeDay(now)) throw startDatePassed({field: 'startDate'})
  requireSeenPrice(pricePara, toDinars(policy.pricePara))

  if (secondPolicy === false) {
    const others = await overlapping(sale, policy)
    refuseIfAnyPaid(others, language)
    await closeCardPages(sale, others)
  } else if (secondPolicy === undefined) {
    const later = (await withSameCover(sale, policy)).filter(({serial}) => serial > policy.serial)
    refuseIfAnyPaid(later, language)
  }

  if (open) await giveUp(sale, open)
  const payment = await insertPayment(sale, {
    purpose: 'insurance',
    policyId,
    amountPara: pricePara,
    description: {sr: `${productName.sr}, ${tierName.sr}`, en: `${productName.en}, ${tierName.en}`},
  })
  await tx
    .update(policies)
    .set({status: 'pending', paymentId: payment.id, insurer})
    .where(eq(policies.id, policyId))
  return payment
}

/** Only one card page is open for one cover, and none while the bank has a card for it. */
async function closeCardPages(sale: OwnSale, others: PolicyRow[]): Promise<void> {
  for (const {id} of others) {
    const open = await openPolicyPayment(sale.tx, id)
    if (open) await giveUp(sale, open)
  }
}

async function openForMembership(
  sale: OwnSale,
  {tier, priceRsd, validTo: seenEnd}: Extract<PaymentInput, {purpose: 'membership'}>
): Promise<PaymentRow> {
  const today = belgradeDay(sale.now)
  const years = await yearsOf(sale.tx, sale.buyer.id)
  const {validTo} = renewedValidity(years.at(-1), today)
  if (seenEnd && seenEnd !== validTo) throw periodChanged({field: 'validTo', members: {validTo}})

  const open = await openMembershipPayment(sale.tx, sale.buyer.id)
  const isRepeat = open?.tier === tier && toDinars(open.amountPara) === priceRsd
  if (isRepeat && canContinue(open, sale.now)) return open

  const {name, pricePara} = await membershipOnSale(sale.tx, tier)
  requireSeenPrice(pricePara, priceRsd)
  const ahead = years.filter((year) => year.validTo > today)
  if (ahead.length >= MAX_YEARS_AHEAD) throw paidFarAhead()

  if (open) await giveUp(sale, open)
  return insertPayment(sale, {
    purpose: 'membership',
    tier,
    amountPara: pricePara,
    description: {sr: `Чланарина, ${name.sr}`, en: `Membership, ${name.en}`},
  })
}

type Purchase = Pick<
  typeof payments.$inferInsert,
  'purpose' | 'policyId' | 'tier' | 'amountPara' | 'description'
>

async function insertPayment(
  {tx, buyer, now, jobs}: OwnSale,
  purchase: Purchase
): Promise<PaymentRow> {
  const dayAgo = new Date(now.getTime() - DAY_MS)
  const failedLately = and(eq(payments.userId, buyer.id), gt(payments.failedAt, dayAgo))
  if ((await tx.$count(payments, failedLately)) >= MAX_FAILED_PAYMENTS_A_DAY)
    throw tooManyFailures()

  const [payment] = await tx
    .insert(payments)
    .values({
      ...purchase,
      userId: buyer.id,
      orderId: newOrderId(),
      status: 'created',
      // Its age sets the pause between its checks, so both go by one clock.
      createdAt: jobs.after(0),
      expiresAt: new Date(now.getTime() + CARD_PAGE_LIFE_MS),
      checkAt: firstCheck(jobs),
    })
    .returning()
  if (!payment) throw new Error('The payment was not stored')
  return payment
}
