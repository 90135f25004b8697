import type {Payment} from '@roadside/core/contract/payments'
import {toDinars} from '@roadside/core/money'
import {isOpen} from '@roadside/core/payment'
import {and, eq, inArray} from 'drizzle-orm'
import type {PgUpdateSetSource} from 'drizzle-orm/pg-core'
import type {FastifyRequest} from 'fastify'

import type {Db} from '../../db/database'
import {notFound} from '../../http/problem'
import {payments, type PaymentRow} from '../tables'

export const IS_OPEN = inArray(payments.status, ['created', 'approved'])

export async function ownPayment(db: Db, userId: string, id: string): Promise<PaymentRow> {
  const [payment] = await db
    .select()
    .from(payments)
    .where(and(eq(payments.id, id), eq(payments.userId, userId)))
  if (!payment) throw notFound()
  return payment
}

/** Does not check whose payment it is. */
export async function findPayment(db: Db, id: string): Promise<PaymentRow> {
  const [payment] = await db.select().from(payments).where(eq(payments.id, id))
  if (!payment) throw notFound()
  return payment
}

/** A deleted account has no row to lock, so the payment's own lock is what orders its changes. */
export async function lockPayment(tx: Db, id: string): Promise<PaymentRow> {
  const [payment] = await tx.select().from(payments).where(eq(payments.id, id)).for('update')
  if (!payment) throw notFound()
  return payment
}

export const isRefunding = ({status, refundAskedAt}: PaymentRow): boolean =>
  status === 'captured' && refundAskedAt !== null

export async function openMembershipPayment(
  db: Db,
  userId: string
): Promise<PaymentRow | undefined> {
  const [payment] = await db
    .select()
    .from(payments)
    .where(and(eq(payments.userId, userId), eq(payments.purpose, 'membership'), IS_OPEN))
  return payment
}

export async function openPolicyPayment(db: Db, policyId: string): Promise<PaymentRow | undefined> {
  const [payment] = await db
    .select()
    .from(payments)
    .where(and(eq(payments.policyId, policyId), IS_OPEN))
  return payment
}

export async function updatePayment(
  tx: Db,
  payment: PaymentRow,
  change: PgUpdateSetSource<typeof payments>
): Promise<PaymentRow> {
  const [changed] = await tx
    .update(payments)
    .set(change)
    .where(eq(payments.id, payment.id))
    .returning()
  return changed ?? payment
}

/** The demo's card page is a path on this server, reached by whatever name the phone uses for it. */
export function cardPageAddress(pageUrl: string, {protocol, host}: FastifyRequest): string {
  return pageUrl.startsWith('/') ? `${protocol}://${host}${pageUrl}` : pageUrl
}

export function presentPayment(payment: PaymentRow, request: FastifyRequest): Payment {
  const {id, orderId, purpose, policyId, tier, status, failure, cardSubmitted, pageUrl} = payment
  return {
    id,
    userId: request.userId,
    orderId,
    purpose,
    policyId,
    tier,
    amountRsd: toDinars(payment.amountPara),
    providerRef: payment.providerRef ?? '',
    status,
    failure,
    cardSubmitted,
    givenUp: payment.givenUpAt !== null,
    refunding: isRefunding(payment),
    redirectUrl: pageUrl && isOpen(payment) ? cardPageAddress(pageUrl, request) : null,
    authorisationCode: payment.authorisationCode,
    createdAt: payment.createdAt.toISOString(),
    expiresAt: payment.expiresAt.toISOString(),
    capturedAt: payment.capturedAt?.toISOString() ?? null,
    failedAt: payment.failedAt?.toISOString() ?? null,
    refundedAt: payment.refundedAt?.toISOString() ?? null,
  }
}
