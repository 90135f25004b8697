import {DAY_MS} from '@roadside/core/calendar'
import type {StaffAction} from '@roadside/core/contract/staff/activity'
import type {
  Invitation,
  NewStaff,
  StaffPerson,
  StaffRole,
} from '@roadside/core/contract/staff/people'
import {eq} from 'drizzle-orm'

import {hashToken, newToken} from '../../accounts/tokens'
import type {Db} from '../../db/database'
import {notFound, problem} from '../../http/problem'
import {recordActivity, type Store} from '../activity'
import {staffPeople, staffSessions, type StaffRow} from '../tables'
import {newTotpSecret} from './secondFactor'

const INVITATION_LIFE_MS = 2 * DAY_MS

const alreadyStaff = problem(409, 'already-staff', {
  sr: 'Ова адреса већ има налог за запослене.',
  en: 'This address already has a staff account.',
})

/** Who changes the roster, and the origin that their links start with. */
export interface Administrator extends Store {
  by: string
  origin: string
}

export function presentPerson(row: StaffRow): StaffPerson {
  const {id, email, name, roles} = row
  const signedInAt = row.signedInAt?.toISOString() ?? null
  return {id, email, name, roles, isInvited: row.passwordHash === null, signedInAt}
}

export async function findPerson(db: Db, email: string): Promise<StaffRow | undefined> {
  const [person] = await db.select().from(staffPeople).where(eq(staffPeople.email, email))
  return person
}

function recorded(
  {db, now, by}: Administrator,
  action: StaffAction,
  write: (tx: Db) => Promise<StaffRow[]>
): Promise<StaffRow> {
  return db.transaction(async (tx) => {
    const [person] = await write(tx)
    if (!person) throw action === 'invite' ? alreadyStaff({field: 'email'}) : notFound()
    const detail = `${person.email} (${person.roles.join(', ')})`
    await recordActivity({db: tx, now}, {by, action, detail})
    return person
  })
}

/** The token is in the link's fragment, which reaches no proxy's log. */
function newInvitation({now, origin}: Administrator): {link: string; columns: Partial<StaffRow>} {
  const token = newToken()
  return {
    link: `${origin}/staff/#/join/${token}`,
    columns: {
      passwordHash: null,
      totpSecret: newTotpSecret(),
      totpStep: 0,
      invitationHash: hashToken(token),
      invitationExpiresAt: new Date(now().getTime() + INVITATION_LIFE_MS),
    },
  }
}

export async function invitePerson(admin: Administrator, person: NewStaff): Promise<Invitation> {
  const {link, columns} = newInvitation(admin)
  const {email} = await recorded(admin, 'invite', (tx) =>
    tx
      .insert(staffPeople)
      .values({...columns, ...person})
      .onConflictDoNothing()
      .returning()
  )
  return {email, link}
}

/** For a lost password or phone: voids both, ends every session and invites the person again. */
export async function resetPerson(admin: Administrator, id: string): Promise<Invitation> {
  const {link, columns} = newInvitation(admin)
  const {email} = await recorded(admin, 'reset', async (tx) => {
    const rows = await tx.update(staffPeople).set(columns).where(eq(staffPeople.id, id)).returning()
    await tx.delete(staffSessions).where(eq(staffSessions.personId, id))
    return rows
  })
  return {email, link}
}

export function changeRoles(
  admin: Administrator,
  id: string,
  roles: StaffRole[]
): Promise<StaffRow> {
  return recorded(admin, 'changeRoles', (tx) =>
    tx.update(staffPeople).set({roles}).where(eq(staffPeople.id, id)).returning()
  )
}

/** Their sessions go with the row. */
export async function removePerson(admin: Administrator, id: string): Promise<void> {
  await recorded(admin, 'remove', (tx) =>
    tx.delete(staffPeople).where(eq(staffPeople.id, id)).returning()
  )
}
