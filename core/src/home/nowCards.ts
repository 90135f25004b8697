import {belgradeDay, DAY_MS} from '../calendar'
import type {HelpRequest} from '../contract/helpRequests'
import type {Membership} from '../contract/membership'
import type {Payment} from '../contract/payments'
import type {Policy} from '../contract/policies'
import {isStillWaiting} from '../help/request'
import {membershipStanding} from '../membership'
import {isRunning, type ParkingSession} from '../parking'
import {paymentStage} from '../payment'
import {endingPolicies, isUnpaid} from '../policy'

/** After this long, a buyer who has not retried has changed their mind. */
const RETRY_OFFERED_MS = 3 * DAY_MS

export type PaymentNeed = 'unfinished' | 'checking' | 'refused'

export type NowCard<Sms> =
  | {kind: 'sms'; sms: Sms}
  | {kind: 'help'; request: HelpRequest}
  | {kind: 'parking'; session: ParkingSession}
  | {kind: 'payment'; need: PaymentNeed; payment: Payment; policy: Policy | undefined}
  | {kind: 'membership'; membership: Membership; expired: boolean}
  | {kind: 'policy'; policy: Policy}

/** What is known about the driver. A source that has not loaded is undefined, and adds no card. */
export interface Situation<Sms> {
  /** Messages awaiting "Did you send it?". */
  unanswered: Sms[]
  /** Newest first, as are the payments. */
  helpHistory: HelpRequest[]
  parking: ParkingSession[]
  payments: Payment[] | undefined
  policies: Policy[] | undefined
  membership: Membership | null | undefined
}

function needOf(payment: Payment, now: number): PaymentNeed | null {
  const stage = paymentStage(payment)
  if (stage === 'checking') return stage
  if (now - Date.parse(payment.createdAt) > RETRY_OFFERED_MS) return null
  if (stage === 'awaitingCard') return 'unfinished'
  if (stage !== 'failed' || payment.failure === 'cancelled') return null
  return payment.failure === 'refused' ? 'refused' : 'unfinished'
}

function paymentCards<Sms>({payments = [], policies}: Situation<Sms>, now: number): NowCard<Sms>[] {
  return payments.flatMap((payment) => {
    // Only the latest try at each purchase counts. Every membership payment is the same purchase.
    const isLatest = payments.find(({policyId}) => policyId === payment.policyId) === payment
    const policy = policies?.find(({id}) => id === payment.policyId)
    const isStillWanted = !payment.policyId || !policies || (policy && isUnpaid(policy))
    const need = isLatest && isStillWanted ? needOf(payment, now) : null
    return need ? [{kind: 'payment', need, payment, policy}] : []
  })
}

function membershipCards<Sms>({membership}: Situation<Sms>, now: number): NowCard<Sms>[] {
  const {kind} = membershipStanding(membership, belgradeDay(now))
  if (!membership || (kind !== 'expiring' && kind !== 'expired')) return []
  return [{kind: 'membership', membership, expired: kind === 'expired'}]
}

/** What Home tells the driver, the most urgent first. */
export function nowCards<Sms>(situation: Situation<Sms>, now: number): NowCard<Sms>[] {
  const {unanswered, helpHistory, parking, policies = []} = situation
  const [request] = helpHistory
  const payments = paymentCards(situation, now)
  const isRenewing = payments.some((card) => card.kind === 'payment' && !card.payment.policyId)
  return [
    ...unanswered.map((sms) => ({kind: 'sms' as const, sms})),
    ...(request && isStillWaiting(request, now) ? [{kind: 'help' as const, request}] : []),
    ...parking
      .filter((session) => isRunning(session, now))
      .map((session) => ({kind: 'parking' as const, session})),
    ...payments,
    ...(isRenewing ? [] : membershipCards(situation, now)),
    ...endingPolicies(policies, belgradeDay(now)).map((policy) => ({
      kind: 'policy' as const,
      policy,
    })),
  ]
}
