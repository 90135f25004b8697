import {randomUUID} from 'node:crypto'

import {STAFF_ROLES} from '@roadside/core/contract/staff/people'

import {SESSION_COOKIE, startSession} from '../../src/staff/people/sessions'
import {staffPeople} from '../../src/staff/tables'
import type {TestApp} from '../support/app'
import {apiClient} from '../support/client'

export const withCookie = (app: TestApp, cookie: string) => apiClient(() => app.url, {cookie})

/** A new member of staff, signed in without the slow password check. */
export async function newStaff(app: TestApp, roles: readonly string[] = STAFF_ROLES) {
  const [person] = await app.db
    .insert(staffPeople)
    .values({email: `${randomUUID()}@example.com`, roles, passwordHash: ''})
    .returning()
  const token = await startSession(app.services, person.id)
  return {...withCookie(app, `${SESSION_COOKIE}=${token}`), person, token}
}
