import {pipeline} from 'node:stream/promises'
import {setImmediate as nextTurn} from 'node:timers/promises'

import {fault} from '@roadside/core/fault'
import {CsvError, parse} from 'csv-parse'

import {unguardFormulas} from '../../csv'
import type {Catalogue, Sheet} from '../catalogue'
import {matchColumns, requireColumns, type Column} from './columns'
import type {ContentFile} from './contentFile'
import {RefusedFile} from './faults'
import {MAX_ITEMS, TOO_MANY_ITEMS} from './limits'

const NO_HEADER = fault({
  sr: 'Нема реда са називима колона, међу којима је id. Очекује се CSV или JSON, сачуван као UTF-8.',
  en: 'No row names the columns, with id among them. CSV or JSON is expected, saved as UTF-8.',
})
const DATA_ABOVE_HEADER = fault({
  sr: 'Овај ред са подацима стоји изнад назива колона. Вратите називе колона на врх.',
  en: 'This row of data stands above the column names. Move the names back to the top.',
})
const STRAY_QUOTE = fault({
  sr: 'Наводници нису исправни. Ћелија која их садржи ставља се под наводнике, а они у њој се удвајају.',
  en: 'A quotation mark is unclosed or out of place. A cell that holds one is quoted, with the mark doubled.',
})
const TOO_FEW_CELLS = fault({
  sr: 'Ред има мање ћелија него што има колона, па се не зна која недостаје.',
  en: 'The row has fewer cells than there are columns, so it is unclear which is missing.',
})
const CELL_WITHOUT_COLUMN = fault({
  sr: 'Ова ћелија нема назив колоне. Можда неки зарез или тачка и зарез у реду није под наводницима.',
  en: 'This cell has no column name. Perhaps a comma or semicolon in the row is not quoted.',
})

const HEADER_SEARCH_LENGTH = 64 * 1024
const CHUNK_BYTES = 256 * 1024
const ID_HEADING = /([;,\t|])[ "]*id[ "]*(?:[;,\t|]|$)|^[ "]*id[ "]*([;,\t|])/i

/** The first line with an `id` cell. Whatever stands above it is a title. */
function findHeader(text: string): {offset: number; row: number; delimiter: string} {
  const lines = text.slice(0, HEADER_SEARCH_LENGTH).split(/(?<=\n|\r(?!\n))/)
  const index = lines.findIndex((line) => ID_HEADING.test(line.trimEnd()))
  const [, before, after] = ID_HEADING.exec(lines[index]?.trimEnd() ?? '') ?? []
  const delimiter = before ?? after
  if (!delimiter) throw new RefusedFile([{cause: NO_HEADER}])

  // Sorting a sheet can sink its header, and the rows above would then be dropped as a title.
  const filledCells = (line = ''): number =>
    line.split(delimiter).filter((cell) => /[^\s"]/.test(cell)).length
  const titles = lines.slice(0, index)
  const dataAt = titles.findIndex(
    (line) => filledCells(line) >= Math.min(3, filledCells(lines[index]))
  )
  if (dataAt >= 0) throw new RefusedFile([{row: dataAt + 1, cause: DATA_ABOVE_HEADER}])
  return {offset: titles.join('').length, row: index + 1, delimiter}
}

async function* inChunks(bytes: Buffer): AsyncGenerator<Buffer> {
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
  text: string,
  {catalogue, sheet, partial}: Options
): Promise<ContentFile> {
  const header = findHeader(text)
  let columns: (Column | undefined)[] = []
  const file: ContentFile = {
    entries: [],
    faults: [],
    columnAt([field, language]) {
      const named = columns.filter((column) => column?.field === field)
      const column = named.find((each) => each?.language === language) ?? named[0]
      return column?.name ?? field?.toString()
    },
  }

  function take(cells: string[], row: number): void {
    if (row === header.row) {
      columns = matchColumns(
        cells.map((cell) => cell.trim()),
        row,
        sheet
      )
      if (!partial) requireColumns(columns, row, catalogue)
      return
    }
    if (!cells.some((cell) => cell.trim())) return
    const stray = cells.findIndex((cell, index) => !columns[index] && cell.trim())
    if (stray >= 0) {
      file.faults.push({
        row,
        column: `${stray + 1}`,
        value: cells[stray],
        cause: CELL_WITHOUT_COLUMN,
      })
    } else if (cells.length <= columns.findLastIndex(Boolean)) {
      file.faults.push({row, cause: TOO_FEW_CELLS})
    } else {
      file.entries.push({row, fields: fieldsOf(cells, columns)})
    }
    if (file.entries.length + file.faults.length > MAX_ITEMS) {
      throw new RefusedFile([{cause: TOO_MANY_ITEMS}])
    }
  }

  const parser = parse({
    delimiter: header.delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    trim: true,
    on_record: (cells: string[], {records}) => void take(cells, header.row + records - 1),
  })
  try {
    await pipeline(inChunks(Buffer.from(text.slice(header.offset))), parser.resume())
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    const column = columns[Number(error.index)]?.name
    throw new RefusedFile([
      ...file.faults,
      {row: header.row + parser.info.records, column, cause: STRAY_QUOTE},
    ])
  }
  return file
}
