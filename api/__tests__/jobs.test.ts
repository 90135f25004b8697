import {DAY_MS, HOUR_MS, MINUTE_MS} from '@roadside/core/calendar'
import {sql} from 'drizzle-orm'
import {afterAll, beforeEach, expect, test, vi} from 'vitest'

import {Jobs} from '../src/jobs/jobs'
import {jobs as table} from '../src/jobs/tables'
import {freshDatabase} from './support/database'

const {db, close} = await freshDatabase()
afterAll(close)
beforeEach(() =>
  db
    .delete(table)
    .execute()
    .then(() => {})
)

let time = Date.parse('2027-03-05T10:00:00Z')
const log = {error: vi.fn()}
const newServer = () => new Jobs(db, log, () => new Date(time))
async function drain(jobs) {
  while (await jobs.runNext());
}

test('a job exists only if its transaction commits', async () => {
  const jobs = newServer()
  const run = vi.fn()
  const enqueue = jobs.define('greet', 'receipts', run)
  const rolledBack = db.transaction(async (tx) => {
    await enqueue(tx, {name: 'lost'})
    tx.rollback()
  })
  await expect(rolledBack).rejects.toThrow('Rollback')
  await enqueue(db, {name: 'kept'})
  await drain(jobs)
  expect(run.mock.calls).toEqual([[{name: 'kept'}]])
})

test('a failing job is retried ever more slowly, and given up after days', async () => {
  const jobs = newServer()
  const run = vi.fn().mockRejectedValue(new Error('down'))
  await jobs.define('fail', 'receipts', run)(db, {})
  const runsAfter = async (ms) => ((time += ms), await drain(jobs), run.mock.calls.length)
  expect([
    await runsAfter(0),
    await runsAfter(5000),
    await runsAfter(5000),
    await runsAfter(5000),
  ]).toEqual([1, 2, 2, 3])
  for (let hour = 0; hour < 80; hour++) await runsAfter(HOUR_MS)
  expect(await runsAfter(DAY_MS)).toBe(80)
  expect(log.error.mock.lastCall[1]).toBe('job failed for the last time')
})

test('two servers run each job once, and a recurring one once a period', async () => {
  const servers = [newServer(), newServer()]
  const [seen, tick] = [[], vi.fn()]
  const [enqueue] = servers.map((jobs) =>
    jobs.define('count', 'receipts', async ({index}) => void seen.push(index))
  )
  for (const jobs of servers) jobs.every('tick', 'receipts', HOUR_MS, tick)
  const indexes = [...Array(30).keys()]
  for (const index of indexes) await enqueue(db, {index})

  await Promise.all([...servers, ...servers].map(drain))
  expect(seen.sort((a, b) => a - b)).toEqual(indexes)
  time += HOUR_MS
  await Promise.all(servers.map(drain))
  expect(tick).toHaveBeenCalledTimes(2)
})

test.each([
  ['receipts', 2 * MINUTE_MS],
  ['payments', 10_000],
])("another server takes over a dead server's job among the %s", async (lane, leaseMs) => {
  const [dead, alive] = [newServer(), newServer()]
  const hang = vi.fn(() => new Promise(() => {}))
  const run = vi.fn()
  alive.define('work', lane, run)
  await dead.define('work', lane, hang)(db, {})
  void dead.runNext(lane)
  await vi.waitFor(() => expect(hang).toHaveBeenCalled(), 20_000)

  time += leaseMs - 1
  expect(await alive.runNext()).toBe(false)
  time += 1
  await drain(alive)
  expect(run).toHaveBeenCalledOnce()
})

test('a job that ends while the database is away does not run again', async () => {
  const jobs = newServer()
  const rename = (from, to) => db.execute(sql.raw(`alter table ${from} rename to ${to}`))
  const run = vi.fn(() => rename('jobs', 'away'))
  await jobs.define('send', 'receipts', run)(db, {})
  await expect(jobs.runNext()).rejects.toThrow()
  await rename('away', 'jobs')
  time += HOUR_MS
  await drain(jobs)
  expect(run).toHaveBeenCalledOnce()
})
