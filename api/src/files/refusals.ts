import {inLanguage, type Language} from '@roadside/core/language'
import {explainRefusal} from '@roadside/core/refusal'

export interface FileRefusal {
  /** As a spreadsheet numbers it; in JSON, the place in the list, from 1. */
  row?: number
  /** As the file's header spells it; in JSON, the path inside the record. */
  column?: string
  value?: unknown
  /** Declared with core's `refusal`. */
  cause: string
  /** Follows the cause: a list, a stored value or the parser's own words. */
  hint?: string
}

/** Nothing was imported. */
export class RefusedFile extends Error {
  constructor(
    readonly refusals: FileRefusal[],
    /** More than are listed, where a file has very many. */
    readonly count = refusals.length
  ) {
    super('refused file')
  }
}

const MAX_QUOTED_LENGTH = 60

/** `Row 7, column lat, "20,46": Latitude and longitude are swapped…` */
export function describeRefusal(refusal: FileRefusal, language: Language): string {
  const {row, column, value, cause, hint} = refusal
  const isQuotable = value !== undefined && typeof value !== 'object' && value !== ''
  const place = [
    row && `${inLanguage({sr: 'Ред', en: 'Row'}, language)} ${row}`,
    column && `${inLanguage({sr: 'колона', en: 'column'}, language)} ${printable(column)}`,
    isQuotable && `"${printable(String(value))}"`,
  ].filter(Boolean)
  const start = place.length > 0 ? `${place.join(', ')}: ` : ''
  return start + (explainRefusal(cause, language) ?? cause) + (hint ? ` ${hint}` : '')
}

/** Short, and without the control characters that a terminal would obey. */
export function printable(text: string): string {
  const start = text.slice(0, MAX_QUOTED_LENGTH).replace(/\p{C}/gu, '·')
  return text.length > MAX_QUOTED_LENGTH ? `${start}…` : start
}
