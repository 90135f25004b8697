import {HOUR_MS} from '@roadside/core/calendar'
import {lte} from 'drizzle-orm'

import type {Feature} from '../http/api'
import {passwordReset} from './passwordReset'
import {profile} from './profile'
import {signIn} from './signIn'
import {attempts, passwordResets, sessions} from './tables'

export const accounts: Feature = async (api, services) => {
  const {db, now, jobs} = services
  for (const part of [signIn, profile, passwordReset]) await part(api, services)

  jobs.every('forget-expired-tokens', HOUR_MS, async () => {
    for (const table of [sessions, passwordResets, attempts]) {
      await db.delete(table).where(lte(table.expiresAt, now()))
    }
  })
}
