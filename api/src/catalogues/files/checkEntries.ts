import {fault} from '@roadside/core/fault'
import * as z from 'zod/mini'

import {inBatches} from '../batches'
import type {Catalogue, Item} from '../catalogue'
import {MISSING} from '../fields/field'
import {SET_BY_THE_SERVER} from './columns'
import type {ContentFile, Entry} from './contentFile'
import {RefusedFile, type Fault} from './faults'

const REPEATED_ID = fault({
  sr: 'Исти id већ стоји у једном од претходних редова.',
  en: 'An earlier row has the same id.',
})
const UNKNOWN_ID = fault({
  sr: 'У каталогу нема ставке са овим id, а ред нема све што је потребно за нову.',
  en: 'The catalogue has no item with this id, and the row lacks what a new one needs.',
})

interface Options {
  catalogue: Catalogue
  /** For an update: the items, by id, that supply the fields which an entry leaves out. */
  base?: Map<string, Item>
  onChecked?: (checked: number, total: number) => void
}

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value)

export function idOf({fields}: Entry, {stored}: Catalogue): string | undefined {
  return z.safeParse(stored.shape.id, Object(fields).id).data
}

function checkEntry(entry: Entry, file: ContentFile, {catalogue, base}: Options): Item | Fault[] {
  const {row, fields} = entry
  const {[SET_BY_THE_SERVER]: _, ...given} = isRecord(fields) ? fields : {}
  const id = base && idOf(entry, catalogue)
  const old = id ? base?.get(id) : undefined
  const input = isRecord(fields)
    ? {...(old && (z.encode(catalogue.stored, old) as object)), ...given}
    : fields

  const {data, error} = z.safeParse(catalogue.stored, input, {reportInput: true})
  if (data) return data
  const isAbsent = ({message, input}: z.core.$ZodIssue): boolean =>
    message === MISSING.message && input === undefined
  if (id && !old && error.issues.some(isAbsent)) {
    return [{row, column: file.columnAt(['id']), value: id, cause: UNKNOWN_ID}]
  }
  return error.issues.flatMap((issue) => {
    const paths =
      issue.code === 'unrecognized_keys'
        ? issue.keys.map((key) => [...issue.path, key])
        : [issue.path]
    return paths.map((path) => ({
      row,
      column: file.columnAt(path),
      value: issue.input,
      cause: issue.message,
    }))
  })
}

/** The file's items, or a refusal with all of its faults. */
export async function checkEntries(file: ContentFile, options: Options): Promise<Item[]> {
  const items = new Map<string, Item>()
  const faults = [file.faults]
  let checked = 0
  for await (const entries of inBatches(file.entries)) {
    for (const entry of entries) {
      const outcome = checkEntry(entry, file, options)
      if (Array.isArray(outcome)) faults.push(outcome)
      else if (!items.has(outcome.id)) items.set(outcome.id, outcome)
      else
        faults.push([
          {row: entry.row, column: file.columnAt(['id']), value: outcome.id, cause: REPEATED_ID},
        ])
    }
    options.onChecked?.((checked += entries.length), file.entries.length)
  }
  const all = faults.flat().sort((a, b) => (a.row ?? 0) - (b.row ?? 0))
  if (all.length > 0) throw new RefusedFile(all)
  return [...items.values()]
}
