import {
  sessionSchema,
  userSchema,
  type Registration,
  type ResetRequest,
  type SignIn,
} from '@roadside/core/contract/account'

import {endSession, startSession, updateUser} from './session'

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

export async function changeName(body: {displayName: string}): Promise<void> {
  await updateUser(await request('/me', userSchema, {method: 'PATCH', body}))
}

/** The phone forgets the user at once. The server hears of it when it can be reached. */
export const signOut = endSession
