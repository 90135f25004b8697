import type {Day} from '@roadside/core/calendar'
import type {MembershipTierId} from '@roadside/core/contract/membershipTiers'
import {renewedValidity, type MembershipPeriod} from '@roadside/core/membership'
import {eq} from 'drizzle-orm'

import {users} from '../../accounts/tables'
import type {Db} from '../../db/database'
import type {MemberCard} from '../facts'
import {tenRandomDigits} from '../numbers'
import {membershipYears, type MembershipYear} from '../tables'

/** Oldest first. */
export function yearsOf(db: Db, userId: string): Promise<MembershipYear[]> {
  return db
    .select()
    .from(membershipYears)
    .where(eq(membershipYears.userId, userId))
    .orderBy(membershipYears.validTo)
}

export interface PaidYear {
  userId: string
  tier: MembershipTierId
  paymentId: string | null
  paidOn: Day
}

export async function addMembershipYear(tx: Db, year: PaidYear): Promise<MemberCard> {
  const validity = renewedValidity((await yearsOf(tx, year.userId)).at(-1), year.paidOn)
  await tx.insert(membershipYears).values({...year, ...validity})
  return {...validity, memberNumber: await memberNumberOf(tx, year.userId)}
}

async function memberNumberOf(tx: Db, userId: string): Promise<string> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId))
  if (user?.memberNumber) return user.memberNumber
  const memberNumber = tenRandomDigits()
  await tx.update(users).set({memberNumber}).where(eq(users.id, userId))
  return memberNumber
}

/** Leaves the membership as it would be had that payment never been made. */
export async function withdrawMembershipYear(
  tx: Db,
  userId: string,
  paymentId: string
): Promise<void> {
  await tx.delete(membershipYears).where(eq(membershipYears.paymentId, paymentId))
  let held: MembershipPeriod | undefined
  for (const {id, paidOn} of await yearsOf(tx, userId)) {
    held = renewedValidity(held, paidOn)
    await tx.update(membershipYears).set(held).where(eq(membershipYears.id, id))
  }
}
