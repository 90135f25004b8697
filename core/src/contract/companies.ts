import * as z from 'zod/mini'

export const COMPANY_ROLES = ['association', 'insurer'] as const
export type CompanyRole = (typeof COMPANY_ROLES)[number]

const contact = z.nullable(z.string())

/** `GET /companies`: who sells, and who insures. Phone numbers are written for reading. */
export const companySchema = z.object({
  id: z.enum(COMPANY_ROLES),
  name: z.string(),
  address: z.string(),
  registrationNumber: z.string(),
  taxNumber: z.string(),
  supportPhone: contact,
  supportEmail: contact,
  claimsPhone: contact,
  claimsEmail: contact,
  /** A number that connects from another country. */
  abroadPhone: contact,
})
export type Company = z.infer<typeof companySchema>
