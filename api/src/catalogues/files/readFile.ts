import {isUtf8} from 'node:buffer'

import type {Catalogue} from '@roadside/core/content/definition'
import {refusal} from '@roadside/core/refusal'

import {sheetOf} from './columns'
import type {ContentFile} from './contentFile'
import {RefusedFile} from './refusals'
import {findHeader} from './findHeader'
import {MAX_ITEMS, TOO_MANY_ITEMS} from './limits'
import {readCsv} from './readCsv'

const NOT_UTF8 = refusal('readFile.notUtf8', {
  sr: 'Датотека није UTF-8 текст. У програму за табеле сачувајте је као „CSV UTF-8“.',
  en: 'The file is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8".',
})
const EMPTY = refusal('readFile.empty', {
  sr: 'Датотека нема ниједан ред са подацима. Празна датотека никада не брише каталог.',
  en: 'The file has no rows of data. An empty file never wipes a catalogue.',
})
const NOT_JSON = refusal('readFile.notJson', {
  sr: 'JSON није исправан.',
  en: 'The JSON is malformed.',
})
const NOT_A_LIST = refusal('readFile.notAList', {
  sr: 'Очекује се JSON листа: [{…}, {…}].',
  en: 'A JSON list is expected: [{…}, {…}].',
})
const JSON_ONLY = refusal('readFile.jsonOnly', {
  sr: 'Овај каталог садржи листе, па се увози само као JSON: [{…}, {…}].',
  en: 'This catalogue holds lists, so it is imported only as JSON: [{…}, {…}].',
})

const STARTS_AS_JSON = /^\s*(\{|\[\s*([{\]]|$))/

/** Enough to tell the format and find the header. As a string, a large CSV would double in size. */
const START_BYTES = 128 * 1024

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch (error) {
    const {message} = error as SyntaxError
    const position = /at position (\d+)/.exec(message)?.[1]
    const line = position ? ` (line ${text.slice(0, Number(position)).split('\n').length})` : ''
    throw new RefusedFile([{cause: NOT_JSON, hint: message.replace(/[\s\p{C}]+/gu, ' ') + line}])
  }
}

function readJson(text: string): ContentFile {
  const list = parseJson(text)
  if (!Array.isArray(list)) throw new RefusedFile([{cause: NOT_A_LIST}])
  if (list.length > MAX_ITEMS) throw new RefusedFile([{cause: TOO_MANY_ITEMS}])
  return {
    entries: list.map((fields: unknown, index) => ({row: index + 1, fields})),
    refusals: [],
    ignoredColumns: [],
    columnAt: (path) =>
      path.map((step) => (typeof step === 'number' ? step + 1 : String(step))).join('.') ||
      undefined,
  }
}

/** Reads CSV or JSON, whichever the bytes hold. With `partial`, a CSV may leave columns out. */
export async function readContentFile(
  bytes: Uint8Array,
  catalogue: Catalogue,
  partial: boolean
): Promise<ContentFile> {
  if (!isUtf8(bytes)) throw new RefusedFile([{cause: NOT_UTF8}])
  // Unlike TextDecoder, this keeps a BOM, so that the header's offset counts it.
  const start = Buffer.from(bytes.subarray(0, START_BYTES)).toString()
  if (!start.trim()) throw new RefusedFile([{cause: EMPTY}])
  const sheet = sheetOf(catalogue)
  let file: ContentFile
  if (STARTS_AS_JSON.test(start)) file = readJson(new TextDecoder().decode(bytes))
  else if (sheet) file = await readCsv(bytes, findHeader(start), {catalogue, sheet, partial})
  else throw new RefusedFile([{cause: JSON_ONLY}])
  if (file.entries.length + file.refusals.length === 0) throw new RefusedFile([{cause: EMPTY}])
  return file
}
