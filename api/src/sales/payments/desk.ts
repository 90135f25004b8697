import type {Db} from '../../db/database'
import type {Api} from '../../http/api'
import type {Services} from '../../services'
import {withBuyerLocked, type Sale} from '../buyerLock'
import {configuredGateway} from '../gateway/httpGateway'
import type {Gateway} from '../gateway/protocol'
import {yearsOf} from '../membership/years'
import {buyerGone, gatewayUnreachable, notPaid, purchasesUnavailable} from '../problems'
import type {PaymentRow} from '../tables'
import {confirm, type News} from './confirmation'
import {askRefund} from './endings'
import {findPayment, isRefunding, lockPayment} from './records'
import {checkPayment} from './sweep'

/** What staff can do with anyone's payment. Each answers with the payment as it then stands. */
export interface PaymentDesk {
  /**
   * Returns a captured payment once, however often it is called. If the gateway is away, the answer
   * is still `captured`, with `refundAskedAt`, and the sweep finishes it. `alongside` runs in the
   * transaction that decides the refund, so only for the first call.
   */
  refund(id: string, reason: string, alongside?: (tx: Db) => Promise<unknown>): Promise<PaymentRow>
  /** Asks the gateway now, and settles the payment by its answer. */
  recheck(id: string): Promise<PaymentRow>
  /** Mails the receipt of a captured payment again, to the buyer's present address. */
  resendReceipt(id: string): Promise<PaymentRow>
}

export function paymentDesk(api: Api, services: Services): PaymentDesk {
  const {db, settings} = services

  function gateway(): Gateway {
    const configured = configuredGateway(api, settings)
    if (!configured) throw purchasesUnavailable()
    return configured
  }

  async function withPayment<Result>(
    id: string,
    work: (sale: Sale, payment: PaymentRow) => Promise<Result>
  ): Promise<Result> {
    const {userId} = await findPayment(db, id)
    return withBuyerLocked(services, userId, async (sale) =>
      work(sale, await lockPayment(sale.tx, id))
    )
  }

  return {
    async refund(id, reason, alongside) {
      const bank = gateway()
      const asked = await withPayment(id, async (sale, payment) => {
        const decided = await askRefund(sale, payment, reason)
        if (decided) await alongside?.(sale.tx)
        return decided
      })
      if (asked) await checkPayment(services, bank, asked, 'refund')
      return findPayment(db, id)
    },

    async recheck(id) {
      const isSettled = await checkPayment(services, gateway(), await findPayment(db, id))
      if (!isSettled) throw gatewayUnreachable()
      return findPayment(db, id)
    },

    resendReceipt: (id) =>
      withPayment(id, async (sale, payment) => {
        if (payment.status !== 'captured' || isRefunding(payment)) throw notPaid()
        await confirm(sale, payment, await whatItBought(sale, payment))
        return payment
      }),
  }
}

async function whatItBought({tx, buyer}: Sale, {policyId}: PaymentRow): Promise<News> {
  if (!buyer) throw buyerGone()
  if (policyId) return {kind: 'paid'}
  const {memberNumber} = buyer
  const held = (await yearsOf(tx, buyer.id)).at(-1)
  return {kind: 'paid', membership: held && memberNumber ? {...held, memberNumber} : undefined}
}
