import {
  sessionSchema,
  userSchema,
  type PasswordChange,
  type PasswordReset,
  type Registration,
  type ResetRequest,
  type SignIn,
} from '@roadside/core/contract/account'

import {endSession, startSession, useUser} from '@/stores/session'

import {command, request, type Call} from './api/client'
import {forgetPersonalResources} from './api/resource'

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
  const user = await request('/me', userSchema, {method: 'PATCH', body})
  if (useUser.getState()?.id === user.id) await useUser.save(user)
}

export async function signOut(): Promise<void> {
  await endSession()
  await forgetPersonalResources()
}

export async function deleteAccount(): Promise<void> {
  await command('/me', {method: 'DELETE'})
  await signOut()
}
