import {existsSync} from 'node:fs'
import {join} from 'node:path'

import {readEnvironment} from '@roadside/core/settings'
import {Option} from 'commander'

import type {Database, Db} from '../db/database'
import {openEmbedded} from '../db/embedded'
import {driverError, isOutage} from '../db/errors'
import {openForCommand} from '../db/postgres'
import {OperatorError} from '../operatorError'
import {databaseUrl} from '../settings/rules'

export interface DatabaseChoice {
  data?: string
}

export const demoFolderOption = (): Option =>
  new Option('--data <folder>', 'use the folder of a stopped demo, such as .data, not DATABASE_URL')

// The demo's folder is never the fallback: a forgotten DATABASE_URL would look like a success.
function open({data}: DatabaseChoice): Promise<Database> {
  if (data === undefined) {
    const url = readEnvironment(process.env, (read) => read.optional('DATABASE_URL', databaseUrl))
    if (url) return openForCommand(url)
    throw new OperatorError('Set DATABASE_URL, or name a demo’s folder, as in --data .data')
  }
  const folder = join(data, 'database')
  if (existsSync(folder)) return openEmbedded({folder})
  throw new OperatorError(`${data} holds no demo database. "roadside demo" makes one.`)
}

export async function withDatabase<Result>(
  choice: DatabaseChoice,
  use: (db: Db) => Promise<Result>
): Promise<Result> {
  const {db, close} = await open(choice)
  try {
    return await use(db)
  } catch (error) {
    if (!isOutage(error)) throw error
    const {message} = Object(driverError(error))
    throw new OperatorError(`The database was lost or refused the work (${message}). Try again.`)
  } finally {
    await close()
  }
}
