import {refusal} from '@roadside/core/refusal'

import {headingKey, headingsOf} from './columns'
import type {Layout} from './layout'
import {RefusedFile} from './refusals'

const noHeader = (key: string): string =>
  refusal('findHeader.noHeader', {
    sr: `Нема реда са називима колона, међу којима је ${key}. Очекује се CSV или JSON, сачуван као UTF-8.`,
    en: `No row names the columns, with ${key} among them. CSV or JSON is expected, saved as UTF-8.`,
  })
const DATA_ABOVE_HEADER = refusal('findHeader.dataAboveHeader', {
  sr: 'Овај ред са подацима стоји изнад назива колона. Вратите називе колона на врх.',
  en: 'This row of data stands above the column names. Move the names back to the top.',
})

const DELIMITERS = [';', ',', '\t', '|']

export interface HeaderPlace {
  /** In bytes. */
  offset: number
  row: number
  delimiter: string
}

/** The first line with the key's heading. Whatever stands above it is a title. */
export function findHeader(start: string, layout: Layout): HeaderPlace {
  const text = start.replace(/^\ufeff/, '')
  const lines = text.split(/(?<=\n|\r(?!\n))/)
  const keyHeadings = headingsOf(layout.key, layout)
  const delimiterOf = (line = ''): string | undefined =>
    DELIMITERS.find(
      (mark) =>
        line.includes(mark) &&
        line.split(mark).some((cell) => keyHeadings.includes(headingKey(cell)))
    )
  const index = lines.findIndex(delimiterOf)
  const delimiter = delimiterOf(lines[index])
  if (!delimiter) throw new RefusedFile([{cause: noHeader(layout.key)}])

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
