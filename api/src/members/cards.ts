import {belgradeDay} from '@roadside/core/calendar'
import {and, eq, ne} from 'drizzle-orm'

import {users} from '../accounts/tables'
import {updateUser} from '../accounts/users'
import type {Db} from '../db/database'
import type {OwnSale} from '../sales/buyerLock'
import {linkedCardOf, memberNumberOf, putYearsAfterCard, yearsOf} from '../sales/membership/years'
import {membershipYears} from '../sales/tables'
import {cardLinkedMail} from './mails'
import {memberRegister, type RegisterRow} from './tables'

/** A row of the register, with the account that it is linked to. */
export type Card = RegisterRow & {userId: string | null}

export async function findCard(db: Db, memberNumber: string): Promise<Card | undefined> {
  const [found] = await db
    .select({card: memberRegister, userId: membershipYears.userId})
    .from(memberRegister)
    .leftJoin(membershipYears, eq(membershipYears.cardNumber, memberRegister.memberNumber))
    .where(eq(memberRegister.memberNumber, memberNumber))
  return found && {...found.card, userId: found.userId}
}

/** For the export. `buyer` is as the sale found them, with the number that they had then. */
async function noteNewNumber({tx, buyer, now}: OwnSale): Promise<void> {
  const formerNumber = buyer.memberNumber
  if (formerNumber) await updateUser(tx, buyer.id, {formerNumber, renumberedOn: belgradeDay(now)})
}

export type LinkOutcome = 'linked' | 'no-such-card' | 'card-taken' | 'has-another-card'

/** The caller has made sure that the card is the buyer's. Linking it again changes nothing. */
export async function linkCard(sale: OwnSale, memberNumber: string): Promise<LinkOutcome> {
  const {tx, buyer, now, mail} = sale
  const held = await linkedCardOf(tx, buyer.id)
  if (held) return held.cardNumber === memberNumber ? 'linked' : 'has-another-card'

  // The lock makes a rival for the card, or an import that changes it, come before or after.
  const isThisCard = eq(memberRegister.memberNumber, memberNumber)
  const [card] = await tx.select().from(memberRegister).where(isThisCard).for('update')
  if (!card) return 'no-such-card'
  const isAnothers = and(eq(users.memberNumber, memberNumber), ne(users.id, buyer.id))
  if (await tx.$count(users, isAnothers)) return 'card-taken'

  const {tier, validTo} = card
  const today = belgradeDay(now)
  // The register keeps no first day, so the card is known to be valid only from now on.
  const validFrom = validTo < today ? validTo : today
  await tx
    .insert(membershipYears)
    .values({userId: buyer.id, cardNumber: memberNumber, tier, validFrom, validTo, paidOn: today})
  // A row under the number that the app gave out was made from the export, and holds those years.
  if (buyer.memberNumber !== memberNumber) {
    await putYearsAfterCard(tx, buyer.id, today)
    await updateUser(tx, buyer.id, {memberNumber})
    await noteNewNumber(sale)
  }
  if (card.email) await mail.queue(tx, cardLinkedMail(card.email, buyer, memberNumber))
  return 'linked'
}

/** False if no card is linked. Years bought in the app keep their dates, under a new number. */
export async function unlinkCard(sale: OwnSale): Promise<boolean> {
  const {tx, buyer} = sale
  const held = await linkedCardOf(tx, buyer.id)
  if (!held) return false
  await tx.delete(membershipYears).where(eq(membershipYears.id, held.id))
  await updateUser(tx, buyer.id, {memberNumber: null})
  if ((await yearsOf(tx, buyer.id)).length > 0) {
    await memberNumberOf(tx, buyer.id)
    await noteNewNumber(sale)
  }
  return true
}
