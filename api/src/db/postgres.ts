import {drizzle} from 'drizzle-orm/node-postgres'
import pg from 'pg'

import {DRIZZLE_OPTIONS, type Database, type Db} from './database'
import {migrate} from './migrate'

export async function openPostgres(url: string): Promise<Database> {
  const pool = new pg.Pool({connectionString: url, max: 10, connectionTimeoutMillis: 5000})
  // A lost connection fails its query and leaves the pool. Unheard, it would also end the process.
  const ignore = (): void => {}
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore))
  const db = drizzle(pool, DRIZZLE_OPTIONS) as unknown as Db
  try {
    await migrate(db)
  } catch (error) {
    await pool.end()
    throw error
  }
  return {db, close: () => pool.end()}
}
