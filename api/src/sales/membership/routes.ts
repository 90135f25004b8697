import {belgradeDay, type Day} from '@roadside/core/calendar'
import {membershipSchema, type Membership} from '@roadside/core/contract/membership'
import {renewedValidity, tierOn, tierPeriods} from '@roadside/core/membership'
import * as z from 'zod/mini'

import {getUser} from '../../accounts/users'
import type {Db} from '../../db/database'
import type {Api} from '../../http/api'
import type {Services} from '../../services'
import {openMembershipPayment} from '../payments/records'
import {linkedCardOf, yearsOf} from './years'

type Term = Omit<Membership, 'userId' | 'holderName' | 'memberNumber' | 'cardLinked'>

async function paidTerm(db: Db, userId: string, today: Day): Promise<Term | undefined> {
  const years = await yearsOf(db, userId)
  const latest = years.at(-1)
  const tier = tierOn(years, today)
  if (!latest || !tier) return undefined
  const {id, validFrom, validTo, paymentId} = latest
  const status = validTo < today ? 'expired' : 'active'
  return {id, tier, validFrom, validTo, periods: tierPeriods(years, today), paymentId, status}
}

async function pendingTerm(db: Db, userId: string, today: Day): Promise<Term | undefined> {
  const payment = await openMembershipPayment(db, userId)
  if (!payment?.tier) return undefined
  const {id, tier} = payment
  return {id, tier, ...renewedValidity(null, today), periods: [], paymentId: id, status: 'pending'}
}

export function membershipRoutes(api: Api, {db, now}: Services): void {
  api.get(
    '/me/membership',
    {
      schema: {
        summary: 'The member card, or null for one who never joined',
        response: {200: z.nullable(membershipSchema)},
      },
    },
    async ({userId}) => {
      const today = belgradeDay(now())
      const term = (await paidTerm(db, userId, today)) ?? (await pendingTerm(db, userId, today))
      if (!term) return null
      const {displayName: holderName, memberNumber} = await getUser(db, userId)
      const cardLinked = (await linkedCardOf(db, userId)) !== undefined
      return {...term, cardLinked, holderName, memberNumber, userId}
    }
  )
}
