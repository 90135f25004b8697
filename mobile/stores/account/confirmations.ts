import {userSchema} from '@roadside/core/contract/account'
import type {CardLink, CardMail} from '@roadside/core/contract/memberCards'

import {command, request} from '@/lib/api/client'
import {refreshResource} from '@/lib/api/resource'
import {MY_MEMBERSHIP} from '@/lib/api/resources'

import {signedInId, updateUser} from './session'

export const resendConfirmation = (): Promise<void> =>
  command('/me/email/confirmation', {method: 'POST'})

export const askForCardLink = (body: CardMail): Promise<void> =>
  command('/me/membership/link/mail', {method: 'POST', body})

export async function linkCard(body: CardLink): Promise<void> {
  await updateUser(await request('/me/membership/link', userSchema, {method: 'POST', body}))
  await refreshResource(MY_MEMBERSHIP)
}

/** Spends a mailed link, which may be about whoever is signed in here. */
export async function confirmLink(kind: 'email' | 'card', token: string): Promise<void> {
  await command(`/auth/${kind}/confirm`, {method: 'POST', body: {token}})
  if (!signedInId()) return
  // The link has worked even if these fail, and the next sync brings the same.
  await Promise.allSettled([
    request('/me', userSchema).then(updateUser),
    refreshResource(MY_MEMBERSHIP),
  ])
}
