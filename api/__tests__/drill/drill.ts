import {setTimeout as sleep} from 'node:timers/promises'

import {startSession} from '../../src/accounts/sessions'
import {users} from '../../src/accounts/tables'
import type {Db} from '../../src/db/database'
import {openPostgres} from '../../src/db/postgres'
import {seedContent} from '../../src/stand-in/content/seedContent'
import {audit} from '../sales/audit'
import {buyer, Promises} from './buyer'
import {dice} from './dice'
import type {Guard} from './guards'
import {setStage, type Cleanup, type Stage} from './stage'
import {brokenPromises, unfinished} from './verdict'

const PURCHASES_PER_BUYER = 4
const BUYERS_AT_ONCE = 16
const BUYERS_PER_DELETION = 10
const PURCHASES_PER_FAULT = 25
const SETTLING_SECONDS = 60

export interface Plan {
  purchases: number
  seed: number
  without?: Guard
}

export async function runDrill(plan: Plan) {
  const cleanups: (() => unknown)[] = []
  try {
    return await drill(plan, (close) => cleanups.unshift(close))
  } finally {
    for (const close of cleanups) await close()
  }
}

async function drill(plan: Plan, atEnd: Cleanup) {
  const stage = await setStage(plan.seed, plan.without, atEnd)
  const {db, close} = await openPostgres(stage.databaseUrl)
  atEnd(close)
  await seedContent({db, now: () => new Date()})

  const promises = await storm(plan, stage, db)
  await stage.calm()
  let left = await unfinished(db, stage)
  for (let second = 0; left.length > 0 && second < SETTLING_SECONDS; second++) {
    await sleep(1000)
    left = await unfinished(db, stage)
  }

  const {orders} = stage.bank.ledger
  const {discrepancies, ...books} = await audit(db, orders)
  return {
    discrepancies: [...discrepancies, ...(await brokenPromises(db, promises)), ...left],
    figures: {
      ...stage.tally,
      orders: orders.length,
      refunds: orders.filter(({state}) => state === 'refunded').length,
      deletedAccounts: promises.deletedUsers.size,
      ...books,
    },
  }
}

async function storm({purchases, seed}: Plan, stage: Stage, db: Db) {
  const promises = new Promises()
  const sessions = await signUp(db, Math.ceil(purchases / PURCHASES_PER_BUYER))
  const queue = sessions.entries()
  const strikes: Promise<void>[] = []
  let started = 0

  /** Buyers go on during a fault, but never get two ahead, so a slow machine skips none. */
  async function nextPurchase() {
    if (++started % PURCHASES_PER_FAULT === 0) {
      const count = strikes.length
      strikes.push(Promise.all(strikes).then(() => stage.strike(count)))
    }
    await strikes.at(-2)
  }

  async function shop() {
    for (const [index, session] of queue) {
      const luck = dice(seed, `buyer ${index}`)
      const {purchase, deleteAccount} = buyer(stage, session, luck, promises)
      for (let count = 0; count < PURCHASES_PER_BUYER && started < purchases; count++) {
        await nextPurchase().then(purchase)
      }
      if (index % BUYERS_PER_DELETION === 0) await deleteAccount()
    }
  }

  const ends = await Promise.allSettled(Array.from({length: BUYERS_AT_ONCE}, shop))
  // Even after a buyer's failure, so that no server is started after the cleanup.
  await Promise.all(strikes)
  for (const end of ends) if (end.status === 'rejected') throw end.reason
  return promises
}

/** Straight into the database: hashing passwords would take longer than the drill. */
async function signUp(db: Db, count: number) {
  const createdAt = new Date()
  const people = Array.from({length: count}, (_, index) => ({
    email: `buyer${index}@example.com`,
    displayName: 'Ime Prezime',
    language: 'en' as const,
    createdAt,
  }))
  const rows = await db.insert(users).values(people).returning()
  return Promise.all(rows.map((user) => startSession(db, user, createdAt)))
}
