import type {UserRow} from '../accounts/tables'
import {lockUserIfAny, stillThere} from '../accounts/users'
import type {Db} from '../db/database'
import type {Jobs} from '../jobs/jobs'
import type {Mail} from '../mail/mail'
import type {Services} from '../services'

/**
 * A transaction that holds the buyer's row. Every write of a sale takes that lock first, as
 * deleting the account does, so one buyer's changes happen one at a time and cannot deadlock.
 */
export interface Sale {
  tx: Db
  /** Undefined once the account is deleted. */
  buyer: UserRow | undefined
  now: Date
  mail: Mail
  jobs: Jobs
}

export function withBuyerLocked<Result>(
  {db, now, mail, jobs}: Services,
  userId: string | null,
  work: (sale: Sale) => Promise<Result>
): Promise<Result> {
  return db.transaction(async (tx) => {
    const buyer = userId ? await lockUserIfAny(tx, userId) : undefined
    return work({tx, buyer, now: now(), mail, jobs})
  })
}

export type OwnSale = Sale & {buyer: UserRow}

/** For a signed-in request, which may have waited for the lock while its account was deleted. */
export function asBuyer<Result>(
  services: Services,
  userId: string,
  work: (sale: OwnSale) => Promise<Result>
): Promise<Result> {
  return withBuyerLocked(services, userId, (sale) => work({...sale, buyer: stillThere(sale.buyer)}))
}
