import {setImmediate as nextTurn} from 'node:timers/promises'

import {Refusal} from '@roadside/core/content/fields/field'
import {refusal} from '@roadside/core/refusal'
import {JSONParser, type ParsedElementInfo} from '@streamparser/json'

import {inBatches, readThrough} from './batches'
import type {Entry, Layout, Reader} from './layout'
import {CHUNK_BYTES, tooManyRows} from './limits'
import {RefusedFile} from './refusals'

const NOT_JSON = refusal('readFile.notJson', {
  sr: 'JSON није исправан.',
  en: 'The JSON is malformed.',
})
const NOT_A_LIST = refusal('readFile.notAList', {
  sr: 'Очекује се JSON листа: [{…}, {…}].',
  en: 'A JSON list is expected: [{…}, {…}].',
})

function malformed(bytes: Uint8Array, offset: number, {message}: Error): RefusedFile {
  const line = bytes.subarray(0, offset).reduce((count, byte) => count + Number(byte === 0x0a), 1)
  const hint = `${message.replace(/ (in state|at (chunk )?position).*/s, '').replace(/\p{C}/gu, ' ')} (line ${line})`
  return new RefusedFile([{cause: NOT_JSON, hint}])
}

/** What `pick` makes of each value at those paths, a chunk of the file at a time. */
async function* valuesOf<Value>(
  bytes: Uint8Array,
  paths: string[],
  pick: (found: ParsedElementInfo) => Value
): AsyncGenerator<Value[]> {
  const parser = new JSONParser({paths, keepStack: false})
  const values: Value[] = []
  let lastToken = 0
  parser.onToken = ({offset}) => void (lastToken = offset)
  parser.onValue = (found) => void values.push(pick(found))
  parser.onError = (error) => {
    throw error instanceof RefusedFile ? error : malformed(bytes, lastToken, error)
  }
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    await nextTurn()
    parser.write(bytes.subarray(start, start + CHUNK_BYTES))
    if (values.length > 0) yield values.splice(0)
  }
  if (!parser.isEnded) parser.end()
}

function entriesOf(bytes: Uint8Array, maxRows: number): AsyncGenerator<Entry[]> {
  return valuesOf(bytes, ['$.*'], ({key, value}) => {
    if (typeof key !== 'number') throw new RefusedFile([{cause: NOT_A_LIST}])
    if (key >= maxRows) throw tooManyRows(maxRows)
    return {row: key + 1, fields: value}
  })
}

async function* partsOf(bytes: Uint8Array, key: string): AsyncGenerator<unknown> {
  const takeOut = ({value, parent}: ParsedElementInfo): unknown => {
    // The parser would keep each entry for the document, which is asked for too.
    if (Array.isArray(parent)) parent.pop()
    return value
  }
  for await (const parts of valuesOf(bytes, [`$.${key}.*`, '$'], takeOut)) yield* parts
}

/** Unlike a list's, a document's records are made from all of it, so it is read before any is saved. */
export async function documentReader(
  bytes: Uint8Array,
  read: NonNullable<Layout['fromDocument']>
): Promise<Reader> {
  const records = await read({parts: (key) => partsOf(bytes, key), pause: () => nextTurn()})
  if (records instanceof Refusal)
    throw new RefusedFile([{cause: records.message, column: records.key}])
  return {
    batches: () => inBatches(records.map((fields, index) => ({row: index + 1, fields}))),
    ignoredColumns: [],
    columnAt: (path) => path.join('.'),
  }
}

export function jsonReader(bytes: Uint8Array, {maxRows}: Layout): Reader {
  return {
    async *batches() {
      // A malformed or overlong file is refused before any time goes into checking and saving it.
      yield* readThrough(entriesOf(bytes, maxRows))
      yield* entriesOf(bytes, maxRows)
    },
    ignoredColumns: [],
    columnAt: (path) =>
      path.map((step) => (typeof step === 'number' ? step + 1 : String(step))).join('.') ||
      undefined,
  }
}
