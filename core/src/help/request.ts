import {HOUR_MS} from '../calendar'
import {storableText} from '../contract/fields'
import type {HelpRequest} from '../contract/helpRequests'
import type {Position} from '../position'
import type {HelpDetails} from './message'

/** The history entry for an SMS with that text, or for a call when there is none. */
export function describeHelpRequest(
  {type, fix, place, plate, note}: HelpDetails,
  {id, text, now}: {id: string; text: string | null; now: number}
): HelpRequest {
  return {
    id,
    type,
    lat: fix?.lat ?? null,
    lon: fix?.lon ?? null,
    accuracyM: fix?.accuracyM ?? null,
    place: storableText(place),
    note: storableText(note),
    plate,
    text,
    sentAt: new Date(now).toISOString(),
    channel: text === null ? 'call' : 'sms',
  }
}

export function positionOf({lat, lon}: HelpRequest): Position | null {
  return lat === null || lon === null ? null : {lat, lon}
}

/** How long after a request the driver is probably still waiting by the road. */
const WAITING_MS = 4 * HOUR_MS

export function isStillWaiting({sentAt}: HelpRequest, now: number): boolean {
  return now - Date.parse(sentAt) < WAITING_MS
}
