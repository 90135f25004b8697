import {pipeline} from 'node:stream/promises'
import {setImmediate as nextTurn} from 'node:timers/promises'

import type {Catalogue} from '@roadside/core/content/definition'
import {refusal} from '@roadside/core/refusal'
import {CsvError, parse} from 'csv-parse'

import {unguardFormulas} from '../../csv'
import {matchColumns, requireColumns, type Column, type Sheet} from './columns'
import type {ContentFile} from './contentFile'
import {RefusedFile} from './refusals'
import type {HeaderPlace} from './findHeader'
import {MAX_ITEMS, TOO_MANY_ITEMS} from './limits'

const STRAY_QUOTE = refusal('readCsv.strayQuote', {
  sr: 'Наводници нису исправни. Ћелија која их садржи ставља се под наводнике, а они у њој се удвајају.',
  en: 'A quotation mark is unclosed or out of place. A cell that holds one is quoted, with the mark doubled.',
})
const TOO_FEW_CELLS = refusal('readCsv.tooFewCells', {
  sr: 'Ред има мање ћелија него што има колона, па се не зна која недостаје.',
  en: 'The row has fewer cells than there are columns, so it is unclear which is missing.',
})
const CELL_WITHOUT_COLUMN = refusal('readCsv.cellWithoutColumn', {
  sr: 'Ова ћелија нема назив колоне. Можда неки зарез или тачка и зарез у реду није под наводницима.',
  en: 'This cell has no column name. Perhaps a comma or semicolon in the row is not quoted.',
})

const CHUNK_BYTES = 32 * 1024

async function* inChunks(bytes: Uint8Array): AsyncGenerator<Uint8Array> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    await nextTurn()
    yield bytes.subarray(start, start + CHUNK_BYTES)
  }
}

function fieldsOf(cells: string[], columns: (Column | undefined)[]): object {
  const fields: Record<string, string | object> = {}
  for (const [index, column] of columns.entries()) {
    if (!column) continue
    const {field, language} = column
    const cell = unguardFormulas(cells[index] ?? '')
    if (!language) fields[field] = cell
    else if (cell.trim()) fields[field] = {...Object(fields[field]), [language]: cell}
    else fields[field] ??= ''
  }
  return fields
}

interface Options {
  catalogue: Catalogue
  sheet: Sheet
  /** The file may leave out any column but `id`. */
  partial: boolean
}

export async function readCsv(
  bytes: Uint8Array,
  header: HeaderPlace,
  {catalogue, sheet, partial}: Options
): Promise<ContentFile> {
  let headings: string[] = []
  let columns: (Column | undefined)[] = []
  const file: ContentFile = {
    entries: [],
    refusals: [],
    ignoredColumns: [],
    columnAt([field, language]) {
      const named = columns.filter((column) => column?.field === field)
      const column = named.find((each) => each?.language === language) ?? named[0]
      return column?.name ?? field?.toString()
    },
  }

  function takeHeader(cells: string[]): void {
    headings = cells.map((cell) => cell.trim())
    const matched = matchColumns(headings, header.row, sheet)
    columns = matched.columns
    file.ignoredColumns = matched.ignored
    if (!partial) requireColumns(columns, header.row, catalogue)
  }

  function takeRow(cells: string[], row: number): void {
    if (!cells.some((cell) => cell.trim())) return
    const stray = cells.findIndex((cell, index) => !headings[index] && cell.trim())
    if (stray >= 0) {
      file.refusals.push({
        row,
        column: `${stray + 1}`,
        value: cells[stray],
        cause: CELL_WITHOUT_COLUMN,
      })
    } else if (cells.length <= headings.findLastIndex(Boolean)) {
      file.refusals.push({row, cause: TOO_FEW_CELLS})
    } else {
      file.entries.push({row, fields: fieldsOf(cells, columns)})
    }
    if (file.entries.length + file.refusals.length > MAX_ITEMS) {
      throw new RefusedFile([{cause: TOO_MANY_ITEMS}])
    }
  }

  const parser = parse({
    delimiter: header.delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    trim: true,
    on_record: (cells: string[], {records}) =>
      void (records === 1 ? takeHeader(cells) : takeRow(cells, header.row + records - 1)),
  })
  try {
    await pipeline(inChunks(bytes.subarray(header.offset)), parser.resume())
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    const column = columns[Number(error.index)]?.name
    throw new RefusedFile([
      ...file.refusals,
      {row: header.row + parser.info.records, column, cause: STRAY_QUOTE},
    ])
  }
  return file
}
