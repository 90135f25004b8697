import {and, eq, lte} from 'drizzle-orm'

import type {Services} from '../../services'
import type {Gateway, OrderCommand} from '../gateway/protocol'
import {payments, type PaymentRow} from '../tables'
import {nextCheck, settle} from './settle'

export const SWEEP_EVERY_MS = 1000
const BATCH = 20
/** Keeps a run within the job's lease, even if every call takes until its timeout. */
const MAX_BATCHES = 5

/** Settles payments whose callback never came, and expires those that were abandoned. */
export async function sweepPayments(services: Services, gateway: Gateway): Promise<void> {
  const {db, now} = services
  for (let batch = 0; batch < MAX_BATCHES; batch++) {
    const due = await db
      .select()
      .from(payments)
      .where(lte(payments.checkAt, now()))
      .orderBy(payments.checkAt)
      .limit(BATCH)
    await Promise.all(due.map((payment) => checkPayment(services, gateway, payment)))
    if (due.length < BATCH) return
  }
}

/** Asks the gateway, or sends it a command. False if that failed: the sweep then tries again. */
export async function checkPayment(
  services: Services,
  gateway: Gateway,
  payment: PaymentRow,
  command?: OrderCommand
): Promise<boolean> {
  const {db, now, log} = services
  try {
    const {orderId} = payment
    const report = await (command ? gateway.send(command, orderId) : gateway.status(orderId))
    await settle(services, gateway, payment, report, command)
    return true
  } catch (err) {
    log.warn({err, orderId: payment.orderId}, 'payment left unsettled')
    // Checked later, so that a payment that keeps failing does not hold up the others.
    await db
      .update(payments)
      .set({checkAt: nextCheck(payment, now())})
      .where(and(eq(payments.id, payment.id), lte(payments.checkAt, now())))
    return false
  }
}
