import {HOUR_MS} from '../calendar'
import type {RoadEvent} from '../contract/roadEvents'
import {isClosure} from '../roadEvents'

/** A queue can build or clear in this time, so an older figure says nothing about now. */
export const WAIT_TRUSTED_MS = 3 * HOUR_MS

export const WAIT_FIELDS = {
  car: {minutes: 'waitCarMin', at: 'waitCarAt'},
  truck: {minutes: 'waitTruckMin', at: 'waitTruckAt'},
} as const
export type Lane = keyof typeof WAIT_FIELDS

export interface Wait {
  minutes: number
  ageMs: number
  isOld: boolean
}

/** Null when the wait is not known, or when nobody can pass however long they wait. */
export function waitOf(event: RoadEvent, lane: Lane, now: number): Wait | null {
  const minutes = event[WAIT_FIELDS[lane].minutes]
  if (minutes === null || isClosure(event)) return null
  const changedAt = Date.parse(event.updatedAt)
  const reportedAt = Math.min(Date.parse(event[WAIT_FIELDS[lane].at] ?? event.updatedAt), changedAt)
  // The phone's clock may be behind the server's.
  const ageMs = Math.max(0, now - reportedAt)
  return {minutes, ageMs, isOld: ageMs > WAIT_TRUSTED_MS}
}

/** The minutes that cars wait now, or null when that is unknown or too old to be a headline. */
export function currentCarWait(event: RoadEvent, now: number): number | null {
  const wait = waitOf(event, 'car', now)
  return wait && !wait.isOld ? wait.minutes : null
}
