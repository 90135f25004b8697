import {randomUUID} from 'node:crypto'
import {setTimeout as sleep} from 'node:timers/promises'

import {addDays, addYear, belgradeDay} from '@roadside/core/calendar'
import type {Session} from '@roadside/core/contract/account'
import type {Checkout} from '@roadside/core/contract/payments'
import {toDinars} from '@roadside/core/money'
import {isOpen} from '@roadside/core/payment'

import {SAMPLE_PRODUCTS} from '../../src/stand-in/content/insuranceProducts'
import {SAMPLE_MEMBERSHIP_TIERS} from '../../src/stand-in/content/membershipTiers'
import {signedIn} from '../support/client'
import type {Dice} from './dice'
import type {Stage} from './stage'

const MAX_TRIES = 200
const MAX_CARDS = 3
const POLLS = 8

/** What the servers told buyers, and so must still be true at the end. */
export class Promises {
  readonly policies = new Map<string, {userId: string; number?: string; cancelled: boolean}>()
  readonly payments = new Map<string, {captured: boolean}>()
  /** By staff at the gateway, or by the buyer's withdrawal. */
  readonly refunded = new Set<string>()
  /** The last day that each membership payment was offered with. */
  readonly offeredYears = new Map<string, string>()
  readonly deletedUsers = new Set<string>()
}

/** Buys as an impatient person on a bad network would: taps twice, gives up, tries again. */
export function buyer(stage: Stage, {token, user}: Session, luck: Dice, promises: Promises) {
  async function call(method: string, path: string, body?: object) {
    for (let tries = 0; tries < MAX_TRIES; tries++) {
      const url = stage.anyServer()
      const client = url && signedIn(() => url, token)
      const answer = client && (await client.send(method, path, body).catch(() => undefined))
      if (answer && answer.status < 500) return answer
      await sleep(150)
    }
    throw new Error(`No server answered ${method} ${path}`)
  }

  /** Pays on every page that the taps return, so a second page would be a second charge. */
  async function tryCard(input: {validTo?: string}) {
    const taps = Array.from({length: luck.pick([1, 2, 3])}, () => call('POST', '/payments', input))
    const pages: Checkout[] = (await Promise.all(taps)).flatMap(({status, body}) =>
      status === 201 ? body : []
    )
    for (const {paymentId} of pages) {
      if (!promises.payments.has(paymentId)) promises.payments.set(paymentId, {captured: false})
      if (input.validTo) promises.offeredYears.set(paymentId, input.validTo)
    }
    const button = luck.chance(0.2) ? 'refused' : luck.chance(0.05) ? 'slow' : 'approved'
    const [walksAway, cancels, isRefunded] = [0.04, 0.12, 0.03].map(luck.chance)
    const [page] = pages
    if (!page || walksAway) return 'left'

    await Promise.all([
      cancels && call('POST', `/payments/${page.paymentId}/cancel`),
      ...pages.map(({redirectUrl}) => stage.bank.press(redirectUrl, button)),
    ])
    const status = await watch(page.paymentId)
    if (status === 'captured' && isRefunded) {
      promises.refunded.add(page.paymentId)
      await stage.bank.press(page.redirectUrl, 'refund')
      return 'left'
    }
    return status
  }

  async function watch(paymentId: string) {
    for (let poll = 0; poll < POLLS; poll++) {
      const {body} = await call('GET', `/payments/${paymentId}`)
      if (body.status === 'captured') promises.payments.set(paymentId, {captured: true})
      if (!isOpen(body)) return body.status
      await sleep(200)
    }
    return 'left'
  }

  async function pay(input: object) {
    for (let cards = 0; cards < MAX_CARDS; cards++) {
      if (['captured', 'left'].includes(await tryCard(input))) return
    }
  }

  /** Now and then the same car again under another name, while the first try is still unsettled. */
  async function insure() {
    const product = luck.pick(SAMPLE_PRODUCTS)
    const tier = luck.pick(product.tiers)
    const startDate = addDays(belgradeDay(Date.now()), 7)
    const names = luck.chance(0.3) ? ['Ime Prezime', 'Drugo Ime'] : ['Ime Prezime']
    const tries = names.map(async (insuredName) => {
      const id = randomUUID()
      const {status, body} = await call('POST', '/policies', {
        ...{id, productId: product.id, tierName: tier.name.sr, startDate, endDate: startDate},
        ...{insuredName, plate: 'BG123AB', termsAccepted: true},
        priceRsd: toDinars(tier.priceRsd.para),
      })
      if (status !== 201) throw new Error(`A good policy was refused: ${body.detail}`)
      await pay({purpose: 'insurance', policyId: id, secondPolicy: false})
      await changeMind(id)
    })
    await Promise.all(tries)
  }

  async function changeMind(id: string) {
    const {policyNumber: number, paymentId} = (await call('GET', `/policies/${id}`)).body
    const path = `/policies/${id}/${number ? 'withdraw' : 'cancel'}`
    const taps = luck.chance(0.3) ? await Promise.all([call('POST', path), call('POST', path)]) : []
    const cancelled = taps.some(({status}) => status === 200)
    if (cancelled && number) {
      promises.payments.set(paymentId, {captured: true})
      promises.refunded.add(paymentId)
    }
    promises.policies.set(id, {userId: user.id, number, cancelled})
  }

  /** Sends the date that the screen showed at first, however many tries it takes. */
  async function renew() {
    const {body: card} = await call('GET', '/me/membership')
    const validTo = addYear(card?.status === 'active' ? card.validTo : belgradeDay(Date.now()))
    await pay({...renewal, validTo})
    if (luck.chance(0.3)) await pay({...renewal, validTo})
  }

  const {id: tier, priceRsd} = luck.pick(SAMPLE_MEMBERSHIP_TIERS)
  const renewal = {purpose: 'membership', tier, priceRsd: toDinars(priceRsd.para)}
  return {
    purchase: () => (luck.chance(0.35) ? renew() : insure()),
    /** With a card just submitted, the worst moment to. */
    async deleteAccount() {
      const {status, body} = await call('POST', '/payments', renewal)
      const pressed = status === 201 && stage.bank.press(body.redirectUrl, 'approved')
      await Promise.all([pressed, call('DELETE', '/me')])
      promises.deletedUsers.add(user.id)
    },
  }
}
