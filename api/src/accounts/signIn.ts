import {
  registrationSchema,
  sessionSchema,
  signInSchema,
  type PasswordSignIn,
  type Session,
} from '@roadside/core/contract/account'
import {eq} from 'drizzle-orm'

import {NO_CONTENT, type Api} from '../http/api'
import {languageOf} from '../http/language'
import {problem} from '../http/problem'
import type {Services} from '../services'
import {presentedTokenHash} from './guard'
import {hashForRegistration} from './hourlyLimits'
import {idTokenVerifier} from './idToken'
import type {MailedLinks} from './mailedLinks'
import {tryPassword} from './passwordGuesses'
import {emailTaken} from './problems'
import {providerAccount} from './providerAccount'
import {startSession} from './sessions'
import {sessions, users} from './tables'
import {findUserByEmail, lockUser} from './users'

const wrongCredentials = problem(401, 'wrong-credentials', {
  sr: 'Адреса е-поште или лозинка није тачна.',
  en: 'The e-mail address or the password is wrong.',
})

export function signInRoutes(api: Api, services: Services, emailLinks: MailedLinks): void {
  const {db, now} = services
  const verifyIdToken = idTokenVerifier(services)

  async function withPassword({email, password}: PasswordSignIn, ip: string): Promise<Session> {
    const found = await findUserByEmail(db, email)
    const stored = found?.passwordHash ?? null
    const matches = await tryPassword(services, email, ip, {stored, typed: password})
    if (!found || !matches) throw wrongCredentials()
    return db.transaction(async (tx) => {
      const user = await lockUser(tx, found.id)
      // A reset while the old password was being checked must not leave this session behind.
      if (user.passwordHash !== stored) throw wrongCredentials()
      return startSession(tx, user, now())
    })
  }

  api.post(
    '/auth/register',
    {
      config: {public: true},
      schema: {summary: 'Register', body: registrationSchema, response: {201: sessionSchema}},
    },
    async (request, reply) => {
      const {password, language = languageOf(request), ...profile} = request.body
      const passwordHash = await hashForRegistration(services, request.ip, password)
      const session = await db.transaction(async (tx) => {
        const [user] = await tx
          .insert(users)
          .values({...profile, language, passwordHash, createdAt: now()})
          .onConflictDoNothing()
          .returning()
        if (!user) throw emailTaken({field: 'email'})
        await emailLinks.send(tx, user.id, user.email)
        return startSession(tx, user, now())
      })
      return reply.code(201).send(session)
    }
  )

  api.post(
    '/auth/session',
    {
      config: {public: true},
      schema: {summary: 'Sign in', body: signInSchema, response: {200: sessionSchema}},
    },
    async (request) => {
      if ('password' in request.body) return withPassword(request.body, request.ip)
      const claims = await verifyIdToken(request.body)
      const defaults = {language: languageOf(request), createdAt: now()}
      return db.transaction(async (tx) =>
        startSession(tx, await providerAccount(tx, claims, defaults), now())
      )
    }
  )

  api.delete(
    '/auth/session',
    {schema: {summary: 'Sign out', response: NO_CONTENT}},
    async (request, reply) => {
      await db.delete(sessions).where(eq(sessions.tokenHash, presentedTokenHash(request)))
      return reply.code(204).send()
    }
  )
}
