import {refusal} from '@roadside/core/refusal'

import {RefusedFile} from './refusals'

const MAX_MEGABYTES = 64
export const MAX_FILE_BYTES = MAX_MEGABYTES * 1024 * 1024
/**
 * How much of a file is read into rows at once. With more, a batch's statement is too large for
 * V8's young heap, and hundreds of them pile up in the old one.
 */
export const CHUNK_BYTES = 16 * 1024

export const TOO_LARGE = refusal('limits.tooLarge', {
  sr: `Датотека је већа од ${MAX_MEGABYTES} MB.`,
  en: `The file is larger than ${MAX_MEGABYTES} MB.`,
})

export function tooManyRows(limit: number): RefusedFile {
  const cause = refusal('limits.tooManyRows', {
    sr: `Дозвољено је највише ${limit.toLocaleString('sr')} редова.`,
    en: `There can be at most ${limit.toLocaleString('en')} rows.`,
  })
  return new RefusedFile([{cause}])
}
