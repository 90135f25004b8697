import type {FileRefusal} from './refusals'

/** One item as the file spells it, not yet checked. */
export interface Entry {
  row: number
  fields: unknown
}

/** What the CSV and the JSON reader both deliver. */
export interface ContentFile {
  entries: Entry[]
  /** Rows that could not even be split into fields. */
  refusals: FileRefusal[]
  ignoredColumns: string[]
  /** The file's own name for the field at that path. */
  columnAt(path: PropertyKey[]): string | undefined
}
