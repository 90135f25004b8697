import type {Extent} from './store'

/** The last column of an export. With it, an import applies only what was edited in the file. */
export const EXPORT_MARK = 'exportMark'

export interface ExportMark extends Pick<Extent, 'origin' | 'lastArrival'> {
  version: string
}

// The letter keeps a spreadsheet from reading it as a number.
export const writeMark = ({origin, lastArrival, version}: ExportMark): string =>
  `m${origin}.${lastArrival}.${version}`

export function readMark(cell: unknown): ExportMark | undefined {
  const [, origin, lastArrival, version] =
    /^m(\w{8})\.(\d+)\.((?:[\w-]{5})+)$/.exec(String(cell).trim()) ?? []
  return origin && version ? {origin, lastArrival: Number(lastArrival), version} : undefined
}
