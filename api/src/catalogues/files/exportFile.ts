import type {Catalogue} from '@roadside/core/content/definition'
import * as z from 'zod/mini'

import {toCsv, type Cell} from '../../csv'
import type {Db} from '../../db/database'
import {readRows} from '../store'
import {columnsOf, type Sheet} from './columns'

type FileRecord = Record<string, unknown>

/** Every item, also those that have ended, as an import reads them. */
async function fileRecords(db: Db, catalogue: Catalogue): Promise<FileRecord[]> {
  const rows = await readRows(db, catalogue)
  return rows.map(({item}) => z.encode(catalogue.stored, item) as FileRecord)
}

export async function exportJson(db: Db, catalogue: Catalogue): Promise<string> {
  return `${JSON.stringify(await fileRecords(db, catalogue), null, 2)}\n`
}

export async function exportCsv(db: Db, catalogue: Catalogue, sheet: Sheet): Promise<string> {
  const columns = columnsOf(sheet)
  const rows = (await fileRecords(db, catalogue)).map((item) =>
    columns.map(
      ({field, language}): Cell => (language ? Object(item[field])[language] : item[field]) ?? null
    )
  )
  return toCsv(
    columns.map(({name}) => name),
    rows
  )
}
