import {belgradeDay} from '@roadside/core/calendar'
import type {PaymentFailure} from '@roadside/core/contract/payments'
import {isOpen} from '@roadside/core/payment'
import {isUnpaid} from '@roadside/core/policy'
import {and, eq, isNull} from 'drizzle-orm'

import type {Sale} from '../buyerLock'
import {addMembershipYear, withdrawMembershipYear} from '../membership/years'
import {tenRandomDigits} from '../numbers'
import {withSameCover} from '../policies/sameCover'
import {alreadyPaid, notPaid, paymentInProgress} from '../problems'
import {payments, policies, type PaymentRow, type PolicyRow} from '../tables'
import {confirm, type News} from './confirmation'
import {isOverdue} from './nextStep'
import {openPolicyPayment, updatePayment} from './records'

// Each ending updates the payment and its purchase and queues the mail, in the caller's transaction.

export async function capture(sale: Sale, open: PaymentRow): Promise<PaymentRow> {
  const payment = await updatePayment(sale.tx, open, {status: 'captured'})
  await confirm(sale, payment, await issue(sale, payment))
  return payment
}

export async function fail(
  sale: Sale,
  open: PaymentRow,
  failure: PaymentFailure
): Promise<PaymentRow> {
  const {tx, now} = sale
  // The gateway may still take the money, so it is asked until it agrees.
  const change = {status: 'failed', failure, failedAt: now, checkAt: sale.jobs.after(0)} as const
  const payment = await updatePayment(tx, open, change)
  await updatePolicyOf(sale, payment, {status: 'failed'})
  if (failure !== 'cancelled') await confirm(sale, payment, {kind: failure})
  return payment
}

export async function refund(sale: Sale, before: PaymentRow): Promise<PaymentRow> {
  const {tx, now} = sale
  const payment = await updatePayment(tx, before, {status: 'refunded', refundedAt: now})
  if (isOpen(before)) await updatePolicyOf(sale, payment, {status: 'failed'})
  if (before.status === 'captured' && !before.refundAskedAt) await takeBack(sale, payment)
  await confirm(sale, payment, {kind: before.status === 'captured' ? 'withdrawn' : 'returned'})
  return payment
}

/**
 * Decides to return a payment. What it bought ends now, and `checkAt` keeps the gateway asked until
 * it has refunded. Undefined if that was decided or done before.
 */
export async function askRefund(
  sale: Sale,
  paid: PaymentRow,
  refundReason: string
): Promise<PaymentRow | undefined> {
  const {tx, now} = sale
  if (paid.status === 'refunded' || paid.refundAskedAt) return undefined
  if (paid.status !== 'captured') throw notPaid()
  const payment = await updatePayment(tx, paid, {
    refundAskedAt: now,
    refundReason,
    checkAt: sale.jobs.after(0),
  })
  await takeBack(sale, payment)
  return payment
}

async function takeBack(sale: Sale, payment: PaymentRow): Promise<void> {
  const {id, tier, userId} = payment
  await updatePolicyOf(sale, payment, {status: 'cancelled'})
  if (tier && userId) await withdrawMembershipYear(sale.tx, userId, id)
}

/** Nothing asks the buyer to pay it any more. */
export async function markGivenUp({tx, now}: Sale, paymentId: string | null): Promise<void> {
  if (!paymentId) return
  await tx
    .update(payments)
    .set({givenUpAt: now})
    .where(and(eq(payments.id, paymentId), isNull(payments.givenUpAt)))
}

/** The buyer abandons the payment, which is possible only until the card is submitted. */
export async function giveUp(sale: Sale, payment: PaymentRow): Promise<PaymentRow> {
  const members = {paymentId: payment.id}
  if (payment.status === 'captured') throw alreadyPaid({members})
  if (!isOpen(payment)) return payment
  if (payment.cardSubmitted) throw paymentInProgress({members})
  return fail(sale, payment, isOverdue(payment, sale.now) ? 'expired' : 'cancelled')
}

async function issue(sale: Sale, payment: PaymentRow): Promise<News> {
  const {id: paymentId, userId, tier} = payment
  const paidOn = belgradeDay(sale.now)
  if (tier && userId) {
    const membership = await addMembershipYear(sale.tx, {userId, tier, paymentId, paidOn})
    return {kind: 'paid', membership}
  }
  const policyNumber = `P-${paidOn.slice(0, 4)}-${tenRandomDigits()}`
  const policy = await updatePolicyOf(sale, payment, {
    status: 'paid',
    policyNumber,
    issuedOn: paidOn,
  })
  if (!policy) throw new Error(`Order ${payment.orderId} is open with nothing to buy`)
  await cancelReplacedTries(sale, policy)
  return {kind: 'paid'}
}

/** Even one whose card is with the bank: that money then buys nothing, and goes back. */
async function cancelReplacedTries(sale: Sale, paid: PolicyRow): Promise<void> {
  const tries = (await withSameCover(sale, paid)).filter(
    (other) => isUnpaid(other) && (other.paymentId !== null || other.serial < paid.serial)
  )
  for (const {id, paymentId} of tries) {
    const open = await openPolicyPayment(sale.tx, id)
    if (open) await fail(sale, open, 'cancelled')
    await markGivenUp(sale, paymentId)
    await sale.tx.update(policies).set({status: 'cancelled'}).where(eq(policies.id, id))
  }
}

/** Changes nothing unless this is the policy's latest payment. */
async function updatePolicyOf(
  {tx}: Sale,
  {id, policyId}: PaymentRow,
  change: Partial<PolicyRow>
): Promise<PolicyRow | undefined> {
  if (!policyId) return undefined
  const [policy] = await tx
    .update(policies)
    .set(change)
    .where(and(eq(policies.id, policyId), eq(policies.paymentId, id)))
    .returning()
  return policy
}
