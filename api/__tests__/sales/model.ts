import type {Checkout} from '@roadside/core/contract/payments'

import type {OrderReport, OrderState} from '../../src/sales/gateway/protocol'

/** What a buyer is promised, with no database, lock or network to get wrong. */
export class Attempt {
  status: 'created' | 'captured' | 'failed' | 'refunded' = 'created'
  cardSubmitted = false
  boughtSomething = false
  /** Callbacks that the gateway has sent. Each may arrive at any time, and any number of times. */
  readonly reports: OrderReport[] = []

  constructor(readonly checkout: Checkout) {}

  /** The server hears `told`. If it acts on that, it finds the order `actually` so. */
  hear(told: OrderState, actually: OrderState) {
    if (told === 'open' && this.status === 'failed') told = actually
    if (told === 'processing') this.cardSubmitted = true
    if (told === 'refunded') this.status = 'refunded'
    else if (told === 'approved' || told === 'captured') {
      const isGone = told === 'approved' && actually === 'refunded'
      if (this.status === 'failed') this.status = 'refunded'
      if (this.status === 'created') this.status = isGone ? 'refunded' : 'captured'
      this.boughtSomething ||= this.status === 'captured'
    } else if (told === 'refused' || told === 'expired') {
      if (this.status === 'created') this.status = 'failed'
    }
  }

  /** False if it is too late. */
  giveUp() {
    if (this.status !== 'created') return this.status !== 'captured'
    if (!this.cardSubmitted) this.status = 'failed'
    return !this.cardSubmitted
  }
}

/** A policy, or the membership if it has no policy id. */
export class Purchase {
  readonly attempts: Attempt[] = []
  cancelled = false

  /** Tries at the same car under another name. */
  rivals: Purchase[] = []

  constructor(readonly policyId?: string) {}

  /** Once this is issued, its rivals end, whatever the bank is doing with their cards. */
  replaceRivals() {
    if (!this.attempts.some((one) => one.boughtSomething)) return
    for (const rival of this.rivals.splice(0)) {
      rival.cancelled = true
      if (rival.open) rival.open.status = 'failed'
    }
  }

  get open() {
    return this.attempts.find(({status}) => status === 'created')
  }

  get timesPaid() {
    return this.attempts.filter(({status}) => status === 'captured').length
  }

  get policyStatus() {
    if (this.timesPaid > 0) return 'paid'
    if (this.cancelled || this.attempts.some((one) => one.boughtSomething)) return 'cancelled'
    return this.open || this.attempts.length === 0 ? 'pending' : 'failed'
  }
}
