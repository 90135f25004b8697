import {fault} from '@roadside/core/fault'
import * as z from 'zod/mini'

import type {Catalogue, Sheet} from '../catalogue'
import {wordKey} from '../fields/words'
import {RefusedFile, type Fault} from './faults'

export interface Column {
  name: string
  field: string
  /** Set for the two columns of a text. */
  language?: 'sr' | 'en'
}

/** An import ignores it, so that road events can be imported as the API serves them. */
export const SET_BY_THE_SERVER = 'updatedAt'

export function columnsOf({fields, texts}: Sheet): Column[] {
  return fields.flatMap((field): Column[] =>
    texts.includes(field)
      ? [
          {name: `${field}Sr`, field, language: 'sr'},
          {name: `${field}En`, field, language: 'en'},
        ]
      : [{name: field, field}]
  )
}

const REPEATED = fault({sr: 'Ова колона се понавља.', en: 'This column appears twice.'})
const ABSENT = fault({
  sr: 'Ова колона недостаје. Може да се изостави само када се мењају поједини редови (--update, PATCH).',
  en: 'This column is missing. It can be left out only when updating some rows (--update, PATCH).',
})

function unknownColumn(columns: Column[]): string {
  const names = columns.map(({name}) => name).join(', ')
  return fault({
    sr: `Таква колона не постоји. Колоне су: ${names}.`,
    en: `There is no such column. The columns are: ${names}.`,
  })
}

/** The column under each heading, named as the file names it; undefined under an empty heading. */
export function matchColumns(
  headings: string[],
  row: number,
  sheet: Sheet
): (Column | undefined)[] {
  const known: Column[] = [...columnsOf(sheet), {name: SET_BY_THE_SERVER, field: SET_BY_THE_SERVER}]
  const seen = new Set<Column>()
  const faults: Fault[] = []
  const columns = headings.map((heading) => {
    if (!heading) return undefined
    const key = wordKey(heading)
    // A text's bare name finds its Serbian column, which comes first.
    const column = known.find(({name, field}) => wordKey(name) === key || wordKey(field) === key)
    if (!column) faults.push({row, column: heading, cause: unknownColumn(columnsOf(sheet))})
    else if (seen.has(column)) faults.push({row, column: heading, cause: REPEATED})
    else seen.add(column)
    return column && {...column, name: heading}
  })
  if (faults.length > 0) throw new RefusedFile(faults)
  return columns
}

/** Says once that a required column is missing, where every row would otherwise say it. */
export function requireColumns(
  present: (Column | undefined)[],
  row: number,
  {stored}: Catalogue
): void {
  const faults = (z.safeParse(stored, {}).error?.issues ?? [])
    .map(({path}) => String(path[0]))
    .filter((field) => !present.some((column) => column?.field === field))
    .map((column) => ({row, column, cause: ABSENT}))
  if (faults.length > 0) throw new RefusedFile(faults)
}
