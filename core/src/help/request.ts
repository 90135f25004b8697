import {HOUR_MS, MINUTE_MS} from '../calendar'
import {storableText} from '../contract/fields'
import type {HelpRequest} from '../contract/helpRequests'
import {distanceKm} from '../position'
import {staleAge, type Fix} from './fix'
import {DEFAULT_HELP_TYPE, type HelpDetails} from './message'

/** The history entry for an SMS with that text, or for a call when there is none. */
export function describeHelpRequest(
  {type, fix, place, plate, note}: HelpDetails,
  {id, text, now}: {id: string; text: string | null; now: number}
): HelpRequest {
  const takenAt = fix && staleAge(fix, now)?.unit !== 'unknown' ? fix.takenAt : null
  return {
    id,
    type: text === null ? type : (type ?? DEFAULT_HELP_TYPE),
    lat: fix?.lat ?? null,
    lon: fix?.lon ?? null,
    accuracyM: fix?.accuracyM ?? null,
    fixedAt: takenAt === null ? null : new Date(takenAt).toISOString(),
    place: storableText(place),
    note: storableText(note),
    plate,
    text,
    sentAt: new Date(now).toISOString(),
    channel: text === null ? 'call' : 'sms',
  }
}

export function fixOf({lat, lon, accuracyM, fixedAt}: HelpRequest): Fix | null {
  if (lat === null || lon === null) return null
  return {lat, lon, accuracyM, takenAt: fixedAt ? Date.parse(fixedAt) : null}
}

/** Its fix, if that was fresh when it was sent. */
export function freshFixOf(request: HelpRequest): Fix | null {
  const fix = fixOf(request)
  return fix && !staleAge(fix, Date.parse(request.sentAt)) ? fix : null
}

/** This far away, it is another incident. */
export const ELSEWHERE_KM = 20

/** How long after their last word the driver is probably still by the road. */
export const WAITING_MS = 4 * HOUR_MS

export function isStillWaiting({sentAt}: HelpRequest, now: number): boolean {
  return Math.abs(now - Date.parse(sentAt)) < WAITING_MS
}

const SAME_SPOT_KM = 0.1

/** A double tap or a redial on a busy line: a call that adds nothing to the one just before. */
export function isRedial(call: HelpRequest, last: HelpRequest | undefined): boolean {
  if (last?.channel !== 'call') return false
  const [here, there] = [fixOf(call), fixOf(last)]
  return (
    Math.abs(Date.parse(call.sentAt) - Date.parse(last.sentAt)) < MINUTE_MS &&
    (!here || (there !== null && distanceKm(here, there) < SAME_SPOT_KM)) &&
    (['type', 'plate', 'place', 'note'] as const).every(
      (field) => !call[field] || call[field] === last[field]
    )
  )
}
