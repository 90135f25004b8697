import {addDays, addYear, daysBetween, type Day} from '@roadside/core/calendar'
import type {MembershipTierId} from '@roadside/core/contract/membershipTiers'
import {renewedValidity, type MembershipPeriod} from '@roadside/core/membership'
import {eq, inArray} from 'drizzle-orm'

import {users} from '../../accounts/tables'
import type {Db} from '../../db/database'
import {memberRegister} from '../../members/tables'
import type {MemberCard} from '../facts'
import {tenRandomDigits} from '../numbers'
import {membershipYears, type MembershipYear} from '../tables'

const rowsOf = (db: Db, userId: string): Promise<MembershipYear[]> =>
  db
    .select()
    .from(membershipYears)
    .where(eq(membershipYears.userId, userId))
    .orderBy(membershipYears.validTo)

const isBought = (row: MembershipYear): boolean => row.cardNumber === null

/** The row of the card that the user has linked, if any. */
export async function linkedCardOf(db: Db, userId: string): Promise<MembershipYear | undefined> {
  return (await rowsOf(db, userId)).find((row) => !isBought(row))
}

/** Oldest first. A card that ends with a bought year only repeats that year, and is left out. */
export async function yearsOf(db: Db, userId: string): Promise<MembershipYear[]> {
  const rows = await rowsOf(db, userId)
  const boughtEnds = rows.filter(isBought).map(({validTo}) => validTo)
  return rows.filter((row) => isBought(row) || !boughtEnds.includes(row.validTo))
}

export interface PaidYear {
  userId: string
  tier: MembershipTierId
  paymentId: string | null
  paidOn: Day
}

export async function addMembershipYear(tx: Db, year: PaidYear): Promise<MemberCard> {
  const rows = await rowsOf(tx, year.userId)
  const validity = renewedValidity(rows.at(-1), year.paidOn)
  const startsAfter = rows.find((row) => !isBought(row))?.validTo
  await tx.insert(membershipYears).values({...year, ...validity, startsAfter})
  return {...validity, memberNumber: await memberNumberOf(tx, year.userId)}
}

/** Gives the user a number if they have none. */
export async function memberNumberOf(tx: Db, userId: string): Promise<string> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId))
  if (user?.memberNumber) return user.memberNumber
  let memberNumber: string
  do memberNumber = tenRandomDigits()
  while (await tx.$count(memberRegister, eq(memberRegister.memberNumber, memberNumber)))
  await tx.update(users).set({memberNumber}).where(eq(users.id, userId))
  return memberNumber
}

/** Dates the bought years anew, each after the one before and after the card that it extends. */
async function restack(tx: Db, rows: MembershipYear[]): Promise<void> {
  const card = rows.find((row) => !isBought(row))
  let held: MembershipPeriod | undefined
  const years = rows.filter(isBought).map((year) => {
    const {paidOn, startsAfter} = year
    if (startsAfter && (!held || held.validTo < startsAfter)) {
      const run = held && held.validTo >= paidOn ? held : card
      const validFrom = run && run.validFrom < paidOn ? run.validFrom : paidOn
      held = {validFrom, validTo: startsAfter}
    }
    held = renewedValidity(held, paidOn)
    return {...year, ...held}
  })
  if (years.length === 0) return
  // Updated one by one, a year could for a moment end on the same day as its neighbour.
  const ids = years.map(({id}) => id)
  await tx.delete(membershipYears).where(inArray(membershipYears.id, ids))
  await tx.insert(membershipYears).values(years)
}

/** Leaves the membership as it would be had that payment never been made. */
export async function withdrawMembershipYear(
  tx: Db,
  userId: string,
  paymentId: string
): Promise<void> {
  await tx.delete(membershipYears).where(eq(membershipYears.paymentId, paymentId))
  await restack(tx, await rowsOf(tx, userId))
}

/** For a card just linked: the days paid both here and for the card are added at the end, once. */
export async function putYearsAfterCard(tx: Db, userId: string, today: Day): Promise<void> {
  const rows = await rowsOf(tx, userId)
  const card = rows.find((row) => !isBought(row))
  const running = rows.filter((row) => isBought(row) && row.validTo >= today)
  const [first] = running
  if (!card || !first || first.startsAfter) return
  // The register keeps no first day. Its period is at least the year before its last, and runs now.
  const cardStart = addYear(card.validTo, -1)
  const paidOnlyHere = daysBetween(
    addYear(first.validTo, -1),
    cardStart < today ? cardStart : today
  )
  for (const year of running) year.startsAfter = addDays(card.validTo, -Math.max(0, paidOnlyHere))
  await restack(tx, rows)
}
