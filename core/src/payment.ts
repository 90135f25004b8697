import type {Payment} from './contract/payments'

/** Its ending is not known yet, so the app keeps asking. */
export function isOpen({status}: Pick<Payment, 'status'>): boolean {
  return status === 'created' || status === 'approved'
}

/** The server may still change it by itself. */
export const isUnsettled = (payment: Pick<Payment, 'status' | 'refunding'>): boolean =>
  isOpen(payment) || payment.refunding

export type PaymentStage =
  'awaitingCard' | 'checking' | 'paid' | 'failed' | 'refunding' | 'refunded' | 'unknown'

/** What to tell the buyer. Only `awaitingCard` can be resumed or cancelled. */
export function paymentStage(
  payment: Pick<Payment, 'status' | 'cardSubmitted'> & {refunding?: boolean}
): PaymentStage {
  switch (payment.status) {
    case 'created':
      return payment.cardSubmitted ? 'checking' : 'awaitingCard'
    case 'approved':
      return 'checking'
    case 'captured':
      return payment.refunding ? 'refunding' : 'paid'
    case 'failed':
      return 'failed'
    case 'refunded':
      return 'refunded'
    default:
      return 'unknown'
  }
}

/** The date on a receipt, on screen and in the mail. A refund has a line of its own. */
export function transactionTime<Instant>(payment: {
  capturedAt: Instant | null
  failedAt: Instant | null
  createdAt: Instant
}): Instant {
  return payment.capturedAt ?? payment.failedAt ?? payment.createdAt
}

/** The path to which the card page sends the browser back. Arriving there proves no payment. */
export const paymentReturnPath = (paymentId: string): string => `/payment/${paymentId}`
