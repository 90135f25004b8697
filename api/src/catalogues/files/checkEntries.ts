import type {Catalogue, Item} from '@roadside/core/content/definition'
import {MISSING} from '@roadside/core/content/fields/field'
import {refusal} from '@roadside/core/refusal'
import * as z from 'zod/mini'

import type {Row} from '../store'
import {SET_BY_THE_SERVER} from './columns'
import type {ContentFile, Entry} from './contentFile'
import {RefusedFile, type FileRefusal} from './refusals'

const REPEATED_ID = refusal('checkEntries.repeatedId', {
  sr: 'Исти id већ стоји у једном од претходних редова.',
  en: 'An earlier row has the same id.',
})
const UNKNOWN_ID = refusal('checkEntries.unknownId', {
  sr: 'У каталогу нема ставке са овим id, а ред нема све што је потребно за нову.',
  en: 'The catalogue has no item with this id, and the row lacks what a new one needs.',
})

/** For an update: the rows, by id, that supply the fields which an entry leaves out. */
type Base = Map<string, Row> | undefined

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value)

export function idOf({fields}: Entry, {stored}: Catalogue): string | undefined {
  return z.safeParse(stored.shape.id, Object(fields).id).data
}

function checkEntry(
  entry: Entry,
  file: ContentFile,
  catalogue: Catalogue,
  base: Base
): Item | FileRefusal[] {
  const {row, fields} = entry
  const {[SET_BY_THE_SERVER]: _, ...given} = isRecord(fields) ? fields : {}
  const id = base && idOf(entry, catalogue)
  const old = id ? base?.get(id)?.item : undefined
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

/** Checks a file a batch at a time, and gathers all of its refusals. */
export class Checker {
  private readonly ids = new Set<string>()
  private readonly refusals: FileRefusal[]

  constructor(
    private readonly file: ContentFile,
    private readonly catalogue: Catalogue
  ) {
    this.refusals = [...file.refusals]
  }

  /** The entries' items; none once the file has shown a refusal, since none will be kept. */
  itemsOf(entries: Entry[], base: Base): Item[] {
    const items: Item[] = []
    for (const entry of entries) {
      const outcome = checkEntry(entry, this.file, this.catalogue, base)
      if (Array.isArray(outcome)) {
        for (const refusal of outcome) this.refusals.push(refusal)
      } else if (this.ids.has(outcome.id)) {
        const column = this.file.columnAt(['id'])
        this.refusals.push({row: entry.row, column, value: outcome.id, cause: REPEATED_ID})
      } else {
        this.ids.add(outcome.id)
        items.push(outcome)
      }
    }
    return this.refusals.length > 0 ? [] : items
  }

  throwIfRefused(): void {
    if (this.refusals.length === 0) return
    throw new RefusedFile(this.refusals.sort((a, b) => (a.row ?? 0) - (b.row ?? 0)))
  }
}
