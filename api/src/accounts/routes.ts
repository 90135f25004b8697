import {
  passwordSignInSchema,
  registrationSchema,
  sessionSchema,
  userSchema,
} from '@roadside/core/contract/account'
import {eq} from 'drizzle-orm'
import * as z from 'zod/mini'

import type {Feature} from '../http/api'
import {languageOf} from '../http/language'
import {problem, unauthorized} from '../http/problem'
import {hashPassword, passwordMatches} from './passwords'
import {presentUser, startSession} from './sessions'
import {users} from './tables'

const emailTaken = problem(409, 'email-taken', {
  sr: 'Налог са овом адресом већ постоји. Пријавите се или затражите нову лозинку.',
  en: 'An account with this address already exists. Sign in, or reset the password.',
})
const wrongCredentials = problem(401, 'wrong-credentials', {
  sr: 'Адреса е-поште или лозинка није тачна.',
  en: 'The e-mail address or the password is wrong.',
})

export const accounts: Feature = (api, {db, now, beforeUserDeletion}) => {
  api.post(
    '/auth/register',
    {config: {public: true}, schema: {body: registrationSchema, response: {201: sessionSchema}}},
    async (request, reply) => {
      const {password, language = languageOf(request), ...profile} = request.body
      const [user] = await db
        .insert(users)
        .values({
          ...profile,
          language,
          passwordHash: await hashPassword(password),
          createdAt: now(),
        })
        .onConflictDoNothing()
        .returning()
      if (!user) throw emailTaken({field: 'email'})
      return reply.code(201).send(await startSession(db, user, now()))
    }
  )

  api.post(
    '/auth/session',
    {config: {public: true}, schema: {body: passwordSignInSchema, response: {200: sessionSchema}}},
    async ({body}) => {
      const [user] = await db.select().from(users).where(eq(users.email, body.email))
      if (!user || !(await passwordMatches(user.passwordHash, body.password)))
        throw wrongCredentials()
      return startSession(db, user, now())
    }
  )

  api.get('/me', {schema: {response: {200: userSchema}}}, async ({userId}) => {
    const [user] = await db.select().from(users).where(eq(users.id, userId))
    if (!user) throw unauthorized()
    return presentUser(user)
  })

  api.delete('/me', {schema: {response: {204: z.undefined()}}}, async ({userId}, reply) => {
    await db.transaction(async (tx) => {
      await tx.select({id: users.id}).from(users).where(eq(users.id, userId)).for('update')
      for (const step of beforeUserDeletion) await step(tx, userId)
      await tx.delete(users).where(eq(users.id, userId))
    })
    return reply.code(204).send()
  })
}
