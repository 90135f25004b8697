import type {Day} from '@roadside/core/calendar'
import type {InsuranceCategory, ShownCover} from '@roadside/core/contract/insuranceProducts'
import {checkoutSchema, type Checkout} from '@roadside/core/contract/payments'
import type {Policy, PolicyInput} from '@roadside/core/contract/policies'
import {unpaidAttempt} from '@roadside/core/policy'
import {policyPeriod} from '@roadside/core/policyPeriod'

import {command, request} from '@/lib/api/client'
import {fetchResource, knownCopy} from '@/lib/api/resource'
import {MY_POLICIES} from '@/lib/api/resources'
import {newId} from '@/lib/device/id'

import {knownTerms} from './terms'

/** What the buyer was shown, or has agreed to since. The server sells nothing else. */
export interface Consent {
  priceRsd?: number
  cover?: ShownCover
  startDate?: Day
  /** A membership's last day. */
  validTo?: Day
  secondPolicy?: boolean
}

/** Something to pay for. Placing it again never makes a second policy or a second open payment. */
export interface Order {
  seen: Consent
  /** `since` is what the buyer has agreed to since the first try. */
  place: (since: Consent) => Promise<Checkout>
}

const openPayment = (body: object): Promise<Checkout> =>
  request('/payments', checkoutSchema, {method: 'POST', body})

const payPolicy = (policyId: string, {secondPolicy = false}: Consent): Promise<Checkout> =>
  openPayment({purpose: 'insurance', policyId, secondPolicy})

export function membershipOrder(tier: string, priceRsd: number, validTo: Day): Order {
  const seen = {priceRsd, validTo}
  return {seen, place: (since) => openPayment({purpose: 'membership', tier, ...seen, ...since})}
}

export function unpaidPolicyOrder(policy: Policy): Order {
  return {
    // Read when it is shown, since the terms may arrive after the policy.
    get seen() {
      return {priceRsd: policy.priceRsd, cover: {...policy, terms: knownTerms(policy) ?? ''}}
    },
    async place(since) {
      const {priceRsd, startDate, cover} = since
      const body = {priceRsd, startDate, termsVersion: cover?.termsVersion}
      if (Object.values(body).some(Boolean)) {
        await command(`/policies/${policy.id}`, {method: 'PATCH', body})
      }
      return payPolicy(policy.id, since)
    },
  }
}

/** A policy that a form drew up and that never reached a card page. The form's next try rewrites it. */
export interface Draft {
  id?: string
}

type Wanted = Omit<PolicyInput, 'tierName'> & {plate: string | null; category: InsuranceCategory}

export function newPolicyOrder(
  {category, ...input}: Wanted,
  cover: ShownCover,
  draft: Draft
): Order {
  return {
    seen: {priceRsd: input.priceRsd, cover},
    async place(since) {
      const {priceRsd = input.priceRsd, startDate = input.startDate, secondPolicy = false} = since
      const {tierName, termsVersion} = since.cover ?? cover
      // Asked afresh, because another phone may have paid, cancelled or tried the same.
      const held = await fetchResource(MY_POLICIES, knownCopy(MY_POLICIES))
      const wanted = {...input, category, ...policyPeriod(category, {...input, startDate})}
      const earlier =
        unpaidAttempt(wanted, held) ??
        held.find(
          ({id, status, paymentId}) => id === draft.id && status === 'pending' && !paymentId
        )
      const id = earlier?.id ?? newId()
      draft.id = id
      const body = {...input, id, tierName, termsVersion, startDate, priceRsd, secondPolicy}
      await command('/policies', {method: 'POST', body})
      return payPolicy(id, since)
    },
  }
}
