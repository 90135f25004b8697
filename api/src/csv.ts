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

/**
 * A table as a spreadsheet set to Serbian opens it: UTF-8 with a BOM, semicolons, decimal commas
 * and CRLF. Text stays text.
 */
export function toCsv(header: string[], rows: Cell[][]): string {
  return stringify([header, ...rows], {
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    cast: {
      string: guardFormulas,
      number: (number) => String(number).replace('.', ','),
      boolean: String,
    },
  })
}
