import {formFieldsOf} from '@roadside/core/content/fields/input'
import {wordKey} from '@roadside/core/content/fields/words'
import {refusal} from '@roadside/core/refusal'

import type {Layout, RecordSchema} from './layout'
import {RefusedFile, type FileRefusal} from './refusals'

export interface Column {
  name: string
  field: string
  /** Set for the two columns of a text. */
  language?: 'sr' | 'en'
}

/** An import ignores it, so that road events can be imported as the API serves them. */
export const SET_BY_THE_SERVER = 'updatedAt'

/** One column in place of `lat` and `lon`, as a map copies a point. */
export const BOTH_COORDINATES: Column = {name: 'coordinates', field: 'coordinates'}
const PLACE_HEADINGS: Record<string, string[]> = {
  lat: ['latitude', 'geografska širina'],
  lon: ['longitude', 'lng', 'long', 'geografska dužina'],
  coordinates: ['koordinate', 'gps', 'lat, lon', 'lat, lng', 'lat, long', 'latitude, longitude'],
}

/** Only flat records have a CSV form. */
export const fitsCsv = (schema: RecordSchema): boolean =>
  Object.values(formFieldsOf(schema)).every(({kind}) => kind !== 'list' && kind !== 'record')

export function columnsOf(schema: RecordSchema): Column[] {
  return Object.entries(formFieldsOf(schema)).flatMap(([field, {kind}]): Column[] =>
    kind === 'bilingual'
      ? [
          {name: `${field}Sr`, field, language: 'sr'},
          {name: `${field}En`, field, language: 'en'},
        ]
      : [{name: field, field}]
  )
}

export const headingKey = (heading: string): string => wordKey(heading).replace(/[",/]/g, '')

export function headingsOf(field: string, {otherHeadings}: Layout): string[] {
  return [field, ...(otherHeadings?.[field] ?? PLACE_HEADINGS[field] ?? [])].map(headingKey)
}

const REPEATED = refusal('columns.repeated', {
  sr: 'Ова колона се понавља.',
  en: 'This column appears twice.',
})
const ABSENT = refusal('columns.absent', {
  sr: 'Ова колона недостаје. Може да се изостави само при измени појединих редова каталога (--update, PATCH).',
  en: 'This column is missing. Only a catalogue’s update (--update, PATCH) can leave it out.',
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

/** Says once that a required column is missing, where every row would otherwise say it. */
function absentColumns(present: Column[], row: number, {schema}: Layout): FileRefusal[] {
  return Object.entries(formFieldsOf(schema))
    .filter(([name, {required}]) => required && !present.some(({field}) => field === name))
    .map(([column]) => ({row, column, cause: ABSENT}))
}

/** An unknown heading is ignored only where it cannot be the misspelling of an absent column. */
export function matchColumns(headings: string[], row: number, layout: Layout): Header {
  const known = columnsOf(layout.schema)
  const place = known.filter(({field}) => field === 'lat' || field === 'lon')
  const accepted = [
    ...known,
    ...(place.length > 0 ? [BOTH_COORDINATES] : []),
    ...(layout.extraColumns ?? []).map((name) => ({name, field: name})),
  ]
  // A heading with no language, such as "title", matches the Serbian column, which comes first.
  const matches = headings
    .map(headingKey)
    .map((key) =>
      accepted.find(
        ({name, field}) => headingKey(name) === key || headingsOf(field, layout).includes(key)
      )
    )
  const filled = matches.map((column) =>
    column === BOTH_COORDINATES ? place : column ? [column] : []
  )
  const present = filled.flat()
  const isExtra = ({field}: Column): boolean => layout.extras?.includes(field) ?? false
  const expected = present.some(isExtra) ? known : known.filter((column) => !isExtra(column))
  const isComplete = expected.every((column) => present.includes(column))

  const ignored: string[] = []
  const refusals: FileRefusal[] = []
  const columns = headings.map((heading, index) => {
    const column = matches[index]
    const earlier = filled.slice(0, index).flat()
    if (filled[index]?.some((each) => earlier.includes(each))) {
      refusals.push({row, column: heading, cause: REPEATED})
    } else if (!column && heading) {
      const key = headingKey(heading)
      if (isComplete || STAFF_NOTES.test(key) || key === headingKey(SET_BY_THE_SERVER))
        ignored.push(heading)
      else refusals.push({row, column: heading, cause: unknownColumn(known)})
    }
    return column && {...column, name: heading}
  })
  if (refusals.length === 0 && !layout.partial)
    refusals.push(...absentColumns(present, row, layout))
  if (refusals.length > 0) throw new RefusedFile(refusals)
  return {columns, ignored}
}
