import {belgradeDay} from '@roadside/core/calendar'
import type {PaymentFailure} from '@roadside/core/contract/payments'
import {isOpen} from '@roadside/core/payment'
import {and, eq} from 'drizzle-orm'

import type {Sale} from '../buyerLock'
import {addMembershipYear, withdrawMembershipYear} from '../membership/years'
import {tenRandomDigits} from '../numbers'
import {alreadyPaid, paymentInProgress} from '../problems'
import {policies, type PaymentRow, type PolicyRow} from '../tables'
import {confirmation, type News} from './confirmation'
import {isOverdue} from './nextStep'
import {updatePayment} from './records'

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
  const change = {status: 'failed', failure, failedAt: now, checkAt: now} as const
  const payment = await updatePayment(tx, open, change)
  await updatePolicyOf(sale, payment, {status: 'failed'})
  if (failure !== 'cancelled') await confirm(sale, payment, {kind: failure})
  return payment
}

export async function refund(sale: Sale, before: PaymentRow): Promise<PaymentRow> {
  const {tx, now} = sale
  const payment = await updatePayment(tx, before, {status: 'refunded', refundedAt: now})
  if (isOpen(before)) await updatePolicyOf(sale, payment, {status: 'failed'})
  if (before.status === 'captured') {
    await updatePolicyOf(sale, payment, {status: 'cancelled'})
    if (payment.tier && payment.userId) await withdrawMembershipYear(tx, payment.userId, payment.id)
  }
  await confirm(sale, payment, {kind: before.status === 'captured' ? 'withdrawn' : 'returned'})
  return payment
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
  const policy = await updatePolicyOf(sale, payment, {status: 'paid', policyNumber})
  if (!policy) throw new Error(`Order ${payment.orderId} is open with nothing to buy`)
  return {kind: 'paid', policy}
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

async function confirm(sale: Sale, payment: PaymentRow, news: News): Promise<void> {
  const {tx, buyer, mail} = sale
  if (buyer) await mail.queue(tx, confirmation(buyer, payment, news))
}
