import type {Catalogue} from '@roadside/core/content/definition'
import {formFieldsOf} from '@roadside/core/content/fields/input'
import {wordKey} from '@roadside/core/content/fields/words'
import {refusal} from '@roadside/core/refusal'
import * as z from 'zod/mini'

import {RefusedFile, type FileRefusal} from './refusals'

export interface Sheet {
  fields: string[]
  /** The fields that take a column for each language. */
  texts: string[]
}

/** Only a flat catalogue has a CSV form. */
export function sheetOf({stored}: Catalogue): Sheet | undefined {
  const fields = Object.entries(formFieldsOf(stored))
  if (fields.some(([, {kind}]) => kind === 'list' || kind === 'record')) return undefined
  return {
    fields: fields.map(([name]) => name),
    texts: fields.filter(([, {kind}]) => kind === 'bilingual').map(([name]) => name),
  }
}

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

const REPEATED = refusal('columns.repeated', {
  sr: 'Ова колона се понавља.',
  en: 'This column appears twice.',
})
const ABSENT = refusal('columns.absent', {
  sr: 'Ова колона недостаје. Може да се изостави само када се мењају поједини редови (--update, PATCH).',
  en: 'This column is missing. It can be left out only when updating some rows (--update, PATCH).',
})

function unknownColumn(columns: Column[]): string {
  const names = columns.map(({name}) => name).join(', ')
  return refusal('columns.unknownColumn', {
    sr: `Таква колона не постоји. Колоне су: ${names}.`,
    en: `There is no such column. The columns are: ${names}.`,
  })
}

const STAFF_NOTES = /^(napomen[ae]|komentari?|notes?|remarks?|comments?)$/

export interface Header {
  /** The column under each heading, named as the file names it. */
  columns: (Column | undefined)[]
  ignored: string[]
}

/** An unknown heading is ignored only where it cannot be the misspelling of an absent column. */
export function matchColumns(headings: string[], row: number, sheet: Sheet): Header {
  const known = columnsOf(sheet)
  // A heading with no language, such as "title", matches the Serbian column, which comes first.
  const matches = headings
    .map(wordKey)
    .map((key) => known.find(({name, field}) => wordKey(name) === key || wordKey(field) === key))
  const isComplete = known.every((column) => matches.includes(column))

  const ignored: string[] = []
  const refusals: FileRefusal[] = []
  const columns = headings.map((heading, index) => {
    const column = matches[index]
    if (column && matches.indexOf(column) < index) {
      refusals.push({row, column: heading, cause: REPEATED})
    } else if (!column && heading) {
      const key = wordKey(heading)
      if (isComplete || STAFF_NOTES.test(key) || key === wordKey(SET_BY_THE_SERVER))
        ignored.push(heading)
      else refusals.push({row, column: heading, cause: unknownColumn(known)})
    }
    return column && {...column, name: heading}
  })
  if (refusals.length > 0) throw new RefusedFile(refusals)
  return {columns, ignored}
}

/** Says once that a required column is missing, where every row would otherwise say it. */
export function requireColumns(
  present: (Column | undefined)[],
  row: number,
  {stored}: Catalogue
): void {
  const refusals = (z.safeParse(stored, {}).error?.issues ?? [])
    .map(({path}) => String(path[0]))
    .filter((field) => !present.some((column) => column?.field === field))
    .map((column) => ({row, column, cause: ABSENT}))
  if (refusals.length > 0) throw new RefusedFile(refusals)
}
