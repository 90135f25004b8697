import {MINUTE_MS} from '../calendar'
import type {HelpRequest} from '../contract/helpRequests'
import {signpostedTowns} from '../places/whereabouts'
import {plateRefusal} from '../plate'
import type {VehicleRef} from '../vehicleRef'
import {PEOPLE_COUNTS, type HelpDraft} from './draftRecord'
import {isWeak, leastKmBetween, staleAge, type Fix} from './fix'
import {carries} from './message'
import {ELSEWHERE_KM, freshFixOf, isStillWaiting, WAITING_MS} from './request'

export const BLANK_DRAFT: HelpDraft = {
  type: null,
  vehicle: 'usual',
  place: '',
  placeTypedAt: 0,
  spot: null,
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

const SAME_PLACE_KM = 2
/** A fix that comes later than this says nothing about where the words were typed. */
const TYPED_HERE_MS = 30 * MINUTE_MS
/** A passenger may fill in the form while the car drives on. */
const IN_USE_MS = 5 * MINUTE_MS

/**
 * The draft as it holds at this time and fix. Its place in words ends once the car has left, and
 * all of it once the car is far away.
 */
export function draftHere(stored: HelpDraft, fix: Fix | null, now: number): HelpDraft {
  const draft = draftAt(stored, now)
  if (draft === BLANK_DRAFT || !fix || staleAge(fix, now)) return draft
  const {spot, place, placeTypedAt, touchedAt} = draft
  const here = {lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM}
  if (!spot) {
    if (!place || now - placeTypedAt < TYPED_HERE_MS) return {...draft, spot: here}
    // Words that nothing confirms give way only to a fix that is worth more.
    return isWeak(fix) ? draft : {...draft, place: '', spot: here}
  }
  const movedKm = leastKmBetween(spot, fix)
  if (movedKm > ELSEWHERE_KM && now - touchedAt > IN_USE_MS) return BLANK_DRAFT
  return movedKm > SAME_PLACE_KM ? {...draft, place: '', spot: here} : draft
}

/** The form for Send again. `vehicle` is the saved one that had the request's plate, if any did. */
export function draftFrom(
  request: HelpRequest,
  vehicle: VehicleRef | null,
  now: number
): HelpDraft {
  const {type, note, place, plate, text} = request
  const draft: HelpDraft = {...BLANK_DRAFT, type, note, vehicle: vehicle ?? 'none', touchedAt: now}
  // Where the car stood last week would send the tow truck to the wrong road.
  if (!isStillWaiting(request, now)) return draft
  const couldNotBeSaved = plate !== null && plateRefusal(plate, false) !== null
  const town = signpostedTowns().find(({name}) => carries(text, 'towards', {towards: name.sr}))
  return {
    ...draft,
    vehicle: vehicle ?? (couldNotBeSaved ? {id: null, plate} : 'none'),
    place,
    spot: freshFixOf(request),
    accident: carries(text, 'accident', {accident: true}),
    towards: town?.name.sr ?? null,
    people: PEOPLE_COUNTS.find((people) => carries(text, 'people', {people})) ?? null,
  }
}
