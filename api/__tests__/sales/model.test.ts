import {addDays, addYear, HOUR_MS} from '@roadside/core/calendar'
import fc from 'fast-check'
import {expect, test} from 'vitest'

import type {Member} from '../support/client'
import {audit} from './audit'
import {Attempt, Purchase} from './model'
import {shopForFile} from './shop'

const shop = await shopForFile()

interface World {
  buyer: Member
  purchases: Purchase[]
  deleted: boolean
}

const attemptsIn = ({purchases}: World) => purchases.flatMap(({attempts}) => attempts)
const stateOf = ({checkout}: Attempt) => shop.orderOf(checkout).state
/** Counting back from the newest, so that small numbers keep one story going. */
const pick = <Item>(items: Item[], back: number) => items.at(-1 - (back % items.length))

async function pay({buyer}: World, purchase: Purchase) {
  const {policyId, policyStatus, open} = purchase
  const input = policyId
    ? {purpose: 'insurance', policyId, secondPolicy: false}
    : shop.membershipBody()
  const {status, body} = await buyer.post('/payments', input)
  const isOver = policyId && ['paid', 'cancelled'].includes(policyStatus)
  const isRefused =
    isOver || (!open && !purchase.rivals.every((rival) => rival.open?.giveUp() ?? true))
  expect(status).toBe(isRefused ? 409 : 201)
  if (open) expect(body).toEqual(open.checkout)
  else if (!isRefused) purchase.attempts.push(new Attempt(body))
}

/** Join on a screen that has not heard of any year bought since. */
async function joinAgain(world: World) {
  if (!world.purchases.some(({policyId, timesPaid}) => !policyId && timesPaid > 0)) return
  const order = {...shop.membershipBody(), validTo: addYear(addDays(shop.today(), -1))}
  expect((await world.buyer.post('/payments', order)).body.type).toBe('/problems/period-changed')
}

async function withdraw({buyer}: World, {policyId, attempts}: Purchase) {
  if (!policyId) return
  const paid = attempts.find((one) => one.boughtSomething)
  expect((await buyer.post(`/policies/${policyId}/withdraw`)).status).toBe(paid ? 200 : 409)
  if (!paid) return
  paid.status = 'refunded'
  expect(stateOf(paid)).toBe('refunded')
}

async function cancelPayment({buyer}: World, purchase: Purchase, back: number) {
  const attempt = pick(purchase.attempts, back)
  if (!attempt) return
  const {status} = await buyer.post(`/payments/${attempt.checkout.paymentId}/cancel`)
  expect(status).toBe(attempt.giveUp() ? 200 : 409)
}

async function cancelPolicy({buyer}: World, purchase: Purchase) {
  if (!purchase.policyId) return
  const {status} = await buyer.post(`/policies/${purchase.policyId}/cancel`)
  purchase.cancelled ||= purchase.timesPaid === 0 && (purchase.open?.giveUp() ?? true)
  expect(status).toBe(purchase.cancelled ? 200 : 409)
}

async function deleteAccount(world: World) {
  expect((await world.buyer.delete('/me')).status).toBe(204)
  world.deleted = true
  for (const {open} of world.purchases) if (open) open.status = 'failed'
}

const press =
  (button: Parameters<typeof shop.bank.press>[1]) =>
  async (_: World, {attempts}: Purchase, back: number) => {
    const attempt = pick(attempts, back)
    if (!attempt) return
    await shop.bank.press(attempt.checkout.redirectUrl, button)
    attempt.reports.push(shop.reportOn(attempt.checkout))
  }

async function deliver(attempt: Attempt, report = shop.reportOn(attempt.checkout)) {
  attempt.hear(report.state, stateOf(attempt))
  expect((await shop.deliver(report)).status).toBe(204)
  attempt.reports.push(shop.reportOn(attempt.checkout))
}

async function callback(_: World, {attempts}: Purchase, back: number, age: number) {
  const attempt = pick(attempts, back)
  if (attempt) await deliver(attempt, pick(attempt.reports, age))
}

async function timeout(world: World) {
  shop.clock.advance(2 * HOUR_MS)
  for (const attempt of attemptsIn(world)) {
    if (attempt.status !== 'captured') attempt.hear(stateOf(attempt), stateOf(attempt))
  }
  await shop.runJobs()
}

const BY_THE_BUYER = {pay, joinAgain, withdraw, cancelPayment, cancelPolicy, deleteAccount}
const STEPS = {
  ...BY_THE_BUYER,
  approve: press('approved'),
  refuse: press('refused'),
  slow: press('slow'),
  refund: press('refund'),
  callback,
  timeout,
}
const WEIGHTS: Record<keyof typeof STEPS, number> = {
  pay: 14,
  joinAgain: 2,
  withdraw: 3,
  approve: 10,
  refuse: 4,
  slow: 3,
  refund: 3,
  callback: 12,
  cancelPayment: 5,
  cancelPolicy: 1,
  timeout: 2,
  deleteAccount: 1,
}

const mostlyZero = fc.constantFrom(0, 0, 0, 1, 2, 3)
const step = fc.record({
  name: fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({
      weight,
      arbitrary: fc.constant(name as keyof typeof STEPS),
    }))
  ),
  purchase: fc.constantFrom(0, 0, 1, 2, 2),
  back: mostlyZero,
  age: mostlyZero,
})

async function expectTheModel(world: World) {
  for (const purchase of world.purchases) purchase.replaceRivals()
  if (world.deleted) return
  const read = async (path: string) => (await world.buyer.get(path)).body
  const listed: {id: string; status: string}[] = await read('/payments')
  expect(Object.fromEntries(listed.map(({id, status}) => [id, status]))).toEqual(
    Object.fromEntries(attemptsIn(world).map(({checkout, status}) => [checkout.paymentId, status]))
  )
  for (const {policyId, policyStatus, timesPaid} of world.purchases) {
    if (policyId) expect((await read(`/policies/${policyId}`)).status).toBe(policyStatus)
    else expect(yearsLeft(await read('/me/membership'))).toBe(timesPaid)
  }
}

function yearsLeft(card: {status: string; validTo: string} | null) {
  if (card?.status !== 'active') return 0
  return Number(card.validTo.slice(0, 4)) - Number(shop.today().slice(0, 4))
}

test('in any order of events, the money kept equals what was issued', async () => {
  const seen = new Set<string>()
  const story = fc.asyncProperty(fc.array(step, {minLength: 20, maxLength: 40}), async (steps) => {
    const buyer = await shop.newUser()
    const startDate = addDays(shop.today(), 30)
    const older = new Purchase((await shop.draft(buyer, {startDate, insuredName: 'Drugo Ime'})).id)
    const newer = new Purchase((await shop.draft(buyer, {startDate})).id)
    ;[older.rivals, newer.rivals] = [[newer], [older]]
    const world = {buyer, purchases: [older, newer, new Purchase()], deleted: false}
    await pay(world, newer)

    for (const {name, purchase, back, age} of steps) {
      if (world.deleted && name in BY_THE_BUYER) continue
      await STEPS[name](world, world.purchases[purchase]!, back, age)
      await expectTheModel(world)
    }

    // Only its callback tells of a refund made at the gateway, which repeats it until it arrives.
    await timeout(world)
    for (const attempt of attemptsIn(world)) {
      if (stateOf(attempt) === 'refunded') await deliver(attempt)
      seen.add(
        [attempt.status, attempt.boughtSomething ? 'after issue' : 'with no issue'].join(' ')
      )
    }
    await expectTheModel(world)
    expect((await audit(shop.db, shop.bank.ledger.orders)).discrepancies).toEqual([])
  })
  await fc.assert(story, {
    seed: Number(process.env.SEED ?? 2027),
    numRuns: Number(process.env.RUNS ?? 30),
  })

  expect([...seen].sort()).toEqual([
    'captured after issue',
    'failed with no issue',
    'refunded after issue',
    'refunded with no issue',
  ])
}, 900_000)
