import {belgradeDay} from '@roadside/core/calendar'

import type {Services} from '../../services'
import {asBuyer} from '../buyerLock'
import type {Gateway} from '../gateway/protocol'
import {askRefund} from '../payments/endings'
import {findPayment} from '../payments/records'
import {checkPayment} from '../payments/sweep'
import {notPaid, tooLateToWithdraw} from '../problems'
import {ownPolicy, withdrawUntil} from './records'

/** Ends the cover and returns the money. A repeat, even after the last day, changes nothing. */
export async function withdrawPolicy(
  services: Services,
  gateway: Gateway,
  userId: string,
  id: string
): Promise<void> {
  const payment = await asBuyer(services, userId, async (sale) => {
    const policy = await ownPolicy(sale.tx, userId, id)
    if (!policy.policyNumber || !policy.paymentId) throw notPaid()
    if (policy.status !== 'paid') return undefined
    if (belgradeDay(sale.now) > withdrawUntil(policy)) throw tooLateToWithdraw()
    return askRefund(sale, await findPayment(sale.tx, policy.paymentId), 'Withdrawn by the buyer')
  })
  if (payment) await checkPayment(services, gateway, payment, 'refund')
}
