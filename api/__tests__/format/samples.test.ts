// Each sample holds the rows of a database in one format, and what the API answered from them.
// Every later release must give the same answers.
import {CATALOGUES} from '@roadside/core/content/registry'
import {sql} from 'drizzle-orm'
import {readMigrationFiles} from 'drizzle-orm/migrator'
import {describe, expect, test} from 'vitest'

import {exportJson} from '../../src/catalogues/exportFile'
import {importFile} from '../../src/catalogues/importFile'
import {migrate} from '../../src/db/migrate'
import {packagedPath} from '../../src/paths'
import {appForFile} from '../support/app'
import {PASSWORD} from '../support/client'
import {everyRow, freshDatabase} from '../support/database'
import VERSION_1 from './version-1.json'
import VERSION_2 from './version-2.json'

const SAMPLES = [VERSION_1, VERSION_2]
const MIGRATIONS = readMigrationFiles({migrationsFolder: packagedPath('migrations')})

async function restore(tx, sample, version) {
  for (const statement of [
    'drop schema public cascade',
    'create schema public',
    'create table format_versions (version integer primary key)',
    ...MIGRATIONS.slice(0, version).flatMap((migration) => migration.sql),
    // Policies and payments refer to each other, so no order of loading satisfies the foreign keys.
    'set local session_replication_role = replica',
  ]) {
    await tx.execute(sql.raw(statement))
  }
  for (const [name, rows] of Object.entries(sample.tables)) {
    const table = sql.identifier(name)
    const columns = sql.join(Object.keys(rows[0]).map(sql.identifier), sql`, `)
    await tx.execute(sql`insert into ${table} (${columns}) overriding system value select ${columns}
      from jsonb_populate_recordset(null::${table}, ${JSON.stringify(rows)}::text::jsonb)`)
  }
  for (const [name, value] of Object.entries(sample.sequences)) {
    await tx.execute(sql`select setval(${name}, ${value})`)
  }
}

test('every format has a sample', () => {
  expect(SAMPLES).toHaveLength(MIGRATIONS.length)
})

describe.each(SAMPLES.map((sample, index) => [index + 1, sample]))(
  'version %i',
  async (version, sample) => {
    const database = await freshDatabase()
    await database.db.transaction((tx) => restore(tx, sample, version))
    const loaded = await everyRow(database.db)
    await migrate(database.db)

    const app = await appForFile({database, now: sample.now})
    const member = app.withToken(sample.token)
    const {email} = sample.answers['/me']

    test('has rows in every table of its format', () => {
      expect(Object.keys(loaded).filter((name) => loaded[name].length === 0)).toEqual([])
    })

    test.each(Object.entries(sample.answers))('%s answers as it did', async (path, answer) => {
      expect((await member.get(path)).body).toMatchObject(answer)
    })

    const stocked = CATALOGUES.filter(({name}) =>
      sample.tables.catalogue_items.some(({catalogue}) => catalogue === name)
    )
    test.each(stocked)('importing $name as it was stored changes nothing', async (catalogue) => {
      const rows = JSON.parse(await exportJson(app.db, catalogue))
      const unmarked = rows.map((row) => ({...row, exportMark: undefined}))
      const options = {author: {kind: 'import', name: null}, now: app.services.now(), dryRun: true}
      for (const file of [rows, unmarked]) {
        const report = await importFile(
          app.db,
          catalogue,
          Buffer.from(JSON.stringify(file)),
          options
        )
        expect(report).toMatchObject({preview: [], unchanged: rows.length})
      }
    })

    test('the waiting mail is sent', async () => {
      await app.runJobs()
      expect(app.mails).toContainEqual({to: email, subject: 'Порука на чекању', text: 'Текст'})
    })

    test('the password and the reset link still work', async () => {
      expect((await app.guest.post('/auth/session', {email, password: PASSWORD})).status).toBe(200)
      const reset = {token: sample.resetToken, password: 'a new password'}
      expect((await app.guest.post('/auth/password-reset/confirm', reset)).status).toBe(200)
    })
  }
)
