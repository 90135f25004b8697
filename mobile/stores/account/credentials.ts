import {
  sessionSchema,
  type EmailChange,
  type PasswordChange,
  type PasswordReset,
  type Session,
  type User,
} from '@roadside/core/contract/account'

import {isAccountDeleted} from '@/lib/api/accountStatus'
import {command, problemOf, request, type Call} from '@/lib/api/client'
import {despiteLateAnswer} from '@/lib/api/lateAnswer'

import {revokeSoon} from './revocation'
import {endSession, personId, startSession} from './session'

/** If the answer is lost, signing in with the new password shows whether it was set. */
function setPassword(path: string, call: Call, email: string, password: string): Promise<Session> {
  const signIn: Call = {method: 'POST', body: {email, password}}
  return despiteLateAnswer(
    () => request(path, sessionSchema, call),
    () =>
      request('/auth/session', sessionSchema, signIn).catch((failure: unknown) => {
        if (problemOf(failure, 'wrong-credentials')) return undefined
        throw failure
      })
  )
}

export async function changePassword({id, email}: User, body: PasswordChange): Promise<void> {
  const session = await setPassword('/me/password', {method: 'PUT', body}, email, body.newPassword)
  // They may have signed out while the answer was on its way.
  if (personId() === id) await startSession(session)
  else await revokeSoon(session.token)
}

export async function resetPassword(
  body: PasswordReset,
  {email, signIn}: {email: string; signIn: boolean}
): Promise<void> {
  const path = '/auth/password-reset/confirm'
  const session = await setPassword(path, {method: 'POST', body}, email, body.password)
  if (signIn) await startSession(session, {byLink: true})
  else await revokeSoon(session.token)
}

export const changeEmail = (body: EmailChange): Promise<void> =>
  command('/me/email', {method: 'PUT', body})

export async function deleteAccount(userId: string): Promise<void> {
  await despiteLateAnswer(
    () => command('/me', {method: 'DELETE'}).then(() => true),
    async () => (await isAccountDeleted(userId)) || undefined
  )
  await endSession(userId)
}
