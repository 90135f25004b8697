import {refusal} from '@roadside/core/refusal'

import {RefusedFile} from './refusals'

const NO_HEADER = refusal('findHeader.noHeader', {
  sr: 'Нема реда са називима колона, међу којима је id. Очекује се CSV или JSON, сачуван као UTF-8.',
  en: 'No row names the columns, with id among them. CSV or JSON is expected, saved as UTF-8.',
})
const DATA_ABOVE_HEADER = refusal('findHeader.dataAboveHeader', {
  sr: 'Овај ред са подацима стоји изнад назива колона. Вратите називе колона на врх.',
  en: 'This row of data stands above the column names. Move the names back to the top.',
})

const ID_HEADING = /([;,\t|])[ "]*id[ "]*(?:[;,\t|]|$)|^[ "]*id[ "]*([;,\t|])/i

export interface HeaderPlace {
  /** In bytes. */
  offset: number
  row: number
  delimiter: string
}

/** The first line with an `id` cell. Whatever stands above it is a title. */
export function findHeader(start: string): HeaderPlace {
  const text = start.replace(/^\ufeff/, '')
  const lines = text.split(/(?<=\n|\r(?!\n))/)
  const index = lines.findIndex((line) => ID_HEADING.test(line.trimEnd()))
  const [, before, after] = ID_HEADING.exec(lines[index]?.trimEnd() ?? '') ?? []
  const delimiter = before ?? after
  if (!delimiter) throw new RefusedFile([{cause: NO_HEADER}])

  // Sorting a sheet can move its header down, and the rows above would then be dropped as a title.
  const filledCells = (line = ''): number =>
    line.split(delimiter).filter((cell) => /[^\s"]/.test(cell)).length
  const titles = lines.slice(0, index)
  const dataAt = titles.findIndex(
    (line) => filledCells(line) >= Math.min(3, filledCells(lines[index]))
  )
  if (dataAt >= 0) throw new RefusedFile([{row: dataAt + 1, cause: DATA_ABOVE_HEADER}])
  const above = start.slice(0, start.length - text.length + titles.join('').length)
  return {offset: Buffer.byteLength(above), row: index + 1, delimiter}
}
