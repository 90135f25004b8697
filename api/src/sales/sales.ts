import {HOUR_MS} from '@roadside/core/calendar'
import {and, eq, isNull} from 'drizzle-orm'

import type {Db} from '../db/database'
import type {Feature} from '../http/api'
import type {Services} from '../services'
import {configuredGateway} from './gateway/httpGateway'
import {membershipRoutes} from './membership/routes'
import {callbackRoute} from './payments/callback'
import {fail} from './payments/endings'
import {IS_OPEN} from './payments/records'
import {paymentRoutes} from './payments/routes'
import {SWEEP_EVERY_MS, sweepPayments} from './payments/sweep'
import {defineCertificateMail} from './policies/certificateMail'
import {giveInsurerToEarlierPolicies, warnOfUnnamedInsurer} from './policies/insurer'
import {policyRoutes} from './policies/routes'
import {payments, policies} from './tables'

export const sales: Feature = (api, services) => {
  const {settings, jobs, beforeUserDeletion} = services
  const gateway = configuredGateway(api, settings)

  defineCertificateMail(services)
  policyRoutes(api, services, gateway)
  paymentRoutes(api, services, gateway)
  membershipRoutes(api, services)
  beforeUserDeletion.push((tx, userId) => dropUnfinishedPurchases(services, tx, userId))
  jobs.every('name-insurer', 'unhurried', HOUR_MS, () => giveInsurerToEarlierPolicies(services))
  if (!gateway) return
  api.register(async (scope) => callbackRoute(scope, services, gateway))
  jobs.every('sweep-payments', 'payments', SWEEP_EVERY_MS, () => sweepPayments(services, gateway))
  api.addHook('onListen', () => warnOfUnnamedInsurer(services))
}

/** Issued policies stay, and so does every payment: money that still arrives must be returned. */
async function dropUnfinishedPurchases(
  {now, mail, jobs}: Services,
  tx: Db,
  userId: string
): Promise<void> {
  const open = await tx
    .select()
    .from(payments)
    .where(and(eq(payments.userId, userId), IS_OPEN))
  const sale = {tx, buyer: undefined, now: now(), mail, jobs}
  for (const payment of open) await fail(sale, payment, 'cancelled')
  await tx.delete(policies).where(and(eq(policies.userId, userId), isNull(policies.policyNumber)))
}
