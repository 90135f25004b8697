import type {Company, CompanyRole} from './contract/companies'
import type {Bilingual} from './language'

export const ROLE_NAMES: Record<CompanyRole, Bilingual> = {
  association: {sr: 'Удружење', en: 'Association'},
  insurer: {sr: 'Осигуравач', en: 'Insurer'},
}

export function companyIn(
  companies: readonly Company[] | undefined,
  role: CompanyRole
): Company | undefined {
  return companies?.find(({id}) => id === role)
}

/** Either number will do, so that mending a slip in one makes no new company. */
const isSameCompany = (one: Company, other: Company): boolean =>
  one.registrationNumber === other.registrationNumber || one.taxNumber === other.taxNumber

/**
 * Who stands behind a purchase. The insurer has no part in a membership. A policy stays with the
 * insurer that `sold` it, and follows its details for as long as staff list that company.
 */
export function companiesBehind(
  purpose: string,
  listed: readonly Company[] = [],
  sold?: Company | null
): Company[] {
  const insurer = companyIn(listed, 'insurer')
  const companies = !sold || (insurer && isSameCompany(insurer, sold)) ? listed : [sold, ...listed]
  const roles: CompanyRole[] =
    purpose === 'insurance' ? ['insurer', 'association'] : ['association']
  return roles.flatMap((role) => companyIn(companies, role) ?? [])
}

const joined = (...contacts: (string | null)[]): string => contacts.filter(Boolean).join(', ')

/** The lines under a company's name, the same on screen, on the certificate and in mail. */
export function companyDetails(company: Company): [label: Bilingual, value: string][] {
  const lines: [Bilingual, string][] = [
    [{sr: 'Адреса', en: 'Address'}, company.address],
    [{sr: 'Матични број', en: 'Registration number'}, company.registrationNumber],
    [{sr: 'ПИБ', en: 'Tax number'}, company.taxNumber],
    [{sr: 'Подршка', en: 'Support'}, joined(company.supportPhone, company.supportEmail)],
    [{sr: 'Пријава штете', en: 'Claims'}, joined(company.claimsPhone, company.claimsEmail)],
    [{sr: 'Из иностранства', en: 'From abroad'}, joined(company.abroadPhone)],
  ]
  return lines.filter(([, value]) => value)
}

export type ClaimContacts = Record<'phone' | 'abroadPhone' | 'email', string | null>

/** The insurer's claims desk, or else the nearest contact that staff have given. */
export function claimContacts(behind: readonly Company[]): ClaimContacts {
  const first = (...fields: (keyof Company)[]): string | null =>
    fields.flatMap((field) => behind.map((company) => company[field])).find(Boolean) ?? null
  return {
    phone: first('claimsPhone', 'supportPhone'),
    abroadPhone: first('abroadPhone'),
    email: first('claimsEmail', 'supportEmail'),
  }
}

/** For a `tel:` link. The bracketed zero of `+381 (0)11` is dialled only without the prefix. */
export const dialable = (written: string): string =>
  written.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')
