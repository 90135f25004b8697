import {MAX_LISTED_POLICIES, type Policy, type PolicyTerms} from '@roadside/core/contract/policies'
import {inLanguage, type Bilingual, type Language} from '@roadside/core/language'
import {and, desc, eq, getTableColumns, isNotNull, ne, or, sql} from 'drizzle-orm'

import type {Db} from '../../db/database'
import {notFound} from '../../http/problem'
import {policies} from '../tables'
import {presentPolicy} from './records'

const TERMS_DIGEST = sql<string>`left(md5(${policies.cover} ->> 'terms'), 16)`
const WITHOUT_TERMS = sql`${policies.cover} || '{"terms": {"sr": "", "en": ""}}'`.mapWith(
  policies.cover
)

/** Terms are most of a policy's bytes. Without `withTerms` they stay in the database. */
export async function listPolicies(
  db: Db,
  userId: string,
  language: Language,
  withTerms: boolean
): Promise<Policy[]> {
  const notGivenUp = or(ne(policies.status, 'cancelled'), isNotNull(policies.policyNumber))
  const held = await db
    .select({
      ...getTableColumns(policies),
      ...(!withTerms && {cover: WITHOUT_TERMS}),
      termsDigest: TERMS_DIGEST,
    })
    .from(policies)
    .where(and(eq(policies.userId, userId), notGivenUp))
    .orderBy(desc(policies.serial))
    .limit(MAX_LISTED_POLICIES)
  return held.map(({termsDigest, ...row}) => {
    const policy = presentPolicy(row, userId, language)
    return withTerms ? policy : {...policy, terms: undefined, termsVersion: undefined, termsDigest}
  })
}

export async function readTerms(
  db: Db,
  userId: string,
  id: string,
  language: Language
): Promise<PolicyTerms> {
  const [found] = await db
    .select({terms: sql<Bilingual>`${policies.cover} -> 'terms'`, termsDigest: TERMS_DIGEST})
    .from(policies)
    .where(and(eq(policies.id, id), eq(policies.userId, userId)))
  if (!found) throw notFound()
  return {...found, terms: inLanguage(found.terms, language)}
}
