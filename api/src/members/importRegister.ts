import {isDeepStrictEqual} from 'node:util'

import type {Day} from '@roadside/core/calendar'
import {refusal} from '@roadside/core/refusal'
import {sql} from 'drizzle-orm'

import type {Db} from '../db/database'
import type {Entry} from '../files/layout'
import {RecordFile} from '../files/recordFile'
import {RefusedFile} from '../files/refusals'
import {followRegister} from './followRegister'
import {REGISTER_LAYOUT} from './registerLayout'
import {memberRegister, type RegisterRow} from './tables'

const IMPORT_LOCK = 1988
const MAX_LISTED = 1000

const LOST_ZEROS = refusal('register.lostZeros', {
  sr: 'Броју недостају нуле на почетку, које програм за табеле брише ако колона није текст. У евиденцији стоји:',
  en: 'The number has lost its leading zeros, which a spreadsheet drops unless the column is text. The register has:',
})

export interface RegisterOptions {
  /** Also removes the rows that the file lacks, except linked ones. */
  remove?: boolean
  dryRun?: boolean
  today: Day
  onProgress?: (row: number) => void
}

export interface RegisterReport {
  /** The first of their numbers. A whole register's would stay in memory to the end. */
  added: string[]
  changed: string[]
  counts: {added: number; changed: number}
  unchanged: number
  /** Stored, not in the file, and linked to no account. */
  absent: string[]
  /** Never removed, so that a wrong file takes no one's card away. */
  absentButLinked: string[]
  ignoredColumns: string[]
}

/** One parameter for the whole batch: building a statement with thousands takes longer than running it. */
async function save(tx: Db, rows: RegisterRow[]): Promise<void> {
  if (rows.length === 0) return
  await tx.execute(sql`
    insert into member_register (member_number, name, tier, valid_to, email, birth_date)
    select * from json_to_recordset(${JSON.stringify(rows)}::text::json) as given
      ("memberNumber" text, name text, tier text, "validTo" date, email text, "birthDate" date)
    on conflict (member_number) do update set name = excluded.name, tier = excluded.tier,
      valid_to = excluded.valid_to, email = excluded.email, birth_date = excluded.birth_date`)
}

type Checked = Entry & {member: RegisterRow}

/** Notes the batch in `in_file`, not in memory, and gives the entries whose number was there already. */
async function noteNumbers(tx: Db, checked: Checked[]): Promise<Checked[]> {
  const numbers = sql.param(checked.map(({member}) => member.memberNumber))
  const {rows: noted} = await tx.execute<{file_row: number}>(sql`
    insert into in_file
    select number, file_row, (select true from member_register where member_number = number)
    from unnest(${numbers}::text[], ${sql.param(checked.map(({row}) => row))}::int[]) as given (number, file_row)
    order by file_row on conflict do nothing returning file_row`)
  const firsts = new Set(noted.map(({file_row}) => file_row))
  return checked.filter(({row}) => !firsts.has(row))
}

/** Counts the batch in the report, and gives the rows that differ. */
async function compare(tx: Db, checked: Checked[], report: RegisterReport): Promise<RegisterRow[]> {
  const numbers = sql.param(checked.map(({member}) => member.memberNumber))
  const rows = await tx
    .select()
    .from(memberRegister)
    .where(sql`${memberRegister.memberNumber} = any(${numbers}::text[])`)
  const stored = new Map(rows.map((row) => [row.memberNumber, row]))

  return checked.flatMap(({fields, member}) => {
    const old = stored.get(member.memberNumber)
    // An empty cell clears a value, but a column that the file leaves out does not.
    for (const column of ['email', 'birthDate'] as const) {
      if (old && !(column in Object(fields))) member[column] = old[column]
    }
    if (isDeepStrictEqual(old, member)) {
      report.unchanged++
      return []
    }
    const outcome = old ? 'changed' : 'added'
    if (report.counts[outcome]++ < MAX_LISTED) report[outcome].push(member.memberNumber)
    return [member]
  })
}

const IS_ABSENT = sql`not exists (select from in_file where number = member_number)`
const IS_LINKED = sql`exists (select from membership_years where card_number = member_number)`

async function refuseLostZeros(tx: Db): Promise<void> {
  const {rows} = await tx.execute<{row: number; value: string; hint: string; count: number}>(sql`
    select file_row as row, number as value, member_number as hint, (count(*) over ())::int as count
    from (select member_number from member_register where member_number like '0%' and ${IS_ABSENT}) stored
    join in_file on number = ltrim(member_number, '0') and was_stored is null
    order by file_row limit ${MAX_LISTED}`)
  if (!rows[0]) return
  const column = REGISTER_LAYOUT.key
  const refusals = rows.map(({row, value, hint}) => ({row, column, value, hint, cause: LOST_ZEROS}))
  throw new RefusedFile(refusals, rows[0].count)
}

/** Imports the whole file, or throws a `RefusedFile` and changes nothing. */
export async function importRegister(
  db: Db,
  bytes: Uint8Array,
  {remove, dryRun, today, onProgress}: RegisterOptions
): Promise<RegisterReport> {
  const file = await RecordFile.open(bytes, REGISTER_LAYOUT)
  const report: RegisterReport = {
    added: [],
    changed: [],
    counts: {added: 0, changed: 0},
    unchanged: 0,
    absent: [],
    absentButLinked: [],
    ignoredColumns: [],
  }

  return db.transaction(async (tx) => {
    await tx.execute(sql`set local statement_timeout = 0`)
    await tx.execute(sql`select pg_advisory_xact_lock(${IMPORT_LOCK})`)
    await tx.execute(sql`
      create temporary table in_file (number text primary key, file_row int, was_stored boolean)
      on commit drop`)
    for await (const batch of file.batches(tx)) {
      const checked = batch.flatMap((entry) => {
        const member = file.check(entry)
        return member ? [{...entry, member}] : []
      })
      for (const {row, member} of await noteNumbers(tx, checked))
        file.refuseRepeat(row, member.memberNumber)
      onProgress?.(batch.at(-1)?.row ?? 0)
      if (file.isRefused) continue
      const differing = await compare(tx, checked, report)
      if (!dryRun) await save(tx, differing)
    }
    // Without this the planner takes both tables for small, and compares every row with every other.
    await tx.execute(sql`analyze in_file, member_register`)
    await refuseLostZeros(tx)

    const {rows: absent} = await tx.execute<{number: string; linked: boolean}>(sql`
      select member_number as number, ${IS_LINKED} as linked
      from member_register where ${IS_ABSENT} order by 1`)
    for (const {number, linked} of absent)
      report[linked ? 'absentButLinked' : 'absent'].push(number)

    if (!dryRun) {
      await followRegister(tx, today)
      if (remove)
        await tx.execute(sql`delete from member_register where ${IS_ABSENT} and not ${IS_LINKED}`)
    }
    return {...report, ignoredColumns: file.ignoredColumns}
  })
}
