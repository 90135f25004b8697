import {isDeepStrictEqual} from 'node:util'

import type {Services} from '../../services'
import {withBuyerLocked, type Sale} from '../buyerLock'
import type {Gateway, OrderReport} from '../gateway/protocol'
import type {PaymentRow} from '../tables'
import {capture, fail, refund} from './endings'
import {nextCheck} from './nextCheck'
import {endingOf, nextGatewayAction, type GatewayAction} from './nextStep'
import {lockPayment, updatePayment} from './records'

/**
 * Brings a payment in line with what the gateway says, and the gateway in line with the payment.
 * Each report is recorded in one transaction and each command is sent between two, so a server may
 * die anywhere here: `checkAt` stays set until nothing is left to do.
 */
export async function settle(
  services: Services,
  gateway: Gateway,
  payment: PaymentRow,
  report: OrderReport | null,
  justSent?: GatewayAction
): Promise<void> {
  const action = await withBuyerLocked(services, payment.userId, (sale) =>
    record(sale, payment.id, report)
  )
  if (action === 'watch' || action === 'none' || action === justSent) return
  await settle(services, gateway, payment, await gateway.send(action, payment.orderId), action)
}

/** Whether `settle` would only set the time of the next check. */
export function changesNothing(
  payment: PaymentRow,
  report: OrderReport | null,
  now: Date
): boolean {
  const known = report ? {...payment, ...learnedFrom(report, payment, now)} : payment
  return (
    isDeepStrictEqual(known, payment) &&
    !endingOf(payment, report, now) &&
    nextGatewayAction(payment, report, now) === 'watch'
  )
}

async function record(sale: Sale, id: string, report: OrderReport | null): Promise<GatewayAction> {
  const {tx, now} = sale
  const stored = await lockPayment(tx, id)
  let payment = report ? await updatePayment(tx, stored, learnedFrom(report, stored, now)) : stored

  const ending = endingOf(payment, report, now)
  if (ending === 'captured') payment = await capture(sale, payment)
  else if (ending === 'refunded') payment = await refund(sale, payment)
  else if (ending) payment = await fail(sale, payment, ending)

  const action = nextGatewayAction(payment, report, now)
  await updatePayment(tx, payment, {
    status: action === 'capture' ? 'approved' : payment.status,
    checkAt: action === 'none' ? null : nextCheck(sale.jobs),
  })
  return action
}

/** Only fills in what is unknown, so a late report cannot undo a newer one. */
function learnedFrom(report: OrderReport, payment: PaymentRow, now: Date): Partial<PaymentRow> {
  const withoutCard = ['open', 'cancelled', 'expired'].includes(report.state)
  return {
    providerRef: payment.providerRef ?? report.reference,
    pageUrl: payment.pageUrl ?? report.pageUrl,
    authorisationCode: payment.authorisationCode ?? report.authorisationCode,
    cardSubmitted: payment.cardSubmitted || !withoutCard,
    capturedAt: payment.capturedAt ?? (report.state === 'captured' ? now : null),
  }
}
