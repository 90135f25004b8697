import type {Catalogue} from '@roadside/core/content/definition'
import type * as z from 'zod/mini'

import type {FileRefusal} from './refusals'

/** A `record` of core's content fields. */
export type RecordSchema<Item = unknown> = z.ZodMiniType<Item> & {shape: z.core.$ZodShape}

/** What a file of records is expected to hold. */
export interface Layout<Item = unknown> extends Pick<Catalogue, 'extras' | 'fromDocument'> {
  schema: RecordSchema<Item>
  /** The field that tells rows apart. Its heading marks the header row. */
  key: string
  maxRows: number
  /** By field, the other headings that its column may have, in either script. */
  otherHeadings?: Record<string, string[]>
  /** Columns that are read into an entry, though the schema does not have them. */
  extraColumns?: string[]
  /** A CSV may leave out any column but the key. */
  partial?: boolean
}

/** One record as the file spells it, not yet checked. */
export interface Entry {
  row: number
  fields: unknown
}

/** Reads a file's records. CSV and JSON each have one. */
export interface Reader {
  /** A few hundred entries at a time. The server answers requests between two batches. */
  batches(refuse: (refusal: FileRefusal) => void): AsyncIterable<Entry[]>
  /** Known once the first batch is out. */
  ignoredColumns: string[]
  /** The file's own name for the field at that path. */
  columnAt(path: PropertyKey[]): string | undefined
}
