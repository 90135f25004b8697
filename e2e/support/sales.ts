import {addDays, belgradeDay} from '../../core/src/calendar'

export const DEMO_MEMBER = ['demo@example.com', 'demo-password']

export const inDays = (count) => addDays(belgradeDay(Date.now()), count)

/** Purchases made outside the app, as on another phone. `callAs` and `send` are as in `usersOf`. */
export function salesOf(callAs, send) {
  const visitBank = (payment, action) =>
    send(`${payment.redirectUrl}/${action}`, {method: 'POST', redirect: 'manual'})

  /** Buys accident cover, and leaves the card page open unless the bank's `answer` is given. */
  async function buy(session, answer, change = {}) {
    const {id: policyId} = await callAs(session, 'POST', '/policies', {
      productId: 'driver-accident',
      tierName: 'Basic',
      priceRsd: 1900,
      insuredName: 'Ime Prezime',
      startDate: inDays(0),
      termsAccepted: true,
      ...change,
    })
    const checkout = await callAs(session, 'POST', '/payments', {purpose: 'insurance', policyId})
    if (answer) await visitBank(checkout, answer)
    return {policyId, ...checkout}
  }

  return {buy, visitBank}
}
