import {randomUUID} from 'node:crypto'

import {HOUR_MS, MINUTE_MS} from '@roadside/core/calendar'
import {and, eq, inArray, lte, sql, type SQL} from 'drizzle-orm'
import type {FastifyBaseLogger} from 'fastify'

import type {Db} from '../db/database'
import {jobs} from './tables'

/** The job is stored in `tx`, so it runs only if that transaction commits. */
export type Enqueue<Payload> = (tx: Db, payload: Payload) => Promise<void>

/** A job waits only for those of its own lane, so slow mail holds up no money and reminders no link. */
export type Lane = 'payments' | 'links' | 'receipts' | 'unhurried'

interface Kind {
  lane: Lane
  run(payload: unknown): Promise<void>
  everyMs?: number
}
type Job = typeof jobs.$inferSelect

/**
 * After this long a job is taken over, from a server that died or never heard that it had it. A
 * mail would then go twice, while two sweeps of the payments do no harm and buyers wait for one.
 */
const leaseMs = (lane?: Lane): number => (lane === 'payments' ? 10_000 : 2 * MINUTE_MS)
const FIRST_RETRY_MS = 5000
/** With retries doubling up to an hour apart, this is about three days. */
const MAX_ATTEMPTS = 80

/**
 * Durable work, shared by all servers on the database. One server runs a job at a time; it runs
 * again if it throws or its server dies, so a handler must be safe to repeat.
 *
 * pg-boss would do this too, but it declares Node 22 and migrates a schema of its own, outside
 * the database's format version.
 */
export class Jobs {
  private readonly kinds = new Map<string, Kind>()
  /** Jobs that ended while the database was away, each with its wait. Untold, it would run them again. */
  private readonly unreleased = new Map<Job, number | undefined>()
  private scheduled = false

  constructor(
    private readonly db: Db,
    private readonly log: FastifyBaseLogger,
    /** In place of the database's clock, which is the only one that all servers agree on. */
    private readonly now?: () => Date
  ) {}

  /** The payload is stored as JSON. */
  define<Payload extends object>(
    name: string,
    lane: Lane,
    run: (payload: Payload) => Promise<void>
  ): Enqueue<Payload> {
    this.kinds.set(name, {lane, run})
    return (tx, payload) => this.enqueue(tx, name, payload)
  }

  /** For code that cannot be handed what `define` returned. */
  async enqueue(tx: Db, name: string, payload: object): Promise<void> {
    await tx.insert(jobs).values({id: randomUUID(), name, payload, runAt: this.after(0)})
  }

  /** Runs at the first start, and from then on `everyMs` after each run ends. */
  every(name: string, lane: Lane, everyMs: number, run: () => Promise<void>): void {
    this.kinds.set(name, {lane, run, everyMs})
  }

  /** Runs the job that has been due longest, in that lane or in any. False if none is due. */
  async runNext(lane?: Lane): Promise<boolean> {
    await this.scheduleRecurring()
    for (const [job, waitMs] of this.unreleased) await this.release(job, waitMs)
    const job = await this.claim(lane)
    const kind = job && this.kinds.get(job.name)
    if (!kind) return false
    let waitMs = kind.everyMs
    try {
      await kind.run(job.payload)
    } catch (err) {
      if (job.attempts < MAX_ATTEMPTS) {
        waitMs ??= Math.min(FIRST_RETRY_MS * 2 ** (job.attempts - 1), HOUR_MS)
      }
      const outcome = waitMs === undefined ? 'job failed for the last time' : 'job failed'
      this.log.error({err, job: job.name, attempts: job.attempts}, outcome)
    }
    await this.release(job, waitMs).catch((error: unknown) => {
      this.unreleased.set(job, waitMs)
      throw error
    })
    return true
  }

  private async scheduleRecurring(): Promise<void> {
    if (this.scheduled) return
    for (const [name, {everyMs}] of this.kinds) {
      if (everyMs === undefined) continue
      const job = {id: name, name, payload: {}, runAt: this.after(0)}
      await this.db.insert(jobs).values(job).onConflictDoNothing()
    }
    this.scheduled = true
  }

  private async claim(lane?: Lane): Promise<Job | undefined> {
    const names = [...this.kinds]
      .filter(([, kind]) => !lane || kind.lane === lane)
      .map(([name]) => name)
    const due = this.db
      .select({id: jobs.id})
      .from(jobs)
      .where(and(lte(jobs.runAt, this.after(0)), inArray(jobs.name, names)))
      .orderBy(jobs.runAt)
      .limit(1)
      .for('update', {skipLocked: true})
    const [job] = await this.db
      .update(jobs)
      .set({runAt: this.after(leaseMs(lane)), attempts: sql`${jobs.attempts} + 1`})
      .where(eq(jobs.id, due))
      .returning()
    return job
  }

  private async release(job: Job, waitMs: number | undefined): Promise<void> {
    const stillOurs = and(eq(jobs.id, job.id), eq(jobs.attempts, job.attempts))
    if (waitMs === undefined) await this.db.delete(jobs).where(stillOurs)
    else
      await this.db
        .update(jobs)
        .set({runAt: this.after(waitMs)})
        .where(stillOurs)
    this.unreleased.delete(job)
  }

  /** A time on the jobs' clock, for other work that any server may take up. */
  after(ms: number): SQL {
    // Cut to the column's precision, which would otherwise round a job into the future.
    const now = this.now?.().toISOString() ?? sql`date_trunc('milliseconds', statement_timestamp())`
    return sql`(${now}::timestamptz + ${`${ms} milliseconds`}::interval)`
  }
}
