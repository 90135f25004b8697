import {sql} from 'drizzle-orm'
import {drizzle} from 'drizzle-orm/node-postgres'
import pg from 'pg'

import {OperatorError} from '../operatorError'
import {DRIZZLE_OPTIONS, type Database, type Db} from './database'
import {driverError} from './errors'
import {migrate} from './migrate'

const over = (client: pg.Pool | pg.PoolClient): Db =>
  drizzle(client, DRIZZLE_OPTIONS) as unknown as Db

/** Another encoding would start well, and then fail on the first Cyrillic letter that it stores. */
async function requireUtf8(db: Db): Promise<void> {
  const {rows} = await db.execute<{server_encoding: string}>(sql`show server_encoding`)
  const encoding = rows[0]?.server_encoding
  if (encoding === 'UTF8') return
  throw new OperatorError(
    `The database is in ${encoding}. Make one with: createdb --encoding=UTF8 --template=template0`
  )
}

export async function openPostgres(url: string): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    max: 10,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
  })
  // A lost connection fails its query and leaves the pool. With no listener, its error event would
  // also end the process.
  const ignore = (): void => {}
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore))

  const db = over(pool)
  // Drizzle's own never returns the connection if BEGIN fails, so restarts would drain the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect()
    return over(client)
      .transaction(work, config)
      .finally(() => client.release())
  }

  try {
    await requireUtf8(db)
    await migrate(db)
  } catch (error) {
    await pool.end()
    if (error instanceof OperatorError) throw error
    const {message, code} = Object(driverError(error))
    throw new OperatorError(`Cannot open the database of DATABASE_URL: ${message || code}`)
  }
  return {db, close: () => pool.end()}
}
