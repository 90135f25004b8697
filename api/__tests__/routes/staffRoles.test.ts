import {randomUUID} from 'node:crypto'

import {STAFF_ROLES} from '@roadside/core/contract/staff/people'
import {expect, test} from 'vitest'

import {SESSION_COOKIE} from '../../src/staff/people/sessions'
import {newStaff, withCookie} from '../staff/staff'
import {appForFile} from '../support/app'
import {operationsOf} from './document'

const staffToken = 's'.repeat(32)
const app = await appForFile({settings: {staffToken}})
const operations = await operationsOf(app.guest)
const ofConsole = operations.filter(({staffRoles}) => staffRoles)
const driver = await app.newUser()

const call = async (client, {method, path}, headers?) =>
  (await client.send(method, path.replace(/\{\w+\}/g, randomUUID()), undefined, headers)).status

test('each part of the console is behind its role', () => {
  const parts = ofConsole.map(({path, staffRoles}) => `${path.split('/')[2]}: ${staffRoles}`)
  expect([...new Set(parts)].sort()).toEqual([
    'activity: admin',
    'buyers: support',
    'content: content',
    'exports: admin',
    'history: content',
    'payments: support',
    'people: admin',
    'session: ',
    'totals: admin',
    'waits: content',
  ])
})

test.each(ofConsole)('$name lets in only staff with its role', async (operation) => {
  const tokens = [driver.token, staffToken]
  const outsiders = [
    app.guest,
    ...tokens.map(app.withToken),
    ...tokens.map((token) => withCookie(app, `${SESSION_COOKIE}=${token}`)),
  ]
  for (const outsider of outsiders) expect(await call(outsider, operation)).toBe(401)

  const [role] = operation.staffRoles
  const others = STAFF_ROLES.filter((each) => each !== role)
  if (role) expect(await call(await newStaff(app, others), operation)).toBe(403)

  const holder = await newStaff(app, [role ?? 'content'])
  expect(await call(holder, operation, {'sec-fetch-site': 'same-site'})).toBe(403)
  expect([401, 403]).not.toContain(await call(holder, operation))
})

test('a staff session opens neither a driver’s routes nor the feeds’', async () => {
  const staff = await newStaff(app)
  for (const operation of operations.filter(({isOpen, staffRoles}) => !isOpen && !staffRoles)) {
    for (const client of [staff, app.withToken(staff.token)]) {
      expect(await call(client, operation), operation.name).toBe(401)
    }
  }
})
