import * as z from 'zod/mini'

import {HELP_TYPES, type HelpRequest} from '../contract/helpRequests'
import {distanceKm} from '../position'
import {vehicleRefSchema, type VehicleRef} from '../vehicleRef'
import {staleAge, type Fix} from './fix'
import {fixOf, isStillWaiting, WAITING_MS} from './request'

export const PEOPLE_COUNTS = ['1', '2', '3', '4', '5+'] as const

/** The Help form, as it is stored between launches. */
export const helpDraftSchema = z.object({
  type: z.nullable(z.enum(HELP_TYPES)),
  /** `usual` until the driver chooses one, or none. */
  vehicle: z.union([z.literal(['usual', 'none']), vehicleRefSchema]),
  place: z.string(),
  /** Set while the place is not freshly typed but copied from a request, with that one's position. */
  placeFrom: z.nullable(
    z.object({position: z.nullable(z.object({lat: z.number(), lon: z.number()}))})
  ),
  note: z.string(),
  accident: z.boolean(),
  /** A town's Serbian name. */
  towards: z.nullable(z.string()),
  people: z.nullable(z.enum(PEOPLE_COUNTS)),
  withMember: z.boolean(),
  withCar: z.boolean(),
  touchedAt: z.number(),
  /** The messages written from it since it last changed. Only their answers can end it. */
  sentAs: z.array(z.string()),
})
export type HelpDraft = z.infer<typeof helpDraftSchema>

export const BLANK_DRAFT: HelpDraft = {
  type: null,
  vehicle: 'usual',
  place: '',
  placeFrom: null,
  note: '',
  accident: false,
  towards: null,
  people: null,
  withMember: true,
  withCar: true,
  touchedAt: 0,
  sentAs: [],
}

/** A draft that has lain for as long as an incident lasts belongs to one that is over. */
export const draftAt = (draft: HelpDraft, now: number): HelpDraft =>
  Math.abs(now - draft.touchedAt) < WAITING_MS ? draft : BLANK_DRAFT

/** The form for Send again. `vehicle` is the saved one with the request's plate, if any is. */
export function draftFrom(
  request: HelpRequest,
  vehicle: VehicleRef | null,
  now: number
): HelpDraft {
  const {type, note, place, plate} = request
  const fix = fixOf(request)
  const draft: HelpDraft = {...BLANK_DRAFT, type, note, vehicle: vehicle ?? 'none', touchedAt: now}
  // Where the car stood last week would send the tow truck to the wrong road.
  if (!isStillWaiting(request, now)) return draft
  return {
    ...draft,
    // A plate that has gone within the incident was most likely corrected.
    vehicle: vehicle ?? (plate ? 'usual' : 'none'),
    place,
    placeFrom: {position: fix && {lat: fix.lat, lon: fix.lon}},
  }
}

const SAME_PLACE_KM = 2

/** The place to send. Copied words give way to a fresh fix, unless it shows the car unmoved. */
export function placeOf({place, placeFrom}: HelpDraft, fix: Fix | null, now: number): string {
  if (!placeFrom || !fix || staleAge(fix, now)) return place
  const {position} = placeFrom
  return position && distanceKm(position, fix) < SAME_PLACE_KM ? place : ''
}
