import type {Socket} from 'node:net'

import {sql} from 'drizzle-orm'

import {OperatorError} from '../operatorError'
import type {Database, Db} from './database'
import {driverError} from './errors'
import {BACK_OFFICE, COMMAND, DRIVERS} from './limits'
import {migrate} from './migrate'
import {openPool} from './pool'

const TLS_ADVICE =
  'Across a network it needs TLS with a trusted certificate. Name your own authority with ' +
  '?sslrootcert=FILE, or go without TLS with ?sslmode=disable.'

/** Another encoding would start well, and then fail on the first Cyrillic letter that it stores. */
async function requireUtf8(db: Db): Promise<void> {
  const {rows} = await db.execute<{server_encoding: string}>(sql`show server_encoding`)
  const encoding = rows[0]?.server_encoding
  if (encoding === 'UTF8') return
  throw new OperatorError(
    `The database is in ${encoding}. Make one with: createdb --encoding=UTF8 --template=template0`
  )
}

/** The migrated database, for a command: its statements may take as long as they need. */
export async function openForCommand(url: string): Promise<Database> {
  let database: Database | undefined
  try {
    database = openPool(url, COMMAND)
    await requireUtf8(database.db)
    await migrate(database.db)
    return database
  } catch (error) {
    await database?.close()
    if (error instanceof OperatorError) throw error
    const {message, code} = Object(driverError(error))
    const advice = /SSL|certificate/.test(message) ? `\n${TLS_ADVICE}` : ''
    throw new OperatorError(`Cannot open the database of DATABASE_URL: ${message || code}${advice}`)
  }
}

/** The migrated database, for a server: every wait is bounded. */
export async function openPostgres(url: string): Promise<Required<Database>> {
  await (await openForCommand(url)).close()
  const sockets = new Set<Socket>()
  const drivers = openPool(url, DRIVERS, sockets)
  const backOffice = openPool(url, BACK_OFFICE, sockets)
  return {
    db: drivers.db,
    backOffice: backOffice.db,
    close: async () => void (await Promise.all([drivers.close(), backOffice.close()])),
  }
}
