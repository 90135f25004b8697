import type {Day} from '@roadside/core/calendar'
import type {InsuranceCategory} from '@roadside/core/contract/insuranceProducts'
import type {MembershipTierId} from '@roadside/core/contract/membershipTiers'
import {checkoutSchema, type Checkout, type PaymentInput} from '@roadside/core/contract/payments'
import type {Policy, PolicyInput} from '@roadside/core/contract/policies'
import {overlappingPolicy, unpaidAttempt, type Subject} from '@roadside/core/policy'
import {movedPeriod, policyPeriod} from '@roadside/core/policyPeriod'

import {command, request} from '@/lib/api/client'
import {MY_POLICIES} from '@/lib/api/resources'

/** What the buyer has agreed to since the first try. */
export interface Consent {
  priceRsd?: number
  startDate?: Day
  secondPolicy?: boolean
}

/** Something to pay for. Placing it again never makes a second policy or a second open payment. */
export interface Order {
  /** The price that the buyer saw. */
  priceRsd: number
  place: (consent: Consent) => Promise<Checkout>
}

export class AlreadyInsured extends Error {
  constructor(readonly policy: Policy) {
    super('already-insured')
  }
}

const openPayment = (body: PaymentInput): Promise<Checkout> =>
  request('/payments', checkoutSchema, {method: 'POST', body})

export function membershipOrder(tier: MembershipTierId, seenRsd: number): Order {
  return {
    priceRsd: seenRsd,
    place: ({priceRsd = seenRsd}) => openPayment({purpose: 'membership', tier, priceRsd}),
  }
}

// Asked afresh, because the first policy may have been bought on another phone.
const heldPolicies = (): Promise<Policy[]> => request(MY_POLICIES.path, MY_POLICIES.schema)

function refuseSecond(wanted: Subject & {id: string}, held: Policy[]): void {
  const others = held.filter(({id}) => id !== wanted.id)
  const paid = overlappingPolicy(wanted, others)
  if (paid) throw new AlreadyInsured(paid)
}

export function unpaidPolicyOrder(policy: Policy): Order {
  const {id} = policy
  return {
    priceRsd: policy.priceRsd,
    async place({priceRsd, startDate, secondPolicy}) {
      if (startDate && !secondPolicy) {
        refuseSecond({...policy, ...movedPeriod(policy, startDate)}, await heldPolicies())
      }
      if (priceRsd !== undefined || startDate) {
        await command(`/policies/${id}`, {method: 'PATCH', body: {priceRsd, startDate}})
      }
      return openPayment({purpose: 'insurance', policyId: id})
    },
  }
}

export function newPolicyOrder(
  input: PolicyInput & {id: string; plate: string | null},
  category: InsuranceCategory
): Order {
  return {
    priceRsd: input.priceRsd,
    async place({priceRsd = input.priceRsd, startDate = input.startDate, secondPolicy}) {
      const held = await heldPolicies()
      const wanted = {...input, category, ...policyPeriod(category, {...input, startDate})}
      if (!secondPolicy) refuseSecond(wanted, held)
      const id = unpaidAttempt(wanted, held)?.id ?? input.id
      await command('/policies', {method: 'POST', body: {...input, id, startDate, priceRsd}})
      return openPayment({purpose: 'insurance', policyId: id})
    },
  }
}
