import {sql} from 'drizzle-orm'
import {readMigrationFiles} from 'drizzle-orm/migrator'

import {OperatorError} from '../operatorError'
import {packagedPath} from '../paths'
import type {Db} from './database'

const MIGRATION_LOCK = 1987

/**
 * Brings the database to this release's format, whose version is its number of migrations.
 * Drizzle's own migrator takes no lock and would open a newer release's database.
 */
export async function migrate(db: Db): Promise<void> {
  const migrations = readMigrationFiles({migrationsFolder: packagedPath('migrations')})
  await db.transaction(async (tx) => {
    await tx.execute(sql`set local statement_timeout = 0`)
    await tx.execute(sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`)
    await tx.execute(sql`create table if not exists format_versions (version integer primary key)`)
    const {rows: applied} = await tx.execute(sql`select version from format_versions`)
    if (applied.length > migrations.length) {
      throw new OperatorError(
        `The database has format version ${applied.length}, and this release knows only up to ` +
          `${migrations.length}. Run the newer release, or restore a backup made by this one.`
      )
    }
    for (const [index, migration] of migrations.entries()) {
      if (index < applied.length) continue
      for (const statement of migration.sql) await tx.execute(sql.raw(statement))
      await tx.execute(sql`insert into format_versions values (${index + 1})`)
    }
  })
}
