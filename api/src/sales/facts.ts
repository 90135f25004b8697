import {companyDetails, ROLE_NAMES} from '@roadside/core/companies'
import type {Company} from '@roadside/core/contract/companies'
import {formatDay, formatDayAndTime, formatMoney} from '@roadside/core/format'
import {inLanguage, type Bilingual, type Language} from '@roadside/core/language'
import type {MembershipPeriod} from '@roadside/core/membership'
import {toDinars} from '@roadside/core/money'
import {transactionTime} from '@roadside/core/payment'

import type {PaymentRow, PolicyRow} from './tables'

/** A labelled line of the certificate or of a mail. */
export interface Fact {
  label: string
  value: string
}

function factsIn(language: Language, facts: [Bilingual, string | null][]): Fact[] {
  return facts.flatMap(([label, value]) =>
    value ? [{label: inLanguage(label, language), value}] : []
  )
}

export function policyFacts(policy: PolicyRow, language: Language): Fact[] {
  const period = [policy.startDate, policy.endDate].map((day) => formatDay(day, language))
  return factsIn(language, [
    [{sr: 'Број полисе', en: 'Policy number'}, policy.policyNumber],
    [{sr: 'Осигураник', en: 'Insured'}, policy.insuredName],
    [{sr: 'Возило', en: 'Vehicle'}, policy.plate],
    [{sr: 'Период осигурања', en: 'Period of cover'}, period.join(' – ')],
  ])
}

export function companyFacts(company: Company, language: Language): Fact[] {
  return factsIn(language, [[ROLE_NAMES[company.id], company.name], ...companyDetails(company)])
}

export type MemberCard = MembershipPeriod & {memberNumber: string}

export function membershipFacts({memberNumber, validTo}: MemberCard, language: Language): Fact[] {
  return factsIn(language, [
    [{sr: 'Број члана', en: 'Member number'}, memberNumber],
    [{sr: 'Чланство важи до', en: 'Membership valid until'}, formatDay(validTo, language)],
  ])
}

/** What Serbian acquirers require on every confirmation. */
export function paymentFacts(payment: PaymentRow, language: Language): Fact[] {
  const written = (instant: Date | null): string | null =>
    instant && formatDayAndTime(instant, language)
  return factsIn(language, [
    [{sr: 'Износ', en: 'Amount'}, formatMoney(toDinars(payment.amountPara), language)],
    [{sr: 'Број наруџбине', en: 'Order id'}, payment.orderId],
    [{sr: 'Код ауторизације', en: 'Authorisation code'}, payment.authorisationCode ?? '–'],
    [{sr: 'Датум трансакције', en: 'Transaction date'}, written(transactionTime(payment))],
    [{sr: 'Враћено', en: 'Refunded'}, written(payment.refundedAt)],
  ])
}
