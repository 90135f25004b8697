import {HOUR_MS} from '@roadside/core/calendar'
import {
  linkAddressSchema,
  linkSchema,
  passwordResetSchema,
  resetRequestSchema,
  sessionSchema,
  type ResetRequest,
} from '@roadside/core/contract/account'
import {inLanguage} from '@roadside/core/language'
import {and, eq, gt} from 'drizzle-orm'

import type {Db} from '../db/database'
import {NO_CONTENT, type Feature} from '../http/api'
import {problem} from '../http/problem'
import type {Message} from '../mail/mail'
import {countResetMail} from './hourlyLimits'
import {linkWithToken} from './mailedLinks'
import {forgiveGuesses} from './passwordGuesses'
import {hashPassword} from './passwords'
import {revokeTokens, startSession} from './sessions'
import {passwordResets, type UserRow} from './tables'
import {hashToken, newToken} from './tokens'
import {findUserByEmail, getUser, lockUser, updateUser} from './users'

const deadLink = problem(400, 'invalid-reset-link', {
  sr: 'Линк је истекао или је већ искоришћен. Затражите нови.',
  en: 'The link has expired or was already used. Ask for a new one.',
})

/** It leaves out the display name, which a stranger who registered the address could have chosen. */
function resetMail({email, language}: UserRow, link: string): Message {
  const subject = {sr: 'Нова лозинка за Помоћ на путу', en: 'A new password for Pomoć na putu'}
  const text = {
    sr:
      `Нову лозинку можете да поставите овде:\n\n${link}\n\n` +
      'Линк важи сат времена и може да се искористи једном. ' +
      'Ако нисте тражили нову лозинку, занемарите ову поруку.',
    en:
      `You can set a new password here:\n\n${link}\n\n` +
      'The link works once, for an hour. If you did not ask for it, ignore this message.',
  }
  return {to: email, subject: inLanguage(subject, language), text: inLanguage(text, language)}
}

export const passwordReset: Feature = (api, services) => {
  const {db, now, jobs, mail} = services

  // The job looks the account up, so the request takes the same time whether or not there is one.
  // It also makes the token, which is thus never stored in the clear.
  const sendLink = jobs.define('send-reset-link', 'links', async ({email}: ResetRequest) => {
    const user = await findUserByEmail(db, email)
    if (!user) return
    const token = newToken()
    const expiresAt = new Date(now().getTime() + HOUR_MS)
    await db
      .insert(passwordResets)
      .values({tokenHash: hashToken(token), userId: user.id, expiresAt})
    await mail.deliver(resetMail(user, linkWithToken(services, 'account/reset', token)))
  })

  async function holderOf(tx: Db, token: string): Promise<string> {
    const [reset] = await tx
      .select()
      .from(passwordResets)
      .where(
        and(eq(passwordResets.tokenHash, hashToken(token)), gt(passwordResets.expiresAt, now()))
      )
    if (!reset) throw deadLink()
    return reset.userId
  }

  api.post(
    '/auth/password-reset',
    {
      config: {public: true},
      schema: {
        summary: 'Mail a reset link, if the address has an account',
        body: resetRequestSchema,
        response: NO_CONTENT,
      },
    },
    async ({body, ip}, reply) => {
      await countResetMail(services, body.email, ip)
      await sendLink(db, body)
      return reply.code(204).send()
    }
  )

  api.post(
    '/auth/password-reset/check',
    {
      config: {public: true},
      schema: {
        summary: "The address of the link's account. The link stays unspent",
        body: linkSchema,
        response: {200: linkAddressSchema},
      },
    },
    async ({body}) => ({email: (await getUser(db, await holderOf(db, body.token))).email})
  )

  api.post(
    '/auth/password-reset/confirm',
    {
      config: {public: true},
      schema: {
        summary: "Set a password with the link's token, end every session and start a new one",
        body: passwordResetSchema,
        response: {200: sessionSchema},
      },
    },
    async ({body, ip}) => {
      const userId = await holderOf(db, body.token)
      const passwordHash = await hashPassword(body.password)
      const session = await db.transaction(async (tx) => {
        await lockUser(tx, userId)
        // A parallel use of the link may have taken the lock first.
        await holderOf(tx, body.token)
        await revokeTokens(tx, userId)
        const user = await updateUser(tx, userId, {passwordHash, emailProven: true})
        return startSession(tx, user, now())
      })
      await forgiveGuesses(services, session.user.email, ip)
      return session
    }
  )
}
