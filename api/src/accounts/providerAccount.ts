import {DISPLAY_NAME_MAX_LENGTH} from '@roadside/core/contract/account'
import type {Language} from '@roadside/core/language'
import {and, eq} from 'drizzle-orm'

import type {Db} from '../db/database'
import {problem} from '../http/problem'
import type {Claims} from './idToken'
import {revokeTokens} from './sessions'
import {identities, users, type UserRow} from './tables'
import {lockUser, updateUser} from './users'

const emailUnverified = problem(403, 'provider-email-unverified', {
  sr: 'Адреса е-поште на том налогу није потврђена. Потврдите је тамо или се пријавите лозинком.',
  en: 'The provider has not verified your e-mail address. Verify it there, or use a password.',
})

/** The account of the person whom the provider vouches for, made or linked on their first visit. */
export async function providerAccount(
  tx: Db,
  claims: Claims,
  defaults: {language: Language; createdAt: Date}
): Promise<UserRow> {
  const {iss: issuer, sub: subject, email} = claims
  const [known] = await tx
    .select()
    .from(identities)
    .where(and(eq(identities.issuer, issuer), eq(identities.subject, subject)))
  if (known) return lockUser(tx, known.userId)
  if (!email || !claims.email_verified) throw emailUnverified()

  const displayName = claims.name ?? email.slice(0, DISPLAY_NAME_MAX_LENGTH)
  const [user] = await tx
    .insert(users)
    .values({email, emailProven: true, displayName, ...defaults})
    // Changes nothing, but locks and returns the account that already has the address.
    .onConflictDoUpdate({target: users.email, set: {email}})
    .returning()
  if (!user) throw new Error('An upsert returned no row')
  await tx.insert(identities).values({issuer, subject, userId: user.id}).onConflictDoNothing()
  if (user.emailProven) return user

  // Whoever registered this address never proved it, so their password and sessions end here.
  await revokeTokens(tx, user.id)
  return updateUser(tx, user.id, {emailProven: true, passwordHash: null})
}
