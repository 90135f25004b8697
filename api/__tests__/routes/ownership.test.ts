import {randomUUID} from 'node:crypto'

import {expect, test} from 'vitest'

import {shopForFile} from '../sales/shop'
import {everyRow} from '../support/database'
import {operationsOf} from './document'
import {memberWithRecords, validBodies} from './records'

const shop = await shopForFile({staffToken: 's'.repeat(32)})
const operations = await operationsOf(shop.guest)
const guarded = operations.filter(({needsSession}) => needsSession)
const owner = await memberWithRecords(shop)
const stranger = await memberWithRecords(shop)
const ownerIds = [owner.user.id, ...Object.values(owner.ids).flat()]

const withId = (path: string, id: string) => path.replace(/\{\w+\}/, id)
const rowsOfOwner = async () =>
  Object.values(await everyRow(shop.db))
    .flat()
    .filter((row) => JSON.stringify(row).includes(owner.user.id))

test('the only open routes are the status, signing in and the catalogues', () => {
  const open = operations.filter(({isOpen}) => isOpen).map(({name}) => name)
  expect(open.sort()).toEqual([
    'GET /ads',
    'GET /auth/accounts/{id}',
    'GET /cameras',
    'GET /companies',
    'GET /config',
    'GET /documents',
    'GET /health',
    'GET /insurance-products',
    'GET /membership-tiers',
    'GET /openapi.json',
    'GET /parking-zones',
    'GET /privacy-notice',
    'GET /ready',
    'GET /road-events',
    'GET /roads',
    'GET /time',
    'POST /auth/card/check',
    'POST /auth/card/confirm',
    'POST /auth/email/check',
    'POST /auth/email/confirm',
    'POST /auth/password-reset',
    'POST /auth/password-reset/check',
    'POST /auth/password-reset/confirm',
    'POST /auth/register',
    'POST /auth/session',
    // It needs the gateway's signature.
    'POST /gateway/callback',
    'POST /reminders/stop',
    'POST /staff/invitation',
    'POST /staff/invitation/accept',
    'POST /staff/session',
  ])
})

test.each(guarded)(
  '$name answers 401 without a live session',
  async ({name, method, path, body}) => {
    const leaver = await shop.newUser()
    await leaver.delete('/auth/session')
    const [id] = ownerIds
    for (const client of [shop.guest, shop.withToken('made-up'), leaver]) {
      for (const input of body ? [validBodies(shop)[name], {}, '{'] : [undefined]) {
        expect((await client.send(method, withId(path, id), input)).status).toBe(401)
      }
    }
  }
)

const forStaff = operations.filter(
  ({needsSession, isOpen, staffRoles}) => !needsSession && !isOpen && !staffRoles
)

test.each(forStaff)('$name answers 401 to a member', async ({method, path}) => {
  expect((await owner.send(method, path, [])).status).toBe(401)
})

const namingARecord = guarded.filter(
  ({path, body}) => path.includes('{') || JSON.stringify(body ?? {}).includes('"uuid"')
)

test.each(namingARecord)(
  "$name answers 404 for another user's id",
  async ({name, method, path, body}) => {
    expect(!body || name in validBodies(shop), `add ${name} to validBodies`).toBe(true)
    const kind = name === 'POST /payments' ? 'policies' : path.split('/')[1]
    expect(owner.ids, `add ${kind} to memberWithRecords`).toHaveProperty(kind)
    const call = (client, id) => client.send(method, withId(path, id), validBodies(shop, id)[name])

    const before = await rowsOfOwner()
    const unknown = (await stranger.get(`/payments/${randomUUID()}`)).body
    for (const id of owner.ids[kind]) expect((await call(stranger, id)).body).toEqual(unknown)
    expect(await rowsOfOwner()).toEqual(before)

    // The same call finds a record of one's own, so the 404 above came from the ownership check.
    const other = await memberWithRecords(shop)
    expect([200, 201, 204, 409]).toContain((await call(other, other.ids[kind][0])).status)
  }
)

const lists = operations.filter(
  ({method, path, staffRoles}) => method === 'GET' && !path.includes('{') && !staffRoles
)

test.each(lists)("$name shows nothing of another user's", async ({path, needsSession}) => {
  const {status, bytes, headers} = await stranger.get(path)
  expect(status).toBe(200)
  for (const id of ownerIds) expect(bytes.toString()).not.toContain(id)
  if (needsSession) expect(headers.get('cache-control')).toContain('no-store')
})
