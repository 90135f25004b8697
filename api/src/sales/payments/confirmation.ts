import {inLanguage, type Bilingual} from '@roadside/core/language'

import type {UserRow} from '../../accounts/tables'
import type {Message} from '../../mail/mail'
import {membershipFacts, paymentFacts, policyFacts, type Fact, type MemberCard} from '../facts'
import type {PaymentRow, PolicyRow} from '../tables'

const FAILED = {sr: 'Плаћање није успело', en: 'Payment failed'}
const RETURNED = {sr: 'Новац је враћен', en: 'Payment refunded'}

const WORDING = {
  paid: {
    subject: {sr: 'Плаћање је успело', en: 'Payment successful'},
    outcome: {
      sr: 'Плаћање је успело и ваша картица је задужена.',
      en: 'The payment succeeded and your card was charged.',
    },
  },
  refused: {
    subject: FAILED,
    outcome: {
      sr: 'Банка је одбила плаћање. Ваша картица није задужена. У апликацији можете да покушате поново.',
      en: 'The bank refused the payment. Your card was not charged. You can try again in the app.',
    },
  },
  expired: {
    subject: FAILED,
    outcome: {
      sr: 'Плаћање није завршено на време. Ваша картица није задужена. У апликацији можете да покушате поново.',
      en: 'The payment was not completed in time. Your card was not charged. You can try again in the app.',
    },
  },
  returned: {
    subject: RETURNED,
    outcome: {
      sr: 'Ова уплата није искоришћена, па је цео износ враћен на вашу картицу.',
      en: 'This payment bought nothing, so the whole amount was returned to your card.',
    },
  },
  withdrawn: {
    subject: RETURNED,
    outcome: {
      sr: 'Цео износ је враћен на вашу картицу. Оно што је њиме плаћено више не важи.',
      en: 'The whole amount was returned to your card. What it paid for is no longer valid.',
    },
  },
} satisfies Record<string, {subject: Bilingual; outcome: Bilingual}>

export type News =
  | {kind: 'paid'; policy?: PolicyRow; membership?: MemberCard}
  | {kind: Exclude<keyof typeof WORDING, 'paid'>}

const asLines = (facts: Fact[]): string =>
  facts.map(({label, value}) => `${label}: ${value}`).join('\n')

export function confirmation({email, language}: UserRow, payment: PaymentRow, news: News): Message {
  const {subject, outcome} = WORDING[news.kind]
  const purchase = inLanguage(payment.description, language)
  const {policy, membership} = news.kind === 'paid' ? news : {}
  const facts = [
    ...(policy ? policyFacts(policy, language) : []),
    ...(membership ? membershipFacts(membership, language) : []),
    ...paymentFacts(payment, language),
  ]
  return {
    to: email,
    subject: `${inLanguage(subject, language)}: ${purchase}`,
    text: `${inLanguage(outcome, language)}\n\n${purchase}\n${asLines(facts)}\n`,
  }
}
