import {
  sessionSchema,
  userSchema,
  type PasswordChange,
  type PasswordReset,
  type Registration,
  type ResetRequest,
  type SignIn,
} from '@roadside/core/contract/account'

import {endSession, readToken, startSession, updateUser} from './session'

import {command, request, type Call} from '@/lib/api/client'

async function openSession(path: string, call: Call): Promise<void> {
  await startSession(await request(path, sessionSchema, call))
}

export const signIn = (body: SignIn): Promise<void> =>
  openSession('/auth/session', {method: 'POST', body})

export const register = (body: Registration): Promise<void> =>
  openSession('/auth/register', {method: 'POST', body})

export const askForResetLink = (body: ResetRequest): Promise<void> =>
  command('/auth/password-reset', {method: 'POST', body})

export const resetPassword = (body: PasswordReset): Promise<void> =>
  openSession('/auth/password-reset/confirm', {method: 'POST', body})

export const changePassword = (body: PasswordChange): Promise<void> =>
  openSession('/me/password', {method: 'PUT', body})

export async function changeName(body: {displayName: string}): Promise<void> {
  await updateUser(await request('/me', userSchema, {method: 'PATCH', body}))
}

/** The phone forgets the user at once. The server hears of it if it can be reached. */
export async function signOut(userId: string): Promise<void> {
  const token = await readToken()
  await endSession(userId)
  if (!token) return
  const headers = {Authorization: `Bearer ${token}`}
  command('/auth/session', {method: 'DELETE', headers}).catch(() => {})
}

export async function deleteAccount(userId: string): Promise<void> {
  await command('/me', {method: 'DELETE'})
  await endSession(userId)
}
