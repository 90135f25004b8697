import {NEIGHBOURS, type RoadEvent, type RoadEventKind} from '../contract/roadEvents'
import {alphabetKey} from '../alphabet'
import type {Position} from '../position'
import {endOf} from '../validity'
import {crossingsOf, type Crossing} from './crossings'

/** One card in the list and one marker on the map: a whole crossing, or any other event. */
export interface Listing extends Position {
  /** The id of `event`. */
  id: string
  kind: RoadEventKind
  title: string
  /** For a crossing, the first of its events. */
  event: RoadEvent
  crossing?: Crossing
}

function listing(event: RoadEvent, crossing?: Crossing): Listing {
  const {title, lat, lon} = crossing ?? event
  return {id: event.id, kind: event.kind, title, lat, lon, event, crossing}
}

function listingsOf(events: RoadEvent[]): Listing[] {
  return [
    ...crossingsOf(events).flatMap((crossing) =>
      crossing.passages.slice(0, 1).map(({event}) => listing(event, crossing))
    ),
    ...events.filter(({kind}) => kind !== 'border').map((event) => listing(event)),
  ]
}

const gathered = new WeakMap<RoadEvent[], {listings: Listing[]; since: number; until: number}>()

/**
 * What has not ended, and also what is to come, because a driver plans ahead. Every screen gets the
 * same list, gathered once, until an event ends.
 */
export function listingsAt(events: RoadEvent[], now: number): Listing[] {
  const last = gathered.get(events)
  if (last && last.since <= now && now < last.until) return last.listings
  let [since, until] = [-Infinity, Infinity]
  const current: RoadEvent[] = []
  for (const event of events) {
    const end = endOf(event)
    if (end <= now) since = Math.max(since, end)
    else {
      until = Math.min(until, end)
      current.push(event)
    }
  }
  const listings = listingsOf(current)
  gathered.set(events, {listings, since, until})
  return listings
}

export function listingWith(listings: Listing[], eventId: string): Listing | undefined {
  return listings.find(
    ({id, crossing}) => id === eventId || crossing?.passages.some(({event}) => event.id === eventId)
  )
}

/** What a list is narrowed by: a crossing's country, and any other event's road. */
export const groupOf = ({crossing, event}: Listing): string | null =>
  crossing ? crossing.country : (event.road ?? null)

/** The groups that occur: countries clockwise, then motorways, then other roads by number. */
export function groupsOf(listings: Listing[]): string[] {
  const groups = new Set(listings.flatMap((each) => groupOf(each) ?? []))
  const countries = NEIGHBOURS.filter((country) => groups.delete(country))
  const key = (road: string): string => `${Number(/^\d/.test(road))}${alphabetKey(road)}`
  return [...countries, ...[...groups].sort((a, b) => (key(a) < key(b) ? -1 : 1))]
}
