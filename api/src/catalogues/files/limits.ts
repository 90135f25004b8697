import {refusal} from '@roadside/core/refusal'

const MAX_MEGABYTES = 64
export const MAX_FILE_BYTES = MAX_MEGABYTES * 1024 * 1024
export const MAX_ITEMS = 100_000

export const TOO_LARGE = refusal('limits.tooLarge', {
  sr: `Датотека је већа од ${MAX_MEGABYTES} MB.`,
  en: `The file is larger than ${MAX_MEGABYTES} MB.`,
})
export const TOO_MANY_ITEMS = refusal('limits.tooManyItems', {
  sr: 'Каталог може да има највише 100.000 редова.',
  en: 'A catalogue holds at most 100,000 rows.',
})
