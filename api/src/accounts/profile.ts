import {
  passwordChangeSchema,
  profileChangeSchema,
  sessionSchema,
  userSchema,
} from '@roadside/core/contract/account'
import {eq} from 'drizzle-orm'

import {NO_CONTENT, type Feature} from '../http/api'
import {problem} from '../http/problem'
import {tryPassword} from './passwordGuesses'
import {hashPassword} from './passwords'
import {revokeTokens, startSession} from './sessions'
import {users} from './tables'
import {getUser, lockUser, presentUser, updateUser} from './users'

// Not 401, which would sign the app out over a typing mistake.
const wrongPassword = problem(403, 'wrong-password', {
  sr: 'Тренутна лозинка није тачна.',
  en: 'The current password is wrong.',
})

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
      const rejection = wrongPassword({field: 'currentPassword'})
      const {email, passwordHash: checked} = await getUser(db, userId)
      const guess = {stored: checked, typed: body.currentPassword}
      if (!(await tryPassword(services, email, ip, guess))) throw rejection
      const passwordHash = await hashPassword(body.newPassword)
      return db.transaction(async (tx) => {
        if ((await lockUser(tx, userId)).passwordHash !== checked) throw rejection
        await revokeTokens(tx, userId)
        return startSession(tx, await updateUser(tx, userId, {passwordHash}), now())
      })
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
