import {refusal} from '@roadside/core/refusal'

import {inBatches} from './batches'
import type {Layout, Reader} from './layout'
import {tooManyRows} from './limits'
import {RefusedFile} from './refusals'

const NOT_JSON = refusal('readFile.notJson', {
  sr: 'JSON није исправан.',
  en: 'The JSON is malformed.',
})
const NOT_A_LIST = refusal('readFile.notAList', {
  sr: 'Очекује се JSON листа: [{…}, {…}].',
  en: 'A JSON list is expected: [{…}, {…}].',
})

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

export function jsonReader(bytes: Uint8Array, {maxRows}: Layout): Reader {
  const list = parseJson(new TextDecoder().decode(bytes))
  if (!Array.isArray(list)) throw new RefusedFile([{cause: NOT_A_LIST}])
  if (list.length > maxRows) throw tooManyRows(maxRows)
  return {
    batches: () => inBatches(list.map((fields: unknown, index) => ({row: index + 1, fields}))),
    ignoredColumns: [],
    columnAt: (path) =>
      path.map((step) => (typeof step === 'number' ? step + 1 : String(step))).join('.') ||
      undefined,
  }
}
