import {accountStatusSchema} from '@roadside/core/contract/account'

import {request} from './client'

/** Needs no session. Rejects when the server cannot say. */
export async function isAccountDeleted(userId: string): Promise<boolean> {
  return (await request(`/auth/accounts/${userId}`, accountStatusSchema)).deleted
}
