import {bearingDegrees, distanceKm, type Position} from '../position'
import {allPlaces, type Place} from './places'

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const

export interface Whereabouts {
  place: Place
  /** Whole kilometres from its centre, as the crow flies. 0 is in the place itself. */
  km: number
  side: (typeof COMPASS)[number]
}

const NEAR_KM = 25

/** Roughly how far a town's streets reach: 7 km for Belgrade, 1 km for Jagodina. */
const reachKm = ({population}: Place): number => Math.sqrt(population) / 150

/** Where a position lies from the nearest town's edge, or null with none near. */
export function whereaboutsOf(position: Position): Whereabouts | null {
  const [nearest] = allPlaces()
    .map((place) => ({place, km: distanceKm(place, position)}))
    .filter(({km}) => km <= NEAR_KM)
    .sort((a, b) => a.km - reachKm(a.place) - (b.km - reachKm(b.place)))
  if (!nearest) return null
  const {place, km} = nearest
  const side = COMPASS[Math.round(bearingDegrees(place, position) / 45) % 8] ?? 'n'
  return {place, km: km < 1 ? 0 : Math.round(km), side}
}

const SIGNPOSTED_FROM = 30_000
/** Motorway signs name the country's cities, and not the towns on the way to them. */
const CITY_FROM = 200_000
const FURTHEST_KM = 250
/** Above this a town is no more use as a direction, and a far capital would hide a near city. */
const LARGE_ENOUGH = 400_000
/** Road signs name the country's own towns first. */
const FOREIGN_WEIGHT = 0.25
/** A town this close may be just ahead or just behind. */
const TOO_CLOSE_KM = 10
const APART_DEGREES = 35
const MOST_DIRECTIONS = 6

export const signpostedTowns = (): Place[] =>
  allPlaces().filter(({population}) => population >= SIGNPOSTED_FROM)

/** The large towns that a driver there may be heading for, each a different way. */
export function townsAround(position: Position | null): Place[] {
  const towns = signpostedTowns()
  if (!position) return towns.filter(({country}) => country === 'RS').slice(0, 3)
  const country = whereaboutsOf(position)?.place.country
  const weight = (town: Place): number =>
    Math.min(town.population, LARGE_ENOUGH) * (town.country === country ? 1 : FOREIGN_WEIGHT)
  const candidates = towns
    .map((town) => ({town, km: distanceKm(position, town)}))
    .filter(({town, km}) => km > TOO_CLOSE_KM && km <= FURTHEST_KM)
    .map(({town, km}) => ({
      town,
      bearing: bearingDegrees(position, town),
      isCity: town.country === country && town.population >= CITY_FROM,
      pull: weight(town) / (km + 30) ** 1.5,
    }))
    .sort((a, b) => Number(b.isCity) - Number(a.isCity) || b.pull - a.pull)
  const chosen: typeof candidates = []
  for (const candidate of candidates) {
    const turnTo = ({bearing}: {bearing: number}): number =>
      Math.abs(((candidate.bearing - bearing + 540) % 360) - 180)
    if (chosen.every((other) => turnTo(other) >= APART_DEGREES)) chosen.push(candidate)
  }
  return chosen.slice(0, MOST_DIRECTIONS).map(({town}) => town)
}
