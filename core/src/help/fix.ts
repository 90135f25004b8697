import {DAY_MS, HOUR_MS, MINUTE_MS} from '../calendar'
import {MAX_ACCURACY_M} from '../contract/helpRequests'
import {territoryOf, type Territory} from '../places/territory'
import {distanceKm, type Position} from '../position'

export interface Fix extends Position {
  accuracyM: number | null
  /** On the phone's clock. Null when nothing says how old it is. */
  takenAt: number | null
}

const STALE_AFTER_MS = 2 * MINUTE_MS
const WEAK_BEYOND_M = 500
const GOOD_FIX_HOLDS_MS = 30_000
/** Two honest clocks differ by this much. */
const CLOCK_SLACK_MS = 10_000
/** An older stamp comes from a broken clock: receivers slip by 1,024 weeks, and Safari by 31 years. */
const OLDEST_CREDIBLE_MS = 30 * DAY_MS

export interface Reading {
  coords: {latitude: number; longitude: number; accuracy: number | null}
  /** By the receiver's clock, which need not agree with the phone's. */
  timestamp: number
}

/** Null for a reading that is no place. Phones report unknown accuracy as null, 0 or less. */
export function fixFrom({coords, timestamp}: Reading, now: number): Fix | null {
  const {latitude: lat, longitude: lon, accuracy} = coords
  const onEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180
  if (!onEarth || (lat === 0 && lon === 0)) return null
  const isKnown = accuracy !== null && accuracy > 0 && accuracy <= MAX_ACCURACY_M
  const isCredible = timestamp <= now + CLOCK_SLACK_MS && timestamp >= now - OLDEST_CREDIBLE_MS
  return {
    lat,
    lon,
    accuracyM: isKnown ? Math.max(1, Math.round(accuracy)) : null,
    takenAt: isCredible ? Math.min(timestamp, now) : null,
  }
}

/**
 * Reads the readings of one running watch. Its first may come from a cache, and is as old as its
 * stamp says. Each different one after that has just been measured, whatever its stamp.
 */
export function watchReader(): (reading: Reading, now: number) => Fix | null {
  let last: string | null = null
  return (reading, now) => {
    const fix = fixFrom(reading, now)
    const identity = fix && [reading.timestamp, fix.lat, fix.lon, fix.accuracyM].join()
    if (!fix || identity === last) return null
    const isLive = last !== null
    last = identity
    return isLive ? {...fix, takenAt: now} : fix
  }
}

export type Age = {unit: 'minutes' | 'hours' | 'days'; count: number} | {unit: 'unknown'}

/** How old a fix is, or null while it is fresh. */
export function staleAge({takenAt}: Pick<Fix, 'takenAt'>, now: number): Age | null {
  // A time in the future means that the phone's clock has been set back since.
  if (takenAt === null || takenAt > now + CLOCK_SLACK_MS) return {unit: 'unknown'}
  const age = now - takenAt
  if (age <= STALE_AFTER_MS) return null
  if (age < 2 * HOUR_MS) return {unit: 'minutes', count: Math.floor(age / MINUTE_MS)}
  if (age < 2 * DAY_MS) return {unit: 'hours', count: Math.floor(age / HOUR_MS)}
  return {unit: 'days', count: Math.floor(age / DAY_MS)}
}

export const isWeak = ({accuracyM}: Fix): boolean => accuracyM === null || accuracyM > WEAK_BEYOND_M

/** A fix of unknown accuracy may be a cell tower's guess. */
const TOWER_GUESS_M = 5000

/** How far apart two fixes are even if both are as wrong as they may be. */
export function leastKmBetween(a: Omit<Fix, 'takenAt'>, b: Omit<Fix, 'takenAt'>): number {
  const doubtM = (a.accuracyM ?? TOWER_GUESS_M) + (b.accuracyM ?? TOWER_GUESS_M)
  return distanceKm(a, b) - doubtM / 1000
}

/**
 * The newer fix, unless a cell tower's guess would replace a GPS fix of moments ago. One of unknown
 * age ranks below any from the last hours, and above those that are known to be older.
 */
export function betterFix(current: Fix | null, next: Fix, now: number): Fix {
  if (!current) return next
  const timeOf = (fix: Fix): number =>
    staleAge(fix, now)?.unit === 'unknown' ? now - 2 * HOUR_MS : (fix.takenAt ?? 0)
  const [older, newer] = timeOf(next) < timeOf(current) ? [next, current] : [current, next]
  const olderHolds =
    timeOf(newer) - timeOf(older) < GOOD_FIX_HOLDS_MS && !isWeak(older) && isWeak(newer)
  return olderHolds ? older : newer
}

const MOTORWAY_KM_PER_MINUTE = 2

/** Whose phone numbers work where the driver may be by now. */
export function territoryAt(fix: Fix | null, now: number): Territory {
  if (!fix || fix.takenAt === null) return 'unsure'
  const drivenKm = (Math.abs(now - fix.takenAt) / MINUTE_MS) * MOTORWAY_KM_PER_MINUTE
  return territoryOf(fix, drivenKm + (fix.accuracyM ?? 0) / 1000)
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
  if (fix && staleAge(fix, now)) return 'stale'
  if (access === 'approximate') return access
  if (!fix) return overdue ? 'noFix' : 'searching'
  return isWeak(fix) ? 'weak' : 'good'
}
