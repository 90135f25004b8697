/** How long one kind of work may wait, in milliseconds. Zero is no limit. */
export interface Limits {
  connections: number
  /** For a free or a new connection. */
  connecting: number
  statement: number
  lock: number
}

/** What drivers wait for. The app gives up after 10 seconds. */
export const DRIVERS: Limits = {connections: 10, connecting: 5000, statement: 5000, lock: 3000}

/** Imports, the console and housekeeping. An edit may have to wait for a whole import. */
export const BACK_OFFICE: Limits = {
  connections: 4,
  connecting: 60_000,
  statement: 60_000,
  lock: 60_000,
}

/** Migrations and commands, whose work grows with the data, and which someone can stop. */
export const COMMAND: Limits = {connections: 2, connecting: 5000, statement: 0, lock: 0}

/** PostgreSQL ends a transaction that sends nothing for this long, and so frees its locks. */
export const IDLE_TRANSACTION_MS = 8000

/** An unused connection is closed after this long, before it could count as silent. */
export const IDLE_CONNECTION_MS = 5000

/** A working database has answered or cancelled a statement by then. Zero is no limit. */
export const silenceLimit = ({statement}: Limits): number => statement && statement + 2000
