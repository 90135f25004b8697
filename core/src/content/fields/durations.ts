import {searchKey} from '../../script'

const NO_WAIT = /^(?:(?:nema|bez) (?:zadrzavanja|cekanja)|no (?:wait|delay))$/
const ROUGHLY = /^(?:oko|do|priblizno|cca\.?|about|up to|~) ?/
const HOURS_AND_MINUTES =
  /^(?:(\d+(?:[.,]\d\d?)?) ?(?:h|sat[ai]?|cas(?:a|ova)?|hours?)\.? ?(?:i |and )?)?(?:(\d+) ?(?:min(?:ut[aei]?|utes)?\.?))?$/
const IN_WORDS = new Map([
  ['pola sata', 30],
  ['sat', 60],
  ['sat vremena', 60],
  ['sat i po', 90],
])

/** The minutes in "oko 30 minuta", "2 сата" or "1 h 30 min". Undefined for any other text. */
export function readDuration(written: string): number | undefined {
  const phrase = searchKey(written).replace(/\s+/g, ' ').replace(/\.$/, '')
  if (NO_WAIT.test(phrase)) return 0
  const text = phrase.replace(ROUGHLY, '')
  if (/^\d+$/.test(text)) return Number(text)
  const [, hours, minutes] = HOURS_AND_MINUTES.exec(text) ?? []
  // "1.30 h" is an hour and a half to some people, and 78 minutes to others.
  if ((!hours && !minutes) || /[.,][0-5]\d$/.test(hours ?? '')) return IN_WORDS.get(text)
  return Math.round(Number(hours?.replace(',', '.') ?? 0) * 60) + Number(minutes ?? 0)
}
