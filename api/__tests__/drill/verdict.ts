import {overlaps} from '@roadside/core/policy'
import {and, isNotNull} from 'drizzle-orm'

import {users} from '../../src/accounts/tables'
import type {Db} from '../../src/db/database'
import {payments, policies} from '../../src/sales/tables'
import type {Promises} from './buyer'
import type {Stage} from './stage'

/** Orders on which the servers, the gateway or the mail still have work. */
export async function unfinished(db: Db, {bank, smtp}: Stage): Promise<string[]> {
  const mailed = smtp.received.map(({text}) => text).join()
  const toCheck = and(isNotNull(payments.checkAt), isNotNull(payments.providerRef))
  const receipts = await db.select().from(payments).where(isNotNull(payments.userId))
  return [
    ...(await db.select().from(payments).where(toCheck)).map(
      ({orderId}) => `unsettled: ${orderId}`
    ),
    ...bank.ledger.orders
      .filter(({state, announced}) => state !== announced)
      .map(({orderId}) => `callback not taken: ${orderId}`),
    ...receipts
      .filter(({status, orderId}) => status === 'captured' && !mailed.includes(orderId))
      .map(({orderId}) => `no receipt by mail: ${orderId}`),
  ]
}

export async function brokenPromises(db: Db, promises: Promises): Promise<string[]> {
  const byId = <Row extends {id: string}>(rows: Row[]) => new Map(rows.map((row) => [row.id, row]))
  const storedPolicies = byId(await db.select().from(policies))
  const storedPayments = byId(await db.select().from(payments))
  const storedUsers = byId(await db.select().from(users))
  const discrepancies: string[] = []

  for (const [id, {userId, number, cancelled}] of promises.policies) {
    const policy = storedPolicies.get(id)
    if (!policy && !number && promises.deletedUsers.has(userId)) continue
    if (!policy) discrepancies.push(`policy lost: ${id}`)
    else if (number && policy.policyNumber !== number)
      discrepancies.push(`number changed: ${number}`)
    else if (cancelled && policy.status !== 'cancelled')
      discrepancies.push(`cancellation lost: ${id}`)
  }
  for (const [id, {captured}] of promises.payments) {
    const status = storedPayments.get(id)?.status
    const promised = promises.refunded.has(id) ? 'refunded' : 'captured'
    if (!status) discrepancies.push(`payment lost: ${id}`)
    else if (captured && status !== promised)
      discrepancies.push(`${promised} became ${status}: ${id}`)
  }
  discrepancies.push(
    ...paidTwice([...storedPolicies.values()], [...storedPayments.values()], promises)
  )
  for (const id of promises.deletedUsers) {
    if (storedUsers.has(id)) discrepancies.push(`deletion lost: ${id}`)
  }
  return discrepancies
}

/** No buyer of the drill asks for a second policy, or for two years with one date. */
function paidTwice(sold, charges, {offeredYears}: Promises): string[] {
  const paid = sold
    .filter(({status, userId}) => status === 'paid' && userId)
    .map((policy) => ({...policy, category: policy.cover.category}))
  const twice = paid.filter((one) =>
    paid.some((other) => other.userId === one.userId && other !== one && overlaps(one, other))
  )
  // A refund moves the later years back, so that their dates are offered again.
  const hadRefund = (userId) =>
    charges.some(
      (one) => one.userId === userId && one.tier && one.status === 'refunded' && !one.failure
    )
  const years = charges
    .filter(
      ({id, status, userId}) =>
        status === 'captured' && userId && offeredYears.has(id) && !hadRefund(userId)
    )
    .map(({id, userId}) => `${userId} until ${offeredYears.get(id)}`)
  return [
    ...twice.map(({policyNumber}) => `same cover twice: ${policyNumber}`),
    ...years
      .filter((year, index) => years.indexOf(year) < index)
      .map((year) => `same year twice: ${year}`),
  ]
}
