import {companiesBehind} from '@roadside/core/companies'
import {inLanguage, type Bilingual} from '@roadside/core/language'
import {eq} from 'drizzle-orm'

import {readCompanies} from '../../catalogues/offers'
import type {Sale} from '../buyerLock'
import {
  companyFacts,
  membershipFacts,
  paymentFacts,
  policyFacts,
  type Fact,
  type MemberCard,
} from '../facts'
import {queueWithCertificate} from '../policies/certificateMail'
import {insurerOf} from '../policies/insurer'
import {policies, type PaymentRow} from '../tables'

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
  {kind: 'paid'; membership?: MemberCard} | {kind: Exclude<keyof typeof WORDING, 'paid'>}

const asLines = (facts: Fact[]): string =>
  facts.map(({label, value}) => `${label}: ${value}`).join('\n')

/** Queues the mail that tells the buyer how the payment ended. */
export async function confirm(sale: Sale, payment: PaymentRow, news: News): Promise<void> {
  const {tx, buyer, mail} = sale
  if (!buyer) return
  const {email, language} = buyer
  const {subject, outcome} = WORDING[news.kind]
  const purchase = inLanguage(payment.description, language)
  const {policyId, purpose} = payment
  const [paidFor] = policyId
    ? await tx.select().from(policies).where(eq(policies.id, policyId))
    : []
  const [policy, membership] = news.kind === 'paid' ? [paidFor, news.membership] : []
  const facts = [
    ...(policy ? policyFacts(policy, language) : []),
    ...(membership ? membershipFacts(membership, language) : []),
    ...paymentFacts(payment, language),
  ]
  const listed = await readCompanies(tx, language)
  const companies = companiesBehind(purpose, listed, insurerOf(paidFor, language))
  const paragraphs = [
    inLanguage(outcome, language),
    `${purchase}\n${asLines(facts)}`,
    ...companies.map((company) => asLines(companyFacts(company, language))),
  ]
  const message = {
    to: email,
    subject: `${inLanguage(subject, language)}: ${purchase}`,
    text: `${paragraphs.join('\n\n')}\n`,
  }
  if (policy) await queueWithCertificate(sale, {message, policyId: policy.id, language})
  else await mail.queue(tx, message)
}
