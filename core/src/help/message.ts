import {NOTE_MAX_LENGTH, SMS_SEPTETS, type HelpType} from '../contract/helpRequests'
import {formatDegrees} from '../position'
import {staleAge, type Age, type Fix} from './fix'
import {countSeptets, cutToSeptets, toGsm} from './gsm'

/** What may follow the driver's own words, in the order written and of claim to the room. */
export const ADDITIONS = ['accident', 'towards', 'people', 'member', 'car'] as const
export type Addition = (typeof ADDITIONS)[number]

export interface Additions {
  accident?: boolean
  towards?: string | null
  people?: string | null
  /** The member number and the tier. */
  member?: string | null
  car?: string | null
}

export interface HelpDetails {
  /** Null until the driver chooses. An SMS then says Breakdown, as the form shows. */
  type: HelpType | null
  fix: Fix | null
  /** Where the driver says they are. */
  place: string
  plate: string | null
  note: string
  additions?: Additions
}

export const DEFAULT_HELP_TYPE = 'breakdown' satisfies HelpType

export interface HelpMessage {
  text: string
  septets: number
  /** The last part that had to be cut: the note goes first, then the place. */
  trimmed: 'note' | 'place' | null
  /** How many more letters of the note would be sent; below zero, how many are cut. */
  noteRoom: number
  /** The additions that had no room. */
  leftOut: Addition[]
}

const words = (...parts: (string | false | null)[]): string => parts.filter(Boolean).join(' ')

const AGE_UNITS = {minutes: 'min', hours: 'h', days: 'days'}
const ageWords = (age: Age): string =>
  age.unit === 'unknown' ? '(GPS age unknown)' : `(GPS ${age.count} ${AGE_UNITS[age.unit]} old)`

/** An addition as the dispatcher reads it, or '' if it has nothing to say. */
export function additionText(name: Addition, additions: Additions): string {
  const value = additions[name]
  if (value === true) return name.toUpperCase()
  const said = toGsm(value || '')
  return said && `${name.toUpperCase()} ${said}`
}

/** Whether a message that was sent has that addition. */
export const carries = (text: string | null, name: Addition, additions: Additions): boolean =>
  `${text ?? ''} `.includes(` ${additionText(name, additions)} `)

/** The SMS for the dispatcher: the same in every language, and always a single message. */
export function writeHelpMessage(details: HelpDetails, now: number): HelpMessage {
  const {fix, additions = {}} = details
  const heading = `HELP ${(details.type ?? DEFAULT_HELP_TYPE).toUpperCase()}`
  const plate = toGsm(details.plate ?? '')
  const age = fix && staleAge(fix, now)
  const withPlace = (place: string): string =>
    fix
      ? words(
          heading,
          `LAT ${formatDegrees(fix.lat)} LON ${formatDegrees(fix.lon)} ACC ${fix.accuracyM ?? '?'}m`,
          plate,
          age && ageWords(age),
          place && `LOC ${place}`
        )
      : words(heading, `LOC ${place || 'UNKNOWN'}`, plate)

  const wholePlace = toGsm(details.place)
  const wholeNote = toGsm(details.note)
  const aroundPlace = countSeptets(withPlace('.')) - 1
  const place = cutToSeptets(wholePlace, SMS_SEPTETS - aroundPlace)
  const start = withPlace(place)
  const room = place === wholePlace ? Math.max(0, SMS_SEPTETS - countSeptets(start) - 1) : 0
  const note = cutToSeptets(wholeNote, room)
  const trimmed = place !== wholePlace ? 'place' : note !== wholeNote ? 'note' : null

  let text = words(start, note)
  const leftOut: Addition[] = []
  for (const name of ADDITIONS) {
    const longer = words(text, additionText(name, additions))
    if (!trimmed && countSeptets(longer) <= SMS_SEPTETS) text = longer
    else if (longer !== text) leftOut.push(name)
  }
  const noteRoom = Math.min(room - countSeptets(wholeNote), NOTE_MAX_LENGTH - details.note.length)
  return {text, septets: countSeptets(text), trimmed, noteRoom, leftOut}
}
