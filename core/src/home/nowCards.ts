import {belgradeDay, DAY_MS, type Day} from '../calendar'
import type {HelpRequest} from '../contract/helpRequests'
import type {Membership} from '../contract/membership'
import type {Payment} from '../contract/payments'
import type {Policy} from '../contract/policies'
import {openIncident, type Incident} from '../help/incident'
import {membershipStanding} from '../membership'
import {reminderTime} from '../parking'
import type {ParkingSession} from '../parkingRecords'
import {paymentStage} from '../payment'
import {endingPolicies, isUnpaid} from '../policy'
import {currentNotice} from '../renewals'

/** After this long, a buyer who has not retried has changed their mind. */
const RETRY_OFFERED_MS = 3 * DAY_MS

export type PaymentNeed = 'unfinished' | 'checking' | 'refused'

/** The key names what the card says, so a dismissed one returns only when there is news. */
export type NowCard = {key: string} & (
  | {kind: 'help'; incident: Incident}
  | {kind: 'parking' | 'parkAgain'; session: ParkingSession}
  | {kind: 'payment'; need: PaymentNeed; payment: Payment; policy: Policy | undefined}
  | {kind: 'membership'; membership: Membership; expired: boolean}
  | {kind: 'policy'; policy: Policy}
  | {kind: 'reminders'}
)

/** What is known about the driver. A source that has not loaded is undefined, and adds no card. */
export interface Situation {
  /** Newest first, as are the payments. */
  helpHistory: HelpRequest[]
  /** Those running, soonest end first. */
  parking: ParkingSession[]
  lastParking: ParkingSession | undefined
  /** Those of the driver's vehicles. */
  plates: string[]
  payments: Payment[] | undefined
  policies: Policy[] | undefined
  membership: Membership | null | undefined
  /** A renewal is ahead, and the phone has yet to ask whether it may remind of it. */
  offersReminders: boolean
  /** The keys of the cards that the driver is done with. */
  dismissed: string[]
}

function needOf(payment: Payment, now: number): PaymentNeed | null {
  if (payment.givenUp) return null
  const stage = paymentStage(payment)
  if (stage === 'checking') return stage
  if (now - Date.parse(payment.createdAt) > RETRY_OFFERED_MS) return null
  if (stage === 'awaitingCard') return 'unfinished'
  if (stage !== 'failed' || payment.failure === 'cancelled') return null
  return payment.failure === 'refused' ? 'refused' : 'unfinished'
}

function paymentCards({payments = [], policies}: Situation, now: number): NowCard[] {
  return payments.flatMap((payment) => {
    // Only the latest try at each purchase counts. Every membership payment is the same purchase.
    const isLatest = payments.find(({policyId}) => policyId === payment.policyId) === payment
    const policy = policies?.find(({id}) => id === payment.policyId)
    const isStillWanted = !payment.policyId || !policies || (policy && isUnpaid(policy))
    const need = isLatest && isStillWanted ? needOf(payment, now) : null
    return need
      ? [{key: `payment ${payment.id} ${need}`, kind: 'payment', need, payment, policy}]
      : []
  })
}

const noticeKey = (id: string, lastDay: Day, today: Day): string =>
  `renewal ${id} ${lastDay} ${currentNotice(lastDay, today) ?? 'over'}`

function membershipCards({membership}: Situation, today: Day): NowCard[] {
  const {kind} = membershipStanding(membership, today)
  if (!membership || (kind !== 'expiring' && kind !== 'expired')) return []
  const key = noticeKey('membership', membership.validTo, today)
  return [{key, kind: 'membership', membership, expired: kind === 'expired'}]
}

function helpCards({helpHistory}: Situation, now: number): NowCard[] {
  const incident = openIncident(helpHistory, now)
  return incident ? [{key: `help ${incident.latest.id}`, kind: 'help', incident}] : []
}

function parkingCards({parking, lastParking: last, plates}: Situation, now: number): NowCard[] {
  const cards = parking.map((session): NowCard => ({
    key: `parking ${session.id}`,
    kind: 'parking',
    session,
  }))
  // A plate that was removed or corrected since must not be paid for again.
  if (!last || !plates.includes(last.plate)) return cards
  const hasTimeLeft = parking.includes(last) && now < (reminderTime(last) ?? Infinity)
  return hasTimeLeft
    ? cards
    : [...cards, {key: `parkAgain ${last.id}`, kind: 'parkAgain', session: last}]
}

/** What Home tells the driver, the most urgent first. */
export function nowCards(situation: Situation, now: number): NowCard[] {
  const {policies = [], offersReminders, dismissed} = situation
  const today = belgradeDay(now)
  const isShown = ({key}: NowCard): boolean => !dismissed.includes(key)
  const payments = paymentCards(situation, now).filter(isShown)
  const isRenewing = payments.some((card) => card.kind === 'payment' && !card.payment.policyId)
  const cards: NowCard[] = [
    ...helpCards(situation, now),
    ...parkingCards(situation, now),
    ...payments,
    ...(isRenewing ? [] : membershipCards(situation, today)),
    ...endingPolicies(policies, today).map((policy): NowCard => ({
      key: noticeKey(policy.id, policy.endDate, today),
      kind: 'policy',
      policy,
    })),
    ...(offersReminders ? [{key: 'reminders', kind: 'reminders'} as const] : []),
  ]
  return cards.filter(isShown)
}

const neverFolds = (card: NowCard): boolean =>
  card.kind === 'payment'
    ? card.need === 'checking'
    : ['help', 'parking', 'parkAgain'].includes(card.kind)

/** What is running or one tap away, and the most urgent of the rest. */
export function unfoldedCards(cards: NowCard[]): NowCard[] {
  const firstTask = cards.find((card) => !neverFolds(card))
  return cards.filter((card) => neverFolds(card) || card === firstTask)
}
