import {HOUR_MS} from '@roadside/core/calendar'
import {lte} from 'drizzle-orm'

import type {Feature} from '../http/api'
import {defineEmailLinks, emailAddressRoutes} from './emailAddress'
import {passwordReset} from './passwordReset'
import {profile} from './profile'
import {idleLimit} from './sessions'
import {signInRoutes} from './signIn'
import {attempts, mailedLinks, passwordResets, sessions} from './tables'

export const accounts: Feature = async (api, services) => {
  const {backOffice: db, now, jobs} = services
  const emailLinks = defineEmailLinks(services)
  signInRoutes(api, services, emailLinks)
  emailAddressRoutes(api, services, emailLinks)
  for (const part of [profile, passwordReset]) await part(api, services)

  jobs.every('forget-expired-tokens', 'unhurried', HOUR_MS, async () => {
    for (const table of [sessions, passwordResets, mailedLinks, attempts]) {
      await db.delete(table).where(lte(table.expiresAt, now()))
    }
    await db.delete(sessions).where(lte(sessions.usedAt, idleLimit(now())))
  })
}
