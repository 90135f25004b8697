import {HOUR_MS} from '@roadside/core/calendar'
import {problemSchema} from '@roadside/core/contract/problem'
import fc from 'fast-check'
import {expect, test, vi} from 'vitest'

import {signCallback, SIGNATURE_HEADER} from '../../src/sales/gateway/signature'
import {shopForFile} from '../sales/shop'
import {newStaff} from '../staff/staff'
import {operationsOf, type Operation} from './document'
import {BAD_VALUES, badValue, validValue, withOneChanged} from './inputs'
import {memberWithRecords, validBodies} from './records'

const seed = Number(process.env.DRILL_SEED ?? 1)
const numRuns = Number(process.env.DRILL_RUNS ?? 60)

const staffToken = 's'.repeat(32)
const shop = await shopForFile({staffToken})
// The console can empty a catalogue, so it is aimed at one that no sale needs.
const operations = (await operationsOf(shop.guest)).map((operation) => ({
  ...operation,
  path: operation.path.replace('{catalogue}', 'road-events'),
}))

function bodies({name, method, body}: Operation, ids: string[]): fc.Arbitrary<unknown> {
  if (method === 'GET') return fc.constant(undefined)
  const valid = body ? validValue(body, ids) : fc.constant(undefined)
  // The document cannot say which products exist, so known bodies reach the rules behind it.
  const accepted =
    name in validBodies(shop)
      ? fc.constantFrom(...ids, undefined).map((id) => validBodies(shop, id)[name])
      : valid
  const blended = fc.tuple(accepted, valid, fc.nat()).map(([base, other, index]) => {
    const members = Object.entries(Object(other))
    return {
      ...Object(base),
      ...Object.fromEntries(members.slice(index % members.length).slice(0, 1)),
    }
  })
  return fc.oneof(
    valid,
    accepted,
    blended,
    withOneChanged(accepted, badValue),
    withOneChanged(accepted, badValue),
    badValue,
    fc.uint8Array()
  )
}

/** Each field of an acceptable body with each bad value, which chance alone would not cover. */
function everyBadField({name, body}: Operation, ids: string[]): object[] {
  if (!body) return []
  const acceptable = (index: number) =>
    validBodies(shop)[name] ?? fc.sample(validValue(body, ids), {seed: seed + index, numRuns: 1})[0]
  return Object.keys(Object(acceptable(0))).flatMap((field) =>
    BAD_VALUES.map((value, index) => ({...Object(acceptable(index)), [field]: value}))
  )
}

function urls({path, parameters}: Operation, ids: string[]): fc.Arbitrary<string> {
  const values = parameters.map(({schema}) =>
    fc.oneof(
      {weight: 4, arbitrary: validValue(schema, ids)},
      badValue.map((value) => (typeof value === 'string' ? value : JSON.stringify(value)))
    )
  )
  return fc.tuple(...values).map((chosen) => {
    let url = `${path}?`
    for (const [index, {name, in: place}] of parameters.entries()) {
      const value = encodeURIComponent(String(chosen[index]).toWellFormed())
      if (place === 'path') url = url.replace(`{${name}}`, value)
      if (place === 'query') url += `${name}=${value}&`
    }
    return url
  })
}

const headers = fc.record({
  'accept-language': fc.oneof(fc.constantFrom('sr-Cyrl', 'en', '*;q=x'), fc.string()),
  'content-type': fc.oneof(
    {weight: 9, arbitrary: fc.constant('application/json')},
    fc.constantFrom('text/csv', 'text/plain', ';')
  ),
})

// A driver gets nothing but a 401 from the console's lists, and the document never changes.
const lists = operations.filter(
  ({method, path, staffRoles}) => method === 'GET' && !staffRoles && !/\{|openapi/.test(path)
)

/** Fewer tries where there is less to vary: only headers, or only those and one id. */
function runsFor({method, body, parameters, needsSession, staffRoles}: Operation): number {
  const mayTakeBytes = method !== 'GET' && !needsSession && !staffRoles
  if (body || mayTakeBytes || parameters.some((each) => each.in === 'query')) return numRuns
  return Math.ceil(numRuns / (parameters.length > 0 ? 3 : 10))
}

// Making a member's records costs more than most drills, so those that need none share one member.
const anyMember = await memberWithRecords(shop)
const usesRecords = ({method, path, needsSession}: Operation): boolean =>
  /^\/staff\/(buyers|payments)/.test(path) ||
  (needsSession && (method !== 'GET' || path.includes('{')))

test.each(operations)(
  '$name answers any input without failing',
  async (operation) => {
    const {method, path, needsSession, isOpen, staffRoles} = operation
    shop.clock.advance(HOUR_MS)
    const errors = vi.spyOn(shop.services.log, 'error')
    let member = usesRecords(operation) ? await memberWithRecords(shop) : anyMember
    const staff = staffRoles && (await newStaff(shop))
    const ids =
      member.ids[path.split('/')[1]] ?? (staff ? [member.user.id, ...member.ids.payments] : [])
    const known = [...ids, ...ids, ...member.ids.policies]

    const requests = fc.tuple(urls(operation, known), bodies(operation, known), headers)
    const ownUrl = path.replace('{id}', ids.at(-1))
    const cases = [
      ...everyBadField(operation, known).map((body) => [ownUrl, body, {'accept-language': 'en'}]),
      ...fc.sample(requests, {seed, numRuns: runsFor(operation)}),
    ]
    for (const [url, body, chosenHeaders] of cases) {
      const text = typeof body === 'string' ? body : (JSON.stringify(body) ?? '')
      const signature = signCallback(
        shop.bank.settings.callbackSecret,
        text,
        shop.services.now().getTime()
      )
      const client = staff ?? (needsSession || isOpen ? member : shop.withToken(staffToken))
      const answer = await client.send(method, url, body, {
        ...(body !== undefined && chosenHeaders),
        'accept-language': chosenHeaders['accept-language'],
        [SIGNATURE_HEADER]: signature,
      })

      const request = `seed ${seed}: ${method} ${url} ${text.slice(0, 500)}`
      expect(answer.status, request).toBeLessThan(500)
      if (answer.status >= 400)
        expect(problemSchema.safeParse(answer.body).success, request).toBe(true)
      if (answer.status === 401 && needsSession) member = {...member, ...(await shop.newUser())}
    }

    // What was accepted must not break a later read or job either.
    for (const {path: list} of method === 'GET' ? [] : lists) {
      expect((await member.get(list)).status, list).toBeLessThan(500)
    }
    expect((await anyMember.get('/me')).status).toBe(200)
    await shop.runJobs()
    expect(errors.mock.calls.filter(([, message]) => message === 'job failed')).toEqual([])
  },
  60_000 + numRuns * 200
)
