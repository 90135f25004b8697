import type * as z from 'zod/mini'

import {COMPANY_ROLES, companySchema, type Company} from '../../contract/companies'
import type {Language} from '../../language'
import type {Catalogue} from '../definition'
import {mailAddress, officialNumber, phoneNumber} from '../fields/contacts'
import {optional, record, required} from '../fields/field'
import {line, say} from '../fields/texts'
import {oneOf} from '../fields/words'

const stored = record({
  id: required(oneOf(COMPANY_ROLES)),
  name: required(line),
  address: required(line),
  registrationNumber: required(officialNumber(8)),
  taxNumber: required(officialNumber(9)),
  supportPhone: required(phoneNumber),
  supportEmail: optional(mailAddress),
  claimsPhone: optional(phoneNumber),
  claimsEmail: optional(mailAddress),
  abroadPhone: optional(phoneNumber),
})
export type StoredCompany = z.output<typeof stored>

export function serveCompany(company: StoredCompany, language: Language): Company {
  return {...company, name: say(company.name, language), address: say(company.address, language)}
}

export const companies: Catalogue<StoredCompany, Company> = {
  name: 'companies',
  summary: 'The association and the insurer, with their contacts',
  stored,
  served: companySchema,
  serve: serveCompany,
}
