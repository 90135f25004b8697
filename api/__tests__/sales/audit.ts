import type {Db} from '../../src/db/database'
import {membershipYears, payments, policies} from '../../src/sales/tables'
import type {Order} from '../../src/stand-in/gateway/ledger'

const total = (amounts: number[]) => amounts.reduce((sum, amount) => sum + amount, 0)

/** Lays the gateway's ledger beside ours. Call it once nothing is in flight. */
export async function audit(db: Db, orders: Order[]) {
  const ours = await db.select().from(payments)
  const sold = await db.select().from(policies)
  const years = new Set((await db.select().from(membershipYears)).map((year) => year.paymentId))
  const paid = sold.filter(({status}) => status === 'paid')
  const theirs = new Map(orders.map((order) => [order.orderId, order]))
  const known = new Set(ours.map(({orderId}) => orderId))
  const charges = ours.filter(({orderId}) => theirs.get(orderId)?.state === 'captured')
  const discrepancies: string[] = []

  for (const {orderId, state} of orders) {
    if (!known.has(orderId)) discrepancies.push(`unknown order: ${orderId} is only at the gateway`)
    if (state === 'approved') discrepancies.push(`money left on hold: ${orderId}`)
  }

  for (const {id, orderId, status, purpose, policyId, userId, refundAskedAt} of ours) {
    const state = theirs.get(orderId)?.state
    if (refundAskedAt && state !== 'refunded') discrepancies.push(`refund not made: ${orderId}`)
    for (const ending of ['captured', 'refunded']) {
      if ((status === ending) === (state === ending)) continue
      discrepancies.push(`ledgers differ: ${orderId} is ${status} here and ${state} there`)
    }
    if (years.has(id) && state !== 'captured')
      discrepancies.push(`year without a charge: ${orderId}`)
    if (state !== 'captured') continue
    // A deleted account takes its membership with it.
    const hasBought =
      purpose === 'membership' ? years.has(id) || !userId : paid.some((one) => one.id === policyId)
    if (!hasBought) discrepancies.push(`charge that bought nothing: ${orderId}`)
  }

  for (const {id, policyNumber} of paid) {
    const count = charges.filter(({policyId}) => policyId === id).length
    if (count === 0) discrepancies.push(`policy without a charge: ${policyNumber}`)
    if (count > 1) discrepancies.push(`double charge: ${policyNumber}`)
  }

  const memberships = ours.filter(
    ({id, purpose, userId, status}) =>
      years.has(id) || (purpose === 'membership' && !userId && status === 'captured')
  )
  const keptPara = total(orders.filter(({state}) => state === 'captured').map(({amount}) => amount))
  const issuedPara =
    total(paid.map(({pricePara}) => pricePara)) +
    total(memberships.map(({amountPara}) => amountPara))
  if (keptPara !== issuedPara)
    discrepancies.push(`totals differ: kept ${keptPara}, issued ${issuedPara}`)
  return {discrepancies, keptPara, issuedPara, policies: paid.length, years: memberships.length}
}
