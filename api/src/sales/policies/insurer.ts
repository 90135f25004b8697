import {serveCompany} from '@roadside/core/content/kinds/companies'
import type {Company} from '@roadside/core/contract/companies'
import type {Language} from '@roadside/core/language'
import {and, isNotNull, isNull} from 'drizzle-orm'

import {findInsurer} from '../../catalogues/offers'
import type {Services} from '../../services'
import {policies, type PolicyRow} from '../tables'

export const insurerOf = (
  policy: Pick<PolicyRow, 'insurer'> | undefined,
  language: Language
): Company | null => (policy?.insurer ? serveCompany(policy.insurer, language) : null)

/** Policies sold before any insurer was named belong to the first, whoever is named later. */
export async function giveInsurerToEarlierPolicies({db}: Services): Promise<void> {
  const insurer = await findInsurer(db)
  if (!insurer) return
  await db
    .update(policies)
    .set({insurer})
    .where(and(isNull(policies.insurer), isNotNull(policies.policyNumber)))
}

export async function warnOfUnnamedInsurer({db, log}: Services): Promise<void> {
  if (await findInsurer(db)) return
  log.warn('policies are not sold until the insurer is named: run "roadside import companies FILE"')
}
