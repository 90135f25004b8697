import {
  accountStatusSchema,
  passwordChangeSchema,
  profileChangeSchema,
  sessionSchema,
  userSchema,
} from '@roadside/core/contract/account'
import {idField} from '@roadside/core/contract/fields'
import {eq} from 'drizzle-orm'
import * as z from 'zod/mini'

import {NO_CONTENT, type Feature} from '../http/api'
import {requirePassword} from './passwordGuesses'
import {hashPassword} from './passwords'
import {wrongPassword} from './problems'
import {revokeTokens, startSession} from './sessions'
import {users} from './tables'
import {getUser, lockUser, presentUser, updateUser} from './users'

export const profile: Feature = (api, services) => {
  const {db, now} = services

  api.get(
    '/me',
    {schema: {summary: 'The signed-in user', response: {200: userSchema}}},
    async ({userId}) => presentUser(await getUser(db, userId))
  )

  api.patch(
    '/me',
    {
      schema: {
        summary: 'Change the name or the language',
        body: profileChangeSchema,
        response: {200: userSchema},
      },
    },
    async ({userId, body}) => {
      const isEmpty = Object.keys(body).length === 0
      return presentUser(await (isEmpty ? getUser(db, userId) : updateUser(db, userId, body)))
    }
  )

  api.put(
    '/me/password',
    {
      schema: {
        summary: 'Change the password, end every session and start a new one',
        body: passwordChangeSchema,
        response: {200: sessionSchema},
      },
    },
    async ({userId, body, ip}) => {
      const checked = await requirePassword(services, userId, ip, body.currentPassword)
      const passwordHash = await hashPassword(body.newPassword)
      return db.transaction(async (tx) => {
        if ((await lockUser(tx, userId)).passwordHash !== checked) throw wrongPassword()
        await revokeTokens(tx, userId)
        return startSession(tx, await updateUser(tx, userId, {passwordHash}), now())
      })
    }
  )

  // Public, because the phone that asks has lost its session. Only the user's own phones know the id.
  api.get(
    '/auth/accounts/:id',
    {
      config: {public: true},
      schema: {
        summary: 'Whether the account was deleted, so that a phone can erase what it kept',
        params: z.object({id: idField}),
        response: {200: accountStatusSchema},
      },
    },
    async ({params}, reply) => {
      reply.header('cache-control', 'no-store')
      return {deleted: (await db.$count(users, eq(users.id, params.id))) === 0}
    }
  )

  api.delete(
    '/me',
    {schema: {summary: 'Delete the account', response: NO_CONTENT}},
    async ({userId}, reply) => {
      await db.transaction(async (tx) => {
        await lockUser(tx, userId)
        for (const step of services.beforeUserDeletion) await step(tx, userId)
        await tx.delete(users).where(eq(users.id, userId))
      })
      return reply.code(204).send()
    }
  )
}
