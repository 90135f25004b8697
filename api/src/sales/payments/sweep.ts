import {lte, sql} from 'drizzle-orm'
import pLimit from 'p-limit'

import type {Services} from '../../services'
import type {Gateway, OrderCommand} from '../gateway/protocol'
import {payments, type PaymentRow} from '../tables'
import {nextCheck} from './nextCheck'
import {changesNothing, settle} from './settle'

export const SWEEP_EVERY_MS = 500
const MAX_PER_SWEEP = 5000
/** Enough to ask about 2,000 card pages within one sweep, of a gateway that takes 250 ms. */
const CALLS_AT_ONCE = 100
/** No check starts later, so a sweep ends before a shutdown's limit even if every call times out. */
const SWEEP_LIMIT_MS = 5000

/** Leaves alone a payment that has moved on since it was read, or is being changed now. */
async function postpone({db, jobs}: Services, unchanged: PaymentRow[]): Promise<void> {
  if (unchanged.length === 0) return
  await db.execute(sql`
    update payments set check_at = ${nextCheck(jobs)}
    where id in (
      select id from payments
      join json_to_recordset(${JSON.stringify(unchanged, ['id', 'status'])}::text::json)
        as given (id uuid, status text) using (id, status)
      where check_at <= ${jobs.after(0)} for update of payments skip locked
    )`)
}

/** Settles payments whose callback never came, and expires those that were abandoned. */
export async function sweepPayments(services: Services, gateway: Gateway): Promise<void> {
  const {db, jobs} = services
  const due = await db
    .select()
    .from(payments)
    .where(lte(payments.checkAt, jobs.after(0)))
    .orderBy(payments.checkAt)
    .limit(MAX_PER_SWEEP)
  const deadline = performance.now() + SWEEP_LIMIT_MS
  const unchanged: PaymentRow[] = []
  await pLimit(CALLS_AT_ONCE).map(due, async (payment) => {
    if (performance.now() > deadline) return
    if ((await ask(services, gateway, payment)) !== 'recorded') unchanged.push(payment)
  })
  await postpone(services, unchanged)
}

/** Asks the gateway, or sends it a command. False if that failed: the sweep then tries again. */
export async function checkPayment(
  services: Services,
  gateway: Gateway,
  payment: PaymentRow,
  command?: OrderCommand
): Promise<boolean> {
  const outcome = await ask(services, gateway, payment, command)
  if (outcome !== 'recorded') await postpone(services, [payment])
  return outcome !== 'failed'
}

async function ask(
  services: Services,
  gateway: Gateway,
  payment: PaymentRow,
  command?: OrderCommand
): Promise<'recorded' | 'no-news' | 'failed'> {
  const {orderId} = payment
  try {
    const report = await (command ? gateway.send(command, orderId) : gateway.status(orderId))
    // Most are card pages that are still open, and thousands of those must not cost a transaction each.
    if (changesNothing(payment, report, services.now())) return 'no-news'
    await settle(services, gateway, payment, report, command)
    return 'recorded'
  } catch (err) {
    services.log.warn({err, orderId}, 'payment left unsettled')
    return 'failed'
  }
}
