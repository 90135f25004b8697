import {userSchema, type Session} from '@roadside/core/contract/account'
import * as z from 'zod/mini'

import {tokenVault} from '@/lib/device/token'
import {storedRecord} from '@/lib/storage/records'

/** Who is signed in, or null for a guest. The token itself stays in the secure store. */
export const useUser = storedRecord('user', z.nullable(userSchema), null)

/** Null for a guest. A token that cannot be read makes the driver one. */
export async function readToken(): Promise<string | null> {
  const user = useUser.getState()
  if (!user) return null
  const token = await tokenVault.read().catch(() => null)
  if (!token && useUser.getState() === user) await useUser.save(null)
  return token
}

export async function startSession({token, user}: Session): Promise<void> {
  await tokenVault.write(token)
  await useUser.save(user)
}

export async function endSession(): Promise<void> {
  await useUser.save(null)
  await tokenVault.erase().catch(() => {})
}

/** For a 401. A late answer to an older token must not end the session that replaced it. */
export async function expireSession(refusedToken: string): Promise<void> {
  if ((await readToken()) === refusedToken) await endSession()
}
