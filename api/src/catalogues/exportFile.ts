import type {Fields} from '@roadside/core/content/changes'
import type {Catalogue} from '@roadside/core/content/definition'

import {toCsv, type Cell} from '../csv'
import type {Db} from '../db/database'
import {columnsOf, type Column} from '../files/columns'
import {EXPORT_MARK, writeMark} from './exportMark'
import {readExtent, readRows} from './store'
import {fieldsOf, versionOf} from './versions'

/** Every item, also those that have ended, as an import reads them. */
async function fileRecords(db: Db, catalogue: Catalogue): Promise<Fields[]> {
  const {extent, rows} = await db.transaction(
    async (tx) => ({extent: await readExtent(tx, catalogue), rows: await readRows(tx, catalogue)}),
    {isolationLevel: 'repeatable read'}
  )
  return rows.map(({item}) => ({
    ...fieldsOf(catalogue, item),
    [EXPORT_MARK]: writeMark({...extent, version: versionOf(catalogue, item)}),
  }))
}

export async function exportJson(db: Db, catalogue: Catalogue): Promise<string> {
  return `${JSON.stringify(await fileRecords(db, catalogue), null, 2)}\n`
}

export async function exportCsv(db: Db, catalogue: Catalogue): Promise<string> {
  const columns: Column[] = [
    ...columnsOf(catalogue.stored),
    {name: EXPORT_MARK, field: EXPORT_MARK},
  ]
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
