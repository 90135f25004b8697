import {setImmediate as nextTurn} from 'node:timers/promises'

import {splitCoordinates} from '@roadside/core/content/fields/angles'
import {refusal} from '@roadside/core/refusal'
import {parse} from 'csv-parse'

import {unguardFormulas} from '../csv'
import {readThrough} from './batches'
import {BOTH_COORDINATES, matchColumns, type Column} from './columns'
import type {HeaderPlace} from './findHeader'
import type {Entry, Layout, Reader} from './layout'
import {CHUNK_BYTES, tooManyRows} from './limits'
import {RefusedFile, type FileRefusal} from './refusals'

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

const LINE_FEED = 0x0a

function fieldsOf(cells: string[], columns: (Column | undefined)[]): object {
  const fields: Record<string, string | object> = {}
  for (const [index, column] of columns.entries()) {
    if (!column) continue
    const {field, language} = column
    const cell = unguardFormulas(cells[index] ?? '')
    if (field === BOTH_COORDINATES.field) Object.assign(fields, splitCoordinates(cell))
    else if (!language) fields[field] = cell
    else if (cell.trim()) fields[field] = Object.assign(fields[field] || {}, {[language]: cell})
    else fields[field] ??= ''
  }
  return fields
}

export class CsvReader implements Reader {
  ignoredColumns: string[] = []
  private headings: string[] = []
  private columns: (Column | undefined)[] = []

  constructor(
    private readonly bytes: Uint8Array,
    private readonly header: HeaderPlace,
    private readonly layout: Layout
  ) {}

  columnAt([field, language]: PropertyKey[]): string | undefined {
    const named = this.columns.filter((column) => column?.field === field)
    const column = named.find((each) => each?.language === language) ?? named[0]
    return column?.name ?? field?.toString()
  }

  async *batches(refuse: (refusal: FileRefusal) => void): AsyncGenerator<Entry[]> {
    // A file with too many rows is refused before any time goes into checking and saving them.
    if (this.mayHaveTooManyRows()) yield* readThrough(this.filledRows())

    for await (const rows of this.filledRows()) {
      const entries: Entry[] = []
      for (const {row, cells} of rows) {
        const misfit = this.misfitOf(cells)
        if (misfit) refuse({row, ...misfit})
        else entries.push({row, fields: fieldsOf(cells, this.columns)})
      }
      yield entries
    }
  }

  private mayHaveTooManyRows(): boolean {
    let lineEnd = this.header.offset
    for (let lines = 0; lineEnd >= 0 && lines <= this.layout.maxRows; lines++) {
      lineEnd = this.bytes.indexOf(LINE_FEED, lineEnd + 1)
    }
    return lineEnd >= 0
  }

  private misfitOf(cells: string[]): FileRefusal | undefined {
    const stray = cells.findIndex((cell, index) => !this.headings[index] && cell.trim())
    if (stray >= 0) return {column: `${stray + 1}`, value: cells[stray], cause: CELL_WITHOUT_COLUMN}
    return cells.length > this.headings.findLastIndex(Boolean) ? undefined : {cause: TOO_FEW_CELLS}
  }

  private takeHeader(cells: string[]): void {
    this.headings = cells.map((cell) => cell.trim())
    const {columns, ignored} = matchColumns(this.headings, this.header.row, this.layout)
    this.columns = columns
    this.ignoredColumns = ignored
  }

  /** The rows below the header that are not empty, a chunk of the file at a time. */
  private async *filledRows(): AsyncGenerator<{row: number; cells: string[]}[]> {
    const {bytes, header, layout} = this
    const parsed: string[][] = []
    const parser = parse({
      delimiter: header.delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      trim: true,
    })
    // Not `on_record`, whose context leaves a hidden class in the old heap for every row.
    parser.on('data', (cells: string[]) => parsed.push(cells))
    // An error also reaches the callback of the write that caused it.
    parser.on('error', () => {})

    let nextRow = header.row
    let count = 0
    for (let start = header.offset; start < bytes.length; start += CHUNK_BYTES) {
      await nextTurn()
      const chunk = bytes.subarray(start, start + CHUNK_BYTES)
      const error = await new Promise((done) =>
        start + CHUNK_BYTES < bytes.length
          ? parser.write(chunk, done)
          : parser.end(chunk, () => done(parser.errored))
      )
      const rows = []
      for (const cells of parsed.splice(0)) {
        const row = nextRow++
        if (row === header.row) this.takeHeader(cells)
        else if (cells.some((cell) => cell.trim())) rows.push({row, cells})
      }
      if (error) {
        const column = this.columns[Number(Object(error).index)]?.name
        throw new RefusedFile([{row: nextRow, column, cause: STRAY_QUOTE}])
      }
      if ((count += rows.length) > layout.maxRows) throw tooManyRows(layout.maxRows)
      yield rows
    }
  }
}
