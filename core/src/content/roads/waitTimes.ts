import {WAIT_FIELDS, type Lane} from '../../roads/waits'

interface Waits {
  waitCarMin: number | null
  waitTruckMin: number | null
  waitCarAt: string | null
  waitTruckAt: string | null
}

/** The fields that only say when a wait was read, each with the field of its figure. */
export const WAIT_TIMES = Object.fromEntries(
  Object.values(WAIT_FIELDS).map(({minutes, at}) => [at, minutes])
)
const WAIT_NAMES: string[] = Object.entries(WAIT_TIMES).flat()

// The database returns a text's two languages in its own order.
const spelt = (value: unknown): string => JSON.stringify(value ?? null, ['sr', 'en'])

const differsBeyondWaits = (item: object, old: object): boolean =>
  Object.entries(item).some(
    ([field, value]) => !WAIT_NAMES.includes(field) && spelt(value) !== spelt(Object(old)[field])
  )

// Files hold whole seconds, and an export must come back unchanged.
const toTheSecond = (time: Date): string =>
  new Date(time.getTime() - time.getUTCMilliseconds()).toISOString()

/**
 * Gives each wait its time. That moves when the figure changes, or when a write repeats the figure
 * and changes nothing else: a whole row sent back to mend its text confirms nothing.
 */
export function withWaitTimes<Event extends Waits>(
  event: Event,
  {old, named, now}: {old?: {item: Event; updatedAt: Date}; named: string[]; now: Date}
): Event {
  const present = toTheSecond(now)

  function timeOf(lane: Lane): string | null {
    const {minutes, at} = WAIT_FIELDS[lane]
    const stated = event[at]
    if (event[minutes] === null) return null
    if (stated && stated !== old?.item[at]) return stated < present ? stated : present
    if (!old || event[minutes] !== old.item[minutes]) return present
    const isRepeated = named.includes(minutes) && !(stated && named.includes(at))
    if (isRepeated && !differsBeyondWaits(event, old.item)) return present
    // A wait that was stored without a time is as old as its event.
    return old.item[at] ?? toTheSecond(old.updatedAt)
  }
  return {...event, waitCarAt: timeOf('car'), waitTruckAt: timeOf('truck')}
}
