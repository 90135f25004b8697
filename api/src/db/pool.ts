import {Socket} from 'node:net'
import {promisify} from 'node:util'

import {drizzle} from 'drizzle-orm/node-postgres'
import pg from 'pg'

import {DRIZZLE_OPTIONS, type Database, type Db} from './database'
import {isOutage} from './errors'
import {IDLE_CONNECTION_MS, IDLE_TRANSACTION_MS, silenceLimit, type Limits} from './limits'

const LOOPBACK = ['localhost', '127.0.0.1', '::1']

/** By the host that `pg` would use, which a query parameter or PGHOST can name too. */
function isOnThisMachine(url: string): boolean {
  const {host} = new pg.Client(url)
  return host.startsWith('/') || LOOPBACK.includes(host)
}

/**
 * In a failover every connection goes silent without closing. The first to be noticed ends all of
 * `open`, or each would hold up a request of its own before it left its pool.
 */
function watchedSocket(open: Set<Socket>, silenceMs: number): Socket {
  const socket = new Socket().once('close', () => open.delete(socket))
  open.add(socket)
  return socket.setTimeout(silenceMs, () => {
    const error = Object.assign(new Error('The database went silent'), {code: 'ETIMEDOUT'})
    for (const each of open) each.destroy(error)
  })
}

const over = (client: object): Db =>
  drizzle({client: client as pg.Client, ...DRIZZLE_OPTIONS}) as unknown as Db

/**
 * Asks through a callback, as the pool does. V8 puts the closure of `pg`'s own promise in the old
 * heap, where it keeps every statement and answer of an import until the next full collection.
 */
function sparing(client: pg.PoolClient): object {
  const query = promisify<pg.QueryConfig, unknown[], pg.QueryResult>(client.query.bind(client))
  return {
    query: (config: pg.QueryConfig, values: unknown[]) =>
      query(config, values).catch((error: Error) => {
        // It would otherwise lead to the socket, and not to the caller.
        Error.captureStackTrace(error)
        throw error
      }),
  }
}

/** Pools that are given the same `sockets` give up on a silent database together. */
export function openPool(url: string, limits: Limits, sockets = new Set<Socket>()): Database {
  const pool = new pg.Pool({
    connectionString: url,
    // An `sslmode` in the URL overrides this.
    ssl: isOnThisMachine(url) ? undefined : {rejectUnauthorized: true},
    stream: () => watchedSocket(sockets, silenceLimit(limits)),
    keepAlive: true,
    keepAliveInitialDelayMillis: IDLE_CONNECTION_MS,
    max: limits.connections,
    connectionTimeoutMillis: limits.connecting,
    idleTimeoutMillis: IDLE_CONNECTION_MS,
    statement_timeout: limits.statement,
    lock_timeout: limits.lock,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_MS,
  })
  // A lost connection fails its query and leaves the pool. With no listener, its error event would
  // also end the process.
  const ignore = (): void => {}
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore))

  const db = over(pool)
  // Drizzle's own never returns the connection if BEGIN fails, so restarts would drain the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect()
    try {
      const result = await over(sparing(client)).transaction(work, config)
      client.release()
      return result
    } catch (error) {
      // After an outage the connection may lead to a standby, so the next one is made anew.
      client.release(isOutage(error))
      throw error
    }
  }
  return {db, close: () => pool.end()}
}
