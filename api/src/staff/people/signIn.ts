import {
  enrolmentSchema,
  invitationTokenSchema,
  joiningSchema,
  staffPersonSchema,
  staffSignInSchema,
  type StaffPerson,
} from '@roadside/core/contract/staff/people'
import {and, eq, gt, sql, type SQL} from 'drizzle-orm'
import type {FastifyReply} from 'fastify'

import {tryPassword} from '../../accounts/passwordGuesses'
import {hashPassword} from '../../accounts/passwords'
import {hashToken} from '../../accounts/tokens'
import type {Db} from '../../db/database'
import {NO_CONTENT, type Feature} from '../../http/api'
import {problem} from '../../http/problem'
import {recordActivity} from '../activity'
import {staffPeople, type StaffRow} from '../tables'
import {findPerson, presentPerson} from './roster'
import {authenticatorOf, tryCode} from './secondFactor'
import {endSession, sendSessionCookie, startSession} from './sessions'

const wrongCredentials = problem(401, 'wrong-credentials', {
  sr: 'Адреса, лозинка или код нису тачни. Сваки код важи само једном.',
  en: 'The address, the password or the code is wrong. Each code works only once.',
})
const wrongCode = problem(400, 'wrong-code', {
  sr: 'Код није тачан. Проверите време на телефону и унесите следећи.',
  en: 'The code is wrong. Check the phone’s clock, and enter the next one.',
})
const invitationSpent = problem(410, 'invitation-spent', {
  sr: 'Позивница је искоришћена или је истекла. Затражите нову од администратора.',
  en: 'The invitation was used or has expired. Ask an administrator for a new one.',
})

const config = {public: true}
const response = {200: staffPersonSchema}

export const signInRoutes: Feature = (api, services) => {
  const {db, now} = services

  /** `confirm` locks the row, so a reset or removal during the slow checks leaves no session. */
  async function admit(
    reply: FastifyReply,
    action: 'signIn' | 'join',
    confirm: (tx: Db) => Promise<StaffRow[]>
  ): Promise<StaffPerson> {
    const {person, token} = await db.transaction(async (tx) => {
      const [person] = await confirm(tx)
      if (!person) throw action === 'join' ? invitationSpent() : wrongCredentials()
      await recordActivity({db: tx, now}, {by: person.email, action})
      return {person, token: await startSession({db: tx, now}, person.id)}
    })
    sendSessionCookie(services, reply, token)
    return presentPerson(person)
  }

  const isInvitedBy = (token: string): SQL | undefined =>
    and(
      eq(staffPeople.invitationHash, hashToken(token)),
      gt(staffPeople.invitationExpiresAt, now())
    )

  async function invitedBy(token: string): Promise<StaffRow & {totpSecret: string}> {
    const [person] = await db.select().from(staffPeople).where(isInvitedBy(token))
    if (!person?.totpSecret) throw invitationSpent()
    return {...person, totpSecret: person.totpSecret}
  }

  api.post(
    '/session',
    {config, schema: {summary: 'Sign in to the console', body: staffSignInSchema, response}},
    async ({body: {email, password, code}, ip}, reply) => {
      const found = await findPerson(db, email)
      const stored = found?.passwordHash ?? null
      // Counted apart from a driver's account of the same address.
      const matches = await tryPassword(services, `staff ${email}`, ip, {stored, typed: password})
      if (!found || !matches || !(await tryCode(services, found, code))) throw wrongCredentials()
      const isUnchanged = and(
        eq(staffPeople.id, found.id),
        sql`${staffPeople.passwordHash} = ${stored}`
      )
      return admit(reply, 'signIn', (tx) =>
        tx.select().from(staffPeople).where(isUnchanged).for('update')
      )
    }
  )

  api.post(
    '/invitation',
    {
      config,
      schema: {
        summary: 'Open an invitation',
        body: invitationTokenSchema,
        response: {200: enrolmentSchema},
      },
    },
    async ({body}) => {
      const {email, totpSecret: secret} = await invitedBy(body.token)
      return {email, secret, uri: authenticatorOf(email, secret).toString()}
    }
  )

  api.post(
    '/invitation/accept',
    {config, schema: {summary: 'Accept an invitation and sign in', body: joiningSchema, response}},
    async ({body: {token, name, password, code}}, reply) => {
      if (!(await tryCode(services, await invitedBy(token), code))) throw wrongCode({field: 'code'})
      const passwordHash = await hashPassword(password)
      return admit(reply, 'join', (tx) =>
        tx
          .update(staffPeople)
          .set({name, passwordHash, invitationHash: null, invitationExpiresAt: null})
          .where(isInvitedBy(token))
          .returning()
      )
    }
  )
}

export const ownSessionRoutes: Feature = (api, services) => {
  api.get('/session', {schema: {summary: 'Who is signed in to the console', response}}, ({staff}) =>
    presentPerson(staff)
  )

  api.delete(
    '/session',
    {schema: {summary: 'Sign out of the console', response: NO_CONTENT}},
    async (_request, reply) => {
      await endSession(services, reply)
      return reply.code(204).send()
    }
  )
}
