import {SMS_SEPTETS, type HelpType} from '../contract/helpRequests'
import {formatDegrees} from '../position'
import {staleMinutes, type Fix} from './fix'
import {countSeptets, cutToSeptets, toGsm} from './gsm'

export interface HelpDetails {
  type: HelpType
  fix: Fix | null
  /** Where the driver says they are. */
  place: string
  plate: string | null
  note: string
}

export interface HelpMessage {
  text: string
  septets: number
  /** The last part that had to be cut: the note goes first, then the place. */
  trimmed: 'note' | 'place' | null
}

const words = (...parts: (string | false | null)[]): string => parts.filter(Boolean).join(' ')

/** The SMS for the dispatcher: the same in every language, and always a single message. */
export function writeHelpMessage(details: HelpDetails, now: number): HelpMessage {
  const {fix} = details
  const heading = `HELP ${details.type.toUpperCase()}`
  const plate = toGsm(details.plate ?? '')
  const age = fix && staleMinutes(fix, now)
  const withPlace = (place: string): string =>
    fix
      ? words(
          heading,
          `LAT ${formatDegrees(fix.lat)} LON ${formatDegrees(fix.lon)} ACC ${fix.accuracyM ?? '?'}m`,
          plate,
          age !== null && `(GPS ${age} min old)`,
          place && `LOC ${place}`
        )
      : words(heading, `LOC ${place || 'UNKNOWN'}`, plate)

  const wholePlace = toGsm(details.place)
  const wholeNote = toGsm(details.note)
  const aroundPlace = countSeptets(withPlace('.')) - 1
  const place = cutToSeptets(wholePlace, SMS_SEPTETS - aroundPlace)
  const start = withPlace(place)
  const placeFits = place === wholePlace
  const note = placeFits ? cutToSeptets(wholeNote, SMS_SEPTETS - countSeptets(start) - 1) : ''
  const text = words(start, note)
  return {
    text,
    septets: countSeptets(text),
    trimmed: !placeFits ? 'place' : note !== wholeNote ? 'note' : null,
  }
}
