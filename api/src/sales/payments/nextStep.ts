import {HOUR_MS} from '@roadside/core/calendar'
import type {PaymentFailure} from '@roadside/core/contract/payments'
import {isOpen} from '@roadside/core/payment'

import {CURRENCY, type OrderCommand, type OrderReport, type OrderState} from '../gateway/protocol'
import type {PaymentRow} from '../tables'
import {isRefunding} from './records'

/** How long past the card page's own deadline a bank may take over a submitted card. */
const SLOW_BANK_GRACE_MS = HOUR_MS

export function isOverdue(payment: PaymentRow, now: Date): boolean {
  const grace = payment.cardSubmitted ? SLOW_BANK_GRACE_MS : 0
  return now.getTime() >= payment.expiresAt.getTime() + grace
}

export function isForOurAmount(report: OrderReport, payment: PaymentRow): boolean {
  return report.amount === payment.amountPara && report.currency === CURRENCY
}

export type Ending = 'captured' | 'refunded' | PaymentFailure

/**
 * How a report ends a payment, if it does. Reports come late, twice and out of order, so a payment
 * only ever moves forward: open, then captured or failed, then refunded. A null report means that
 * the gateway does not know the order.
 */
export function endingOf(
  payment: PaymentRow,
  report: OrderReport | null,
  now: Date
): Ending | undefined {
  if (report?.state === 'refunded') return payment.status === 'refunded' ? undefined : 'refunded'
  if (!isOpen(payment)) return undefined
  if (!report) return isOverdue(payment, now) ? 'expired' : undefined
  if (!isForOurAmount(report, payment)) return 'refused'
  switch (report.state) {
    case 'approved':
      return undefined
    case 'open':
    case 'processing':
      return payment.status === 'created' && isOverdue(payment, now) ? 'expired' : undefined
    default:
      return report.state
  }
}

/** What is left to do at the gateway: a command, or asking again later, or nothing. */
export type GatewayAction = OrderCommand | 'watch' | 'none'

const AFTER_FAILURE: Record<OrderState, GatewayAction> = {
  open: 'cancel',
  processing: 'watch',
  approved: 'refund',
  captured: 'refund',
  refused: 'none',
  cancelled: 'none',
  expired: 'none',
  refunded: 'none',
}

export function nextGatewayAction(
  payment: PaymentRow,
  report: OrderReport | null,
  now: Date
): GatewayAction {
  if (isOpen(payment)) return report?.state === 'approved' ? 'capture' : 'watch'
  if (isRefunding(payment)) return 'refund'
  if (payment.status !== 'failed') return 'none'
  if (report) return AFTER_FAILURE[report.state]
  // The call that creates the order may still be on its way.
  return isOverdue(payment, now) ? 'none' : 'watch'
}
