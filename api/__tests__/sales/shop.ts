import {belgradeDay} from '@roadside/core/calendar'
import {insuranceProducts} from '@roadside/core/content/kinds/insuranceProducts'
import type {Checkout} from '@roadside/core/contract/payments'
import {afterAll, expect} from 'vitest'

import {editCatalogue} from '../../src/catalogues/store'
import type {OrderReport} from '../../src/sales/gateway/protocol'
import {signCallback, SIGNATURE_HEADER} from '../../src/sales/gateway/signature'
import {SAMPLE_PRODUCTS} from '../../src/stand-in/content/insuranceProducts'
import {startApp} from '../support/app'
import {startBank} from '../support/bank'
import type {Member} from '../support/client'

export const CASCO = {
  productId: 'mini-casco',
  tierName: 'Basic',
  insuredName: 'Ime Prezime',
  plate: 'BG123AB',
  priceRsd: 8900,
  termsAccepted: true,
}

/** The app beside a gateway whose callbacks arrive only when a test delivers them. */
export async function shopForFile(settings: object = {}) {
  const now = (): number => app.services.now().getTime()
  const bank = await startBank(now, async () => true)
  const app = await startApp({
    seed: true,
    settings: {gateway: bank.settings, logLevel: 'silent', ...settings},
  })
  afterAll(() => Promise.all([app.close(), bank.close()]))
  const tiers = (await app.guest.get('/membership-tiers')).body

  const orderOf = ({redirectUrl}: Checkout) =>
    bank.ledger.findByReference(redirectUrl.split('/').at(-1)!)!

  function reportOn(checkout: Checkout): OrderReport {
    const {orderId, reference, state, amount, currency, authorisationCode} = orderOf(checkout)
    const pageUrl = `/pay/${reference}`
    return {orderId, reference, state, amount, currency, authorisationCode, pageUrl}
  }

  function deliver(report: OrderReport, {secret = bank.settings.callbackSecret, at = now()} = {}) {
    const body = JSON.stringify(report)
    const signature = signCallback(secret, body, at)
    return app.guest.post('/gateway/callback', body, {[SIGNATURE_HEADER]: signature})
  }

  async function created(answer: Promise<{status: number; body: unknown}>) {
    const {status, body} = await answer
    expect(status, JSON.stringify(body)).toBe(201)
    return body
  }

  const shop = {
    ...app,
    bank,
    orderOf,
    reportOn,
    deliver,
    today: () => belgradeDay(now()),
    membershipBody: (tier = 'plus') => ({
      purpose: 'membership',
      tier,
      priceRsd: tiers.find(({id}: {id: string}) => id === tier).priceRsd,
    }),
    async draft(buyer: Member, overrides: object = {}) {
      const input = {...CASCO, startDate: shop.today(), ...overrides}
      return (await created(buyer.post('/policies', input))) as {id: string}
    },
    async checkOut(buyer: Member, policyId: string) {
      return (await created(buyer.post('/payments', {purpose: 'insurance', policyId}))) as Checkout
    },
    async join(buyer: Member, tier?: string) {
      return (await created(buyer.post('/payments', shop.membershipBody(tier)))) as Checkout
    },
    /** A new buyer in front of the card page of a new policy. */
    async atCardPage(overrides?: object) {
      const buyer = await app.newUser({language: 'en'})
      const {id} = await shop.draft(buyer, overrides)
      const checkout = await shop.checkOut(buyer, id)
      const policy = async () => (await buyer.get(`/policies/${id}`)).body
      const payment = async ({paymentId} = checkout) =>
        (await buyer.get(`/payments/${paymentId}`)).body
      return {buyer, id, checkout, policy, payment}
    },
    /** Presses the button and delivers its callback. */
    async pay(checkout: Checkout, button: Parameters<typeof bank.press>[1] = 'approved') {
      await bank.press(checkout.redirectUrl, button)
      return deliver(reportOn(checkout))
    },
    async wait(ms: number) {
      app.clock.advance(ms)
      await app.runJobs()
    },
    async mailsTo(buyer: Member) {
      await app.runJobs()
      return app.mails.filter(({to}) => to === buyer.user.email)
    },
    /** Runs `work` while the catalogue's mini casco is changed, or gone for null. */
    async withCasco(change: object | null, work: () => Promise<void>) {
      const casco = SAMPLE_PRODUCTS.find(({id}) => id === CASCO.productId)!
      const save = (item: typeof casco | null) =>
        editCatalogue(app.db, insuranceProducts, () => ({
          save: item ? [{item, position: 0, sample: true, updatedAt: new Date(now())}] : [],
          remove: item ? [] : [casco.id],
        }))
      await save(change && {...casco, ...change})
      await work().finally(() => save(casco))
    },
  }
  return shop
}
export type Shop = Awaited<ReturnType<typeof shopForFile>>

export const problem = (status: number, name: string, members: object = {}) => ({
  status,
  body: {type: `/problems/${name}`, ...members},
})
