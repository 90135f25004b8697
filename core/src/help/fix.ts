import {MINUTE_MS} from '../calendar'
import {MAX_ACCURACY_M} from '../contract/helpRequests'
import type {Position} from '../position'

export interface Fix extends Position {
  accuracyM: number | null
  takenAt: number
}

const STALE_AFTER_MS = 2 * MINUTE_MS
const WEAK_BEYOND_M = 500
const GOOD_FIX_HOLDS_MS = 30_000

export interface Reading {
  coords: {latitude: number; longitude: number; accuracy: number | null}
  timestamp: number
}

/** Null for a reading that is no place. Phones report unknown accuracy as null, 0 or less. */
export function fixFrom({coords, timestamp}: Reading): Fix | null {
  const {latitude: lat, longitude: lon, accuracy} = coords
  const onEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180
  if (!onEarth || (lat === 0 && lon === 0)) return null
  const isKnown = accuracy !== null && accuracy > 0 && accuracy <= MAX_ACCURACY_M
  return {
    lat,
    lon,
    accuracyM: isKnown ? Math.max(1, Math.round(accuracy)) : null,
    takenAt: timestamp,
  }
}

const isWeak = ({accuracyM}: Fix): boolean => accuracyM === null || accuracyM > WEAK_BEYOND_M

/** The newer fix, unless a cell tower's guess would replace a GPS fix of moments ago. */
export function betterFix(current: Fix | null, next: Fix): Fix {
  if (!current) return next
  const [older, newer] = next.takenAt < current.takenAt ? [next, current] : [current, next]
  const olderHolds =
    newer.takenAt - older.takenAt < GOOD_FIX_HOLDS_MS && !isWeak(older) && isWeak(newer)
  return olderHolds ? older : newer
}

/** A stale fix's age in whole minutes, and null for a fresh one. */
export function staleMinutes(fix: Fix, now: number): number | null {
  const age = now - fix.takenAt
  return age > STALE_AFTER_MS ? Math.floor(age / MINUTE_MS) : null
}

/** What the phone lets the app know. `blocked` is a denial that only Settings can lift. */
export type LocationAccess = 'precise' | 'approximate' | 'servicesOff' | 'denied' | 'blocked'

export type LocationState =
  Exclude<LocationAccess, 'precise'> | 'searching' | 'noFix' | 'stale' | 'weak' | 'good'

export interface Locating {
  /** Null until the phone has answered. */
  access: LocationAccess | null
  fix: Fix | null
  /** The search failed or has gone on too long. */
  overdue: boolean
}

export function locationState({access, fix, overdue}: Locating, now: number): LocationState {
  if (access === 'servicesOff' || access === 'denied' || access === 'blocked') return access
  if (fix && staleMinutes(fix, now) !== null) return 'stale'
  if (access === 'approximate') return access
  if (!fix) return overdue ? 'noFix' : 'searching'
  return isWeak(fix) ? 'weak' : 'good'
}
