import {randomUUID} from 'node:crypto'

import {sql} from 'drizzle-orm'
import pg from 'pg'

import type {Database, Db} from '../../src/db/database'
import {openEmbedded} from '../../src/db/embedded'
import {openPostgres} from '../../src/db/postgres'
import {EMPTY_CLUSTER} from './emptyCluster'

const serverUrl = process.env.TEST_DATABASE_URL ?? ''

/** For `describe.runIf`: races and second processes need more than PGlite's one connection. */
export const onPostgres = serverUrl !== ''

async function administer(statement: string) {
  const client = new pg.Client(serverUrl)
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

/** An empty database on the PostgreSQL server of TEST_DATABASE_URL. */
export async function createPostgresDatabase(options = '') {
  const name = `test_${randomUUID().replaceAll('-', '')}`
  await administer(`create database ${name} ${options}`)
  const url = Object.assign(new URL(serverUrl), {pathname: name}).href
  return {url, drop: () => administer(`drop database ${name} with (force)`)}
}

/** Migrated and empty. `url` is there on PostgreSQL only. */
export async function freshDatabase(): Promise<Database & {url?: string}> {
  if (!onPostgres) return openEmbedded({template: EMPTY_CLUSTER})
  const {url, drop} = await createPostgresDatabase()
  const database = await openPostgres(url)
  return {...database, url, close: () => database.close().then(drop)}
}

/** Every table's rows as JSON, by table name. */
export async function everyRow(db: Db) {
  const tables = await db.execute<{name: string}>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`
  )
  const content: Record<string, object[]> = {}
  for (const {name} of tables.rows) {
    const {rows} = await db.execute<{row: object}>(
      sql`select to_jsonb(t) as row from ${sql.identifier(name)} t order by 1`
    )
    content[name] = rows.map(({row}) => row)
  }
  return content
}
