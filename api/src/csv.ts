import type {Options} from 'csv-stringify'
import {stringify} from 'csv-stringify/sync'

export type Cell = string | number | boolean | null

// Where a spreadsheet could see a formula begin: at the start of a cell, and after a comma, tab or
// line break, at which one that expects commas would split the cell. Apostrophes already there are
// skipped over, so that adding one more can always be undone.
const BEFORE_FORMULA = /(^|[,\t\r\n])(?=['"]*[=+\-@])|^(?=['"\s]*[=+\-@])/g
const FORMULA_GUARD = /(^|[,\t\r\n])'(?=['"]*[=+\-@])|^'(?=['"\s]*[=+\-@])/g

const guardFormulas = (text: string): string => text.replace(BEFORE_FORMULA, "$1'")

/** The text that was exported, without the apostrophes that kept it from running as a formula. */
export const unguardFormulas = (cell: string): string => cell.replace(FORMULA_GUARD, '$1')

/** A spreadsheet would drop a code's leading zeros, round a long one and multiply out 12E34. */
export const asCode = (code: string | null): Cell =>
  code?.replace(/^(0\d+|\d{12,}|\d+E\d+)$/i, "'$1") ?? null

/**
 * As a spreadsheet set to Serbian opens it: UTF-8 with a BOM, semicolons, decimal commas and CRLF.
 * Text stays text.
 */
const FORMAT: Options = {
  delimiter: ';',
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  cast: {
    string: guardFormulas,
    number: (number) => String(number).replace('.', ','),
    boolean: String,
  },
}

export function toCsv(header: string[], rows: Cell[][]): string {
  return stringify([header, ...rows], {...FORMAT, bom: true})
}

/** The same table, holding one batch at a time. A failure of the first comes before any output. */
export async function* streamCsv<Row>(
  batches: AsyncIterable<Row[]>,
  columns: Record<string, (row: Row) => Cell>
): AsyncGenerator<string> {
  const readers = Object.values(columns)
  let header = toCsv(Object.keys(columns), [])
  for await (const batch of batches) {
    const rows = batch.map((row) => readers.map((read) => read(row)))
    yield header + stringify(rows, FORMAT)
    header = ''
  }
  if (header) yield header
}
