import type {Payment} from './contract/payments'

/** Its ending is not known yet, so the app keeps asking. */
export function isOpen({status}: Pick<Payment, 'status'>): boolean {
  return status === 'created' || status === 'approved'
}

export type PaymentStage = 'awaitingCard' | 'checking' | 'paid' | 'failed' | 'refunded'

/** What to tell the buyer. Only `awaitingCard` can be resumed or cancelled. */
export function paymentStage(payment: Pick<Payment, 'status' | 'cardSubmitted'>): PaymentStage {
  switch (payment.status) {
    case 'created':
      return payment.cardSubmitted ? 'checking' : 'awaitingCard'
    case 'approved':
      return 'checking'
    case 'captured':
      return 'paid'
    default:
      return payment.status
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
