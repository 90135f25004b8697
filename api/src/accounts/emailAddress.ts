import {DAY_MS} from '@roadside/core/calendar'
import {emailChangeSchema, linkAddressSchema, linkSchema} from '@roadside/core/contract/account'
import {and, eq, ne} from 'drizzle-orm'

import {violatedConstraint} from '../db/errors'
import {NO_CONTENT, type Api} from '../http/api'
import type {Services} from '../services'
import {carryOptOut} from '../reminders/optOuts'
import {addressChangedMail, confirmationMail} from './emailMails'
import {countConfirmationMail} from './hourlyLimits'
import {defineMailedLinks, type MailedLinks} from './mailedLinks'
import {requirePassword} from './passwordGuesses'
import {emailTaken, wrongPassword} from './problems'
import {mailedLinks, passwordResets} from './tables'
import {findUserByEmail, getUser, lockUser, updateUser} from './users'

export const defineEmailLinks = (services: Services): MailedLinks =>
  defineMailedLinks(services, {
    purpose: 'email',
    path: 'account/confirm',
    lifeMs: 7 * DAY_MS,
    compose: async (request, url) => confirmationMail(request, url),
  })

/** Confirming an address and changing it are one thing: a link mailed there makes it the account's. */
export function emailAddressRoutes(api: Api, services: Services, links: MailedLinks): void {
  const {db, mail} = services

  api.post(
    '/me/email/confirmation',
    {schema: {summary: 'Mail the link that confirms the address again', response: NO_CONTENT}},
    async ({userId}, reply) => {
      const {email} = await getUser(db, userId)
      await countConfirmationMail(services, userId, email)
      await db.transaction(async (tx) => {
        const user = await lockUser(tx, userId)
        if (!user.emailProven) await links.send(tx, userId, user.email)
      })
      return reply.code(204).send()
    }
  )

  api.put(
    '/me/email',
    {
      schema: {
        summary: 'Mail a link to a new address, which replaces the old once it is opened',
        body: emailChangeSchema,
        response: NO_CONTENT,
      },
    },
    async ({userId, body: {email, currentPassword}, ip}, reply) => {
      const checked = await requirePassword(services, userId, ip, currentPassword)
      await countConfirmationMail(services, userId, email)
      const holder = await findUserByEmail(db, email)
      if (holder && holder.id !== userId) throw emailTaken({field: 'email'})
      await db.transaction(async (tx) => {
        if ((await lockUser(tx, userId)).passwordHash !== checked) throw wrongPassword()
        // A link to a mistyped address would hand the account to whoever reads that inbox.
        const isOwn = and(eq(mailedLinks.userId, userId), eq(mailedLinks.purpose, 'email'))
        await tx.delete(mailedLinks).where(and(isOwn, ne(mailedLinks.subject, email)))
        await links.send(tx, userId, email)
      })
      return reply.code(204).send()
    }
  )

  api.post(
    '/auth/email/check',
    {
      config: {public: true},
      schema: {
        summary: 'The address that a mailed link would confirm',
        body: linkSchema,
        response: {200: linkAddressSchema},
      },
    },
    async ({body}) => ({email: (await links.read(body.token)).subject})
  )

  api.post(
    '/auth/email/confirm',
    {
      config: {public: true},
      schema: {summary: 'Confirm the address', body: linkSchema, response: NO_CONTENT},
    },
    async ({body}, reply) => {
      await links.use(body.token, async (tx, {user, subject: email}) => {
        await updateUser(tx, user.id, {email, emailProven: true}).catch((error: unknown) => {
          throw violatedConstraint(error) === 'users_email_unique' ? emailTaken() : error
        })
        if (email === user.email) return
        await tx.delete(passwordResets).where(eq(passwordResets.userId, user.id))
        await carryOptOut(tx, user.email, email)
        await mail.queue(tx, addressChangedMail(user, email))
      })
      return reply.code(204).send()
    }
  )
}
